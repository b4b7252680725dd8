import { pick } from 'es-toolkit/object';
import { object } from 'yup';
import { mapCollections } from '../competition/competitionData';
import { createDateField } from '../fields/fieldSchemas';
import { RECORD_SCHEMAS } from '../records/tables';
import RefusalError from '../rules/RefusalError';
import { upgradeCompetition } from './migrations/backupMigrations';

const headerSchema = object({ createdOn: createDateField().required() });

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

/**
 * Returns the parsed JSON `file` in the current format, as the record schemas cast it, without
 * unknown fields.
 */
export const validateFields = file => ({
  ...validateRecord(headerSchema, file, ''),
  competitions: validateArray(file.competitions, 'competitions', (data, pathPrefix) => {
    if (!data?.competition) {
      throw new RefusalError('BACKUP_INVALID_VALUE', { path: `${pathPrefix}competition` });
    }
    return validateCompetition(upgradeCompetition(data, file.version), pathPrefix);
  }),
});
