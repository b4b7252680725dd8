import { v4 as createId } from 'uuid';
import { buildVersionContent } from '../../domain/messages/sendStatus';
import { listSupersededVersions, parseVersion } from '../../domain/messages/sentVersions';
import { hiddenSectionSchema } from '../../domain/records/hiddenSection';
import { messageTemplateSchema } from '../../domain/records/messageTemplate';
import { requireCompetitionData, saveRecord, updateRecord, validateValues } from '../records';
import { deleteRecords, insertRecords, selectRecords, upsertRecords } from '../statements';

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

/** Replaces the sections that are switched off in `messageType`. */
export const setHiddenSections = (connection, { competitionId, messageType, sections }) => {
  deleteRecords(connection, 'hiddenSections', { competitionId, messageType });
  insertRecords(
    connection,
    'hiddenSections',
    sections.map(section => ({
      ...validateValues(hiddenSectionSchema, { messageType, section }),
      id: createId(),
      competitionId,
    })),
  );
};

/**
 * Stores what `messageType` now says as an unconfirmed version, and returns its `id`. When the last
 * version is unconfirmed and says the same, it is reused, and `isNew` is false.
 */
export const saveUnconfirmedSnapshot = (
  connection,
  { competitionId, messageType, recipientPersonId = null, channel },
) => {
  const data = requireCompetitionData(connection, competitionId);
  const content = JSON.stringify(buildVersionContent(data, messageType));
  const version = { messageType, recipientPersonId, content, isConfirmed: false };
  const lastVersion = data.sentSnapshots.at(-1);
  const isNew = Object.keys(version).some(field => version[field] !== lastVersion?.[field]);
  const id = saveRecord(
    connection,
    'sentSnapshots',
    { competitionId, id: isNew ? undefined : lastVersion.id },
    { ...version, channel, sentAt: new Date().toISOString() },
  );
  return { id, isNew };
};

/** Marks the version `id` as sent, and deletes the versions that then no longer matter. */
export const confirmSnapshot = (connection, { competitionId, id }) => {
  updateRecord(connection, 'sentSnapshots', { competitionId, id }, { isConfirmed: true });
  const versions = selectRecords(connection, 'sentSnapshots', { competitionId }).map(parseVersion);
  deleteRecords(connection, 'sentSnapshots', {
    id: listSupersededVersions(versions).map(version => version.id),
  });
};

export const deleteUnconfirmedSnapshot = (connection, { competitionId, id }) =>
  deleteRecords(connection, 'sentSnapshots', { competitionId, id, isConfirmed: false });

/** Stores what a message now says as sent, for people who were told without it, as by phone. */
export const saveSentSnapshot = (
  connection,
  { competitionId, messageType = 'final_details', recipientPersonId },
) => {
  const { id } = saveUnconfirmedSnapshot(connection, {
    competitionId,
    messageType,
    recipientPersonId,
    channel: null,
  });
  confirmSnapshot(connection, { competitionId, id });
};
