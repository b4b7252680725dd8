// The native half of react-native-nitro-sqlite, over sql.js. Like the phone's build, sql.js starts
// with foreign keys off and prepares only the first statement of a string.
import initSqlJs from 'sql.js';
import { executeSqlJs } from '../../dev/standIns/executeSqlJs';

let Database;
const openDatabases = new Map();
const storedFiles = new Map();

/** Loads SQLite, and forgets every database. */
export const resetNativeSqlite = async () => {
  ({ Database } = await initSqlJs());
  openDatabases.clear();
  storedFiles.clear();
};

export const nativeSqlite = {
  open: jest.fn(name => {
    if (openDatabases.has(name)) {
      throw new Error(
        `Database ${name} is already open. There is already a connection to the database.`,
      );
    }
    openDatabases.set(name, new Database(storedFiles.get(name)));
  }),

  close: name => {
    storedFiles.set(name, openDatabases.get(name).export());
    openDatabases.delete(name);
  },

  execute: (name, sql, parameters = []) => {
    if (parameters.includes(undefined)) {
      throw new Error(`parameters contains undefined in: ${sql}`);
    }
    try {
      return { results: executeSqlJs(openDatabases.get(name), sql, parameters) };
    } catch (error) {
      throw new Error(`[SqlExecutionError] ${error.message}`);
    }
  },
};
