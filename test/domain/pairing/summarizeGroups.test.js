import { summarizeGroups } from '../../../src/domain/pairing/summarizeGroups';
import { createPlayers } from './fixtures';

test.each([
  ['counts zero as a handicap', [0, 9], 4.5],
  ['leaves out a missing handicap', [null, 10, 30], 20],
  ['is null with a single handicap', [5, null, null], null],
  ['is null for an empty group', [], null],
])('the mean %s', (name, handicaps, expected) => {
  const members = handicaps.map((handicap, id) => ({ id, handicap }));
  expect(summarizeGroups([members], [])[0].meanHandicap).toBe(expected);
});

test('lists each pair that has met, with its number of meetings', () => {
  const pastGroups = [
    [1, 2, 99],
    [2, 1],
    [3, 4],
  ];
  const [summary] = summarizeGroups([createPlayers(3)], pastGroups);
  expect(summary.repeatedPairs).toEqual([{ playerIds: [1, 2], meetingCount: 2 }]);
});
