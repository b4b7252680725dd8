import { listTypicalDayItems } from '../../domain/schedule/runSheet';
import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectCompetitionData } from '../core/selectors';

const addRunSheetItems = createWriteThunk('addRunSheetItems', {
  isUndoable: true,
  getMessage: ({ t, result: ids }) => t('runSheet.typicalDayAdded', { count: ids.length }),
});

/** Does nothing unless the run sheet is empty, so a double tap adds one day. */
export const addTypicalDay =
  () =>
  (dispatch, getState, { i18n }) => {
    const { competition, runSheetItems } = selectCompetitionData(getState());
    if (runSheetItems.length > 0) {
      return;
    }
    const valuesList = listTypicalDayItems(competition).map(({ key, time }) => ({
      time,
      title: i18n.t(`runSheet.typicalDay.${key}`),
    }));
    dispatch(addRunSheetItems({ valuesList }));
  };

export const saveRunSheetItem = createWriteThunk('saveRunSheetItem');

export const deleteRunSheetItem = createDeleteThunk('deleteRunSheetItem', item => item.title);
