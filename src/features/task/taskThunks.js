import { listStarterTasks } from '../../domain/schedule/tasks';
import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectCompetitionData } from '../core/selectors';

const addTasks = createWriteThunk('addTasks', {
  isUndoable: true,
  getMessage: ({ t, result: ids }) => t('task.startersAdded', { count: ids.length }),
});

/** Does nothing unless the list is empty, so a double tap adds one set. */
export const addStarterTasks =
  today =>
  (dispatch, getState, { i18n }) => {
    const { competition, tasks } = selectCompetitionData(getState());
    if (tasks.length > 0) {
      return;
    }
    const valuesList = listStarterTasks(competition.date, today).map(({ key, dueDate }) => ({
      title: i18n.t(`task.starters.${key}`),
      dueDate,
    }));
    dispatch(addTasks({ valuesList }));
  };

export const saveTask = createWriteThunk('saveTask');
export const setTaskDone = createWriteThunk('setTaskDone');

export const deleteTask = createDeleteThunk('deleteTask', task => task.title);
