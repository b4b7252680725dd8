import { buildUndo } from '../../src/database/applyWrite';
import { buildGroupViews } from '../../src/domain/groups/groupViews';
import { parseTeeNames } from '../../src/domain/groups/teeNames';
import { getTee } from '../../src/domain/groups/tees';
import { createBackupText } from '../support/backupFixtures';
import { seedCompetition } from '../support/seedCompetition';
import { parseBackup } from '../support/wholeBackup';

const NAMED_TEES = { startFormat: 'named_tees', teeNames: '東、中、西' };

const seedGroups = (groupCount, details) =>
  seedCompetition({ details, groups: Array(groupCount).fill([]) });

describe('formats', () => {
  test('one tee can be IN', async () => {
    const seed = await seedGroups(2, { oneTeeSide: 'IN' });
    expect(seed.getGroupStarts()).toEqual(['1 08:00 IN', '2 08:08 IN']);
  });

  test('groups take named tees in turn', async () => {
    const seed = await seedGroups(4, NAMED_TEES);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 東', '2 08:00 中', '3 08:00 西', '4 08:08 東']);
  });

  test.each([
    ['東　中 西', ['東', '中', '西']],
    ['北 → 西，南→東、', ['北 → 西', '南→東']],
    ['Old Course; New Course, Old Course', ['Old Course', 'New Course']],
  ])('the tee names in "%s" are %j', (text, expectedNames) => {
    expect(parseTeeNames(text)).toEqual(expectedNames);
  });

  test.each([
    [null, 'required'],
    ['、', 'required'],
    ['A,B,C,D,E,F,G', 'tooManyTees'],
    ['x'.repeat(21), 'teeNameTooLong'],
  ])('the tee names %j are refused as %s', async (teeNames, code) => {
    await expect(seedGroups(0, { ...NAMED_TEES, teeNames })).rejects.toMatchObject({
      errors: [{ code }],
    });
  });

  test('a group that joins a shotgun hole starts second', async () => {
    const seed = await seedGroups(3, { startFormat: 'shotgun' });
    seed.overrideStart(1, { tee: 3 });
    expect(buildGroupViews(seed.getData()).map(group => group.holeLabel)).toEqual([
      '3B',
      '2',
      '3A',
    ]);
  });
});

describe('overrides', () => {
  test('sides alternate when times are recalculated some time after a switch to OUT and IN', async () => {
    const seed = await seedGroups(3);
    seed.updateDetails({ startFormat: 'out_in' }, false);
    seed.updateDetails({ teeIntervalMin: 7 }, true);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:00 IN', '3 08:07 OUT']);
  });

  test.each([true, false])(
    'an overridden time does not hold the tee (shouldRecalculate: %s)',
    async shouldRecalculate => {
      const seed = await seedGroups(2);
      seed.overrideStart(2, { startTime: '08:03' });
      seed.updateDetails({ startFormat: 'out_in' }, shouldRecalculate);
      expect(seed.getGroupStarts()[1]).toBe('2 08:03 IN');
    },
  );

  test('an overridden tee stays through renumbering', async () => {
    const seed = await seedGroups(2, NAMED_TEES);
    seed.overrideStart(2, { tee: '西' });
    seed.write('deleteGroup', { id: seed.groupIds[0] });
    seed.write('renumberGroups');
    expect(seed.getGroupStarts()).toEqual(['1 08:00 西']);
  });

  test.each([
    ['follows its new name', '東、中、北→西', '北→西'],
    ['stays when the names are reordered', '中、西、東', '西'],
    ['is reset when its name is removed', '東、中', '東'],
  ])('an overridden tee %s', async (_description, teeNames, expectedTee) => {
    const seed = await seedGroups(1, NAMED_TEES);
    seed.overrideStart(1, { tee: '西' });
    seed.updateDetails({ teeNames });
    expect(seed.getGroupStarts()).toEqual([`1 08:00 ${expectedTee}`]);
  });

  test('an override leaves the kept times of other groups', async () => {
    const seed = await seedGroups(2);
    seed.updateDetails({ teeIntervalMin: 10 }, false);
    seed.overrideStart(1, { tee: 'IN' });
    expect(seed.getGroupStarts()).toEqual(['1 08:00 IN', '2 08:08 OUT']);
  });

  test('swapping starts twice leaves no override', async () => {
    const seed = await seedGroups(4, { startFormat: 'out_in' });
    const expectedGroups = seed.getData().groups;
    const groupIds = [seed.groupIds[0], seed.groupIds[3]];
    seed.write('swapGroupStarts', { groupIds });
    seed.write('swapGroupStarts', { groupIds });
    expect(seed.getData().groups).toEqual(expectedGroups);
  });
});

test('a group restored by Undo takes a tee of the format that was chosen meanwhile', async () => {
  const seed = await seedGroups(1);
  const previousData = seed.getData();
  seed.write('deleteGroup', { id: seed.groupIds[0] });
  const undo = buildUndo(previousData, seed.getData());
  seed.updateDetails(NAMED_TEES);

  seed.write('revertChanges', undo);

  expect(seed.getGroupStarts()).toEqual(['1 08:00 東']);
});

describe('pasted tees', () => {
  const importTees = (seed, tees) =>
    seed.write('importRoster', {
      additions: [],
      updates: [],
      groups: tees.map((tee, index) => ({ number: index + 1, tee })),
    });

  test.each([
    [['イン', '1st tee'], {}, ['IN', 'OUT']],
    [['西コース', '東'], NAMED_TEES, ['西', '東']],
    [['南'], NAMED_TEES, ['南']],
    [['Hole 7A', '１２番'], {}, [7, 12]],
  ])('%j are read', async (texts, details, expectedTees) => {
    const seed = await seedGroups(0, details);
    importTees(seed, texts);
    expect(seed.getData().groups.map(getTee)).toEqual(expectedTees);
  });

  test('seven names are refused', async () => {
    const seed = await seedGroups(0);
    expect(() => importTees(seed, [...'ABCDEFG'])).toThrow('UNREADABLE_TEES');
  });
});

test.each([
  ['named tees without names', data => (data.competition.teeNames = null), 'teeNames'],
  ['a group on an unknown tee', data => (data.groups[0].side = '南'), 'brokenLink'],
])('a backup with %s is refused', async (_description, damageData, expectedText) => {
  const file = JSON.parse(createBackupText(await seedGroups(1, NAMED_TEES)));
  damageData(file.competitions[0]);
  expect(() => parseBackup(JSON.stringify(file))).toThrow(expectedText);
});
