import { object } from 'yup';
import { MAX_RECORD_COUNT, MAX_TITLE_LENGTH } from '../limits';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  createYenField,
  REQUIRED,
} from './fields';

export const ACCOUNT_ENTRY_KINDS = ['expense', 'income'];

/** The amount of an entry is `unitYen` multiplied by `quantity`. */
export const accountEntrySchema = object({
  kind: createEnumField(ACCOUNT_ENTRY_KINDS),
  label: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  unitYen: createYenField().required(REQUIRED),
  quantity: createIntegerField(1, MAX_RECORD_COUNT).required(REQUIRED).default(1),
});
