// The method of https://sqlite.org/testing.html: move one failure through an operation, and check
// the database after each attempt.
import { range } from 'es-toolkit/math';
import { createRepository, WRITES } from '../../src/database/createRepository';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { runTransaction } from '../../src/database/runTransaction';
import { dumpTables } from '../support/backupFixtures';
import { openInMemoryConnection } from '../support/createInMemoryRepository';
import { createPlayerNames } from '../support/seedCompetition';
import { seedPreparedCompetition } from './support/seedPreparedCompetition';
import { createFailingConnection, recordStatements } from './support/statements';
import { getCaseParameters, WRITE_CASES } from './support/writeCases';

const PLAYER_COUNT = 12;
const IO_ERROR = new Error('disk I/O error');

const expectIntactDatabase = (connection, expectedTables) => {
  expect(dumpTables({ connection })).toEqual(expectedTables);
  expect(connection.executeSql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(connection.executeSql('PRAGMA foreign_key_check')).toEqual([]);
};

const expectNextWriteToSucceed = repository => {
  const competitionId = repository.createCompetition({
    values: { name: 'Next Cup', date: '2028-01-01' },
  });
  expect(repository.listCompetitions().at(-1).name).toBe('Next Cup');
  repository.deleteCompetition({ competitionId });
};

test('every write has a case', () => {
  expect(Object.keys(WRITE_CASES).sort()).toEqual(Object.keys(WRITES).sort());
});

describe.each(Object.keys(WRITE_CASES))('%s', writeName => {
  let successfulRun;

  beforeAll(async () => {
    const database = await seedPreparedCompetition(PLAYER_COUNT);
    const parameters = getCaseParameters(database, writeName);
    const previousTables = dumpTables(database);
    const statements = recordStatements(database.connection, connection =>
      createRepository(connection)[writeName](parameters),
    );
    successfulRun = { statements, previousTables, nextTables: dumpTables(database) };
  });

  test('changes data when no statement fails', () => {
    expect(successfulRun.nextTables).not.toEqual(successfulRun.previousTables);
  });

  test('changes nothing when any statement from BEGIN to COMMIT fails', async () => {
    const database = await seedPreparedCompetition(PLAYER_COUNT);
    const parameters = getCaseParameters(database, writeName);
    const expectedTables = dumpTables(database);

    for (const index of successfulRun.statements.keys()) {
      const failingConnection = createFailingConnection(database.connection, index, IO_ERROR);
      expect(() => createRepository(failingConnection)[writeName](parameters)).toThrow(IO_ERROR);
      expectIntactDatabase(database.connection, expectedTables);
      expectNextWriteToSucceed(database.repository);
    }
  });
});

describe('a full disk', () => {
  const countPages = ({ connection }) => connection.executeSql('PRAGMA page_count')[0].page_count;

  const limitPageCount = ({ connection }, pageCount) =>
    connection.executeSql(`PRAGMA max_page_count = ${pageCount}`);

  const LONG_PLAYERS = createPlayerNames(8).map(name => ({ name, note: 'x'.repeat(2000) }));

  const seedLongNotes = async () => {
    const database = await seedPreparedCompetition(PLAYER_COUNT);
    database.write('addParticipants', { valuesList: LONG_PLAYERS });
    return database;
  };

  const lengthenNotes = data => ({
    ...data,
    participants: data.participants.map(player => ({ ...player, note: 'y'.repeat(2000) })),
  });

  test.each([
    ['importRoster', () => ({ additions: LONG_PLAYERS })],
    ['duplicateCompetition', () => ({})],
    ['importCompetitions', data => ({ competitions: [lengthenNotes(data)] })],
  ])('at any page of %s changes nothing', async (writeName, getOverrides) => {
    const runWrite = database =>
      database.write(writeName, {
        ...getCaseParameters(database, writeName),
        ...getOverrides(database.getData()),
      });
    const unlimitedDatabase = await seedLongNotes();
    runWrite(unlimitedDatabase);
    const database = await seedLongNotes();
    const expectedTables = dumpTables(database);
    const addedPageCount = countPages(unlimitedDatabase) - countPages(database);
    expect(addedPageCount).toBeGreaterThan(1);

    for (const pageCount of range(countPages(database), countPages(unlimitedDatabase))) {
      limitPageCount(database, pageCount);
      expect(() => runWrite(database)).toThrow('database or disk is full');
      expectIntactDatabase(database.connection, expectedTables);
    }

    limitPageCount(database, countPages(unlimitedDatabase));
    runWrite(database);
    expect(dumpTables(database)).not.toEqual(expectedTables);
  });
});

test('a migration that fails at any statement succeeds on retry', async () => {
  const readSchema = connection =>
    connection.executeSql('SELECT sql FROM sqlite_schema ORDER BY name');
  const migratedConnection = await openInMemoryConnection();
  const statements = recordStatements(migratedConnection, prepareDatabase);

  for (const index of statements.keys()) {
    const connection = await openInMemoryConnection();
    const failingConnection = createFailingConnection(connection, index, IO_ERROR);
    expect(() => prepareDatabase(failingConnection)).toThrow(IO_ERROR);

    prepareDatabase(connection);
    expect(readSchema(connection)).toEqual(readSchema(migratedConnection));
  }
});

test('a transaction that a failed ROLLBACK left open blocks only one write', async () => {
  const { connection, repository } = await seedPreparedCompetition(PLAYER_COUNT);
  const expectedTables = dumpTables({ connection });
  connection.executeSql('BEGIN');
  connection.executeSql('DELETE FROM payments');

  expect(() => runTransaction(connection, () => {})).toThrow('within a transaction');

  expectIntactDatabase(connection, expectedTables);
  expectNextWriteToSucceed(repository);
});
