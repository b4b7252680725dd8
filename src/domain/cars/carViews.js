// Joins of participants with their cars. Each function takes competition data, or the part of it
// that its parameter names.
import { groupBy } from 'es-toolkit/array';
import { indexBy } from '../../utils/collections';

/** The driver's seat is reserved even while the car has no driver. */
export const countPassengerSeats = car => car.capacity - 1;

/**
 * Returns each car with `driver` (a participant or null), `passengers` (participants with the
 * fields of their stop) and `freeSeatCount`.
 */
export const buildCarViews = ({ participants, cars, carPassengers }) => {
  const participantsById = indexBy(participants, 'id');
  const seatsByCarId = groupBy(carPassengers, seat => seat.carId);
  return cars.map(car => {
    const seats = seatsByCarId[car.id] ?? [];
    return {
      ...car,
      driver: participantsById.get(car.driverParticipantId) ?? null,
      passengers: seats.map(({ participantId, pickupPlace, pickupTime }) => ({
        ...participantsById.get(participantId),
        pickupPlace,
        pickupTime,
      })),
      freeSeatCount: countPassengerSeats(car) - seats.length,
    };
  });
};

export const listOccupants = ({ driver, passengers }) =>
  driver ? [driver, ...passengers] : passengers;

/** An empty car does not travel, so messages, sheets and warnings omit it. */
export const isOccupied = carView => listOccupants(carView).length > 0;

export const indexCarsByParticipantId = carViews =>
  new Map(carViews.flatMap(car => listOccupants(car).map(({ id }) => [id, car])));

export const listCarOccupantIds = ({ cars, carPassengers }) => [
  ...cars.map(car => car.driverParticipantId).filter(Boolean),
  ...carPassengers.map(seat => seat.participantId),
];
