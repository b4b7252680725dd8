// Joins of participants with their groups. Each function takes competition data, or the part of it
// that its parameter names.
import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { playsGolf } from '../participants/attendance';
import { getShotgunHoleLabel } from './startTimes';

/**
 * Returns each group with `members` (participants in slot order), `lockedIds`, and `holeLabel`,
 * which is null unless the start format is shotgun.
 */
export const buildGroupViews = ({ competition, participants, groups, groupMembers }) => {
  const participantsById = indexBy(participants, 'id');
  const membershipsByGroupId = groupBy(groupMembers, member => member.groupId);
  const groupNumbers = new Set(groups.map(group => group.number));
  return groups.map(group => {
    const memberships = membershipsByGroupId[group.id] ?? [];
    return {
      ...group,
      members: memberships.map(member => participantsById.get(member.participantId)),
      lockedIds: memberships.filter(member => member.isLocked).map(member => member.participantId),
      holeLabel:
        competition.startFormat === 'shotgun'
          ? getShotgunHoleLabel(group.number, groupNumbers)
          : null,
    };
  });
};

export const indexGroupsByParticipantId = groupViews =>
  new Map(groupViews.flatMap(group => group.members.map(({ id }) => [id, group])));

export const listUngroupedPlayers = ({ participants, groupMembers }) => {
  const memberIds = new Set(groupMembers.map(member => member.participantId));
  return participants.filter(player => playsGolf(player) && !memberIds.has(player.id));
};
