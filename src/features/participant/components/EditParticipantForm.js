import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useLocale } from '../../../i18n/locale';
import { updateParticipant } from '../participantThunks';
import { useParticipantForm } from '../useParticipantForm';
import ParticipantFields from './ParticipantFields';

const EditParticipantForm = ({ participant }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { form, customFields, toValues } = useParticipantForm(participant);
  return (
    <FormScreen
      title={t('participant.editTitle')}
      form={form}
      onSave={values =>
        dispatch(updateParticipant({ id: participant.id, values: toValues(values) }))
      }
    >
      <ParticipantFields customFields={customFields} />
    </FormScreen>
  );
};

export default EditParticipantForm;
