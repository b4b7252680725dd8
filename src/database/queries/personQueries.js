import { PERSON_FIELDS } from '../../domain/records/participant';
import { convertBooleans } from '../statements';

const PERSON_COLUMNS = PERSON_FIELDS.map(field => `participants.${field}`).join(', ');

// The entries of a person who is already in the competition are not read at all.
const EARLIER_PEOPLE_SQL = `
  WITH absentPeople AS (
    SELECT personId FROM (SELECT DISTINCT personId FROM participants)
    WHERE personId NOT IN (SELECT personId FROM participants WHERE competitionId = ?)
  ),
  latestEntries AS (
    SELECT (
      SELECT participants.rowid
      FROM participants JOIN competitions ON competitions.id = competitionId
      WHERE participants.personId = absentPeople.personId
      ORDER BY date DESC, createdAt DESC LIMIT 1
    ) FROM absentPeople
  )
  SELECT personId, ${PERSON_COLUMNS}, competitions.name AS competitionName
  FROM participants JOIN competitions ON competitions.id = competitionId
  WHERE participants.rowid IN latestEntries
  ORDER BY date DESC, competitionId, sortOrder`;

/**
 * Lists each person who is not in `competitionId` once, with their details from the latest
 * competition that they were entered in. The people of the latest competition come first.
 */
export const listEarlierPeople = (connection, { competitionId }) =>
  convertBooleans('participants', connection.executeSql(EARLIER_PEOPLE_SQL, [competitionId]));
