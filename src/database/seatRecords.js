// Steps on car seats that more than one repository uses.
import { pick } from 'es-toolkit/object/pick';
import isEqual from 'fast-deep-equal';
import { getInitialStop } from '../domain/cars/carRoute';
import { STOP_FIELDS } from '../domain/records/carPassenger';
import { indexBy } from '../utils/collections';
import { getNextSortOrder } from './records';
import { deleteRecords, selectRecords, updateRecords, upsertRecords } from './statements';

export const markAsSeated = (connection, competitionId, ids) =>
  updateRecords(
    connection,
    'participants',
    { competitionId, id: ids },
    { hasLostSeat: false, travelsIndependently: false },
  );

export const markSeatsAsLost = (connection, competitionId, ids) =>
  updateRecords(
    connection,
    'participants',
    { competitionId, id: ids },
    { hasLostSeat: true, travelsIndependently: false },
  );

/** Stores `seats`, each `{ participant, carId }`, in place of any earlier passenger seat. */
export const assignToCars = (connection, competitionId, seats) => {
  const firstSortOrder = getNextSortOrder(connection, 'carPassengers', competitionId);
  const records = seats.map(({ participant, carId }, index) => ({
    ...getInitialStop(participant),
    participantId: participant.id,
    competitionId,
    carId,
    sortOrder: firstSortOrder + index,
  }));
  upsertRecords(connection, 'carPassengers', records);
  markAsSeated(
    connection,
    competitionId,
    records.map(record => record.participantId),
  );
};

/**
 * Updates the passenger seats of the edited `participants`. One who now travels independently leaves
 * their seat, and a stop that is still the initial one follows a new pickupArea.
 */
export const updateSeatsAfterEdit = (
  connection,
  competitionId,
  participants,
  previousParticipantsById,
) => {
  const hasChanged = (participant, field) =>
    participant[field] !== previousParticipantsById.get(participant.id)[field];

  deleteRecords(connection, 'carPassengers', {
    participantId: participants
      .filter(person => person.travelsIndependently && hasChanged(person, 'travelsIndependently'))
      .map(({ id }) => id),
  });

  const relocatedById = indexBy(
    participants.filter(person => hasChanged(person, 'pickupArea')),
    'id',
  );
  if (relocatedById.size === 0) {
    return;
  }
  const hasInitialStop = seat =>
    isEqual(
      pick(seat, STOP_FIELDS),
      getInitialStop(previousParticipantsById.get(seat.participantId)),
    );
  const seats = selectRecords(connection, 'carPassengers', {
    competitionId,
    participantId: [...relocatedById.keys()],
  })
    .filter(hasInitialStop)
    .map(seat => ({ ...seat, ...getInitialStop(relocatedById.get(seat.participantId)) }));
  upsertRecords(connection, 'carPassengers', seats);
};
