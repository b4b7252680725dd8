import { compact } from 'es-toolkit/array';
import { isMajority } from '../../utils/collections';
import { listUngroupedPlayers } from '../groups/groupViews';
import { owesReply, playsGolf } from '../participants/attendance';

const getPreparationStep = data => {
  const { participants, groupMembers, sentSnapshots, tasks } = data;
  const hasGroups = groupMembers.length > 0;
  const isSent = sentSnapshots.some(version => version.isConfirmed);
  if (participants.length === 0) {
    return 'addParticipants';
  }
  if (!participants.some(playsGolf) || (!hasGroups && isMajority(participants, owesReply))) {
    return 'sendInvitation';
  }
  if (!hasGroups || (!isSent && listUngroupedPlayers(data).length > 0)) {
    return 'arrangeGroups';
  }
  if (!isSent) {
    // While a version is unconfirmed, the hub asks whether it was sent instead.
    return sentSnapshots.length > 0 ? null : 'sendFinalDetails';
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
