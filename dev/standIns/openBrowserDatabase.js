import { fromUint8Array, toUint8Array } from 'js-base64';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { executeSqlJs } from './executeSqlJs';

const PERSIST_DELAY_MS = 300;
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

/** Opens SQLite in memory, and keeps its file in localStorage under `storageKey`. */
export const openBrowserDatabase = async (storageKey, fillNewDatabase) => {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const storedFile = localStorage.getItem(storageKey);
  const database = new Database(storedFile && toUint8Array(storedFile));
  let hasUnsavedCommit = false;

  const persistFile = () => {
    if (!hasUnsavedCommit) {
      return;
    }
    hasUnsavedCommit = false;
    // export() reopens the database, which resets the connection's pragmas.
    const assignments = CONNECTION_PRAGMAS.map(
      name => `PRAGMA ${name} = ${executeSqlJs(database, `PRAGMA ${name}`)[0][name]}`,
    );
    const file = database.export();
    assignments.forEach(assignment => database.run(assignment));
    localStorage.setItem(storageKey, fromUint8Array(file));
  };
  window.addEventListener('pagehide', persistFile);

  const connection = {
    executeSql: (sql, parameters) => {
      const rows = executeSqlJs(database, sql, parameters);
      if (sql === 'COMMIT') {
        hasUnsavedCommit = true;
        setTimeout(persistFile, PERSIST_DELAY_MS);
      }
      return rows;
    },
  };
  if (storedFile === null) {
    fillNewDatabase?.(connection);
  }
  return connection;
};
