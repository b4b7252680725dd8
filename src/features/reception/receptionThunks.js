import { createWriteThunk } from '../core/createWriteThunk';

export const setArrival = createWriteThunk('setArrival');

/**
 * Its toast has no Undo button, which could cover a Paid button and receive the next tap. The
 * payment's menu reverses it instead.
 */
export const collectFee = createWriteThunk('settleFee', {
  getMessage: ({ t, formatAmount, result: { name, feeAmount } }) =>
    t('reception.feeCollected', { name, amount: formatAmount(feeAmount) }),
});
