import { sumBy } from 'es-toolkit/math';
import { hasDeclined } from '../../domain/participants/attendance';
import {
  amountPerPersonSchema,
  createRefundSchema,
  feeAndPaymentSchema,
} from '../../domain/records/payment';
import { MAX_AMOUNT } from '../../domain/rules/limits';
import RefusalError from '../../domain/rules/RefusalError';
import { formatDecimal } from '../../utils/currencies';
import { assertAttending } from '../assignmentRules';
import { requireFeeStatuses, requirePaymentStatus, storeFeeStatuses } from '../paymentRecords';
import { requireCompetition, validateValues } from '../records';
import { updateRecords } from '../statements';

/**
 * Adds `values.amount` to what each of the participants `ids` has paid. Null adds what each still
 * owes. Returns the total `amount` added, and the `payerCount`.
 */
export const recordPayments = (connection, { competitionId, ids, values }) => {
  const { amount } = validateValues(amountPerPersonSchema, values);
  const getAddedAmount = status => amount ?? status.owedAmount;
  const statuses = requireFeeStatuses(connection, competitionId, ids);
  statuses.filter(status => status.cancellationFeeAmount === 0).forEach(assertAttending);

  const payers = statuses
    .filter(status => getAddedAmount(status) > 0)
    .map(status => ({ ...status, paidAmount: status.paidAmount + getAddedAmount(status) }));
  const payerOverLimit = payers.find(status => status.paidAmount > MAX_AMOUNT);
  if (payerOverLimit) {
    throw new RefusalError('PAYMENT_TOO_LARGE', {
      name: payerOverLimit.name,
      max: formatDecimal(MAX_AMOUNT, requireCompetition(connection, competitionId).currency),
    });
  }
  storeFeeStatuses(connection, competitionId, payers);
  return { amount: sumBy(payers, getAddedAmount), payerCount: payers.length };
};

/** Records that a participant has paid what they owed. */
export const settleFee = (connection, { competitionId, participantId }) =>
  recordPayments(connection, { competitionId, ids: [participantId], values: { amount: null } });

/** Gives the participants `ids` their own fee, `values.amount`. Null restores the standard fee. */
export const setOwnFees = (connection, { competitionId, ids, values }) => {
  const { amount: feeAmount } = validateValues(amountPerPersonSchema, values);
  requireFeeStatuses(connection, competitionId, ids);
  updateRecords(connection, 'participants', { competitionId, id: ids }, { feeAmount });
};

/**
 * Charges the declined participants `ids` the cancellation fee `values.amount`, or with null none.
 * A new fee replaces an earlier decision to keep their money.
 */
export const setCancellationFees = (connection, { competitionId, ids, values }) => {
  const cancellationFeeAmount = validateValues(amountPerPersonSchema, values).amount ?? 0;
  const statuses = requireFeeStatuses(connection, competitionId, ids);
  const refusedStatus = statuses.find(status => !hasDeclined(status));
  if (refusedStatus) {
    throw new RefusalError('NOT_DECLINED', { name: refusedStatus.name });
  }
  storeFeeStatuses(
    connection,
    competitionId,
    statuses
      .filter(status => status.cancellationFeeAmount !== cancellationFeeAmount)
      .map(status => ({ ...status, cancellationFeeAmount, keptAmount: 0 })),
  );
};

/** Returns the participant's name. A new total cancels a decision to keep an overpayment. */
export const saveFeeAndPayment = (connection, { competitionId, participantId, values }) => {
  const [status] = requireFeeStatuses(connection, competitionId, [participantId]);
  assertAttending(status);
  const { feeAmount, paidAmount } = validateValues(feeAndPaymentSchema, values);
  const keptAmount = paidAmount === status.paidAmount ? status.keptAmount : 0;
  updateRecords(connection, 'participants', { id: participantId }, { feeAmount });
  storeFeeStatuses(connection, competitionId, [
    { ...status, paidAmount: paidAmount ?? 0, keptAmount },
  ]);
  return status.name;
};

/** Removes the money of the payment `id`, and returns that amount. A cancellation fee stays due. */
export const deletePayment = (connection, { competitionId, id }) => {
  const status = requirePaymentStatus(connection, competitionId, id);
  storeFeeStatuses(connection, competitionId, [{ ...status, paidAmount: 0, keptAmount: 0 }]);
  return status.paidAmount;
};

/**
 * Refunds `values.refundAmount` of the money above the payer's fee, and keeps the rest as income.
 * Returns the payer's `name` and the `keptAmount`.
 */
export const settleRefund = (connection, { competitionId, id, values }) => {
  const status = requirePaymentStatus(connection, competitionId, id);
  const { refundAmount } = validateValues(createRefundSchema(status), values);
  const keptAmount = status.keptAmount + status.refundAmount - refundAmount;
  storeFeeStatuses(connection, competitionId, [
    { ...status, paidAmount: status.paidAmount - refundAmount, keptAmount },
  ]);
  return { name: status.name, keptAmount };
};

export const markPaymentForRefund = (connection, { competitionId, id }) =>
  storeFeeStatuses(connection, competitionId, [
    { ...requirePaymentStatus(connection, competitionId, id), keptAmount: 0 },
  ]);
