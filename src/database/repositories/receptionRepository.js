import { isAttending } from '../../domain/participants/attendance';
import { requireFeeStatuses, storeFeeStatuses } from '../paymentRecords';
import { updateRecord } from '../records';
import { updateRecords } from '../statements';
import { addParticipants, setAttendance } from './participantRepository';

export const setArrival = (connection, { competitionId, id, hasArrived }) =>
  updateRecord(connection, 'participants', { competitionId, id }, { hasArrived });

export const setReceptionOrder = (connection, { competitionId, receptionOrder }) =>
  updateRecords(connection, 'competitions', { id: competitionId }, { receptionOrder });

/**
 * Marks participant `id`, or without one a new participant with `values`, as attending and arrived.
 * Money kept or charged for their absence counts towards their fee again. Returns their id.
 */
export const addWalkIn = (connection, { competitionId, id: listedId, values }) => {
  const id = listedId ?? addParticipants(connection, { competitionId, valuesList: [values] })[0];
  const [status] = requireFeeStatuses(connection, competitionId, [id]);
  if (!isAttending(status)) {
    storeFeeStatuses(connection, competitionId, [
      { ...status, keptAmount: 0, cancellationFeeAmount: 0 },
    ]);
    setAttendance(connection, { competitionId, ids: [id], attendance: 'attending' });
  }
  setArrival(connection, { competitionId, id, hasArrived: true });
  return id;
};

/**
 * Declines participant `id`. Storing their status while they still attend removes what was kept or
 * charged for an earlier absence, which would otherwise apply again.
 */
export const markNoShow = (connection, { competitionId, id }) => {
  storeFeeStatuses(connection, competitionId, requireFeeStatuses(connection, competitionId, [id]));
  setArrival(connection, { competitionId, id, hasArrived: false });
  setAttendance(connection, { competitionId, ids: [id], attendance: 'declined' });
};
