import { summarizeGroups } from '../../../src/domain/pairing/summarizeGroups';
import { createPlayers } from './fixtures';

test.each([
  ['zero as a handicap', [0, 9, 30], 4.5],
  ["a missing handicap as the field's mean", [null, 10, 30], 15],
  ['nothing when nobody has a handicap', [null, null, undefined], null],
])('the mean counts %s', (name, handicaps, expected) => {
  const players = handicaps.map((handicap, id) => ({ id, handicap }));
  expect(summarizeGroups({ groups: [[0, 1]], players })[0].meanHandicap).toBe(expected);
});

test('an empty group has no mean', () => {
  expect(summarizeGroups({ groups: [[]], players: createPlayers(2) })[0].meanHandicap).toBeNull();
});

test('lists each pair that has met, with its number of meetings', () => {
  const [summary] = summarizeGroups({
    groups: [[1, 2, 3]],
    players: createPlayers(4),
    pastGroups: [
      [1, 2, 99],
      [2, 1],
      [3, 4],
    ],
  });
  expect(summary.repeatedPairs).toEqual([{ playerIds: [1, 2], meetingCount: 2 }]);
});
