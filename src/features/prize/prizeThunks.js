import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';

export const savePrize = createSaveThunk(
  'savePrize',
  ({ parameters }) => parameters.values.rankLabel,
);
export const updatePrize = createWriteThunk('savePrize');
export const movePrize = createWriteThunk('movePrize');
export const reversePrizes = createWriteThunk('reversePrizes');

// The new card can be below the visible part of the list, so a toast confirms it.
export const quickAddPrize = createWriteThunk('savePrize', {
  getMessage: ({ t, parameters }) => t('prize.added', { name: parameters.values.rankLabel }),
});

export const deletePrize = createDeleteThunk('deletePrize', prize => prize.rankLabel);
