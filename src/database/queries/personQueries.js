import { groupBy, uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';
import { listCustomEntries } from '../../domain/participants/customValues';
import { PERSON_FIELDS } from '../../domain/records/participant';
import { convertBooleans, selectRecords } from '../statements';

const PERSON_COLUMNS = PERSON_FIELDS.map(field => `participants.${field}`).join(', ');

const SELECT_PEOPLE = `
  SELECT personId, ${PERSON_COLUMNS}, customValues, competitionId,
    competitions.name AS competitionName
  FROM participants JOIN competitions ON competitions.id = competitionId`;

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
  ${SELECT_PEOPLE}
  WHERE participants.rowid IN latestEntries
  ORDER BY date DESC, competitionId, sortOrder`;

const COMPETITION_PEOPLE_SQL = `${SELECT_PEOPLE}
  WHERE competitionId = ?
    AND personId NOT IN (SELECT personId FROM participants WHERE competitionId = ?)
  ORDER BY sortOrder`;

/**
 * Lists each person who is not in `competitionId` once, with their details from the latest
 * competition that they were entered in. The people of the latest competition come first. With
 * `sourceId`, it lists only the people and details of that competition. `earlierEntries` has a
 * person's custom values by field name.
 */
export const listEarlierPeople = (connection, { competitionId, sourceId }) => {
  const records = sourceId
    ? connection.executeSql(COMPETITION_PEOPLE_SQL, [sourceId, competitionId])
    : connection.executeSql(EARLIER_PEOPLE_SQL, [competitionId]);
  const fieldsByCompetitionId = groupBy(
    selectRecords(connection, 'customFields', {
      competitionId: uniq(records.map(record => record.competitionId)),
    }),
    field => field.competitionId,
  );

  return convertBooleans('participants', records).map(record => ({
    ...omit(record, ['customValues', 'competitionId']),
    earlierEntries: listCustomEntries(record, fieldsByCompetitionId[record.competitionId] ?? []),
  }));
};
