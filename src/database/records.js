// Steps that the repositories share: existence, the record limit, ids and sort order.
import { v4 as createId } from 'uuid';
import { mapCollections } from '../domain/competition/competitionData';
import { MAX_RECORD_COUNT } from '../domain/rules/limits';
import RefusalError from '../domain/rules/RefusalError';
import {
  countRecords,
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
} from './statements';

/** Returns `values` as `schema` casts them, with its defaults and without unknown fields. */
export const validateValues = (schema, values) =>
  schema.validateSync(values, { stripUnknown: true });

export const requireRecord = (connection, table, filter) => {
  const [record] = selectRecords(connection, table, filter);
  if (!record) {
    throw new RefusalError('RECORD_NOT_FOUND', { table });
  }
  return record;
};

/** Returns the records `ids` of a competition, and refuses an id that it does not have. */
export const requireRecords = (connection, table, competitionId, ids) => {
  const records = selectRecords(connection, table, { competitionId, id: ids });
  if (records.length < new Set(ids).size) {
    throw new RefusalError('RECORD_NOT_FOUND', { table });
  }
  return records;
};

export const requireCompetition = (connection, competitionId) =>
  requireRecord(connection, 'competitions', { id: competitionId });

export const selectCollections = (connection, competitionId) =>
  mapCollections(collection => selectRecords(connection, collection, { competitionId }));

export const requireCompetitionData = (connection, competitionId) => ({
  competition: requireCompetition(connection, competitionId),
  ...selectCollections(connection, competitionId),
});

export const assertRecordLimit = (connection, table, competitionId, addedCount) => {
  if (countRecords(connection, table, { competitionId }) + addedCount > MAX_RECORD_COUNT) {
    throw new RefusalError('TOO_MANY_RECORDS', { max: MAX_RECORD_COUNT });
  }
};

export const getNextSortOrder = (connection, table, competitionId) => {
  const [{ sortOrder }] = connection.executeSql(
    `SELECT coalesce(max(sortOrder), 0) + 1 AS sortOrder FROM ${table} WHERE competitionId = ?`,
    [competitionId],
  );
  return sortOrder;
};

/** Creates one record for each entry of `valuesList`, after the existing ones. Returns the ids. */
export const appendRecords = (connection, table, competitionId, valuesList) => {
  assertRecordLimit(connection, table, competitionId, valuesList.length);
  const firstSortOrder = getNextSortOrder(connection, table, competitionId);
  const records = valuesList.map((values, index) => ({
    ...values,
    id: createId(),
    competitionId,
    sortOrder: firstSortOrder + index,
  }));
  insertRecords(connection, table, records);
  return records.map(record => record.id);
};

export const updateRecord = (connection, table, { competitionId, id }, values) => {
  requireRecord(connection, table, { competitionId, id });
  updateRecords(connection, table, { id }, values);
};

/** Updates the record `id`, or appends a record when `id` is undefined. Returns the id. */
export const saveRecord = (connection, table, { competitionId, id }, values) => {
  if (id === undefined) {
    return appendRecords(connection, table, competitionId, [values])[0];
  }
  updateRecord(connection, table, { competitionId, id }, values);
  return id;
};

/** Deletes the record `id` of a competition, and returns it. */
export const deleteRecord = (connection, table, { competitionId, id }) => {
  const record = requireRecord(connection, table, { competitionId, id });
  deleteRecords(connection, table, { id });
  return record;
};
