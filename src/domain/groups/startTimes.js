// A group's "start" is its time and its tee (see tees.js). Each is calculated from the group's
// number, unless the organiser has overridden it.
import { findFreeNumbers } from '../../utils/collections';
import { addMinutesToTime } from '../../utils/dateTime';
import { HOLE_COUNT } from '../records/group';
import RefusalError from '../rules/RefusalError';
import { findRenamedTee, getTee, listTees, toTeeFields } from './tees';

export const GROUPS_PER_SHOTGUN_HOLE = 2;
const MAX_SHOTGUN_GROUP_COUNT = GROUPS_PER_SHOTGUN_HOLE * HOLE_COUNT;

/** Lists the tees that groups 1, 2, 3 and so on take in turn. */
const listTeeRotation = competition =>
  competition.startFormat === 'one_tee' ? [competition.oneTeeSide] : listTees(competition);

/** Returns `{ startTime, tee }`. The time is null without a first tee time, and past 23:59. */
export const calculateStart = (competition, groupNumber) => {
  const { startFormat, firstTeeTime, teeIntervalMin } = competition;
  const tees = listTeeRotation(competition);
  const index = groupNumber - 1;
  const intervalCount = startFormat === 'shotgun' ? 0 : Math.floor(index / tees.length);
  return {
    startTime: firstTeeTime && addMinutesToTime(firstTeeTime, intervalCount * teeIntervalMin),
    tee: tees[index % tees.length],
  };
};

/**
 * Returns the starts of `groups` after `competition` changes to `nextCompetition`. An overridden
 * time stays. An overridden tee stays, under its new name if it was renamed, while it exists. With
 * `keepsTimes`, only the tees and the missing times are calculated.
 */
export const recalculateStarts = (
  { competition, groups },
  { nextCompetition = competition, keepsTimes = false } = {},
) => {
  const tees = listTees(nextCompetition);
  return groups.map(group => {
    const calculated = calculateStart(nextCompetition, group.number);
    const ownTee = findRenamedTee(getTee(group), competition.teeNames, nextCompetition.teeNames);
    const keepsTee = group.isTeeOverridden && tees.includes(ownTee);
    const keepsTime = group.isStartTimeOverridden || (keepsTimes && group.startTime !== null);
    return {
      ...group,
      ...toTeeFields(keepsTee ? ownTee : calculated.tee),
      isTeeOverridden: keepsTee,
      startTime: keepsTime ? group.startTime : calculated.startTime,
    };
  });
};

/**
 * Returns `group` with `startTime` and `tee`, either of which can be omitted. Each is an override
 * if it differs from the calculated value.
 */
export const assignStart = (competition, group, { startTime, tee }) => {
  const calculated = calculateStart(competition, group.number);
  return {
    ...group,
    ...(startTime !== undefined && {
      startTime,
      isStartTimeOverridden: startTime !== null && startTime !== calculated.startTime,
    }),
    ...(tee !== undefined && { ...toTeeFields(tee), isTeeOverridden: tee !== calculated.tee }),
  };
};

export const hasTooManyShotgunGroups = ({ competition, groups }) =>
  competition.startFormat === 'shotgun' &&
  groups.some(group => group.number > MAX_SHOTGUN_GROUP_COUNT);

/** Refuses a 37th shotgun group and a calculated time past 23:59. */
export const assertStartsAllowed = (competition, groups) => {
  if (hasTooManyShotgunGroups({ competition, groups })) {
    throw new RefusalError('TOO_MANY_SHOTGUN_GROUPS', { max: MAX_SHOTGUN_GROUP_COUNT });
  }
  const untimedGroup = groups.find(group => group.startTime === null);
  if (competition.firstTeeTime !== null && untimedGroup) {
    throw new RefusalError('START_TIME_TOO_LATE', { number: untimedGroup.number });
  }
};

/** Whether the two competitions differ in a value from which start times are calculated. */
export const hasNewSchedule = (competition, nextCompetition) =>
  ['firstTeeTime', 'teeIntervalMin', 'startFormat'].some(
    field => competition[field] !== nextCompetition[field],
  ) || listTees(competition).length !== listTees(nextCompetition).length;

/**
 * Returns the number and start of the next `groupCount` groups, which take the lowest free numbers.
 * Refuses what assertStartsAllowed does.
 */
export const planNewGroups = ({ competition, groups }, groupCount) => {
  const usedNumbers = groups.map(group => group.number);
  const newGroups = recalculateStarts({
    competition,
    groups: findFreeNumbers(usedNumbers, groupCount).map(number => ({
      number,
      isStartTimeOverridden: false,
      isTeeOverridden: false,
    })),
  });
  assertStartsAllowed(competition, newGroups);
  return newGroups;
};

/** Returns `groups` with consecutive numbers and the starts of those numbers. */
export const planRenumbering = ({ competition, groups }) =>
  recalculateStarts({
    competition,
    groups: groups.map((group, index) => ({ ...group, number: index + 1 })),
  });
