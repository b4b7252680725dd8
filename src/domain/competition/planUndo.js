// Calculates the records after an Undo. An "edit" is `{ table, key, record }`, where a null
// `record` is a deletion.
import { difference, groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import isEqual from 'fast-deep-equal';
import { indexBy } from '../../utils/collections';
import { listCarOccupantIds } from '../cars/carViews';
import { recalculateStarts } from '../groups/startTimes';
import { listUnknownValueKeys, omitCustomValues } from '../participants/customValues';
import { COLLECTION_KEYS, TABLES } from '../records/tables';
import { findRuleViolation } from '../rules/findRuleViolation';
import { listRecords, mapCollections } from './competitionData';

/**
 * A changed slot or seat is deleted and inserted again instead of updated, so that two people can
 * exchange slots without a duplicate in between.
 */
export const isAssignment = ({ table }) => table === 'groupMembers' || table === 'carPassengers';

/** When restoring `record` would break a rule: the record to try instead, or null. */
const FALLBACKS = {
  participants: ({ record }, { customFields }) =>
    omitCustomValues(record, listUnknownValueKeys(record, [...customFields.values()])),
  groups: ({ record }, { competitions }) =>
    recalculateStarts(
      { competition: competitions.get(record.competitionId), groups: [record] },
      { keepsTimes: true },
    )[0],
  groupMembers: ({ current }) => current,
  carPassengers: ({ current }) => current,
  cars: ({ record }) => ({ ...record, driverParticipantId: null }),
  // A payer who still exists has a newer payment, which is their total and so includes this one.
  payments: ({ record }, { participants }) =>
    participants.has(record.participantId) ? null : { ...record, participantId: null },
};

const indexRecords = data =>
  mapValues(TABLES, table => indexBy(listRecords(data, table.name), table.key));

const findRecord = (recordIndex, { table, key }) => recordIndex[table].get(key) ?? null;

/** An Undo is itself a write, so it never sets updatedAt back. */
const listChangedFields = ({ before, after }) =>
  Object.keys(before).filter(field => field !== 'updatedAt' && before[field] !== after?.[field]);

/** Returns `current` without `change`, or as it is when a later write has overwritten `change`. */
const revertRecord = (current, change) => {
  const { before, after } = change;
  if (before === null || after === null || isAssignment(change)) {
    return isEqual(current, after) ? before : current;
  }
  const fields = listChangedFields(change);
  const isOverwritten = field => ![before[field], after[field]].includes(current?.[field]);
  return fields.some(isOverwritten) ? current : { ...current, ...pick(before, fields) };
};

const isReverted = (record, change) =>
  change.before === null
    ? record === null
    : listChangedFields(change).every(field => record?.[field] === change.before[field]);

const listEdits = (data, changes) => {
  const recordIndex = indexRecords(data);
  return changes
    .map(change => {
      const current = findRecord(recordIndex, change);
      const record = revertRecord(current, change);
      return { table: change.table, key: change.key, current, record };
    })
    .filter(({ current, record }) => record !== current);
};

const listFallbackEdits = (data, restorations) => {
  const recordIndex = indexRecords(data);
  return restorations
    .filter(({ table, key }) => table in FALLBACKS && !recordIndex[table].has(key))
    .map(edit => ({ ...edit, record: FALLBACKS[edit.table](edit, recordIndex) }));
};

const applyEdits = (data, edits) => {
  const recordIndex = indexRecords(data);
  edits.forEach(({ table, key, record }) => recordIndex[table].set(key, record));
  return {
    competition: recordIndex.competitions.get(data.competition.id),
    ...mapCollections(collection => Array.from(recordIndex[collection].values()).filter(Boolean)),
  };
};

/** Applies `edits` in order, except those that break a rule, which it finds by bisection. */
const applyAllowedEdits = (data, edits) => {
  const editedData = applyEdits(data, edits);
  if (findRuleViolation(editedData) === null) {
    return editedData;
  }
  if (edits.length <= 1) {
    return data;
  }
  const middleIndex = Math.floor(edits.length / 2);
  const halfEditedData = applyAllowedEdits(data, edits.slice(0, middleIndex));
  return applyAllowedEdits(halfEditedData, edits.slice(middleIndex));
};

/** Applies as many of `edits` as the rules allow: the removals, then each table's restorations. */
const applyEditsByTable = (data, edits) => {
  const removals = edits
    .filter(edit => edit.record === null || isAssignment(edit))
    .map(edit => ({ ...edit, record: null }))
    .reverse();
  const restorationsByTable = groupBy(
    edits.filter(edit => edit.record !== null),
    edit => edit.table,
  );

  let nextData = applyAllowedEdits(data, removals);
  for (const restorations of Object.values(restorationsByTable)) {
    nextData = applyAllowedEdits(nextData, restorations);
    nextData = applyAllowedEdits(nextData, listFallbackEdits(nextData, restorations));
  }
  return nextData;
};

/** Someone whose lost seat `editedData` could not restore still needs one. */
const keepLostSeats = (editedData, data) => {
  const displacedIds = new Set(
    difference(
      data.participants.filter(person => person.hasLostSeat).map(({ id }) => id),
      listCarOccupantIds(editedData),
    ),
  );
  return {
    ...editedData,
    participants: editedData.participants.map(person =>
      displacedIds.has(person.id) && !person.travelsIndependently
        ? { ...person, hasLostSeat: true }
        : person,
    ),
  };
};

/** Moves each record whose restored sortOrder another record has taken to the end of its list. */
const resolveSortOrders = (records, currentRecords, keyField) => {
  const currentByKey = indexBy(currentRecords, keyField);
  const isRestored = record => record.sortOrder !== currentByKey.get(record[keyField])?.sortOrder;
  const takenSortOrders = new Set(
    records.filter(record => !isRestored(record)).map(record => record.sortOrder),
  );
  let nextSortOrder = Math.max(...records.map(record => record.sortOrder ?? 0)) + 1;
  return records.map(record =>
    isRestored(record) && takenSortOrders.has(record.sortOrder)
      ? { ...record, sortOrder: nextSortOrder++ }
      : record,
  );
};

/**
 * Returns `nextData`, which is competition `data` without the `changes` (see listChanges) of one
 * earlier write. Later writes take precedence: a change stays when one has overwritten it, or when
 * reverting it would break a rule, such as a later record's link. `isComplete` is then false.
 */
export const planUndo = (data, changes) => {
  const edits = listEdits(data, changes);
  const fullyEditedData = applyEdits(data, edits);
  const editedData =
    findRuleViolation(fullyEditedData) === null
      ? fullyEditedData
      : keepLostSeats(applyEditsByTable(data, edits), data);

  const recordIndex = indexRecords(editedData);
  return {
    nextData: {
      competition: editedData.competition,
      ...mapCollections(collection =>
        resolveSortOrders(editedData[collection], data[collection], COLLECTION_KEYS[collection]),
      ),
    },
    isComplete: changes.every(change => isReverted(findRecord(recordIndex, change), change)),
  };
};
