import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { filterByName } from '../participant/participantFilters';
import { selectSortedPlayerNames } from './receptionSelectors';

export const FILTER_PREDICATES = {
  all: () => true,
  notArrived: row => !row.player.hasArrived,
  unpaid: row => row.feeStatus.owedAmount > 0,
};

const toIdSet = items => new Set(items.map(item => item.id));

/**
 * Filters and searches `rows`. A row that stops matching the filter stays until a filter is
 * selected again: otherwise the next person's row would move under the second tap.
 */
export const useReceptionFilter = rows => {
  const names = useSelector(selectSortedPlayerNames);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [retainedIds, setRetainedIds] = useState(() => new Set());

  const matchingIds = useMemo(() => toIdSet(filterByName(names, query)), [names, query]);

  const selectFilter = nextFilter => {
    setFilter(nextFilter);
    setRetainedIds(toIdSet(rows.filter(FILTER_PREDICATES[nextFilter])));
  };

  const visibleRows = rows.filter(
    row => matchingIds.has(row.id) && (retainedIds.has(row.id) || FILTER_PREDICATES[filter](row)),
  );
  return { visibleRows, filter, selectFilter, query, setQuery };
};
