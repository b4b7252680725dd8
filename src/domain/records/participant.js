import { object } from 'yup';
import { createAmountField } from '../fields/amountField';
import {
  createBooleanField,
  createEmailField,
  createEnumField,
  createHandicapField,
  createTextField,
  idField,
  recordNumberField,
  REQUIRED,
  sortOrderField,
} from '../fields/fieldSchemas';
import { MAX_NOTE_LENGTH, MAX_PERSON_NAME_LENGTH } from '../rules/limits';
import { customValuesField } from './customField';

const ATTENDANCE_STATUSES = ['undecided', 'attending', 'declined'];

/** What an attending person joins. */
export const PARTICIPATIONS = ['golf_and_party', 'golf_only', 'party_only'];

const personSchema = object({
  name: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
  reading: createTextField(),
  phone: createTextField(),
  email: createEmailField(),
  handicap: createHandicapField(),
  needsPickup: createBooleanField(),
  pickupArea: createTextField(),
  travelsIndependently: createBooleanField(),
  note: createTextField(MAX_NOTE_LENGTH),
});

/** The fields that follow a person from one competition to the next. */
export const PERSON_FIELDS = Object.keys(personSchema.fields);

export const participantSchema = personSchema.shape({
  attendance: createEnumField(ATTENDANCE_STATUSES),
  participation: createEnumField(PARTICIPATIONS),
});

export const participantTable = {
  name: 'participants',
  key: 'id',
  order: ['sortOrder'],
  schema: participantSchema.shape({
    id: idField,
    personId: idField,
    // Null means the competition's fee.
    feeAmount: createAmountField(),
    hasArrived: createBooleanField(),
    // Set when a change to their car unseats the participant, until they have a ride again.
    hasLostSeat: createBooleanField(),
    // Null unless the participant is on the waiting list. The numbers can have gaps.
    waitingOrder: sortOrderField.nullable(),
    customValues: customValuesField,
    vacatedGroupNumber: recordNumberField,
    vacatedCarNumber: recordNumberField,
    sortOrder: sortOrderField,
  }),
  uniqueKeys: [['personId']],
  duplicateRecord: (participant, { shouldKeepOwnFees }) => ({
    ...participant,
    feeAmount: shouldKeepOwnFees ? participant.feeAmount : null,
    attendance: 'undecided',
    participation: 'golf_and_party',
    waitingOrder: null,
    hasArrived: false,
    hasLostSeat: false,
    vacatedGroupNumber: null,
    vacatedCarNumber: null,
  }),
};
