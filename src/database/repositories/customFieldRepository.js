import {
  findFieldByName,
  getCustomValue,
  omitCustomValues,
} from '../../domain/participants/customValues';
import { customFieldSchema } from '../../domain/records/customField';
import RefusalError from '../../domain/rules/RefusalError';
import { createCustomFields } from '../customFieldRecords';
import { deleteRecord, requireRecord, updateRecord, validateValues } from '../records';
import { selectRecords, upsertRecords } from '../statements';

/** Updates the field `id`, or adds one when `id` is undefined. Returns the id. */
export const saveCustomField = (connection, { competitionId, id, values }) => {
  const field = validateValues(customFieldSchema, values);
  const sameNameField = findFieldByName(
    selectRecords(connection, 'customFields', { competitionId }),
    field.name,
  );
  if (sameNameField && sameNameField.id !== id) {
    throw new RefusalError('CUSTOM_FIELD_EXISTS', { name: sameNameField.name });
  }
  if (id === undefined) {
    return createCustomFields(connection, competitionId, [field])[0];
  }
  updateRecord(connection, 'customFields', { competitionId, id }, field);
  return id;
};

/** Removes everyone's value of the field `id`, and returns the field. */
export const clearCustomField = (connection, { competitionId, id }) => {
  const field = requireRecord(connection, 'customFields', { competitionId, id });
  const participants = selectRecords(connection, 'participants', { competitionId })
    .filter(participant => getCustomValue(participant, field) !== null)
    .map(participant => omitCustomValues(participant, [field.valueKey]));
  upsertRecords(connection, 'participants', participants);
  return field;
};

/** Deletes the field `id` with its values, and returns it. */
export const deleteCustomField = (connection, parameters) => {
  clearCustomField(connection, parameters);
  return deleteRecord(connection, 'customFields', parameters);
};
