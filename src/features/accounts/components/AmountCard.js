import { StyleSheet, View } from 'react-native';
import Card from '../../../components/display/Card';
import Icon from '../../../components/display/Icon';
import AmountLine from '../../../components/text/AmountLine';
import { size, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';

/** An AmountLine that cannot be deleted. Its amount aligns with that of a RecordCard. */
const AmountCard = ({ onPress, ...lineProps }) => (
  <Card
    label={lineProps.label}
    accessibilityHint={joinDetails(lineProps.amount, lineProps.detail)}
    isPadded={false}
    onPress={onPress}
    style={styles.card}
  >
    <AmountLine {...lineProps} />
    <View style={styles.accessory}>
      {onPress && <Icon name="chevron-right" color="secondaryText" />}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  accessory: { alignItems: 'center', width: size.touchTarget },
});

export default AmountCard;
