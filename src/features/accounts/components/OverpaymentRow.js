import { memo } from 'react';
import { useLocale } from '../../../i18n/locale';
import { usePaymentMenus } from '../usePaymentMenus';
import AmountCard from './AmountCard';

const OverpaymentRow = ({ feeStatus }) => {
  const { t, formatYen } = useLocale();
  const { showAttendeeMenu } = usePaymentMenus();
  const { name, feeYen, paidYen, refundYen } = feeStatus;
  return (
    <AmountCard
      label={name}
      detail={t('accounts.overpaid', { paid: formatYen(paidYen), fee: formatYen(feeYen) })}
      amount={formatYen(refundYen)}
      amountColor="warning"
      onPress={() => showAttendeeMenu(feeStatus)}
    />
  );
};

export default memo(OverpaymentRow);
