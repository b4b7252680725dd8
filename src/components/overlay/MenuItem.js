import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import Badge from '../display/Badge';
import Icon from '../display/Icon';
import IconTile from '../display/IconTile';
import LabelWithDetail from '../text/LabelWithDetail';

/** `badge` has the props of Badge. */
const MenuItem = ({
  icon,
  label,
  detail,
  badge,
  isSelected,
  isDisabled,
  isDestructive,
  onPress,
}) => (
  <Touchable
    label={label}
    accessibilityHint={[badge?.label, detail].filter(Boolean).join(', ')}
    aria-selected={isSelected}
    isDisabled={isDisabled}
    onPress={onPress}
    style={styles.item}
  >
    {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
    <LabelWithDetail label={label} detail={detail} isDestructive={isDestructive} />
    {badge && <Badge {...badge} />}
    {isSelected && <Icon name="check" size={size.iconLarge} color="accentText" />}
  </Touchable>
);

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default MenuItem;
