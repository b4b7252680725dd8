import { StyleSheet, View } from 'react-native';
import AmountField from '../../../components/form/AmountField';
import TextField from '../../../components/form/TextField';
import AppText from '../../../components/text/AppText';
import { isDonated } from '../../../domain/prizes/prizes';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { joinDetails } from '../../core/labels';

/** The item and cost of `prize`, which is the entry `name` of the form. A donation has no cost. */
const PrizeItemFields = ({ name, prize, autoFocus, isLast }) => {
  const { t } = useLocale();
  const isLargeText = useIsLargeText();
  const { rankLabel, quantity, donorName } = prize;
  const hasCost = !isDonated(prize);
  const note = hasCost
    ? quantity > 1 && t('prize.costOfOne', { quantity })
    : t('prize.donatedBy', { name: donorName });

  return (
    <View style={styles.column}>
      <AppText variant="labelStrong">{joinDetails(rankLabel, note)}</AppText>
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.item}>
          <TextField
            name={`${name}.itemName`}
            label={`${rankLabel}: ${t('prize.itemName')}`}
            isLabelHidden
            placeholder={t('prize.itemName')}
            autoFocus={autoFocus}
            isLast={isLast && !hasCost}
          />
        </View>
        {hasCost && (
          <View style={!isLargeText && styles.cost}>
            <AmountField
              name={`${name}.costAmount`}
              label={`${rankLabel}: ${t('prize.cost')}`}
              isLabelHidden
              placeholder={t('prize.cost')}
              isLast={isLast}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.xs },
  item: { flex: 2 },
  cost: { flex: 1 },
});

export default PrizeItemFields;
