import { expect } from '@playwright/test';
import { chunk, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { buildPairingSheet } from '../../src/features/group/sheets/buildPairingSheet';
import { buildPlayerList } from '../../src/features/group/sheets/buildPlayerList';
import { SHEET_TYPES } from '../../src/features/hub/sheetTypes';
import { buildPrizeList } from '../../src/features/prize/buildPrizeList';
import { buildRunSheet } from '../../src/features/runSheet/buildRunSheet';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { loadSampleData, loadSheet, seedLongTexts } from './support/sampleSheets';
import {
  countPdfPages,
  getFontSize,
  listFirstColumns,
  listOverflowingTexts,
  listWrappedTexts,
} from './support/sheetPages';
import { test } from './support/test';

const PRINTABLE_HEIGHT_PX = (273 * 96) / 25.4;

/** Loads each type of sheet in turn, and calls `check` in a step named after it. */
const checkEverySheet = async (page, data, language, check) => {
  for (const { labelKey, buildSheet } of SHEET_TYPES) {
    await loadSheet(page, buildSheet, data, language);
    await test.step(labelKey, check);
  }
};

const expectNumberedPages = async page =>
  expect(page.locator('.page-header')).toHaveCount((await countPdfPages(page)) - 1);

for (const language of ['en', 'ja', 'zh']) {
  test(`every sheet of 32 players fits one page in ${language}`, async ({ page }) => {
    await checkEverySheet(page, await seedLongTexts(language, 32), language, async () => {
      expect(await countPdfPages(page)).toBe(1);
      expect(await listOverflowingTexts(page)).toEqual([]);
    });
  });

  test(`no sheet breaks a name, a word or a heading in ${language}`, async ({ page }) => {
    const data = await seedLongTexts(language, 20);
    const names = data.participants.map(({ name }) => name);
    const words = `${data.competition.name} ${data.cars[0].departPlace}`.split(' ');
    await checkEverySheet(page, data, language, async () => {
      const headings = await page.locator('h2, th').allTextContents();
      expect(await listWrappedTexts(page, [...names, ...words, ...headings])).toEqual([]);
    });
  });
}

test('every sheet of 100 players breaks only before a numbered page', async ({ page }) => {
  await checkEverySheet(page, await loadSampleData('ja', 100), 'ja', () =>
    expectNumberedPages(page),
  );
});

test('20 printed custom fields stay within the width of every sheet', async ({ page }) => {
  await checkEverySheet(page, await seedLongTexts('en', 8, 20), 'en', async () => {
    expect(await listOverflowingTexts(page)).toEqual([]);
  });
});

test.describe('the pairing sheet', () => {
  test('of seven groups fills the page with large names', async ({ page }) => {
    await loadSheet(page, buildPairingSheet, await loadSampleData('ja', 28), 'ja');
    const { height } = await page.locator('body').boundingBox();
    expect(height / PRINTABLE_HEIGHT_PX).toBeGreaterThan(0.85);
    expect(await getFontSize(page)).toBeGreaterThanOrEqual(20);
  });

  test('keeps long names large by printing two to a line', async ({ page }) => {
    await loadSheet(page, buildPairingSheet, await seedLongTexts('en', 20));
    const getTop = async index => (await page.locator('.item').nth(index).boundingBox()).y;
    expect(await getTop(2)).toBeGreaterThan(await getTop(1));
    expect(await getFontSize(page)).toBeGreaterThanOrEqual(16);
  });

  for (const [startFormat, groupSize] of [
    ['one_tee', 4],
    ['out_in', 2],
    ['shotgun', 3],
  ]) {
    test(`fits 48 long names in ${startFormat} groups of ${groupSize} on one page`, async ({
      page,
    }) => {
      const names = range(48).map(index => `Alexandra Montgomery ${index + 1}`);
      const { getData } = await seedCompetition({
        details: { startFormat, meetTime: '07:30', organizerName: 'Ann' },
        players: names.map(name => ({ name, handicap: 18.5 })),
        groups: chunk(names, groupSize),
      });
      await loadSheet(page, buildPairingSheet, getData(), 'ja');
      expect(await countPdfPages(page)).toBe(1);
    });
  }

  test('continues notes that exceed a page on numbered pages', async ({ page }) => {
    const lines = range(150).map(index => `Rule ${index + 1}`);
    const { getData } = await seedCompetition({
      details: { notes: lines.join('\n') },
      players: ['Ann'],
      groups: [['Ann']],
    });
    await loadSheet(page, buildPairingSheet, getData());
    await expect(page.locator('.note')).toHaveText(lines);
    await expectNumberedPages(page);
  });
});

test('the tees of a player list have equal column widths', async ({ page }) => {
  const { getData } = await seedCompetition({
    details: { startFormat: 'out_in' },
    players: [{ name: 'Al', reading: 'Alexander the Great' }, 'Christopher Montgomery'],
    groups: [['Al'], ['Christopher Montgomery']],
  });
  await loadSheet(page, buildPlayerList, getData());
  const nameHeadings = page.locator('th:nth-child(3)');
  const { width } = await nameHeadings.first().boundingBox();
  expect((await nameHeadings.last().boundingBox()).width).toBeCloseTo(width, 0);
});

test.describe('a player list of 144 players in groups of three', () => {
  const names = createPlayerNames(144);

  test.beforeEach(async ({ page }) => {
    const { getData } = await seedCompetition({ players: names, groups: chunk(names, 3) });
    await loadSheet(page, buildPlayerList, getData(), 'ja');
  });

  test('has a header row for each page', async ({ page }) => {
    await expect(page.locator('thead')).toHaveCount(await countPdfPages(page));
  });

  test('names the competition and the page number on each later page', async ({ page }) => {
    const pageNumbers = range(2, (await countPdfPages(page)) + 1);
    await expect(page.locator('.page-header')).toHaveText(
      pageNumbers.map(number => `Spring Cup メンバー表 (${number})`),
    );
  });

  test('keeps every row, in order', async ({ page }) => {
    await expect(page.locator('td:nth-child(3)')).toHaveText(names);
  });

  test('has each group on one page', async ({ page }) => {
    const groupNumbers = (await listFirstColumns(page)).flatMap(numbers => uniq(numbers));
    expect(groupNumbers).toEqual(range(1, 49).map(String));
  });
});

test.describe('a run sheet', () => {
  const loadRunSheet = async (page, itemCount, values) => {
    const { write, getData } = await seedCompetition();
    write('addRunSheetItems', {
      valuesList: Array(itemCount).fill({ time: '07:00', title: 'Check-in', ...values }),
    });
    await loadSheet(page, buildRunSheet, getData());
  };
  const LONG_NOTE = 'Bring change and the pairing sheets. '.repeat(10);

  test('gives a note the full width', async ({ page }) => {
    await loadRunSheet(page, 1, { place: 'Lobby', note: LONG_NOTE });
    const noteBox = await page.locator('.row-note p').boundingBox();
    const bodyBox = await page.locator('body').boundingBox();
    expect(noteBox.width / bodyBox.width).toBeGreaterThan(0.95);
  });

  test('keeps a note on the page of its entry', async ({ page }) => {
    await loadRunSheet(page, 40, { note: LONG_NOTE });
    const firstTexts = (await listFirstColumns(page)).map(([text]) => text);
    expect(firstTexts.length).toBeGreaterThan(1);
    expect(uniq(firstTexts)).toEqual(['07:00']);
  });

  test('wraps text without spaces that is wider than the page', async ({ page }) => {
    const text = 'W'.repeat(200);
    await loadRunSheet(page, 1, {
      title: 'W'.repeat(40),
      place: text,
      ownerName: text,
      note: text,
    });
    expect(await listOverflowingTexts(page)).toEqual([]);
    expect(await listWrappedTexts(page, [text])).toHaveLength(3);
  });
});

test('a prize list of several pages leaves room to write each winner', async ({ page }) => {
  const { write, getData } = await seedCompetition({ players: createPlayerNames(20) });
  write('addPrizes', {
    valuesList: range(20).map(index => ({ rankLabel: `Team ${index + 1}`, quantity: 4 })),
  });
  await loadSheet(page, buildPrizeList, getData());
  const { width, height } = await page.locator('tr.continued td').last().boundingBox();
  expect(width).toBeGreaterThan(150);
  expect(height).toBeGreaterThan(30);
});

test('a group that exceeds a page continues on numbered pages', async ({ page }) => {
  const rows = range(100).map(index => ({ cells: [index], hasDivider: index < 2 }));
  const sheet = { title: 'List', tables: [{ columns: [{ label: 'Number' }], rows }] };
  await loadSheet(page, () => sheet, (await seedCompetition()).getData());
  await expect(page.locator('td')).toHaveText(range(100).map(String));
  await expectNumberedPages(page);
});
