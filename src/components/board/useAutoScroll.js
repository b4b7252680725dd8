import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_HEIGHT = 72;
/** In dp per millisecond. */
const MAX_SPEED = 2;
/** The speed builds up, so a finger that only crosses an edge barely moves the list. */
const ACCELERATION_MS = 900;
/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Returns -1 at or above the list's top, 1 at its bottom, and 0 between its edges or below it. */
const calculateEdgeDepth = (y, listHeight) => {
  'worklet';
  if (y < EDGE_HEIGHT) {
    return Math.max(y / EDGE_HEIGHT - 1, -1);
  }
  return y > listHeight ? 0 : Math.max(1 - (listHeight - y) / EDGE_HEIGHT, 0);
};

/**
 * Scrolls the animated list that receives `listProps` while a drag is near its top or bottom edge.
 * Call the worklets `prepareScroll` when the drag starts and `scrollNearEdge` on each frame.
 * `scrollOffset` is a shared value that the UI thread keeps current.
 */
export const useAutoScroll = () => {
  const listRef = useAnimatedRef();
  const listHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const timeAtEdgeMs = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  // Scroll events trail scrollTo and round its offset, so a drag accumulates its own.
  const requestedOffset = useSharedValue(0);

  const prepareScroll = () => {
    'worklet';
    requestedOffset.set(scrollOffset.get());
    timeAtEdgeMs.set(0);
  };

  const scrollNearEdge = (y, elapsedMs) => {
    'worklet';
    const depth = calculateEdgeDepth(y, listHeight.get());
    if (depth === 0) {
      timeAtEdgeMs.set(0);
      return;
    }
    const frameMs = Math.min(elapsedMs, MAX_FRAME_MS);
    timeAtEdgeMs.set(Math.min(timeAtEdgeMs.get() + frameMs, ACCELERATION_MS));
    const speed = depth * MAX_SPEED * (timeAtEdgeMs.get() / ACCELERATION_MS) ** 2;
    const maxOffset = Math.max(contentHeight.get() - listHeight.get(), 0);
    requestedOffset.set(clamp(requestedOffset.get() + speed * frameMs, 0, maxOffset));
    scrollTo(listRef, 0, requestedOffset.get(), false);
  };

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  const listProps = {
    ref: listRef,
    scrollEventThrottle: 16,
    onLayout: event => listHeight.set(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => contentHeight.set(height),
    onScroll: handleScroll,
  };

  return { listProps, scrollOffset, prepareScroll, scrollNearEdge };
};
