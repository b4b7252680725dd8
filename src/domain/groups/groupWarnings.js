import { groupBy } from 'es-toolkit/array';
import { isLaterTime } from '../../utils/dateTime';
import { MIN_GROUP_SIZE } from '../rules/limits';
import { createWarning, listCountWarnings, listRecordWarnings } from '../warnings/warnings';
import { planCompetitionEvenOut } from './groupArrangement';
import { buildGroupViews, listUngroupedPlayers } from './groupViews';

const listRepairableGroups = data => {
  const changedGroupIds = new Set(
    planCompetitionEvenOut(data).flatMap(move => [move.fromGroup.id, move.toGroup.id]),
  );
  return buildGroupViews(data).filter(
    ({ id, members }) => members.length < MIN_GROUP_SIZE && changedGroupIds.has(id),
  );
};

/** Of the groups that share a tee and a time, lists all but one: the first with a calculated time. */
const listClashingGroups = ({ competition, groups }) => {
  // A shotgun group's number decides its hole, and a hole's A and B groups start together.
  if (competition.startFormat === 'shotgun') {
    return [];
  }
  const timedGroups = groups
    .filter(group => group.startTime !== null)
    .sort((first, second) => first.isStartTimeOverridden - second.isStartTimeOverridden);
  const groupsByStart = groupBy(timedGroups, ({ side, startTime }) => `${side} ${startTime}`);
  return Object.values(groupsByStart).flatMap(([first, ...others]) =>
    others.map(group => ({ ...group, otherNumber: first.number })),
  );
};

/** A group's own time can be earlier than the competition's first tee time. */
const listMeetingWarnings = ({ competition: { meetTime, firstTeeTime }, groups }) =>
  isLaterTime(meetTime, firstTeeTime)
    ? [createWarning('lateMeeting')]
    : listRecordWarnings(
        'earlyStart',
        groups.filter(group => isLaterTime(meetTime, group.startTime)),
      );

/** Lists what the organiser should repair in the groups and times of competition `data`. */
export const listGroupWarnings = data => [
  ...listRecordWarnings('smallGroup', listRepairableGroups(data)),
  ...listCountWarnings(
    'ungroupedPlayers',
    data.groups.length > 0 ? listUngroupedPlayers(data).length : 0,
  ),
  ...listRecordWarnings('teeClash', listClashingGroups(data)),
  ...listMeetingWarnings(data),
];
