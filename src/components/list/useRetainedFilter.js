import { useState } from 'react';

/**
 * Filters `items` by one of `predicates`, at first the one named "all". An item that stops matching
 * stays until a filter is selected again, so that no other row moves under the finger.
 */
export const useRetainedFilter = (items, predicates) => {
  const [{ filter, retainedIds }, setSelection] = useState({
    filter: 'all',
    retainedIds: new Set(),
  });

  const selectFilter = nextFilter =>
    setSelection({
      filter: nextFilter,
      retainedIds: new Set(items.filter(predicates[nextFilter]).map(item => item.id)),
    });

  const filteredItems = items.filter(item => retainedIds.has(item.id) || predicates[filter](item));
  return { filteredItems, filter, selectFilter };
};
