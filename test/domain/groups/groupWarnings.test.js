import { listGroupWarnings } from '../../../src/domain/groups/groupWarnings';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

const NAMES = createPlayerNames(6);

const listTypes = seed => listGroupWarnings(seed.getData()).map(warning => warning.type);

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
  seed.write('updateGroup', { id: seed.groupIds[0], values: { startTime: '08:08', side: 'OUT' } });
  expect(listGroupWarnings(seed.getData())).toMatchObject([
    { type: 'teeClash', record: { number: 1, otherNumber: 2 } },
  ]);
});
