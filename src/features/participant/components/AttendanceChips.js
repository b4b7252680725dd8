import SegmentedControl from '../../../components/controls/SegmentedControl';
import { useLocale } from '../../../i18n/locale';
import { getAttendanceOptions } from '../attendanceOptions';

/** The three attendance statuses of the participant `name`, as marks. The row shows the word. */
const AttendanceChips = ({ name, attendance, onChange }) => {
  const { t } = useLocale();
  const options = getAttendanceOptions(t).map(option => ({
    ...option,
    label: t(`participant.attendanceMarks.${option.value}`),
    accessibilityLabel: `${name}: ${option.label}`,
  }));
  return <SegmentedControl options={options} value={attendance} isCompact onChange={onChange} />;
};

export default AttendanceChips;
