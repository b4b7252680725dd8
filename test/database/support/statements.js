/** Returns the result of `operation()`, and discards what it wrote to `connection`. */
export const runAndRollBack = (connection, operation) => {
  connection.executeSql('BEGIN');
  try {
    return operation();
  } finally {
    connection.executeSql('ROLLBACK');
  }
};

/** Returns the `{ sql, parameters }` of each statement of `operation(recordingConnection)`. */
export const recordStatements = (connection, operation) => {
  const statements = [];
  operation({
    executeSql: (sql, parameters) => {
      statements.push({ sql, parameters });
      return connection.executeSql(sql, parameters);
    },
  });
  return statements;
};

/** Returns a connection that throws `error` in place of the statement at `failingIndex`. */
export const createFailingConnection = (connection, failingIndex, error) => {
  let nextIndex = 0;
  return {
    executeSql: (sql, parameters) => {
      if (nextIndex++ === failingIndex) {
        throw error;
      }
      return connection.executeSql(sql, parameters);
    },
  };
};
