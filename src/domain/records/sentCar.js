// The parts of sentSnapshotContentSchema that describe cars.
import { createBooleanField, recordNumberField, REQUIRED } from '../fields/fieldSchemas';
import { carSchema } from './car';
import { stopSchema } from './carPassenger';

export const SENT_CAR_FIELDS = ['label', 'departPlace', 'departTime', 'pickupNote'];

export const sentCarSchema = carSchema
  .pick(SENT_CAR_FIELDS)
  .shape({ number: recordNumberField.required(REQUIRED) });

/** The fields of a snapshot's player that describe their ride. */
export const sentRideSchema = stopSchema.shape({
  carNumber: recordNumberField,
  isDriver: createBooleanField(),
});
