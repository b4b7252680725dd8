// Each link between records is a composite foreign key that includes competitionId, so no link can
// cross competitions.

const DATE_GLOB = "'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";
const TIME_GLOB = "'[0-2][0-9]:[0-5][0-9]'";

const COMPETITION_ID = 'competitionId TEXT NOT NULL REFERENCES competitions (id) ON DELETE CASCADE';

const defineBoolean = column => `${column} INTEGER NOT NULL DEFAULT 0 CHECK (${column} IN (0, 1))`;

const defineRequiredLink = (column, table) =>
  `FOREIGN KEY (competitionId, ${column}) REFERENCES ${table} (competitionId, id) ON DELETE CASCADE`;

// SET NULL on the composite key would also clear competitionId, so a second key carries the action.
const defineOptionalParticipantLink = column =>
  `FOREIGN KEY (competitionId, ${column}) REFERENCES participants (competitionId, id),
    FOREIGN KEY (${column}) REFERENCES participants (id) ON DELETE SET NULL`;

export default [
  // originId equals id, except in an imported copy, where it identifies the same real-world event.
  `CREATE TABLE competitions (
    id TEXT PRIMARY KEY,
    originId TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    date TEXT NOT NULL CHECK (date GLOB ${DATE_GLOB}),
    courseName TEXT,
    courseAddress TEXT,
    meetTime TEXT CHECK (meetTime GLOB ${TIME_GLOB}),
    firstTeeTime TEXT CHECK (firstTeeTime GLOB ${TIME_GLOB}),
    teeIntervalMin INTEGER NOT NULL CHECK (teeIntervalMin BETWEEN 1 AND 30),
    startFormat TEXT NOT NULL CHECK (startFormat IN ('one_tee', 'out_in', 'shotgun')),
    feeYen INTEGER CHECK (feeYen >= 0),
    notes TEXT,
    replyDeadline TEXT CHECK (replyDeadline GLOB ${DATE_GLOB}),
    organizerName TEXT,
    organizerContact TEXT,
    broughtForwardYen INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX competitionsByDate ON competitions (date)',

  // personId identifies one person across competitions. A null feeYen means the competition's fee.
  // The vacated numbers are the group and passenger seat that a substitute would take over.
  `CREATE TABLE participants (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    personId TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    reading TEXT,
    phone TEXT,
    email TEXT,
    handicap REAL CHECK (handicap BETWEEN -10 AND 54),
    attendance TEXT NOT NULL CHECK (attendance IN ('undecided', 'attending', 'declined')),
    ${defineBoolean('needsPickup')},
    pickupArea TEXT,
    ${defineBoolean('travelsIndependently')},
    note TEXT,
    feeYen INTEGER CHECK (feeYen >= 0),
    ${defineBoolean('hasArrived')},
    vacatedGroupNumber INTEGER CHECK (vacatedGroupNumber >= 1),
    vacatedCarNumber INTEGER CHECK (vacatedCarNumber >= 1),
    sortOrder INTEGER NOT NULL,
    UNIQUE (competitionId, id),
    UNIQUE (personId, competitionId)
  ) STRICT`,
  'CREATE INDEX participantsByAttendance ON participants (competitionId, attendance)',

  `CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    number INTEGER NOT NULL CHECK (number >= 1),
    startTime TEXT CHECK (startTime GLOB ${TIME_GLOB}),
    ${defineBoolean('isStartTimeOverridden')},
    side TEXT NOT NULL CHECK (side IN ('OUT', 'IN')),
    UNIQUE (competitionId, id),
    UNIQUE (competitionId, number)
  ) STRICT`,

  `CREATE TABLE groupMembers (
    participantId TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    groupId TEXT NOT NULL,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 4),
    ${defineBoolean('isLocked')},
    UNIQUE (competitionId, groupId, slot),
    ${defineRequiredLink('participantId', 'participants')},
    ${defineRequiredLink('groupId', 'groups')}
  ) STRICT`,

  `CREATE TABLE pairRules (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    kind TEXT NOT NULL CHECK (kind IN ('together', 'apart')),
    firstParticipantId TEXT NOT NULL,
    secondParticipantId TEXT NOT NULL CHECK (secondParticipantId <> firstParticipantId),
    sortOrder INTEGER NOT NULL,
    ${defineRequiredLink('firstParticipantId', 'participants')},
    ${defineRequiredLink('secondParticipantId', 'participants')}
  ) STRICT`,
  `CREATE UNIQUE INDEX pairRulesByPair ON pairRules (
    competitionId,
    min(firstParticipantId, secondParticipantId),
    max(firstParticipantId, secondParticipantId)
  )`,
  'CREATE INDEX pairRulesByFirstParticipant ON pairRules (competitionId, firstParticipantId)',
  'CREATE INDEX pairRulesBySecondParticipant ON pairRules (competitionId, secondParticipantId)',

  `CREATE TABLE cars (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    number INTEGER NOT NULL CHECK (number >= 1),
    label TEXT,
    driverParticipantId TEXT UNIQUE,
    capacity INTEGER NOT NULL CHECK (capacity BETWEEN 1 AND 9),
    departPlace TEXT,
    departTime TEXT CHECK (departTime GLOB ${TIME_GLOB}),
    pickupNote TEXT,
    UNIQUE (competitionId, id),
    UNIQUE (competitionId, number),
    ${defineOptionalParticipantLink('driverParticipantId')}
  ) STRICT`,

  `CREATE TABLE carPassengers (
    participantId TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    carId TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    ${defineRequiredLink('participantId', 'participants')},
    ${defineRequiredLink('carId', 'cars')}
  ) STRICT`,
  'CREATE INDEX carPassengersByCar ON carPassengers (competitionId, carId)',

  `CREATE TABLE prizes (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    rankLabel TEXT NOT NULL CHECK (rankLabel <> ''),
    itemName TEXT,
    costYen INTEGER CHECK (costYen >= 0),
    status TEXT NOT NULL CHECK (status IN ('not_started', 'ordered', 'ready', 'handed_out')),
    winnerParticipantId TEXT,
    sortOrder INTEGER NOT NULL,
    ${defineOptionalParticipantLink('winnerParticipantId')}
  ) STRICT`,
  'CREATE INDEX prizesByCompetition ON prizes (competitionId)',
  'CREATE INDEX prizesByWinner ON prizes (winnerParticipantId)',

  `CREATE TABLE runSheetItems (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    time TEXT NOT NULL CHECK (time GLOB ${TIME_GLOB}),
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    place TEXT,
    ownerName TEXT,
    note TEXT,
    sortOrder INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX runSheetItemsByCompetition ON runSheetItems (competitionId)',

  `CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    dueDate TEXT CHECK (dueDate GLOB ${DATE_GLOB}),
    ${defineBoolean('done')},
    doneAt TEXT,
    sortOrder INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX tasksByCompetition ON tasks (competitionId, done)',

  `CREATE TABLE messageTemplates (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    messageType TEXT NOT NULL CHECK (
      messageType IN ('final_details', 'invitation', 'reminder', 'change_notice', 'thanks')
    ),
    language TEXT NOT NULL,
    opening TEXT,
    closing TEXT,
    UNIQUE (competitionId, messageType, language)
  ) STRICT`,

  // content is JSON: the details, groups and cars as participants last received them.
  `CREATE TABLE sentSnapshots (
    ${COMPETITION_ID} PRIMARY KEY,
    content TEXT NOT NULL CHECK (json_valid(content)),
    sentAt TEXT NOT NULL
  ) STRICT`,

  // amountYen is the money held from one payer. payerName outlives a deleted participant.
  `CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    participantId TEXT UNIQUE,
    payerName TEXT NOT NULL,
    amountYen INTEGER NOT NULL CHECK (amountYen > 0),
    ${defineBoolean('isKept')},
    sortOrder INTEGER NOT NULL,
    ${defineOptionalParticipantLink('participantId')}
  ) STRICT`,
  'CREATE INDEX paymentsByCompetition ON payments (competitionId)',

  `CREATE TABLE accountEntries (
    id TEXT PRIMARY KEY,
    ${COMPETITION_ID},
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense')),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
    unitYen INTEGER NOT NULL CHECK (unitYen >= 0),
    quantity INTEGER NOT NULL CHECK (quantity >= 1),
    sortOrder INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX accountEntriesByCompetition ON accountEntries (competitionId)',
];
