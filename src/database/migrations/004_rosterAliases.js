export default [
  `CREATE TABLE rosterAliases (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    participantId TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    FOREIGN KEY (competitionId, participantId) REFERENCES participants (competitionId, id)
      ON DELETE CASCADE
  ) STRICT`,
  'CREATE INDEX rosterAliasesByParticipant ON rosterAliases (competitionId, participantId)',
];
