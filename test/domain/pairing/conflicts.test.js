import { range } from 'es-toolkit/math';
import { planGroups } from '../../../src/domain/pairing/planGroups';
import { createGroups, createPlayers } from './fixtures';

const planWithRules = rules =>
  planGroups({ players: createPlayers(12), existingGroups: createGroups([4, 4, 4]), ...rules });

test('a plan with a conflict has no groups', () => {
  expect(planWithRules({ requiredPairs: [[1, 2]], forbiddenPairs: [[2, 1]] }).groups).toBeNull();
});

test('names only the required pairs that connect a forbidden pair', () => {
  const { conflict } = planWithRules({
    requiredPairs: [
      [1, 2],
      [2, 3],
      [3, 4],
      [7, 8],
    ],
    forbiddenPairs: [
      [1, 3],
      [1, 9],
    ],
    lockedPlayerIds: [2],
  });
  expect(conflict).toEqual({
    reason: 'togetherAndApart',
    requiredPairs: [
      [1, 2],
      [2, 3],
    ],
    forbiddenPairs: [[1, 3]],
    lockedPlayerIds: [],
  });
});

test('names the locks that hold a forbidden pair in one group', () => {
  const { conflict } = planWithRules({ forbiddenPairs: [[1, 3]], lockedPlayerIds: [1, 2, 3] });
  expect(conflict).toEqual({
    reason: 'togetherAndApart',
    requiredPairs: [],
    forbiddenPairs: [[1, 3]],
    lockedPlayerIds: [1, 3],
  });
});

test('names the locks that separate a required pair', () => {
  const { conflict } = planWithRules({ requiredPairs: [[1, 5]], lockedPlayerIds: [1, 2, 5, 9] });
  expect(conflict).toEqual({
    reason: 'lockedInDifferentGroups',
    requiredPairs: [[1, 5]],
    forbiddenPairs: [],
    lockedPlayerIds: [1, 5],
  });
});

test('names the locks that leave no room for a required partner', () => {
  const { conflict } = planWithRules({ requiredPairs: [[4, 5]], lockedPlayerIds: [1, 2, 3, 4] });
  expect(conflict).toEqual({
    reason: 'tooManyTogether',
    requiredPairs: [[4, 5]],
    forbiddenPairs: [],
    lockedPlayerIds: [1, 2, 3, 4],
  });
});

test('names four pairs of a chain that joins 500 players', () => {
  const requiredPairs = range(1, 500).map(id => [id, id + 1]);
  const { conflict } = planGroups({ players: createPlayers(500), requiredPairs });
  expect(conflict.requiredPairs).toEqual([
    [1, 2],
    [2, 3],
    [3, 4],
    [4, 5],
  ]);
});
