import { planStarterTask } from '../../domain/schedule/tasks';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectCompetition } from '../core/selectors';

const addTasks = createWriteThunk('addTasks', {
  isUndoable: true,
  getMessage: ({ t, result: ids }) => t('task.startersAdded', { count: ids.length }),
});

export const addStarterTasks =
  (starterKeys, today) =>
  (dispatch, getState, { i18n }) => {
    const competition = selectCompetition(getState());
    const valuesList = starterKeys.map(starterKey => ({
      ...planStarterTask(starterKey, competition.date, today),
      title: i18n.t(`task.starters.${starterKey}`),
    }));
    dispatch(addTasks({ valuesList }));
  };

export const saveTask = createSaveThunk('saveTask', ({ parameters }) => parameters.values.title);
export const setTaskDone = createWriteThunk('setTaskDone');

export const deleteTask = createDeleteThunk('deleteTask', task => task.title);
