import { expect } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { buildPairingSheet } from '../../src/features/group/sheets/buildPairingSheet';
import { buildPlayerList } from '../../src/features/group/sheets/buildPlayerList';
import { renderSheet } from '../../src/features/sheet/renderSheet';
import { seedCompetition } from '../support/seedCompetition';
import { createSheetLocale } from '../support/sheetContent';
import { test } from './support/test';

/** Loads a sheet for `groupCount` groups into `page`, and returns the players' names. */
const loadSheet = async (page, buildSheet, { startFormat, groupCount, groupSize, namePrefix }) => {
  const groups = range(groupCount).map(groupIndex =>
    range(groupIndex * groupSize + 1, (groupIndex + 1) * groupSize + 1).map(
      number => `${namePrefix} ${number}`,
    ),
  );
  const names = groups.flat();
  const { getData } = await seedCompetition({
    details: { startFormat, meetTime: '07:30', organizerName: 'Ann' },
    players: names.map(name => ({ name, handicap: 18.5 })),
    groups,
  });
  const data = getData();
  const locale = createSheetLocale('ja');
  await page.setContent(renderSheet(buildSheet(data, locale), data.competition, locale));
  return names;
};

const countPdfPages = async page => {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
};

for (const startFormat of ['one_tee', 'out_in', 'shotgun']) {
  for (const groupSize of [2, 3, 4]) {
    test(`48 long names in groups of ${groupSize} fit one ${startFormat} pairing sheet`, async ({
      page,
    }) => {
      await loadSheet(page, buildPairingSheet, {
        startFormat,
        groupCount: 48 / groupSize,
        groupSize,
        namePrefix: 'Alexandra Montgomery',
      });
      expect(await countPdfPages(page)).toBe(1);
    });
  }
}

test.describe('a player list of 144 players', () => {
  const FIELD = { startFormat: 'one_tee', groupCount: 36, groupSize: 4, namePrefix: 'Player' };

  test('has a header row for each page', async ({ page }) => {
    await loadSheet(page, buildPlayerList, FIELD);
    expect(await countPdfPages(page)).toBe(5);
    await expect(page.locator('thead')).toHaveCount(5);
  });

  test('names the competition and the page number on each later page', async ({ page }) => {
    await loadSheet(page, buildPlayerList, FIELD);
    await expect(page.locator('.page-header')).toHaveText([
      'Spring Cup メンバー表 (2)',
      'Spring Cup メンバー表 (3)',
      'Spring Cup メンバー表 (4)',
      'Spring Cup メンバー表 (5)',
    ]);
  });

  test('keeps every row, in order, when it is split into pages', async ({ page }) => {
    const names = await loadSheet(page, buildPlayerList, FIELD);
    await expect(page.locator('td:nth-child(3)')).toHaveText(names);
  });
});
