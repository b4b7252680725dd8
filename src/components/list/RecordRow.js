import { View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useStyles } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import { useOverlay } from '../overlay/overlayContext';
import SwipeToDelete from './SwipeToDelete';

/**
 * One editable record in a list: a tap edits it and a swipe deletes it. Its menu offers both,
 * around the items from `getMenuItems()`. `hint` is what a screen reader says after `name`.
 * `leading` and `trailing` hold controls of their own; with large text, `trailing` moves below.
 */
const RecordRow = ({
  name,
  hint,
  onEdit,
  onDelete,
  getMenuItems = () => [],
  leading,
  trailing,
  style,
  children,
}) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const deleteItem = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: onDelete,
  };

  const handleMenu = () =>
    showMenu({
      title: name,
      items: [
        { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
        ...getMenuItems(),
        deleteItem,
      ],
    });

  return (
    <SwipeToDelete name={name} onDelete={onDelete}>
      <View style={[styles.surface, style]}>
        <View style={styles.row}>
          {leading}
          <Touchable
            label={name}
            accessibilityHint={hint}
            actions={[deleteItem]}
            onPress={onEdit}
            style={styles.content}
          >
            {children}
          </Touchable>
          {!isLargeText && trailing}
          <IconButton
            icon="dots-vertical"
            color="secondaryText"
            label={t('common.menuFor', { name })}
            onPress={handleMenu}
          />
        </View>
        {isLargeText && trailing && <View style={styles.footer}>{trailing}</View>}
      </View>
    </SwipeToDelete>
  );
};

const buildStyles = colors => ({
  surface: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  footer: { alignItems: 'flex-end', paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

export default RecordRow;
