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

/** Removes everyone who does not attend from their group, passenger seat and driver role. */
export const releaseAbsentParticipants = (connection, competitionId) => {
  const absentIds =
    "SELECT id FROM participants WHERE competitionId = ? AND attendance <> 'attending'";
  for (const statement of [
    `DELETE FROM groupMembers WHERE participantId IN (${absentIds})`,
    `DELETE FROM carPassengers WHERE participantId IN (${absentIds})`,
    `UPDATE cars SET driverParticipantId = NULL WHERE driverParticipantId IN (${absentIds})`,
  ]) {
    connection.executeSql(statement, [competitionId]);
  }
};
