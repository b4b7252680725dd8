import { compact } from 'es-toolkit/array';
import { View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/text/AppText';
import { isWaiting } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { useStyles } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';
import { getAttendanceOptions } from '../attendanceOptions';
import { filterByAttendance } from '../participantFilters';

/** The totals of `participants` as filters. Each count is under its label, so that they fit. */
const AttendanceFilter = ({ participants, filter, onChange }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const hasWaitingList = filter === 'waiting' || participants.some(isWaiting);
  const options = compact([
    { value: 'all', label: t('common.all') },
    ...getAttendanceOptions(t),
    hasWaitingList && { value: 'waiting', label: t('participant.waiting') },
  ]);

  return (
    <View role="radiogroup" style={[styles.bar, hasWaitingList && styles.wideBar]}>
      {options.map(({ value, label }) => {
        const count = filterByAttendance(participants, value).length;
        const isSelected = value === filter;
        return (
          <Touchable
            key={value}
            role="radio"
            label={`${label} ${count}`}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'onAccent' : 'secondaryText'}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'}>
              {count}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const buildStyles = colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  // Five English labels need this width on a 360 dp screen.
  wideBar: { paddingHorizontal: spacing.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: size.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});

export default AttendanceFilter;
