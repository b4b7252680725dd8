import { planCompetitionEvenOut } from '../../src/domain/groups/evenOutMoves';
import { seedCompetition } from '../support/seedCompetition';
import { addPairRule, listGroupSizes, lockPlayers } from '../support/seedPairing';

const FOUR_AND_TWO = [
  ['Ann', 'Ben', 'Cat', 'Dan'],
  ['Eve', 'Fay'],
];

const seedGroups = groups => seedCompetition({ players: groups.flat(), groups });

test('a four and a two become two threes with one move', async () => {
  const seed = await seedGroups(FOUR_AND_TWO);
  expect(seed.write('evenOutGroups')).toMatchObject([
    { fromGroup: { number: 1 }, toGroup: { number: 2 } },
  ]);
  expect(listGroupSizes(seed)).toEqual([3, 3]);
});

test('a group that loses its last player stays, with its time', async () => {
  const seed = await seedGroups([['Ann', 'Ben', 'Cat'], ['Dan']]);
  seed.write('evenOutGroups');
  expect(seed.getGroupNames()).toEqual([['Ann', 'Ben', 'Cat', 'Dan'], []]);
  expect(seed.getData().groups[1].startTime).toBe('08:08');
});

test('five players in a three and a two cannot be repaired', async () => {
  const seed = await seedGroups([
    ['Ann', 'Ben', 'Cat'],
    ['Dan', 'Eve'],
  ]);
  expect(planCompetitionEvenOut(seed.getData())).toEqual([]);
});

test('a team that Arrange kept together is not split', async () => {
  const team = FOUR_AND_TWO[0].map(name => ({ name, customEntries: [['Team', 'Red']] }));
  const seed = await seedCompetition({ players: [...team, ...FOUR_AND_TWO[1]] });
  seed.write('applyArrangement', {
    arrangement: FOUR_AND_TWO.map((names, index) => ({
      number: index + 1,
      memberIds: names.map(seed.getId),
    })),
    groupingRules: { [seed.getData().customFields[0].id]: 'together' },
  });
  expect(seed.write('evenOutGroups')).toEqual([]);
});

test.each([
  ['locks', seed => lockPlayers(seed, 'Ann', 'Cat', 'Dan')],
  [
    'keep-apart rules',
    seed => ['Ann', 'Cat', 'Dan'].forEach(name => addPairRule(seed, 'apart', name, 'Eve')),
  ],
  [
    'keep-together rules',
    seed => ['Cat', 'Dan'].forEach(name => addPairRule(seed, 'together', name, 'Ann')),
  ],
])('moves only the player whom the %s do not constrain', async (_name, addConstraints) => {
  const seed = await seedGroups(FOUR_AND_TWO);
  addConstraints(seed);
  seed.write('evenOutGroups');
  expect(seed.getGroupNames()[1]).toEqual(['Eve', 'Fay', 'Ben']);
});
