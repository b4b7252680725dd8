import isEqual from 'fast-deep-equal';
import { array, object } from 'yup';
import {
  createEnumField,
  createTextField,
  recordNumberField,
  REQUIRED,
  timestampField,
} from '../fields/fieldSchemas';
import { MAX_PERSON_NAME_LENGTH, MAX_RECORD_COUNT } from '../rules/limits';
import { competitionSchema } from './competition';
import { groupSchema } from './group';
import { PARTICIPATIONS } from './participant';
import { sentCarSchema, sentRideSchema } from './sentCar';

/** The fields of a competition whose change concerns everyone attending. */
export const SENT_DETAIL_FIELDS = [
  'date',
  'courseName',
  'courseAddress',
  'meetTime',
  'firstTeeTime',
  'feeAmount',
  'golfOnlyFeeAmount',
  'partyOnlyFeeAmount',
  'organizerContact',
  'notes',
];

const createListField = itemSchema => array(itemSchema).max(MAX_RECORD_COUNT).required(REQUIRED);

/**
 * The stored format of `sentSnapshots.content`, after JSON.parse: the details, the attending players,
 * and the groups and cars that had people in them. It holds no record id, so a backup copies it
 * unchanged.
 */
export const sentSnapshotContentSchema = object({
  details: competitionSchema.pick([...SENT_DETAIL_FIELDS, 'currency']),
  players: createListField(
    object({
      personId: createTextField().required(REQUIRED),
      name: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
      participation: createEnumField(PARTICIPATIONS),
      groupNumber: recordNumberField,
      ...sentRideSchema.fields,
    }),
  ),
  groups: createListField(
    groupSchema.shape({
      number: recordNumberField.required(REQUIRED),
      holeLabel: createTextField(),
    }),
  ),
  cars: createListField(sentCarSchema),
});

// The text is stored as it is, so it must be valid without the schema's defaults and conversions.
const isSnapshotJson = text => {
  try {
    const content = JSON.parse(text);
    return isEqual(sentSnapshotContentSchema.validateSync(content), content);
  } catch {
    return false;
  }
};

export const sentSnapshotTable = {
  name: 'sentSnapshots',
  key: 'competitionId',
  order: ['sentAt'],
  schema: object({
    content: createTextField(Infinity).required().test('snapshot', isSnapshotJson),
    sentAt: timestampField.required(),
  }),
};
