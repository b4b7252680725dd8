import { planCompetitionEvenOut } from '../../domain/groups/evenOutMoves';
import { isValidArrangement } from '../../domain/groups/groupArrangement';
import { customFieldGroupingSchema } from '../../domain/records/customField';
import { getRulePair, pairRuleSchema } from '../../domain/records/pairRule';
import RefusalError from '../../domain/rules/RefusalError';
import { indexBy } from '../../utils/collections';
import { assignToGroups, createGroups } from '../groupRecords';
import { getCompetitionData } from '../queries/competitionQueries';
import { deleteRecord, requireRecord, saveRecord, validateValues } from '../records';
import { selectRecords, updateRecords, upsertRecords } from '../statements';

/** Makes the moves of planCompetitionEvenOut, and returns them. */
export const evenOutGroups = (connection, { competitionId }) => {
  const moves = planCompetitionEvenOut(getCompetitionData(connection, { competitionId }));
  assignToGroups(
    connection,
    competitionId,
    moves.map(({ participantId, toGroup }) => ({ participantId, groupId: toGroup.id })),
  );
  return moves;
};

const saveGroupingRules = (connection, customFields, groupingRules) => {
  const changedFields = customFields
    .filter(({ id }) => id in groupingRules)
    .map(field => ({
      ...field,
      ...validateValues(customFieldGroupingSchema, { groupingRule: groupingRules[field.id] }),
    }));
  upsertRecords(connection, 'customFields', changedFields);
};

/**
 * Stores `arrangement` (see planArrangement), the groups that it adds, and the `groupingRules` by
 * custom field id with which it was planned. Refuses one that a later write has made invalid.
 */
export const applyArrangement = (
  connection,
  { competitionId, arrangement, groupingRules = {} },
) => {
  const data = getCompetitionData(connection, { competitionId });
  const existingNumbers = new Set(data.groups.map(group => group.number));
  const newGroupCount = arrangement.filter(({ number }) => !existingNumbers.has(number)).length;
  const newGroups = createGroups(connection, competitionId, newGroupCount);
  const groupsByNumber = indexBy([...data.groups, ...newGroups], 'number');
  const hasEveryGroup = arrangement.every(({ number }) => groupsByNumber.has(number));
  if (!hasEveryGroup || !isValidArrangement(data, arrangement)) {
    throw new RefusalError('ARRANGEMENT_OUTDATED');
  }
  saveGroupingRules(connection, data.customFields, groupingRules);
  assignToGroups(
    connection,
    competitionId,
    arrangement.flatMap(({ number, memberIds }) =>
      memberIds.map(participantId => ({ participantId, groupId: groupsByNumber.get(number).id })),
    ),
  );
};

export const setMemberLock = (connection, { competitionId, participantId, isLocked }) => {
  requireRecord(connection, 'groupMembers', { competitionId, participantId });
  updateRecords(connection, 'groupMembers', { participantId }, { isLocked });
};

/** Updates the rule `id`, or adds one when `id` is undefined. Two people have at most one rule. */
export const savePairRule = (connection, { competitionId, id, values }) => {
  const rule = validateValues(pairRuleSchema, values);
  const pair = getRulePair(rule);
  const [first, second] = pair.map(
    participantId =>
      requireRecord(connection, 'participants', { competitionId, id: participantId }).name,
  );
  const hasOtherRule = selectRecords(connection, 'pairRules', {
    competitionId,
    firstParticipantId: pair,
    secondParticipantId: pair,
  }).some(otherRule => otherRule.id !== id);
  if (hasOtherRule) {
    throw new RefusalError('PAIR_RULE_EXISTS', { first, second });
  }
  return saveRecord(connection, 'pairRules', { competitionId, id }, rule);
};

export const deletePairRule = (connection, parameters) =>
  deleteRecord(connection, 'pairRules', parameters);
