import initSqlJs from 'sql.js';
import { executeSqlJs } from '../../dev/standIns/executeSqlJs';
import { createRepository } from '../../src/database/createRepository';
import { prepareDatabase } from '../../src/database/prepareDatabase';

/** Opens an empty in-memory SQLite database. `exportFile()` returns its bytes. */
export const openInMemoryConnection = async () => {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    executeSql: (sql, parameters) => executeSqlJs(database, sql, parameters),
    exportFile: () => database.export(),
    close: () => database.close(),
  };
};

/** Returns the real repository over in-memory SQLite, with its `connection`. */
export const createInMemoryRepository = async () => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection);
  return { repository: createRepository(connection), connection };
};
