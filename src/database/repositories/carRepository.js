import { v4 as createId } from 'uuid';
import { buildCarViews, countPassengerSeats } from '../../domain/cars/carViews';
import { countOfferedSeats } from '../../domain/cars/seatDemand';
import { carSchema } from '../../domain/records/car';
import RefusalError from '../../domain/rules/RefusalError';
import { findNextNumber, indexBy } from '../../utils/collections';
import { assertCanEnterCar } from '../assignmentRules';
import {
  assertRecordLimit,
  deleteRecord,
  requireRecord,
  updateRecord,
  validateValues,
} from '../records';
import { assignToCars, markAsSeated, markSeatsAsLost } from '../seatRecords';
import {
  countRecords,
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
} from '../statements';

const readCarViews = (connection, competitionId) =>
  buildCarViews({
    participants: selectRecords(connection, 'participants', { competitionId }),
    cars: selectRecords(connection, 'cars', { competitionId }),
    carPassengers: selectRecords(connection, 'carPassengers', { competitionId }),
  });

/** Seats `participant` in the first of `carIds` that offers a seat, or records that they lost one. */
const reseatFormerDriver = (connection, competitionId, participant, carIds) => {
  const carsById = indexBy(readCarViews(connection, competitionId), 'id');
  const carId = carIds.find(id => countOfferedSeats(carsById.get(id)) > 0);
  if (carId) {
    assignToCars(connection, competitionId, [{ participant, carId }]);
  } else {
    markSeatsAsLost(connection, competitionId, [participant.id]);
  }
};

/**
 * A new driver leaves their passenger seat, and the former driver takes it, or else a free seat in
 * car `id`. A null `participantId` leaves the car driverless.
 */
export const setDriver = (connection, { competitionId, id, participantId }) => {
  const formerId = requireRecord(connection, 'cars', { competitionId, id }).driverParticipantId;
  if (participantId === formerId) {
    return;
  }
  if (participantId === null) {
    updateRecords(connection, 'cars', { id }, { driverParticipantId: null });
    return;
  }

  const [freedSeat] = selectRecords(connection, 'carPassengers', { competitionId, participantId });
  deleteRecords(connection, 'carPassengers', { competitionId, participantId });
  assertCanEnterCar(connection, competitionId, participantId);
  updateRecords(connection, 'cars', { id }, { driverParticipantId: participantId });
  markAsSeated(connection, competitionId, [participantId]);

  if (formerId !== null) {
    const formerDriver = requireRecord(connection, 'participants', { id: formerId });
    const carIds = freedSeat ? [freedSeat.carId, id] : [id];
    reseatFormerDriver(connection, competitionId, formerDriver, carIds);
  }
};

export const addCar = (connection, { competitionId, values }) => {
  const { driverParticipantId, ...details } = validateValues(carSchema, values);
  assertRecordLimit(connection, 'cars', competitionId, 1);
  const number = findNextNumber(selectRecords(connection, 'cars', { competitionId }));
  const id = createId();
  insertRecords(connection, 'cars', [{ ...details, id, competitionId, number }]);
  // The number may have been that of a deleted car, whose vacated seats are not in this one.
  updateRecords(
    connection,
    'participants',
    { competitionId, vacatedCarNumber: number },
    { vacatedCarNumber: null },
  );
  setDriver(connection, { competitionId, id, participantId: driverParticipantId });
  return id;
};

export const updateCar = (connection, { competitionId, id, values }) => {
  const { driverParticipantId, ...details } = validateValues(carSchema, values);
  // The new capacity decides whether a former driver can stay in the car.
  updateRecord(connection, 'cars', { competitionId, id }, details);
  setDriver(connection, { competitionId, id, participantId: driverParticipantId });
  const passengerCount = countRecords(connection, 'carPassengers', { competitionId, carId: id });
  if (passengerCount > countPassengerSeats(details)) {
    throw new RefusalError('CAPACITY_BELOW_OCCUPANCY', { min: passengerCount + 1 });
  }
};

export const releasePassengers = (connection, { competitionId, id }) => {
  const seats = selectRecords(connection, 'carPassengers', { competitionId, carId: id });
  markSeatsAsLost(
    connection,
    competitionId,
    seats.map(seat => seat.participantId),
  );
  deleteRecords(connection, 'carPassengers', { competitionId, carId: id });
};

/** Returns the deleted car. Its driver and passengers then need a seat. */
export const deleteCar = (connection, { competitionId, id }) => {
  releasePassengers(connection, { competitionId, id });
  const car = deleteRecord(connection, 'cars', { competitionId, id });
  if (car.driverParticipantId !== null) {
    markSeatsAsLost(connection, competitionId, [car.driverParticipantId]);
  }
  return car;
};
