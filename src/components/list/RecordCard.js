import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';
import Card from '../display/Card';
import { useOverlay } from '../overlay/overlayContext';
import SwipeToDelete from './SwipeToDelete';

/**
 * One editable record in a list: a tap edits it and a swipe deletes it. Its menu offers both,
 * around the items from `getMenuItems()`. `hint` is what a screen reader says after `name`.
 * `leading` and `footer` hold controls of their own.
 */
const RecordCard = ({
  name,
  hint,
  onEdit,
  onDelete,
  getMenuItems = () => [],
  leading,
  footer,
  style,
  children,
}) => {
  const { t } = useLocale();
  const { showMenu } = useOverlay();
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
      <Card isPadded={false} style={style}>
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
          <IconButton
            icon="dots-vertical"
            color="secondaryText"
            label={t('common.menuFor', { name })}
            onPress={handleMenu}
          />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});

export default RecordCard;
