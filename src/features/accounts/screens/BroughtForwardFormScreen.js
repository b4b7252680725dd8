import { useDispatch, useSelector } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { broughtForwardSchema } from '../../../domain/records/competition';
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
      <AmountField
        name="broughtForwardAmount"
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
