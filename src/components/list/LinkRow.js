import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme/tokens';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import IconTile from '../display/IconTile';
import LabelWithDetail from '../text/LabelWithDetail';

/** A row that opens a screen or starts an action. */
const LinkRow = ({
  icon,
  label,
  detail,
  isDestructive = false,
  trailingIcon = 'chevron-right',
  ...touchableProps
}) => (
  <Touchable label={label} accessibilityHint={detail} style={styles.row} {...touchableProps}>
    <IconTile icon={icon} isDestructive={isDestructive} />
    <LabelWithDetail label={label} detail={detail} isDestructive={isDestructive} />
    <Icon name={trailingIcon} color="secondaryText" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

export default LinkRow;
