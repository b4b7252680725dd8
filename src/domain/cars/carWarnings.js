import { isLaterTime } from '../../utils/dateTime';
import { listCountWarnings, listRecordWarnings } from '../warnings/warnings';
import { countMissingSeats } from './carSeats';
import { buildCarViews, listUnseatedPlayers } from './carViews';

/** Lists what the organiser should repair in the cars of competition `data`. */
export const listCarWarnings = data => {
  const cars = buildCarViews(data);
  if (cars.length === 0) {
    return [];
  }
  return [
    ...listRecordWarnings(
      'driverlessCar',
      cars.filter(car => car.driver === null && car.passengers.length > 0),
    ),
    ...listCountWarnings(
      'unseatedPickups',
      listUnseatedPlayers(data).filter(player => player.needsPickup).length,
    ),
    ...listCountWarnings('missingSeats', countMissingSeats(data)),
    ...listRecordWarnings(
      'lateDeparture',
      cars.filter(car => isLaterTime(car.departTime, data.competition.meetTime)),
    ),
  ];
};
