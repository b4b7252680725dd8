import { memo } from 'react';
import { useSelector } from 'react-redux';
import { isAttending } from '../../../domain/participants/attendance';
import { useLocale } from '../../../i18n/locale';
import { joinLines } from '../../../utils/plainText';
import { joinDetails } from '../../core/labels';
import { describePayer, describePaymentState } from '../paymentLabels';
import AmountRow from './AmountRow';

/** Shows the money held from the person of `feeStatus`, and what it is for. */
const PayerRow = ({ feeStatus, onPress }) => {
  const locale = useLocale();
  const { t, formatAmount } = locale;
  const payerDetail = useSelector(state => describePayer(t, state, feeStatus));
  const { name, feeAmount, paidAmount, refundAmount } = feeStatus;
  const feeKey = isAttending(feeStatus) ? 'accounts.facts.fee' : 'accounts.facts.cancellationFee';

  return (
    <AmountRow
      label={name}
      detail={joinLines(
        joinDetails(payerDetail, feeAmount > 0 && t(feeKey, { amount: formatAmount(feeAmount) })),
        describePaymentState(feeStatus, locale),
      )}
      amount={paidAmount > 0 ? formatAmount(paidAmount) : null}
      amountColor={refundAmount > 0 ? 'warning' : 'secondaryText'}
      onPress={() => onPress(feeStatus)}
    />
  );
};

export default memo(PayerRow);
