import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/feedback/EmptyState';
import Footer from '../../../components/layout/Footer';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { useCompetitionPhase } from '../../core/useCompetitionPhase';
import { getSheetMenuItem } from '../../sheet/exportSheet';
import { PRIZE_LIST } from '../buildPrizeList';
import PrizeRow from '../components/PrizeRow';
import PrizeTotal from '../components/PrizeTotal';
import QuickAddBar from '../components/QuickAddBar';
import WinnerPanel from '../components/WinnerPanel';
import { selectPrizeViews } from '../prizeSelectors';
import { awardPrize, reversePrizes } from '../prizeThunks';
import { useAwardStatus } from '../useAwardStatus';

const PrizesScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const store = useStore();
  const prizes = useSelector(selectPrizeViews);
  const isBeforeDate = useCompetitionPhase() === 'before';
  const getAwardStatus = useAwardStatus();
  const [selectedPrizeId, setSelectedPrizeId] = useState(null);
  const selectedPrize = prizes.find(prize => prize.id === selectedPrizeId);

  const handleChooseWinners = winnerIds => {
    const status = getAwardStatus(selectedPrize.status, winnerIds);
    dispatch(awardPrize({ id: selectedPrizeId, values: { ...selectedPrize, winnerIds, status } }));
  };

  const renderPrize = ({ item }) => (
    <PrizeRow prize={item} isBeforeDate={isBeforeDate} onChooseWinners={setSelectedPrizeId} />
  );

  const menuItems = [
    {
      icon: 'playlist-edit',
      label: t('prize.itemsTitle'),
      detail: t('prize.itemsMenuHint'),
      isDisabled: prizes.length === 0,
      onPress: () => navigation.navigate('PrizeItems'),
    },
    { ...getSheetMenuItem(PRIZE_LIST, t, store), detail: t('prize.exportListHint') },
    {
      icon: 'swap-vertical',
      label: t('prize.reverse'),
      detail: t('prize.reverseHint'),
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
      {selectedPrize && (
        <WinnerPanel
          title={t('prize.winnerTitle', { name: selectedPrize.rankLabel })}
          quantity={selectedPrize.quantity}
          winnerIds={selectedPrize.winnerIds}
          onChoose={handleChooseWinners}
          onDismiss={() => setSelectedPrizeId(null)}
        />
      )}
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
