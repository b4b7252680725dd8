// Moves each winner into a table of its own, under the id of the prize. SQLite cannot drop a column
// that a foreign key names, so the prizes table is rebuilt.
export default [
  `CREATE TABLE newPrizes (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    rankLabel TEXT NOT NULL CHECK (rankLabel <> ''),
    itemName TEXT,
    costAmount INTEGER CHECK (costAmount >= 0),
    quantity INTEGER NOT NULL DEFAULT 1 CHECK (quantity >= 1),
    donorName TEXT,
    status TEXT NOT NULL CHECK (status IN ('not_started', 'ordered', 'ready', 'handed_out')),
    entryOrder INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    UNIQUE (competitionId, id)
  ) STRICT`,
  `INSERT INTO newPrizes
    (id, competitionId, rankLabel, itemName, costAmount, status, entryOrder, sortOrder)
    SELECT id, competitionId, rankLabel, itemName, costAmount, status, sortOrder, sortOrder
    FROM prizes ORDER BY rowid`,

  `CREATE TABLE prizeWinners (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    prizeId TEXT NOT NULL,
    participantId TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    UNIQUE (competitionId, prizeId, participantId),
    FOREIGN KEY (competitionId, prizeId) REFERENCES prizes (competitionId, id) ON DELETE CASCADE,
    FOREIGN KEY (competitionId, participantId)
      REFERENCES participants (competitionId, id) ON DELETE CASCADE
  ) STRICT`,
  'CREATE INDEX prizeWinnersByParticipant ON prizeWinners (competitionId, participantId)',
  `INSERT INTO prizeWinners (id, competitionId, prizeId, participantId, sortOrder)
    SELECT id, competitionId, id, winnerParticipantId, sortOrder
    FROM prizes WHERE winnerParticipantId IS NOT NULL ORDER BY rowid`,

  'DROP TABLE prizes',
  'ALTER TABLE newPrizes RENAME TO prizes',
];
