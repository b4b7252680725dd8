// Edits of several starts at once. Each takes `{ competition, groups }`.
import isEqual from 'fast-deep-equal';
import { addMinutesToTime } from '../../utils/dateTime';
import { assignStart } from './startTimes';
import { getTee } from './tees';

const getStart = group => ({ startTime: group.startTime, tee: getTee(group) });

export const hasSameStart = (first, second) => isEqual(getStart(first), getStart(second));

/** Returns `groups` with the times and tees of the groups `first` and `second` exchanged. */
export const swapStarts = ({ competition, groups }, first, second) => {
  const startsById = { [first.id]: getStart(second), [second.id]: getStart(first) };
  return groups.map(group => assignStart(competition, group, startsById[group.id] ?? {}));
};

/** Lists the `groups` that start with or after `firstGroup`; with `isOneTee`, only on its tee. */
export const listLaterGroups = (groups, firstGroup, isOneTee) =>
  groups.filter(
    group =>
      group.startTime !== null &&
      group.startTime >= firstGroup.startTime &&
      (!isOneTee || getTee(group) === getTee(firstGroup)),
  );

/**
 * Moves `shiftedGroups` by `minuteCount`, and returns `{ competition, groups }`, or null if a time
 * would leave the day. When every group moves, so does the first tee time, and calculated times
 * therefore stay calculated.
 */
export const shiftStarts = ({ competition, groups }, shiftedGroups, minuteCount) => {
  const shiftTime = time => addMinutesToTime(time, minuteCount);
  const shiftsFirstTee =
    competition.firstTeeTime !== null && shiftedGroups.length === groups.length;
  const times = [
    ...shiftedGroups.map(group => group.startTime),
    ...(shiftsFirstTee ? [competition.firstTeeTime] : []),
  ];
  if (times.map(shiftTime).includes(null)) {
    return null;
  }

  const nextCompetition = shiftsFirstTee
    ? { ...competition, firstTeeTime: shiftTime(competition.firstTeeTime) }
    : competition;
  const shiftedIds = new Set(shiftedGroups.map(group => group.id));
  return {
    competition: nextCompetition,
    groups: groups.map(group =>
      shiftedIds.has(group.id)
        ? assignStart(nextCompetition, group, { startTime: shiftTime(group.startTime) })
        : group,
    ),
  };
};
