import { useDispatch, useSelector } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { getStandardFee } from '../../../domain/accounts/fees';
import { feeAndPaymentSchema } from '../../../domain/records/payment';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition, selectParticipants } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectFeeStatuses } from '../accountsSelectors';
import { saveFeeAndPayment } from '../accountsThunks';

/** Edits the fee and the payment of the attending participant `route.params.id`. */
const PaymentFormScreen = () => {
  const { t, formatAmount } = useLocale();
  const dispatch = useDispatch();
  const competition = useSelector(selectCompetition);
  const participant = useEditedRecord(selectParticipants);
  const { id, name, feeAmount } = participant;
  const { paidAmount } = useEditedRecord(selectFeeStatuses);
  const form = useRecordForm(feeAndPaymentSchema, {
    feeAmount,
    paidAmount: paidAmount === 0 ? null : paidAmount,
  });
  const standardFee = getStandardFee(competition, participant);
  const feeHint =
    standardFee === null
      ? t('accounts.noCompetitionFeeHint')
      : t('accounts.ownFeeHint', { amount: formatAmount(standardFee) });

  return (
    <FormScreen
      title={name}
      form={form}
      onSave={values => dispatch(saveFeeAndPayment({ participantId: id, values }))}
    >
      <AmountField name="feeAmount" label={t('accounts.ownFee')} hint={feeHint} />
      <AmountField
        name="paidAmount"
        label={t('accounts.paidAmount')}
        hint={t('accounts.paidAmountHint')}
        isLast
      />
    </FormScreen>
  );
};

export default PaymentFormScreen;
