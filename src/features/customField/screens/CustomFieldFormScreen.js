import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import FormScreen from '../../../components/form/FormScreen';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import LabelWithDetail from '../../../components/text/LabelWithDetail';
import { findFieldByName } from '../../../domain/participants/customValues';
import { customFieldSchema } from '../../../domain/records/customField';
import { useLocale } from '../../../i18n/locale';
import { spacing } from '../../../theme/tokens';
import { selectCustomFields } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import ValueCounts from '../components/ValueCounts';
import { saveCustomField } from '../customFieldThunks';
import { VISIBILITY_FLAGS } from '../visibilityFlags';

const USUAL_FIELDS = [
  'company',
  'department',
  'jobTitle',
  'gender',
  'birthDate',
  'team',
  'buggy',
  'diet',
];

const CustomFieldFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const fields = useSelector(selectCustomFields);
  const field = useEditedRecord(selectCustomFields);
  const form = useRecordForm(customFieldSchema, field);
  const [suggestions] = useState(() =>
    USUAL_FIELDS.map(key => t(`customField.usualNames.${key}`)).filter(
      name => !findFieldByName(fields, name),
    ),
  );

  return (
    <FormScreen
      title={field ? t('customField.editTitle') : t('customField.add')}
      form={form}
      onSave={values => dispatch(saveCustomField({ id: field?.id, values }))}
    >
      <SuggestedTextField
        name="name"
        label={t('customField.name')}
        suggestions={field ? [] : suggestions}
        isRequired
        isLast
      />
      <LabelWithDetail
        label={t('customField.visibility')}
        detail={t('customField.visibilityHint')}
        style={null}
      />
      <View style={styles.choices}>
        {VISIBILITY_FLAGS.map(flag => (
          <CheckboxField key={flag} name={flag} label={t(`customField.places.${flag}`)} />
        ))}
      </View>
      {field && <ValueCounts field={field} />}
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  choices: { gap: spacing.xs },
});

export default CustomFieldFormScreen;
