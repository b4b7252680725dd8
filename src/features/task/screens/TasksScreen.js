import { partition, sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import FloatingButton from '../../../components/controls/FloatingButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import DividedList from '../../../components/list/DividedList';
import { buildListSection } from '../../../components/list/listSections';
import {
  listDoneTasks,
  listMissingStarterKeys,
  sortByDueDate,
} from '../../../domain/schedule/tasks';
import { useLocale } from '../../../i18n/locale';
import { LANGUAGES } from '../../../utils/languages';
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
  // A completed or reopened task stays in its section until the screen is left.
  const [doneSectionIds] = useState(() => listDoneTasks(tasks).map(task => task.id));
  const [doneSection, openSection] = partition(tasks, task => doneSectionIds.includes(task.id));
  const hasTasks = tasks.length > 0;

  const missingStarterKeys = listMissingStarterKeys(tasks, starterKey =>
    LANGUAGES.map(language => t(`task.starters.${starterKey}`, { lng: language })),
  );

  const handleAdd = () => navigation.navigate('TaskForm');
  const handleAddStarters = () => dispatch(addStarterTasks(missingStarterKeys, today));

  const addStartersItem = {
    icon: 'playlist-plus',
    label: t('task.addStarters'),
    detail:
      missingStarterKeys.length > 0
        ? t('task.missingStarterCount', { count: missingStarterKeys.length })
        : t('task.noMissingStarters'),
    isDisabled: missingStarterKeys.length === 0,
    onPress: handleAddStarters,
  };

  const renderItem = ({ item }) => <TaskRow task={item} today={today} />;

  const emptyState = (
    <EmptyState
      icon="checkbox-marked-outline"
      title={t('task.emptyTitle')}
      message={t('task.emptyMessage')}
    >
      <Button label={t('task.addStarters')} onPress={handleAddStarters} />
      <Button label={t('task.add')} variant="secondary" onPress={handleAdd} />
    </EmptyState>
  );

  return (
    <Screen title={t('hub.tasks')} menuItems={hasTasks && [addStartersItem]}>
      {hasTasks && (
        <TaskProgress doneCount={tasks.filter(task => task.done).length} taskCount={tasks.length} />
      )}
      <DividedList
        data={[
          ...buildListSection(t('task.open'), sortByDueDate(openSection)),
          ...buildListSection(
            t('task.done'),
            sortBy(doneSection, [task => doneSectionIds.indexOf(task.id)]),
          ),
        ]}
        renderItem={renderItem}
        ListEmptyComponent={emptyState}
      />
      {hasTasks && <FloatingButton label={t('task.add')} onPress={handleAdd} />}
    </Screen>
  );
};

export default TasksScreen;
