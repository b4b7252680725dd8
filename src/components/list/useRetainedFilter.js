import { useState } from 'react';

/**
 * Filters `items` by one of `predicates`, at first the one named "all". An item that stops matching
 * stays until a filter is selected again, so that no other row moves under the finger.
 */
export const useRetainedFilter = (items, predicates) => {
  const [filter, setFilter] = useState('all');
  const [shownIds, setShownIds] = useState(new Set());

  const filteredItems = items.filter(item => shownIds.has(item.id) || predicates[filter](item));
  if (filter !== 'all' && filteredItems.some(item => !shownIds.has(item.id))) {
    setShownIds(new Set(filteredItems.map(item => item.id)));
  }

  const selectFilter = nextFilter => {
    setFilter(nextFilter);
    setShownIds(new Set());
  };

  return { filteredItems, filter, selectFilter };
};
