const defineBoolean = column => `${column} INTEGER NOT NULL DEFAULT 0 CHECK (${column} IN (0, 1))`;

export default [
  'ALTER TABLE competitions ADD COLUMN playerLimit INTEGER CHECK (playerLimit >= 1)',
  'ALTER TABLE competitions ADD COLUMN golfOnlyFeeAmount INTEGER CHECK (golfOnlyFeeAmount >= 0)',
  'ALTER TABLE competitions ADD COLUMN partyOnlyFeeAmount INTEGER CHECK (partyOnlyFeeAmount >= 0)',
  `ALTER TABLE competitions ADD COLUMN participantOrder TEXT NOT NULL DEFAULT 'entry'
    CHECK (participantOrder IN ('entry', 'reading', 'handicap'))`,

  `ALTER TABLE participants ADD COLUMN participation TEXT NOT NULL DEFAULT 'golf_and_party'
    CHECK (participation IN ('golf_and_party', 'golf_only', 'party_only'))`,
  `ALTER TABLE participants ADD COLUMN waitingOrder INTEGER
    CHECK (waitingOrder IS NULL OR attendance = 'undecided')`,
  'ALTER TABLE participants ADD COLUMN customValues TEXT',

  `CREATE TABLE customFields (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    valueKey TEXT NOT NULL,
    ${defineBoolean('isShownOnRows')},
    ${defineBoolean('isOnPlayerList')},
    ${defineBoolean('isOnPairingSheet')},
    ${defineBoolean('isOnCheckInList')},
    groupingRule TEXT NOT NULL DEFAULT 'none' CHECK (groupingRule IN ('none', 'together', 'spread')),
    sortOrder INTEGER NOT NULL,
    UNIQUE (competitionId, valueKey)
  ) STRICT`,

  `UPDATE sentSnapshots SET content = json_set(
    content,
    '$.details.golfOnlyFeeAmount', NULL,
    '$.details.partyOnlyFeeAmount', NULL,
    '$.players', json((
      SELECT json_group_array(json_set(value, '$.participation', 'golf_and_party'))
      FROM json_each(content, '$.players')
    ))
  )`,
];
