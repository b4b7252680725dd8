import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectAbsenteePayments } from './accountsSelectors';

export const settleFee = createWriteThunk('settleFee', {
  isUndoable: true,
  getMessage: ({ t, formatAmount, result: { name, owedAmount, refundAmount } }) => {
    if (refundAmount > 0) {
      return t('accounts.refundRecorded', { name, amount: formatAmount(refundAmount) });
    }
    return owedAmount > 0
      ? t('accounts.paymentRecorded', { name, amount: formatAmount(owedAmount) })
      : null;
  },
});

export const saveFeeAndPayment = createWriteThunk('saveFeeAndPayment', {
  isUndoable: true,
  getMessage: ({ t, result: name }) => t('accounts.paymentSaved', { name }),
});

export const deletePayment = createWriteThunk('deletePayment', {
  isUndoable: true,
  getMessage: ({ t, formatAmount, result: payment }) =>
    t('accounts.paymentDeleted', { amount: formatAmount(payment.amount) }),
});

export const settleAbsenteePayment = createWriteThunk('settleAbsenteePayment', {
  isUndoable: true,
  getMessage: ({ t, formatAmount, parameters: { id, values }, previousState }) => {
    const { payerName: name, amount } = selectAbsenteePayments(previousState).find(
      payment => payment.id === id,
    );
    return values.refundAmount > 0
      ? t('accounts.refundRecorded', { name, amount: formatAmount(values.refundAmount) })
      : t('accounts.paymentKept', { name, amount: formatAmount(amount) });
  },
});

export const markPaymentForRefund = createWriteThunk('markPaymentForRefund');

export const setBroughtForward = createWriteThunk('setBroughtForward');

export const saveAccountEntry = createSaveThunk(
  'saveAccountEntry',
  ({ parameters }) => parameters.values.label,
);

export const deleteAccountEntry = createDeleteThunk('deleteAccountEntry', entry => entry.label);
