import GroupsScreen from './screens/GroupsScreen';
import StartTimesScreen from './screens/StartTimesScreen';

export default { Groups: GroupsScreen, StartTimes: StartTimesScreen };
