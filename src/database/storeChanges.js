import { groupBy } from 'es-toolkit/array';
import { listChanges } from '../domain/competition/competitionData';
import { isAssignment } from '../domain/competition/planUndo';
import { TABLES } from '../domain/records/tables';
import { deleteRecords, upsertRecords } from './statements';

const groupByTable = changes => Object.entries(groupBy(changes, change => change.table));

/**
 * Writes the difference between two states of one competition, of which `previousData` is the
 * stored one, with at most two statements for each table.
 */
export const storeChanges = (connection, previousData, nextData) => {
  const changes = listChanges(previousData, nextData);
  const deletions = changes.filter(change => change.after === null || isAssignment(change));
  for (const [table, tableChanges] of groupByTable(deletions)) {
    deleteRecords(connection, table, {
      [TABLES[table].key]: tableChanges.map(change => change.key),
    });
  }
  const upserts = changes.filter(change => change.after !== null);
  for (const [table, tableChanges] of groupByTable(upserts)) {
    // UNIQUE is checked record by record, so groups return to higher numbers last group first.
    upsertRecords(connection, table, tableChanges.map(change => change.after).reverse());
  }
};
