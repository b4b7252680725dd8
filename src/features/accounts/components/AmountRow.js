import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/display/Icon';
import AmountLine from '../../../components/text/AmountLine';
import { size, spacing } from '../../../theme/tokens';
import { joinDetails } from '../../core/labels';

/** An AmountLine that cannot be deleted. Its amount aligns with that of a RecordRow. */
const AmountRow = ({ onPress, ...lineProps }) => (
  <Touchable
    label={lineProps.label}
    accessibilityHint={joinDetails(lineProps.amount, lineProps.detail)}
    onPress={onPress}
    style={styles.row}
  >
    <AmountLine {...lineProps} />
    <View style={styles.accessory}>
      {onPress && <Icon name="chevron-right" color="secondaryText" />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    minHeight: size.row,
    paddingVertical: spacing.xxs,
  },
  accessory: { alignItems: 'center', width: size.touchTarget },
});

export default AmountRow;
