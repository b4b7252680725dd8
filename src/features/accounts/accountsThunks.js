import { sumBy } from 'es-toolkit/math';
import { joinLines } from '../../utils/plainText';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectCompetition, selectParticipantName } from '../core/selectors';
import { selectFeeStatus } from './accountsSelectors';

/** Names one of the participants `parameters.ids`, or counts several. */
const describePeople = ({ t, state, parameters: { ids } }, count = ids.length) =>
  ids.length === 1
    ? t('accounts.onePerson', { name: selectParticipantName(state, ids[0]) })
    : t('accounts.people', { count });

/**
 * For a write that gives the participants `parameters.ids` one amount. Its Undo toast shows
 * `getSummary(context)`, and what they then have to be refunded.
 */
const createAmountThunk = (writeName, getSummary) =>
  createWriteThunk(writeName, {
    isUndoable: true,
    getMessage: context => {
      const { t, formatAmount, state, parameters } = context;
      const refundAmount = sumBy(parameters.ids, id => selectFeeStatus(state, id).refundAmount);
      return joinLines(
        getSummary(context),
        refundAmount > 0 && t('accounts.facts.toRefund', { amount: formatAmount(refundAmount) }),
      );
    },
  });

export const recordPayments = createAmountThunk('recordPayments', context => {
  const { t, formatAmount, result } = context;
  return result.payerCount === 0
    ? t('accounts.nothingRecorded')
    : t('accounts.paymentRecorded', {
        amount: formatAmount(result.amount),
        people: describePeople(context, result.payerCount),
      });
});

export const setOwnFees = createAmountThunk('setOwnFees', context => {
  const { t, formatAmount, parameters } = context;
  const { amount } = parameters.values;
  const people = describePeople(context);
  return amount === null
    ? t('accounts.feeReset', { people })
    : t('accounts.feeSet', { people, amount: formatAmount(amount) });
});

export const setCancellationFees = createAmountThunk('setCancellationFees', context => {
  const { t, formatAmount, parameters } = context;
  const { amount } = parameters.values;
  const people = describePeople(context);
  return amount > 0
    ? t('accounts.cancellationFeeSet', { people, amount: formatAmount(amount) })
    : t('accounts.cancellationFeeRemoved', { people });
});

export const saveFeeAndPayment = createWriteThunk('saveFeeAndPayment', {
  isUndoable: true,
  getMessage: ({ t, result: name }) => t('accounts.paymentSaved', { name }),
});

export const deletePayment = createWriteThunk('deletePayment', {
  isUndoable: true,
  getMessage: ({ t, formatAmount, result: amount }) =>
    t('accounts.paymentDeleted', { amount: formatAmount(amount) }),
});

export const settleRefund = createWriteThunk('settleRefund', {
  isUndoable: true,
  getMessage: ({ t, formatAmount, parameters: { values }, result: { name, keptAmount } }) =>
    values.refundAmount > 0
      ? t('accounts.refundRecorded', { name, amount: formatAmount(values.refundAmount) })
      : t('accounts.paymentKept', { name, amount: formatAmount(keptAmount) }),
});

export const markPaymentForRefund = createWriteThunk('markPaymentForRefund');

const BROUGHT_FORWARD_OPTIONS = {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: ({ t, formatAmount, state }) =>
    t('accounts.broughtForwardSaved', {
      amount: formatAmount(selectCompetition(state).broughtForwardAmount),
    }),
};

export const setBroughtForward = createWriteThunk('setBroughtForward', BROUGHT_FORWARD_OPTIONS);
export const acceptSourceBalance = createWriteThunk('acceptSourceBalance', BROUGHT_FORWARD_OPTIONS);
export const declineSourceBalance = createWriteThunk(
  'declineSourceBalance',
  BROUGHT_FORWARD_OPTIONS,
);

export const saveAccountEntry = createSaveThunk(
  'saveAccountEntry',
  ({ parameters }) => parameters.values.label,
);

export const deleteAccountEntry = createDeleteThunk('deleteAccountEntry', entry => entry.label);
