import { useDispatch } from 'react-redux';
import CheckboxField from '../../../components/form/CheckboxField';
import FormScreen from '../../../components/form/FormScreen';
import MoreDetails from '../../../components/form/MoreDetails';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { formatHandicap } from '../../../domain/fieldValues';
import { participantSchema } from '../../../domain/schemas/participantSchema';
import { useLocale } from '../../../i18n/locale';
import { callPhone, writeMailTo } from '../../core/deviceActions';
import { showToast } from '../../core/toastSlice';
import { getAttendanceOptions } from '../attendanceOptions';
import { addParticipants, updateParticipant } from '../participantThunks';
import ContactField from './ContactField';

/** Edits `participant`, or adds one when it is undefined. */
const ParticipantForm = ({ participant, onAddAnother }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const form = useRecordForm(participantSchema, participant);
  const isNew = participant === undefined;

  const handleSave = values =>
    dispatch(
      isNew
        ? addParticipants({ valuesList: [values] })
        : updateParticipant({ id: participant.id, values }),
    );

  const handleAddAnother = () => {
    dispatch(showToast(t('participant.added', { name: form.getValues('name').trim() })));
    onAddAnother();
  };

  return (
    <FormScreen
      title={isNew ? t('participant.add') : t('participant.editTitle')}
      form={form}
      onSave={handleSave}
      secondarySave={
        isNew && { label: t('participant.saveAndAddAnother'), onSaved: handleAddAnother }
      }
    >
      <TextField
        name="name"
        label={t('participant.name')}
        type="name"
        isRequired
        autoFocus={isNew}
      />
      <TextField name="reading" label={t('participant.reading')} />
      <SegmentedField
        name="attendance"
        label={t('participant.attendance')}
        options={getAttendanceOptions(t)}
      />
      <ContactField
        name="phone"
        label={t('participant.phone')}
        type="phone"
        buttonIcon="phone-outline"
        buttonLabel={t('common.call')}
        onContact={phone => dispatch(callPhone(phone))}
      />
      <ContactField
        name="email"
        label={t('participant.email')}
        type="email"
        buttonIcon="email-outline"
        buttonLabel={t('common.sendMail')}
        onContact={address => dispatch(writeMailTo(address))}
      />
      <TextField
        name="handicap"
        label={t('participant.handicap')}
        hint={t('participant.handicapHint')}
        type="signedNumber"
        formatValue={formatHandicap}
      />
      <CheckboxField name="needsPickup" label={t('participant.needsPickup')} />
      <TextField
        name="note"
        label={t('participant.note')}
        hint={t('participant.noteHint')}
        type="multiline"
      />
      <MoreDetails>
        <TextField
          name="pickupArea"
          label={t('participant.pickupArea')}
          hint={t('participant.pickupAreaHint')}
          isLast
        />
        <CheckboxField
          name="travelsIndependently"
          label={t('participant.travelsIndependently')}
          hint={t('participant.travelsIndependentlyHint')}
        />
      </MoreDetails>
    </FormScreen>
  );
};

export default ParticipantForm;
