import fc from 'fast-check';
import {
  allowNull,
  anyParticipantId,
  anyText,
  createReference,
  noParameters,
  selectRecord,
} from './parameters';

const car = fc.record({
  label: allowNull(anyText),
  capacity: fc.integer({ min: 1, max: 5 }),
  driverParticipantId: allowNull(anyParticipantId),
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
