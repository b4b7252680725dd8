import { insertRecords } from '../../src/database/statements';
import { seedCompetition } from '../support/seedCompetition';

const seedAssignments = () =>
  seedCompetition({
    players: ['Ann', 'Ben'],
    groups: [['Ann', 'Ben'], []],
    cars: [{ driver: 'Ann', passengers: ['Ben'] }, {}],
  });

/** Links `participantId` from a new row of `table`, without the repository's checks. */
const insertLink = (
  { connection, competitionId, groupIds, carIds, write },
  table,
  participantId,
) => {
  const prizeId = write('savePrize', { values: { rankLabel: 'Winner' } });
  const rowsByTable = {
    groupMembers: { participantId, groupId: groupIds[1], slot: 1 },
    carPassengers: { participantId, carId: carIds[1], sortOrder: 2 },
    cars: { id: 'car', number: 3, capacity: 4, driverParticipantId: participantId },
    prizeWinners: { id: 'winner', prizeId, participantId, sortOrder: 1 },
  };
  insertRecords(connection, table, [{ ...rowsByTable[table], competitionId }]);
};

test.each([
  ['groupMembers', 'Ann'],
  ['carPassengers', 'Ben'],
  ['cars', 'Ann'],
])('a unique key of %s rejects a second row for one participant', async (table, name) => {
  const seed = await seedAssignments();
  expect(() => insertLink(seed, table, seed.getId(name))).toThrow('UNIQUE constraint failed');
});

test.each(['carPassengers', 'cars', 'prizeWinners'])(
  'a foreign key of %s rejects a participant of another competition',
  async table => {
    const seed = await seedAssignments();
    const other = await seedCompetition({ database: seed, players: ['Cat'] });
    expect(() => insertLink(seed, table, other.getId('Cat'))).toThrow(
      'FOREIGN KEY constraint failed',
    );
  },
);
