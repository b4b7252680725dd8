import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/**
 * A choice of one of `options`, each `{ value, label, tone?, accessibilityLabel? }`. The tone
 * colors the option while it is selected. With `isCompact`, each label is one character in a square.
 */
const SegmentedControl = ({ options, value, isCompact = false, onChange }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const { foreground, background } = TONES[option.tone ?? 'solid'];
        const labelVariant = isSelected ? 'labelStrong' : 'label';
        const selectedStyle = {
          backgroundColor: colors[background],
          borderColor: colors[option.tone ? foreground : background],
        };
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.square : styles.flexible,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant={isCompact ? 'bodyStrong' : labelVariant}
              color={isSelected ? foreground : 'secondaryText'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const buildStyles = colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    backgroundColor: colors.raisedSurface,
  },
  flexible: { flexGrow: 1, minWidth: '20%', maxWidth: '100%' },
  square: { minWidth: size.touchTarget },
  segment: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.raisedSurface,
    borderRadius: radius.lg,
  },
});

export default SegmentedControl;
