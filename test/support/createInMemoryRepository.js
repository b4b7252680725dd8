import initSqlJs from 'sql.js';
import { executeSqlJs } from '../../dev/standIns/executeSqlJs';
import { createRepository } from '../../src/database/createRepository';
import { prepareDatabase } from '../../src/database/prepareDatabase';

/** Opens an in-memory SQLite database, empty or from `fileBytes`. `exportFile()` returns its bytes. */
export const openInMemoryConnection = async fileBytes => {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    executeSql: (sql, parameters) => executeSqlJs(database, sql, parameters),
    exportFile: () => database.export(),
    close: () => database.close(),
  };
};

/** Returns the real repository over in-memory SQLite, with its `connection`. */
export const createInMemoryRepository = async fileBytes => {
  const connection = await openInMemoryConnection(fileBytes);
  prepareDatabase(connection);
  return { repository: createRepository(connection), connection };
};
