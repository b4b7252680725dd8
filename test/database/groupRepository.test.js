import { createPlayerNames, seedCompetition } from '../support/seedCompetition';

describe('members', () => {
  test('a fifth player is refused and stays in their group', async () => {
    const names = createPlayerNames(5);
    const seed = await seedCompetition({
      players: names,
      groups: [names.slice(0, 4), ['Player 5']],
    });
    const movePlayer = () =>
      seed.write('moveToGroup', {
        participantId: seed.getId('Player 5'),
        groupId: seed.groupIds[0],
      });

    expect(movePlayer).toThrow('GROUP_FULL {"capacity":4}');
    expect(seed.getGroupNames()[1]).toEqual(['Player 5']);
  });

  test.each(['undecided', 'declined'])('a participant who is %s is refused', async attendance => {
    const seed = await seedCompetition({ players: [{ name: 'Ann', attendance }], groups: [[]] });
    expect(() =>
      seed.write('moveToGroup', { participantId: seed.getId('Ann'), groupId: seed.groupIds[0] }),
    ).toThrow('NOT_ATTENDING');
  });

  test('a participant of another competition is refused', async () => {
    const seed = await seedCompetition({ groups: [[]] });
    const other = await seedCompetition({ database: seed, players: ['Ann'] });
    expect(() =>
      seed.write('moveToGroup', { participantId: other.getId('Ann'), groupId: seed.groupIds[0] }),
    ).toThrow('RECORD_NOT_FOUND');
  });

  test('a swap exchanges the slots of two players', async () => {
    const seed = await seedCompetition({
      players: ['Ann', 'Ben', 'Cat'],
      groups: [['Ann', 'Ben'], ['Cat']],
    });
    seed.write('swapGroupMembers', { participantIds: [seed.getId('Ann'), seed.getId('Cat')] });
    expect(seed.getGroupNames()).toEqual([['Cat', 'Ben'], ['Ann']]);
  });

  test('a swap with an unassigned player sends the member to the tray', async () => {
    const seed = await seedCompetition({ players: ['Ann', 'Ben'], groups: [['Ann']] });
    seed.write('swapGroupMembers', { participantIds: [seed.getId('Ann'), seed.getId('Ben')] });
    expect(seed.getGroupNames()).toEqual([['Ben']]);
  });

  test('Auto-fill fills existing groups first, in entry order, with attending players only', async () => {
    const seed = await seedCompetition({
      players: ['Ann', { name: 'Ben', attendance: 'undecided' }, 'Cat', 'Dan', 'Eve', 'Fay'],
      groups: [['Eve', 'Fay']],
    });
    seed.write('autoFillGroups');
    expect(seed.getGroupNames()).toEqual([['Eve', 'Fay', 'Ann', 'Cat'], ['Dan']]);
  });
});

describe('numbers', () => {
  const seedWithGap = async () => {
    const seed = await seedCompetition({ groups: [[], [], [], []] });
    seed.write('deleteGroup', { id: seed.groupIds[1] });
    return seed;
  };

  test('the other groups keep their numbers and times after a deletion', async () => {
    const seed = await seedWithGap();
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '3 08:16 OUT', '4 08:24 OUT']);
  });

  test('a new group takes the lowest free number and its time', async () => {
    const seed = await seedWithGap();
    seed.write('addGroup');
    expect(seed.getGroupStarts()[1]).toBe('2 08:08 OUT');
  });

  test('renumbering closes the gap and keeps an overridden time', async () => {
    const seed = await seedWithGap();
    seed.overrideStart(4, { startTime: '09:00' });
    seed.write('renumberGroups');
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:08 OUT', '3 09:00 OUT']);
  });
});

describe('start times', () => {
  test('recalculation skips an overridden time', async () => {
    const seed = await seedCompetition({ groups: [[], [], []] });
    seed.overrideStart(2, { startTime: '09:00' });
    seed.updateDetails({ teeIntervalMin: 10 }, true);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 09:00 OUT', '3 08:20 OUT']);
  });

  test('a change of side alone does not override the time', async () => {
    const seed = await seedCompetition({ groups: [[]] });
    seed.overrideStart(1, { tee: 'IN' });
    seed.updateDetails({ firstTeeTime: '09:00' }, true);
    expect(seed.getGroupStarts()).toEqual(['1 09:00 IN']);
  });

  test('clearing an overridden time returns to the calculated one', async () => {
    const seed = await seedCompetition({ groups: [[], []] });
    seed.overrideStart(2, { startTime: '09:00' });
    seed.overrideStart(2, { startTime: null });
    expect(seed.getData().groups[1]).toMatchObject({
      startTime: '08:08',
      isStartTimeOverridden: false,
    });
  });

  test('groups without a time get one when the first tee time is entered', async () => {
    const seed = await seedCompetition({ details: { firstTeeTime: null }, groups: [[], []] });
    seed.updateDetails({ firstTeeTime: '07:00' }, false);
    expect(seed.getGroupStarts()).toEqual(['1 07:00 OUT', '2 07:08 OUT']);
  });

  test('a time past 23:59 is refused', async () => {
    const seed = await seedCompetition({ details: { firstTeeTime: '23:55' }, groups: [[]] });
    expect(() => seed.write('addGroup')).toThrow('START_TIME_TOO_LATE');
  });
});

describe('start formats', () => {
  test('with OUT and IN, groups alternate and each side has its own sequence', async () => {
    const seed = await seedCompetition({
      details: { startFormat: 'out_in' },
      groups: Array(6).fill([]),
    });
    expect(seed.getGroupStarts()).toEqual([
      '1 08:00 OUT',
      '2 08:00 IN',
      '3 08:08 OUT',
      '4 08:08 IN',
      '5 08:16 OUT',
      '6 08:16 IN',
    ]);
  });

  test('with a shotgun, all groups start together', async () => {
    const seed = await seedCompetition({
      details: { startFormat: 'shotgun' },
      groups: Array(36).fill([]),
    });
    expect(new Set(seed.getData().groups.map(group => group.startTime))).toEqual(
      new Set(['08:00']),
    );
  });

  test('a 37th shotgun group is refused', async () => {
    const seed = await seedCompetition({
      details: { startFormat: 'shotgun' },
      groups: Array(36).fill([]),
    });
    expect(() => seed.write('addGroup')).toThrow('TOO_MANY_SHOTGUN_GROUPS');
  });

  test('a change to shotgun is refused with 37 groups', async () => {
    const seed = await seedCompetition({ groups: Array(37).fill([]) });
    expect(() => seed.updateDetails({ startFormat: 'shotgun' }, true)).toThrow(
      'TOO_MANY_SHOTGUN_GROUPS',
    );
  });

  test('recalculating for a new format also reassigns the sides', async () => {
    const seed = await seedCompetition({ groups: [[], []] });
    seed.updateDetails({ startFormat: 'out_in' }, true);
    expect(seed.getGroupStarts()).toEqual(['1 08:00 OUT', '2 08:00 IN']);
  });
});
