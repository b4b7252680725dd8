import { object } from 'yup';
import {
  createBooleanField,
  createEnumField,
  createTextField,
  idField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_CUSTOM_FIELD_NAME_LENGTH } from '../rules/limits';

export const VALUE_KEY_LENGTH = 8;

export const customFieldSchema = object({
  name: createTextField(MAX_CUSTOM_FIELD_NAME_LENGTH).required(REQUIRED),
  // Where the values appear. They are private until the organiser chooses.
  isShownOnRows: createBooleanField(),
  isOnPlayerList: createBooleanField(),
  isOnPairingSheet: createBooleanField(),
  isOnCheckInList: createBooleanField(),
});

/** What Arrange does with the players who have the same value. */
export const customFieldGroupingSchema = object({
  groupingRule: createEnumField(['none', 'together', 'spread']),
});

export const customValueField = createTextField();

const isCustomValuesJson = text => {
  try {
    const values = Object.values(JSON.parse(text));
    return (
      values.length > 0 &&
      values.every(value => value !== null && customValueField.validateSync(value) === value)
    );
  } catch {
    return false;
  }
};

/**
 * One participant's values, as a JSON object by `valueKey`, or null for none. One text column keeps
 * the number of records and columns that a reload reads independent of the number of fields.
 */
export const customValuesField = createTextField(Infinity).test(
  'customValues',
  text => text === null || isCustomValuesJson(text),
);

export const customFieldTable = {
  name: 'customFields',
  key: 'id',
  order: ['sortOrder'],
  schema: customFieldSchema.shape({
    ...customFieldGroupingSchema.fields,
    id: idField,
    // Unlike `id`, it stays the same in a copy, so `participants.customValues` is copied unchanged.
    valueKey: createTextField(VALUE_KEY_LENGTH).required(),
    sortOrder: sortOrderField,
  }),
  uniqueKeys: [['valueKey']],
  duplicateRecord: field => field,
};
