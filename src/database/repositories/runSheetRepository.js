import { runSheetItemSchema } from '../../domain/records/runSheetItem';
import { appendRecords, deleteRecord, saveRecord, validateValues } from '../records';

const validateItem = values => validateValues(runSheetItemSchema, values);

export const addRunSheetItems = (connection, { competitionId, valuesList }) =>
  appendRecords(connection, 'runSheetItems', competitionId, valuesList.map(validateItem));

/** Updates the item `id`, or appends one when `id` is undefined. Returns the id. */
export const saveRunSheetItem = (connection, { competitionId, id, values }) =>
  saveRecord(connection, 'runSheetItems', { competitionId, id }, validateItem(values));

export const deleteRunSheetItem = (connection, parameters) =>
  deleteRecord(connection, 'runSheetItems', parameters);
