import '../support/mockNativeModules';
import { nativeSqlite, resetNativeSqlite } from '../support/nativeSqlite';

/** Loads the adapter and the library again, as a JavaScript reload does. Native state remains. */
const reloadAdapter = () => {
  jest.resetModules();
  return require('../../src/services/openDatabase');
};

beforeEach(resetNativeSqlite);

test('executeSql binds its parameters and returns an array of rows', async () => {
  const connection = await reloadAdapter().openDatabase();

  expect(connection.executeSql('SELECT ? AS name, ? AS note', ["O'Brien", null])).toEqual([
    { name: "O'Brien", note: null },
  ]);
});

test('a second open in the same runtime uses the same connection', async () => {
  const { openDatabase } = reloadAdapter();
  (await openDatabase()).executeSql('PRAGMA foreign_keys = ON');

  expect((await openDatabase()).executeSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('a database that is already open after a reload is reopened with its data', async () => {
  (await reloadAdapter().openDatabase()).executeSql('PRAGMA user_version = 7');

  const connection = await reloadAdapter().openDatabase();

  expect(connection.executeSql('PRAGMA user_version')).toEqual([{ user_version: 7 }]);
});

test('a failed open rejects and can be retried', async () => {
  const { openDatabase } = reloadAdapter();
  nativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });

  await expect(openDatabase()).rejects.toThrow('unable to open database file');
  expect((await openDatabase()).executeSql('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
