import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { getNextPrizeStatus } from '../../domain/prizes/prizes';
import { useLocale } from '../../i18n/locale';
import { selectPrizes } from '../core/selectors';
import { getStatusOptions } from './prizeOptions';
import { movePrize, updatePrize } from './prizeThunks';

/** A menu reads the state when it opens, so the row of `prize`, a prize view, subscribes to nothing. */
export const usePrizeMenus = (prize, onChooseWinners) => {
  const { t } = useLocale();
  const { dispatch, getState } = useStore();
  const { showMenu } = useOverlay();
  const { id, rankLabel: name } = prize;

  const setStatus = status => dispatch(updatePrize({ id, values: { ...prize, status } }));

  const showStatusMenu = () =>
    showMenu({
      title: t('prize.statusTitle', { name }),
      items: getStatusOptions(t).map(({ value, label }) => ({
        label,
        isSelected: value === prize.status,
        onPress: () => setStatus(value),
      })),
    });

  const showMoveMenu = () =>
    showMenu({
      title: t('prize.moveTitle', { name }),
      items: selectPrizes(getState()).map((other, index) => ({
        label: t('prize.position', { position: index + 1 }),
        detail: t('prize.currentPrize', { name: other.rankLabel }),
        isSelected: other.id === id,
        onPress: () => dispatch(movePrize({ id, index })),
      })),
    });

  const winnerAction = {
    icon: 'account-star-outline',
    label: prize.quantity > 1 ? t('prize.chooseWinners') : t('prize.chooseWinner'),
    onPress: () => onChooseWinners(id),
  };

  const getMenuItems = () => [
    { icon: 'progress-check', label: t('prize.changeStatus'), onPress: showStatusMenu },
    winnerAction,
    { icon: 'swap-vertical', label: t('common.moveTo'), onPress: showMoveMenu },
  ];

  /** Returns `{ label, onPress }`, or null when nothing is left to do. */
  const getNextAction = isBeforeDate => {
    if (!isBeforeDate && !prize.isGift && prize.winners.length < prize.quantity) {
      return winnerAction;
    }
    if (prize.status === 'handed_out') {
      return null;
    }
    const status = isBeforeDate ? getNextPrizeStatus(prize.status) : 'handed_out';
    return { label: t(`prize.markAs.${status}`), onPress: () => setStatus(status) };
  };

  return { getMenuItems, getNextAction };
};
