import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { openInMemoryConnection } from '../support/createInMemoryRepository';
import { seedCompetition } from '../support/seedCompetition';

const getVersion = connection => connection.executeSql('PRAGMA user_version')[0].user_version;

test('switches foreign keys on', async () => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection);
  expect(connection.executeSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('switches secure deletion on', async () => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection);
  expect(connection.executeSql('PRAGMA secure_delete')).toEqual([{ secure_delete: 1 }]);
});

test('runs only the migrations after the stored version', async () => {
  const { connection } = await seedCompetition();
  prepareDatabase(connection, [...MIGRATIONS, ['CREATE TABLE extra (id TEXT)']]);
  expect(getVersion(connection)).toBe(MIGRATIONS.length + 1);
});

test('a failing migration leaves the schema and its version as they were', async () => {
  const { connection } = await seedCompetition();
  const failingMigration = ['CREATE TABLE extra (id TEXT)', 'DROP TABLE missing'];

  expect(() => prepareDatabase(connection, [...MIGRATIONS, failingMigration])).toThrow(
    'no such table',
  );

  expect(getVersion(connection)).toBe(MIGRATIONS.length);
  expect(connection.executeSql("SELECT name FROM sqlite_schema WHERE name = 'extra'")).toEqual([]);
});

test('refuses a database from a newer version', async () => {
  const connection = await openInMemoryConnection();
  connection.executeSql('PRAGMA user_version = 99');
  expect(() => prepareDatabase(connection)).toThrow('DATABASE_TOO_NEW');
});

test('keeps temporary data in memory', async () => {
  const { connection } = await seedCompetition();

  expect(connection.executeSql('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});

test('a migration that rebuilds a parent table keeps its child records', async () => {
  const { connection, getGroupNames } = await seedCompetition({
    players: ['Ann'],
    groups: [['Ann']],
  });
  const [{ sql }] = connection.executeSql("SELECT sql FROM sqlite_schema WHERE name = 'groups'");
  const rebuildGroups = [
    sql.replace('groups', 'newGroups'),
    'INSERT INTO newGroups SELECT * FROM groups',
    'DROP TABLE groups',
    'ALTER TABLE newGroups RENAME TO groups',
  ];

  prepareDatabase(connection, [...MIGRATIONS, rebuildGroups]);

  expect(getGroupNames()).toEqual([['Ann']]);
});

describe('a migration that breaks a foreign key', () => {
  let database;

  beforeEach(async () => {
    database = await seedCompetition({ players: ['Ann'], groups: [['Ann']] });
    expect(() =>
      prepareDatabase(database.connection, [...MIGRATIONS, ['DELETE FROM groups']]),
    ).toThrow('from groupMembers to groups');
  });

  test('is rolled back', () => {
    expect(database.getGroupNames()).toEqual([['Ann']]);
  });

  test('leaves foreign keys on', () => {
    expect(database.connection.executeSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
