/** Runs the synchronous `operation` atomically and returns its result. Rethrows the first error. */
export const runTransaction = (connection, operation) => {
  try {
    // Inside the try, so that a transaction that a failed ROLLBACK left open is rolled back now.
    connection.executeSql('BEGIN IMMEDIATE');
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
