import { useEffect, useRef, useState } from 'react';
import { spacing } from '../../theme/tokens';

const RETRY_DELAY_MS = 100;

/** Returns the props that make a List scroll to `item` of its data, whenever that is another item. */
export const useScrollToItem = item => {
  const listRef = useRef(null);
  const retryTimerRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (item && hasLayout) {
      listRef.current.scrollToItem({ item, viewOffset: spacing.sm });
    }
    return () => clearTimeout(retryTimerRef.current);
  }, [item, hasLayout, retryCount]);

  // The list has not measured the item's row yet. Scrolling towards it renders more rows.
  const handleScrollFailure = ({ index, averageItemLength }) => {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimerRef.current = setTimeout(() => setRetryCount(count => count + 1), RETRY_DELAY_MS);
  };

  return {
    ref: listRef,
    onContentSizeChange: () => setHasLayout(true),
    onScrollToIndexFailed: handleScrollFailure,
  };
};
