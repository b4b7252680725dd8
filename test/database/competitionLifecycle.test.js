import { insertRecords } from '../../src/database/statements';
import { COLLECTIONS } from '../../src/domain/records/tables';
import { seedCompetition } from '../support/seedCompetition';

const seedFullCompetition = async () => {
  const seed = await seedCompetition({
    players: [{ name: 'Ann', handicap: 12 }, 'Ben'],
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ann', passengers: ['Ben'] }],
  });
  const { connection, competitionId, getId } = seed;
  const insertRecord = (table, values) =>
    insertRecords(connection, table, [{ id: table, competitionId, sortOrder: 1, ...values }]);
  seed.write('savePrize', {
    values: {
      rankLabel: 'Winner',
      quantity: 2,
      donorName: 'Pro Shop',
      status: 'handed_out',
      winnerIds: [getId('Ann')],
    },
  });
  insertRecord('tasks', {
    title: 'Book',
    dueDate: '2027-05-01',
    done: true,
    doneAt: '2027-04-01T00:00:00.000Z',
  });
  insertRecord('runSheetItems', { time: '07:00', title: 'Check-in' });
  insertRecord('pairRules', {
    kind: 'apart',
    firstParticipantId: getId('Ann'),
    secondParticipantId: getId('Ben'),
  });
  return seed;
};

const createDuplicate = async () => {
  const seed = await seedFullCompetition();
  const competitionId = seed.write('duplicateCompetition', {
    values: { name: 'Summer Cup', date: '2027-06-14' },
    today: '2027-04-01',
  });
  return {
    source: seed.getData(),
    duplicate: seed.repository.getCompetitionData({ competitionId }),
  };
};

test('deleting a competition deletes all its records', async () => {
  const { connection, write } = await seedFullCompetition();
  write('deleteCompetition');
  expect(COLLECTIONS.flatMap(table => connection.executeSql(`SELECT * FROM ${table}`))).toEqual([]);
});

test('deleting a competition leaves the others', async () => {
  const first = await seedCompetition({ players: ['Ann'] });
  const second = await seedCompetition({ database: first, players: ['Ben'] });
  first.write('deleteCompetition');
  expect(second.getData().participants).toMatchObject([{ name: 'Ben' }]);
});

test('the schema rejects a link to another competition', async () => {
  const first = await seedCompetition({ groups: [[]] });
  const second = await seedCompetition({ database: first, players: ['Ben'] });
  const member = {
    competitionId: first.competitionId,
    groupId: first.groupIds[0],
    participantId: second.getId('Ben'),
    slot: 1,
  };
  expect(() => insertRecords(first.connection, 'groupMembers', [member])).toThrow(
    'FOREIGN KEY constraint failed',
  );
});

describe('a duplicate', () => {
  test('has the same people, all undecided', async () => {
    const { source, duplicate } = await createDuplicate();
    expect(duplicate.participants).toMatchObject([
      {
        name: 'Ann',
        handicap: 12,
        attendance: 'undecided',
        personId: source.participants[0].personId,
      },
      { name: 'Ben', attendance: 'undecided', personId: source.participants[1].personId },
    ]);
  });

  test('has no groups or cars', async () => {
    const { duplicate } = await createDuplicate();
    expect(duplicate).toMatchObject({ groups: [], groupMembers: [], cars: [], carPassengers: [] });
  });

  test('has the prizes not started, without winners or donors', async () => {
    const { duplicate } = await createDuplicate();
    expect(duplicate.prizes).toMatchObject([
      { rankLabel: 'Winner', quantity: 2, donorName: null, status: 'not_started' },
    ]);
    expect(duplicate.prizeWinners).toEqual([]);
  });

  test('has the tasks open, with due dates shifted by the change of date', async () => {
    const { duplicate } = await createDuplicate();
    expect(duplicate.tasks).toMatchObject([{ done: false, doneAt: null, dueDate: '2027-05-31' }]);
  });

  test('has the run sheet', async () => {
    const { duplicate } = await createDuplicate();
    expect(duplicate.runSheetItems).toMatchObject([{ time: '07:00', title: 'Check-in' }]);
  });

  test('has the pair rules, linked to its own participants', async () => {
    const { duplicate } = await createDuplicate();
    const [ann, ben] = duplicate.participants;
    expect(duplicate.pairRules).toMatchObject([
      { kind: 'apart', firstParticipantId: ann.id, secondParticipantId: ben.id },
    ]);
  });
});
