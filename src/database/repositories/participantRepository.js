import { v4 as createId } from 'uuid';
import { participantSchema } from '../../domain/records/participant';
import { releaseAbsentParticipants } from '../assignmentRules';
import { appendRecords, requireRecord, updateRecord, validateValues } from '../records';
import { deleteRecords, updateRecords } from '../statements';

/** An entry of `valuesList` with a `personId` is linked to that person. Returns the new ids. */
export const addParticipants = (connection, { competitionId, valuesList }) =>
  appendRecords(
    connection,
    'participants',
    competitionId,
    valuesList.map(values => ({
      ...validateValues(participantSchema, values),
      personId: values.personId ?? createId(),
    })),
  );

export const updateParticipant = (connection, { competitionId, id, values }) => {
  updateRecord(
    connection,
    'participants',
    { competitionId, id },
    validateValues(participantSchema, values),
  );
  releaseAbsentParticipants(connection, competitionId);
};

export const setAttendance = (connection, { competitionId, ids, attendance }) => {
  updateRecords(connection, 'participants', { competitionId, id: ids }, { attendance });
  releaseAbsentParticipants(connection, competitionId);
};

export const markTravelsIndependently = (connection, { competitionId, ids }) =>
  updateRecords(
    connection,
    'participants',
    { competitionId, id: ids },
    { travelsIndependently: true, needsPickup: false },
  );

/** Returns the deleted participant. Their payment stays, under their latest name. */
export const deleteParticipant = (connection, { competitionId, id }) => {
  const participant = requireRecord(connection, 'participants', { competitionId, id });
  updateRecords(connection, 'payments', { participantId: id }, { payerName: participant.name });
  deleteRecords(connection, 'participants', { id });
  return participant;
};
