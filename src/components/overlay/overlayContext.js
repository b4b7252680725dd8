import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns:
 * - `showMenu({ title, items, emptyText? })`; see MenuPanel for the items.
 * - `showDialog({ title, message?, choices })`, which resolves to the `value` of the pressed choice,
 *   `{ value, label, variant? }`, or to null when it is dismissed.
 * - `confirmAction({ title, message?, confirmLabel, isDestructive? })`, which resolves to a boolean.
 * - `dismissOverlays()`, which closes that menu and dialog.
 */
export const useOverlay = () => useContext(OverlayContext);
