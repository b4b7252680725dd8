import { range } from 'es-toolkit/math';
import { planGroups } from '../../../src/domain/pairing/planGroups';
import { mapGroupIndexes } from '../../../src/domain/pairing/units';
import { createGroups, createPlayers, distributeIds, listSizes, sortGroups } from './fixtures';

/** Returns each group as the letters of its players' teams, with "-" for a player without one. */
const planTeamLetters = (playerCount, teams, options) => {
  const teamIndexById = mapGroupIndexes(teams);
  const { groups } = planGroups({ players: createPlayers(playerCount), teams, ...options });
  return groups.map(group => group.map(id => 'ABCD'[teamIndexById.get(id)] ?? '-').join(''));
};

test('eight teams of four become eight groups, in their order', () => {
  const teams = distributeIds(32, 8);
  expect(planGroups({ players: createPlayers(32), teams }).groups).toEqual(teams);
});

test.each([
  ['two teams of two share a group', 4, [2, 2], ['AABB']],
  ['a player without a team joins a team of three', 8, [3, 4], ['AAA-', 'BBBB']],
  ['a team of six becomes two threes', 10, [6, 4], ['AAA', 'AAA', 'BBBB']],
  ['a team of five leaves nobody by themselves', 7, [5, 2], ['AAA', 'AABB']],
  ['teams of seven take neighbouring groups', 14, [7, 7], ['AAA', 'AAAA', 'BBB', 'BBBB']],
  ['two teams of five share the group between them', 10, [5, 5], ['AAA', 'AABB', 'BBB']],
])('%s', (name, playerCount, teamSizes, expected) => {
  expect(planTeamLetters(playerCount, createGroups(teamSizes))).toEqual(expected);
});

test('a large team is divided by the objective', () => {
  const players = [0, 1, 29, 5, 10, 15].map((handicap, index) => ({ id: index + 1, handicap }));
  const { groups } = planGroups({ players, teams: [range(1, 7)] });
  expect(sortGroups(groups)).toEqual(createGroups([3, 3]));
});

test('a rejected division of a large team is not proposed again', () => {
  const players = [0, 1, 29, 5, 10, 15].map((handicap, index) => ({ id: index + 1, handicap }));
  const { groups } = planGroups({
    players,
    teams: [range(1, 7)],
    rejectedArrangements: [createGroups([3, 3])],
  });
  expect(groups).toContainEqual([1, 3, 4]);
});

test('a team joins its locked player', () => {
  const options = { existingGroups: [[], [], [1]], lockedPlayerIds: [1] };
  expect(planTeamLetters(12, createGroups([4]), options)).toEqual(['----', '----', 'AAAA']);
});

test('the rest of a large team is next to its locked player', () => {
  const options = { existingGroups: [[], [], [], [1]], lockedPlayerIds: [1] };
  expect(planTeamLetters(16, createGroups([8]), options)).toEqual(['----', '----', 'AAAA', 'AAAA']);
});

test("another player's lock does not come between the groups of a team", () => {
  const options = { existingGroups: [[], [16]], lockedPlayerIds: [16] };
  expect(planTeamLetters(16, createGroups([8]), options)).toEqual(['----', '----', 'AAAA', 'AAAA']);
});

test('a forbidden pair divides a team', () => {
  const { groups } = planGroups({
    players: createPlayers(4),
    teams: createGroups([4]),
    forbiddenPairs: [[1, 2]],
  });
  expect(listSizes(groups)).toEqual([2, 2]);
});
