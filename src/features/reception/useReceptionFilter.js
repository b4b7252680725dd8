import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRetainedFilter } from '../../components/list/useRetainedFilter';
import { searchPeople } from '../../domain/participants/personSearch';
import { useLocale } from '../../i18n/locale';
import { selectSortedPlayerNames } from './receptionSelectors';

export const FILTER_PREDICATES = {
  all: () => true,
  notArrived: row => !row.player.hasArrived,
  unpaid: row => row.feeStatus.owedAmount > 0,
};

/** Filters and searches `rows`. */
export const useReceptionFilter = rows => {
  const { language } = useLocale();
  const names = useSelector(state => selectSortedPlayerNames(state, language));
  const [query, setQuery] = useState('');
  const { filteredItems, filter, selectFilter } = useRetainedFilter(rows, FILTER_PREDICATES);
  const matchingIds = useMemo(
    () => new Set(searchPeople(names, query).map(({ id }) => id)),
    [names, query],
  );

  const visibleRows = filteredItems.filter(row => matchingIds.has(row.id));
  return { visibleRows, filter, selectFilter, query, setQuery };
};
