import { object } from 'yup';
import { createAmountField } from '../fields/amountField';
import {
  createBooleanField,
  createIntegerField,
  createTextField,
  createTimeField,
  idField,
  recordNumberField,
  REQUIRED,
} from '../fields/fieldSchemas';
import { MAX_CAR_CAPACITY, MAX_NOTE_LENGTH } from '../rules/limits';

export const carSchema = object({
  // A car without a label is shown by its number, in the current language.
  label: createTextField(),
  driverParticipantId: createTextField(),
  capacity: createIntegerField(1, MAX_CAR_CAPACITY).required(REQUIRED).default(4),
  departPlace: createTextField(),
  departTime: createTimeField(),
  pickupNote: createTextField(MAX_NOTE_LENGTH),
  // The occupants settle these among themselves, outside the competition's accounts.
  fuelAmount: createAmountField(),
  tollAmount: createAmountField(),
  isDriverSharingCosts: createBooleanField(),
});

/** carSchema for a car with `passengers`. One who is chosen as the driver frees a seat. */
export const createOccupiedCarSchema = passengers =>
  carSchema.shape({
    capacity: carSchema.fields.capacity.test('occupancy', (capacity, { parent, createError }) => {
      const min = passengers.filter(({ id }) => id !== parent.driverParticipantId).length + 1;
      // A capacity below 1 gets the field's own range message.
      const isBelowOccupancy = capacity >= 1 && capacity < min;
      return (
        !isBelowOccupancy ||
        createError({ message: { code: 'capacityBelowOccupancy', parameters: { min } } })
      );
    }),
  });

export const carTable = {
  name: 'cars',
  key: 'id',
  order: ['number'],
  schema: carSchema.shape({ id: idField, number: recordNumberField.required() }),
  links: { driverParticipantId: 'participants' },
  uniqueKeys: [['number'], ['driverParticipantId']],
};
