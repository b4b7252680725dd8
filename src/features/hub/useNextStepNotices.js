import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { listNextSteps } from '../../domain/competition/nextSteps';
import { isTaskOverdue, listOpenTasks, STARTER_KEYS } from '../../domain/schedule/tasks';
import { useLocale } from '../../i18n/locale';
import { useFullBackup } from '../backup/useFullBackup';
import { joinDetails } from '../core/labels';
import { selectCompetitionData, selectGroupsByParticipantId, selectTasks } from '../core/selectors';
import { useToday } from '../core/useClock';
import { useCompetitionPhase } from '../core/useCompetitionPhase';
import { MESSAGE_DEFINITIONS } from '../message/messageTypes';
import { addStarterTasks } from '../task/taskThunks';

/** Returns the props of a LinkRow, with an `id`, for each next step. */
export const useNextStepNotices = () => {
  const { t, formatShortDate } = useLocale();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const startFullBackup = useFullBackup();
  const today = useToday();
  const phase = useCompetitionPhase();
  const steps = useSelector(
    state => listNextSteps(selectCompetitionData(state), phase),
    shallowEqual,
  );
  const hasGroupedPlayers = useSelector(state => selectGroupsByParticipantId(state).size > 0);
  const [task] = listOpenTasks(useSelector(selectTasks));

  const linkToMessage = messageType => ({
    icon: MESSAGE_DEFINITIONS[messageType].icon,
    onPress: () => navigate('Message', { messageType }),
  });

  const links = {
    addParticipants: { icon: 'account-plus-outline', onPress: () => navigate('PasteRoster') },
    sendInvitation: linkToMessage('invitation'),
    arrangeGroups: {
      icon: 'golf',
      onPress: () => navigate(hasGroupedPlayers ? 'Groups' : 'ArrangementPreview'),
    },
    sendFinalDetails: linkToMessage('final_details'),
    addStarterTasks: {
      icon: 'playlist-plus',
      onPress: () => dispatch(addStarterTasks(STARTER_KEYS, today)),
    },
    checkIn: { icon: 'clipboard-check-outline', onPress: () => navigate('Reception') },
    sendThanks: linkToMessage('thanks'),
    reportAccounts: { icon: 'cash-multiple', onPress: () => navigate('Accounts') },
    backUp: { icon: 'tray-arrow-up', onPress: startFullBackup },
  };

  const linkToTask = () => ({
    icon: 'checkbox-marked-outline',
    label: task.title,
    detail: joinDetails(
      isTaskOverdue(task, today) ? t('task.overdue') : t('hub.nextStep'),
      task.dueDate && formatShortDate(task.dueDate),
    ),
    onPress: () => navigate('Tasks'),
  });

  const linkToStep = (step, index) => ({
    label: t(`hub.steps.${step}`),
    detail: index === 0 ? t('hub.nextStep') : undefined,
    ...links[step],
  });

  return steps.map((step, index) => ({
    id: step,
    ...(step === 'doTask' ? linkToTask() : linkToStep(step, index)),
  }));
};
