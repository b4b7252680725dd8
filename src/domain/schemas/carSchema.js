import { object } from 'yup';
import { MAX_CAR_CAPACITY, MAX_NOTE_LENGTH } from '../limits';
import { createIntegerField, createTextField, createTimeField, REQUIRED } from './fields';

export const carSchema = object({
  // A car without a label is shown by its number, in the current language.
  label: createTextField(),
  driverParticipantId: createTextField(),
  capacity: createIntegerField(1, MAX_CAR_CAPACITY).required(REQUIRED).default(4),
  departPlace: createTextField(),
  departTime: createTimeField(),
  pickupNote: createTextField(MAX_NOTE_LENGTH),
});
