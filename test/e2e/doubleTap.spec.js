import { expect } from '@playwright/test';
import { createPlayerNames } from '../support/seedCompetition';
import { fillField, getControl, getText, tapButtons, tapControl } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';
import { createTouch } from './support/touch';

const UNDECIDED_PLAYERS = createPlayerNames(20).map(name => ({ name, attendance: 'undecided' }));

const doubleTapControl = async (page, name, role) =>
  (await createTouch(page)).doubleTap(getControl(page, name, role));

const openScreen = async (page, tileName, seed) => {
  // With the real clock, because Playwright's also replaces the time of each event.
  await openSeededApp(page, { details: { date: '2099-05-15' }, ...seed }, null);
  await tapButtons(page, 'Spring Cup', tileName);
};

const getTitle = page => page.getByRole('heading').first();

test('an attendance chip declines one person', async ({ page }) => {
  await openScreen(page, 'Participants', { players: UNDECIDED_PLAYERS });
  await tapControl(getControl(page, 'Undecided 20', 'radio'));

  await doubleTapControl(page, 'Player 1: Declined', 'radio');

  await expect(getControl(page, 'Declined 1', 'radio')).toBeVisible();
});

test('a to-do box completes one task', async ({ page }) => {
  await openScreen(page, 'To-do');
  await tapButtons(page, 'Add starter tasks');

  await doubleTapControl(page, 'Order the prizes: done', 'checkbox');

  await expect(getText(page, '1 of 8 done')).toBeVisible();
});

test('Undo presses nothing under its toast', async ({ page }) => {
  await openScreen(page, 'Participants', { players: UNDECIDED_PLAYERS });
  await tapButtons(page, 'Menu for Player 1', 'Delete');

  await doubleTapControl(page, 'Undo');

  await expect(getControl(page, 'Undecided 20', 'radio')).toBeVisible();
});

test('Save presses nothing on the list that it returns to', async ({ page }) => {
  await openScreen(page, 'Participants', { players: UNDECIDED_PLAYERS });
  await tapButtons(page, 'Add participant');
  await fillField(page, 'Name', 'Ann');

  await doubleTapControl(page, 'Save');

  await expect(getControl(page, 'Undecided 21', 'radio')).toBeVisible();
});

test('Import presses nothing on the list that it returns to', async ({ page }) => {
  await openScreen(page, 'Participants', { players: UNDECIDED_PLAYERS });
  await page.evaluate(() => navigator.clipboard.writeText('Ann Lee'));
  await tapButtons(page, 'Menu', 'Paste a list', 'Paste from clipboard');

  await doubleTapControl(page, 'Import 1 person');

  await expect(getControl(page, 'Undecided 21', 'radio')).toBeVisible();
});

test("the date picker's Done does not press Save", async ({ page }) => {
  await openScreen(page, 'Edit details');
  await tapButtons(page, 'Date');

  await doubleTapControl(page, 'Done');

  await expect(getTitle(page)).toHaveText('Edit details');
});

test('Auto-fill runs once', async ({ page }) => {
  await openScreen(page, 'Groups', { players: createPlayerNames(9) });

  await doubleTapControl(page, 'Auto-fill');

  await expect(page.getByRole('alert')).toHaveText(['Placed 9 players']);
});

test('a quick-add pill adds one prize', async ({ page }) => {
  await openScreen(page, 'Prizes');

  await doubleTapControl(page, 'Add Winner');

  await expect(getControl(page, 'Menu for Winner')).toHaveCount(1);
});

test('"Mark ordered" stops at Ordered', async ({ page }) => {
  await openScreen(page, 'Prizes');
  await tapButtons(page, 'Add Winner');

  await doubleTapControl(page, 'Winner: Mark ordered');

  await expect(getText(page, 'Ordered')).toBeVisible();
});

test('the floating button does not press Save on the form that it opens', async ({ page }) => {
  await openScreen(page, 'Participants', { players: ['Ann'] });

  await doubleTapControl(page, 'Add participant');

  await expect(getTitle(page)).toHaveText('Add participant');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a menu button does not press the scrim of its menu', async ({ page }) => {
  await openScreen(page, 'Groups');

  await doubleTapControl(page, 'Menu');

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('Back repeats', async ({ page }) => {
  await openScreen(page, 'Groups');

  await doubleTapControl(page, 'Back');

  await expect(getTitle(page)).toHaveText('Fairday');
});
