import { v4 as createId } from 'uuid';
import { messageTemplateSchema } from '../../domain/schemas/messageTemplateSchema';
import { buildSnapshot } from '../../domain/sentSnapshot';
import { getCompetitionData } from '../queries/competitionQueries';
import { requireCompetition, validateValues } from '../records';
import { countRows, deleteRows, selectRows, upsertRows } from '../rows';

export const saveMessageTemplate = (connection, { competitionId, values }) => {
  const template = validateValues(messageTemplateSchema, values);
  const { messageType, language } = template;
  const [saved] = selectRows(connection, 'messageTemplates', {
    competitionId,
    messageType,
    language,
  });
  upsertRows(connection, 'messageTemplates', [
    { ...template, id: saved?.id ?? createId(), competitionId },
  ]);
};

export const deleteMessageTemplate = (connection, { competitionId, messageType, language }) =>
  deleteRows(connection, 'messageTemplates', { competitionId, messageType, language });

/** Stores the current details, groups and cars as the state that the players have been told. */
export const saveSentSnapshot = (connection, { competitionId }) => {
  requireCompetition(connection, competitionId);
  const content = JSON.stringify(buildSnapshot(getCompetitionData(connection, { competitionId })));
  upsertRows(connection, 'sentSnapshots', [
    { competitionId, content, sentAt: new Date().toISOString() },
  ]);
};

/** saveSentSnapshot, unless a snapshot exists or no group has a player. */
export const saveFirstSentSnapshot = (connection, { competitionId }) => {
  const hasRows = table => countRows(connection, table, { competitionId }) > 0;
  if (hasRows('groupMembers') && !hasRows('sentSnapshots')) {
    saveSentSnapshot(connection, { competitionId });
  }
};
