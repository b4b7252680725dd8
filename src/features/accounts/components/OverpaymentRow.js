import { memo } from 'react';
import { useLocale } from '../../../i18n/locale';
import { usePaymentMenus } from '../usePaymentMenus';
import AmountRow from './AmountRow';

const OverpaymentRow = ({ feeStatus }) => {
  const { t, formatAmount } = useLocale();
  const { showAttendeeMenu } = usePaymentMenus();
  const { name, feeAmount, paidAmount, refundAmount } = feeStatus;
  return (
    <AmountRow
      label={name}
      detail={t('accounts.overpaid', {
        paid: formatAmount(paidAmount),
        fee: formatAmount(feeAmount),
      })}
      amount={formatAmount(refundAmount)}
      amountColor="warning"
      onPress={() => showAttendeeMenu(feeStatus)}
    />
  );
};

export default memo(OverpaymentRow);
