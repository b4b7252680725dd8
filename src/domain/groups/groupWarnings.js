// What the organiser should repair in the groups and starts. Each function takes only the records
// that it reads, so that its selector runs again only when those change.
import { countBy, groupBy, sortBy } from 'es-toolkit/array';
import { isLaterTime } from '../../utils/dateTime';
import { MIN_GROUP_SIZE } from '../rules/limits';
import { createWarning, listRecordWarnings } from '../warnings/warnings';
import { planTeamEvenOut } from './evenOutMoves';
import { findEarliestGroup } from './firstStart';
import { calculateStart, GROUPS_PER_SHOTGUN_HOLE } from './startTimes';
import { getTee } from './tees';

/** Warns of the small groups that Even out would change. `inputs` are those of planTeamEvenOut. */
export const listSmallGroupWarnings = inputs => {
  const changedGroupIds = new Set(
    planTeamEvenOut(inputs).flatMap(move => [move.fromGroup.id, move.toGroup.id]),
  );
  const memberCounts = countBy(inputs.groupMembers, member => member.groupId);
  return listRecordWarnings(
    'smallGroup',
    inputs.groups
      .filter(({ id }) => changedGroupIds.has(id) && memberCounts[id] < MIN_GROUP_SIZE)
      .map(group => ({ ...group, memberCount: memberCounts[group.id] })),
  );
};

/** A tee takes one group at a time, and a shotgun hole two. Calculated starts have precedence. */
const listClashWarnings = ({ competition, groups }) => {
  const isShotgun = competition.startFormat === 'shotgun';
  const timedGroups = sortBy(
    groups.filter(group => group.startTime !== null),
    [group => group.isStartTimeOverridden || group.isTeeOverridden],
  );
  const groupsByStart = groupBy(timedGroups, group => `${group.startTime} ${getTee(group)}`);
  const extraGroups = Object.values(groupsByStart).flatMap(startGroups =>
    startGroups
      .slice(isShotgun ? GROUPS_PER_SHOTGUN_HOLE : 1)
      .map(group => ({ ...group, otherNumber: startGroups[0].number })),
  );
  return listRecordWarnings(isShotgun ? 'crowdedHole' : 'teeClash', extraGroups);
};

/** Warns when the first group has a time that was calculated from another first tee time. */
const listOutdatedTimeWarnings = ({ competition, groups }) => {
  const group = findEarliestGroup(groups);
  const isOutdated =
    group !== undefined &&
    !group.isStartTimeOverridden &&
    competition.firstTeeTime !== null &&
    group.startTime !== competition.firstTeeTime &&
    group.startTime !== calculateStart(competition, group.number).startTime;
  return isOutdated
    ? [createWarning('outdatedTimes', { record: group, firstTeeTime: competition.firstTeeTime })]
    : [];
};

/** A group's own time can be earlier than the competition's first tee time. */
const listMeetingWarnings = ({ competition: { meetTime, firstTeeTime }, groups }) =>
  isLaterTime(meetTime, firstTeeTime)
    ? [createWarning('lateMeeting')]
    : listRecordWarnings(
        'earlyStart',
        groups.filter(group => isLaterTime(meetTime, group.startTime)),
      );

export const listStartWarnings = (competition, groups) =>
  [listClashWarnings, listOutdatedTimeWarnings, listMeetingWarnings].flatMap(listWarnings =>
    listWarnings({ competition, groups }),
  );
