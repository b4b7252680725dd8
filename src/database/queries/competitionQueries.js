import { toBalanceSource } from '../balanceRecords';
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

/** Lists the versions of one event: that with the same `id`, the original, then the oldest copy. */
export const listStoredVersions = (connection, { id, originId }) =>
  connection.executeSql(
    `SELECT id FROM competitions WHERE id = ? OR originId = ?
      ORDER BY id <> ?, id <> originId, rowid`,
    [id, originId, id],
  );

/**
 * Returns toBalanceSource for a competition, or null after its deletion. `originId` finds it after
 * an import has replaced it with a version that has another `id`.
 */
export const findBalanceSource = (connection, { id, originId }) => {
  const [version] = listStoredVersions(connection, { id, originId });
  return version
    ? toBalanceSource(getCompetitionData(connection, { competitionId: version.id }))
    : null;
};
