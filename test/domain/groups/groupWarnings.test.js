import { selectGroupWarnings } from '../../../src/features/group/groupSelectors';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

const NAMES = createPlayerNames(6);

const listWarnings = seed => selectGroupWarnings({ competitionData: seed.getData() });
const listTypes = seed => listWarnings(seed).map(warning => warning.type);

test.each([
  [
    'groups of 4 and 2',
    { players: NAMES, groups: [NAMES.slice(0, 4), NAMES.slice(4)] },
    ['smallGroup'],
  ],
  [
    'groups of 3 and 2, which cannot be repaired',
    { players: NAMES.slice(1), groups: [NAMES.slice(1, 4), NAMES.slice(4)] },
    [],
  ],
  ['an attending player before any group exists', { players: ['Ann'] }, []],
  [
    'an attending player outside the groups',
    { players: ['Ann'], groups: [[]] },
    ['ungroupedPlayers'],
  ],
  ['a meeting after the first tee time', { details: { meetTime: '08:01' } }, ['lateMeeting']],
  ['a meeting at the first tee time', { details: { meetTime: '08:00' } }, []],
  [
    'OUT and IN groups at the same time',
    { details: { startFormat: 'out_in' }, groups: [[], []] },
    [],
  ],
  [
    'shotgun A and B groups',
    { details: { startFormat: 'shotgun' }, groups: Array(20).fill([]) },
    [],
  ],
  ['groups without times', { details: { firstTeeTime: null }, groups: [[], []] }, []],
])('the warnings for %s', async (_description, seedOptions, expected) => {
  expect(listTypes(await seedCompetition(seedOptions))).toEqual(expected);
});

test('of two groups on one tee at one time, the one with the manual time is reported', async () => {
  const seed = await seedCompetition({ groups: [[], []] });
  seed.overrideStart(1, { startTime: '08:08' });
  expect(listWarnings(seed)).toMatchObject([
    { type: 'teeClash', record: { number: 1, otherNumber: 2 } },
  ]);
});

test('three groups on one shotgun hole are reported', async () => {
  const seed = await seedCompetition({
    details: { startFormat: 'shotgun' },
    groups: Array(19).fill([]),
  });
  seed.overrideStart(5, { tee: 1 });
  expect(listWarnings(seed)).toMatchObject([{ type: 'crowdedHole', record: { number: 5 } }]);
});

test.each(['07:40', '08:20'])(
  'times kept after the first tee moves to %s are reported',
  async firstTeeTime => {
    const seed = await seedCompetition({ groups: [[], []] });
    seed.updateDetails({ firstTeeTime }, false);
    expect(listTypes(seed)).toEqual(['outdatedTimes']);
  },
);

test('times kept after a new interval are not reported', async () => {
  const seed = await seedCompetition({ groups: [[], []] });
  seed.updateDetails({ teeIntervalMin: 10 }, false);
  expect(listTypes(seed)).toEqual([]);
});
