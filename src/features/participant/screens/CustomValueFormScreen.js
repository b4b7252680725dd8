import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { getCurrentFieldName } from '../../../domain/participants/customValues';
import { customValueField } from '../../../domain/records/customField';
import { useLocale } from '../../../i18n/locale';
import { selectCustomFields } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import CustomValueField from '../../customField/components/CustomValueField';
import { setCustomValue } from '../participantThunks';

const valueSchema = object({ value: customValueField });

/** Gives the participants `route.params.participantIds` one value of the custom field `id`. */
const CustomValueFormScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const fields = useSelector(selectCustomFields);
  const field = useEditedRecord(selectCustomFields);
  const form = useRecordForm(valueSchema);
  const ids = route.params.participantIds;

  const handleSave = ({ value }) => {
    const customEntries = [[getCurrentFieldName(fields, field), value]];
    return dispatch(setCustomValue({ ids, values: { customEntries } }));
  };

  return (
    <FormScreen
      title={t('participant.selectedCount', { total: ids.length })}
      form={form}
      onSave={handleSave}
      onSaved={() => navigation.pop(2)}
    >
      <CustomValueField name="value" field={field} hint={t('customField.blankHint')} isLast />
    </FormScreen>
  );
};

export default CustomValueFormScreen;
