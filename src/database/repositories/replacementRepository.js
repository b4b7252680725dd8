import { getInitialStop } from '../../domain/cars/carRoute';
import { getPlayerValues, isPartyOnly } from '../../domain/participants/attendance';
import { findVacancy, listSubstitutes } from '../../domain/participants/replacement';
import RefusalError from '../../domain/rules/RefusalError';
import { updateParticipants } from '../participantRecords';
import { getCompetitionData } from '../queries/competitionQueries';
import { requireRecord } from '../records';
import { markAsSeated } from '../seatRecords';
import { updateRecords } from '../statements';
import { moveToGroup } from './groupRepository';
import { setAttendance } from './participantRepository';
import { moveToCar } from './seatRepository';

const hasOwnTransport = ({ cars, carPassengers }, { id, travelsIndependently }) =>
  travelsIndependently ||
  cars.some(car => car.driverParticipantId === id) ||
  carPassengers.some(seat => seat.participantId === id);

/**
 * Declines participant `id`, and gives their group slot and passenger seat to `substituteId`, who
 * then attends. A substitute with their own transport keeps it. A participant who changed to party
 * only hands over their former slot, and still attends. Returns the `group` and `car` that the
 * substitute joined.
 */
export const replaceParticipant = (connection, { competitionId, id, substituteId }) => {
  const participant = requireRecord(connection, 'participants', { competitionId, id });
  const substitute = requireRecord(connection, 'participants', { competitionId, id: substituteId });
  const data = getCompetitionData(connection, { competitionId });
  if (!listSubstitutes(data, id).some(candidate => candidate.id === substituteId)) {
    throw new RefusalError('SUBSTITUTE_UNAVAILABLE', { name: substitute.name });
  }
  const vacancy = findVacancy(data, id);
  const group = vacancy.group;
  const car = hasOwnTransport(data, substitute) ? undefined : vacancy.car;

  const values = group ? getPlayerValues(substitute) : { attendance: 'attending' };
  updateParticipants(connection, competitionId, [{ id: substituteId, values }]);
  // If participant `id` still has the slot or seat, updateRecords transfers it and the move does
  // nothing. If they vacated it earlier, updateRecords matches no row and the move assigns a free one.
  if (group) {
    updateRecords(
      connection,
      'groupMembers',
      { participantId: id },
      { participantId: substituteId, isLocked: false },
    );
    moveToGroup(connection, { competitionId, participantId: substituteId, groupId: group.id });
  }
  if (car) {
    updateRecords(
      connection,
      'carPassengers',
      { participantId: id },
      { participantId: substituteId, ...getInitialStop(substitute) },
    );
    markAsSeated(connection, competitionId, [substituteId]);
    moveToCar(connection, { competitionId, participantId: substituteId, carId: car.id });
  }
  if (!isPartyOnly(participant)) {
    setAttendance(connection, { competitionId, ids: [id], attendance: 'declined' });
  }
  updateRecords(
    connection,
    'participants',
    { id },
    { vacatedGroupNumber: null, vacatedCarNumber: null },
  );
  return { group, car };
};
