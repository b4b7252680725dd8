import { object } from 'yup';
import { addDaysToDate, countDaysBetween } from '../../utils/dateTime';
import {
  createBooleanField,
  createDateField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
  timestampField,
} from '../fields/fieldSchemas';
import { MAX_TASK_TITLE_LENGTH } from '../rules/limits';

export const taskSchema = object({
  title: createTextField(MAX_TASK_TITLE_LENGTH).required(REQUIRED),
  dueDate: createDateField(),
});

export const taskTable = {
  name: 'tasks',
  key: 'id',
  order: ['sortOrder'],
  schema: taskSchema.shape({
    id: idField,
    done: createBooleanField(),
    doneAt: timestampField,
    sortOrder: sortOrderField,
  }),
  duplicateRecord: (task, { source, duplicate }) => ({
    ...task,
    done: false,
    doneAt: null,
    dueDate:
      task.dueDate && addDaysToDate(task.dueDate, countDaysBetween(source.date, duplicate.date)),
  }),
};
