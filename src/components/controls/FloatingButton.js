import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme, useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useToastMargin } from '../overlay/useToastMargin';
import { ignoreRepeatedPress } from './ignoreRepeatedPress';

const FloatingButton = ({ label, onPress }) => {
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  // Large text needs the whole width, so toasts go above the button instead of beside it.
  const isLargeText = useIsLargeText();
  const clearance = size.floatingButton + spacing.md;
  useToastMargin(
    isLargeText ? 'bottom' : 'right',
    isLargeText ? insets.bottom + clearance : clearance,
  );
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onAccent}
      customSize={size.floatingButton}
      onPress={ignoreRepeatedPress(onPress)}
      style={[styles.button, { bottom: insets.bottom + spacing.md }]}
    />
  );
};

const buildStyles = colors => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});

export default FloatingButton;
