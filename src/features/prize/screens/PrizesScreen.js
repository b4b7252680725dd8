import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { exportSheet } from '../../sheet/exportSheet';
import { buildPrizeList } from '../buildPrizeList';
import PrizeCard from '../components/PrizeCard';
import PrizeTotal from '../components/PrizeTotal';
import QuickAddBar from '../components/QuickAddBar';
import { selectPrizeViews } from '../prizeSelectors';
import { reversePrizes } from '../prizeThunks';

const renderPrize = ({ item }) => <PrizeCard prize={item} />;

const PrizesScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const prizes = useSelector(selectPrizeViews);

  const menuItems = [
    {
      icon: 'printer-outline',
      label: t('prize.exportList'),
      detail: t('prize.exportListHint'),
      isDisabled: prizes.length === 0,
      onPress: () => dispatch(exportSheet(buildPrizeList)),
    },
    {
      icon: 'swap-vertical',
      label: t('prize.reverse'),
      isDisabled: prizes.length < 2,
      onPress: () => dispatch(reversePrizes()),
    },
  ];

  return (
    <Screen title={t('hub.prizes')} menuItems={menuItems}>
      <QuickAddBar />
      <List
        data={prizes}
        renderItem={renderPrize}
        ListEmptyComponent={
          <EmptyState
            icon="trophy-outline"
            title={t('prize.emptyTitle')}
            message={t('prize.emptyMessage')}
          />
        }
      />
      <Footer>
        <View style={styles.footerRow}>
          <PrizeTotal prizes={prizes} />
          <Button
            icon="plus"
            label={t('prize.add')}
            isCompact
            onPress={() => navigation.navigate('PrizeForm')}
          />
        </View>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  footerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

export default PrizesScreen;
