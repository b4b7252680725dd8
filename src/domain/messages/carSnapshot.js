// What a snapshot holds about cars, and which of it is compared.
import { pick } from 'es-toolkit/object/pick';
import { buildRoute } from '../cars/carRoute';
import { buildCarViews, isOccupied, listOccupants } from '../cars/carViews';
import { STOP_FIELDS } from '../records/carPassenger';
import { SENT_CAR_FIELDS } from '../records/sentCar';
import { attachPeople, toPeopleKey } from './snapshotPeople';

const NO_RIDE = { carNumber: null, isDriver: false, pickupPlace: null, pickupTime: null };

const toRide = (car, occupant) => ({
  ...NO_RIDE,
  ...pick(occupant, STOP_FIELDS),
  carNumber: car.number,
  isDriver: occupant === car.driver,
});

/** Returns the `cars` of a snapshot of `data`, and `getRide(participantId)` for its players. */
export const buildCarSnapshot = data => {
  const cars = buildCarViews(data).filter(isOccupied);
  const ridesByParticipantId = new Map(
    cars.flatMap(car => listOccupants(car).map(occupant => [occupant.id, toRide(car, occupant)])),
  );
  return {
    cars: cars.map(car => pick(car, ['number', ...SENT_CAR_FIELDS])),
    getRide: participantId => ridesByParticipantId.get(participantId) ?? NO_RIDE,
  };
};

/** Returns each car of a snapshot with its `people`, `driver` and `passengers`. */
export const expandCars = ({ cars, players }) =>
  attachPeople(cars, players, 'carNumber').map(car => ({
    ...car,
    driver: car.people.find(person => person.isDriver) ?? null,
    passengers: car.people.filter(person => !person.isDriver),
  }));

const toStopsKey = car =>
  buildRoute(car)
    .stops.map(({ people, time, place }) => [toPeopleKey(people), time, place].join())
    .sort()
    .join();

export const getComparedCarValues = car => ({
  name: car.label ?? car.number,
  driver: car.driver?.personId,
  passengers: toPeopleKey(car.passengers),
  departure: [car.departTime, car.departPlace].join(),
  stops: toStopsKey(car),
  pickupNote: car.pickupNote,
});
