import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import Button from '../../../components/controls/Button';
import ButtonRow from '../../../components/controls/ButtonRow';
import TextField from '../../../components/form/TextField';
import { useRecordForm } from '../../../components/form/useRecordForm';
import Dialog from '../../../components/overlay/Dialog';
import { participantSchema } from '../../../domain/records/participant';
import { useLocale } from '../../../i18n/locale';
import { useEarlierPersonLink } from '../../participant/useEarlierPersonLink';
import { useNamesakeQuestion } from '../../participant/useNamesakeQuestion';
import { useReceptionMenus } from '../useReceptionMenus';

const walkInSchema = participantSchema.pick(['name']);

/** Asks for a walk-in's name, and adds them. `onAdded` gets the name under which they are listed. */
const WalkInDialog = ({ initialName, onAdded, onDismiss }) => {
  const { t } = useLocale();
  const { checkInWalkIn } = useReceptionMenus();
  const askForNamesake = useNamesakeQuestion();
  const form = useRecordForm(walkInSchema, { name: initialName });
  const name = useWatch({ control: form.control, name: 'name' });
  const { linkOffer, linkValues } = useEarlierPersonLink({ name });
  const [isAskingForNamesake, setIsAskingForNamesake] = useState(false);

  const handleAdd = async values => {
    setIsAskingForNamesake(true);
    const answer = await askForNamesake(values.name);
    setIsAskingForNamesake(false);
    if (answer === null) {
      return;
    }
    const { participant } = answer;
    if (checkInWalkIn(participant ? { id: participant.id } : { values: linkValues(values) })) {
      onAdded((participant ?? values).name);
    }
  };

  if (isAskingForNamesake) {
    return null;
  }
  return (
    <Dialog title={t('reception.addWalkIn')} onDismiss={onDismiss}>
      <FormProvider {...form}>
        <TextField name="name" label={t('participant.name')} type="name" isLast autoFocus />
      </FormProvider>
      {linkOffer}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onDismiss} />
        <Button label={t('reception.checkIn')} onPress={() => form.handleSubmit(handleAdd)()} />
      </ButtonRow>
    </Dialog>
  );
};

export default WalkInDialog;
