import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import LabelWithDetail from './LabelWithDetail';

/** A label with its formatted `amount`, which moves under it when the two do not fit. */
const AmountLine = ({ label, detail, amount, amountColor }) => (
  <View style={styles.line}>
    <LabelWithDetail label={label} detail={detail} style={styles.text} />
    <AppText variant="bodyStrong" color={amountColor}>
      {amount}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  text: { flexGrow: 1, flexBasis: '50%' },
});

export default AmountLine;
