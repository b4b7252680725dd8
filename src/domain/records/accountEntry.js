import { object } from 'yup';
import { DEFAULT_CURRENCY, formatDecimal } from '../../utils/currencies';
import { createAmountField } from '../fields/amountField';
import {
  createEnumField,
  createIntegerField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_AMOUNT, MAX_RECORD_COUNT, MAX_TITLE_LENGTH } from '../rules/limits';

export const ACCOUNT_ENTRY_KINDS = ['expense', 'income'];

/** The amount of an entry is `unitAmount` multiplied by `quantity`. */
export const accountEntrySchema = object({
  kind: createEnumField(ACCOUNT_ENTRY_KINDS),
  label: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  unitAmount: createAmountField().required(REQUIRED),
  quantity: createIntegerField(1, MAX_RECORD_COUNT)
    .required(REQUIRED)
    .default(1)
    .test('amount', (quantity, { parent, options, createError }) => {
      const max = formatDecimal(MAX_AMOUNT, options.context?.currency ?? DEFAULT_CURRENCY);
      const isTooLarge = parent.unitAmount * quantity > MAX_AMOUNT;
      return (
        !isTooLarge || createError({ message: { code: 'amountTooLarge', parameters: { max } } })
      );
    }),
});

export const accountEntryTable = {
  name: 'accountEntries',
  key: 'id',
  order: ['sortOrder'],
  schema: accountEntrySchema.shape({ id: idField, sortOrder: sortOrderField }),
};
