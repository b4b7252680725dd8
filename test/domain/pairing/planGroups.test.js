import { range } from 'es-toolkit/math';
import { listPairs } from '../../../src/domain/pairing/pairs';
import { planGroups } from '../../../src/domain/pairing/planGroups';
import { createGroups, createPlayers, listSizes, sortGroups } from './fixtures';

const toPlayers = handicaps => handicaps.map((handicap, index) => ({ id: index + 1, handicap }));

describe('group sizes', () => {
  test.each([
    [0, []],
    [1, [1]],
    [2, [2]],
    [4, [4]],
    [5, [2, 3]],
    [6, [3, 3]],
    [9, [3, 3, 3]],
    [14, [3, 3, 4, 4]],
  ])('%i players form groups of %j', (playerCount, expected) => {
    expect(listSizes(planGroups({ players: createPlayers(playerCount) }).groups)).toEqual(expected);
  });

  test.each([
    ['three couples', 6, { requiredPairs: createGroups([2, 2, 2]) }, [2, 4]],
    ['four couples and a single', 9, { requiredPairs: createGroups([2, 2, 2, 2]) }, [2, 3, 4]],
    ['four players all apart', 12, { forbiddenPairs: listPairs([1, 2, 3, 4]) }, [3, 3, 3, 3]],
    ['two of four players apart', 4, { forbiddenPairs: [[1, 2]] }, [2, 2]],
  ])('yield to %s', (name, playerCount, rules, expected) => {
    const { groups } = planGroups({ players: createPlayers(playerCount), ...rules });
    expect(listSizes(groups)).toEqual(expected);
  });
});

describe('objectives', () => {
  test('minimizeRepeats finds the only arrangement without a repeat', () => {
    const pastGroups = ['123', '456', '789', '147', '258', '369', '159', '267', '348'].map(ids =>
      Array.from(ids, Number),
    );
    const { groups } = planGroups({
      players: createPlayers(9),
      pastGroups,
      objective: 'minimizeRepeats',
    });
    expect(sortGroups(groups)).toEqual([
      [1, 6, 8],
      [2, 4, 9],
      [3, 5, 7],
    ]);
  });

  test('a pair that has met more often costs more', () => {
    const { groups } = planGroups({
      players: createPlayers(7),
      requiredPairs: createGroups([3, 3]).flatMap(listPairs),
      pastGroups: [
        [1, 7],
        [1, 7],
        [1, 7],
        [4, 5, 7],
      ],
      objective: 'minimizeRepeats',
    });
    expect(groups).toContainEqual([4, 5, 6, 7]);
  });

  test('balanceHandicaps finds equal means whatever the history', () => {
    const { groups } = planGroups({
      players: toPlayers([0, 1, 29, 5, 10, 15]),
      pastGroups: createGroups([3, 3]),
      objective: 'balanceHandicaps',
    });
    expect(groups).toContainEqual([1, 2, 3]);
  });

  test('a missing handicap counts as the mean of all players', () => {
    const { groups } = planGroups({ players: toPlayers([null, 2, 38, 10, 21, 29]) });
    expect(groups).toContainEqual([1, 2, 3]);
  });

  test.each([
    ['avoids a repeat for 0.8 strokes of spread', 11.2, [1, 2, 6]],
    ['accepts a repeat to save 1.2 strokes of spread', 11.8, [1, 2, 5]],
  ])('the default objective %s', (name, handicap, expected) => {
    const { groups } = planGroups({
      players: toPlayers([10, 10, 10, handicap, handicap, 10]),
      requiredPairs: createGroups([2, 2]),
      pastGroups: [[1, 5]],
    });
    expect(groups).toContainEqual(expected);
  });

  test('two couples who have met are separated', () => {
    const { groups } = planGroups({
      players: createPlayers(8),
      requiredPairs: createGroups([2, 2]),
      pastGroups: [[2, 4]],
      objective: 'minimizeRepeats',
    });
    expect(groups.find(group => group.includes(2))).not.toContain(4);
  });

  test('an unknown objective is an error', () => {
    expect(() => planGroups({ players: [], objective: 'random' })).toThrow('got random');
  });
});

describe('seeds', () => {
  test('equal seeds give equal results', () => {
    const options = { players: createPlayers(24), seed: 7 };
    expect(planGroups(options)).toEqual(planGroups(options));
  });

  test('different seeds give different arrangements', () => {
    const plans = range(10).map(seed => planGroups({ players: createPlayers(24), seed }));
    expect(new Set(plans.map(plan => sortGroups(plan.groups).join(' '))).size).toBe(10);
  });

  test('rejecting the best arrangement gives the second best', () => {
    const { groups } = planGroups({
      players: toPlayers([0, 1, 29, 5, 10, 15]),
      rejectedArrangements: [createGroups([3, 3])],
    });
    expect(groups).toContainEqual([1, 3, 4]);
  });
});

describe('existing groups', () => {
  test('groups beyond the existing ones take the lowest free numbers', () => {
    const plan = planGroups({
      players: createPlayers(12),
      existingGroups: [[1], []],
      existingNumbers: [1, 5],
    });
    expect(plan.groupNumbers).toEqual([1, 2, 5]);
  });

  test('a lock in the seventh group keeps that group when five are needed', () => {
    const plan = planGroups({
      players: createPlayers(20),
      existingGroups: createGroups([3, 3, 3, 3, 3, 3, 2]),
      lockedPlayerIds: [20],
    });
    expect(plan.groupNumbers).toEqual([1, 2, 3, 4, 7]);
    expect(plan.groups[4]).toContain(20);
  });
});

test('rules and history are ignored for someone who is not playing', () => {
  const plan = planGroups({
    players: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
    pastGroups: [['a', 'absent']],
    requiredPairs: [['a', 'absent']],
    forbiddenPairs: [['a', 'absent']],
    existingGroups: [[], ['absent']],
    lockedPlayerIds: ['absent'],
  });
  expect(plan).toEqual({ groups: [['a', 'b', 'c']], groupNumbers: [1], conflict: null });
});
