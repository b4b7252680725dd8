import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useToastDock } from '../overlay/useToastMargin';

/** A bar at the bottom of a screen that stays above the home indicator and the keyboard. */
const Footer = ({ children, onHeightChange }) => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const dockToasts = useToastDock();

  const handleLayout = event => {
    dockToasts(event);
    onHeightChange?.(event.nativeEvent.layout.height);
  };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={handleLayout}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
};

const buildStyles = colors => ({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});

export default Footer;
