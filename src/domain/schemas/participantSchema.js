import { object } from 'yup';
import {
  createBooleanField,
  createEmailField,
  createEnumField,
  createHandicapField,
  createTextField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { MAX_NOTE_LENGTH, MAX_PERSON_NAME_LENGTH } from '../rules/limits';

const ATTENDANCE_STATUSES = ['undecided', 'attending', 'declined'];

export const participantSchema = object({
  name: createTextField(MAX_PERSON_NAME_LENGTH).required(REQUIRED),
  reading: createTextField(),
  phone: createTextField(),
  email: createEmailField(),
  handicap: createHandicapField(),
  attendance: createEnumField(ATTENDANCE_STATUSES),
  needsPickup: createBooleanField(),
  pickupArea: createTextField(),
  travelsIndependently: createBooleanField(),
  note: createTextField(MAX_NOTE_LENGTH),
});
