import { sortBy } from 'es-toolkit/array';
import { addDaysToDate } from '../../utils/dateTime';

/** The due date of each starter task, in days from the competition's date. */
const STARTER_TASK_OFFSETS = {
  bookCourse: -90,
  sendInvitation: -60,
  confirmPlayers: -30,
  orderPrizes: -14,
  arrangeGroups: -10,
  sendPlayerList: -7,
  sendFinalDetails: -5,
  settleAccounts: 7,
};

/** Sorts after every YYYY-MM-DD value. */
const NO_DUE_DATE_KEY = '9999-99-99';

export const isTaskOverdue = ({ done, dueDate }, today) =>
  !done && dueDate !== null && dueDate < today;

/** Returns `{ key, dueDate }` for each starter task. A due date before `today` becomes `today`. */
export const listStarterTasks = (competitionDate, today) =>
  Object.entries(STARTER_TASK_OFFSETS).map(([key, dayOffset]) => {
    const dueDate = addDaysToDate(competitionDate, dayOffset);
    return { key, dueDate: dueDate < today ? today : dueDate };
  });

/** Tasks without a due date come last. */
export const sortByDueDate = tasks => sortBy(tasks, [task => task.dueDate ?? NO_DUE_DATE_KEY]);

export const listOpenTasks = tasks => sortByDueDate(tasks.filter(task => !task.done));

/** Lists the done tasks, the most recently completed first. */
export const listDoneTasks = tasks =>
  tasks
    .filter(task => task.done)
    .sort((first, second) => new Date(second.doneAt) - new Date(first.doneAt));
