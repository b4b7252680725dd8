import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { participantSchema } from '../../../domain/records/participant';
import { useLocale } from '../../../i18n/locale';
import { updateParticipant } from '../participantThunks';
import ParticipantFields from './ParticipantFields';

const EditParticipantForm = ({ participant }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const form = useRecordForm(participantSchema, participant);
  return (
    <FormScreen
      title={t('participant.editTitle')}
      form={form}
      onSave={values => dispatch(updateParticipant({ id: participant.id, values }))}
    >
      <ParticipantFields />
    </FormScreen>
  );
};

export default EditParticipantForm;
