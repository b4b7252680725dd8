import { compact } from 'es-toolkit/array';
import { isAttending } from '../participants/attendance';

const getPreparationStep = ({ participants, groupMembers, sentSnapshots, tasks }) => {
  if (participants.length === 0) {
    return 'addParticipants';
  }
  if (!participants.some(isAttending)) {
    return 'sendInvitation';
  }
  if (groupMembers.length === 0) {
    return 'arrangeGroups';
  }
  if (sentSnapshots.length === 0) {
    return 'sendFinalDetails';
  }
  if (tasks.length === 0) {
    return 'addStarterTasks';
  }
  return tasks.some(task => !task.done) ? 'doTask' : null;
};

/** Lists what to do next in competition `data`. `phase` is "before", "on" or "after" its date. */
export const listNextSteps = (data, phase) => {
  if (phase === 'before') {
    return compact([getPreparationStep(data)]);
  }
  if (phase === 'on') {
    return [data.participants.length === 0 ? 'addParticipants' : 'checkIn'];
  }
  return ['sendThanks', 'reportAccounts', 'backUp'];
};
