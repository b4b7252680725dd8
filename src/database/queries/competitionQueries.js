import { selectCollections } from '../records';
import { selectRecords } from '../statements';

/**
 * Lists every competition in date order, with the counts that its card shows. Of the versions of one
 * event, the original or else the oldest is the organiser's own, and the others are imported copies.
 */
export const listCompetitions = connection =>
  connection.executeSql(`
    SELECT id, name, date, courseName, currency, createdAt,
      row_number() OVER (PARTITION BY originId ORDER BY id <> originId, rowid) > 1 AS isImportedCopy,
      (SELECT count(*) FROM participants WHERE competitionId = competitions.id) AS participantCount,
      (SELECT count(*) FROM participants
        WHERE competitionId = competitions.id AND attendance = 'attending') AS attendingCount,
      (SELECT count(*) FROM tasks WHERE competitionId = competitions.id AND done = 0) AS openTaskCount
    FROM competitions
    ORDER BY date, createdAt, isImportedCopy, rowid`);

/** Returns the competition with all its records, or null when it does not exist. */
export const getCompetitionData = (connection, { competitionId }) => {
  const [competition] = selectRecords(connection, 'competitions', { id: competitionId });
  return competition ? { competition, ...selectCollections(connection, competitionId) } : null;
};
