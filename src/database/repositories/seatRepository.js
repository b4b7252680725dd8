import { sumBy } from 'es-toolkit/math';
import { planCarSeats } from '../../domain/cars/carSeats';
import { buildCarViews } from '../../domain/cars/carViews';
import {
  countMissingSeats,
  countOfferedSeats,
  listPlayersNeedingSeat,
  listUnseatedPlayers,
} from '../../domain/cars/seatDemand';
import { carStopsSchema } from '../../domain/records/carPassenger';
import { indexBy } from '../../utils/collections';
import { assertCanEnterCar, assertFreeSeat } from '../assignmentRules';
import { getCompetitionData } from '../queries/competitionQueries';
import { requireRecord, validateValues } from '../records';
import { assignToCars, markSeatsAsLost } from '../seatRecords';
import { deleteRecords, selectRecords, upsertRecords } from '../statements';

/** Stores `values.stops` for the passengers of car `id`, and ignores the stop of anyone else. */
export const updateStops = (connection, { competitionId, id, values }) => {
  const stopsByParticipantId = indexBy(
    validateValues(carStopsSchema, values).stops,
    'participantId',
  );
  requireRecord(connection, 'cars', { competitionId, id });
  const seats = selectRecords(connection, 'carPassengers', { competitionId, carId: id });
  upsertRecords(
    connection,
    'carPassengers',
    seats.map(seat => ({ ...seat, ...stopsByParticipantId.get(seat.participantId) })),
  );
};

/** A passenger of a driverless car needs a seat, and still does after leaving it. */
const vacateSeat = (connection, { competitionId, participantId, carId }) => {
  deleteRecords(connection, 'carPassengers', { participantId });
  if (requireRecord(connection, 'cars', { id: carId }).driverParticipantId === null) {
    markSeatsAsLost(connection, competitionId, [participantId]);
  }
};

/** Seats a participant as a passenger of `carId`, or frees their seat when it is null. */
export const moveToCar = (connection, { competitionId, participantId, carId }) => {
  const [seat] = selectRecords(connection, 'carPassengers', { competitionId, participantId });
  if (seat?.carId === carId) {
    return;
  }
  if (seat) {
    vacateSeat(connection, seat);
  }
  if (carId !== null) {
    assertCanEnterCar(connection, competitionId, participantId);
    assertFreeSeat(connection, competitionId, carId);
    const participant = {
      ...requireRecord(connection, 'participants', { id: participantId }),
      pickupPlace: seat?.pickupPlace,
    };
    assignToCars(connection, competitionId, [{ participant, carId }]);
  }
};

/**
 * Seats as many of `players` as fit. Returns the `seatedCount`, the `missingSeatCount` for those who
 * need a seat, and the `freeSeatCount` that remains.
 */
const seatPlayers = (connection, data, players) => {
  const cars = buildCarViews(data);
  const seats = planCarSeats(data, players);
  assignToCars(connection, data.competition.id, seats);
  return {
    seatedCount: seats.length,
    // Each seated player uses up one free seat, so the shortage is the same before and after.
    missingSeatCount: countMissingSeats(cars, listUnseatedPlayers(data)),
    freeSeatCount: sumBy(cars, countOfferedSeats) - seats.length,
  };
};

/** Seats those who need a seat or, when nobody does, the rest of "No ride". See seatPlayers. */
export const arrangeCars = (connection, { competitionId }) => {
  const data = getCompetitionData(connection, { competitionId });
  const unseatedPlayers = listUnseatedPlayers(data);
  const priorityPlayers = listPlayersNeedingSeat(buildCarViews(data), unseatedPlayers);
  return seatPlayers(
    connection,
    data,
    priorityPlayers.length > 0 ? priorityPlayers : unseatedPlayers,
  );
};

/**
 * Moves the passengers of the driverless car `id` to other cars; those who get no seat stay. See
 * seatPlayers.
 */
export const reseatPassengers = (connection, { competitionId, id }) => {
  requireRecord(connection, 'cars', { competitionId, id });
  const data = getCompetitionData(connection, { competitionId });
  const { driver, passengers } = buildCarViews(data).find(car => car.id === id);
  return seatPlayers(connection, data, driver ? [] : passengers);
};
