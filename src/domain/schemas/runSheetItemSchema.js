import { object } from 'yup';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { createTextField, createTimeField, REQUIRED } from './fields';

export const runSheetItemSchema = object({
  time: createTimeField().required(REQUIRED),
  title: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  place: createTextField(),
  ownerName: createTextField(),
  note: createTextField(MAX_NOTE_LENGTH),
});
