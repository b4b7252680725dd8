import { object } from 'yup';
import { createDateField, createTextField, REQUIRED } from '../fields/fieldSchemas';
import { MAX_TASK_TITLE_LENGTH } from '../rules/limits';

export const taskSchema = object({
  title: createTextField(MAX_TASK_TITLE_LENGTH).required(REQUIRED),
  dueDate: createDateField(),
});
