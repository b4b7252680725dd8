import { v4 as createId } from 'uuid';
import { copyRecordsForDuplicate } from '../../src/domain/competition/copyRecords';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';

test('an update changes only the given fields', async () => {
  const seed = await seedCompetition({
    players: [{ name: 'Ann', phone: '090-0000-0001', needsPickup: true, note: 'Left-handed' }],
    groups: [['Ann']],
  });
  const previousData = seed.getData();
  const [ann] = previousData.participants;
  seed.write('importRoster', { additions: [], updates: [{ id: ann.id, values: { handicap: 9 } }] });
  expect(seed.getData()).toEqual({ ...previousData, participants: [{ ...ann, handicap: 9 }] });
});

test('a participant updated to Declined leaves their group and car', async () => {
  const seed = await seedCompetition({
    players: ['Ann'],
    groups: [['Ann']],
    cars: [{ driver: 'Ann' }],
  });
  const updates = [{ id: seed.getId('Ann'), values: { attendance: 'declined' } }];
  seed.write('importRoster', { additions: [], updates });
  expect(seed.getGroupNames()).toEqual([[]]);
  expect(seed.getCarNames()).toEqual([{ driver: null, passengers: [] }]);
});

test('a refused addition rolls back the updates', async () => {
  const seed = await seedCompetition({ players: ['Ann'] });
  const additions = createPlayerNames(500).map(name => ({ name }));
  const updates = [{ id: seed.getId('Ann'), values: { handicap: 9 } }];
  expect(() => seed.write('importRoster', { additions, updates })).toThrow('TOO_MANY_RECORDS');
  expect(seed.getData().participants).toMatchObject([{ name: 'Ann', handicap: null }]);
});

test("an update of another competition's participant is refused", async () => {
  const other = await seedCompetition({ players: ['Ann'] });
  const seed = await seedCompetition({ database: other });
  const updates = [{ id: other.getId('Ann'), values: { handicap: 9 } }];
  expect(() => seed.write('importRoster', { additions: [], updates })).toThrow('RECORD_NOT_FOUND');
});

test('the statement count does not grow with the roster', async () => {
  const countStatements = async playerCount => {
    const players = createPlayerNames(playerCount);
    const seed = await seedCompetition({ players });
    const updates = seed.getData().participants.map(({ id }) => ({ id, values: { handicap: 9 } }));
    const executeSql = jest.spyOn(seed.connection, 'executeSql');
    seed.write('importRoster', { additions: players.map(name => ({ name })), updates });
    return executeSql.mock.calls.length;
  };
  expect(await countStatements(250)).toBe(await countStatements(2));
});

describe('remembered names', () => {
  const rememberName = (seed, alias, name) =>
    seed.write('importRoster', {
      additions: [],
      updates: [{ id: seed.getId(name), values: { alias } }],
    });

  test('a newer answer replaces the older one', async () => {
    const seed = await seedCompetition({ players: ['Ann', 'Ben'] });
    rememberName(seed, 'Ace', 'Ann');

    rememberName(seed, 'ACE', 'Ben');

    expect(seed.getData().rosterAliases).toMatchObject([
      { name: 'ACE', participantId: seed.getId('Ben') },
    ]);
  });

  test('they follow the participant into a duplicate', async () => {
    const seed = await seedCompetition({ players: ['Ann'] });
    rememberName(seed, 'Ace', 'Ann');
    const data = seed.getData();

    const { participants, rosterAliases } = copyRecordsForDuplicate(
      data,
      { ...data.competition, id: 'next' },
      { createId },
    );

    expect(rosterAliases).toMatchObject([{ name: 'Ace', participantId: participants[0].id }]);
  });
});

test('a pasted group takes its number and start, and its other players return to the tray', async () => {
  const seed = await seedCompetition({ players: ['Ann'], groups: [['Ann']] });
  const additions = [
    { name: 'Ben', attendance: 'attending', groupNumber: 1 },
    { name: 'Cat', attendance: 'attending', groupNumber: 3 },
  ];

  seed.write('importRoster', {
    additions,
    updates: [],
    groups: [{ number: 1 }, { number: 3, startTime: '13:00' }],
  });

  expect(seed.getGroupNames()).toEqual([['Ben'], ['Cat']]);
  expect(seed.getData().groups[1]).toMatchObject({
    number: 3,
    startTime: '13:00',
    isStartTimeOverridden: true,
  });
});
