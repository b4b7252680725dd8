import CustomValueFormScreen from './screens/CustomValueFormScreen';
import ParticipantFormScreen from './screens/ParticipantFormScreen';
import ParticipantSelectionScreen from './screens/ParticipantSelectionScreen';
import ParticipantsScreen from './screens/ParticipantsScreen';

export default {
  Participants: ParticipantsScreen,
  ParticipantForm: ParticipantFormScreen,
  ParticipantSelection: ParticipantSelectionScreen,
  CustomValueForm: CustomValueFormScreen,
};
