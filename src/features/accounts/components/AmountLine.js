import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/tokens';

/** A label with its formatted `amount`, which moves under it when the two do not fit. */
const AmountLine = ({ label, detail, amount, amountColor }) => (
  <View style={styles.line}>
    <View style={styles.text}>
      <AppText variant="bodyStrong">{label}</AppText>
      {Boolean(detail) && (
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      )}
    </View>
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
