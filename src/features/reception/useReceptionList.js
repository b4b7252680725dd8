import { partition, sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRetainedFilter } from '../../components/list/useRetainedFilter';
import { isPartPaid, isUnpaid, owesMoney } from '../../domain/accounts/fees';
import { isPartyOnly } from '../../domain/participants/attendance';
import { searchPeople } from '../../domain/participants/personSearch';
import { useLocale } from '../../i18n/locale';
import { toTimeSortKey } from '../../utils/dateTime';
import { selectCompetition, selectParticipants } from '../core/selectors';
import { selectAbsenteeRows, selectReceptionRows } from './receptionSelectors';

const FILTER_PREDICATES = {
  all: () => true,
  notArrived: row => row.player?.hasArrived === false,
  unpaid: row => isUnpaid(row.feeStatus),
  partPaid: row => isPartPaid(row.feeStatus),
};

/** Players without a group follow the groups, and party-only guests come last. */
const sortByStartTime = rows =>
  sortBy(rows, [
    ({ player }) => Number(isPartyOnly(player)),
    ({ group }) => toTimeSortKey(group?.startTime),
    ({ group }) => group?.number ?? Infinity,
  ]);

/** Absentees who have paid or owe money are listed, so that the rows add up to the totals. */
const isInTotals = ({ feeStatus }) => feeStatus.paidAmount > 0 || owesMoney(feeStatus);

/**
 * Returns the `attendeeRows` and `absenteeRows` to list, and the `filterProps` of a FilterBar. A
 * `query` searches everyone, whatever the filter, so that a listed person is not added again.
 */
export const useReceptionList = query => {
  const { t, language } = useLocale();
  const order = useSelector(state => selectCompetition(state).receptionOrder);
  const participants = useSelector(selectParticipants);
  const rowsByReading = useSelector(state => selectReceptionRows(state, language));
  const allAbsenteeRows = useSelector(selectAbsenteeRows);

  const allAttendeeRows = useMemo(
    () => (order === 'start_time' ? sortByStartTime(rowsByReading) : rowsByReading),
    [order, rowsByReading],
  );
  const rows = [...allAttendeeRows, ...allAbsenteeRows.filter(isInTotals)];
  const { filteredItems, filter, selectFilter } = useRetainedFilter(rows, FILTER_PREDICATES);

  const matchingIds = new Set(searchPeople(participants, query).map(({ id }) => id));
  const isMatch = row => matchingIds.has(row.feeStatus.id);
  const [attendeeRows, absenteeRows] = partition(
    query === '' ? filteredItems : [...allAttendeeRows, ...allAbsenteeRows].filter(isMatch),
    row => row.player !== undefined,
  );

  const options = Object.entries(FILTER_PREDICATES)
    .map(([value, predicate]) => ({
      value,
      label: t(`reception.filters.${value}`),
      count: value === 'all' ? rowsByReading.length : rows.filter(predicate).length,
    }))
    .filter(({ value, count }) => value !== 'partPaid' || count > 0 || value === filter);

  return {
    isEmpty: rows.length === 0,
    attendeeRows,
    absenteeRows,
    filterProps: { options, filter, onChange: selectFilter },
  };
};
