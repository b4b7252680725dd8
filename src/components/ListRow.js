import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';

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
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
    <Icon name={trailingIcon} color="secondaryText" />
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { flex: 1 },
});

export default ListRow;
