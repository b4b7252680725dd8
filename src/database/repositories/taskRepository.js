import { taskSchema } from '../../domain/records/task';
import { appendRecords, deleteRecord, saveRecord, updateRecord, validateValues } from '../records';

const validateTask = values => validateValues(taskSchema, values);

export const addTasks = (connection, { competitionId, valuesList }) =>
  appendRecords(connection, 'tasks', competitionId, valuesList.map(validateTask));

/** Updates the task `id`, or appends an open one when `id` is undefined. Returns the id. */
export const saveTask = (connection, { competitionId, id, values }) =>
  saveRecord(connection, 'tasks', { competitionId, id }, validateTask(values));

export const setTaskDone = (connection, { competitionId, id, done }) =>
  updateRecord(
    connection,
    'tasks',
    { competitionId, id },
    { done, doneAt: done ? new Date().toISOString() : null },
  );

export const deleteTask = (connection, parameters) => deleteRecord(connection, 'tasks', parameters);
