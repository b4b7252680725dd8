import { expect } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { createPlayerNames } from '../support/seedCompetition';
import {
  fillField,
  getControl,
  pickDateTime,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { startActionCounter } from './support/startActionCounter';
import { test } from './support/test';

const NAMES = createPlayerNames(24);
// Each player's handicap equals their number, so a balanced group's numbers add up to 50.
const SPREADSHEET = ['Name\tHandicap', ...NAMES.map((name, index) => `${name}\t${index + 1}`)].join(
  '\n',
);
/** The taps on Done in the date picker and the time picker, which do not count. */
const PICKER_DIALOG_TAP_COUNT = 2;

const listHandicapTotals = message =>
  Array.from(
    message.matchAll(/^Player (\d+), Player (\d+), Player (\d+), Player (\d+)$/gm),
    match => match.slice(1).reduce((total, number) => total + Number(number), 0),
  );

test('final details for 24 pasted players in balanced groups take at most 12 taps', async ({
  page,
}) => {
  await page.goto('/');
  await page.evaluate(text => navigator.clipboard.writeText(text), SPREADSHEET);
  const getCounts = await startActionCounter(page);

  await tapButtons(page, 'Create competition');
  await fillField(page, 'Name', 'Spring Cup');
  await pickDateTime(page, 'Date', '2040-05-15');
  await pickDateTime(page, 'First tee time', '08:00');
  await tapButtons(page, 'Save', 'Add participants', 'Paste from clipboard');
  await tapControl(getControl(page, 'Attending', 'radio'));
  await tapButtons(page, 'Import 24 people', 'Arrange groups');
  await tapButtons(page, 'Apply', 'Send the final details', 'Copy');

  await expect
    .poll(async () => listHandicapTotals(await readClipboard(page)))
    .toEqual([50, 50, 50, 50, 50, 50]);
  expect((await getCounts()).tapCount - PICKER_DIALOG_TAP_COUNT).toBeLessThanOrEqual(12);
});

test('a change notice for one cancellation takes at most 5 taps from the hub', async ({ page }) => {
  const groups = range(6).map(index => NAMES.slice(4 * index, 4 * index + 4));
  await openSeededApp(page, { players: NAMES, groups });
  await tapButtons(page, 'Spring Cup', 'E-mail summary', 'Copy', 'Mark as sent', 'Back');
  const getCounts = await startActionCounter(page);

  await tapButtons(page, 'Participants');
  await tapControl(getControl(page, 'Player 2: Declined', 'radio'));
  await tapButtons(page, 'Back', 'Unsent changes', 'Copy');

  await expect.poll(() => readClipboard(page)).toContain('No longer playing: Player 2\n');
  expect((await getCounts()).tapCount).toBeLessThanOrEqual(5);
});
