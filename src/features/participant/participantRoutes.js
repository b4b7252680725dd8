import BulkAttendanceScreen from './screens/BulkAttendanceScreen';
import ParticipantFormScreen from './screens/ParticipantFormScreen';
import ParticipantsScreen from './screens/ParticipantsScreen';

export default {
  Participants: ParticipantsScreen,
  ParticipantForm: ParticipantFormScreen,
  BulkAttendance: BulkAttendanceScreen,
};
