// Who needs a seat. The tray, Arrange cars, the warnings and the messages all use this definition.
import { sumBy } from 'es-toolkit/math';
import { isAttending } from '../participants/attendance';
import { listCarOccupantIds } from './carViews';

const listAttendeesWithoutCar = data => {
  const occupantIds = new Set(listCarOccupantIds(data));
  return data.participants.filter(player => isAttending(player) && !occupantIds.has(player.id));
};

/** Whether `player`, who is in no car, depends on one. The others may come on their own. */
export const needsSeat = player => player.needsPickup || player.hasLostSeat;

/** Lists the players of the "No ride" tray, beginning with those who need a seat. */
export const listUnseatedPlayers = data =>
  listAttendeesWithoutCar(data)
    .filter(player => !player.travelsIndependently)
    .sort(
      (first, second) =>
        second.needsPickup - first.needsPickup || needsSeat(second) - needsSeat(first),
    );

export const listIndependentPlayers = data =>
  listAttendeesWithoutCar(data).filter(player => player.travelsIndependently);

export const listDriverlessPassengers = carViews =>
  carViews.flatMap(car => (car.driver ? [] : car.passengers));

/** Lists everyone who needs a seat in a car with a driver, and has none. */
export const listPlayersNeedingSeat = (carViews, unseatedPlayers) => [
  ...listDriverlessPassengers(carViews),
  ...unseatedPlayers.filter(needsSeat),
];

/** A driverless car offers no seats. */
export const countOfferedSeats = carView => (carView.driver ? carView.freeSeatCount : 0);

export const countMissingSeats = (carViews, unseatedPlayers) =>
  Math.max(
    listPlayersNeedingSeat(carViews, unseatedPlayers).length - sumBy(carViews, countOfferedSeats),
    0,
  );

/**
 * Returns the ride flags of `participant` after an edit to the complete `values`. Where these have
 * both needsPickup and travelsIndependently, the newly set one wins, and otherwise needsPickup.
 */
export const resolveRideFlags = (participant, values) => {
  const isPickupNew = values.needsPickup && !participant.needsPickup;
  const travelsIndependently = values.travelsIndependently && !isPickupNew;
  return {
    travelsIndependently,
    needsPickup: values.needsPickup && !travelsIndependently,
    hasLostSeat: Boolean(participant.hasLostSeat) && !travelsIndependently,
  };
};
