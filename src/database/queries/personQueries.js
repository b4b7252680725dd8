/**
 * Lists each person of the competitions other than `competitionId` once, with their details from
 * the latest one that they were entered in. The people of the latest competition come first.
 */
export const listEarlierPeople = (connection, { competitionId }) =>
  connection
    .executeSql(
      `SELECT personId, name, reading, phone, email, handicap, needsPickup, pickupArea,
        travelsIndependently, competitionName
      FROM (
        SELECT participants.id, competitions.name AS competitionName, date,
          row_number() OVER (PARTITION BY personId ORDER BY date DESC, createdAt DESC) AS recency
        FROM participants JOIN competitions ON competitions.id = competitionId
        WHERE competitionId <> ?
      ) JOIN participants USING (id)
      WHERE recency = 1
      ORDER BY date DESC, competitionId, sortOrder`,
      [competitionId],
    )
    .map(person => ({
      ...person,
      needsPickup: person.needsPickup === 1,
      travelsIndependently: person.travelsIndependently === 1,
    }));
