import isEqual from 'fast-deep-equal';
import { array, object } from 'yup';
import {
  createBooleanField,
  createEnumField,
  createTextField,
  idField,
  recordNumberField,
  REQUIRED,
  sortOrderField,
  timestampField,
} from '../fields/fieldSchemas';
import { MAX_PERSON_NAME_LENGTH, MAX_RECORD_COUNT } from '../rules/limits';
import { competitionSchema } from './competition';
import { groupSchema } from './group';
import { OPTIONAL_SECTIONS } from './hiddenSection';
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

/** The signature, with the organiser's contact, ends every message. */
export const SENT_SECTIONS = [...OPTIONAL_SECTIONS, 'signature'];

/** The messages of which a version is kept. */
export const TRACKED_MESSAGE_TYPES = ['final_details', 'change_notice', 'personal_details'];

const createListField = itemSchema => array(itemSchema).max(MAX_RECORD_COUNT).required(REQUIRED);

/**
 * The stored format of `sentSnapshots.content`, after JSON.parse: the details, the attending players,
 * and the groups and cars that had people in them. It holds no record id, so a backup copies it
 * unchanged. Only its `sections` were in the message, which did not go to the people `newcomerIds`.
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
  sections: createListField(createEnumField(SENT_SECTIONS)),
  newcomerIds: createListField(idField),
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

/** One version of a message that left the app. It is unconfirmed until it is marked as sent. */
export const sentSnapshotTable = {
  name: 'sentSnapshots',
  key: 'id',
  order: ['sortOrder'],
  schema: object({
    id: idField,
    messageType: createEnumField(TRACKED_MESSAGE_TYPES),
    recipientPersonId: createTextField().test(
      'recipient',
      (personId, { parent }) => (personId !== null) === (parent.messageType === 'personal_details'),
    ),
    channel: createTextField()
      .oneOf(['copy', 'share', 'mail'])
      .when('isConfirmed', { is: false, then: field => field.required() }),
    isConfirmed: createBooleanField(),
    sortOrder: sortOrderField,
    content: createTextField(Infinity).required().test('snapshot', isSnapshotJson),
    sentAt: timestampField.required(),
  }),
};
