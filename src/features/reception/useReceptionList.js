import { partition, sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useRetainedFilter } from '../../components/list/useRetainedFilter';
import { isPartPaid, isUnpaid, owesMoney } from '../../domain/accounts/fees';
import { isPartyOnly } from '../../domain/participants/attendance';
import { searchPeople } from '../../domain/participants/personSearch';
import { useLocale } from '../../i18n/locale';
import { toMinuteOfDay } from '../../utils/dateTime';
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
    ({ group }) => (group?.startTime ? toMinuteOfDay(group.startTime) : Infinity),
    ({ group }) => group?.number ?? Infinity,
  ]);

/** Absentees who have paid or owe money are listed, so that the rows add up to the totals. */
const isInTotals = ({ feeStatus }) => feeStatus.paidAmount > 0 || owesMoney(feeStatus);

/**
 * Returns the `attendeeRows` and `absenteeRows` that match `query` and the selected filter, and the
 * `filterProps` of a FilterBar. A search finds every absentee.
 */
export const useReceptionList = query => {
  const { t, language } = useLocale();
  const order = useSelector(state => selectCompetition(state).receptionOrder);
  const participants = useSelector(selectParticipants);
  const rowsByReading = useSelector(state => selectReceptionRows(state, language));
  const allAbsenteeRows = useSelector(selectAbsenteeRows);

  const rows = useMemo(
    () => [
      ...(order === 'start_time' ? sortByStartTime(rowsByReading) : rowsByReading),
      ...allAbsenteeRows.filter(isInTotals),
    ],
    [order, rowsByReading, allAbsenteeRows],
  );
  const { filteredItems, filter, selectFilter } = useRetainedFilter(rows, FILTER_PREDICATES);
  const [attendeeRows, absenteeRows] = partition(filteredItems, row => row.player !== undefined);

  const matchingIds = new Set(searchPeople(participants, query).map(({ id }) => id));
  const isMatch = row => matchingIds.has(row.feeStatus.id);

  const options = Object.entries(FILTER_PREDICATES)
    .map(([value, predicate]) => ({
      value,
      label: t(`reception.filters.${value}`),
      count: value === 'all' ? rowsByReading.length : rows.filter(predicate).length,
    }))
    .filter(({ value, count }) => value !== 'partPaid' || count > 0 || value === filter);

  return {
    isEmpty: rows.length === 0,
    attendeeRows: attendeeRows.filter(isMatch),
    absenteeRows: query === '' ? absenteeRows : allAbsenteeRows.filter(isMatch),
    filterProps: { options, filter, onChange: selectFilter },
  };
};
