import { memo } from 'react';
import { useSelector } from 'react-redux';
import { isAttending } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { joinDetails } from '../../core/labels';
import { describePayer, describePaymentState } from '../paymentLabels';
import AmountRow from './AmountRow';

/** Shows the amount `amountField` of `feeStatus`, and the figures that explain it. */
const PayerRow = ({ feeStatus, amountField, onPress }) => {
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const payerDetail = useSelector(state => describePayer(t, state, feeStatus));
  const { name, feeAmount, paidAmount, [amountField]: amount } = feeStatus;

  const feeKey = isAttending(feeStatus) ? 'accounts.facts.fee' : 'accounts.facts.cancellationFee';
  const feeDetail =
    amountField !== 'feeAmount' && feeAmount > 0 && t(feeKey, { amount: formatAmount(feeAmount) });
  const paymentDetail = ['refundAmount', 'keptAmount'].includes(amountField)
    ? amount < paidAmount && t('accounts.facts.received', { amount: formatAmount(paidAmount) })
    : describePaymentState(feeStatus, locale);

  return (
    <AmountRow
      label={name}
      detail={joinLines(joinDetails(payerDetail, paymentDetail), feeDetail)}
      amount={amount > 0 ? formatAmount(amount) : null}
      amountColor={amountField === 'refundAmount' ? 'warning' : 'secondaryText'}
      onPress={() => onPress(feeStatus)}
    />
  );
};

export default memo(PayerRow);
