import { isExempt, isFullyPaid, isPartPaid, isUnpaid } from '../../domain/accounts/fees';
import { isAttending } from '../../domain/participants/attendance';
import { getStatusLabel, joinDetails } from '../core/labels';
import { selectNamesakeDetail } from '../core/participantOptions';
import { selectParticipantsById, selectWaitingPositions } from '../core/selectors';

/** Describes how the money held differs from the fee of a fee status. Empty when it does not. */
export const describePaymentDifference = (status, { t, formatAmount }) => {
  const describeAmount = (fact, amount) =>
    amount > 0 && t(`accounts.facts.${fact}`, { amount: formatAmount(amount) });
  return joinDetails(
    isPartPaid(status) && describeAmount('partPaid', status.owedAmount),
    describeAmount(isAttending(status) ? 'overpaymentKept' : 'kept', status.keptAmount),
    describeAmount('toRefund', status.refundAmount),
  );
};

/** describePaymentDifference, or else whether the fee is paid. Empty when no fee applies. */
export const describePaymentState = (status, locale) => {
  const { t } = locale;
  return (
    describePaymentDifference(status, locale) ||
    joinDetails(
      isUnpaid(status) && t('accounts.facts.unpaid'),
      isFullyPaid(status) && t('accounts.facts.paid'),
      isAttending(status) && isExempt(status) && t('reception.noFee'),
    )
  );
};

/** Says who the person of a fee status is: their reply, and what tells them from a namesake. */
export const describePayer = (t, state, { participantId: id }) => {
  const participant = selectParticipantsById(state).get(id);
  return participant
    ? joinDetails(
        selectNamesakeDetail(state, id),
        getStatusLabel(t, participant, selectWaitingPositions(state).get(id)),
      )
    : t('accounts.deletedPayer');
};
