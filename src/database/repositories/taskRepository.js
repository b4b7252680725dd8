import { generatedTaskSchema, taskSchema } from '../../domain/records/task';
import {
  appendRecords,
  deleteRecord,
  requireRecord,
  saveRecord,
  updateRecord,
  validateValues,
} from '../records';

const validateGeneratedTask = values => validateValues(generatedTaskSchema, values);

export const addTasks = (connection, { competitionId, valuesList }) =>
  appendRecords(connection, 'tasks', competitionId, valuesList.map(validateGeneratedTask));

/** Updates the task `id`, or appends an open one when `id` is undefined. Returns the id. */
export const saveTask = (connection, { competitionId, id, values }) => {
  const filter = { competitionId, id };
  const task = validateValues(taskSchema, values);
  const hasNewDueDate =
    id !== undefined && requireRecord(connection, 'tasks', filter).dueDate !== task.dueDate;
  return saveRecord(
    connection,
    'tasks',
    filter,
    hasNewDueDate ? { ...task, dueDayOffset: null } : task,
  );
};

export const setTaskDone = (connection, { competitionId, id, done }) =>
  updateRecord(
    connection,
    'tasks',
    { competitionId, id },
    { done, doneAt: done ? new Date().toISOString() : null },
  );

export const deleteTask = (connection, parameters) => deleteRecord(connection, 'tasks', parameters);
