import { buildRunSheet } from '../../../src/features/runSheet/buildRunSheet';
import { seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale } from '../../support/sheetContent';

test('the run sheet has every field of its entries, in time order', async () => {
  const { write, getData } = await seedCompetition();
  write('addRunSheetItems', {
    valuesList: [
      { time: '10:20', title: 'Lunch' },
      { time: '07:00', title: 'Check-in', place: 'Lobby', ownerName: 'Ann', note: 'Bring change' },
    ],
  });
  expect(buildRunSheet(getData(), createSheetLocale()).tables[0].rows).toMatchObject([
    { cells: [{ text: '07:00' }, { text: 'Check-in' }, 'Lobby', 'Ann'], note: 'Bring change' },
    { cells: [{ text: '10:20' }, { text: 'Lunch' }, null, null], note: null },
  ]);
});
