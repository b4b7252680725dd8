import { compact } from 'es-toolkit/array';
import FilterBar from '../../../components/controls/FilterBar';
import { isWaiting } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { getAttendanceOptions } from '../attendanceOptions';
import { filterByAttendance } from '../participantFilters';

/** The totals of `participants` as filters. */
const AttendanceFilter = ({ participants, filter, onChange }) => {
  const { t } = useLocale();
  const hasWaitingList = filter === 'waiting' || participants.some(isWaiting);
  const options = compact([
    { value: 'all', label: t('common.all') },
    ...getAttendanceOptions(t),
    hasWaitingList && { value: 'waiting', label: t('participant.waiting') },
  ]).map(option => ({ ...option, count: filterByAttendance(participants, option.value).length }));

  return <FilterBar options={options} filter={filter} onChange={onChange} />;
};

export default AttendanceFilter;
