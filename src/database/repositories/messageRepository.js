import { v4 as createId } from 'uuid';
import { buildSnapshot } from '../../domain/messages/sentSnapshot';
import { messageTemplateSchema } from '../../domain/records/messageTemplate';
import { requireCompetitionData, validateValues } from '../records';
import { countRecords, deleteRecords, selectRecords, upsertRecords } from '../statements';

export const saveMessageTemplate = (connection, { competitionId, values }) => {
  const template = validateValues(messageTemplateSchema, values);
  const { messageType, language } = template;
  const [saved] = selectRecords(connection, 'messageTemplates', {
    competitionId,
    messageType,
    language,
  });
  upsertRecords(connection, 'messageTemplates', [
    { ...template, id: saved?.id ?? createId(), competitionId },
  ]);
};

export const deleteMessageTemplate = (connection, { competitionId, messageType, language }) =>
  deleteRecords(connection, 'messageTemplates', { competitionId, messageType, language });

/** Stores the current details, groups and cars as the state that the players have been told. */
export const saveSentSnapshot = (connection, { competitionId }) => {
  const content = JSON.stringify(buildSnapshot(requireCompetitionData(connection, competitionId)));
  upsertRecords(connection, 'sentSnapshots', [
    { competitionId, content, sentAt: new Date().toISOString() },
  ]);
};

/** saveSentSnapshot, unless a snapshot exists or no group has a player. */
export const saveFirstSentSnapshot = (connection, { competitionId }) => {
  const hasRecords = table => countRecords(connection, table, { competitionId }) > 0;
  if (hasRecords('groupMembers') && !hasRecords('sentSnapshots')) {
    saveSentSnapshot(connection, { competitionId });
  }
};
