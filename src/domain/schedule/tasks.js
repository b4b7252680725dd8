import { sortBy } from 'es-toolkit/array';
import { addDaysToDate, countDaysBetween } from '../../utils/dateTime';
import { toSearchKey } from '../../utils/text';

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

export const STARTER_KEYS = Object.keys(STARTER_TASK_OFFSETS);

/** Sorts after every YYYY-MM-DD value. */
const NO_DUE_DATE_KEY = '9999-99-99';

export const isTaskOverdue = ({ done, dueDate }, today) =>
  !done && dueDate !== null && dueDate < today;

const clampToToday = (date, today) => (date < today ? today : date);

/**
 * Returns the date `dayOffset` days from a competition's `nextDate`. It is not before `today`,
 * unless `nextDate` is.
 */
export const rescheduleDueDate = (dayOffset, nextDate, today) => {
  const dueDate = addDaysToDate(nextDate, dayOffset);
  return nextDate < today ? dueDate : clampToToday(dueDate, today);
};

/** Returns the fields of the starter task `starterKey`, except its title. */
export const planStarterTask = (starterKey, competitionDate, today) => {
  const dueDayOffset = STARTER_TASK_OFFSETS[starterKey];
  const dueDate = clampToToday(addDaysToDate(competitionDate, dueDayOffset), today);
  return { starterKey, dueDate, dueDayOffset };
};

/**
 * Lists the keys of the starter tasks that `tasks` lacks. A typed task counts as a starter task
 * when its title is one of `listTitles(starterKey)`.
 */
export const listMissingStarterKeys = (tasks, listTitles) => {
  const titleKeys = new Set(tasks.map(task => toSearchKey(task.title)));
  return STARTER_KEYS.filter(
    starterKey =>
      !tasks.some(task => task.starterKey === starterKey) &&
      !listTitles(starterKey).some(title => titleKeys.has(toSearchKey(title))),
  );
};

/** Returns `task` of a competition on `previousDate`, with its due date for one on `nextDate`. */
export const rescheduleTask = (task, { previousDate, nextDate, today }) => {
  if (task.dueDate === null) {
    return task;
  }
  const dueDayOffset = task.dueDayOffset ?? countDaysBetween(previousDate, task.dueDate);
  return { ...task, dueDate: rescheduleDueDate(dueDayOffset, nextDate, today), dueDayOffset };
};

/** Tasks without a due date come last. */
export const sortByDueDate = tasks => sortBy(tasks, [task => task.dueDate ?? NO_DUE_DATE_KEY]);

export const listOpenTasks = tasks => sortByDueDate(tasks.filter(task => !task.done));

/** Lists the done tasks, the most recently completed first. */
export const listDoneTasks = tasks =>
  tasks
    .filter(task => task.done)
    .sort((first, second) => new Date(second.doneAt) - new Date(first.doneAt));
