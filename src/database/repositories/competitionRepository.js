import { omit } from 'es-toolkit/object';
import { v4 as createId } from 'uuid';
import { changeCurrency } from '../../domain/competition/changeCurrency';
import { copyRecordsForDuplicate } from '../../domain/competition/copyRecords';
import { assertStartsAllowed, recalculateStarts } from '../../domain/groups/startTimes';
import { competitionSchema } from '../../domain/records/competition';
import { toDateString } from '../../utils/dateTime';
import { carryBalanceForward, toBalanceSource } from '../balanceRecords';
import { requireCompetition, requireCompetitionData, validateValues } from '../records';
import {
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from '../statements';
import { storeChanges } from '../storeChanges';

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

/** Rescales the stored amounts to `details.currency`. Those in `details` are already in it. */
const rescaleStoredAmounts = (connection, competitionId, details) => {
  const data = requireCompetitionData(connection, competitionId);
  const { currency, ...otherDetails } = details;
  const keptValues = omit(data.competition, Object.keys(otherDetails));
  const nextData = changeCurrency({ ...data, competition: keptValues }, currency);
  storeChanges(connection, data, {
    ...nextData,
    competition: { ...nextData.competition, ...details },
  });
};

/**
 * With `shouldRecalculate`, every start time that was not overridden is calculated again. The tees
 * and the missing times follow the new details in either case.
 */
export const updateCompetition = (
  connection,
  { competitionId, values, shouldRecalculate = false },
) => {
  const previous = requireCompetition(connection, competitionId);
  const details = validateValues(competitionSchema, values);
  if (details.currency !== previous.currency) {
    rescaleStoredAmounts(connection, competitionId, details);
  }
  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    { ...details, updatedAt: new Date().toISOString() },
  );

  const groups = recalculateStarts(
    { competition: previous, groups: selectRecords(connection, 'groups', { competitionId }) },
    { nextCompetition: details, keepsTimes: !shouldRecalculate },
  );
  assertStartsAllowed(details, groups);
  upsertRecords(connection, 'groups', groups);
};

/**
 * Creates a competition with the details `values` and the reset records of `competitionId`. With
 * `shouldCarryBalance`, its accounts open with the closing balance of `competitionId`. No task is
 * due before `today`.
 */
export const duplicateCompetition = (
  connection,
  { competitionId, values, shouldCarryBalance = false, today = toDateString(new Date()) },
) => {
  const sourceData = requireCompetitionData(connection, competitionId);
  const duplicate = requireCompetition(connection, createCompetition(connection, { values }));
  const collections = copyRecordsForDuplicate(sourceData, duplicate, { createId, today });
  for (const [collection, records] of Object.entries(collections)) {
    insertRecords(connection, collection, records);
  }
  if (shouldCarryBalance) {
    carryBalanceForward(connection, toBalanceSource(sourceData), duplicate);
  }
  return duplicate.id;
};

export const deleteCompetition = (connection, { competitionId }) =>
  deleteRecords(connection, 'competitions', { id: competitionId });

export const deleteAllCompetitions = connection => {
  connection.executeSql('DELETE FROM competitions');
};
