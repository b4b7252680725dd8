import fc from 'fast-check';
import { planEvenOut } from '../../../src/domain/pairing/planEvenOut';
import {
  createGroups,
  createGroupsWithRulesArbitrary,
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
  [[4, 3, 3, 2], [3, 3, 3, 3], 1],
  [[4, 2, 2], [4, 4, 0], 2],
  [[4, 1, 1], [3, 3, 0], 2],
  [[1, 2], [0, 3], 1],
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
  ['a team of four and a two', [4, 2], { teams: createGroups([4]) }],
  ['a team of eight and a two', [4, 4, 2], { teams: createGroups([8]) }],
  ['a locked four and a two', [4, 2], { lockedPlayerIds: [1, 2, 3, 4] }],
])('has no moves for %s', (name, sizes, rules) => {
  expect(planEvenOut({ groups: createGroups(sizes), ...rules })).toEqual([]);
});

test('moves the only player whom no rule constrains', () => {
  const moves = planEvenOut({
    groups: createGroups([4, 2]),
    requiredPairs: [[3, 4]],
    forbiddenPairs: [[1, 5]],
  });
  expect(moves).toEqual([{ playerId: 2, fromGroupIndex: 0, toGroupIndex: 1 }]);
});

test('takes a player from the nearest full group', () => {
  expect(planEvenOut({ groups: createGroups([4, 4, 2, 3, 4]) })).toEqual([
    { playerId: 8, fromGroupIndex: 1, toGroupIndex: 2 },
  ]);
});

test('a player who can join no group gets a partner', () => {
  const moves = planEvenOut({ groups: createGroups([3, 1]), forbiddenPairs: [[3, 4]] });
  expect(moves).toEqual([{ playerId: 2, fromGroupIndex: 0, toGroupIndex: 1 }]);
});

test('a large team is evened out within its own groups', () => {
  expect(planEvenOut({ groups: createGroups([4, 2]), teams: createGroups([6]) })).toEqual([
    { playerId: 4, fromGroupIndex: 0, toGroupIndex: 1 },
  ]);
});

test('a group is not dissolved in part', () => {
  expect(planEvenOut({ groups: createGroups([3, 3, 2]), lockedPlayerIds: [8] })).toEqual([]);
});

test('rules that are already broken do not prevent a repair', () => {
  const rules = { requiredPairs: [[1, 5]], forbiddenPairs: [[9, 10]] };
  expect(planEvenOut({ groups: createGroups([4, 4, 2]), ...rules })).toHaveLength(1);
});

test('repairs 249 groups of two with two moves for every three groups', () => {
  expect(planEvenOut({ groups: createGroups(new Array(249).fill(2)) })).toHaveLength(166);
});

describe('for generated groups and rules', () => {
  const assertForRepairs = (checkRepair, percent = fc.constantFrom(0, 10, 30)) => {
    const arbitrary = createGroupsWithRulesArbitrary({
      sizes: fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 6, maxLength: 10 }),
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

  test('a second repair has no moves', () => {
    assertForRepairs(({ groups }, options) =>
      expect(planEvenOut({ ...options, groups })).toEqual([]),
    );
  });

  test('without rules, no group of one or two remains', () => {
    assertForRepairs(
      ({ groups }) =>
        expect(listSizes(groups).filter(size => size === 1 || size === 2)).toEqual([]),
      fc.constant(0),
    );
  });
});
