// Assigns players to free seats. A "request" is a player to be seated, and an "offer" is a car with
// a driver and free seats. A request gets its `carId` when it is assigned.
import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { groupByText } from '../../utils/collections';
import { toMinuteOfDay } from '../../utils/dateTime';
import { buildGroupViews, indexGroupsByParticipantId } from '../groups/groupViews';
import { toPlaceKey } from './carRoute';
import { buildCarViews, listOccupants } from './carViews';
import { countOfferedSeats } from './seatDemand';

/** Longer than any gap between two tee times, so an unknown gap ranks last. */
const UNKNOWN_TEE_GAP_MIN = 24 * 60;

/** The ways in which an offer can suit an area, best first. */
const AREA_MATCHERS = [
  (offer, areaKey) => offer.routeKeys.includes(areaKey),
  (offer, areaKey) => offer.placeKeys.includes(areaKey),
  (offer, areaKey) => offer.placeKeys.some(key => key.includes(areaKey) || areaKey.includes(key)),
];

const toPlaceKeys = places => places.filter(Boolean).map(toPlaceKey);

const toOffer = (car, teeMinute) => {
  const routeKeys = toPlaceKeys([
    car.departPlace,
    ...car.passengers.map(passenger => passenger.pickupPlace),
  ]);
  const areaKeys = toPlaceKeys(listOccupants(car).map(occupant => occupant.pickupArea));
  return {
    carId: car.id,
    freeSeatCount: car.freeSeatCount,
    teeMinute,
    routeKeys,
    placeKeys: [...routeKeys, ...areaKeys],
  };
};

const getTeeGap = (request, offer) =>
  request.teeMinute === null || offer.teeMinute === null
    ? UNKNOWN_TEE_GAP_MIN
    : Math.abs(request.teeMinute - offer.teeMinute);

const isPending = request => request.carId === null;

const hasFreeSeat = offer => offer.freeSeatCount > 0;

/** Assigns the pending `requests` to `offers`, the closest tee times first. */
const assignByTeeTime = (requests, offers) => {
  const openOffers = offers.filter(hasFreeSeat);
  const candidates = requests
    .filter(isPending)
    .flatMap(request =>
      openOffers.map(offer => ({ request, offer, teeGapMin: getTeeGap(request, offer) })),
    )
    .sort((first, second) => first.teeGapMin - second.teeGapMin);
  for (const { request, offer } of candidates) {
    if (isPending(request) && hasFreeSeat(offer)) {
      request.carId = offer.carId;
      offer.freeSeatCount -= 1;
      offer.placeKeys.push(...toPlaceKeys([request.participant.pickupArea]));
    }
  }
};

/** Fills the largest `offers` until one holds all pending `requests`, then the smallest that does. */
const assignTogether = (requests, offers) => {
  const pendingRequests = requests.filter(isPending);
  const openOffers = offers.filter(hasFreeSeat);
  if (pendingRequests.length <= 1 || openOffers.length <= 1) {
    assignByTeeTime(pendingRequests, openOffers);
    return;
  }
  const [bestOffer] = sortBy(openOffers, [
    offer => Math.max(pendingRequests.length - offer.freeSeatCount, 0),
    offer => offer.freeSeatCount,
    offer => getTeeGap(pendingRequests[0], offer),
  ]);
  assignByTeeTime(pendingRequests, [bestOffer]);
  assignTogether(pendingRequests, openOffers);
};

const assignRequests = (requests, offers) => {
  const requestsByArea = groupByText(
    requests.filter(request => request.areaKey !== ''),
    request => request.areaKey,
  );

  for (const matchesArea of AREA_MATCHERS) {
    const matches = Array.from(requestsByArea, ([areaKey, areaRequests]) => ({
      areaRequests,
      areaOffers: offers.filter(offer => hasFreeSeat(offer) && matchesArea(offer, areaKey)),
    }));
    // An area that only one car suits must not lose it to an area that has a choice.
    for (const match of sortBy(matches, [({ areaOffers }) => areaOffers.length])) {
      assignTogether(match.areaRequests, match.areaOffers);
    }
  }

  Array.from(requestsByArea.values(), areaRequests => areaRequests.filter(isPending))
    .filter(areaRequests => areaRequests.length > 1)
    .sort((first, second) => second.length - first.length)
    .forEach(areaRequests => assignTogether(areaRequests, offers));

  assignByTeeTime(requests, offers);
};

/**
 * Returns `{ participant, carId }` for as many of `players` as competition `data` has free seats:
 * in a car that suits their area, else with the others from that area, else with the driver whose
 * tee time is closest. When seats are short, those who need a pickup come first.
 */
export const planCarSeats = (data, players) => {
  const groupsByParticipantId = indexGroupsByParticipantId(buildGroupViews(data));
  const getTeeMinute = ({ id }) => {
    const startTime = groupsByParticipantId.get(id)?.startTime;
    return startTime ? toMinuteOfDay(startTime) : null;
  };
  const offers = buildCarViews(data)
    .filter(car => countOfferedSeats(car) > 0)
    .map(car => toOffer(car, getTeeMinute(car.driver)));
  const requests = players.map(participant => ({
    participant,
    carId: null,
    areaKey: toPlaceKey(participant.pickupArea ?? participant.pickupPlace),
    teeMinute: getTeeMinute(participant),
  }));

  if (requests.length > sumBy(offers, offer => offer.freeSeatCount)) {
    assignRequests(
      requests.filter(request => request.participant.needsPickup),
      offers,
    );
  }
  assignRequests(requests, offers);
  return requests.filter(request => !isPending(request));
};
