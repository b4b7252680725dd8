/** Runs the synchronous `operation` atomically and returns its result. Rethrows the first error. */
export const runTransaction = (connection, operation) => {
  connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = operation();
    connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    try {
      connection.executeSql('ROLLBACK');
    } catch {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    }
    throw error;
  }
};
