import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';

const COMPACT_LINE_COUNT = 2;

/** A tap on its text dismisses it, and never reaches what is under it. */
const Toast = ({ message, isCompact, onUndo, onDismiss }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.toast}>
      <Touchable
        label={message}
        accessibilityHint={t('common.dismiss')}
        onPress={onDismiss}
        style={[styles.button, styles.message, isLargeText && styles.fullWidth]}
      >
        <AppText
          role="alert"
          color="onInverse"
          numberOfLines={isCompact ? COMPACT_LINE_COUNT : undefined}
        >
          {message}
        </AppText>
      </Touchable>
      {onUndo && (
        <Touchable label={t('common.undo')} onPress={onUndo} style={styles.button}>
          <AppText variant="bodyStrong" color="accent">
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const buildStyles = colors => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colors.inverseSurface,
  },
  button: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fullWidth: { minWidth: '100%' },
  message: { flex: 1, minWidth: '60%' },
});

export default Toast;
