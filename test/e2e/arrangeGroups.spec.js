import { expect } from '@playwright/test';
import { getText, tapButtons } from './support/actions';
import { test } from './support/test';

/** A full card's buttons are its header and then its players. */
const readFirstGroup = async page => {
  const buttons = page.getByTestId('card:Group 1').getByRole('button');
  await expect(buttons).toHaveCount(5);
  return buttons.evaluateAll(elements => elements.slice(1).map(element => element.ariaLabel));
};

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=en');
  await tapButtons(page, 'Spring Cup', 'Groups');
});

test('Apply stores the previewed groups, which repeat no earlier pair', async ({ page }) => {
  await tapButtons(page, 'Arrange', 'Try another');
  await expect(getText(page, 'No repeated pairs')).toBeVisible();
  const previewLines = (await page.getByTestId('preview:Group 1').innerText()).split('\n');

  await tapButtons(page, 'Apply');

  await expect(getText(page, 'Arranged 24 players')).toBeVisible();
  expect(previewLines).toEqual(expect.arrayContaining(await readFirstGroup(page)));
});

test('a locked player and their keep-together partner stay in their group', async ({ page }) => {
  const [lockedName, partnerName] = await readFirstGroup(page);
  await tapButtons(page, lockedName, 'Lock', 'Arrange', 'Keep together or apart', 'Add rule');
  await tapButtons(page, 'First player', lockedName, 'Second player', partnerName, 'Save');

  await tapButtons(page, 'Back', 'Apply');

  await expect(getText(page, 'Arranged 24 players')).toBeVisible();
  expect((await readFirstGroup(page)).slice(0, 2)).toEqual([lockedName, partnerName]);
});

test('Undo restores the groups', async ({ page }) => {
  const previousNames = await readFirstGroup(page);
  await tapButtons(page, 'Arrange', 'Apply', 'Undo');
  await expect(getText(page, 'Undone')).toBeVisible();
  expect(await readFirstGroup(page)).toEqual(previousNames);
});
