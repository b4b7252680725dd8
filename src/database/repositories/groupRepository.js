import { groupBy } from 'es-toolkit/array';
import { listUngroupedPlayers } from '../../domain/groups/groupViews';
import { calculateStartTime, getDefaultSide } from '../../domain/groups/startTimes';
import { groupSchema } from '../../domain/records/group';
import { GROUP_CAPACITY } from '../../domain/rules/limits';
import { requirePlayer } from '../assignmentRules';
import { assignToGroups, createGroups } from '../groupRecords';
import { deleteRecord, requireCompetition, requireRecord, validateValues } from '../records';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from '../statements';

export const addGroup = (connection, { competitionId }) =>
  createGroups(connection, competitionId, 1)[0].id;

/** A changed `values.startTime` overrides the calculated time; null returns to it. */
export const updateGroup = (connection, { competitionId, id, values }) => {
  const group = requireRecord(connection, 'groups', { competitionId, id });
  const { startTime, side } = validateValues(groupSchema, values);
  updateRecords(
    connection,
    'groups',
    { id },
    {
      side,
      startTime:
        startTime ??
        calculateStartTime(requireCompetition(connection, competitionId), group.number),
      isStartTimeOverridden:
        startTime !== null && (group.isStartTimeOverridden || startTime !== group.startTime),
    },
  );
};

export const deleteGroup = (connection, parameters) =>
  deleteRecord(connection, 'groups', parameters);

/** Closes the gaps in the group numbers and recalculates the times that were not overridden. */
export const renumberGroups = (connection, { competitionId }) => {
  const competition = requireCompetition(connection, competitionId);
  const groups = selectRecords(connection, 'groups', { competitionId }).map((group, index) => {
    const number = index + 1;
    if (group.isStartTimeOverridden) {
      return { ...group, number };
    }
    // With one tee the side is the organiser's choice; in the other formats it follows the number.
    const keepsSide = competition.startFormat === 'one_tee' || number === group.number;
    return {
      ...group,
      number,
      startTime: calculateStartTime(competition, number),
      side: keepsSide ? group.side : getDefaultSide(competition, number),
    };
  });
  upsertRecords(connection, 'groups', groups);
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

/** Exchanges the slots of the two `participantIds`. One of them may be without a group. */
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
