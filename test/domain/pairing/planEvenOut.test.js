import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { planEvenOut } from '../../../src/domain/pairing/planEvenOut';
import { countMissingPlayers, findBestRepair } from './findBestRepair';
import {
  createGroups,
  createRuledGroupsArbitrary,
  filterTogetherPairs,
  listSizes,
} from './fixtures';

const applyMoves = (groups, moves) =>
  groups.map((group, index) => [
    ...group.filter(
      id => !moves.some(move => move.playerId === id && move.fromGroupIndex === index),
    ),
    ...moves.filter(move => move.toGroupIndex === index).map(move => move.playerId),
  ]);

test.each([
  [[4, 4, 1], [3, 3, 3], 2],
  [[4, 0, 2], [3, 0, 3], 1],
  [[3, 4, 4, 1], [4, 4, 4, 0], 1],
  [[3, 3, 2], [4, 4, 0], 2],
  [[4, 1], [3, 2], 1],
])('sizes %j become %j in %i moves', (sizes, expectedSizes, expectedMoveCount) => {
  const groups = createGroups(sizes);
  const moves = planEvenOut({ groups });
  expect(listSizes(applyMoves(groups, moves))).toEqual(expectedSizes);
  expect(moves).toHaveLength(expectedMoveCount);
});

test.each([
  ['no groups', [], {}],
  ['full and empty groups', [4, 0, 3], {}],
  ['five players as three and two', [3, 2], {}],
  ['a field of two', [2, 0], {}],
  ['three couples', [4, 2], { requiredPairs: createGroups([2, 2, 2]) }],
  ['a locked four and a two', [4, 2], { lockedPlayerIds: [1, 2, 3, 4] }],
])('has no moves for %s', (name, sizes, rules) => {
  expect(planEvenOut({ groups: createGroups(sizes), ...rules })).toEqual([]);
});

test('moves the only player whom no rule holds', () => {
  const moves = planEvenOut({
    groups: createGroups([4, 2]),
    requiredPairs: [[3, 4]],
    forbiddenPairs: [[1, 5]],
  });
  expect(moves).toEqual([{ playerId: 2, fromGroupIndex: 0, toGroupIndex: 1 }]);
});

test('rules that are already broken do not prevent a repair', () => {
  const rules = { requiredPairs: [[1, 5]], forbiddenPairs: [[9, 10]] };
  expect(planEvenOut({ groups: createGroups([4, 4, 2]), ...rules })).toHaveLength(1);
});

test('repairs 249 groups of two with two moves for every three groups', () => {
  expect(planEvenOut({ groups: createGroups(new Array(249).fill(2)) })).toHaveLength(166);
});

describe('for generated groups and rules', () => {
  const createSizesArbitrary = maxLength =>
    fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 2, maxLength });

  const assertForRepairs = (checkRepair, sizes = createSizesArbitrary(10)) => {
    const percent = fc.constantFrom(0, 10, 30);
    const arbitrary = createRuledGroupsArbitrary({
      sizes,
      rulePercent: percent,
      forbiddenPercent: percent,
    });
    fc.assert(
      fc.property(arbitrary, options => {
        const moves = planEvenOut(options);
        checkRepair({ moves, groups: applyMoves(options.groups, moves) }, options);
      }),
      { seed: 6, numRuns: 200 },
    );
  };

  test('no group exceeds its capacity', () => {
    assertForRepairs(({ groups }) => expect(Math.max(...listSizes(groups))).toBeLessThanOrEqual(4));
  });

  test('every required pair stays together', () => {
    assertForRepairs(({ groups }, { requiredPairs }) =>
      expect(filterTogetherPairs(requiredPairs, groups)).toEqual(requiredPairs),
    );
  });

  test('every forbidden pair stays apart', () => {
    assertForRepairs(({ groups }, { forbiddenPairs }) =>
      expect(filterTogetherPairs(forbiddenPairs, groups)).toEqual([]),
    );
  });

  test('no locked player moves', () => {
    assertForRepairs(({ moves }, { lockedPlayerIds }) =>
      expect(moves.filter(move => lockedPlayerIds.includes(move.playerId))).toEqual([]),
    );
  });

  test('up to nine players are repaired as fully as by brute force, in as few moves', () => {
    assertForRepairs(
      ({ groups, moves }, options) =>
        expect({ missingCount: countMissingPlayers(groups), moveCount: moves.length }).toEqual(
          findBestRepair(options),
        ),
      createSizesArbitrary(4).filter(sizes => sumBy(sizes, Number) <= 9),
    );
  });
});
