import {
  createBackupText,
  dumpTables,
  importBackupText,
  seedFullCompetition,
} from '../support/backupFixtures';
import { createInMemoryRepository } from '../support/createInMemoryRepository';
import { seedCompetition } from '../support/seedCompetition';

const listColumns = ({ connection }, table) => connection.executeSql(`PRAGMA table_info(${table})`);

/** Tee names and holes belong to different start formats, so no one competition has both. */
const seedEveryColumn = async () => {
  const database = await seedFullCompetition();
  await seedFullCompetition({
    database,
    details: { name: 'Summer Cup', startFormat: 'named_tees', teeNames: 'East, West' },
  });
  const shotgun = await seedFullCompetition({
    database,
    details: { name: 'Autumn Cup', startFormat: 'shotgun', oneTeeSide: 'IN' },
  });
  shotgun.overrideStart(1, { tee: 7 });
  return database;
};

test('the fixture has a value other than the default in every column of every table', async () => {
  const database = await seedEveryColumn();

  const unusedColumns = Object.entries(dumpTables(database)).flatMap(([table, rows]) =>
    listColumns(database, table)
      .filter(column => rows.every(row => String(row[column.name]) === String(column.dflt_value)))
      .map(column => `${table}.${column.name}`),
  );

  expect(unusedColumns).toEqual([]);
});

test('export then import restores every table and column', async () => {
  const source = await seedEveryColumn();
  const target = await createInMemoryRepository();

  importBackupText(target, createBackupText(source));

  expect(dumpTables(target)).toEqual(dumpTables(source));
});

test('export then import restores null in every optional column', async () => {
  const source = await seedFullCompetition();
  source.connection.executeSql(
    "UPDATE sentSnapshots SET messageType = 'final_details', recipientPersonId = NULL",
  );
  for (const table of Object.keys(dumpTables(source))) {
    for (const { name } of listColumns(source, table).filter(column => !column.notnull)) {
      source.connection.executeSql(`UPDATE ${table} SET ${name} = NULL`);
    }
  }
  const target = await createInMemoryRepository();

  importBackupText(target, createBackupText(source));

  expect(dumpTables(target)).toEqual(dumpTables(source));
});

test.each(["O'Brien", '<b>&', '=1+1', '{{count}}', '$t(x)', '100%', '𠮷田', '🏌️‍♀️', '\uFA19田'])(
  'the name %s stays as typed',
  async name => {
    const target = await createInMemoryRepository();

    importBackupText(target, createBackupText(await seedCompetition({ players: [name] })));

    expect(dumpTables(target).participants).toMatchObject([{ name }]);
  },
);
