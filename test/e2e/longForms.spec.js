import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { getControl, tapButtons, tapControl } from './support/actions';
import { openDatabaseInApp, openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

const PLAYERS = createPlayerNames(240);

const getTimeInput = (page, groupNumber) =>
  getControl(page, `Start time of Group ${groupNumber}`, 'textbox');

const scrollUntilVisible = async (page, locator) => {
  await page.mouse.move(100, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
};

const openGroups = async page => {
  await openSeededApp(page, { players: PLAYERS, groups: chunk(PLAYERS, 4) });
  await tapButtons(page, 'Spring Cup', 'Groups');
};

test('Start times mounts its last row only when the form scrolls to it', async ({ page }) => {
  await openGroups(page);
  await tapButtons(page, 'Menu', 'Start times');
  await expect(getTimeInput(page, 1)).toBeVisible();
  await expect(getTimeInput(page, 60)).toHaveCount(0);

  await scrollUntilVisible(page, getTimeInput(page, 60));
});

test('Start times opens at the row of a late group', async ({ page }) => {
  await openGroups(page);
  await scrollUntilVisible(page, getControl(page, 'Menu for Group 20'));

  await tapButtons(page, 'Menu for Group 20', 'Change start');

  await expect(getTimeInput(page, 20)).toBeInViewport();
});

test('Items and costs focuses the first prize without an item, also a late one', async ({
  page,
}) => {
  const database = await seedCompetition();
  const valuesList = range(1, 30).map(number => ({
    rankLabel: `Prize ${number}`,
    itemName: 'Cap',
  }));
  database.write('addPrizes', { valuesList: [...valuesList, { rankLabel: 'Prize 30' }] });
  await openDatabaseInApp(page, database);

  await tapButtons(page, 'Spring Cup', 'Prizes', 'Menu', 'Items and costs');

  await expect(getControl(page, 'Prize 30: Item', 'textbox')).toBeFocused();
});

test('a time input keeps its focus and text while it is typed', async ({ page }) => {
  await openGroups(page);
  await tapButtons(page, 'Menu', 'Start times');

  await tapControl(getTimeInput(page, 2));
  await expect(getTimeInput(page, 2)).toBeFocused();
  // react-native-web applies selectTextOnFocus in a timer, which would select the first digit.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 0)));
  await page.keyboard.type('0815', { delay: 100 });

  await expect(getTimeInput(page, 2)).toBeFocused();
  await expect(getTimeInput(page, 2)).toHaveValue('0815');
});
