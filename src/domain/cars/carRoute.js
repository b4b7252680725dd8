import { partition, sortBy } from 'es-toolkit/array';
import { groupByText } from '../../utils/collections';
import { toTimeSortKey } from '../../utils/dateTime';
import { toSearchKey } from '../../utils/text';

const STATION_SUFFIX = /(.)(駅|站|station)$/;

/** toSearchKey that also equates "品川" and "品川駅". */
export const toPlaceKey = place => toSearchKey(place ?? '').replace(STATION_SUFFIX, '$1');

/**
 * Returns the stop with which `participant` enters a car. A passenger of another car keeps their
 * pickupPlace, but not their pickupTime, which suits only that car's route.
 */
export const getInitialStop = participant => ({
  pickupPlace: participant.pickupPlace ?? participant.pickupArea,
  pickupTime: null,
});

const boardsAtDeparture = (car, { pickupPlace, pickupTime }) =>
  (pickupTime === null || pickupTime === car.departTime) &&
  (pickupPlace === null || toPlaceKey(pickupPlace) === toPlaceKey(car.departPlace));

const toStopKey = ({ pickupTime, pickupPlace }) => `${pickupTime} ${toPlaceKey(pickupPlace)}`;

/**
 * Returns the `departure` of `car` and its `stops` in time order, each `{ time, place, people }`.
 * Without stops everyone boards at the departure, so its `people` is then empty.
 */
export const buildRoute = car => {
  const [departingPeople, collectedPeople] = partition(car.passengers, passenger =>
    boardsAtDeparture(car, passenger),
  );
  const stops = Array.from(groupByText(collectedPeople, toStopKey).values(), people => ({
    time: people[0].pickupTime,
    place: people[0].pickupPlace,
    people,
  }));
  return {
    departure: {
      time: car.departTime,
      place: car.departPlace,
      people: stops.length > 0 ? departingPeople : [],
    },
    stops: sortBy(stops, [stop => toTimeSortKey(stop.time)]),
  };
};

export const hasUntimedStop = car => buildRoute(car).stops.some(stop => stop.time === null);
