// Single-table SQL. Table and column names come from the code and values are always bound. A
// `filter` maps columns to a value, or to an array of accepted values.
import { COLLECTION_KEYS } from '../domain/competitionData';

const TABLES = {
  competitions: { orderBy: 'date, createdAt' },
  participants: {
    orderBy: 'sortOrder',
    booleanColumns: ['needsPickup', 'travelsIndependently', 'hasArrived'],
  },
  groups: { orderBy: 'number', booleanColumns: ['isStartTimeOverridden'] },
  groupMembers: { orderBy: 'groupId, slot', booleanColumns: ['isLocked'] },
  pairRules: { orderBy: 'sortOrder' },
  cars: { orderBy: 'number' },
  carPassengers: { orderBy: 'sortOrder' },
  prizes: { orderBy: 'sortOrder' },
  runSheetItems: { orderBy: 'time, sortOrder' },
  tasks: { orderBy: 'sortOrder', booleanColumns: ['done'] },
  messageTemplates: { orderBy: 'messageType, language' },
  sentSnapshots: { orderBy: 'sentAt' },
  payments: { orderBy: 'sortOrder', booleanColumns: ['isKept'] },
  accountEntries: { orderBy: 'sortOrder' },
};

const toPlaceholders = values => values.map(() => '?').join(', ');

const toCondition = filter =>
  Object.entries(filter)
    .map(([column, value]) =>
      Array.isArray(value) ? `${column} IN (${toPlaceholders(value)})` : `${column} = ?`,
    )
    .join(' AND ');

const toParameters = filter => Object.values(filter).flat();

export const selectRows = (connection, table, filter) => {
  const { orderBy, booleanColumns = [] } = TABLES[table];
  const rows = connection.executeSql(
    `SELECT * FROM ${table} WHERE ${toCondition(filter)} ORDER BY ${orderBy}, rowid`,
    toParameters(filter),
  );
  for (const row of rows) {
    for (const column of booleanColumns) {
      row[column] = row[column] === 1;
    }
  }
  return rows;
};

export const countRows = (connection, table, filter) => {
  const [{ rowCount }] = connection.executeSql(
    `SELECT count(*) AS rowCount FROM ${table} WHERE ${toCondition(filter)}`,
    toParameters(filter),
  );
  return rowCount;
};

const executeInsert = (connection, table, rows, getConflictClause) => {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const tuples = Array(rows.length).fill(`(${toPlaceholders(columns)})`);
  connection.executeSql(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')} ${getConflictClause(columns)}`,
    rows.flatMap(row => columns.map(column => row[column])),
  );
};

/** Inserts `rows`, which all have the same columns, in one statement. */
export const insertRows = (connection, table, rows) =>
  executeInsert(connection, table, rows, () => '');

/** Inserts or overwrites the complete `rows` of a collection, by key, in one statement. */
export const upsertRows = (connection, table, rows) =>
  executeInsert(connection, table, rows, columns => {
    const assignments = columns.map(column => `${column} = excluded.${column}`);
    return `ON CONFLICT (${COLLECTION_KEYS[table]}) DO UPDATE SET ${assignments.join(', ')}`;
  });

export const updateRows = (connection, table, filter, values) => {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  connection.executeSql(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${toCondition(filter)}`,
    [...Object.values(values), ...toParameters(filter)],
  );
};

const hasEmptyList = filter =>
  Object.values(filter).some(value => Array.isArray(value) && value.length === 0);

export const deleteRows = (connection, table, filter) => {
  if (hasEmptyList(filter)) {
    return;
  }
  connection.executeSql(`DELETE FROM ${table} WHERE ${toCondition(filter)}`, toParameters(filter));
};
