// What each person has paid, owes or gets back.
import { indexBy } from '../../utils/collections';
import { isAttending } from '../participants/attendance';

/** The competition's field with the fee for each participation. */
export const FEE_FIELDS = {
  golf_and_party: 'feeAmount',
  golf_only: 'golfOnlyFeeAmount',
  party_only: 'partyOnlyFeeAmount',
};

/** Returns what `competition` charges a participant without a fee of their own, or null. */
export const getStandardFee = (competition, { participation }) =>
  competition[FEE_FIELDS[participation]] ?? competition.feeAmount;

/**
 * Compares the `paidAmount` of an attending participant with their fee. `feeAmount` is null when neither
 * they nor the competition have one; nothing is then owed or to refund.
 */
export const calculateFeeStatus = (competition, participant, paidAmount) => {
  const feeAmount = participant.feeAmount ?? getStandardFee(competition, participant);
  const differenceAmount = feeAmount === null ? 0 : paidAmount - feeAmount;
  return {
    feeAmount,
    paidAmount,
    owedAmount: Math.max(0, -differenceAmount),
    refundAmount: Math.max(0, differenceAmount),
  };
};

export const isFullyPaid = ({ paidAmount, owedAmount }) => paidAmount > 0 && owedAmount === 0;

export const isExempt = ({ feeAmount, paidAmount }) => feeAmount === 0 && paidAmount === 0;

/** Returns the `id`, `name` and fee status of each attending participant. */
export const listFeeStatuses = ({ competition, participants, payments }) => {
  const paymentsByParticipantId = indexBy(payments, 'participantId');
  return participants.filter(isAttending).map(participant => {
    const payment = paymentsByParticipantId.get(participant.id);
    return {
      id: participant.id,
      name: participant.name,
      paymentId: payment?.id ?? null,
      ...calculateFeeStatus(competition, participant, payment?.amount ?? 0),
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
