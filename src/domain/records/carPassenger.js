import { array, object } from 'yup';
import { createTextField, createTimeField, idField, sortOrderField } from '../fields/fieldSchemas';

/** Where and when a passenger is picked up. Without either, they board at the car's departure. */
export const stopSchema = object({ pickupPlace: createTextField(), pickupTime: createTimeField() });

export const STOP_FIELDS = Object.keys(stopSchema.fields);

export const carStopsSchema = object({
  stops: array(stopSchema.shape({ participantId: idField })).required(),
});

export const carPassengerTable = {
  name: 'carPassengers',
  key: 'participantId',
  order: ['sortOrder'],
  schema: stopSchema.shape({ participantId: idField, carId: idField, sortOrder: sortOrderField }),
  links: { participantId: 'participants', carId: 'cars' },
};
