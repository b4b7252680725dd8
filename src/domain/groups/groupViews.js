// Joins of participants with their groups. Each function takes competition data, or the part of it
// that its parameter names.
import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { playsGolf } from '../participants/attendance';
import { mapHoleLabels } from './holeLabels';
import { getTee, listTees } from './tees';

/**
 * Returns each group with `members` (participants in slot order), `lockedIds`, `teeIndex` (in
 * listTees) and `holeLabel`, which is null unless the start format is shotgun.
 */
export const buildGroupViews = ({ competition, participants, groups, groupMembers }) => {
  const participantsById = indexBy(participants, 'id');
  const membershipsByGroupId = groupBy(groupMembers, member => member.groupId);
  const tees = listTees(competition);
  const holeLabelsById = mapHoleLabels(groups);
  return groups.map(group => {
    const memberships = membershipsByGroupId[group.id] ?? [];
    return {
      ...group,
      members: memberships.map(member => participantsById.get(member.participantId)),
      lockedIds: memberships.filter(member => member.isLocked).map(member => member.participantId),
      teeIndex: tees.indexOf(getTee(group)),
      holeLabel: holeLabelsById.get(group.id) ?? null,
    };
  });
};

export const hasMembers = groupView => groupView.members.length > 0;

export const indexGroupsByParticipantId = groupViews =>
  new Map(groupViews.flatMap(group => group.members.map(({ id }) => [id, group])));

export const listUngroupedPlayers = ({ participants, groupMembers }) => {
  const memberIds = new Set(groupMembers.map(member => member.participantId));
  return participants.filter(player => playsGolf(player) && !memberIds.has(player.id));
};
