// Every write to a payment reads fee statuses (see listFeeStatuses), changes them and stores them.
import { compact, partition } from 'es-toolkit/array';
import { listFeeStatuses } from '../domain/accounts/fees';
import { indexBy } from '../utils/collections';
import { appendRecords, requireCompetition, requireRecord, requireRecords } from './records';
import { deleteRecords, selectRecords, upsertRecords } from './statements';

/** Returns the fee statuses of the participants `ids`. */
export const requireFeeStatuses = (connection, competitionId, ids) =>
  listFeeStatuses({
    competition: requireCompetition(connection, competitionId),
    participants: requireRecords(connection, 'participants', competitionId, ids),
    payments: selectRecords(connection, 'payments', { competitionId, participantId: ids }),
  });

/** Returns the fee status of the payment `id`, whose payer may have been deleted. */
export const requirePaymentStatus = (connection, competitionId, id) => {
  const payment = requireRecord(connection, 'payments', { competitionId, id });
  const [status] = listFeeStatuses({
    competition: requireCompetition(connection, competitionId),
    participants: selectRecords(connection, 'participants', {
      competitionId,
      id: payment.participantId,
    }),
    payments: [payment],
  });
  return status;
};

const toPaymentValues = status => ({
  participantId: status.participantId,
  payerName: status.name,
  amount: status.paidAmount,
  keptAmount: status.keptAmount,
  cancellationFeeAmount: status.cancellationFeeAmount,
});

/** Stores the payment of each of `statuses`. One without money or a cancellation fee has no record. */
export const storeFeeStatuses = (connection, competitionId, statuses) => {
  const [emptyStatuses, filledStatuses] = partition(
    statuses,
    status => status.paidAmount === 0 && status.cancellationFeeAmount === 0,
  );
  const [additions, updates] = partition(filledStatuses, status => status.paymentId === null);

  const paymentsById = indexBy(
    selectRecords(connection, 'payments', {
      competitionId,
      id: statuses.map(status => status.paymentId),
    }),
    'id',
  );

  deleteRecords(connection, 'payments', {
    id: compact(emptyStatuses.map(status => status.paymentId)),
  });
  upsertRecords(
    connection,
    'payments',
    updates.map(status => ({ ...paymentsById.get(status.paymentId), ...toPaymentValues(status) })),
  );
  appendRecords(connection, 'payments', competitionId, additions.map(toPaymentValues));
};
