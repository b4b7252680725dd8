import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { createRefundSchema } from '../../../domain/schemas/paymentSchema';
import { useLocale } from '../../../i18n/locale';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectAbsenteePayments } from '../accountsSelectors';
import { settleAbsenteePayment } from '../accountsThunks';

/** Records a partial refund of the absentee's payment `route.params.id`. */
const RefundFormScreen = () => {
  const { t, formatYen } = useLocale();
  const dispatch = useDispatch();
  const payment = useEditedRecord(selectAbsenteePayments);
  const form = useRecordForm(createRefundSchema(payment));
  return (
    <FormScreen
      title={payment.payerName}
      form={form}
      onSave={values => dispatch(settleAbsenteePayment({ id: payment.id, values }))}
    >
      <TextField
        name="refundYen"
        label={t('accounts.refundAmount')}
        hint={t('accounts.refundAmountHint', { amount: formatYen(payment.amountYen) })}
        type="integer"
        isRequired
        isLast
        autoFocus
      />
    </FormScreen>
  );
};

export default RefundFormScreen;
