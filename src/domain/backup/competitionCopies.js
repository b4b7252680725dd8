import { partition, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';
import { listChanges } from '../competition/competitionData';
import { copyRecords } from '../competition/copyRecords';

/**
 * Returns `data` with an id from `createId` for the competition and for each record. originId
 * stays, so pairing history sees the same event.
 */
export const copyWithNewIds = (data, createId) => {
  const id = createId();
  return { competition: { ...data.competition, id }, ...copyRecords(data, id, () => createId()) };
};

// A participant is identified by personId, so that a deleted one does not change the links to the
// ones after it.
const toComparableData = data => ({
  competition: { ...data.competition, id: null, updatedAt: null },
  ...copyRecords(data, null, (record, index) => record.personId ?? index),
});

const listDifferentFields = ({ before, after }) =>
  Object.keys(before).filter(field => before[field] !== after[field]);

/**
 * Returns the competition's own `fields` and the `collections` in which two versions of it differ,
 * or null when only their ids and updatedAt do.
 */
export const findDifferences = (firstData, secondData) => {
  const changes = listChanges(toComparableData(firstData), toComparableData(secondData));
  if (changes.length === 0) {
    return null;
  }
  const [competitionChanges, recordChanges] = partition(
    changes,
    change => change.table === 'competitions',
  );
  return {
    fields: competitionChanges.flatMap(listDifferentFields),
    collections: uniq(recordChanges.map(change => change.table)),
  };
};

/** Returns the values by which the organiser tells one version of a competition from another. */
export const summarizeVersion = ({ competition, participants, groups, cars }) => ({
  ...pick(competition, ['id', 'name', 'date']),
  participantCount: participants.length,
  groupCount: groups.length,
  carCount: cars.length,
});
