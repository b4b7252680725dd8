import { intersection } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { planGroups } from '../../../src/domain/pairing/planGroups';
import { createGroups, createPlayers } from './fixtures';

const countPerGroup = (groups, category) =>
  groups.map(group => intersection(group, category).length);

test('without rules, the counts of a category differ by at most one between groups', () => {
  const categorySizes = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(categorySizes, fc.nat(30), fc.integer(), (sizes, otherCount, seed) => {
      const categories = createGroups(sizes);
      const { groups } = planGroups({
        players: createPlayers(sum(sizes) + otherCount),
        categories,
        seed,
      });
      for (const counts of categories.map(category => countPerGroup(groups, category))) {
        expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 6, numRuns: 100 },
  );
});

test('the categories of two fields are both spread', () => {
  const beginners = [1, 2, 5, 9];
  const categories = [...createGroups([4, 4, 4, 4]), beginners];
  const { groups } = planGroups({ players: createPlayers(16), categories });
  expect(new Set(categories.flatMap(category => countPerGroup(groups, category)))).toEqual(
    new Set([1]),
  );
});

test('spreading comes before repeats', () => {
  // Players 1 and 2 have each met everyone but the other.
  const pastGroups = [3, 4, 5, 6].flatMap(id => [
    [1, id],
    [2, id],
  ]);
  const { groups } = planGroups({ players: createPlayers(6), pastGroups, categories: [[1, 2]] });
  expect(countPerGroup(groups, [1, 2])).toEqual([1, 1]);
});

test('spreading comes before handicaps', () => {
  const players = [0, 40, 20, 20, 20, 20].map((handicap, index) => ({ id: index + 1, handicap }));
  expect(countPerGroup(planGroups({ players, categories: [[1, 2]] }).groups, [1, 2])).toEqual([
    1, 1,
  ]);
});

test.each([
  ['a required pair', { requiredPairs: [[1, 2]] }],
  ['locks', { existingGroups: [[1, 2]], lockedPlayerIds: [1, 2] }],
])('spreading yields to %s, and spreads the rest', (name, rules) => {
  const category = [1, 2, 3, 4];
  const { groups } = planGroups({ players: createPlayers(16), categories: [category], ...rules });
  expect(countPerGroup(groups, category).sort()).toEqual([0, 1, 1, 2]);
});
