import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import AmountField from '../../../components/form/AmountField';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { ACCOUNT_ENTRY_KINDS, accountEntrySchema } from '../../../domain/records/accountEntry';
import { useLocale } from '../../../i18n/locale';
import { useEditedRecord } from '../../core/useEditedRecord';
import { selectAccountEntries } from '../accountsSelectors';
import { saveAccountEntry } from '../accountsThunks';

const AccountEntryFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const entry = useEditedRecord(selectAccountEntries);
  const form = useRecordForm(accountEntrySchema, entry);
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormScreen
      title={entry ? t('accounts.editEntry') : t('accounts.addEntry')}
      form={form}
      onSave={values => dispatch(saveAccountEntry({ id: entry?.id, values }))}
    >
      <SegmentedField
        name="kind"
        label={t('accounts.kind')}
        hint={t(`accounts.kindHints.${kind}`)}
        options={ACCOUNT_ENTRY_KINDS.map(value => ({ value, label: t(`accounts.kinds.${value}`) }))}
      />
      <TextField
        name="label"
        label={t('accounts.item')}
        placeholder={t(`accounts.itemPlaceholders.${kind}`)}
        isRequired
      />
      <AmountField name="unitAmount" label={t('accounts.unitAmount')} isRequired />
      <TextField
        name="quantity"
        label={t('accounts.quantity')}
        hint={t('accounts.quantityHint')}
        type="integer"
        isLast
      />
    </FormScreen>
  );
};

export default AccountEntryFormScreen;
