import { buildReportSheet, composeReportText } from '../../../src/features/accounts/accountsReport';
import { buildPrizeList } from '../../../src/features/prize/buildPrizeList';
import { seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale, listCellTexts } from '../../support/sheetContent';
import { composeFromDatabase } from '../message/composeFromDatabase';

const NAMES = ['Ann', 'Ben', 'Cy', 'Dee', 'Eve'];
const DONATIONS = [
  { rankLabel: 'Cup', itemName: 'Wine', costAmount: 4000, donorName: 'Pro Shop' },
  { rankLabel: 'Plate', itemName: 'Ham', costAmount: 3000 },
  { rankLabel: 'Gift', quantity: 5, donorName: 'pro shop' },
];

/** Each of `prizes` can have `winnerNames`. */
const seedPrizes = async prizes => {
  const database = await seedCompetition({
    players: [{ name: 'Ann', reading: 'アン' }, ...NAMES.slice(1)],
  });
  for (const { winnerNames = [], ...values } of prizes) {
    database.write('savePrize', {
      values: { ...values, winnerIds: winnerNames.map(database.getId) },
    });
  }
  return database;
};

describe('Thanks', () => {
  const composeThanks = async (database, language) =>
    (await composeFromDatabase(database, 'thanks', language)).text;

  test('lists the results by rank after the order is reversed', async () => {
    const database = await seedPrizes([
      { rankLabel: 'Winner', winnerNames: ['Ann'] },
      { rankLabel: 'Runner-up', winnerNames: ['Ben'] },
      { rankLabel: 'Gold', winnerNames: ['Cy'] },
      { rankLabel: 'Bronze', quantity: 2, winnerNames: ['Dee', 'Eve'] },
    ]);
    database.write('reversePrizes');
    expect(await composeThanks(database)).toContain(
      'Winner: Ann\nRunner-up: Ben\nGold: Cy\nBronze: Dee, Eve',
    );
  });

  test('does not list the names of a gift for everyone', async () => {
    const database = await seedPrizes([{ rankLabel: 'Gift', quantity: 5, winnerNames: NAMES }]);
    expect(await composeThanks(database)).toContain('Gift: Everyone\n');
  });

  test('thanks each donor once', async () => {
    expect(await composeThanks(await seedPrizes(DONATIONS))).toContain(
      '■ Prize donors\nPro Shop: Wine, Gift × 5\n\nMany thanks',
    );
  });

  test('has no section for donors when there are none', async () => {
    expect(await composeThanks(await seedPrizes([{ rankLabel: 'Cup' }]))).not.toMatch(
      /donor|donation/,
    );
  });

  test.each(['山田', '山田様'])('gives the donor %s one honorific', async donorName => {
    const database = await seedPrizes([{ rankLabel: '優勝', itemName: '和牛', donorName }]);
    expect(await composeThanks(database, 'ja')).toContain('■ ご協賛\n山田様：和牛');
  });
});

describe('the accounts report', () => {
  test('lists donors in its text, outside the totals', async () => {
    const { getData } = await seedPrizes(DONATIONS);
    const text = composeReportText(getData(), createSheetLocale(), '2027-05-16');
    expect(text).toContain('Prizes: ¥3,000');
    expect(text).toContain('■ Donated prizes (not in the totals)\nPro Shop: Wine, Gift × 5');
  });

  test('lists donors in a table of their own on its sheet', async () => {
    const { getData } = await seedPrizes(DONATIONS);
    const { tables } = buildReportSheet(getData(), createSheetLocale(), '2027-05-16');
    expect(listCellTexts(tables[1])).toEqual([['Pro Shop', 'Wine, Gift × 5']]);
  });
});

describe("the presenter's list", () => {
  const buildTable = ({ getData }) => buildPrizeList(getData(), createSheetLocale()).tables[0];

  test('is in presentation order, with a row for each name to write in', async () => {
    const database = await seedPrizes([
      { rankLabel: 'Cup', itemName: 'Wine' },
      { rankLabel: 'Team', itemName: 'Cap', quantity: 3, winnerNames: ['Ann'] },
    ]);
    database.write('reversePrizes');
    expect(listCellTexts(buildTable(database))).toEqual([
      [1, 'Team', 'Cap × 3', 'Ann'],
      [null, null, null, null],
      [null, null, null, null],
      [2, 'Cup', 'Wine', null],
    ]);
  });

  test('has one row for a gift for everyone', async () => {
    expect(buildTable(await seedPrizes([{ rankLabel: 'Gift', quantity: 144 }])).rows).toHaveLength(
      1,
    );
  });

  test("has the donor and the winner's reading", async () => {
    const [row] = buildTable(await seedPrizes([{ ...DONATIONS[0], winnerNames: ['Ann'] }])).rows;
    expect(row.cells.slice(2)).toMatchObject([
      { text: 'Wine', detail: 'Donated by Pro Shop' },
      { text: 'Ann', detail: 'アン' },
    ]);
  });

  test('marks a winner who no longer attends', async () => {
    const database = await seedPrizes([{ rankLabel: 'Cup', winnerNames: ['Ben'] }]);
    database.write('setAttendance', { ids: [database.getId('Ben')], attendance: 'declined' });
    expect(buildTable(database).rows[0].cells[3]).toMatchObject({
      text: 'Ben',
      detail: 'Not attending',
    });
  });

  test('has no cost or status', async () => {
    const database = await seedPrizes([{ rankLabel: 'Cup', costAmount: 987, status: 'ordered' }]);
    expect(JSON.stringify(buildTable(database))).not.toMatch(/987|ordered/i);
  });
});
