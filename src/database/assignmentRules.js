// The rules for group slots and car seats that foreign keys, UNIQUE and CHECK cannot express.
import { countPassengerSeats, isAttending } from '../domain/assignments';
import Refusal from '../domain/Refusal';
import { requireRecord } from './records';
import { countRows } from './rows';

export const requireAttendingParticipant = (connection, competitionId, participantId) => {
  const participant = requireRecord(connection, 'participants', {
    competitionId,
    id: participantId,
  });
  if (!isAttending(participant)) {
    throw new Refusal('NOT_ATTENDING', { name: participant.name });
  }
  return participant;
};

/** Refuses a participant who does not attend, or who is already a driver or a passenger. */
export const assertCanEnterCar = (connection, competitionId, participantId) => {
  const { name } = requireAttendingParticipant(connection, competitionId, participantId);
  if (countRows(connection, 'cars', { driverParticipantId: participantId }) > 0) {
    throw new Refusal('ALREADY_DRIVER', { name });
  }
  if (countRows(connection, 'carPassengers', { participantId }) > 0) {
    throw new Refusal('ALREADY_PASSENGER', { name });
  }
};

export const assertFreeSeat = (connection, competitionId, carId) => {
  const car = requireRecord(connection, 'cars', { competitionId, id: carId });
  if (
    countRows(connection, 'carPassengers', { competitionId, carId }) >= countPassengerSeats(car)
  ) {
    throw new Refusal('CAR_FULL', { capacity: car.capacity });
  }
};

const ABSENT_IDS =
  "SELECT id FROM participants WHERE competitionId = ? AND attendance <> 'attending'";
const GROUP_NUMBER = `SELECT number FROM groupMembers JOIN groups ON groups.id = groupId
  WHERE participantId = participants.id`;
const CAR_NUMBER = `SELECT number FROM carPassengers JOIN cars ON cars.id = carId
  WHERE participantId = participants.id`;

const RELEASE_STATEMENTS = [
  `UPDATE participants SET vacatedGroupNumber = NULL, vacatedCarNumber = NULL
    WHERE competitionId = ? AND attendance = 'attending'
      AND coalesce(vacatedGroupNumber, vacatedCarNumber) IS NOT NULL`,
  `UPDATE participants SET vacatedGroupNumber = (${GROUP_NUMBER}), vacatedCarNumber = (${CAR_NUMBER})
    WHERE id IN (${ABSENT_IDS}) AND coalesce((${GROUP_NUMBER}), (${CAR_NUMBER})) IS NOT NULL`,
  `DELETE FROM groupMembers WHERE participantId IN (${ABSENT_IDS})`,
  `DELETE FROM carPassengers WHERE participantId IN (${ABSENT_IDS})`,
  `UPDATE cars SET driverParticipantId = NULL WHERE driverParticipantId IN (${ABSENT_IDS})`,
];

/**
 * Removes everyone who does not attend from their group, passenger seat and driver role, and
 * records what they vacated. Runs after every change of attendance.
 */
export const releaseAbsentParticipants = (connection, competitionId) =>
  RELEASE_STATEMENTS.forEach(statement => connection.executeSql(statement, [competitionId]));
