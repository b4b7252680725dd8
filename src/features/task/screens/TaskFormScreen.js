import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { taskSchema } from '../../../domain/records/task';
import { useLocale } from '../../../i18n/locale';
import DateTimeField from '../../core/components/DateTimeField';
import { selectTasks } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { saveTask } from '../taskThunks';

const TaskFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const task = useEditedRecord(selectTasks);
  const form = useRecordForm(taskSchema, task);
  return (
    <FormScreen
      title={task ? t('task.editTitle') : t('task.add')}
      form={form}
      onSave={values => dispatch(saveTask({ id: task?.id, values }))}
    >
      <TextField name="title" label={t('task.title')} isRequired isLast autoFocus={!task} />
      <DateTimeField name="dueDate" mode="date" label={t('task.dueDate')} />
    </FormScreen>
  );
};

export default TaskFormScreen;
