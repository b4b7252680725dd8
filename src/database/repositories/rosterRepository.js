import Refusal from '../../domain/Refusal';
import { participantSchema } from '../../domain/schemas/participantSchema';
import { indexBy } from '../../utils/collections';
import { releaseAbsentParticipants } from '../assignmentRules';
import { validateValues } from '../records';
import { selectRows, upsertRows } from '../rows';
import { addParticipants } from './participantRepository';

/**
 * Adds a participant for each entry of `additions`, and applies `updates`. An update is
 * `{ id, values }`, where `values` has only the fields that change.
 */
export const importRoster = (connection, { competitionId, additions, updates }) => {
  const participantsById = indexBy(selectRows(connection, 'participants', { competitionId }), 'id');
  const updatedParticipants = updates.map(({ id, values }) => {
    const participant = participantsById.get(id);
    if (!participant) {
      throw new Refusal('RECORD_NOT_FOUND', { table: 'participants' });
    }
    return { ...participant, ...validateValues(participantSchema, { ...participant, ...values }) };
  });
  upsertRows(connection, 'participants', updatedParticipants);
  addParticipants(connection, { competitionId, valuesList: additions });
  releaseAbsentParticipants(connection, competitionId);
};
