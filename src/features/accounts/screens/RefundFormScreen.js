import { useDispatch } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { createRefundSchema } from '../../../domain/records/payment';
import { useLocale } from '../../../i18n/locale';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectAbsenteePayments } from '../accountsSelectors';
import { settleAbsenteePayment } from '../accountsThunks';

/** Records a partial refund of the absentee's payment `route.params.id`. */
const RefundFormScreen = () => {
  const { t, formatAmount } = useLocale();
  const dispatch = useDispatch();
  const payment = useEditedRecord(selectAbsenteePayments);
  const form = useRecordForm(createRefundSchema(payment));
  return (
    <FormScreen
      title={payment.payerName}
      form={form}
      onSave={values => dispatch(settleAbsenteePayment({ id: payment.id, values }))}
    >
      <AmountField
        name="refundAmount"
        label={t('accounts.refundAmount')}
        hint={t('accounts.refundAmountHint', { amount: formatAmount(payment.amount) })}
        isRequired
        isLast
        autoFocus
      />
    </FormScreen>
  );
};

export default RefundFormScreen;
