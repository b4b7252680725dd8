const COMPETITION_ID = 'competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE';

// A competition's only snapshot becomes confirmed final details with every section, and takes the
// id of the competition.
export default [
  `CREATE TABLE newSentSnapshots (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    messageType TEXT NOT NULL CHECK (
      messageType IN ('final_details', 'change_notice', 'personal_details')
    ),
    recipientPersonId TEXT CHECK ((recipientPersonId IS NULL) = (messageType != 'personal_details')),
    content TEXT NOT NULL CHECK (json_valid(content)),
    channel TEXT CHECK (channel IN ('copy', 'share', 'mail')),
    isConfirmed INTEGER NOT NULL CHECK (isConfirmed IN (0, 1)),
    sentAt TEXT NOT NULL,
    sortOrder INTEGER NOT NULL
  ) STRICT`,
  `INSERT INTO newSentSnapshots
    SELECT competitionId, competitionId, 'final_details', NULL, json_set(
      content,
      '$.sections',
      json_array('details', 'groups', 'headCounts', 'cars', 'fee', 'notes', 'signature'),
      '$.newcomerIds',
      json_array()
    ), NULL, 1, sentAt, 1
    FROM sentSnapshots ORDER BY rowid`,
  'DROP TABLE sentSnapshots',
  'ALTER TABLE newSentSnapshots RENAME TO sentSnapshots',
  'CREATE INDEX sentSnapshotsByCompetition ON sentSnapshots (competitionId)',

  `CREATE TABLE hiddenSections (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    messageType TEXT NOT NULL,
    section TEXT NOT NULL,
    UNIQUE (competitionId, messageType, section)
  ) STRICT`,
];
