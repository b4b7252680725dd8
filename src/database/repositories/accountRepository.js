import { calculateFeeStatus } from '../../domain/accounts/fees';
import { accountEntrySchema } from '../../domain/records/accountEntry';
import { broughtForwardSchema } from '../../domain/records/competition';
import { createRefundSchema, feeAndPaymentSchema } from '../../domain/records/payment';
import { requireAttendingParticipant } from '../assignmentRules';
import {
  deleteRecord,
  requireCompetition,
  requireRecord,
  saveRecord,
  updateRecord,
  validateValues,
} from '../records';
import { deleteRecords, selectRecords, updateRecords } from '../statements';

/** Sets the total held from `participant`. A total of 0 is stored as no payment. */
const setPaidAmount = (connection, participant, amount) => {
  const { competitionId, id: participantId, name: payerName } = participant;
  if (amount === 0) {
    deleteRecords(connection, 'payments', { participantId });
    return;
  }
  const [payment] = selectRecords(connection, 'payments', { participantId });
  saveRecord(
    connection,
    'payments',
    { competitionId, id: payment?.id },
    { participantId, payerName, amount, isKept: false },
  );
};

export const setArrival = (connection, { competitionId, id, hasArrived }) =>
  updateRecord(connection, 'participants', { competitionId, id }, { hasArrived });

/**
 * Records that an attending participant has paid what they owed, or got back what they overpaid.
 * Returns their name and their fee status before the write.
 */
export const settleFee = (connection, { competitionId, participantId }) => {
  const participant = requireAttendingParticipant(connection, competitionId, participantId);
  const [payment] = selectRecords(connection, 'payments', { participantId });
  const status = calculateFeeStatus(
    requireCompetition(connection, competitionId),
    participant,
    payment?.amount ?? 0,
  );
  setPaidAmount(
    connection,
    participant,
    status.paidAmount + status.owedAmount - status.refundAmount,
  );
  return { name: participant.name, ...status };
};

/** Returns the participant's name. */
export const saveFeeAndPayment = (connection, { competitionId, participantId, values }) => {
  const participant = requireAttendingParticipant(connection, competitionId, participantId);
  const { feeAmount, paidAmount } = validateValues(feeAndPaymentSchema, values);
  updateRecords(connection, 'participants', { id: participantId }, { feeAmount });
  setPaidAmount(connection, participant, paidAmount ?? 0);
  return participant.name;
};

export const deletePayment = (connection, parameters) =>
  deleteRecord(connection, 'payments', parameters);

/** Refunds `values.refundAmount` to a payer who does not attend, and keeps the rest as income. */
export const settleAbsenteePayment = (connection, { competitionId, id, values }) => {
  const payment = requireRecord(connection, 'payments', { competitionId, id });
  const { refundAmount } = validateValues(createRefundSchema(payment), values);
  const amount = payment.amount - refundAmount;
  if (amount === 0) {
    deleteRecords(connection, 'payments', { id });
  } else {
    updateRecords(connection, 'payments', { id }, { amount, isKept: true });
  }
};

export const markPaymentForRefund = (connection, { competitionId, id }) =>
  updateRecord(connection, 'payments', { competitionId, id }, { isKept: false });

export const setBroughtForward = (connection, { competitionId, values }) => {
  requireCompetition(connection, competitionId);
  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    { ...validateValues(broughtForwardSchema, values), updatedAt: new Date().toISOString() },
  );
};

export const saveAccountEntry = (connection, { competitionId, id, values }) =>
  saveRecord(
    connection,
    'accountEntries',
    { competitionId, id },
    validateValues(accountEntrySchema, values),
  );

export const deleteAccountEntry = (connection, parameters) =>
  deleteRecord(connection, 'accountEntries', parameters);
