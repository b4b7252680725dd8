import { pick } from 'es-toolkit/object/pick';
import { mixed, object } from 'yup';
import { mapCollections } from '../competition/competitionData';
import { createDateField } from '../fields/fieldSchemas';
import { RECORD_SCHEMAS } from '../records/tables';
import RefusalError from '../rules/RefusalError';
import { upgradeCompetition } from './migrations/backupMigrations';

const headerSchema = object({
  createdOn: createDateField().required(),
  competitions: mixed(Array.isArray).required(),
});

const validateRecord = (schema, record, pathPrefix) => {
  // Not stripUnknown: with it, yup throws a TypeError for a field named "constructor".
  const values = pick(record ?? {}, Object.keys(schema.fields));
  try {
    return schema.validateSync(values);
  } catch (error) {
    throw new RefusalError('BACKUP_INVALID_VALUE', { path: pathPrefix + (error.path ?? '') });
  }
};

const validateArray = (items, path, validateItem) => {
  if (!Array.isArray(items)) {
    throw new RefusalError('BACKUP_INVALID_VALUE', { path });
  }
  return items.map((item, index) => validateItem(item, `${path}[${index}].`));
};

const validateCompetition = (data, pathPrefix) => ({
  competition: validateRecord(
    RECORD_SCHEMAS.competitions,
    data.competition,
    `${pathPrefix}competition.`,
  ),
  ...mapCollections(collection =>
    validateArray(data[collection], pathPrefix + collection, (record, recordPrefix) =>
      validateRecord(RECORD_SCHEMAS[collection], record, recordPrefix),
    ),
  ),
});

/** Validates the parsed JSON `file`, except the entries of its `competitions`. */
export const validateHeader = file => validateRecord(headerSchema, file, '');

/**
 * Returns `entry`, the competition at `index` of a file in format `version`, in the current format,
 * as the record schemas cast it, without unknown fields.
 */
export const validateEntry = (entry, index, version) => {
  const pathPrefix = `competitions[${index}].`;
  if (!entry?.competition) {
    throw new RefusalError('BACKUP_INVALID_VALUE', { path: `${pathPrefix}competition` });
  }
  return validateCompetition(upgradeCompetition(entry, version), pathPrefix);
};
