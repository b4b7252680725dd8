import { v4 as createId } from 'uuid';
import { calculateAccounts } from '../../domain/accounts/accounts';
import { copyRecordsForDuplicate } from '../../domain/competition/copyRecordsForDuplicate';
import {
  assertGroupNumberAllowed,
  calculateStartTime,
  getDefaultSide,
} from '../../domain/groups/startTimes';
import { MAX_YEN } from '../../domain/rules/limits';
import RefusalError from '../../domain/rules/RefusalError';
import { competitionSchema } from '../../domain/schemas/competitionSchema';
import { getCompetitionData } from '../queries/competitionQueries';
import { requireCompetition, validateValues } from '../records';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from '../statements';

export const createCompetition = (connection, { values }) => {
  const id = createId();
  const createdAt = new Date().toISOString();
  insertRecords(connection, 'competitions', [
    {
      ...validateValues(competitionSchema, values),
      id,
      originId: id,
      createdAt,
      updatedAt: createdAt,
    },
  ]);
  return id;
};

/**
 * With `shouldRecalculate`, every start time that was not overridden is calculated again. A group
 * without a start time is calculated in either case. A new start format also reassigns the sides.
 */
export const updateCompetition = (
  connection,
  { competitionId, values, shouldRecalculate = false },
) => {
  const previous = requireCompetition(connection, competitionId);
  const details = validateValues(competitionSchema, values);
  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    { ...details, updatedAt: new Date().toISOString() },
  );

  const groups = selectRecords(connection, 'groups', { competitionId });
  groups.forEach(group => assertGroupNumberAllowed(details, group.number));
  const isNewFormat = details.startFormat !== previous.startFormat;
  const recalculatedGroups = groups
    .filter(
      group => !group.isStartTimeOverridden && (shouldRecalculate || group.startTime === null),
    )
    .map(group => ({
      ...group,
      startTime: calculateStartTime(details, group.number),
      side: isNewFormat ? getDefaultSide(details, group.number) : group.side,
    }));
  upsertRecords(connection, 'groups', recalculatedGroups);
};

const carryBalanceForward = (connection, sourceData, targetId) => {
  const { balanceYen } = calculateAccounts(sourceData);
  if (Math.abs(balanceYen) > MAX_YEN) {
    throw new RefusalError('BALANCE_TOO_LARGE', { max: MAX_YEN });
  }
  updateRecords(connection, 'competitions', { id: targetId }, { broughtForwardYen: balanceYen });
};

/**
 * Creates a competition with the details `values` and the reset records of `competitionId`. With
 * `shouldCarryBalance`, its accounts open with the closing balance of `competitionId`.
 */
export const duplicateCompetition = (
  connection,
  { competitionId, values, shouldCarryBalance = false },
) => {
  requireCompetition(connection, competitionId);
  const sourceData = getCompetitionData(connection, { competitionId });
  const duplicate = requireCompetition(connection, createCompetition(connection, { values }));
  const collections = copyRecordsForDuplicate(sourceData, duplicate, createId);
  for (const [collection, records] of Object.entries(collections)) {
    insertRecords(connection, collection, records);
  }
  if (shouldCarryBalance) {
    carryBalanceForward(connection, sourceData, duplicate.id);
  }
  return duplicate.id;
};

export const deleteCompetition = (connection, { competitionId }) =>
  deleteRecords(connection, 'competitions', { id: competitionId });

export const deleteAllCompetitions = connection => {
  connection.executeSql('DELETE FROM competitions');
};
