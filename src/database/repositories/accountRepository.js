import { accountEntrySchema } from '../../domain/records/accountEntry';
import { broughtForwardSchema } from '../../domain/records/competition';
import { carryBalanceForward, linkBalanceSource } from '../balanceRecords';
import { deleteRecord, requireCompetition, saveRecord, validateValues } from '../records';
import { updateRecords } from '../statements';

export const setBroughtForward = (connection, { competitionId, values }) => {
  requireCompetition(connection, competitionId);
  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    { ...validateValues(broughtForwardSchema, values), updatedAt: new Date().toISOString() },
  );
};

/** `source` is a result of findBalanceSource. */
export const acceptSourceBalance = (connection, { competitionId, source }) =>
  carryBalanceForward(connection, source, requireCompetition(connection, competitionId));

/** Keeps the amount brought forward, although the balance of `source` has changed. */
export const declineSourceBalance = (connection, { competitionId, source }) =>
  linkBalanceSource(connection, competitionId, source);

export const saveAccountEntry = (connection, { competitionId, id, values }) =>
  saveRecord(
    connection,
    'accountEntries',
    { competitionId, id },
    validateValues(accountEntrySchema, values),
  );

export const deleteAccountEntry = (connection, parameters) =>
  deleteRecord(connection, 'accountEntries', parameters);
