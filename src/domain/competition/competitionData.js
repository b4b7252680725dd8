// "Competition data" is one competition with all its records: `{ competition, participants, ... }`,
// with one array for each of COLLECTIONS.
import isEqual from 'fast-deep-equal';
import { indexBy } from '../../utils/collections';
import { COLLECTIONS, TABLE_NAMES, TABLES } from '../records/tables';

/** Returns an object with the value `getValue(collection)` for each collection name. */
export const mapCollections = getValue =>
  Object.fromEntries(COLLECTIONS.map(collection => [collection, getValue(collection)]));

/** Returns the records that competition `data` has in `table`. */
export const listRecords = (data, table) =>
  table === 'competitions' ? [data.competition] : data[table];

/**
 * Lists the records that differ between two states of one competition, in TABLE_NAMES order, as
 * `{ table, key, before, after }`. `before` is null for a created record and `after` is null for a
 * deleted one.
 */
export const listChanges = (previousData, nextData) =>
  TABLE_NAMES.flatMap(table => {
    const previousRecords = indexBy(listRecords(previousData, table), TABLES[table].key);
    const nextRecords = indexBy(listRecords(nextData, table), TABLES[table].key);
    return Array.from(new Set([...previousRecords.keys(), ...nextRecords.keys()]), key => ({
      table,
      key,
      before: previousRecords.get(key) ?? null,
      after: nextRecords.get(key) ?? null,
    })).filter(({ before, after }) => !isEqual(before, after));
  });
