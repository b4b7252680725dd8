// The backup file, as docs/backup-format.md describes it. It is one JSON document with a line for
// each competition, so that it can be written and read one competition at a time.
/* global TextEncoder */
import { mapCollections } from '../competition/competitionData';
import { findRuleViolation } from '../rules/findRuleViolation';
import RefusalError from '../rules/RefusalError';
import { FORMAT_VERSION } from './migrations/backupMigrations';
import { validateEntry, validateHeader } from './validateFields';

const FORMAT_NAME = 'fairday-backup';

const FIRST_LINE_END = '"competitions":[';
const ENTRY_START = '{"competition":';
const LAST_LINE = ']}';

export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

export const assertBackupSize = byteCount => {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new RefusalError('BACKUP_TOO_LARGE', { max: MAX_BACKUP_MEGABYTES });
  }
};

const encodeText = text => new TextEncoder().encode(text);

/** Returns a function that adds the bytes of a text to a total, and refuses a total over the limit. */
const createByteCounter = () => {
  let byteCount = 0;
  return text => {
    byteCount += encodeText(text).length;
    assertBackupSize(byteCount);
  };
};

// Every optional field defaults to null when it is read.
const omitNull = (_key, value) => value ?? undefined;

const mapRecords = (data, convertRecord) => ({
  competition: data.competition,
  ...mapCollections(collection => data[collection].map(convertRecord)),
});

const removeCompetitionIds = data => mapRecords(data, ({ competitionId, ...record }) => record);

const addCompetitionIds = data =>
  mapRecords(data, record => ({ ...record, competitionId: data.competition.id }));

/** `addCompetition(data)` refuses the competition with which the file would exceed the limit. */
export const createBackupWriter = createdOn => {
  const countBytes = createByteCounter();
  const emptyFile = { format: FORMAT_NAME, version: FORMAT_VERSION, createdOn, competitions: [] };
  const opening = JSON.stringify(emptyFile).slice(0, -LAST_LINE.length);
  const closing = `\n${LAST_LINE}`;
  const entries = [];
  countBytes(opening + closing);

  return {
    addCompetition: data => {
      const separator = entries.length === 0 ? '\n' : ',\n';
      const entry = separator + JSON.stringify(removeCompetitionIds(data), omitNull);
      countBytes(entry);
      entries.push(entry);
    },
    getBytes: () => encodeText([opening, ...entries, closing].join('')),
  };
};

// ENTRY_START cannot occur in a JSON string, where its quotation marks would be escaped.
const isEntryLine = line => line.startsWith(ENTRY_START) && !line.includes(ENTRY_START, 1);

/**
 * Splits `text` into the JSON of each competition, and that of the file without them. Text in any
 * other layout than createBackupWriter's stays whole in `fileJson`.
 */
const splitEntries = text => {
  const lines = text.split('\n');
  const entryLines = lines.slice(1, -1);
  const hasEntryLines =
    lines[0].trimEnd().endsWith(FIRST_LINE_END) &&
    lines.at(-1) === LAST_LINE &&
    entryLines.every(isEntryLine);
  if (!hasEntryLines) {
    return { fileJson: text, entryJsons: null };
  }
  return {
    fileJson: lines[0] + LAST_LINE,
    entryJsons: entryLines.map(line => line.slice(0, line.lastIndexOf('}') + 1)),
  };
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

/** Returns a function that refuses a competition that breaks a rule, or that it was given before. */
export const createConsistencyCheck = () => {
  const previousIds = new Set();
  return data => {
    const { id, name } = data.competition;
    const violation = previousIds.has(id) ? 'duplicateRecord' : findRuleViolation(data);
    if (violation !== null) {
      throw new RefusalError('BACKUP_INCONSISTENT', { name, violation });
    }
    previousIds.add(id);
  };
};

/**
 * Checks the header of the backup `text`. `readCompetition(index)` checks one competition and
 * returns its data. Both throw a RefusalError that names what is wrong.
 */
export const createBackupReader = text => {
  // No character is shorter than a byte. The bytes are counted as each part is parsed.
  assertBackupSize(text.length);
  // trim also removes a byte order mark.
  const { fileJson, entryJsons } = splitEntries(text.trim());
  if (fileJson === '') {
    throw new RefusalError('BACKUP_EMPTY');
  }
  const countBytes = createByteCounter();
  const assertConsistent = createConsistencyCheck();

  const parseJson = json => {
    countBytes(json);
    try {
      return JSON.parse(json);
    } catch {
      throw new RefusalError(
        text.includes(`"${FORMAT_NAME}"`) ? 'BACKUP_TRUNCATED' : 'BACKUP_FOREIGN',
      );
    }
  };

  const file = parseJson(fileJson);
  assertSupportedFormat(file);
  const { createdOn } = validateHeader(file);

  return {
    createdOn,
    competitionCount: (entryJsons ?? file.competitions).length,
    readCompetition: index => {
      const entry = entryJsons ? parseJson(entryJsons[index]) : file.competitions[index];
      const data = addCompetitionIds(validateEntry(entry, index, file.version));
      assertConsistent(data);
      return data;
    },
  };
};
