/** Describes a payment that differs from the fee, or returns null. */
export const describePaymentDifference = (
  { paidAmount, owedAmount, refundAmount },
  { t, formatAmount },
) => {
  if (refundAmount > 0) {
    return t('reception.toRefund', { amount: formatAmount(refundAmount) });
  }
  return paidAmount > 0 && owedAmount > 0
    ? t('reception.stillOwed', { amount: formatAmount(owedAmount) })
    : null;
};
