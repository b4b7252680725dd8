// Joins of participants with their groups and cars. Each function takes competition data, or the
// part of it that its parameter names.
import { groupBy, indexBy } from '../utils/collections';
import { getShotgunHoleLabel } from './startTimes';

export const isAttending = participant => participant.attendance === 'attending';

/** The driver's seat is reserved even while the car has no driver. */
export const countPassengerSeats = car => car.capacity - 1;

/**
 * Returns each group with `members` (participants in slot order), `lockedIds`, and `holeLabel`,
 * which is null unless the start format is shotgun.
 */
export const buildGroupViews = ({ competition, participants, groups, groupMembers }) => {
  const participantsById = indexBy(participants, 'id');
  const membershipsByGroupId = groupBy(groupMembers, member => member.groupId);
  const groupNumbers = new Set(groups.map(group => group.number));
  return groups.map(group => {
    const memberships = membershipsByGroupId.get(group.id) ?? [];
    return {
      ...group,
      members: memberships.map(member => participantsById.get(member.participantId)),
      lockedIds: memberships.filter(member => member.isLocked).map(member => member.participantId),
      holeLabel:
        competition.startFormat === 'shotgun'
          ? getShotgunHoleLabel(group.number, groupNumbers)
          : null,
    };
  });
};

/** Returns each car with `driver` (a participant or null), `passengers` and `freeSeatCount`. */
export const buildCarViews = ({ participants, cars, carPassengers }) => {
  const participantsById = indexBy(participants, 'id');
  const seatsByCarId = groupBy(carPassengers, seat => seat.carId);
  return cars.map(car => {
    const seats = seatsByCarId.get(car.id) ?? [];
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

const indexByParticipantId = (views, listParticipants) =>
  new Map(views.flatMap(view => listParticipants(view).map(({ id }) => [id, view])));

export const indexGroupsByParticipantId = groupViews =>
  indexByParticipantId(groupViews, group => group.members);

export const indexCarsByParticipantId = carViews => indexByParticipantId(carViews, listOccupants);

export const listUngroupedPlayers = ({ participants, groupMembers }) => {
  const memberIds = new Set(groupMembers.map(member => member.participantId));
  return participants.filter(player => isAttending(player) && !memberIds.has(player.id));
};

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
