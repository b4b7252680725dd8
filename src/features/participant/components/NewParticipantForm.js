import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import FormScreen from '../../../components/form/FormScreen';
import { useLocale } from '../../../i18n/locale';
import { replaceParticipant } from '../../replacement/replacementThunks';
import { addParticipants, updateParticipant } from '../participantThunks';
import { useEarlierPersonLink } from '../useEarlierPersonLink';
import { useNamesakeQuestion } from '../useNamesakeQuestion';
import { toAddedValues, useParticipantForm } from '../useParticipantForm';
import ParticipantFields from './ParticipantFields';

/** With `replacedId`, the new participant is the substitute for that participant. */
const NewParticipantForm = ({ replacedId, initialValues, onAddAnother }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const askForNamesake = useNamesakeQuestion();
  const { form, customFields, toValues } = useParticipantForm(initialValues);
  const isSubstitute = replacedId !== undefined;

  const [name, phone, email, needsPickup, travelsIndependently] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'email', 'needsPickup', 'travelsIndependently'],
  });
  const { linkOffer, linkValues } = useEarlierPersonLink({
    name,
    phone,
    email,
    needsPickup,
    travelsIndependently,
  });

  const handleSave = async formValues => {
    const values = toValues(formValues);
    const answer = await askForNamesake(values.name);
    if (answer === null) {
      return { isSaved: false };
    }
    if (!answer.participant) {
      return dispatch(addParticipants({ valuesList: [linkValues(values)] }));
    }
    const { id } = answer.participant;
    const { isSaved } = dispatch(
      updateParticipant({ id, values: toAddedValues(values, answer.participant) }),
    );
    return { isSaved, result: [id] };
  };

  const handleSaved = ([id]) => {
    if (isSubstitute) {
      dispatch(replaceParticipant({ id: replacedId, substituteId: id }));
    }
    navigation.goBack();
  };

  return (
    <FormScreen
      title={isSubstitute ? t('participant.addSubstitute') : t('participant.add')}
      form={form}
      onSave={handleSave}
      onSaved={handleSaved}
      secondarySave={
        !isSubstitute && { label: t('participant.saveAndAddAnother'), onSaved: onAddAnother }
      }
    >
      <ParticipantFields
        customFields={customFields}
        autoFocus
        hasAttendance={!isSubstitute}
        linkOffer={linkOffer}
      />
    </FormScreen>
  );
};

export default NewParticipantForm;
