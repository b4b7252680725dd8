import RefusalError from '../domain/rules/RefusalError';
import initialSchema from './migrations/001_initialSchema';
import { runTransaction } from './runTransaction';

/**
 * Migration N, at index N - 1, produces schema version N. A migration is an array of statements,
 * because nitro-sqlite runs only the first statement of a string.
 */
export const MIGRATIONS = [initialSchema];

/** Configures a newly opened connection and migrates its schema. Refuses a newer schema. */
export const prepareDatabase = (connection, migrations = MIGRATIONS) => {
  connection.executeSql('PRAGMA foreign_keys = ON');
  connection.executeSql('PRAGMA secure_delete = ON');

  const [{ user_version: storedVersion }] = connection.executeSql('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new RefusalError('DATABASE_TOO_NEW', { version: storedVersion });
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    runTransaction(connection, () => {
      migrations[version - 1].forEach(statement => connection.executeSql(statement));
      connection.executeSql(`PRAGMA user_version = ${version}`);
    });
  }
};
