import { useCallback } from 'react';
import { measure, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { TRAY_TARGET_ID } from './dragContext';

const containsPageY = (frame, pageY) => {
  'worklet';
  return frame !== null && pageY >= frame.pageY && pageY < frame.pageY + frame.height;
};

/** Tracks, on the UI thread, the mounted drop targets inside the view that receives `areaRef`. */
export const useDropTargets = () => {
  const areaRef = useAnimatedRef();
  const targets = useSharedValue([]);

  /** `viewRef` is an animated ref. Returns the function that removes the target. */
  const registerTarget = useCallback(
    (id, viewRef) => {
      targets.modify(current => {
        'worklet';
        // The tray is tested first, because cards that are scrolled out of view lie under it.
        const target = { id, viewRef };
        return id === TRAY_TARGET_ID ? [target, ...current] : [...current, target];
      });
      return () =>
        targets.modify(current => {
          'worklet';
          return current.filter(target => target.id !== id);
        });
    },
    [targets],
  );

  /** Returns the id of the target `y` dp below the top of the area, or null. */
  const findTargetId = y => {
    'worklet';
    const area = measure(areaRef);
    if (area === null || y < 0 || y > area.height) {
      return null;
    }
    const pageY = area.pageY + y;
    return targets.get().find(({ viewRef }) => containsPageY(measure(viewRef), pageY))?.id ?? null;
  };

  return { areaRef, registerTarget, findTargetId };
};
