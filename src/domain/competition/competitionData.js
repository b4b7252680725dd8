// "Competition data" is one competition with all its records: `{ competition, participants, ... }`,
// with one array for each entry of COLLECTION_KEYS.
import isEqual from 'fast-deep-equal';
import { indexBy } from '../../utils/collections';

/** The key field of each collection. A collection refers only to collections listed before it. */
export const COLLECTION_KEYS = {
  participants: 'id',
  groups: 'id',
  groupMembers: 'participantId',
  pairRules: 'id',
  cars: 'id',
  carPassengers: 'participantId',
  prizes: 'id',
  runSheetItems: 'id',
  tasks: 'id',
  messageTemplates: 'id',
  sentSnapshots: 'competitionId',
  payments: 'id',
  accountEntries: 'id',
};

export const COLLECTIONS = Object.keys(COLLECTION_KEYS);

/** Returns an object with the value `getValue(collection)` for each collection name. */
export const mapCollections = getValue =>
  Object.fromEntries(COLLECTIONS.map(collection => [collection, getValue(collection)]));

/**
 * Lists the records that differ between two states of one competition, in COLLECTIONS order.
 * `before` is null for a created record and `after` is null for a deleted one.
 */
export const listChanges = (previousData, nextData) =>
  Object.entries(COLLECTION_KEYS).flatMap(([collection, keyField]) => {
    const previousRecords = indexBy(previousData[collection], keyField);
    const nextRecords = indexBy(nextData[collection], keyField);
    return Array.from(new Set([...previousRecords.keys(), ...nextRecords.keys()]), key => ({
      collection,
      before: previousRecords.get(key) ?? null,
      after: nextRecords.get(key) ?? null,
    })).filter(({ before, after }) => !isEqual(before, after));
  });

/** Returns the key of the record that an entry of listChanges concerns. */
export const getChangeKey = ({ collection, before, after }) =>
  (before ?? after)[COLLECTION_KEYS[collection]];
