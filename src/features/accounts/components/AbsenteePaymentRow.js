import { memo } from 'react';
import { useLocale } from '../../../i18n/locale';
import { usePaymentMenus } from '../usePaymentMenus';
import AmountRow from './AmountRow';

const AbsenteePaymentRow = ({ payment }) => {
  const { t, formatAmount } = useLocale();
  const { showAbsenteeMenu } = usePaymentMenus();
  return (
    <AmountRow
      label={payment.payerName}
      detail={t(`accounts.payerStatuses.${payment.payerStatus}`)}
      amount={formatAmount(payment.amount)}
      amountColor={payment.isKept ? 'secondaryText' : 'warning'}
      onPress={() => showAbsenteeMenu(payment)}
    />
  );
};

export default memo(AbsenteePaymentRow);
