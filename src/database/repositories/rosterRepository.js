import { updateParticipants } from '../participantRecords';
import { addParticipants } from './participantRepository';

/**
 * Adds a participant for each entry of `additions`, and applies `updates`. An update is
 * `{ id, values }`, where `values` has only the fields that change.
 */
export const importRoster = (connection, { competitionId, additions, updates }) => {
  updateParticipants(connection, competitionId, updates);
  addParticipants(connection, { competitionId, valuesList: additions });
};
