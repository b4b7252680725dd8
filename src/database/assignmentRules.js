// The rules for group slots and car seats that foreign keys, UNIQUE and CHECK cannot express.
import { countPassengerSeats } from '../domain/cars/carViews';
import { isAttending, playsGolf } from '../domain/participants/attendance';
import RefusalError from '../domain/rules/RefusalError';
import { requireRecord } from './records';
import { countRecords } from './statements';

/** `person` is a participant or a fee status. */
export const assertAttending = person => {
  if (!isAttending(person)) {
    throw new RefusalError('NOT_ATTENDING', { name: person.name });
  }
};

const requireAttendingParticipant = (connection, competitionId, participantId) => {
  const participant = requireRecord(connection, 'participants', {
    competitionId,
    id: participantId,
  });
  assertAttending(participant);
  return participant;
};

export const requirePlayer = (connection, competitionId, participantId) => {
  const participant = requireAttendingParticipant(connection, competitionId, participantId);
  if (!playsGolf(participant)) {
    throw new RefusalError('PARTY_ONLY', { name: participant.name });
  }
  return participant;
};

/** Refuses a participant who does not attend, or who is already a driver or a passenger. */
export const assertCanEnterCar = (connection, competitionId, participantId) => {
  const { name } = requireAttendingParticipant(connection, competitionId, participantId);
  if (countRecords(connection, 'cars', { driverParticipantId: participantId }) > 0) {
    throw new RefusalError('ALREADY_DRIVER', { name });
  }
  if (countRecords(connection, 'carPassengers', { participantId }) > 0) {
    throw new RefusalError('ALREADY_PASSENGER', { name });
  }
};

export const assertFreeSeat = (connection, competitionId, carId) => {
  const car = requireRecord(connection, 'cars', { competitionId, id: carId });
  if (
    countRecords(connection, 'carPassengers', { competitionId, carId }) >= countPassengerSeats(car)
  ) {
    throw new RefusalError('CAR_FULL', { capacity: car.capacity });
  }
};

const ABSENT_IDS =
  "SELECT id FROM participants WHERE competitionId = ? AND attendance <> 'attending'";
/** playsGolf in SQL. */
const PLAYS_GOLF = "(attendance = 'attending' AND participation <> 'party_only')";

const NON_PLAYER_IDS = `SELECT id FROM participants WHERE competitionId = ? AND NOT ${PLAYS_GOLF}`;

const GROUP_NUMBER = `SELECT number FROM groupMembers JOIN groups ON groups.id = groupId
  WHERE participantId = participants.id`;
const CAR_NUMBER = `SELECT number FROM carPassengers JOIN cars ON cars.id = carId
  WHERE participantId = participants.id`;

const RELEASE_STATEMENTS = [
  `UPDATE participants SET vacatedGroupNumber = iif(${PLAYS_GOLF}, NULL, vacatedGroupNumber),
      vacatedCarNumber = NULL
    WHERE competitionId = ? AND attendance = 'attending'
      AND coalesce(vacatedGroupNumber, vacatedCarNumber) IS NOT NULL`,
  `UPDATE participants SET vacatedGroupNumber = coalesce((${GROUP_NUMBER}), vacatedGroupNumber),
      vacatedCarNumber = iif(attendance = 'attending', NULL, (${CAR_NUMBER}))
    WHERE id IN (${NON_PLAYER_IDS}) AND coalesce((${GROUP_NUMBER}), (${CAR_NUMBER})) IS NOT NULL`,
  `DELETE FROM groupMembers WHERE participantId IN (${NON_PLAYER_IDS})`,
  `DELETE FROM carPassengers WHERE participantId IN (${ABSENT_IDS})`,
  `UPDATE cars SET driverParticipantId = NULL WHERE driverParticipantId IN (${ABSENT_IDS})`,
];

/**
 * Removes everyone who does not play from their group, and everyone who does not attend from their
 * passenger seat and driver role, and records what they vacated. Runs after every change of
 * attendance or participation.
 */
export const releaseAbsentParticipants = (connection, competitionId) =>
  RELEASE_STATEMENTS.forEach(statement => connection.executeSql(statement, [competitionId]));
