// SQLite cannot change a CHECK, so the payments and messageTemplates tables are rebuilt.
export default [
  'ALTER TABLE competitions ADD COLUMN balanceSourceId TEXT',
  'ALTER TABLE competitions ADD COLUMN balanceSourceOriginId TEXT',
  'ALTER TABLE competitions ADD COLUMN acknowledgedSourceBalance INTEGER',
  `ALTER TABLE competitions ADD COLUMN receptionOrder TEXT NOT NULL DEFAULT 'reading'
    CHECK (receptionOrder IN ('reading', 'start_time'))`,

  `CREATE TABLE newPayments (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    participantId TEXT UNIQUE,
    payerName TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount >= 0),
    keptAmount INTEGER NOT NULL DEFAULT 0 CHECK (keptAmount >= 0),
    cancellationFeeAmount INTEGER NOT NULL DEFAULT 0 CHECK (cancellationFeeAmount >= 0),
    sortOrder INTEGER NOT NULL,
    FOREIGN KEY (competitionId, participantId) REFERENCES participants (competitionId, id),
    FOREIGN KEY (participantId) REFERENCES participants (id) ON DELETE SET NULL
  ) STRICT`,
  // isKept has no effect on the payment of someone who attends.
  `INSERT INTO newPayments
    (id, competitionId, participantId, payerName, amount, keptAmount, sortOrder)
    SELECT payments.id, payments.competitionId, participantId, payerName, amount,
      iif(isKept AND attendance IS NOT 'attending', amount, 0), payments.sortOrder
    FROM payments LEFT JOIN participants ON participants.id = participantId
    ORDER BY payments.rowid`,
  'DROP TABLE payments',
  'ALTER TABLE newPayments RENAME TO payments',
  'CREATE INDEX paymentsByCompetition ON payments (competitionId)',

  `CREATE TABLE newMessageTemplates (
    id TEXT PRIMARY KEY,
    competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE,
    messageType TEXT NOT NULL CHECK (messageType IN (
      'final_details', 'invitation', 'reminder', 'payment_reminder', 'change_notice', 'thanks'
    )),
    language TEXT NOT NULL,
    opening TEXT,
    closing TEXT,
    UNIQUE (competitionId, messageType, language)
  ) STRICT`,
  `INSERT INTO newMessageTemplates
    SELECT id, competitionId, messageType, language, opening, closing
    FROM messageTemplates ORDER BY rowid`,
  'DROP TABLE messageTemplates',
  'ALTER TABLE newMessageTemplates RENAME TO messageTemplates',
];
