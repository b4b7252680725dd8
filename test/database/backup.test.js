import { range } from 'es-toolkit/math';
import { v4 as createId } from 'uuid';
import { copyWithNewIds } from '../../src/domain/backup/competitionCopies';
import { COLLECTIONS } from '../../src/domain/records/tables';
import {
  createBackupText,
  dumpTables,
  importBackupText,
  seedFullCompetition,
} from '../support/backupFixtures';
import { createInMemoryRepository } from '../support/createInMemoryRepository';
import { seedCompetition } from '../support/seedCompetition';
import { parseBackup } from '../support/wholeBackup';

const listNames = ({ repository }) => repository.listCompetitions().map(({ name }) => name);

const listStatuses = ({ repository }, text) => {
  const { competitions } = parseBackup(text);
  return competitions.map(data => repository.compareWithStored({ data, competitions }).status);
};

test('a competition that is already there unchanged is skipped, even with Keep both', async () => {
  const database = await seedFullCompetition();
  const resolutions = { [database.competitionId]: 'keepBoth' };

  expect(importBackupText(database, createBackupText(database), resolutions)).toBe(0);
  expect(listNames(database)).toEqual(['Spring Cup']);
});

test('a competition that differs only in updatedAt is unchanged', async () => {
  const database = await seedFullCompetition();
  const text = createBackupText(database, file => {
    file.competitions[0].competition.updatedAt = '2020-01-01T00:00:00.000Z';
  });

  expect(listStatuses(database, text)).toEqual(['unchanged']);
});

test.each(COLLECTIONS)('a competition with other %s is different', async collection => {
  const database = await seedFullCompetition();
  const text = createBackupText(database);

  database.connection.executeSql(`DELETE FROM ${collection}`);

  expect(listStatuses(database, text)).toEqual(['different']);
});

describe('a competition that differs', () => {
  const createConflict = async () => {
    const database = await seedFullCompetition();
    const text = createBackupText(database);
    const backedUpTables = dumpTables(database);
    database.write('deleteParticipant', { id: database.getId('Ben') });
    database.write('addParticipants', { valuesList: [{ name: 'Eve' }] });
    const resolveConflict = resolution =>
      importBackupText(database, text, { [database.competitionId]: resolution });
    return { database, text, backedUpTables, resolveConflict };
  };

  const getCopy = ({ repository, competitionId }) =>
    repository.getCompetitionData({
      competitionId: repository.listCompetitions().find(({ id }) => id !== competitionId).id,
    });

  test.each([undefined, 'keepMine'])('stays as it is with the resolution %s', async resolution => {
    const { database, resolveConflict } = await createConflict();
    const previousTables = dumpTables(database);

    resolveConflict(resolution);

    expect(dumpTables(database)).toEqual(previousTables);
  });

  test("becomes exactly the file's version with Replace", async () => {
    const { database, backedUpTables, resolveConflict } = await createConflict();

    resolveConflict('replace');

    expect(dumpTables(database)).toEqual(backedUpTables);
  });

  test('stays as it is beside the copy with Keep both', async () => {
    const { database, resolveConflict } = await createConflict();
    const previousData = database.getData();

    resolveConflict('keepBoth');

    expect(database.getData()).toEqual(previousData);
    expect(getCopy(database).participants.map(({ name }) => name)).toEqual([
      'Ann',
      'Ben',
      'Cy',
      'Dee',
    ]);
  });

  test('has the same originId and people as its kept copy', async () => {
    const { database, resolveConflict } = await createConflict();

    resolveConflict('keepBoth');

    const copy = getCopy(database);
    expect(copy.competition.originId).toBe(database.competitionId);
    expect(copy.participants[0].personId).toBe(database.getData().participants[0].personId);
  });

  test('gives a kept copy whose optional links point to its own participants', async () => {
    const { database, resolveConflict } = await createConflict();

    resolveConflict('keepBoth');

    const copy = getCopy(database);
    const [, ben, , dee] = copy.participants;
    expect(copy).toMatchObject({
      cars: [{ driverParticipantId: ben.id }],
      prizeWinners: [{ prizeId: copy.prizes[0].id, participantId: ben.id }],
      payments: [{ participantId: dee.id }],
    });
  });

  test('is not copied again when the same file is imported twice', async () => {
    const { database, resolveConflict } = await createConflict();

    resolveConflict('keepBoth');
    resolveConflict('keepBoth');

    expect(listNames(database)).toEqual(['Spring Cup', 'Spring Cup']);
  });

  test('is restored together with its kept copy', async () => {
    const { database, resolveConflict } = await createConflict();
    resolveConflict('keepBoth');
    const target = await createInMemoryRepository();

    importBackupText(target, createBackupText(database));

    expect(dumpTables(target)).toEqual(dumpTables(database));
  });
});

describe('a stored copy, and a file with two other versions of its event', () => {
  /** The file has the original (Ann, Ben), and a copy with the stored copy's content (Ann). */
  const createVersions = async () => {
    const source = await seedCompetition({ players: ['Ann'] });
    const [storedCopy, fileCopy] = range(2).map(() => copyWithNewIds(source.getData(), createId));
    source.write('addParticipants', { valuesList: [{ name: 'Ben' }] });
    const { repository } = await createInMemoryRepository();
    repository.importCompetitions({ competitions: [storedCopy] });
    return { repository, original: source.getData(), fileCopy };
  };

  test('the copy that is already on the phone survives Replace for the other version', async () => {
    const { repository, original, fileCopy } = await createVersions();

    repository.importCompetitions({
      competitions: [original, fileCopy],
      resolutions: { [original.competition.id]: 'replace' },
    });

    expect(repository.listCompetitions().map(row => row.participantCount)).toEqual([2, 1]);
  });

  test('only one version offers to replace the stored copy', async () => {
    const { repository, original, fileCopy } = await createVersions();
    fileCopy.competition.name = 'May Medal';
    const competitions = [original, fileCopy];

    const results = competitions.map(data => repository.compareWithStored({ data, competitions }));

    expect(results.map(({ status }) => status)).toEqual(['different', 'new']);
  });
});

test('a competition with Keep mine is not read again by the import', async () => {
  const database = await seedFullCompetition();
  const text = createBackupText(database);
  const executeSql = jest.spyOn(database.connection, 'executeSql');

  importBackupText(database, text, { [database.competitionId]: 'keepMine' });

  expect(executeSql.mock.calls.map(([sql]) => sql.split(' ')[0])).toEqual(['BEGIN', 'COMMIT']);
});

test('a record id that another competition uses refuses the whole import', async () => {
  const source = await seedFullCompetition();
  await seedFullCompetition({
    database: source,
    details: { name: 'Autumn Cup', date: '2027-10-02' },
  });
  const text = createBackupText(source, ({ competitions }) => {
    competitions[1].tasks[0].id = competitions[0].tasks[0].id;
  });
  const target = await createInMemoryRepository();

  expect(() => importBackupText(target, text)).toThrow('BACKUP_ID_IN_USE {"name":"Autumn Cup"}');
  expect(listNames(target)).toEqual([]);
});

test('the repository checks the rules itself', async () => {
  const data = (await seedFullCompetition()).getData();
  data.participants[0].attendance = 'declined';
  const { repository } = await createInMemoryRepository();

  expect(() => repository.importCompetitions({ competitions: [data] })).toThrow('notAttending');
});

test('a field that is not a column never reaches SQL', async () => {
  const data = (await seedFullCompetition()).getData();
  data.competition['not a column'] = 1;
  data.participants[0]['not a column'] = 1;
  const { repository } = await createInMemoryRepository();

  expect(repository.importCompetitions({ competitions: [data] })).toBe(1);
});

test('a kept copy does not count twice in pairing history', async () => {
  const database = await seedCompetition({ players: ['Ann', 'Ben'], groups: [['Ann', 'Ben']] });
  const text = createBackupText(database);
  const competitionId = database.write('duplicateCompetition', {
    values: { name: 'Autumn Cup', date: '2027-10-02' },
  });
  database.write('addGroup');

  importBackupText(database, text, { [database.competitionId]: 'keepBoth' });

  expect(listNames(database)).toEqual(['Spring Cup', 'Spring Cup', 'Autumn Cup']);
  expect(database.repository.listPastGroups({ competitionId })).toHaveLength(1);
});
