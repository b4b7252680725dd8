import { seedCompetition } from '../support/seedCompetition';
import { writeWithUndo } from './support/writeWithUndo';

const seedAssignedPlayers = async () => {
  const seed = await seedCompetition({
    players: ['Ann', 'Ben', 'Cat'],
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ann', passengers: ['Ben'], capacity: 2 }],
  });
  seed.write('savePrize', { values: { rankLabel: 'Winner', winnerIds: [seed.getId('Ann')] } });
  return seed;
};

const deleteWithUndo = (seed, name) =>
  writeWithUndo(seed, 'deleteParticipant', { id: seed.getId(name) });

test('deleting a participant clears their prize link', async () => {
  const seed = await seedAssignedPlayers();
  deleteWithUndo(seed, 'Ann');
  expect(seed.getData().prizeWinners).toEqual([]);
});

test.each([
  ['a driver and prize winner', 'Ann'],
  ['a passenger', 'Ben'],
])('restores %s with all their links', async (_role, name) => {
  const seed = await seedAssignedPlayers();
  const expected = seed.getData();

  const isComplete = deleteWithUndo(seed, name)();

  expect(isComplete).toBe(true);
  expect(seed.getData()).toEqual(expected);
});

test('restores the rest, and reports it, when the group slot has been taken', async () => {
  const seed = await seedAssignedPlayers();
  const undoDeletion = deleteWithUndo(seed, 'Ben');
  seed.write('moveToGroup', { participantId: seed.getId('Cat'), groupId: seed.groupIds[0] });

  expect(undoDeletion()).toBe(false);
  expect(seed.getGroupNames()).toEqual([['Ann', 'Cat']]);
  expect(seed.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Ben'] }]);
});

test('does not overfill a car whose seat has been taken', async () => {
  const seed = await seedAssignedPlayers();
  const undoDeletion = deleteWithUndo(seed, 'Ben');
  seed.write('moveToCar', { participantId: seed.getId('Cat'), carId: seed.carIds[0] });

  expect(undoDeletion()).toBe(false);
  expect(seed.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Cat'] }]);
});

test('keeps a driver who was chosen after the deletion', async () => {
  const seed = await seedAssignedPlayers();
  const undoDeletion = deleteWithUndo(seed, 'Ann');
  seed.write('setDriver', { id: seed.carIds[0], participantId: seed.getId('Cat') });

  expect(undoDeletion()).toBe(false);
  expect(seed.getCarNames()).toEqual([{ driver: 'Cat', passengers: ['Ben'] }]);
});

test('restores a car without its driver, who has declined since', async () => {
  const seed = await seedAssignedPlayers();
  const undoDeletion = writeWithUndo(seed, 'deleteCar', { id: seed.carIds[0] });
  seed.write('setAttendance', { ids: [seed.getId('Ann')], attendance: 'declined' });

  expect(undoDeletion()).toBe(false);
  expect(seed.getCarNames()).toEqual([{ driver: null, passengers: ['Ben'] }]);
});

test('undoes two deletions in the order they were made', async () => {
  const seed = await seedAssignedPlayers();
  const expected = seed.getData();
  const undoFunctions = [deleteWithUndo(seed, 'Ann'), deleteWithUndo(seed, 'Ben')];

  undoFunctions.forEach(undoDeletion => undoDeletion());

  expect(seed.getData()).toEqual(expected);
});

test('returns two swapped players to their slots', async () => {
  const seed = await seedCompetition({ players: ['Ann', 'Ben'], groups: [['Ann'], ['Ben']] });
  writeWithUndo(seed, 'swapGroupMembers', {
    participantIds: [seed.getId('Ann'), seed.getId('Ben')],
  })();
  expect(seed.getGroupNames()).toEqual([['Ann'], ['Ben']]);
});

test('removes the groups that Auto-fill created', async () => {
  const seed = await seedCompetition({ players: ['Ann'] });
  writeWithUndo(seed, 'autoFillGroups')();
  expect(seed.getData().groups).toEqual([]);
});
