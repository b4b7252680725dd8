// What each person has paid, owes or gets back.
import { indexBy } from '../../utils/collections';
import { hasDeclined, isAttending } from '../participants/attendance';

/** The competition's field with the fee for each participation. */
export const FEE_FIELDS = {
  golf_and_party: 'feeAmount',
  golf_only: 'golfOnlyFeeAmount',
  party_only: 'partyOnlyFeeAmount',
};

const NO_PAYMENT = { id: null, amount: 0, keptAmount: 0, cancellationFeeAmount: 0 };

/** Returns what `competition` charges a participant without a fee of their own, or null. */
export const getStandardFee = (competition, { participation }) =>
  competition[FEE_FIELDS[participation]] ?? competition.feeAmount;

/**
 * Divides `paidAmount` into `feeIncomeAmount`, `keptAmount` and `refundAmount`, in that order. With
 * a null `feeAmount`, all of it is fee income and nothing is owed.
 */
const dividePaidAmount = (paidAmount, feeAmount, maxKeptAmount) => {
  const dueAmount = feeAmount ?? paidAmount;
  const feeIncomeAmount = Math.min(paidAmount, dueAmount);
  const keptAmount = Math.min(paidAmount - feeIncomeAmount, maxKeptAmount);
  return {
    feeAmount,
    paidAmount,
    feeIncomeAmount,
    keptAmount,
    refundAmount: paidAmount - feeIncomeAmount - keptAmount,
    owedAmount: dueAmount - feeIncomeAmount,
  };
};

/** The `feeAmount` of someone who does not attend is their cancellation fee, or 0. */
const calculateFeeStatus = (competition, participant, payment = NO_PAYMENT) => {
  const { id, name, attendance } = participant;
  const cancellationFeeAmount = hasDeclined(participant) ? payment.cancellationFeeAmount : 0;
  const feeAmount = isAttending(participant)
    ? (participant.feeAmount ?? getStandardFee(competition, participant))
    : cancellationFeeAmount;
  return {
    id,
    participantId: id,
    paymentId: payment.id,
    name,
    attendance,
    cancellationFeeAmount,
    ...dividePaidAmount(payment.amount, feeAmount, payment.keptAmount),
  };
};

/** A deleted payer owes nothing. What they paid of a cancellation fee stays income, as money kept. */
const calculateDeletedPayerStatus = payment => ({
  id: payment.id,
  participantId: null,
  paymentId: payment.id,
  name: payment.payerName,
  attendance: null,
  cancellationFeeAmount: 0,
  ...dividePaidAmount(payment.amount, 0, payment.keptAmount + payment.cancellationFeeAmount),
});

/** Returns the fee status of each participant, and then of each payer who has been deleted. */
export const listFeeStatuses = ({ competition, participants, payments }) => {
  const paymentsByParticipantId = indexBy(payments, 'participantId');
  return [
    ...participants.map(participant =>
      calculateFeeStatus(competition, participant, paymentsByParticipantId.get(participant.id)),
    ),
    ...payments.filter(payment => payment.participantId === null).map(calculateDeletedPayerStatus),
  ];
};

export const owesMoney = ({ owedAmount }) => owedAmount > 0;

export const isUnpaid = status => owesMoney(status) && status.paidAmount === 0;

export const isPartPaid = status => owesMoney(status) && status.paidAmount > 0;

export const isFullyPaid = status => !owesMoney(status) && status.paidAmount > 0;

export const isExempt = ({ feeAmount, paidAmount }) => feeAmount === 0 && paidAmount === 0;
