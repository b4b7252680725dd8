// The backup file, as docs/backup-format.md describes it. In memory, a backup is
// `{ createdOn, competitions }`, where `competitions` is an array of competition data.
/* global TextEncoder */
import { mapCollections } from '../competition/competitionData';
import { findRuleViolation } from '../rules/findRuleViolation';
import RefusalError from '../rules/RefusalError';
import { FORMAT_VERSION } from './migrations/backupMigrations';
import { validateFields } from './validateFields';

const FORMAT_NAME = 'fairday-backup';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

export const assertBackupSize = byteCount => {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new RefusalError('BACKUP_TOO_LARGE', { max: MAX_BACKUP_MEGABYTES });
  }
};

const encodeText = text => new TextEncoder().encode(text);

// Every optional field defaults to null when it is read.
const omitNull = (_key, value) => value ?? undefined;

const mapRecords = (data, convertRecord) => ({
  competition: data.competition,
  ...mapCollections(collection => data[collection].map(convertRecord)),
});

const removeCompetitionIds = data => mapRecords(data, ({ competitionId, ...record }) => record);

const addCompetitionIds = data =>
  mapRecords(data, record => ({ ...record, competitionId: data.competition.id }));

/** Returns the file's bytes, or null when they would exceed MAX_BACKUP_BYTES. */
export const serializeBackup = ({ createdOn, competitions }) => {
  const file = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdOn,
    competitions: competitions.map(removeCompetitionIds),
  };
  const bytes = encodeText(JSON.stringify(file, omitNull));
  return bytes.length <= MAX_BACKUP_BYTES ? bytes : null;
};

const parseJson = text => {
  if (text === '') {
    throw new RefusalError('BACKUP_EMPTY');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError(
      text.includes(`"${FORMAT_NAME}"`) ? 'BACKUP_TRUNCATED' : 'BACKUP_FOREIGN',
    );
  }
};

const assertSupportedFormat = file => {
  if (file?.format !== FORMAT_NAME) {
    throw new RefusalError('BACKUP_FOREIGN');
  }
  if (file.version > FORMAT_VERSION) {
    throw new RefusalError('BACKUP_TOO_NEW');
  }
  if (!Number.isInteger(file.version) || file.version < 1) {
    throw new RefusalError('BACKUP_INVALID_VALUE', { path: 'version' });
  }
};

/** Refuses a competition that breaks a rule, or that occurs twice in `competitions`. */
export const assertConsistentCompetitions = competitions => {
  const previousIds = new Set();
  for (const data of competitions) {
    const { id, name } = data.competition;
    const violation = previousIds.has(id) ? 'duplicateRecord' : findRuleViolation(data);
    if (violation !== null) {
      throw new RefusalError('BACKUP_INCONSISTENT', { name, violation });
    }
    previousIds.add(id);
  }
};

/** Returns the backup that `text` holds, or throws a RefusalError that names what is wrong with it. */
export const parseBackup = text => {
  assertBackupSize(encodeText(text).length);
  // trim also removes a byte order mark.
  const file = parseJson(text.trim());
  assertSupportedFormat(file);
  const backup = validateFields(file);
  const competitions = backup.competitions.map(addCompetitionIds);
  assertConsistentCompetitions(competitions);
  return { createdOn: backup.createdOn, competitions };
};
