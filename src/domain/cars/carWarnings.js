import { partition } from 'es-toolkit/array';
import { isLaterTime } from '../../utils/dateTime';
import { listCountWarnings, listRecordWarnings } from '../warnings/warnings';
import { hasUntimedStop } from './carRoute';
import { isOccupied } from './carViews';
import { countMissingSeats, needsSeat } from './seatDemand';

const hasStopOutsideJourney = (car, meetTime) =>
  car.passengers.some(
    ({ pickupTime }) =>
      isLaterTime(car.departTime, pickupTime) || isLaterTime(pickupTime, meetTime),
  );

/** Lists what the organiser should repair in the cars. */
export const listCarWarnings = (carViews, unseatedPlayers, meetTime) => {
  const cars = carViews.filter(isOccupied);
  const [drivenCars, driverlessCars] = partition(cars, car => car.driver !== null);
  const [unseatedPickups, displacedPlayers] = partition(
    unseatedPlayers.filter(needsSeat),
    player => player.needsPickup,
  );
  // Without a car, the shortage would only repeat the two warnings before it.
  const missingSeatCount = cars.length > 0 ? countMissingSeats(cars, unseatedPlayers) : 0;

  return [
    ...listRecordWarnings('driverlessCar', driverlessCars),
    ...listCountWarnings('unseatedPickups', unseatedPickups.length),
    ...listCountWarnings('lostSeats', displacedPlayers.length),
    ...listCountWarnings('missingSeats', missingSeatCount),
    ...listRecordWarnings(
      'lateDeparture',
      cars.filter(car => isLaterTime(car.departTime, meetTime)),
    ),
    ...listRecordWarnings(
      'stopOutsideJourney',
      cars.filter(car => hasStopOutsideJourney(car, meetTime)),
    ),
    ...listRecordWarnings('untimedPickups', drivenCars.filter(hasUntimedStop)),
  ];
};
