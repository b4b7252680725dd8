import { sortBy } from 'es-toolkit/array';
import { toTimeSortKey } from '../../utils/dateTime';
import { hasMembers } from './groupViews';

/**
 * Sorts `groupViews` by tee, then by start time, then by the letter of a shared hole. A group
 * without a time comes last on its tee, and groups that tie stay in number order.
 */
export const sortByTeeAndTime = groupViews =>
  sortBy(groupViews, ['teeIndex', group => toTimeSortKey(group.startTime), 'holeLabel']);

/** Returns the non-empty `groupViews` in the order of sortByTeeAndTime. */
export const listStartingGroups = groupViews => sortByTeeAndTime(groupViews.filter(hasMembers));
