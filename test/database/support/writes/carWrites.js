import fc from 'fast-check';
import {
  allowNull,
  anyParticipantId,
  anyText,
  anyTime,
  createList,
  createReference,
  noParameters,
  selectRecord,
} from './parameters';

const car = fc.record({
  label: allowNull(anyText),
  capacity: fc.integer({ min: 1, max: 5 }),
  driverParticipantId: allowNull(anyParticipantId),
});

const stop = fc.record({
  participantId: anyParticipantId,
  pickupPlace: allowNull(anyText),
  pickupTime: allowNull(anyTime),
});

export const carWrites = {
  setDriver: {
    getCase: ({ cars, participants }) => ({ id: cars[1].id, participantId: participants[0].id }),
    arbitrary: selectRecord('cars', { participantId: allowNull(anyParticipantId) }),
  },
  addCar: {
    getCase: ({ participants }) => ({ values: { driverParticipantId: participants[0].id } }),
    arbitrary: fc.record({ values: car }),
  },
  updateCar: {
    getCase: ({ cars, participants }) => ({
      id: cars[1].id,
      values: { label: 'Van', driverParticipantId: participants[0].id },
    }),
    arbitrary: selectRecord('cars', { values: car }),
  },
  updateStops: {
    getCase: ({ carPassengers: [{ carId, participantId }] }) => ({
      id: carId,
      values: { stops: [{ participantId, pickupPlace: 'North', pickupTime: '06:20' }] },
    }),
    arbitrary: selectRecord('cars', { values: fc.record({ stops: createList(stop) }) }),
  },
  deleteCar: {
    getCase: ({ cars }) => ({ id: cars[1].id }),
    arbitrary: selectRecord('cars'),
  },
  moveToCar: {
    getCase: ({ cars, participants }) => ({ participantId: participants[0].id, carId: cars[1].id }),
    arbitrary: fc.record({
      participantId: anyParticipantId,
      carId: allowNull(createReference('cars')),
    }),
  },
  releasePassengers: {
    getCase: ({ cars }) => ({ id: cars[0].id }),
    arbitrary: selectRecord('cars'),
  },
  arrangeCars: {
    getCase: () => ({}),
    arbitrary: noParameters,
  },
  reseatPassengers: {
    getCase: ({ cars }) => ({ id: cars[0].id }),
    arbitrary: selectRecord('cars'),
  },
};
