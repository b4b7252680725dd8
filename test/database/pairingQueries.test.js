import { updateRecords } from '../../src/database/statements';
import { indexBy } from '../../src/utils/collections';
import { seedCompetition } from '../support/seedCompetition';
import { seedOtherRound } from '../support/seedPairing';

const seedField = () => seedCompetition({ players: ['Ann', 'Ben', 'Cat'] });

const listPastNames = seed => {
  const participantsById = indexBy(seed.getData().participants, 'id');
  return seed.repository
    .listPastGroups({ competitionId: seed.competitionId })
    .map(ids => ids.map(id => participantsById.get(id).name).sort());
};

const markAsCopy = (copy, original) =>
  updateRecords(
    copy.connection,
    'competitions',
    { id: copy.competitionId },
    { originId: original.competitionId },
  );

test('each earlier competition contributes its groups', async () => {
  const seed = await seedField();
  await seedOtherRound(seed, [['Ann', 'Ben'], ['Cat']]);
  await seedOtherRound(seed, [['Ann', 'Ben']], '2027-02-10');
  expect(listPastNames(seed)).toEqual([
    ['Ann', 'Ben'],
    ['Ann', 'Ben'],
  ]);
});

test('a later competition is not history', async () => {
  const seed = await seedField();
  await seedOtherRound(seed, [['Ann', 'Ben']], '2027-05-16');
  expect(listPastNames(seed)).toEqual([]);
});

test('a round on the same date is history when it was created first', async () => {
  const seed = await seedField();
  const { competitionId: id } = await seedOtherRound(seed, [['Ann', 'Ben']], '2027-05-15');
  updateRecords(seed.connection, 'competitions', { id }, { createdAt: '2020-01-01T00:00:00.000Z' });
  expect(listPastNames(seed)).toEqual([['Ann', 'Ben']]);
});

test('other people with the same names are not history', async () => {
  const seed = await seedField();
  await seedCompetition({
    database: seed,
    details: { date: '2027-01-10' },
    players: ['Ann', 'Ben'],
    groups: [['Ann', 'Ben']],
  });
  expect(listPastNames(seed)).toEqual([]);
});

test('of two copies of one competition, only the latest counts', async () => {
  const seed = await seedField();
  const original = await seedOtherRound(seed, [['Ann', 'Ben']]);
  markAsCopy(await seedOtherRound(seed, [['Ann', 'Cat']]), original);
  expect(listPastNames(seed)).toEqual([['Ann', 'Cat']]);
});

test('a copy without groups does not hide the original', async () => {
  const seed = await seedField();
  const original = await seedOtherRound(seed, [['Ann', 'Ben']]);
  markAsCopy(await seedOtherRound(seed, []), original);
  expect(listPastNames(seed)).toEqual([['Ann', 'Ben']]);
});

test('a copy of the competition itself is not history, even with an earlier date', async () => {
  const seed = await seedField();
  markAsCopy(await seedOtherRound(seed, [['Ann', 'Ben']]), seed);
  expect(listPastNames(seed)).toEqual([]);
});

test('someone who is no longer a participant is left out of their past group', async () => {
  const seed = await seedField();
  await seedOtherRound(seed, [['Ann', 'Ben', 'Cat']]);
  seed.write('deleteParticipant', { id: seed.getId('Ben') });
  expect(listPastNames(seed)).toEqual([['Ann', 'Cat']]);
});

test('history is read by index, without sorting the members', async () => {
  const seed = await seedField();
  const executeSql = jest.spyOn(seed.connection, 'executeSql');
  seed.repository.listPastGroups({ competitionId: seed.competitionId });

  const [sql, parameters] = executeSql.mock.lastCall;
  const steps = seed.connection.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(steps.map(step => step.detail).join('\n')).not.toMatch(
    /SCAN (participants|groupMembers)|TEMP B-TREE FOR GROUP BY/,
  );
});
