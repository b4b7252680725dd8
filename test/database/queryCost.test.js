import { range } from 'es-toolkit/math';
import { WRITES } from '../../src/database/createRepository';
import {
  getCompetitionData,
  listCompetitions,
} from '../../src/database/queries/competitionQueries';
import { seedPreparedCompetition } from './support/seedPreparedCompetition';
import { recordStatements, runAndRollBack } from './support/statements';
import { getCaseParameters } from './support/writeCases';

const OPERATIONS = { listCompetitions, getCompetitionData, ...WRITES };

/** These operations concern every competition, so they read that whole table. */
const ALL_COMPETITION_OPERATIONS = [
  'listCompetitions',
  'importCompetitions',
  'deleteAllCompetitions',
];

let smallDatabase;
let manyPlayersDatabase;
let manyCompetitionsDatabase;

beforeAll(async () => {
  smallDatabase = await seedPreparedCompetition(24);
  manyPlayersDatabase = await seedPreparedCompetition(144);
  manyCompetitionsDatabase = await seedPreparedCompetition(24);
  for (const number of range(2, 201)) {
    manyCompetitionsDatabase.write('duplicateCompetition', {
      values: { name: `Cup ${number}`, date: '2026-05-15' },
    });
  }
});

const listStatements = (database, name) => {
  const { connection, competitionId } = database;
  const parameters = name in WRITES ? getCaseParameters(database, name) : { competitionId };
  return runAndRollBack(connection, () =>
    recordStatements(connection, recordingConnection =>
      OPERATIONS[name](recordingConnection, parameters),
    ),
  );
};

const explainStatement = ({ sql, parameters }) =>
  smallDatabase.connection
    .executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    .map(step => step.detail);

/** A plan has "SCAN <table>" for a table that is read whole. Its keywords are in upper case. */
const listScannedTables = name => {
  const planSteps = listStatements(smallDatabase, name).flatMap(explainStatement);
  return [...new Set(planSteps.flatMap(step => step.match(/(?<=^SCAN )[a-z]\w+/) ?? []))];
};

describe.each(Object.keys(OPERATIONS))('%s', name => {
  const countStatements = database => listStatements(database, name).length;

  test('runs as many statements for 144 participants as for 24', () => {
    expect(countStatements(manyPlayersDatabase)).toBe(countStatements(smallDatabase));
  });

  test('runs as many statements with 200 competitions as with 1', () => {
    expect(countStatements(manyCompetitionsDatabase)).toBe(countStatements(smallDatabase));
  });

  test("finds a competition's records by index", () => {
    const expectedTables = ALL_COMPETITION_OPERATIONS.includes(name) ? ['competitions'] : [];
    expect(listScannedTables(name)).toEqual(expectedTables);
  });
});

test('every foreign key has an index on its child side', () => {
  const foreignKeys = smallDatabase.connection.executeSql(`
    SELECT name AS childTable, group_concat("from" ORDER BY seq) AS columnList
    FROM sqlite_schema, pragma_foreign_key_list(name)
    WHERE type = 'table'
    GROUP BY name, id`);
  // The last column holds the parent's id. An index on competitionId alone does not find it.
  const isIndexed = ({ childTable, columnList }) => {
    const conditions = columnList.split(',').map(column => `${column}=?`);
    const sql = `SELECT 1 FROM ${childTable} WHERE ${conditions.join(' AND ')}`;
    return explainStatement({ sql })[0].includes(conditions.at(-1));
  };

  expect(foreignKeys).toContainEqual({ childTable: 'tasks', columnList: 'competitionId' });
  expect(foreignKeys.filter(foreignKey => !isIndexed(foreignKey))).toEqual([]);
});
