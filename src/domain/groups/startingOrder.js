import { sortBy } from 'es-toolkit/array';
import { toMinuteOfDay } from '../../utils/dateTime';

const END_OF_DAY = '24:00';

const getStartMinute = ({ startTime }) => toMinuteOfDay(startTime ?? END_OF_DAY);

/**
 * Sorts `groupViews` by tee, then by start time, then by the letter of a shared hole. A group
 * without a time comes last on its tee, and groups that tie stay in number order.
 */
export const sortByTeeAndTime = groupViews =>
  sortBy(groupViews, ['teeIndex', getStartMinute, 'holeLabel']);

/** Returns the non-empty `groupViews` in the order of sortByTeeAndTime. */
export const listStartingGroups = groupViews =>
  sortByTeeAndTime(groupViews.filter(group => group.members.length > 0));
