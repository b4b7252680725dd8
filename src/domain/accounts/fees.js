// What each person has paid, owes or gets back. All amounts are whole yen.
import { indexBy } from '../../utils/collections';
import { isAttending } from '../participants/attendance';

/**
 * Compares the `paidYen` of an attending participant with their fee. `feeYen` is null when neither
 * they nor the competition have one; nothing is then owed or to refund.
 */
export const calculateFeeStatus = (competition, participant, paidYen) => {
  const feeYen = participant.feeYen ?? competition.feeYen;
  const differenceYen = feeYen === null ? 0 : paidYen - feeYen;
  return {
    feeYen,
    paidYen,
    owedYen: Math.max(0, -differenceYen),
    refundYen: Math.max(0, differenceYen),
  };
};

export const isFullyPaid = ({ paidYen, owedYen }) => paidYen > 0 && owedYen === 0;

export const isExempt = ({ feeYen, paidYen }) => feeYen === 0 && paidYen === 0;

/** Returns the `id`, `name` and fee status of each attending participant. */
export const listFeeStatuses = ({ competition, participants, payments }) => {
  const paymentsByParticipantId = indexBy(payments, 'participantId');
  return participants.filter(isAttending).map(participant => {
    const payment = paymentsByParticipantId.get(participant.id);
    return {
      id: participant.id,
      name: participant.name,
      paymentId: payment?.id ?? null,
      ...calculateFeeStatus(competition, participant, payment?.amountYen ?? 0),
    };
  });
};

/**
 * Lists the payments of people who do not attend. Each is to refund in full unless `isKept`.
 * `payerStatus` is "undecided", "declined" or "deleted".
 */
export const listAbsenteePayments = ({ participants, payments }) => {
  const participantsById = indexBy(participants, 'id');
  return payments
    .map(payment => {
      const payer = participantsById.get(payment.participantId);
      return {
        ...payment,
        payerName: payer?.name ?? payment.payerName,
        payerStatus: payer?.attendance ?? 'deleted',
      };
    })
    .filter(payment => payment.payerStatus !== 'attending');
};
