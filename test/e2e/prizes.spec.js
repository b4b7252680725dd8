import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit/array';
import { buildPrizeList } from '../../src/features/prize/buildPrizeList';
import { renderSheet } from '../../src/features/sheet/renderSheet';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { createSheetLocale } from '../support/sheetContent';
import {
  fillField,
  getControl,
  getText,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { openDatabaseInApp, openSeededApp } from './support/openSeededApp';
import { startActionCounter } from './support/startActionCounter';
import { test } from './support/test';

test.use({ locale: 'ja-JP' });

const NAMES = createPlayerNames(24);
const CEREMONY_TIME = new Date(2027, 4, 15, 15);
const HOLE_PRIZES = [
  ...[3, 7, 12, 16].map(hole => `ニアピン賞（${hole}番）`),
  ...[5, 14].map(hole => `ドラコン賞（${hole}番）`),
];
const FIFTEEN_PRIZES = [
  '優勝',
  '準優勝',
  '第3位',
  ...[5, 10, 15, 20].map(place => `第${place}位（飛び賞）`),
  'ブービー賞',
  'ベスグロ賞',
  ...HOLE_PRIZES,
];

const openCeremony = async (page, valuesList) => {
  const database = await seedCompetition({ players: NAMES, groups: chunk(NAMES, 4) });
  database.write('addPrizes', { valuesList });
  await openDatabaseInApp(page, database, CEREMONY_TIME);
  await tapButtons(page, 'Spring Cup', '賞品');
};

test('fifteen prizes with items and costs take at most 42 actions from the hub', async ({
  page,
}) => {
  await openSeededApp(page, { players: NAMES });
  await tapButtons(page, 'Spring Cup');
  const getCounts = await startActionCounter(page);

  await tapButtons(page, '賞品', 'その他');
  for (const label of HOLE_PRIZES) {
    await tapControl(getControl(page, label, 'checkbox'));
  }
  await tapButtons(page, '15件の賞を追加');
  await expect(getControl(page, '優勝: 品名', 'textbox')).toBeFocused();
  for (const [index, label] of FIFTEEN_PRIZES.entries()) {
    await fillField(page, `${label}: 品名`, `ギフト${index + 1}`);
    await fillField(page, `${label}: 金額（円）`, String(1000 * (15 - index)));
  }
  await tapButtons(page, '保存');

  await expect(getText(page, 'ギフト1 · 15,000円')).toBeVisible();
  await expect(getText(page, '120,000円')).toBeVisible();
  expect((await getCounts()).actionCount).toBeLessThanOrEqual(42);
});

test('awarding a prize takes two actions', async ({ page }) => {
  await openCeremony(page, [{ rankLabel: '優勝' }]);
  const getCounts = await startActionCounter(page);

  await tapButtons(page, '優勝: 受賞者を選ぶ', 'Player 3');

  await expect(getControl(page, '優勝')).toContainText('Player 3');
  await expect(getText(page, '贈呈済み')).toBeVisible();
  expect((await getCounts()).actionCount).toBe(2);
});

test('after a ceremony in reverse, Thanks has the results by rank and the donor', async ({
  page,
}) => {
  await openCeremony(page, [
    { rankLabel: '優勝' },
    { rankLabel: '準優勝' },
    { rankLabel: '団体優勝', itemName: 'グローブ', quantity: 4, donorName: 'みどり商事' },
  ]);

  await tapButtons(page, 'メニュー', '表彰順を逆にする', '団体優勝: 受賞者を選ぶ');
  await tapControl(getControl(page, '第2組', 'checkbox'));
  await tapButtons(
    page,
    '完了',
    '準優勝: 受賞者を選ぶ',
    'Player 2',
    '優勝: 受賞者を選ぶ',
    'Player 1',
  );
  await page.clock.setSystemTime(new Date(2027, 4, 16, 9));
  await page.reload();
  await tapButtons(page, 'Spring Cup', /お礼/, 'コピー');

  await expect
    .poll(() => readClipboard(page))
    .toMatch(/\n優勝：Player 1.*\n準優勝：Player 2.*\n団体優勝：Player 5.*Player 8/);
  expect(await readClipboard(page)).toContain('みどり商事様：グローブ × 4');
});

test("the presenter's list of fifteen prizes is in type of at least 14 points", async ({
  page,
}) => {
  const { write, getData } = await seedCompetition();
  write('addPrizes', { valuesList: FIFTEEN_PRIZES.map(rankLabel => ({ rankLabel })) });
  const data = getData();
  const locale = createSheetLocale('ja');

  await page.setContent(renderSheet(buildPrizeList(data, locale), data.competition, locale));

  const labelCells = page.locator('td:nth-child(2)');
  await expect(labelCells).toHaveText(FIFTEEN_PRIZES);
  const fontSizePx = await labelCells
    .first()
    .evaluate(cell => parseFloat(getComputedStyle(cell).fontSize));
  expect(fontSizePx).toBeGreaterThanOrEqual((14 * 96) / 72);
});
