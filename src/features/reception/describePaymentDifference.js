/** Describes a payment that differs from the fee, or returns null. */
export const describePaymentDifference = ({ paidYen, owedYen, refundYen }, { t, formatYen }) => {
  if (refundYen > 0) {
    return t('reception.toRefund', { amount: formatYen(refundYen) });
  }
  return paidYen > 0 && owedYen > 0
    ? t('reception.stillOwed', { amount: formatYen(owedYen) })
    : null;
};
