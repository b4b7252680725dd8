import { omit } from 'es-toolkit/object/omit';
import { v4 as createId } from 'uuid';
import { changeCurrency } from '../../domain/competition/changeCurrency';
import { copyRecordsForDuplicate } from '../../domain/competition/copyRecords';
import { applyDependents } from '../../domain/competition/dependents';
import { planDetailsChange, planDuplicateChange } from '../../domain/competition/scheduleChange';
import { competitionSchema } from '../../domain/records/competition';
import { toDateString } from '../../utils/dateTime';
import { carryBalanceForward, toBalanceSource } from '../balanceRecords';
import { requireCompetition, requireCompetitionData, validateValues } from '../records';
import { deleteRecords, insertRecords } from '../statements';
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

/** Returns `data` in `details.currency`, except for the amounts that `details` will replace. */
const rescaleKeptAmounts = (data, { currency, ...otherDetails }) => {
  const keptValues = omit(data.competition, Object.keys(otherDetails));
  const rescaledData = changeCurrency({ ...data, competition: keptValues }, currency);
  return { ...rescaledData, competition: { ...data.competition, ...rescaledData.competition } };
};

/** The dependents `dependentKeys` (see dependents.js) follow the new details `values`. */
export const updateCompetition = (
  connection,
  { competitionId, values, dependentKeys, today = toDateString(new Date()) },
) => {
  const storedData = requireCompetitionData(connection, competitionId);
  const details = {
    ...validateValues(competitionSchema, values),
    updatedAt: new Date().toISOString(),
  };
  const data =
    details.currency === storedData.competition.currency
      ? storedData
      : rescaleKeptAmounts(storedData, details);
  const change = planDetailsChange(data, details, today);
  storeChanges(connection, storedData, applyDependents(change, dependentKeys));
};

/**
 * Creates a competition with the details `values` and the reset records of `competitionId`, of
 * which the dependents `dependentKeys` follow those details. With `shouldCarryBalance`, its accounts
 * open with the closing balance of `competitionId`. No task is due before `today`.
 */
export const duplicateCompetition = (
  connection,
  {
    competitionId,
    values,
    dependentKeys,
    shouldCarryBalance = false,
    shouldKeepOwnFees = false,
    today = toDateString(new Date()),
  },
) => {
  const sourceData = requireCompetitionData(connection, competitionId);
  const change = planDuplicateChange(sourceData, validateValues(competitionSchema, values), today);
  const { competition, runSheetItems } = applyDependents(change, dependentKeys);
  const duplicate = requireCompetition(
    connection,
    createCompetition(connection, { values: competition }),
  );
  const collections = copyRecordsForDuplicate({ ...sourceData, runSheetItems }, duplicate, {
    createId,
    today,
    shouldKeepOwnFees,
  });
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
