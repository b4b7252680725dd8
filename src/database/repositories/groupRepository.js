import { groupBy } from 'es-toolkit/array';
import { applyDependents } from '../../domain/competition/dependents';
import { planStartsChange } from '../../domain/competition/scheduleChange';
import { listUngroupedPlayers } from '../../domain/groups/groupViews';
import { swapStarts } from '../../domain/groups/startEdits';
import { startPlanSchema } from '../../domain/groups/startPlan';
import { planRenumbering } from '../../domain/groups/startTimes';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { requirePlayer } from '../assignmentRules';
import { assignToGroups, createGroups, readStartData, storeStarts } from '../groupRecords';
import {
  deleteRecord,
  requireCompetition,
  requireCompetitionData,
  requireRecord,
  validateValues,
} from '../records';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from '../statements';
import { storeChanges } from '../storeChanges';

export const addGroup = (connection, { competitionId }) =>
  createGroups(connection, competitionId, 1)[0].id;

/** `values` is a start plan (see startPlan.js), which the dependents `dependentKeys` follow. */
export const saveStartPlan = (connection, { competitionId, values, dependentKeys }) => {
  const data = requireCompetitionData(connection, competitionId);
  const change = planStartsChange(data, validateValues(startPlanSchema, values));
  storeChanges(connection, data, applyDependents(change, dependentKeys));
};

/** Exchanges the times and tees of the two `groupIds`. Returns those groups as they were. */
export const swapGroupStarts = (connection, { competitionId, groupIds }) => {
  const groups = groupIds.map(id => requireRecord(connection, 'groups', { competitionId, id }));
  const competition = requireCompetition(connection, competitionId);
  upsertRecords(connection, 'groups', swapStarts({ competition, groups }, ...groups));
  return groups;
};

export const deleteGroup = (connection, parameters) =>
  deleteRecord(connection, 'groups', parameters);

/** Closes the gaps in the group numbers, and recalculates what was not overridden. */
export const renumberGroups = (connection, { competitionId }) => {
  const data = readStartData(connection, competitionId);
  storeStarts(connection, { ...data, groups: planRenumbering(data) });
  updateRecords(connection, 'participants', { competitionId }, { vacatedGroupNumber: null });
};

/** Moves a player to the first free slot of `groupId`, or out of any group when it is null. */
export const moveToGroup = (connection, { competitionId, participantId, groupId }) => {
  if (groupId === null) {
    deleteRecords(connection, 'groupMembers', { competitionId, participantId });
    return;
  }
  requireRecord(connection, 'groups', { competitionId, id: groupId });
  requirePlayer(connection, competitionId, participantId);
  assignToGroups(connection, competitionId, [{ participantId, groupId }]);
};

/** Moves a player to `index` among the members of their group. Locks stay. */
export const reorderGroupMember = (connection, { competitionId, participantId, index }) => {
  const member = requireRecord(connection, 'groupMembers', { competitionId, participantId });
  const filter = { competitionId, groupId: member.groupId };
  const members = selectRecords(connection, 'groupMembers', filter).filter(
    other => other.participantId !== participantId,
  );
  members.splice(index, 0, member);
  deleteRecords(connection, 'groupMembers', filter);
  insertRecords(
    connection,
    'groupMembers',
    members.map((record, slotIndex) => ({ ...record, slot: slotIndex + 1 })),
  );
};

/**
 * Exchanges the slots of the two `participantIds` and removes their locks. One of them may be
 * without a group.
 */
export const swapGroupMembers = (connection, { competitionId, participantIds }) => {
  participantIds.forEach(id => requirePlayer(connection, competitionId, id));
  const [firstId, secondId] = participantIds;
  const members = selectRecords(connection, 'groupMembers', { participantId: participantIds });
  deleteRecords(connection, 'groupMembers', { participantId: participantIds });
  insertRecords(
    connection,
    'groupMembers',
    members.map(member => ({
      ...member,
      participantId: member.participantId === firstId ? secondId : firstId,
      isLocked: false,
    })),
  );
};

/**
 * Assigns the ungrouped attending players in sortOrder: first to the existing groups, then to new
 * ones. Returns the number of players assigned.
 */
export const autoFillGroups = (connection, { competitionId }) => {
  const groupMembers = selectRecords(connection, 'groupMembers', { competitionId });
  const participants = selectRecords(connection, 'participants', { competitionId });
  const players = listUngroupedPlayers({ participants, groupMembers });

  const membersByGroupId = groupBy(groupMembers, member => member.groupId);
  // A vacancy is the id of a group, repeated for each of its free slots.
  const listVacancies = ({ id }) =>
    new Array(GROUP_CAPACITY - (membersByGroupId[id]?.length ?? 0)).fill(id);
  const vacancies = selectRecords(connection, 'groups', { competitionId }).flatMap(listVacancies);
  const newGroupCount = Math.ceil(Math.max(0, players.length - vacancies.length) / GROUP_CAPACITY);
  vacancies.push(...createGroups(connection, competitionId, newGroupCount).flatMap(listVacancies));

  assignToGroups(
    connection,
    competitionId,
    players.map((player, index) => ({ participantId: player.id, groupId: vacancies[index] })),
  );
  return players.length;
};
