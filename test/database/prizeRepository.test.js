import { seedCompetition } from '../support/seedCompetition';

const seedPrizes = async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  const ids = Array.from('ABCD', rankLabel =>
    database.write('savePrize', { values: { rankLabel } }),
  );
  return { ...database, ids };
};

const seedWinner = async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  const winnerId = database.getId('Ann');
  database.write('savePrize', { values: { rankLabel: 'Cup', winnerIds: [winnerId] } });
  return { ...database, winnerId };
};

test.each([
  [0, 3, ['B', 'C', 'D', 'A']],
  [3, 1, ['A', 'D', 'B', 'C']],
  [2, 2, ['A', 'B', 'C', 'D']],
])('movePrize moves index %i to %i', async (sourceIndex, index, expectedLabels) => {
  const { write, getData, ids } = await seedPrizes();
  write('movePrize', { id: ids[sourceIndex], index });
  expect(getData().prizes.map(prize => prize.rankLabel)).toEqual(expectedLabels);
});

test('movePrize counts positions without a deleted prize', async () => {
  const { write, getData, ids } = await seedPrizes();
  write('deletePrize', { id: ids[0] });
  write('movePrize', { id: ids[3], index: 1 });
  expect(getData().prizes.map(prize => prize.rankLabel)).toEqual(['B', 'D', 'C']);
});

test('deleting the winner keeps the prize and clears the link', async () => {
  const { write, getData, winnerId } = await seedWinner();
  write('deleteParticipant', { id: winnerId });
  expect(getData()).toMatchObject({ prizes: [{ rankLabel: 'Cup' }], prizeWinners: [] });
});

test('a winner from another competition is refused', async () => {
  const database = await seedWinner();
  const { write } = await seedCompetition({ database });
  const values = { rankLabel: 'Cup', winnerIds: [database.winnerId] };
  expect(() => write('savePrize', { values })).toThrow('RECORD_NOT_FOUND');
});

test('addPrizes adds nothing when one prize is invalid', async () => {
  const { write, getData } = await seedCompetition();
  expect(() => write('addPrizes', { valuesList: [{ rankLabel: 'Cup' }, {}] })).toThrow(
    expect.objectContaining({ path: 'rankLabel' }),
  );
  expect(getData().prizes).toEqual([]);
});

test('savePrizeItems changes only the item and the cost', async () => {
  const { write, getData } = await seedWinner();
  const previousData = getData();
  const item = { id: previousData.prizes[0].id, itemName: 'Wine', costAmount: 3000 };
  write('savePrizeItems', { values: { items: [item] } });
  expect(getData()).toEqual({ ...previousData, prizes: [{ ...previousData.prizes[0], ...item }] });
});

test('savePrizeItems refuses a prize of another competition', async () => {
  const database = await seedPrizes();
  const { write } = await seedCompetition({ database });
  const values = { items: [{ id: database.ids[0], itemName: 'Wine' }] };
  expect(() => write('savePrizeItems', { values })).toThrow('RECORD_NOT_FOUND');
});

test('deleting a prize of another competition is refused', async () => {
  const database = await seedPrizes();
  const { write } = await seedCompetition({ database });
  expect(() => write('deletePrize', { id: database.ids[0] })).toThrow('RECORD_NOT_FOUND');
});
