import { v4 as createId } from 'uuid';
import { countPassengerSeats } from '../../domain/assignments';
import Refusal from '../../domain/Refusal';
import { carSchema } from '../../domain/schemas/carSchema';
import { findFreeNumbers } from '../../utils/collections';
import { assertCanEnterCar, assertFreeSeat } from '../assignmentRules';
import { assertRecordLimit, getNextSortOrder, updateRecord, validateValues } from '../records';
import { countRows, deleteRows, insertRows, selectRows, updateRows } from '../rows';

/** A new driver leaves their passenger seat. A null `participantId` leaves the car driverless. */
export const setDriver = (connection, { competitionId, id, participantId }) => {
  updateRecord(connection, 'cars', { competitionId, id }, { driverParticipantId: null });
  if (participantId !== null) {
    deleteRows(connection, 'carPassengers', { competitionId, participantId });
    assertCanEnterCar(connection, competitionId, participantId);
    updateRows(connection, 'cars', { id }, { driverParticipantId: participantId });
  }
};

export const addCar = (connection, { competitionId, values }) => {
  const { driverParticipantId, ...details } = validateValues(carSchema, values);
  assertRecordLimit(connection, 'cars', competitionId, 1);
  const usedNumbers = selectRows(connection, 'cars', { competitionId }).map(car => car.number);
  const [number] = findFreeNumbers(usedNumbers, 1);
  const id = createId();
  insertRows(connection, 'cars', [{ ...details, id, competitionId, number }]);
  setDriver(connection, { competitionId, id, participantId: driverParticipantId });
  return id;
};

export const updateCar = (connection, { competitionId, id, values }) => {
  const { driverParticipantId, ...details } = validateValues(carSchema, values);
  const passengerCount = countRows(connection, 'carPassengers', { competitionId, carId: id });
  if (passengerCount > countPassengerSeats(details)) {
    throw new Refusal('CAPACITY_BELOW_OCCUPANCY', { min: passengerCount + 1 });
  }
  updateRecord(connection, 'cars', { competitionId, id }, details);
  setDriver(connection, { competitionId, id, participantId: driverParticipantId });
};

export const deleteCar = (connection, { competitionId, id }) =>
  deleteRows(connection, 'cars', { competitionId, id });

/** Seats a participant as a passenger of `carId`, or frees their seat when it is null. */
export const moveToCar = (connection, { competitionId, participantId, carId }) => {
  if (countRows(connection, 'carPassengers', { participantId, carId }) > 0) {
    return;
  }
  deleteRows(connection, 'carPassengers', { competitionId, participantId });
  if (carId !== null) {
    assertCanEnterCar(connection, competitionId, participantId);
    assertFreeSeat(connection, competitionId, carId);
    const sortOrder = getNextSortOrder(connection, 'carPassengers', competitionId);
    insertRows(connection, 'carPassengers', [{ participantId, competitionId, carId, sortOrder }]);
  }
};
