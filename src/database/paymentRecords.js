// Every write to a payment reads fee statuses (see listFeeStatuses), changes them and stores them.
import { compact, partition } from 'es-toolkit/array';
import { listFeeStatuses } from '../domain/accounts/fees';
import RefusalError from '../domain/rules/RefusalError';
import { indexBy } from '../utils/collections';
import { appendRecords, requireCompetition, requireRecord } from './records';
import { deleteRecords, selectRecords, upsertRecords } from './statements';

const readFeeStatuses = (connection, competitionId, participantIds, payments) =>
  listFeeStatuses({
    competition: requireCompetition(connection, competitionId),
    participants: selectRecords(connection, 'participants', { competitionId, id: participantIds }),
    payments,
  });

/** Returns the fee statuses of the participants `ids`. */
export const requireFeeStatuses = (connection, competitionId, ids) => {
  const payments = selectRecords(connection, 'payments', { competitionId, participantId: ids });
  const statuses = readFeeStatuses(connection, competitionId, ids, payments);
  if (statuses.length < new Set(ids).size) {
    throw new RefusalError('RECORD_NOT_FOUND', { table: 'participants' });
  }
  return statuses;
};

/** Returns the fee status of the payment `id`, whose payer may have been deleted. */
export const requirePaymentStatus = (connection, competitionId, id) => {
  const payment = requireRecord(connection, 'payments', { competitionId, id });
  return readFeeStatuses(connection, competitionId, [payment.participantId], [payment])[0];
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
