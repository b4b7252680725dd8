// The people that the car menus and the car form offer, as menu items with their id in `value`.
import { needsSeat } from '../../domain/cars/seatDemand';
import { getCarName } from '../core/labels';
import { toParticipantOption } from '../core/participantOptions';
import { selectAttendees, selectCarsByParticipantId } from '../core/selectors';

/** Returns why `player` needs a seat, or null. */
export const getPickupBadge = (t, player) => {
  if (!needsSeat(player)) {
    return null;
  }
  return player.needsPickup ? t('participant.needsPickup') : t('car.lostSeat');
};

const describeRide = (t, player, car) => {
  if (car) {
    return getCarName(t, car);
  }
  return player.travelsIndependently ? t('participant.travelsIndependently') : t('car.noRide');
};

const toOption = (t, state, { player, car }) =>
  toParticipantOption(
    state,
    player,
    describeRide(t, player, car),
    player.pickupArea,
    getPickupBadge(t, player),
  );

/** Lists `{ player, car }` for everyone attending, beginning with those who have no ride. */
const listRides = state => {
  const carsByParticipantId = selectCarsByParticipantId(state);
  const hasRide = ({ player, car }) => (car ? car.driver !== null : player.travelsIndependently);
  return selectAttendees(state)
    .map(player => ({ player, car: carsByParticipantId.get(player.id) }))
    .sort((first, second) => hasRide(first) - hasRide(second));
};

const isDriver = ({ player, car }) => car?.driverParticipantId === player.id;

const isInCar = ({ car }, carId) => car !== undefined && car.id === carId;

/** Lists everyone but the drivers of other cars. The occupants of `carId`, if given, come first. */
export const listDriverOptions = (t, state, carId) =>
  listRides(state)
    .filter(ride => isInCar(ride, carId) || !isDriver(ride))
    .sort((first, second) => isInCar(second, carId) - isInCar(first, carId))
    .map(ride => toOption(t, state, ride));

export const listPassengerOptions = (t, state, carId) =>
  listRides(state)
    .filter(ride => !isInCar(ride, carId) && !isDriver(ride))
    .map(ride => toOption(t, state, ride));
