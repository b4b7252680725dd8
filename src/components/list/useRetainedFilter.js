import { difference } from 'es-toolkit/array';
import { useState } from 'react';

/**
 * Filters `items` by one of `predicates`, at first the one named "all". Until a filter is selected
 * again, an item that stops matching stays, so that no other row moves under the finger, and a new
 * item is shown, so that its addition is visible.
 */
export const useRetainedFilter = (items, predicates) => {
  const [{ filter, hiddenIds }, setSelection] = useState({ filter: 'all', hiddenIds: new Set() });

  const selectFilter = nextFilter =>
    setSelection({
      filter: nextFilter,
      hiddenIds: new Set(items.filter(item => !predicates[nextFilter](item)).map(item => item.id)),
    });

  const filteredItems = items.filter(item => !hiddenIds.has(item.id) || predicates[filter](item));
  const revealedIds = filteredItems.map(item => item.id).filter(id => hiddenIds.has(id));
  if (revealedIds.length > 0) {
    setSelection({ filter, hiddenIds: new Set(difference([...hiddenIds], revealedIds)) });
  }

  return { filteredItems, filter, selectFilter };
};
