import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { DragContext, TRAY_TARGET_ID } from './dragContext';
import DragOverlay from './DragOverlay';

const LONG_PRESS_MS = 300;
const RETURN_ANIMATION = { duration: 180 };
/** A lifted player must move this far to scroll the list, or to drop on a tray that grew under them. */
const MIN_MOVE_DISTANCE = 12;

/**
 * Owns the drag gesture and the overlay, because the list can unmount the dragged row. A drag
 * reaches `children` only through shared values, so they do not render during it.
 */
const DragArea = ({ autoScroll, dropTargets, onDrop, children }) => {
  const { prepareScroll, scrollNearEdge } = autoScroll;
  const { areaRef, registerTarget, findTargetId } = dropTargets;
  // `{ player, sourceId }` from the touch on a player until the gesture ends, otherwise null.
  const pressRef = useRef(null);
  const [liftedPlayer, setLiftedPlayer] = useState(null);
  const drag = useSharedValue(null);
  const hoveredTargetId = useSharedValue(null);
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const point = useSharedValue({ x: 0, y: 0 });
  // "idle", "pending" during the long press, then "active".
  const gestureStatus = useSharedValue('idle');
  const hasMoved = useSharedValue(false);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (gestureStatus.get() !== 'active' || !hasMoved.get()) {
      return;
    }
    scrollNearEdge(point.get().y, timeSincePreviousFrame ?? 0);
    hoveredTargetId.set(findTargetId(point.get().y));
  }, false);

  const recordPress = useCallback(
    press => {
      // A second finger must not replace the dragged player; iOS keeps the gesture active.
      if (pressRef.current === null || gestureStatus.get() !== 'active') {
        pressRef.current = press;
      }
    },
    [gestureStatus],
  );
  const clearPress = () => recordPress(null);

  const startDrag = () => {
    if (pressRef.current === null) {
      return;
    }
    const { player, sourceId } = pressRef.current;
    drag.set({ playerId: player.id, sourceId });
    setLiftedPlayer(player);
    frameCallback.setActive(true);
  };

  const clearDrag = () => {
    drag.set(null);
    setLiftedPlayer(null);
  };

  const returnPlayer = () =>
    point.set(
      withTiming(startPoint.get(), RETURN_ANIMATION, isFinished => {
        if (isFinished) {
          scheduleOnRN(clearDrag);
        }
      }),
    );

  const finishDrag = targetId => {
    frameCallback.setActive(false);
    const press = pressRef.current;
    const isMove = press !== null && targetId !== null && targetId !== press.sourceId;
    if (isMove && onDrop(press.player.id, targetId === TRAY_TARGET_ID ? null : targetId).isSaved) {
      clearDrag();
    } else {
      returnPlayer();
    }
  };

  // Activation cancels the press under the finger and keeps both lists from scrolling. A move
  // before LONG_PRESS_MS fails the gesture, which leaves the touch to the lists.
  const gesture = usePanGesture({
    testID: 'drag',
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onBegin: () => {
      gestureStatus.set('pending');
    },
    onActivate: ({ x, y }) => {
      startPoint.set({ x, y });
      point.set({ x, y });
      hasMoved.set(false);
      prepareScroll();
      gestureStatus.set('active');
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ x, y }) => {
      point.set({ x, y });
      if (Math.abs(y - startPoint.get().y) > MIN_MOVE_DISTANCE) {
        hasMoved.set(true);
      }
    },
    onDeactivate: ({ y, canceled }) => {
      hoveredTargetId.set(null);
      scheduleOnRN(finishDrag, canceled || !hasMoved.get() ? null : findTargetId(y));
    },
    onFinalize: () => {
      gestureStatus.set('idle');
      scheduleOnRN(clearPress);
    },
  });

  const { handlerTag } = gesture;
  const failPendingGesture = () => {
    'worklet';
    if (gestureStatus.get() === 'pending') {
      GestureStateManager.fail(handlerTag);
    }
  };

  // A touch that no player has recorded stays a tap or a scroll, however long it is held.
  const handleTouchStart = () => {
    if (pressRef.current === null) {
      scheduleOnUI(failPendingGesture);
    }
  };

  const context = useMemo(
    () => ({ drag, hoveredTargetId, registerTarget, recordPress }),
    [drag, hoveredTargetId, registerTarget, recordPress],
  );

  return (
    <DragContext value={context}>
      <GestureDetector gesture={gesture}>
        <View
          ref={areaRef}
          testID="board"
          collapsable={false}
          onTouchStartCapture={clearPress}
          onTouchStart={handleTouchStart}
          style={styles.area}
        >
          {children}
          {liftedPlayer && <DragOverlay player={liftedPlayer} point={point} />}
        </View>
      </GestureDetector>
    </DragContext>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
});

export default DragArea;
