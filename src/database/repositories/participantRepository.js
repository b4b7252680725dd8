import { partition } from 'es-toolkit/array';
import { listWaitingPeople } from '../../domain/participants/waitingList';
import { releaseAbsentParticipants } from '../assignmentRules';
import { buildParticipants, updateParticipants } from '../participantRecords';
import { requireFeeStatuses, storeFeeStatuses } from '../paymentRecords';
import { appendRecords, requireRecord } from '../records';
import { deleteRecords, selectRecords, updateRecords, upsertRecords } from '../statements';

/** An entry of `valuesList` with a `personId` is linked to that person. Returns the new ids. */
export const addParticipants = (connection, { competitionId, valuesList }) =>
  appendRecords(
    connection,
    'participants',
    competitionId,
    buildParticipants(
      connection,
      competitionId,
      valuesList.map(values => ({ values })),
    ),
  );

export const updateParticipant = (connection, { competitionId, id, values }) =>
  updateParticipants(connection, competitionId, [{ id, values }]);

/** Gives each of the participants `ids` the same partial `values`. */
export const setParticipantValues = (connection, { competitionId, ids, values }) =>
  updateParticipants(
    connection,
    competitionId,
    ids.map(id => ({ id, values })),
  );

export const setAttendance = (connection, { competitionId, ids, attendance }) => {
  const values = attendance === 'undecided' ? { attendance } : { attendance, waitingOrder: null };
  updateRecords(connection, 'participants', { competitionId, id: ids }, values);
  releaseAbsentParticipants(connection, competitionId);
};

export const moveToWaitingListFront = (connection, { competitionId, id }) => {
  const waitingPeople = listWaitingPeople(
    selectRecords(connection, 'participants', { competitionId }),
  );
  const reorderedPeople = partition(waitingPeople, person => person.id === id).flat();
  upsertRecords(
    connection,
    'participants',
    reorderedPeople.map((person, index) => ({ ...person, waitingOrder: index + 1 })),
  );
};

export const setParticipantOrder = (connection, { competitionId, participantOrder }) =>
  updateRecords(connection, 'competitions', { id: competitionId }, { participantOrder });

export const markTravelsIndependently = (connection, { competitionId, ids }) => {
  updateRecords(
    connection,
    'participants',
    { competitionId, id: ids },
    { travelsIndependently: true, needsPickup: false, hasLostSeat: false },
  );
  deleteRecords(connection, 'carPassengers', { competitionId, participantId: ids });
};

/** Returns the deleted participant. Their payment stays, under their latest name, without a debt. */
export const deleteParticipant = (connection, { competitionId, id }) => {
  const participant = requireRecord(connection, 'participants', { competitionId, id });
  const [status] = requireFeeStatuses(connection, competitionId, [id]);
  const cancellationFeeAmount = Math.min(status.cancellationFeeAmount, status.paidAmount);
  storeFeeStatuses(connection, competitionId, [{ ...status, cancellationFeeAmount }]);
  deleteRecords(connection, 'participants', { id });
  return participant;
};
