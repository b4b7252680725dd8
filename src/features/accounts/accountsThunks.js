import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { selectAbsenteePayments } from './accountsSelectors';

export const settleFee = createWriteThunk('settleFee', {
  isUndoable: true,
  getMessage: ({ t, formatYen, result: { name, owedYen, refundYen } }) => {
    if (refundYen > 0) {
      return t('accounts.refundRecorded', { name, amount: formatYen(refundYen) });
    }
    return owedYen > 0 ? t('accounts.paymentRecorded', { name, amount: formatYen(owedYen) }) : null;
  },
});

export const saveFeeAndPayment = createWriteThunk('saveFeeAndPayment', {
  isUndoable: true,
  getMessage: ({ t, result: name }) => t('accounts.paymentSaved', { name }),
});

export const deletePayment = createWriteThunk('deletePayment', {
  isUndoable: true,
  getMessage: ({ t, formatYen, result: payment }) =>
    t('accounts.paymentDeleted', { amount: formatYen(payment.amountYen) }),
});

export const settleAbsenteePayment = createWriteThunk('settleAbsenteePayment', {
  isUndoable: true,
  getMessage: ({ t, formatYen, parameters: { id, values }, previousState }) => {
    const { payerName: name, amountYen } = selectAbsenteePayments(previousState).find(
      payment => payment.id === id,
    );
    return values.refundYen > 0
      ? t('accounts.refundRecorded', { name, amount: formatYen(values.refundYen) })
      : t('accounts.paymentKept', { name, amount: formatYen(amountYen) });
  },
});

export const markPaymentForRefund = createWriteThunk('markPaymentForRefund');

export const setBroughtForward = createWriteThunk('setBroughtForward');

export const saveAccountEntry = createWriteThunk('saveAccountEntry');

export const deleteAccountEntry = createDeleteThunk('deleteAccountEntry', entry => entry.label);
