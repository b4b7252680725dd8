import { object } from 'yup';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  createYenField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { MAX_RECORD_COUNT, MAX_TITLE_LENGTH, MAX_YEN } from '../rules/limits';

export const ACCOUNT_ENTRY_KINDS = ['expense', 'income'];

/** The amount of an entry is `unitYen` multiplied by `quantity`. */
export const accountEntrySchema = object({
  kind: createEnumField(ACCOUNT_ENTRY_KINDS),
  label: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  unitYen: createYenField().required(REQUIRED),
  quantity: createIntegerField(1, MAX_RECORD_COUNT)
    .required(REQUIRED)
    .default(1)
    .test(
      'amount',
      { code: 'amountTooLarge', parameters: { max: MAX_YEN } },
      (quantity, { parent }) =>
        Number.isNaN(parent.unitYen) || parent.unitYen * quantity <= MAX_YEN,
    ),
});
