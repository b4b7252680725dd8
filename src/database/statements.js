// Single-table SQL. Table and column names come from the code and values are always bound. A
// `filter` maps columns to a value, or to an array of accepted values.
import { intersection } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object/mapValues';
import { listFields, TABLES } from '../domain/records/tables';

const BOOLEAN_COLUMNS = mapValues(TABLES, ({ name }) =>
  listFields(name, field => field.type === 'boolean'),
);

const toPlaceholders = values => values.map(() => '?').join(', ');

const toCondition = filter =>
  Object.entries(filter)
    .map(([column, value]) =>
      Array.isArray(value) ? `${column} IN (${toPlaceholders(value)})` : `${column} = ?`,
    )
    .join(' AND ');

const toParameters = filter => Object.values(filter).flat();

/** SQLite returns a boolean as 0 or 1. Converts those in `records` of `table`, in place. */
export const convertBooleans = (table, records) => {
  const columns = intersection(BOOLEAN_COLUMNS[table], Object.keys(records[0] ?? {}));
  for (const record of records) {
    for (const column of columns) {
      record[column] = record[column] === 1;
    }
  }
  return records;
};

export const selectRecords = (connection, table, filter) => {
  const sql = `SELECT * FROM ${table} WHERE ${toCondition(filter)}
    ORDER BY ${TABLES[table].order.join(', ')}, rowid`;
  return convertBooleans(table, connection.executeSql(sql, toParameters(filter)));
};

export const countRecords = (connection, table, filter) => {
  const [{ recordCount }] = connection.executeSql(
    `SELECT count(*) AS recordCount FROM ${table} WHERE ${toCondition(filter)}`,
    toParameters(filter),
  );
  return recordCount;
};

const executeInsert = (connection, table, records, getConflictClause) => {
  if (records.length === 0) {
    return;
  }
  const columns = Object.keys(records[0]);
  const tuples = Array(records.length).fill(`(${toPlaceholders(columns)})`);
  connection.executeSql(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')} ${getConflictClause(columns)}`,
    records.flatMap(record => columns.map(column => record[column])),
  );
};

/** Inserts `records`, which all have the same columns, in one statement. */
export const insertRecords = (connection, table, records) =>
  executeInsert(connection, table, records, () => '');

/** Inserts or overwrites the complete `records` of `table`, by key, in one statement. */
export const upsertRecords = (connection, table, records) =>
  executeInsert(connection, table, records, columns => {
    const assignments = columns.map(column => `${column} = excluded.${column}`);
    return `ON CONFLICT (${TABLES[table].key}) DO UPDATE SET ${assignments.join(', ')}`;
  });

export const updateRecords = (connection, table, filter, values) => {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  connection.executeSql(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${toCondition(filter)}`,
    [...Object.values(values), ...toParameters(filter)],
  );
};

const hasEmptyList = filter =>
  Object.values(filter).some(value => Array.isArray(value) && value.length === 0);

export const deleteRecords = (connection, table, filter) => {
  if (hasEmptyList(filter)) {
    return;
  }
  connection.executeSql(`DELETE FROM ${table} WHERE ${toCondition(filter)}`, toParameters(filter));
};
