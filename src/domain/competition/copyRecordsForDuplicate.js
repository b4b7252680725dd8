import { addDaysToDate, countDaysBetween } from '../../utils/dateTime';

/**
 * Returns the collections of `sourceData` that carry over to the competition `duplicate`, with new
 * ids from `createId` and their progress reset. Groups, cars, payments, account entries and the
 * sent snapshot do not carry over.
 */
export const copyRecordsForDuplicate = (sourceData, duplicate, createId) => {
  const dayOffset = countDaysBetween(sourceData.competition.date, duplicate.date);
  const newParticipantIds = new Map(sourceData.participants.map(({ id }) => [id, createId()]));
  const copyRecord = (record, overrides) => ({
    ...record,
    id: newParticipantIds.get(record.id) ?? createId(),
    competitionId: duplicate.id,
    ...overrides,
  });

  return {
    participants: sourceData.participants.map(participant =>
      copyRecord(participant, {
        attendance: 'undecided',
        hasArrived: false,
        vacatedGroupNumber: null,
        vacatedCarNumber: null,
      }),
    ),
    pairRules: sourceData.pairRules.map(rule =>
      copyRecord(rule, {
        firstParticipantId: newParticipantIds.get(rule.firstParticipantId),
        secondParticipantId: newParticipantIds.get(rule.secondParticipantId),
      }),
    ),
    prizes: sourceData.prizes.map(prize =>
      copyRecord(prize, { status: 'not_started', winnerParticipantId: null }),
    ),
    runSheetItems: sourceData.runSheetItems.map(item => copyRecord(item)),
    tasks: sourceData.tasks.map(task =>
      copyRecord(task, {
        done: false,
        doneAt: null,
        dueDate: task.dueDate && addDaysToDate(task.dueDate, dayOffset),
      }),
    ),
    messageTemplates: sourceData.messageTemplates.map(template => copyRecord(template)),
  };
};
