// Steps on groups that more than one repository uses.
import { v4 as createId } from 'uuid';
import { GROUP_CAPACITY } from '../domain/limits';
import Refusal from '../domain/Refusal';
import { planNewGroups } from '../domain/startTimes';
import { findFreeNumbers, groupBy, indexBy } from '../utils/collections';
import { assertRecordLimit, requireCompetition } from './records';
import { deleteRows, insertRows, selectRows } from './rows';

/** Creates `groupCount` empty groups with the lowest free numbers, and returns them. */
export const createGroups = (connection, competitionId, groupCount) => {
  assertRecordLimit(connection, 'groups', competitionId, groupCount);
  const competition = requireCompetition(connection, competitionId);
  const groups = selectRows(connection, 'groups', { competitionId });
  const newGroups = planNewGroups({ competition, groups }, groupCount).map(group => ({
    ...group,
    id: createId(),
    competitionId,
  }));
  insertRows(connection, 'groups', newGroups);
  return newGroups;
};

/**
 * Moves each of `assignments`, `{ participantId, groupId }`, to the first free slot of its group,
 * without a lock. All of them leave their old slots first, so groups can exchange players. A player
 * who is already in that group keeps their slot and lock.
 */
export const assignToGroups = (connection, competitionId, assignments) => {
  const groupIds = assignments.map(assignment => assignment.groupId);
  const members = selectRows(connection, 'groupMembers', { competitionId, groupId: groupIds });
  const membersById = indexBy(members, 'participantId');
  const moves = assignments.filter(
    ({ participantId, groupId }) => membersById.get(participantId)?.groupId !== groupId,
  );
  const movedIds = new Set(moves.map(move => move.participantId));
  const remainingMembersByGroupId = groupBy(
    members.filter(member => !movedIds.has(member.participantId)),
    member => member.groupId,
  );

  const rows = [...groupBy(moves, move => move.groupId)].flatMap(([groupId, groupMoves]) => {
    const usedSlots = (remainingMembersByGroupId.get(groupId) ?? []).map(member => member.slot);
    if (usedSlots.length + groupMoves.length > GROUP_CAPACITY) {
      throw new Refusal('GROUP_FULL', { capacity: GROUP_CAPACITY });
    }
    const slots = findFreeNumbers(usedSlots, groupMoves.length);
    return groupMoves.map((move, index) => ({ ...move, competitionId, slot: slots[index] }));
  });
  deleteRows(connection, 'groupMembers', { participantId: [...movedIds] });
  insertRows(connection, 'groupMembers', rows);
};
