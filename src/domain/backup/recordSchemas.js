// A stored record is the fields of its form, plus the fields that the repository sets.
import isEqual from 'fast-deep-equal';
import { object } from 'yup';
import { createBooleanField, createIntegerField, createTextField } from '../fields/fieldSchemas';
import { GROUP_CAPACITY, MAX_RECORD_COUNT } from '../rules/limits';
import { accountEntrySchema } from '../schemas/accountEntrySchema';
import { carSchema } from '../schemas/carSchema';
import { competitionSchema } from '../schemas/competitionSchema';
import { groupSchema } from '../schemas/groupSchema';
import { messageTemplateSchema } from '../schemas/messageTemplateSchema';
import { pairRuleSchema } from '../schemas/pairRuleSchema';
import { participantSchema } from '../schemas/participantSchema';
import {
  broughtForwardSchema,
  participantReceptionSchema,
  paymentSchema,
} from '../schemas/paymentSchema';
import { prizeSchema } from '../schemas/prizeSchema';
import { runSheetItemSchema } from '../schemas/runSheetItemSchema';
import { sentSnapshotContentSchema } from '../schemas/sentSnapshotSchema';
import { taskSchema } from '../schemas/taskSchema';

const MAX_SORT_ORDER = 2 ** 31;

// The text is stored as it is, so it must be valid without the schema's defaults and conversions.
const isSnapshotJson = text => {
  try {
    const content = JSON.parse(text);
    return isEqual(sentSnapshotContentSchema.validateSync(content), content);
  } catch {
    return false;
  }
};

const id = createTextField().required();
const optionalNumber = createIntegerField(1, MAX_RECORD_COUNT);
const number = optionalNumber.required();
const sortOrder = createIntegerField(0, MAX_SORT_ORDER).required();
const timestamp = createTextField()
  .datetime()
  .test('timestamp', text => text === null || !Number.isNaN(Date.parse(text)));

/** The schema of each table's rows. A file leaves out competitionId, which its nesting implies. */
export const RECORD_SCHEMAS = {
  competitions: competitionSchema.concat(broughtForwardSchema).shape({
    id,
    originId: id,
    createdAt: timestamp.required(),
    updatedAt: timestamp.required(),
  }),
  participants: participantSchema.concat(participantReceptionSchema).shape({
    id,
    personId: id,
    vacatedGroupNumber: optionalNumber,
    vacatedCarNumber: optionalNumber,
    sortOrder,
  }),
  groups: groupSchema.shape({ id, number, isStartTimeOverridden: createBooleanField() }),
  groupMembers: object({
    participantId: id,
    groupId: id,
    slot: createIntegerField(1, GROUP_CAPACITY).required(),
    isLocked: createBooleanField(),
  }),
  pairRules: pairRuleSchema.shape({ id, sortOrder }),
  cars: carSchema.shape({ id, number }),
  carPassengers: object({ participantId: id, carId: id, sortOrder }),
  prizes: prizeSchema.shape({ id, sortOrder }),
  runSheetItems: runSheetItemSchema.shape({ id, sortOrder }),
  tasks: taskSchema.shape({ id, done: createBooleanField(), doneAt: timestamp, sortOrder }),
  messageTemplates: messageTemplateSchema.shape({ id }),
  sentSnapshots: object({
    content: createTextField(Infinity).required().test('snapshot', isSnapshotJson),
    sentAt: timestamp.required(),
  }),
  payments: paymentSchema.shape({ id, sortOrder }),
  accountEntries: accountEntrySchema.shape({ id, sortOrder }),
};
