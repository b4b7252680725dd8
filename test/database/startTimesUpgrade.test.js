import { addGroupTees } from '../../src/domain/backup/migrations/addGroupTees';
import { groupTable } from '../../src/domain/records/group';
import { upgradeFromVersion1, VERSION_1_COMPETITION } from './support/upgradeFromVersion1';

const upgradeInDatabase = async (competition, group) => {
  const data = await upgradeFromVersion1({ competitions: [competition], groups: [group] });
  return data.groups[0];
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
      expect(await upgradeGroup({ ...VERSION_1_COMPETITION, startFormat }, group)).toMatchObject({
        ...group,
        ...expected,
      });
    },
  );
});
