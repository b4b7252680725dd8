import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectPrizeViews } from './prizeSelectors';
import { summarizeWinners } from './prizeTexts';

export const savePrize = createSaveThunk(
  'savePrize',
  ({ parameters }) => parameters.values.rankLabel,
);
export const updatePrize = createWriteThunk('savePrize');
export const movePrize = createWriteThunk('movePrize');
export const reversePrizes = createWriteThunk('reversePrizes');

// The new row can be below the visible part of the list, so a toast confirms it.
export const quickAddPrize = createWriteThunk('savePrize', {
  getMessage: ({ t, parameters }) => t('prize.added', { name: parameters.values.rankLabel }),
});

export const addStandardPrizes = createWriteThunk('addPrizes', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: ({ t, result: ids }) => t('prize.addedCount', { count: ids.length }),
});

export const saveItemsAndCosts = createWriteThunk('savePrizeItems', {
  isForNextScreen: true,
  getMessage: ({ t }) => t('prize.itemsSaved'),
});

export const awardPrize = createWriteThunk('savePrize', {
  isUndoable: true,
  getMessage: ({ state, result: id, ...locale }) => {
    const { t } = locale;
    const prize = selectPrizeViews(state).find(view => view.id === id);
    if (prize.winners.length === 0) {
      return t('prize.winnerCleared', { name: prize.rankLabel });
    }
    return t(prize.status === 'handed_out' ? 'prize.handedTo' : 'prize.wonBy', {
      name: prize.rankLabel,
      winners: summarizeWinners(locale, prize),
    });
  },
});

export const deletePrize = createDeleteThunk('deletePrize', prize => prize.rankLabel);
