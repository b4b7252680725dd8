// Assigns players to free seats. `data` is competition data. A driverless car offers no seats.
import { sumBy } from 'es-toolkit/math';
import { toMinuteOfDay } from '../../utils/dateTime';
import { toSearchKey } from '../../utils/text';
import { buildGroupViews, indexGroupsByParticipantId } from '../groups/groupViews';
import { buildCarViews, listUnseatedPlayers } from './carViews';

/** Longer than any gap between two tee times, so an unknown gap ranks last. */
const UNKNOWN_TEE_GAP_MIN = 24 * 60;

export const countDriverlessPassengers = carViews =>
  sumBy(carViews, car => (car.driver ? 0 : car.passengers.length));

/** Counts the seats that are lacking for unseated players and the passengers of driverless cars. */
export const countMissingSeats = data => {
  const cars = buildCarViews(data);
  const driverlessPassengerCount = countDriverlessPassengers(cars);
  const freeSeatCount = sumBy(cars, car => (car.driver ? car.freeSeatCount : 0));
  return Math.max(listUnseatedPlayers(data).length + driverlessPassengerCount - freeSeatCount, 0);
};

/** Returns every combination of one of `players` and one of `cars`, with what ranks it. */
const listCandidates = (players, cars, groupsByParticipantId) => {
  const getCriteria = ({ id, pickupArea }) => {
    const startTime = groupsByParticipantId.get(id)?.startTime;
    return {
      areaKey: pickupArea ? toSearchKey(pickupArea) : null,
      teeMinute: startTime ? toMinuteOfDay(startTime) : null,
    };
  };
  const drivers = cars.map(car => ({ carId: car.id, ...getCriteria(car.driver) }));

  return players.flatMap(player => {
    const { areaKey, teeMinute } = getCriteria(player);
    return drivers.map(driver => ({
      participantId: player.id,
      carId: driver.carId,
      needsPickup: player.needsPickup,
      isSameArea: areaKey !== null && areaKey === driver.areaKey,
      teeGapMin:
        teeMinute === null || driver.teeMinute === null
          ? UNKNOWN_TEE_GAP_MIN
          : Math.abs(teeMinute - driver.teeMinute),
    }));
  });
};

const compareCandidates = (first, second) =>
  second.needsPickup - first.needsPickup ||
  second.isSameArea - first.isSameArea ||
  first.teeGapMin - second.teeGapMin;

/**
 * Returns `{ participantId, carId }` for as many of `players` as there are free seats: those who
 * need a pickup first, then by same area as the driver, then by closeness to the driver's tee time.
 */
export const planCarSeats = (data, players) => {
  const cars = buildCarViews(data).filter(car => car.driver && car.freeSeatCount > 0);
  const groupsByParticipantId = indexGroupsByParticipantId(buildGroupViews(data));
  const candidates = listCandidates(players, cars, groupsByParticipantId).sort(compareCandidates);

  const freeSeatCounts = new Map(cars.map(car => [car.id, car.freeSeatCount]));
  const seatsByParticipantId = new Map();
  for (const { participantId, carId } of candidates) {
    if (!seatsByParticipantId.has(participantId) && freeSeatCounts.get(carId) > 0) {
      seatsByParticipantId.set(participantId, { participantId, carId });
      freeSeatCounts.set(carId, freeSeatCounts.get(carId) - 1);
    }
  }
  return [...seatsByParticipantId.values()];
};
