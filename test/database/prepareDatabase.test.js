import { MIGRATIONS, prepareDatabase } from '../../src/database/prepareDatabase';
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
