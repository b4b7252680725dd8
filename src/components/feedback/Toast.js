import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import AppText from '../text/AppText';

const COMPACT_LINE_COUNT = 2;

/** Without `onUndo` it has no controls, and touches reach whatever is under it. */
const Toast = ({ message, isCompact, onUndo, onDismiss }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.toast, !onUndo && styles.passive]}>
      <AppText
        role="alert"
        color="onInverse"
        numberOfLines={isCompact ? COMPACT_LINE_COUNT : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {onUndo && (
        <View style={styles.actions}>
          <Touchable label={t('common.undo')} onPress={onUndo} style={styles.undoButton}>
            <AppText variant="bodyStrong" color="accent">
              {t('common.undo')}
            </AppText>
          </Touchable>
          <IconButton
            icon="close"
            color="onInverse"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
};

const buildStyles = colors => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.lg,
    backgroundColor: colors.inverseSurface,
  },
  passive: { paddingRight: spacing.md, pointerEvents: 'none' },
  message: { flex: 1, minWidth: '52%', marginVertical: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center' },
  undoButton: {
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
  },
});

export default Toast;
