import { useStore } from 'react-redux';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useLocale } from '../../i18n/locale';
import { selectPrizes } from '../core/selectors';
import { getStatusOptions, getWinnerOptions } from './prizeOptions';
import { movePrize, updatePrize } from './prizeThunks';

/** A menu reads the state when it opens, so the card of `prize` subscribes to nothing. */
export const usePrizeMenus = prize => {
  const { t } = useLocale();
  const { dispatch, getState } = useStore();
  const { showMenu } = useOverlay();
  const { id, rankLabel: name } = prize;

  const updateField = (field, value) =>
    dispatch(updatePrize({ id, values: { ...prize, [field]: value } }));

  const showFieldMenu = (field, options, menu) =>
    showMenu({
      ...menu,
      items: options.map(option => ({
        ...option,
        isSelected: option.value === prize[field],
        onPress: () => updateField(field, option.value),
      })),
    });

  const showStatusMenu = () =>
    showFieldMenu('status', getStatusOptions(t), { title: t('prize.statusTitle', { name }) });

  const showWinnerMenu = () => {
    const options = getWinnerOptions(t, getState());
    const clearOption = { value: null, icon: 'close', label: t('prize.clearWinner') };
    showFieldMenu(
      'winnerParticipantId',
      prize.winnerParticipantId === null ? options : [clearOption, ...options],
      { title: t('prize.winnerTitle', { name }), emptyText: t('participant.emptyTitle') },
    );
  };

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

  const getMenuItems = () => [
    { icon: 'progress-check', label: t('prize.changeStatus'), onPress: showStatusMenu },
    { icon: 'account-star-outline', label: t('prize.chooseWinner'), onPress: showWinnerMenu },
    { icon: 'swap-vertical', label: t('common.moveTo'), onPress: showMoveMenu },
  ];

  return { updateField, showWinnerMenu, getMenuItems };
};
