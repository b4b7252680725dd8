import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import List from '../../../components/list/List';
import { buildListSection, createSectionRenderer } from '../../../components/list/listSections';
import { listDoneTasks, listOpenTasks } from '../../../domain/schedule/tasks';
import { useLocale } from '../../../i18n/locale';
import { selectTasks } from '../../core/selectors';
import { useToday } from '../../core/useClock';
import TaskProgress from '../components/TaskProgress';
import TaskRow from '../components/TaskRow';
import { addStarterTasks } from '../taskThunks';

const TasksScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const tasks = useSelector(selectTasks);
  const today = useToday();
  const doneTasks = listDoneTasks(tasks);
  const hasTasks = tasks.length > 0;

  const handleAdd = () => navigation.navigate('TaskForm');

  const renderItem = createSectionRenderer(({ item }) => <TaskRow task={item} today={today} />);

  const emptyState = (
    <EmptyState
      icon="checkbox-marked-outline"
      title={t('task.emptyTitle')}
      message={t('task.emptyMessage')}
    >
      <Button label={t('task.addStarters')} onPress={() => dispatch(addStarterTasks(today))} />
      <Button label={t('task.add')} variant="secondary" onPress={handleAdd} />
    </EmptyState>
  );

  return (
    <Screen title={t('hub.tasks')}>
      {hasTasks && <TaskProgress doneCount={doneTasks.length} taskCount={tasks.length} />}
      <List
        data={[
          ...buildListSection(t('task.open'), listOpenTasks(tasks)),
          ...buildListSection(t('task.done'), doneTasks),
        ]}
        renderItem={renderItem}
        ListEmptyComponent={emptyState}
      />
      {hasTasks && <FloatingButton label={t('task.add')} onPress={handleAdd} />}
    </Screen>
  );
};

export default TasksScreen;
