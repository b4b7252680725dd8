import isEqual from 'fast-deep-equal';
import { COLLECTION_KEYS, listChanges, mapCollections } from '../competition/competitionData';
import { listLinks } from '../recordLinks';

/**
 * Returns `data` with an id from `createId` for the competition and for each record. originId and
 * every personId stay, so pairing history sees the same event and the same people.
 */
export const copyWithNewIds = (data, createId) => {
  const competitionId = createId();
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

  return {
    competition: { ...data.competition, id: competitionId },
    ...mapCollections(collection => data[collection].map(record => copyRecord(collection, record))),
  };
};

const toComparableData = data => {
  let nextId = 0;
  const copy = copyWithNewIds(data, () => nextId++);
  return { ...copy, competition: { ...copy.competition, updatedAt: null } };
};

/** Whether two competitions are equal in everything except their ids and updatedAt. */
export const hasSameContent = (firstData, secondData) => {
  const first = toComparableData(firstData);
  const second = toComparableData(secondData);
  return isEqual(first.competition, second.competition) && listChanges(first, second).length === 0;
};
