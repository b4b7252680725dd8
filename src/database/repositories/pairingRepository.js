import { planCompetitionEvenOut } from '../../domain/groupArrangement';
import { assignToGroups } from '../groupRecords';
import { getCompetitionData } from '../queries/competitionQueries';

/** Makes the moves of planCompetitionEvenOut, and returns them. */
export const evenOutGroups = (connection, { competitionId }) => {
  const moves = planCompetitionEvenOut(getCompetitionData(connection, { competitionId }));
  assignToGroups(
    connection,
    competitionId,
    moves.map(({ participantId, toGroup }) => ({ participantId, groupId: toGroup.id })),
  );
  return moves;
};
