// Steps on custom fields that more than one repository uses.
import { uniq, uniqBy } from 'es-toolkit/array';
import { v4 as createId } from 'uuid';
import { findFieldByName } from '../domain/participants/customValues';
import { customFieldSchema, VALUE_KEY_LENGTH } from '../domain/records/customField';
import { MAX_CUSTOM_FIELD_COUNT } from '../domain/rules/limits';
import RefusalError from '../domain/rules/RefusalError';
import { toSearchKey } from '../utils/text';
import { appendRecords, validateValues } from './records';
import { countRecords, selectRecords } from './statements';

/** Creates a custom field for each item of `valuesList`, and returns the ids. */
export const createCustomFields = (connection, competitionId, valuesList) => {
  const fieldCount = countRecords(connection, 'customFields', { competitionId });
  if (fieldCount + valuesList.length > MAX_CUSTOM_FIELD_COUNT) {
    throw new RefusalError('TOO_MANY_CUSTOM_FIELDS', { max: MAX_CUSTOM_FIELD_COUNT });
  }
  return appendRecords(
    connection,
    'customFields',
    competitionId,
    valuesList.map(values => ({
      ...validateValues(customFieldSchema, values),
      // Random, so that an Undo cannot restore a deleted field's values into a newer field.
      valueKey: createId().slice(-VALUE_KEY_LENGTH),
    })),
  );
};

/**
 * Creates the fields that the competition lacks among `requiredNames`, and among `optionalNames` as
 * far as the limit allows. Returns all of its fields.
 */
export const ensureCustomFields = (connection, competitionId, { requiredNames, optionalNames }) => {
  const fields = selectRecords(connection, 'customFields', { competitionId });
  const freeCount = MAX_CUSTOM_FIELD_COUNT - fields.length;
  const newNames = uniqBy(uniq([...requiredNames, ...optionalNames]), toSearchKey)
    .filter(name => !findFieldByName(fields, name))
    .filter((name, index) => index < freeCount || requiredNames.includes(name));
  if (newNames.length === 0) {
    return fields;
  }
  createCustomFields(
    connection,
    competitionId,
    newNames.map(name => ({ name })),
  );
  return selectRecords(connection, 'customFields', { competitionId });
};
