import { useDispatch } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { createRefundSchema } from '../../../domain/records/payment';
import { useLocale } from '../../../i18n/locale';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectFeeStatuses } from '../accountsSelectors';
import { settleRefund } from '../accountsThunks';

/** Records a partial refund for the fee status `route.params.id`. */
const RefundFormScreen = () => {
  const { t, formatAmount } = useLocale();
  const dispatch = useDispatch();
  const status = useEditedRecord(selectFeeStatuses);
  const form = useRecordForm(createRefundSchema(status));

  return (
    <FormScreen
      title={status.name}
      form={form}
      onSave={values => dispatch(settleRefund({ id: status.paymentId, values }))}
    >
      <AmountField
        name="refundAmount"
        label={t('accounts.refundAmount')}
        hint={t('accounts.refundAmountHint', {
          amount: formatAmount(status.keptAmount + status.refundAmount),
        })}
        isRequired
        isLast
        autoFocus
      />
    </FormScreen>
  );
};

export default RefundFormScreen;
