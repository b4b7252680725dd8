// Joins of participants with their cars. Each function takes competition data, or the part of it
// that its parameter names.
import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';
import { isAttending } from '../participants/attendance';

/** The driver's seat is reserved even while the car has no driver. */
export const countPassengerSeats = car => car.capacity - 1;

/** Returns each car with `driver` (a participant or null), `passengers` and `freeSeatCount`. */
export const buildCarViews = ({ participants, cars, carPassengers }) => {
  const participantsById = indexBy(participants, 'id');
  const seatsByCarId = groupBy(carPassengers, seat => seat.carId);
  return cars.map(car => {
    const seats = seatsByCarId[car.id] ?? [];
    return {
      ...car,
      driver: participantsById.get(car.driverParticipantId) ?? null,
      passengers: seats.map(seat => participantsById.get(seat.participantId)),
      freeSeatCount: countPassengerSeats(car) - seats.length,
    };
  });
};

export const listOccupants = ({ driver, passengers }) =>
  driver ? [driver, ...passengers] : passengers;

export const indexCarsByParticipantId = carViews =>
  new Map(carViews.flatMap(car => listOccupants(car).map(({ id }) => [id, car])));

/** Lists attending players who need a seat and have none; those who need a pickup come first. */
export const listUnseatedPlayers = ({ participants, cars, carPassengers }) => {
  const seatedIds = new Set([
    ...cars.map(car => car.driverParticipantId),
    ...carPassengers.map(seat => seat.participantId),
  ]);
  return participants
    .filter(
      player => isAttending(player) && !player.travelsIndependently && !seatedIds.has(player.id),
    )
    .sort((first, second) => second.needsPickup - first.needsPickup);
};
