import { object } from 'yup';
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createIntegerField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
  timestampField,
} from '../fields/fieldSchemas';
import { MAX_TASK_TITLE_LENGTH } from '../rules/limits';
import { rescheduleTask, STARTER_KEYS } from '../schedule/tasks';

/** More than the days between any two dates with four-digit years. */
const MAX_DAY_OFFSET = 10000 * 366;

export const taskSchema = object({
  title: createTextField(MAX_TASK_TITLE_LENGTH).required(REQUIRED),
  dueDate: createDateField(),
});

/** taskSchema with the fields of a task that the app has titled or dated. */
export const generatedTaskSchema = taskSchema.shape({
  starterKey: createEnumField(STARTER_KEYS).nullable().default(null),
  // The intended days from the competition's date. Null when the organiser chose the due date.
  dueDayOffset: createIntegerField(-MAX_DAY_OFFSET, MAX_DAY_OFFSET),
});

export const taskTable = {
  name: 'tasks',
  key: 'id',
  order: ['sortOrder'],
  schema: generatedTaskSchema.shape({
    id: idField,
    done: createBooleanField(),
    doneAt: timestampField,
    sortOrder: sortOrderField,
  }),
  duplicateRecord: (task, { source, duplicate, today }) => ({
    ...rescheduleTask(task, { previousDate: source.date, nextDate: duplicate.date, today }),
    done: false,
    doneAt: null,
  }),
};
