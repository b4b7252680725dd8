import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import AppText from '../text/AppText';

const DOT_SIZE = 6;

const Badge = ({ label, tone = 'neutral' }) => {
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
      <AppText variant="caption" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});

export default Badge;
