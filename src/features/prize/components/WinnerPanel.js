import { useStore } from 'react-redux';
import MenuPanel from '../../../components/overlay/MenuPanel';
import { useLocale } from '../../../i18n/locale';
import { getWinnerOptions } from '../prizeOptions';
import WinnerChecklist from './WinnerChecklist';

/**
 * Chooses up to `quantity` winners, starting from `winnerIds`, and passes their ids to `onChoose`.
 * A single winner takes one tap.
 */
const WinnerPanel = props => {
  const { title, quantity, winnerIds, onChoose, onDismiss } = props;
  const { t } = useLocale();
  const store = useStore();
  if (quantity > 1) {
    return <WinnerChecklist {...props} />;
  }

  const clearItem = { icon: 'close', label: t('prize.clearWinner'), onPress: () => onChoose([]) };
  const personItems = getWinnerOptions(t, store.getState()).map(option => ({
    ...option,
    isSelected: winnerIds.includes(option.value),
    onPress: () => onChoose([option.value]),
  }));
  return (
    <MenuPanel
      title={title}
      items={[winnerIds.length > 0 && clearItem, ...personItems]}
      emptyText={t('participant.emptyTitle')}
      onDismiss={onDismiss}
    />
  );
};

export default WinnerPanel;
