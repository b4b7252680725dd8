// Each array here has one entry for each text of the same list in sampleTexts.json.
import { getDateFromToday } from './getDateFromToday';

// With 24 players, this total makes each closing balance equal the next one brought forward.
const PRIZE_PLANS = [
  { costAmount: 20000, status: 'ready' },
  { costAmount: 12000, status: 'ordered' },
  { costAmount: 8000, status: 'ordered' },
  { costAmount: 7000, status: 'not_started' },
  { costAmount: 4500, status: 'ready' },
  { costAmount: 3900, status: 'ready' },
  { recipients: 'group', status: 'ready' },
  { costAmount: 3000, status: 'not_started' },
  { costAmount: 500, recipients: 'everyone', status: 'ordered' },
];
const RUN_SHEET_TIMES = ['07:00', '07:30', '08:00', '14:45'];
const TASK_PLANS = [
  { dayCount: -68, done: true },
  { dayCount: -38, done: true },
  { dayCount: -1, done: false },
  { dayCount: 15, done: false },
  { dayCount: 17, done: false },
];

/** With `isPast`, every prize has been handed out. The competition must have a group. */
export const addPrizes = (repository, texts, competitionId, { isPast }) => {
  const data = repository.getCompetitionData({ competitionId });
  const attendeeIds = data.participants
    .filter(({ attendance }) => attendance === 'attending')
    .map(({ id }) => id);
  const teamIds = data.groupMembers
    .filter(({ groupId }) => groupId === data.groups[0].id)
    .map(({ participantId }) => participantId);
  texts.prizes.forEach(([rankLabel, itemName, donorName], index) => {
    const { costAmount, status, recipients = 'person' } = PRIZE_PLANS[index];
    const { quantity, winnerIds } = {
      person: { quantity: 1, winnerIds: [attendeeIds[(5 * index + 2) % attendeeIds.length]] },
      group: { quantity: teamIds.length, winnerIds: teamIds },
      everyone: { quantity: attendeeIds.length, winnerIds: [] },
    }[recipients];
    const outcome = isPast ? { status: 'handed_out', winnerIds } : { status };
    repository.savePrize({
      competitionId,
      values: { rankLabel, itemName, donorName, costAmount, quantity, ...outcome },
    });
  });
};

export const addRunSheet = (repository, texts, competitionId) =>
  repository.addRunSheetItems({
    competitionId,
    valuesList: texts.runSheet.map(([title, place, note], index) => ({
      time: RUN_SHEET_TIMES[index],
      title,
      place,
      note,
      ownerName: index % 2 === 1 ? texts.details.organizerName : null,
    })),
  });

export const addTasks = (repository, texts, competitionId) =>
  texts.tasks.forEach((title, index) => {
    const { dayCount, done } = TASK_PLANS[index];
    const id = repository.saveTask({
      competitionId,
      values: { title, dueDate: getDateFromToday(dayCount) },
    });
    repository.setTaskDone({ competitionId, id, done });
  });
