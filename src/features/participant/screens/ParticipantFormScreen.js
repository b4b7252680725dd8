import { useState } from 'react';
import { selectParticipants } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import ParticipantForm from '../components/ParticipantForm';

const ParticipantFormScreen = () => {
  const participant = useEditedRecord(selectParticipants);
  // The inputs are uncontrolled, so "Save and add another" clears them by remounting the form.
  const [formKey, setFormKey] = useState(0);
  return (
    <ParticipantForm
      key={formKey}
      participant={participant}
      onAddAnother={() => setFormKey(formKey + 1)}
    />
  );
};

export default ParticipantFormScreen;
