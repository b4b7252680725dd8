import { findFreeNumbers } from '../../utils/collections';
import { addMinutesToTime } from '../../utils/dateTime';
import RefusalError from '../rules/RefusalError';

const HOLE_COUNT = 18;
const HOLES_PER_SIDE = 9;
export const MAX_SHOTGUN_GROUP_COUNT = 2 * HOLE_COUNT;

const getShotgunHole = groupNumber => ((groupNumber - 1) % HOLE_COUNT) + 1;

/** For each start format: a group's side, and how many tee intervals after the first it starts. */
const START_RULES = {
  one_tee: {
    getSide: () => 'OUT',
    countIntervals: groupNumber => groupNumber - 1,
  },
  out_in: {
    getSide: groupNumber => (groupNumber % 2 === 1 ? 'OUT' : 'IN'),
    countIntervals: groupNumber => Math.floor((groupNumber - 1) / 2),
  },
  shotgun: {
    getSide: groupNumber => (getShotgunHole(groupNumber) <= HOLES_PER_SIDE ? 'OUT' : 'IN'),
    countIntervals: () => 0,
  },
};

export const getDefaultSide = ({ startFormat }, groupNumber) =>
  START_RULES[startFormat].getSide(groupNumber);

/** Returns null without a first tee time. Refuses a time past 23:59. */
export const calculateStartTime = ({ startFormat, firstTeeTime, teeIntervalMin }, groupNumber) => {
  if (firstTeeTime === null) {
    return null;
  }
  const offsetMin = START_RULES[startFormat].countIntervals(groupNumber) * teeIntervalMin;
  const startTime = addMinutesToTime(firstTeeTime, offsetMin);
  if (startTime === null) {
    throw new RefusalError('START_TIME_TOO_LATE', { number: groupNumber });
  }
  return startTime;
};

export const assertGroupNumberAllowed = ({ startFormat }, groupNumber) => {
  if (startFormat === 'shotgun' && groupNumber > MAX_SHOTGUN_GROUP_COUNT) {
    throw new RefusalError('TOO_MANY_SHOTGUN_GROUPS', { max: MAX_SHOTGUN_GROUP_COUNT });
  }
};

/** Returns "7", or "7A" and "7B" when `groupNumbers` (a Set) has two groups on that hole. */
export const getShotgunHoleLabel = (groupNumber, groupNumbers) => {
  const hole = getShotgunHole(groupNumber);
  if (groupNumber > HOLE_COUNT) {
    return `${hole}B`;
  }
  return groupNumbers.has(groupNumber + HOLE_COUNT) ? `${hole}A` : String(hole);
};

/** Whether saving `values` over `competition` outdates a calculated start time in `groups`. */
export const hasOutdatedStartTimes = (competition, values, groups) =>
  ['firstTeeTime', 'teeIntervalMin', 'startFormat'].some(
    field => competition[field] !== values[field],
  ) && groups.some(group => group.startTime !== null && !group.isStartTimeOverridden);

/**
 * Returns the `number`, `startTime` and `side` of the next `groupCount` groups, which take the
 * lowest free numbers. Refuses a 37th shotgun group and a start after 23:59.
 */
export const planNewGroups = ({ competition, groups }, groupCount) => {
  const usedNumbers = groups.map(group => group.number);
  return findFreeNumbers(usedNumbers, groupCount).map(number => {
    assertGroupNumberAllowed(competition, number);
    return {
      number,
      startTime: calculateStartTime(competition, number),
      side: getDefaultSide(competition, number),
    };
  });
};
