import { object } from 'yup';
import { idField, sortOrderField } from '../fields/fieldSchemas';

export const carPassengerTable = {
  name: 'carPassengers',
  key: 'participantId',
  order: ['sortOrder'],
  schema: object({ participantId: idField, carId: idField, sortOrder: sortOrderField }),
  links: { participantId: 'participants', carId: 'cars' },
};
