import { indexBy } from '../../utils/collections';
import { selectRecords } from '../statements';

// Imported copies of one event share an originId. Of those with groups, the latest one counts.
// GROUP BY follows an index, so nothing is sorted, and one row is faster to read than thousands.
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
  ),
  pastGroups AS (
    SELECT json_group_array(participants.personId) AS personIds
    FROM groupMembers
    JOIN participants ON participants.id = groupMembers.participantId
    WHERE groupMembers.competitionId IN (SELECT id FROM pastCompetitions WHERE copyNumber = 1)
    GROUP BY groupMembers.competitionId, groupMembers.groupId
  )
  SELECT json_group_array(json(personIds)) AS groupsJson FROM pastGroups`;

/**
 * Lists the groups of earlier competitions in which participants of `competitionId` met, as arrays
 * of their ids in `competitionId`.
 */
export const listPastGroups = (connection, { competitionId }) => {
  const participants = selectRecords(connection, 'participants', { competitionId });
  const participantsByPersonId = indexBy(participants, 'personId');
  const [{ groupsJson }] = connection.executeSql(PAST_GROUPS_SQL, [competitionId]);
  return JSON.parse(groupsJson)
    .map(personIds => personIds.map(id => participantsByPersonId.get(id)?.id).filter(Boolean))
    .filter(participantIds => participantIds.length > 1);
};
