import { expect } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { createPlayerNames } from '../support/seedCompetition';
import { fillField, getControl, pickDateTime, readClipboard, tapButtons } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

const NAMES = createPlayerNames(24);
// Each player's handicap equals their number, so a balanced group's numbers add up to 50.
const SPREADSHEET = ['Name\tHandicap', ...NAMES.map((name, index) => `${name}\t${index + 1}`)].join(
  '\n',
);
/** The taps on Done in the date picker and the time picker, which do not count. */
const PICKER_DIALOG_TAP_COUNT = 2;

/** Counts the touches on the page from now on. Returns a function that reads the count. */
const startTapCounter = async page => {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('touchstart', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
};

const listHandicapTotals = message =>
  Array.from(
    message.matchAll(/^Player (\d+), Player (\d+), Player (\d+), Player (\d+)$/gm),
    match => match.slice(1).reduce((total, number) => total + Number(number), 0),
  );

test('final details for 24 pasted players in balanced groups take at most 20 taps', async ({
  page,
}) => {
  await page.goto('/');
  await page.evaluate(text => navigator.clipboard.writeText(text), SPREADSHEET);
  const getTapCount = await startTapCounter(page);

  await tapButtons(page, 'Create competition');
  await fillField(page, 'Name', 'Spring Cup');
  await pickDateTime(page, 'Date', '2040-05-15');
  await pickDateTime(page, 'First tee time', '08:00');
  await tapButtons(page, 'Save', 'Participants', 'Paste a list', 'Paste from clipboard');
  await getControl(page, 'Attending', 'radio').tap();
  await tapButtons(page, 'Import 24 people', 'Back', 'Groups', 'Arrange');
  await getControl(page, 'Balanced handicaps', 'radio').tap();
  await tapButtons(page, 'Preview', 'Apply', 'Back', 'E-mail summary', 'Copy');

  await expect
    .poll(async () => listHandicapTotals(await readClipboard(page)))
    .toEqual([50, 50, 50, 50, 50, 50]);
  expect((await getTapCount()) - PICKER_DIALOG_TAP_COUNT).toBeLessThanOrEqual(20);
});

test('a change notice for one cancellation takes at most 10 taps from the hub', async ({
  page,
}) => {
  const groups = range(6).map(index => NAMES.slice(4 * index, 4 * index + 4));
  await openSeededApp(page, { players: NAMES, groups });
  await tapButtons(page, 'Spring Cup', 'E-mail summary', 'Copy', 'Back');
  const getTapCount = await startTapCounter(page);

  await tapButtons(page, 'Participants');
  await getControl(page, 'Player 2: Declined', 'radio').tap();
  await tapButtons(page, 'Back', 'Unsent changes', 'Copy');

  await expect.poll(() => readClipboard(page)).toContain('No longer playing: Player 2\n');
  expect(await getTapCount()).toBeLessThanOrEqual(10);
});
