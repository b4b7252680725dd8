import { pick } from 'es-toolkit/object/pick';
import { COLLECTION_KEYS, listLinks, TABLES } from '../records/tables';
import { changeCurrency } from './changeCurrency';
import { mapCollections } from './competitionData';

/**
 * Returns the collections of `data` for the competition `competitionId`, with the id
 * `getNewId(record, index)` for each record. Every personId stays, so pairing history sees the same
 * people.
 */
export const copyRecords = (data, competitionId, getNewId) => {
  const newIds = mapCollections(() => new Map());

  // A collection links only to earlier ones, whose new ids therefore exist.
  const copyRecord = (collection, record, index) => {
    const copy = { ...record, competitionId };
    if (COLLECTION_KEYS[collection] === 'id') {
      copy.id = getNewId(record, index);
      newIds[collection].set(record.id, copy.id);
    }
    for (const [field, targetCollection] of listLinks(collection)) {
      copy[field] = newIds[targetCollection].get(record[field]) ?? null;
    }
    return copy;
  };

  return mapCollections(collection =>
    data[collection].map((record, index) => copyRecord(collection, record, index)),
  );
};

/** Returns the collections that the competition `duplicate` takes over from `sourceData`. */
export const copyRecordsForDuplicate = (sourceData, duplicate, { createId, ...options }) => {
  const context = { source: sourceData.competition, duplicate, ...options };
  const collections = mapCollections(collection => {
    const { duplicateRecord } = TABLES[collection];
    return duplicateRecord
      ? sourceData[collection].map(record => duplicateRecord(record, context))
      : [];
  });
  // The duplicate's own amounts were typed in its currency, so only the collections are rescaled.
  const data = { competition: pick(sourceData.competition, ['currency']), ...collections };
  return copyRecords(changeCurrency(data, duplicate.currency), duplicate.id, () => createId());
};
