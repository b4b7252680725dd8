import { insertRecords, updateRecords } from '../../src/database/statements';
import { sentSnapshotContentSchema } from '../../src/domain/records/sentSnapshot';
import { seedCompetition } from './seedCompetition';
import { parseBackup, readCompetitions, serializeBackup } from './wholeBackup';

const TIMESTAMP = '2027-03-30T01:02:03.000Z';

const SEED = {
  details: {
    courseName: 'Lakeside',
    courseAddress: '1 Lake Road',
    meetTime: '07:30',
    teeIntervalMin: 7,
    startFormat: 'out_in',
    feeAmount: 5000,
    golfOnlyFeeAmount: 4000,
    partyOnlyFeeAmount: 3000,
    playerLimit: 28,
    notes: 'Jacket required\nSoft spikes only',
    replyDeadline: '2027-04-15',
    organizerName: 'Ann',
    organizerContact: 'ann@example.com',
  },
  players: [
    {
      name: 'Ann',
      reading: 'アン',
      phone: '090-0000-0001',
      email: 'ann@example.com',
      handicap: -2.1,
      needsPickup: true,
      pickupArea: 'North',
      note: 'Nut allergy',
      participation: 'golf_only',
      customEntries: [['Company', 'Acme']],
    },
    'Ben',
    { name: 'Cy', travelsIndependently: true },
    { name: 'Dee', attendance: 'undecided', isWaiting: true },
  ],
  groups: [['Ann', 'Ben'], ['Cy']],
  cars: [
    {
      driver: 'Ben',
      passengers: ['Ann'],
      label: 'Van',
      capacity: 6,
      departPlace: 'Station',
      departTime: '06:00',
      pickupNote: 'East exit',
      fuelAmount: 3000,
      tollAmount: 4300,
      isDriverSharingCosts: true,
    },
  ],
};

const buildRecords = ({ competitionId, getId }) => ({
  pairRules: { kind: 'apart', firstParticipantId: getId('Ann'), secondParticipantId: getId('Cy') },
  prizes: {
    rankLabel: 'Winner',
    itemName: 'Putter',
    costAmount: 9000,
    status: 'ready',
    quantity: 2,
    donorName: 'Pro Shop',
    entryOrder: 3,
  },
  prizeWinners: { prizeId: `${competitionId}-prizes`, participantId: getId('Ben') },
  runSheetItems: {
    time: '07:00',
    title: 'Check-in',
    place: 'Lobby',
    ownerName: 'Cy',
    note: 'Change',
  },
  tasks: {
    title: 'Book the course',
    starterKey: 'bookCourse',
    dueDate: '2027-03-31',
    dueDayOffset: -90,
    done: true,
    doneAt: TIMESTAMP,
  },
  payments: {
    participantId: getId('Dee'),
    payerName: 'Dee',
    amount: 5000,
    keptAmount: 2000,
    cancellationFeeAmount: 1000,
  },
  accountEntries: { kind: 'income', label: 'Sponsor', unitAmount: 10000, quantity: 2 },
});

/** seedCompetition with a row in every table, and a value other than the default in every column. */
export const seedFullCompetition = async ({ details, database: sharedDatabase } = {}) => {
  const database = await seedCompetition({
    ...SEED,
    details: { ...SEED.details, ...details },
    database: sharedDatabase,
  });
  const { connection, competitionId, getId, getData } = database;
  const insertRow = (table, values) =>
    insertRecords(connection, table, [{ ...values, competitionId }]);

  updateRecords(
    connection,
    'competitions',
    { id: competitionId },
    {
      broughtForwardAmount: -800,
      balanceSourceId: 'deleted-copy',
      balanceSourceOriginId: 'deleted-original',
      acknowledgedSourceBalance: -900,
      receptionOrder: 'start_time',
      participantOrder: 'handicap',
    },
  );
  updateRecords(
    connection,
    'customFields',
    { competitionId },
    { isShownOnRows: true, isOnPlayerList: true, isOnPairingSheet: true, isOnCheckInList: true },
  );
  updateRecords(
    connection,
    'participants',
    { id: getId('Ann') },
    { feeAmount: 0, hasArrived: true },
  );
  updateRecords(
    connection,
    'participants',
    { id: getId('Dee') },
    { vacatedGroupNumber: 2, vacatedCarNumber: 1, hasLostSeat: true },
  );
  updateRecords(
    connection,
    'groups',
    { id: database.groupIds[0] },
    { isStartTimeOverridden: true },
  );
  updateRecords(connection, 'groupMembers', { participantId: getId('Ann') }, { isLocked: true });
  updateRecords(connection, 'carPassengers', { competitionId }, { pickupTime: '06:20' });
  for (const [table, values] of Object.entries(buildRecords(database))) {
    insertRow(table, { ...values, id: `${competitionId}-${table}`, sortOrder: 1 });
  }
  insertRow('rosterAliases', {
    id: `${competitionId}-alias`,
    name: 'Annie',
    participantId: database.getId('Ann'),
    sortOrder: 1,
  });
  insertRow('messageTemplates', {
    id: `${competitionId}-template`,
    messageType: 'thanks',
    language: 'en',
    opening: 'Dear all',
    closing: 'Regards',
  });
  const content = sentSnapshotContentSchema.cast(
    {
      details: getData().competition,
      players: [],
      groups: [],
      cars: [],
      sections: ['details', 'signature'],
      newcomerIds: [],
    },
    { stripUnknown: true },
  );
  insertRow('sentSnapshots', {
    id: `${competitionId}-version`,
    messageType: 'personal_details',
    recipientPersonId: getData().participants[0].personId,
    content: JSON.stringify(content),
    channel: 'mail',
    isConfirmed: true,
    sentAt: TIMESTAMP,
    sortOrder: 1,
  });
  insertRow('hiddenSections', {
    id: `${competitionId}-section`,
    messageType: 'invitation',
    section: 'fee',
  });
  return database;
};

/** Returns the text of a backup of the whole `database`, after `editFile(file)` has changed it. */
export const createBackupText = ({ repository }, editFile = () => {}) => {
  const bytes = serializeBackup({
    createdOn: '2027-03-31',
    competitions: readCompetitions(repository),
  });
  const file = JSON.parse(Buffer.from(bytes));
  editFile(file);
  return JSON.stringify(file);
};

export const importBackupText = ({ repository }, text, resolutions) =>
  repository.importCompetitions({ competitions: parseBackup(text).competitions, resolutions });

/** Returns the rows of every table that SQLite lists, by table name. */
export const dumpTables = ({ connection }) =>
  Object.fromEntries(
    connection
      .executeSql("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .map(({ name }) => [name, connection.executeSql(`SELECT * FROM ${name} ORDER BY 1`)]),
  );
