// Each array here has one entry for each text of the same list in sampleTexts.json.
import { getDateFromToday } from './getDateFromToday';

// With 24 players, this total makes each closing balance equal the next one brought forward.
const PRIZE_COSTS = [22000, 15000, 10000, 10000, 5500, 4900, 3000];
const UPCOMING_PRIZE_STATUSES = [
  'ready',
  'ordered',
  'ordered',
  'not_started',
  'ready',
  'ready',
  'not_started',
];
const RUN_SHEET_TIMES = ['07:00', '07:30', '08:00', '14:45'];
const TASK_PLANS = [
  { dayCount: -68, done: true },
  { dayCount: -38, done: true },
  { dayCount: -1, done: false },
  { dayCount: 15, done: false },
  { dayCount: 17, done: false },
];

/** With `winnerIds`, every prize has been handed out to one of those participants. */
export const addPrizes = (repository, texts, competitionId, winnerIds) =>
  texts.prizes.forEach(([rankLabel, itemName], index) =>
    repository.savePrize({
      competitionId,
      values: {
        rankLabel,
        itemName,
        costAmount: PRIZE_COSTS[index],
        status: winnerIds ? 'handed_out' : UPCOMING_PRIZE_STATUSES[index],
        winnerParticipantId: winnerIds?.[(5 * index + 2) % winnerIds.length],
      },
    }),
  );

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
