import { useCallback } from 'react';
import { measure, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { TRAY_TARGET_ID } from './dragContext';

const containsPageY = (frame, pageY) => {
  'worklet';
  return frame !== null && pageY >= frame.pageY && pageY < frame.pageY + frame.height;
};

/**
 * Tracks, on the UI thread, the mounted drop targets inside the view that receives `areaRef`. The
 * list is at the top of that view, and `contentOriginRef` is at the top of the list's content.
 */
export const useDropTargets = scrollOffset => {
  const areaRef = useAnimatedRef();
  const contentOriginRef = useAnimatedRef();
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
    const contentOrigin = measure(contentOriginRef);
    if (area === null || contentOrigin === null || y < 0 || y > area.height) {
      return null;
    }
    // `measure` applies the last scroll offset that the JavaScript thread has processed, which lags
    // while that thread renders cards. A card's distance from the content origin is always exact.
    const listPageY = contentOrigin.pageY + scrollOffset.get();
    const isUnderFinger = ({ id, viewRef }) =>
      containsPageY(measure(viewRef), y + (id === TRAY_TARGET_ID ? area.pageY : listPageY));
    return targets.get().find(isUnderFinger)?.id ?? null;
  };

  return { areaRef, contentOriginRef, registerTarget, findTargetId };
};
