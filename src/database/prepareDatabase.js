import RefusalError from '../domain/rules/RefusalError';
import { MIGRATIONS } from './migrations/migrations';
import { runTransaction } from './runTransaction';

const runMigration = (connection, statements, version) =>
  runTransaction(connection, () => {
    statements.forEach(statement => connection.executeSql(statement));
    const [violation] = connection.executeSql('PRAGMA foreign_key_check');
    if (violation) {
      throw new Error(
        `Migration ${version} breaks a foreign key from ${violation.table} to ${violation.parent}`,
      );
    }
    connection.executeSql(`PRAGMA user_version = ${version}`);
  });

// The procedure of https://sqlite.org/lang_altertable.html#otheralter. With foreign keys on, dropping
// a table to rebuild it would delete its children. The pragma has no effect inside a transaction.
const migrateSchema = (connection, migrations, storedVersion) => {
  connection.executeSql('PRAGMA foreign_keys = OFF');
  try {
    for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
      runMigration(connection, migrations[version - 1], version);
    }
  } finally {
    connection.executeSql('PRAGMA foreign_keys = ON');
  }
};

/** Configures a newly opened connection and migrates its schema. Refuses a newer schema. */
export const prepareDatabase = (connection, migrations = MIGRATIONS) => {
  connection.executeSql('PRAGMA secure_delete = ON');
  // A large statement's journal would go to a temporary directory, which Android 12 and earlier lack.
  connection.executeSql('PRAGMA temp_store = MEMORY');

  const [{ user_version: storedVersion }] = connection.executeSql('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new RefusalError('DATABASE_TOO_NEW', { version: storedVersion });
  }
  migrateSchema(connection, migrations, storedVersion);
};
