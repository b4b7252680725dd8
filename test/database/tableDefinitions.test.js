import { without } from 'es-toolkit/array';
import { listFields, listLinks, TABLE_NAMES, TABLES } from '../../src/domain/records/tables';
import { createInMemoryRepository } from '../support/createInMemoryRepository';

const COLUMN_TYPES = {
  string: ['TEXT'],
  boolean: ['INTEGER'],
  number: ['INTEGER', 'REAL'],
  mixed: ['INTEGER'],
};

let connection;

beforeAll(async () => {
  ({ connection } = await createInMemoryRepository());
});

const listNames = (sql, parameters) =>
  connection.executeSql(sql, parameters).map(({ name }) => name);

test('every table has a definition', () => {
  expect(listNames("SELECT name FROM sqlite_schema WHERE type = 'table'").sort()).toEqual(
    TABLE_NAMES.toSorted(),
  );
});

describe.each(Object.values(TABLES))('$name', ({ name: table, key, schema, uniqueKeys = [] }) => {
  const listColumns = () =>
    connection
      .executeSql(`PRAGMA table_info(${table})`)
      .filter(({ name }) => name !== 'competitionId');

  test('has a field for each column', () => {
    expect(Object.keys(schema.fields).sort()).toEqual(
      listColumns()
        .map(({ name }) => name)
        .sort(),
    );
  });

  test('has the type of each column', () => {
    const mismatches = listColumns().filter(
      ({ name, type }) => !COLUMN_TYPES[schema.fields[name].type].includes(type),
    );

    expect(mismatches).toEqual([]);
  });

  test('allows null exactly where the column does', () => {
    const nullableColumns = listColumns().filter(({ notnull }) => notnull === 0);

    expect(listFields(table, field => field.describe().nullable).sort()).toEqual(
      nullableColumns.map(({ name }) => name).sort(),
    );
  });

  test('has the primary key', () => {
    expect(listNames('SELECT name FROM pragma_table_info(?) WHERE pk > 0', [table])).toEqual([key]);
  });

  test('has a link for each foreign key', () => {
    const foreignKeys = connection
      .executeSql(`PRAGMA foreign_key_list(${table})`)
      .filter(({ from }) => from !== 'competitionId');

    expect(Object.fromEntries(listLinks(table))).toEqual(
      Object.fromEntries(foreignKeys.map(foreignKey => [foreignKey.from, foreignKey.table])),
    );
  });

  test('links only to earlier tables', () => {
    const earlierTables = TABLE_NAMES.slice(0, TABLE_NAMES.indexOf(table));

    expect(listLinks(table).filter(([, target]) => !earlierTables.includes(target))).toEqual([]);
  });

  test('has a unique key for each unique index of plain columns', () => {
    const indexedKeys = listNames('SELECT name FROM pragma_index_list(?) WHERE "unique"', [table])
      .map(index =>
        without(listNames('SELECT name FROM pragma_index_info(?)', [index]), 'competitionId', key),
      )
      .filter(columns => columns.length > 0 && !columns.includes(null));

    expect(uniqueKeys.toSorted()).toEqual(indexedKeys.sort());
  });
});
