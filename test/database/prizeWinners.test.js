import { buildPrizeViews } from '../../src/domain/prizes/prizes';
import { createBackupText } from '../support/backupFixtures';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { parseBackup } from '../support/wholeBackup';
import { writeWithUndo } from './support/writeWithUndo';

const seedPairPrize = async () => {
  const database = await seedCompetition({ players: ['Ann', 'Ben', 'Cy'] });
  const values = { rankLabel: 'Best pair', quantity: 2 };
  const id = database.write('savePrize', { values });
  const setWinners = names =>
    database.write('savePrize', {
      id,
      values: { ...values, winnerIds: names.map(database.getId) },
    });
  const getWinnerNames = () =>
    buildPrizeViews(database.getData())[0].winners.map(({ name }) => name);
  setWinners(['Ann', 'Ben']);
  return { ...database, setWinners, getWinnerNames };
};

test('new winners replace the previous ones', async () => {
  const { setWinners, getWinnerNames } = await seedPairPrize();
  setWinners(['Ben', 'Cy']);
  expect(getWinnerNames()).toEqual(['Ben', 'Cy']);
});

test('more winners than items are refused', async () => {
  const { setWinners } = await seedPairPrize();
  expect(() => setWinners(['Ann', 'Ben', 'Cy'])).toThrow(
    expect.objectContaining({ errors: [{ code: 'moreWinnersThanItems' }] }),
  );
});

test('a backup with more winners than items is refused', async () => {
  const text = createBackupText(await seedPairPrize(), file => {
    file.competitions[0].prizes[0].quantity = 1;
  });
  expect(() => parseBackup(text)).toThrow('moreWinnersThanItems');
});

test('deleting one winner keeps the other', async () => {
  const { write, getId, getWinnerNames } = await seedPairPrize();
  write('deleteParticipant', { id: getId('Ann') });
  expect(getWinnerNames()).toEqual(['Ben']);
});

test('Undo restores a deleted winner at the same position', async () => {
  const database = await seedPairPrize();
  const undo = writeWithUndo(database, 'deleteParticipant', { id: database.getId('Ann') });
  undo();
  expect(database.getWinnerNames()).toEqual(['Ann', 'Ben']);
});

test('Undo does not restore a win whose item has since gone to someone else', async () => {
  const database = await seedPairPrize();
  const undo = writeWithUndo(database, 'deleteParticipant', { id: database.getId('Ann') });
  database.setWinners(['Ben', 'Cy']);
  expect(undo()).toBe(false);
  expect(database.getWinnerNames()).toEqual(['Ben', 'Cy']);
});

test('three gifts can name each of 144 people, and a fourth is refused with the limit', async () => {
  const { write, getData } = await seedCompetition({ players: createPlayerNames(144) });
  const winnerIds = getData().participants.map(({ id }) => id);
  const addGift = rankLabel =>
    write('savePrize', { values: { rankLabel, quantity: 144, winnerIds } });
  ['Towel', 'Ball', 'Tee'].forEach(addGift);
  expect(() => addGift('Cap')).toThrow('TOO_MANY_WINNERS {"max":500}');
});
