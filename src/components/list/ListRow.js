import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import Card from '../display/Card';
import Icon from '../display/Icon';
import IconTile from '../display/IconTile';
import LabelWithDetail from '../text/LabelWithDetail';

/** A card that opens a screen or starts an action. */
const ListRow = ({
  icon,
  label,
  detail,
  isDestructive = false,
  trailingIcon = 'chevron-right',
  ...cardProps
}) => (
  <Card label={label} accessibilityHint={detail} isPadded={false} style={styles.row} {...cardProps}>
    <IconTile icon={icon} isDestructive={isDestructive} />
    <LabelWithDetail label={label} detail={detail} isDestructive={isDestructive} />
    <Icon name={trailingIcon} color="secondaryText" />
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});

export default ListRow;
