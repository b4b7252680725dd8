import { pick } from 'es-toolkit/object/pick';
import { v4 as createId } from 'uuid';
import { createConsistencyCheck } from '../../domain/backup/backupFile';
import { copyWithNewIds } from '../../domain/backup/competitionCopies';
import { COLLECTIONS, RECORD_SCHEMAS } from '../../domain/records/tables';
import RefusalError from '../../domain/rules/RefusalError';
import { compareWithStored } from '../queries/backupQueries';
import { deleteRecords, insertRecords } from '../statements';

// insertRecords puts a record's keys into SQL, so they come from the schema and never from the file.
const pickColumns = (table, record) => pick(record, Object.keys(RECORD_SCHEMAS[table].fields));

const insertCompetitionData = (connection, data) => {
  const { id: competitionId, name } = data.competition;
  try {
    insertRecords(connection, 'competitions', [pickColumns('competitions', data.competition)]);
    for (const collection of COLLECTIONS) {
      const records = data[collection].map(record => ({
        ...pickColumns(collection, record),
        competitionId,
      }));
      insertRecords(connection, collection, records);
    }
  } catch (error) {
    if (error.message.includes('UNIQUE constraint failed')) {
      throw new RefusalError('BACKUP_ID_IN_USE', { name });
    }
    throw error;
  }
};

/**
 * Imports the `competitions` of a backup, and returns how many were written. For one
 * that differs from the stored version, `resolutions` maps its id to "replace", "keepBoth" or, by
 * default, "keepMine". One with an explicit "keepMine" is skipped without a comparison.
 */
export const importCompetitions = (connection, { competitions, resolutions = {} }) => {
  const candidates = competitions.filter(data => resolutions[data.competition.id] !== 'keepMine');
  candidates.forEach(createConsistencyCheck());
  const entries = candidates.map(data => ({
    data,
    ...compareWithStored(connection, { data, competitions }),
  }));
  const listByStatus = status => entries.filter(entry => entry.status === status);
  const listByResolution = resolution =>
    listByStatus('different').filter(({ data }) => resolutions[data.competition.id] === resolution);

  const replacements = listByResolution('replace');
  const additions = [
    ...[...listByStatus('new'), ...replacements].map(({ data }) => data),
    ...listByResolution('keepBoth').map(({ data }) => copyWithNewIds(data, createId)),
  ];

  replacements.forEach(({ storedVersion }) =>
    deleteRecords(connection, 'competitions', { id: storedVersion.id }),
  );
  additions.forEach(data => insertCompetitionData(connection, data));
  return additions.length;
};
