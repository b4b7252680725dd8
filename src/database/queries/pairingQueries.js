// Imported copies of one event share an originId. Of those with groups, the latest one counts.
const PAST_GROUPS_SQL = `
  WITH pastCompetitions AS (
    SELECT past.id,
      row_number() OVER (
        PARTITION BY past.originId ORDER BY past.updatedAt DESC, past.rowid DESC
      ) AS copyNumber
    FROM competitions AS planned
    JOIN competitions AS past ON (past.date, past.createdAt) < (planned.date, planned.createdAt)
    WHERE planned.id = ? AND past.originId <> planned.originId
      AND EXISTS (SELECT 1 FROM groupMembers WHERE competitionId = past.id)
  )
  SELECT json_group_array(player.id) AS participantIds
  FROM participants AS player
  JOIN participants AS pastPlayer ON pastPlayer.personId = player.personId
  JOIN groupMembers ON groupMembers.participantId = pastPlayer.id
  WHERE player.competitionId = ?
    AND pastPlayer.competitionId IN (SELECT id FROM pastCompetitions WHERE copyNumber = 1)
  GROUP BY groupMembers.groupId
  HAVING count(*) > 1`;

/**
 * Lists the groups of earlier competitions in which participants of `competitionId` met, as arrays
 * of their ids in `competitionId`.
 */
export const listPastGroups = (connection, { competitionId }) =>
  connection
    .executeSql(PAST_GROUPS_SQL, [competitionId, competitionId])
    .map(row => JSON.parse(row.participantIds));
