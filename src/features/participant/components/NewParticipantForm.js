import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import ChoiceCard from '../../../components/controls/ChoiceCard';
import FormScreen from '../../../components/form/FormScreen';
import {
  findEarlierPerson,
  getCopiedDetails,
  linkToPerson,
} from '../../../domain/participants/earlierPeople';
import { useLocale } from '../../../i18n/locale';
import { joinDetails } from '../../core/labels';
import { replaceParticipant } from '../../replacement/replacementThunks';
import { addParticipants, updateParticipant } from '../participantThunks';
import { describeLink, describePerson, describePickupDetails } from '../personLabels';
import { useEarlierPeopleIndex } from '../useEarlierPeople';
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

  const earlierPeopleIndex = useEarlierPeopleIndex();
  const [name, phone, email, needsPickup, travelsIndependently] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'email', 'needsPickup', 'travelsIndependently'],
  });
  const earlierPerson = findEarlierPerson({ name, phone, email }, earlierPeopleIndex);
  const [declinedPersonId, setDeclinedPersonId] = useState(null);
  const isLinked = earlierPerson !== null && earlierPerson.personId !== declinedPersonId;

  const handleSave = async formValues => {
    const values = toValues(formValues);
    const answer = await askForNamesake(values.name);
    if (answer === null) {
      return { isSaved: false };
    }
    if (!answer.participant) {
      return dispatch(
        addParticipants({ valuesList: [isLinked ? linkToPerson(values, earlierPerson) : values] }),
      );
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

  const details =
    earlierPerson &&
    joinDetails(
      describePerson(t, earlierPerson),
      describePickupDetails(
        t,
        getCopiedDetails({ needsPickup, travelsIndependently }, earlierPerson),
      ),
    );
  const linkOffer = earlierPerson && (
    <ChoiceCard
      role="checkbox"
      label={describeLink(t, earlierPerson)}
      detail={details && t('participant.samePersonHint', { details })}
      isSelected={isLinked}
      onPress={() => setDeclinedPersonId(isLinked ? earlierPerson.personId : null)}
    />
  );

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
