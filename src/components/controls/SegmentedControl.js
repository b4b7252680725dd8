import { View } from 'react-native';
import { useAppTheme, useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import AppText from '../text/AppText';
import Touchable from './Touchable';

/**
 * A choice of one of `options`, each `{ value, label, tone?, accessibilityLabel? }`. The tone
 * colors the option while it is selected.
 */
const SegmentedControl = ({ options, value, onChange }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const { foreground, background } = TONES[option.tone ?? 'solid'];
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
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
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
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '25%',
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.raisedSurface,
    borderRadius: radius.lg,
  },
});

export default SegmentedControl;
