import { v4 as createId } from 'uuid';
import { countMissingSeats, planCarSeats } from '../../domain/cars/carSeats';
import {
  buildCarViews,
  countPassengerSeats,
  listUnseatedPlayers,
} from '../../domain/cars/carViews';
import { carSchema } from '../../domain/records/car';
import RefusalError from '../../domain/rules/RefusalError';
import { findNextNumber } from '../../utils/collections';
import { assertCanEnterCar, assertFreeSeat } from '../assignmentRules';
import { getCompetitionData } from '../queries/competitionQueries';
import {
  assertRecordLimit,
  deleteRecord,
  getNextSortOrder,
  requireRecord,
  updateRecord,
  validateValues,
} from '../records';
import {
  countRecords,
  deleteRecords,
  insertRecords,
  selectRecords,
  updateRecords,
  upsertRecords,
} from '../statements';

/** A new driver leaves their passenger seat. A null `participantId` leaves the car driverless. */
export const setDriver = (connection, { competitionId, id, participantId }) => {
  updateRecord(connection, 'cars', { competitionId, id }, { driverParticipantId: null });
  if (participantId !== null) {
    deleteRecords(connection, 'carPassengers', { competitionId, participantId });
    assertCanEnterCar(connection, competitionId, participantId);
    updateRecords(connection, 'cars', { id }, { driverParticipantId: participantId });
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
  setDriver(connection, { competitionId, id, participantId: driverParticipantId });
  const passengerCount = countRecords(connection, 'carPassengers', { competitionId, carId: id });
  if (passengerCount > countPassengerSeats(details)) {
    throw new RefusalError('CAPACITY_BELOW_OCCUPANCY', { min: passengerCount + 1 });
  }
  updateRecord(connection, 'cars', { competitionId, id }, details);
};

export const deleteCar = (connection, parameters) => deleteRecord(connection, 'cars', parameters);

/** Seats a participant as a passenger of `carId`, or frees their seat when it is null. */
export const moveToCar = (connection, { competitionId, participantId, carId }) => {
  if (countRecords(connection, 'carPassengers', { participantId, carId }) > 0) {
    return;
  }
  deleteRecords(connection, 'carPassengers', { competitionId, participantId });
  if (carId !== null) {
    assertCanEnterCar(connection, competitionId, participantId);
    assertFreeSeat(connection, competitionId, carId);
    const sortOrder = getNextSortOrder(connection, 'carPassengers', competitionId);
    insertRecords(connection, 'carPassengers', [
      { participantId, competitionId, carId, sortOrder },
    ]);
  }
};

export const releasePassengers = (connection, { competitionId, id }) =>
  deleteRecords(connection, 'carPassengers', { competitionId, carId: id });

const seatPlayers = (connection, data, players) => {
  const competitionId = data.competition.id;
  const firstSortOrder = getNextSortOrder(connection, 'carPassengers', competitionId);
  const seats = planCarSeats(data, players).map((seat, index) => ({
    ...seat,
    competitionId,
    sortOrder: firstSortOrder + index,
  }));
  upsertRecords(connection, 'carPassengers', seats);
  // Each seated player uses up one free seat, so the shortage is the same before and after.
  return { seatedCount: seats.length, missingSeatCount: countMissingSeats(data) };
};

/** Seats the players who have no seat. Returns `{ seatedCount, missingSeatCount }`. */
export const arrangeCars = (connection, { competitionId }) => {
  const data = getCompetitionData(connection, { competitionId });
  return seatPlayers(connection, data, listUnseatedPlayers(data));
};

/**
 * Moves the passengers of the driverless car `id` to other cars; those who get no seat stay.
 * Returns `{ seatedCount, missingSeatCount }`.
 */
export const reseatPassengers = (connection, { competitionId, id }) => {
  requireRecord(connection, 'cars', { competitionId, id });
  const data = getCompetitionData(connection, { competitionId });
  const { driver, passengers } = buildCarViews(data).find(car => car.id === id);
  return seatPlayers(connection, data, driver ? [] : passengers);
};
