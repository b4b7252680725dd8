import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/text/AppText';
import { countUnpricedPrizes, sumPrizeCosts } from '../../../domain/prizes/prizes';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';

const PrizeTotal = ({ prizes }) => {
  const { t, formatAmount } = useLocale();
  const unpricedPrizeCount = countUnpricedPrizes(prizes);
  return (
    <View accessible style={styles.total}>
      <AppText variant="detail" color="secondaryText">
        {joinDetails(
          t('prize.total'),
          unpricedPrizeCount > 0 && t('prize.unknownCostCount', { count: unpricedPrizeCount }),
        )}
      </AppText>
      <AppText variant="headline">{formatAmount(sumPrizeCosts(prizes))}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  total: { maxWidth: '100%' },
});

export default PrizeTotal;
