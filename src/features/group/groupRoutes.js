import GroupFormScreen from './screens/GroupFormScreen';
import GroupsScreen from './screens/GroupsScreen';

export default { Groups: GroupsScreen, GroupForm: GroupFormScreen };
