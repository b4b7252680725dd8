import { View } from 'react-native';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/** More English labels than this need narrower margins on a 360 dp screen. */
const MAX_OPTION_COUNT_WITH_MARGINS = 4;

/** Filters, each `{ value, label, count }`. Each count is under its label, so that they fit one line. */
const FilterBar = ({ options, filter, onChange }) => {
  const styles = useStyles(buildStyles);
  // With large text the filters wrap anyway.
  const isWide = !useIsLargeText() && options.length > MAX_OPTION_COUNT_WITH_MARGINS;

  return (
    <View role="radiogroup" style={[styles.bar, isWide && styles.wideBar]}>
      {options.map(({ value, label, count }) => {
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

export default FilterBar;
