import { object } from 'yup';
import { MAX_TASK_TITLE_LENGTH } from '../limits';
import { createDateField, createTextField, REQUIRED } from './fields';

export const taskSchema = object({
  title: createTextField(MAX_TASK_TITLE_LENGTH).required(REQUIRED),
  dueDate: createDateField(),
});
