import { selectCollections } from '../records';
import { selectRecords } from '../statements';

/** Lists every competition in date order, with the counts that its card shows. */
export const listCompetitions = connection =>
  connection.executeSql(`
    SELECT id, name, date, courseName, currency, createdAt,
      id <> originId AND originId IN (SELECT id FROM competitions) AS isImportedCopy,
      (SELECT count(*) FROM participants WHERE competitionId = competitions.id) AS participantCount,
      (SELECT count(*) FROM participants
        WHERE competitionId = competitions.id AND attendance = 'attending') AS attendingCount,
      (SELECT count(*) FROM tasks WHERE competitionId = competitions.id AND done = 0) AS openTaskCount
    FROM competitions
    ORDER BY date, createdAt`);

/** Returns the competition with all its records, or null when it does not exist. */
export const getCompetitionData = (connection, { competitionId }) => {
  const [competition] = selectRecords(connection, 'competitions', { id: competitionId });
  return competition ? { competition, ...selectCollections(connection, competitionId) } : null;
};
