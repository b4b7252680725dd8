import { participantSchema } from '../../domain/records/participant';
import RefusalError from '../../domain/rules/RefusalError';
import { indexBy } from '../../utils/collections';
import { releaseAbsentParticipants } from '../assignmentRules';
import { validateValues } from '../records';
import { selectRecords, upsertRecords } from '../statements';
import { addParticipants } from './participantRepository';

/**
 * Adds a participant for each entry of `additions`, and applies `updates`. An update is
 * `{ id, values }`, where `values` has only the fields that change.
 */
export const importRoster = (connection, { competitionId, additions, updates }) => {
  const participantsById = indexBy(
    selectRecords(connection, 'participants', { competitionId }),
    'id',
  );
  const updatedParticipants = updates.map(({ id, values }) => {
    const participant = participantsById.get(id);
    if (!participant) {
      throw new RefusalError('RECORD_NOT_FOUND', { table: 'participants' });
    }
    return { ...participant, ...validateValues(participantSchema, { ...participant, ...values }) };
  });
  upsertRecords(connection, 'participants', updatedParticipants);
  addParticipants(connection, { competitionId, valuesList: additions });
  releaseAbsentParticipants(connection, competitionId);
};
