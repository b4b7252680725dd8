import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import SegmentedField from '../../../components/form/SegmentedField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { groupSchema, SIDES } from '../../../domain/records/group';
import { useLocale } from '../../../i18n/locale';
import DateTimeField from '../../core/components/DateTimeField';
import { getGroupName } from '../../core/labels';
import { selectGroupViews } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import { updateGroup } from '../groupThunks';

const SIDE_OPTIONS = SIDES.map(side => ({ value: side, label: side }));

const GroupFormScreen = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const group = useEditedRecord(selectGroupViews);
  const form = useRecordForm(groupSchema, group);
  return (
    <FormScreen
      title={getGroupName(t, group)}
      form={form}
      onSave={values => dispatch(updateGroup({ id: group.id, values }))}
    >
      <DateTimeField
        name="startTime"
        mode="time"
        label={t('group.startTime')}
        hint={t('group.startTimeHint')}
      />
      {group.holeLabel === null && (
        <SegmentedField name="side" label={t('group.side')} options={SIDE_OPTIONS} />
      )}
    </FormScreen>
  );
};

export default GroupFormScreen;
