import { object } from 'yup';
import {
  createDateField,
  createEnumField,
  createIntegerField,
  createTextField,
  createTimeField,
  createYenField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { MAX_NOTE_LENGTH, MAX_TEE_INTERVAL_MIN, MAX_TITLE_LENGTH } from '../rules/limits';

export const START_FORMATS = ['one_tee', 'out_in', 'shotgun'];

export const competitionSchema = object({
  name: createTextField(MAX_TITLE_LENGTH).required(REQUIRED),
  date: createDateField().required(REQUIRED),
  courseName: createTextField(),
  courseAddress: createTextField(),
  meetTime: createTimeField(),
  firstTeeTime: createTimeField(),
  teeIntervalMin: createIntegerField(1, MAX_TEE_INTERVAL_MIN).required(REQUIRED).default(8),
  startFormat: createEnumField(START_FORMATS),
  feeYen: createYenField(),
  notes: createTextField(MAX_NOTE_LENGTH),
  replyDeadline: createDateField(),
  organizerName: createTextField(),
  organizerContact: createTextField(),
});
