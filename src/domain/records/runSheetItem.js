import { object } from 'yup';
import {
  createTextField,
  createTimeField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../rules/limits';

export const runSheetItemSchema = object({
  time: createTimeField().required(REQUIRED),
  title: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  place: createTextField(),
  ownerName: createTextField(),
  note: createTextField(MAX_NOTE_LENGTH),
});

export const runSheetItemTable = {
  name: 'runSheetItems',
  key: 'id',
  order: ['time', 'sortOrder'],
  schema: runSheetItemSchema.shape({ id: idField, sortOrder: sortOrderField }),
  duplicateRecord: item => item,
};
