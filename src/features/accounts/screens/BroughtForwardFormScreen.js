import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { broughtForwardSchema } from '../../../domain/schemas/paymentSchema';
import { useLocale } from '../../../i18n/locale';
import { selectCompetition } from '../../core/selectors';
import { setBroughtForward } from '../accountsThunks';

const BroughtForwardFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const form = useRecordForm(broughtForwardSchema, useSelector(selectCompetition));
  return (
    <FormScreen
      title={t('accounts.lines.broughtForward')}
      form={form}
      onSave={values => dispatch(setBroughtForward({ values }))}
    >
      <TextField
        name="broughtForwardYen"
        label={t('accounts.unitAmount')}
        hint={t('accounts.broughtForwardHint')}
        type="signedNumber"
        isRequired
        isLast
        autoFocus
      />
    </FormScreen>
  );
};

export default BroughtForwardFormScreen;
