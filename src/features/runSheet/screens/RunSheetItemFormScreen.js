import { useDispatch, useSelector } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { runSheetItemSchema } from '../../../domain/records/runSheetItem';
import { suggestItemTime } from '../../../domain/schedule/runSheet';
import { useLocale } from '../../../i18n/locale';
import DateTimeField from '../../core/components/DateTimeField';
import { selectCompetition, selectRunSheetItems } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { saveRunSheetItem } from '../runSheetThunks';

const selectSuggestedTime = state =>
  suggestItemTime(selectCompetition(state), selectRunSheetItems(state));

const RunSheetItemFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const suggestedTime = useSelector(selectSuggestedTime);
  const item = useEditedRecord(selectRunSheetItems);
  const form = useRecordForm(runSheetItemSchema, item ?? { time: suggestedTime });
  return (
    <FormScreen
      title={item ? t('runSheet.editTitle') : t('runSheet.add')}
      form={form}
      onSave={values => dispatch(saveRunSheetItem({ id: item?.id, values }))}
    >
      <DateTimeField name="time" mode="time" label={t('runSheet.time')} isRequired />
      <TextField name="title" label={t('runSheet.title')} isRequired autoFocus={!item} />
      <TextField name="place" label={t('runSheet.place')} />
      <TextField name="ownerName" label={t('runSheet.ownerName')} type="name" />
      <TextField
        name="note"
        label={t('runSheet.note')}
        hint={t('runSheet.noteHint')}
        type="multiline"
      />
    </FormScreen>
  );
};

export default RunSheetItemFormScreen;
