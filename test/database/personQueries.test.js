import { seedCompetition } from '../support/seedCompetition';

/** Seeds one competition for each of `seeds`, and lists the earlier people of the last. */
const listEarlierPeople = async seeds => {
  let database;
  for (const seed of seeds) {
    database = await seedCompetition({ ...seed, database });
  }
  return database.repository.listEarlierPeople({ competitionId: database.competitionId });
};

test('a person is listed once, with the details from their latest competition', async () => {
  const ann = { personId: 'ann', name: 'Ann' };
  const people = await listEarlierPeople([
    {
      details: { name: 'Autumn Cup', date: '2026-10-10' },
      players: [{ ...ann, handicap: 12, needsPickup: true }],
    },
    { details: { date: '2026-04-10' }, players: [{ ...ann, handicap: 18 }] },
    {},
  ]);
  expect(people).toMatchObject([
    { ...ann, handicap: 12, needsPickup: true, competitionName: 'Autumn Cup' },
  ]);
});

test('the people of the latest competition come first, in entry order', async () => {
  const people = await listEarlierPeople([
    { details: { date: '2026-04-10' }, players: ['Ann'] },
    { details: { date: '2026-10-10' }, players: ['Cat', 'Ben'] },
    {},
  ]);
  expect(people.map(({ name }) => name)).toEqual(['Cat', 'Ben', 'Ann']);
});

test("the competition's own participants are not earlier people", async () => {
  expect(await listEarlierPeople([{ players: ['Ann'] }])).toEqual([]);
});

test('a person who is also in the competition is not an earlier person', async () => {
  const players = [{ personId: 'ann', name: 'Ann' }];
  expect(await listEarlierPeople([{ players }, { players }])).toEqual([]);
});
