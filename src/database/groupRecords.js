// Steps on groups that more than one repository uses.
import { groupBy } from 'es-toolkit/array';
import { v4 as createId } from 'uuid';
import { planNewGroups } from '../domain/groups/startTimes';
import { GROUP_CAPACITY } from '../domain/rules/limits';
import RefusalError from '../domain/rules/RefusalError';
import { findFreeNumbers, indexBy } from '../utils/collections';
import { assertRecordLimit, requireCompetition } from './records';
import { deleteRecords, insertRecords, selectRecords } from './statements';

/** Creates `groupCount` empty groups with the lowest free numbers, and returns them. */
export const createGroups = (connection, competitionId, groupCount) => {
  assertRecordLimit(connection, 'groups', competitionId, groupCount);
  const competition = requireCompetition(connection, competitionId);
  const groups = selectRecords(connection, 'groups', { competitionId });
  const newGroups = planNewGroups({ competition, groups }, groupCount).map(group => ({
    ...group,
    id: createId(),
    competitionId,
  }));
  insertRecords(connection, 'groups', newGroups);
  return newGroups;
};

/**
 * Moves each of `assignments`, `{ participantId, groupId }`, to the first free slot of its group,
 * without a lock. All of them leave their old slots first, so groups can exchange players. A player
 * who is already in that group keeps their slot and lock.
 */
export const assignToGroups = (connection, competitionId, assignments) => {
  const groupIds = assignments.map(assignment => assignment.groupId);
  const members = selectRecords(connection, 'groupMembers', { competitionId, groupId: groupIds });
  const membersById = indexBy(members, 'participantId');
  const moves = assignments.filter(
    ({ participantId, groupId }) => membersById.get(participantId)?.groupId !== groupId,
  );
  const movedIds = new Set(moves.map(move => move.participantId));
  const remainingMembersByGroupId = groupBy(
    members.filter(member => !movedIds.has(member.participantId)),
    member => member.groupId,
  );

  const movesByGroupId = groupBy(moves, move => move.groupId);
  const movedMembers = Object.entries(movesByGroupId).flatMap(([groupId, groupMoves]) => {
    const usedSlots = (remainingMembersByGroupId[groupId] ?? []).map(member => member.slot);
    if (usedSlots.length + groupMoves.length > GROUP_CAPACITY) {
      throw new RefusalError('GROUP_FULL', { capacity: GROUP_CAPACITY });
    }
    const slots = findFreeNumbers(usedSlots, groupMoves.length);
    return groupMoves.map((move, index) => ({ ...move, competitionId, slot: slots[index] }));
  });
  deleteRecords(connection, 'groupMembers', { participantId: [...movedIds] });
  insertRecords(connection, 'groupMembers', movedMembers);
};
