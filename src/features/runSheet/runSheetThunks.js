import { listTypicalDayItems } from '../../domain/schedule/runSheet';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectCompetition } from '../core/selectors';

const addRunSheetItems = createWriteThunk('addRunSheetItems', {
  isUndoable: true,
  getMessage: ({ t, result: ids }) => t('runSheet.typicalDayAdded', { count: ids.length }),
});

export const addTypicalDay =
  () =>
  (dispatch, getState, { i18n }) => {
    const competition = selectCompetition(getState());
    // Japanese courses stop for lunch between the nines. Elsewhere a round is played through.
    const hasLunchBreak = i18n.language === 'ja';
    const valuesList = listTypicalDayItems(competition, { hasLunchBreak }).map(({ key, time }) => ({
      time,
      title: i18n.t(`runSheet.typicalDay.${key}`),
    }));
    dispatch(addRunSheetItems({ valuesList }));
  };

export const saveRunSheetItem = createSaveThunk(
  'saveRunSheetItem',
  ({ parameters }) => parameters.values.title,
);

export const deleteRunSheetItem = createDeleteThunk('deleteRunSheetItem', item => item.title);
