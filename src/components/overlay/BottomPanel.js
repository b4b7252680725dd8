import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import BarTitle from '../text/BarTitle';
import Overlay from './Overlay';

/** `children` that can overflow bring their own scroll view or list. `footer` stays visible. */
const BottomPanel = ({ title, footer, onDismiss, children }) => {
  const { t } = useLocale();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      position="bottom"
      onDismiss={onDismiss}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <View style={styles.handle} />
      <View style={styles.header}>
        <BarTitle variant="title">{title}</BarTitle>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.close')}
          onPress={onDismiss}
        />
      </View>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
};

const buildStyles = colors => ({
  panel: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: size.touchTarget,
    height: spacing.xxs,
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

export default BottomPanel;
