// Messages, sheets and the hub state when the first group really starts, which differs from the
// competition's firstTeeTime after times were kept or overridden.
import { minBy } from 'es-toolkit/array';
import { toMinuteOfDay } from '../../utils/dateTime';

/** Returns undefined when none of `groups` has a time. */
export const findEarliestGroup = groups =>
  minBy(
    groups.filter(group => group.startTime !== null),
    group => toMinuteOfDay(group.startTime),
  );

/** Falls back to `firstTeeTime` while none of `occupiedGroups` has a time. */
export const getFirstStartTime = ({ firstTeeTime }, occupiedGroups) =>
  findEarliestGroup(occupiedGroups)?.startTime ?? firstTeeTime;

const listOccupiedGroups = ({ groups, groupMembers }) => {
  const occupiedIds = new Set(groupMembers.map(member => member.groupId));
  return groups.filter(group => occupiedIds.has(group.id));
};

export const getCompetitionStartTime = data =>
  getFirstStartTime(data.competition, listOccupiedGroups(data));
