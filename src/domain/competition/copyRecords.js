import { pick } from 'es-toolkit/object';
import { COLLECTION_KEYS, listLinks, TABLES } from '../records/tables';
import { changeCurrency } from './changeCurrency';
import { mapCollections } from './competitionData';

/**
 * Returns the collections of `data` for the competition `competitionId`, with an id from `createId`
 * for each record. Every personId stays, so pairing history sees the same people.
 */
export const copyRecords = (data, competitionId, createId) => {
  const newIds = mapCollections(() => new Map());

  // A collection links only to earlier ones, whose new ids therefore exist.
  const copyRecord = (collection, record) => {
    const copy = { ...record, competitionId };
    if (COLLECTION_KEYS[collection] === 'id') {
      copy.id = createId();
      newIds[collection].set(record.id, copy.id);
    }
    for (const [field, targetCollection] of listLinks(collection)) {
      copy[field] = newIds[targetCollection].get(record[field]) ?? null;
    }
    return copy;
  };

  return mapCollections(collection =>
    data[collection].map(record => copyRecord(collection, record)),
  );
};

/** Returns the collections that the competition `duplicate` takes over from `sourceData`. */
export const copyRecordsForDuplicate = (sourceData, duplicate, createId) => {
  const context = { source: sourceData.competition, duplicate };
  const collections = mapCollections(collection => {
    const { duplicateRecord } = TABLES[collection];
    return duplicateRecord
      ? sourceData[collection].map(record => duplicateRecord(record, context))
      : [];
  });
  // The duplicate's own amounts were typed in its currency, so only the collections are rescaled.
  const data = { competition: pick(sourceData.competition, ['currency']), ...collections };
  return copyRecords(changeCurrency(data, duplicate.currency), duplicate.id, createId);
};
