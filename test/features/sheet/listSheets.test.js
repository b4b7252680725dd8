import { buildPrizeList } from '../../../src/features/prize/buildPrizeList';
import { buildRunSheet } from '../../../src/features/runSheet/buildRunSheet';
import { seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale, listCellTexts } from '../../support/sheetContent';

test('the prize list has the prizes and winners in presentation order', async () => {
  const { write, getData, getId } = await seedCompetition({ players: ['Ann'] });
  write('savePrize', {
    values: { rankLabel: 'Cup', itemName: 'Wine', winnerParticipantId: getId('Ann') },
  });
  write('savePrize', { values: { rankLabel: 'Plate' } });
  write('reversePrizes');
  expect(listCellTexts(buildPrizeList(getData(), createSheetLocale()).tables[0])).toEqual([
    [1, 'Plate', null, null],
    [2, 'Cup', 'Wine', 'Ann'],
  ]);
});

test('the prize list has no cost or status', async () => {
  const { write, getData } = await seedCompetition();
  write('savePrize', { values: { rankLabel: 'Cup', costAmount: 987, status: 'ordered' } });
  expect(JSON.stringify(buildPrizeList(getData(), createSheetLocale()))).not.toMatch(
    /987|ordered/i,
  );
});

test('the run sheet has every field of its entries, in time order', async () => {
  const { write, getData } = await seedCompetition();
  write('addRunSheetItems', {
    valuesList: [
      { time: '10:20', title: 'Lunch' },
      { time: '07:00', title: 'Check-in', place: 'Lobby', ownerName: 'Ann', note: 'Bring change' },
    ],
  });
  expect(buildRunSheet(getData(), createSheetLocale()).tables[0].rows).toMatchObject([
    { cells: [{ text: '07:00' }, { text: 'Check-in', detail: 'Bring change' }, 'Lobby', 'Ann'] },
    { cells: [{ text: '10:20' }, { text: 'Lunch', detail: null }, null, null] },
  ]);
});
