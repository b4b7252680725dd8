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

const toComparableData = data => {
  let nextId = 0;
  const copy = copyWithNewIds(data, () => nextId++);
  return { ...copy, competition: { ...copy.competition, updatedAt: null } };
};

/** Whether two competitions are equal in everything except their ids and updatedAt. */
export const hasSameContent = (firstData, secondData) =>
  listChanges(toComparableData(firstData), toComparableData(secondData)).length === 0;
