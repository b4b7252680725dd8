import { createContext } from 'react';

/** What DragArea shares with its players and targets. The value never changes. */
export const DragContext = createContext(null);

/** The `targetId` of the enclosing DropTarget. */
export const TargetIdContext = createContext(null);

export const TRAY_TARGET_ID = 'tray';
