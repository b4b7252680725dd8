import { seedCompetition } from '../support/seedCompetition';

const seedWithSubstitute = substitute =>
  seedCompetition({
    players: ['Ann', 'Ben', 'Cat', { name: 'Sub', attendance: 'undecided', ...substitute }],
    groups: [['Ann', 'Ben', 'Cat']],
    cars: [{ driver: 'Ann', passengers: ['Ben', 'Cat'], capacity: 3 }],
  });

const replacePlayer = (seed, name, substituteName = 'Sub') =>
  seed.write('replaceParticipant', {
    id: seed.getId(name),
    substituteId: seed.getId(substituteName),
  });

const declinePlayer = (seed, name) =>
  seed.write('setAttendance', { ids: [seed.getId(name)], attendance: 'declined' });

test('the substitute takes the same slot and seat', async () => {
  const seed = await seedWithSubstitute();
  replacePlayer(seed, 'Ben');
  expect(seed.getGroupNames()).toEqual([['Ann', 'Sub', 'Cat']]);
  expect(seed.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Sub', 'Cat'] }]);
});

test('the replaced player declines and the substitute attends', async () => {
  const seed = await seedWithSubstitute();
  replacePlayer(seed, 'Ben');
  expect(seed.getData().participants.map(({ attendance }) => attendance)).toEqual([
    'attending',
    'declined',
    'attending',
    'attending',
  ]);
});

test('a player who declined earlier can still be replaced', async () => {
  const seed = await seedWithSubstitute();
  declinePlayer(seed, 'Ben');
  replacePlayer(seed, 'Ben');
  expect(seed.getGroupNames()).toEqual([['Ann', 'Sub', 'Cat']]);
  expect(seed.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Cat', 'Sub'] }]);
});

test('a vacated seat that no longer exists is not handed over', async () => {
  const seed = await seedWithSubstitute();
  declinePlayer(seed, 'Ben');
  seed.write('updateCar', {
    id: seed.carIds[0],
    values: { ...seed.getData().cars[0], capacity: 2 },
  });
  expect(replacePlayer(seed, 'Ben')).toMatchObject({ group: { number: 1 }, car: undefined });
});

test('the substitute for a driver does not become the driver', async () => {
  const seed = await seedWithSubstitute();
  replacePlayer(seed, 'Ann');
  expect(seed.getCarNames()).toEqual([{ driver: null, passengers: ['Ben', 'Cat'] }]);
});

test('a substitute who travels independently takes no seat', async () => {
  const seed = await seedWithSubstitute({ travelsIndependently: true });
  replacePlayer(seed, 'Ben');
  expect(seed.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Cat'] }]);
});

test('a substitute who already has a group is refused', async () => {
  const seed = await seedWithSubstitute();
  expect(() => replacePlayer(seed, 'Ben', 'Cat')).toThrow('SUBSTITUTE_UNAVAILABLE');
});

test('a new car with the number of a deleted one has no vacated seat', async () => {
  const seed = await seedWithSubstitute();
  declinePlayer(seed, 'Ben');
  seed.write('deleteCar', { id: seed.carIds[0] });
  seed.write('addCar', { values: {} });
  expect(replacePlayer(seed, 'Ben').car).toBeUndefined();
});

test('renumbering the groups clears the vacated group', async () => {
  const seed = await seedCompetition({
    players: ['Ann', 'Ben', 'Sub'],
    groups: [['Ben'], ['Ann']],
  });
  declinePlayer(seed, 'Ben');
  seed.write('deleteGroup', { id: seed.groupIds[0] });
  seed.write('renumberGroups');
  expect(replacePlayer(seed, 'Ben').group).toBeUndefined();
});
