import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import { useOverlay } from '../overlay/overlayContext';
import BarTitle from '../text/BarTitle';

/**
 * `variant` is "home" (no back button), "form" (Cancel) or "default" (Back). The right side holds
 * one `action`, `{ icon, label, onPress }`, or a menu of `menuItems`.
 */
const Header = ({ title, variant = 'default', action, menuItems }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const styles = useStyles(buildStyles);
  const isHome = variant === 'home';
  const isForm = variant === 'form';

  return (
    <View style={[styles.header, isHome && styles.homeHeader]}>
      {!isHome && (
        <IconButton
          icon={isForm ? 'close' : 'arrow-left'}
          label={isForm ? t('common.cancel') : t('common.back')}
          isRepeatable={!isForm}
          onPress={() => navigation.goBack()}
        />
      )}
      <BarTitle variant={isHome ? 'headline' : 'heading'} align={isHome ? 'left' : 'center'}>
        {title}
      </BarTitle>
      <View style={styles.actions}>
        {action && <IconButton {...action} />}
        {menuItems && (
          <IconButton
            icon="dots-vertical"
            label={t('common.menu')}
            onPress={() => showMenu({ title, items: menuItems })}
          />
        )}
      </View>
    </View>
  );
};

const buildStyles = colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  homeHeader: { paddingLeft: spacing.md },
  actions: { flexDirection: 'row', minWidth: size.touchTarget },
});

export default Header;
