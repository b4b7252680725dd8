import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { feeAndPaymentSchema } from '../../../domain/schemas/paymentSchema';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition, selectParticipants } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectFeeStatuses } from '../accountsSelectors';
import { saveFeeAndPayment } from '../accountsThunks';

/** Edits the fee and the payment of the attending participant `route.params.id`. */
const PaymentFormScreen = () => {
  const { t, formatYen } = useLocale();
  const dispatch = useDispatch();
  const competition = useSelector(selectCompetition);
  const { id, name, feeYen } = useEditedRecord(selectParticipants);
  const { paidYen } = useEditedRecord(selectFeeStatuses);
  const form = useRecordForm(feeAndPaymentSchema, {
    feeYen,
    paidYen: paidYen === 0 ? null : paidYen,
  });
  const feeHint =
    competition.feeYen === null
      ? t('accounts.noCompetitionFeeHint')
      : t('accounts.ownFeeHint', { amount: formatYen(competition.feeYen) });

  return (
    <FormScreen
      title={name}
      form={form}
      onSave={values => dispatch(saveFeeAndPayment({ participantId: id, values }))}
    >
      <TextField name="feeYen" label={t('accounts.ownFee')} hint={feeHint} type="integer" />
      <TextField
        name="paidYen"
        label={t('accounts.paidAmount')}
        hint={t('accounts.paidAmountHint')}
        type="integer"
        isLast
      />
    </FormScreen>
  );
};

export default PaymentFormScreen;
