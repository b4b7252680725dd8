import { planArrangement } from '../../src/domain/groups/groupArrangement';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { addPairRule, listGroupSizes, lockPlayers } from '../support/seedPairing';

const NAMES = ['Ann', 'Ben', 'Cat', 'Dan', 'Eve', 'Fay'];

const arrangeGroups = seed => {
  const { arrangement } = planArrangement(seed.getData(), {});
  seed.write('applyArrangement', { arrangement });
};

describe('arranging', () => {
  test('new groups follow the start format', async () => {
    const seed = await seedCompetition({
      details: { startFormat: 'out_in' },
      players: createPlayerNames(9),
    });
    arrangeGroups(seed);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:00 IN', '3 08:08 OUT']);
  });

  test('an existing group keeps its start, and a new one takes the free number', async () => {
    const seed = await seedCompetition({ players: NAMES, groups: [[], []] });
    seed.overrideStart(2, { startTime: '09:30', tee: 'IN' });
    seed.write('deleteGroup', { id: seed.groupIds[0] });
    arrangeGroups(seed);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 09:30 IN']);
  });

  test('a group that is not needed stays, empty', async () => {
    const seed = await seedCompetition({ players: NAMES, groups: [[], [], ['Ann']] });
    arrangeGroups(seed);
    expect(listGroupSizes(seed)).toEqual([3, 3, 0]);
  });

  test('a locked player keeps their group, slot and lock', async () => {
    const seed = await seedCompetition({ players: NAMES, groups: [[], [], ['Ben', 'Ann']] });
    lockPlayers(seed, 'Ann');
    arrangeGroups(seed);
    expect(seed.getData().groupMembers.filter(member => member.isLocked)).toMatchObject([
      { participantId: seed.getId('Ann'), groupId: seed.groupIds[2], slot: 2 },
    ]);
  });

  test('three couples become a two and a four', async () => {
    const seed = await seedCompetition({ players: NAMES });
    addPairRule(seed, 'together', 'Ann', 'Ben');
    addPairRule(seed, 'together', 'Cat', 'Dan');
    addPairRule(seed, 'together', 'Eve', 'Fay');
    arrangeGroups(seed);
    expect(listGroupSizes(seed)).toEqual([2, 4]);
  });

  test('a rule with an absent player is ignored', async () => {
    const seed = await seedCompetition({
      players: ['Ann', { name: 'Ben', attendance: 'declined' }],
    });
    addPairRule(seed, 'together', 'Ann', 'Ben');
    arrangeGroups(seed);
    expect(seed.getGroupNames()).toEqual([['Ann']]);
  });

  test('a 37th shotgun group is refused when planning', async () => {
    const seed = await seedCompetition({
      details: { startFormat: 'shotgun' },
      players: createPlayerNames(145),
    });
    expect(() => planArrangement(seed.getData(), {})).toThrow('TOO_MANY_SHOTGUN_GROUPS');
  });

  test('144 players take as many SQL statements as 24', async () => {
    const countStatements = async playerCount => {
      const seed = await seedCompetition({ players: createPlayerNames(playerCount) });
      const executeSql = jest.spyOn(seed.connection, 'executeSql');
      arrangeGroups(seed);
      return executeSql.mock.calls.length;
    };
    expect(await countStatements(144)).toBe(await countStatements(24));
  });
});

describe('applying an outdated arrangement', () => {
  test.each([
    [
      'a player declined',
      seed => seed.write('setAttendance', { ids: [seed.getId('Ben')], attendance: 'declined' }),
    ],
    [
      'a player joined',
      seed =>
        seed.write('addParticipants', { valuesList: [{ name: 'Gus', attendance: 'attending' }] }),
    ],
    ['a keep-together rule was added', seed => addPairRule(seed, 'together', 'Ann', 'Fay')],
    ['a keep-apart rule was added', seed => addPairRule(seed, 'apart', 'Ann', 'Ben')],
    ['a player was locked', seed => lockPlayers(seed, 'Ann')],
  ])('is refused and changes nothing after %s', async (_change, makeChange) => {
    const seed = await seedCompetition({ players: NAMES, groups: [['Ann']] });
    const arrangement = [
      { number: 1, memberIds: ['Dan', 'Eve', 'Fay'].map(seed.getId) },
      { number: 2, memberIds: ['Ann', 'Ben', 'Cat'].map(seed.getId) },
    ];
    makeChange(seed);
    const previousData = seed.getData();

    expect(() => seed.write('applyArrangement', { arrangement })).toThrow('ARRANGEMENT_OUTDATED');
    expect(seed.getData()).toEqual(previousData);
  });
});

test('a second rule for the same two people is refused, in either order', async () => {
  const seed = await seedCompetition({ players: NAMES });
  addPairRule(seed, 'together', 'Ann', 'Ben');
  expect(() => addPairRule(seed, 'apart', 'Ben', 'Ann')).toThrow('PAIR_RULE_EXISTS');
});

test('a player without a group cannot be locked', async () => {
  const seed = await seedCompetition({ players: NAMES });
  expect(() => lockPlayers(seed, 'Ann')).toThrow('RECORD_NOT_FOUND');
});
