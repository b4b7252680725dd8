import { isPlayer } from './createPeople';
import { getDateFromToday } from './getDateFromToday';

const PRIZE_STATUSES = ['ready', 'ordered', 'ready', 'not_started'];
// These two arrays have one entry for each entry of a sample's runSheet and tasks.
const RUN_SHEET_TIMES = ['07:00', '07:30', '08:00', '14:45'];
const TASK_PLANS = [
  { dayCount: -68, done: true },
  { dayCount: -38, done: true },
  { dayCount: -1, done: false },
  { dayCount: 15, done: false },
  { dayCount: 17, done: false },
];

/** With `isPast`, every prize has been handed out. The competition must have a group. */
export const addPrizes = (repository, sample, competitionId, { isPast }) => {
  const data = repository.getCompetitionData({ competitionId });
  const playerIds = data.participants.filter(isPlayer).map(({ id }) => id);
  const teamIds = data.groupMembers
    .filter(({ groupId }) => groupId === data.groups[0].id)
    .map(({ participantId }) => participantId);
  sample.prizes.forEach(({ recipients = 'person', ...prize }, index) => {
    const status = PRIZE_STATUSES[index % PRIZE_STATUSES.length];
    const { quantity, winnerIds } = {
      person: { quantity: 1, winnerIds: [playerIds[(5 * index + 2) % playerIds.length]] },
      group: { quantity: teamIds.length, winnerIds: teamIds },
      everyone: { quantity: playerIds.length, winnerIds: [] },
    }[recipients];
    const outcome = isPast ? { status: 'handed_out', winnerIds } : { status };
    repository.savePrize({ competitionId, values: { ...prize, quantity, ...outcome } });
  });
};

export const addRunSheet = (repository, sample, competitionId) =>
  repository.addRunSheetItems({
    competitionId,
    valuesList: sample.runSheet.map(([title, place, note], index) => ({
      time: RUN_SHEET_TIMES[index],
      title,
      place,
      note,
      ownerName: index % 2 === 1 ? sample.details.organizerName : null,
    })),
  });

export const addTasks = (repository, sample, competitionId) =>
  sample.tasks.forEach((title, index) => {
    const { dayCount, done } = TASK_PLANS[index];
    const id = repository.saveTask({
      competitionId,
      values: { title, dueDate: getDateFromToday(dayCount) },
    });
    repository.setTaskDone({ competitionId, id, done });
  });
