import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { getSheetMenuItem } from '../../sheet/exportSheet';
import { PRIZE_LIST } from '../buildPrizeList';
import PrizeRow from '../components/PrizeRow';
import PrizeTotal from '../components/PrizeTotal';
import QuickAddBar from '../components/QuickAddBar';
import { selectPrizeViews } from '../prizeSelectors';
import { reversePrizes } from '../prizeThunks';

const renderPrize = ({ item }) => <PrizeRow prize={item} />;

const PrizesScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const prizes = useSelector(selectPrizeViews);

  const menuItems = [
    { ...getSheetMenuItem(PRIZE_LIST, t, store), detail: t('prize.exportListHint') },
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
      <DividedList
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
