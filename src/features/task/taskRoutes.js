import TaskFormScreen from './screens/TaskFormScreen';
import TasksScreen from './screens/TasksScreen';

export default { Tasks: TasksScreen, TaskForm: TaskFormScreen };
