/** Runs one statement on a sql.js `database` and returns its rows as objects. */
export const executeSqlJs = (database, sql, parameters = []) => {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const columns = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const values = statement.get();
      rows.push(Object.fromEntries(columns.map((column, index) => [column, values[index]])));
    }
    return rows;
  } finally {
    statement.free();
  }
};
