import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { insertRecords, selectRecords } from '../../src/database/statements';
import { addGroupTees } from '../../src/domain/backup/migrations/addGroupTees';
import { groupTable } from '../../src/domain/records/group';
import { openInMemoryConnection } from '../support/createInMemoryRepository';

const COMPETITION = {
  id: 'cup',
  originId: 'cup',
  name: 'Spring Cup',
  date: '2027-05-15',
  teeIntervalMin: 8,
  createdAt: '2027-04-30T00:00:00.000Z',
  updatedAt: '2027-04-30T00:00:00.000Z',
};

const upgradeInDatabase = async (competition, group) => {
  const connection = await openInMemoryConnection();
  prepareDatabase(connection, MIGRATIONS.slice(0, 1));
  insertRecords(connection, 'competitions', [competition]);
  insertRecords(connection, 'groups', [group]);
  prepareDatabase(connection);
  return selectRecords(connection, 'groups', { id: group.id })[0];
};

const upgradeInBackup = (competition, group) =>
  groupTable.schema.cast(addGroupTees({ competition, groups: [group] }).groups[0]);

describe.each([
  ['database', upgradeInDatabase],
  ['backup', upgradeInBackup],
])('in a version 1 %s', (_name, upgradeGroup) => {
  test.each([
    ['one_tee', 2, 'OUT', { hole: null, isTeeOverridden: false }],
    ['one_tee', 2, 'IN', { hole: null, isTeeOverridden: true }],
    ['out_in', 2, 'IN', { hole: null, isTeeOverridden: false }],
    ['out_in', 2, 'OUT', { hole: null, isTeeOverridden: true }],
    ['shotgun', 28, 'IN', { hole: 10, isTeeOverridden: false }],
  ])(
    'with %s, group %i on %s keeps its start and gets %j',
    async (startFormat, number, side, expected) => {
      const group = { id: 'group', competitionId: 'cup', number, startTime: '08:03', side };
      expect(await upgradeGroup({ ...COMPETITION, startFormat }, group)).toMatchObject({
        ...group,
        ...expected,
      });
    },
  );
});
