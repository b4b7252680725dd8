import { useState } from 'react';
import { selectParticipants } from '../../core/selectors';
import { useEditedRecord } from '../../core/useEditedRecord';
import EditParticipantForm from '../components/EditParticipantForm';
import NewParticipantForm from '../components/NewParticipantForm';

/**
 * The route parameter `id` edits a participant, and `replacedId` adds a substitute for one. A new
 * participant starts with `initialValues`.
 */
const ParticipantFormScreen = ({ route }) => {
  const participant = useEditedRecord(selectParticipants);
  // The inputs are uncontrolled, so "Save and add another" clears them by remounting the form.
  const [formKey, setFormKey] = useState(0);
  if (participant) {
    return <EditParticipantForm participant={participant} />;
  }
  return (
    <NewParticipantForm
      key={formKey}
      replacedId={route.params?.replacedId}
      initialValues={route.params?.initialValues}
      onAddAnother={() => setFormKey(formKey + 1)}
    />
  );
};

export default ParticipantFormScreen;
