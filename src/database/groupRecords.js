// Steps on groups that more than one repository uses.
import { groupBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { v4 as createId } from 'uuid';
import { START_SETTING_FIELDS } from '../domain/groups/startPlan';
import { assertStartsAllowed, planNewGroups } from '../domain/groups/startTimes';
import { GROUP_CAPACITY } from '../domain/rules/limits';
import RefusalError from '../domain/rules/RefusalError';
import { findFreeNumbers, indexBy } from '../utils/collections';
import { assertRecordLimit, requireCompetition } from './records';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from './statements';

export const readStartData = (connection, competitionId) => ({
  competition: requireCompetition(connection, competitionId),
  groups: selectRecords(connection, 'groups', { competitionId }),
});

/** Creates `groupCount` empty groups with the lowest free numbers, and returns them. */
export const createGroups = (connection, competitionId, groupCount) => {
  assertRecordLimit(connection, 'groups', competitionId, groupCount);
  const data = readStartData(connection, competitionId);
  const newGroups = planNewGroups(data, groupCount).map(group => ({
    ...group,
    id: createId(),
    competitionId,
  }));
  insertRecords(connection, 'groups', newGroups);
  return newGroups;
};

/** Stores the start settings of `competition` and its complete `groups`. */
export const storeStarts = (connection, { competition, groups }) => {
  assertStartsAllowed(competition, groups);
  updateRecords(
    connection,
    'competitions',
    { id: competition.id },
    pick(competition, START_SETTING_FIELDS),
  );
  upsertRecords(connection, 'groups', groups);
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
