import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit/array';
import { seedAccounts } from '../support/seedAccounts';
import { createPlayerNames } from '../support/seedCompetition';
import { getControl, getText, tapButtons } from './support/actions';
import { openDatabaseInApp, openSeededApp } from './support/openSeededApp';
import { test } from './support/test';
import { createTouch } from './support/touch';

test.use({ viewport: { width: 360, height: 640 } });

/** Counts the `controls` whose top and bottom edges a finger can reach without scrolling. */
const countReachableControls = controls =>
  controls.evaluateAll(
    elements =>
      elements.filter(element => {
        const { left, width, top, bottom } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every(y =>
          element.contains(document.elementFromPoint(left + width / 2, y)),
        );
      }).length,
  );

const PERSON_CONTROLS = [
  ['Participants', 7, page => page.getByRole('radio', { name: /: Declined$/ })],
  ['Groups', 12, page => page.getByRole('button').filter({ hasText: 'HCP' })],
  ['Check-in', 6, page => page.getByRole('checkbox', { name: /: Arrived$/ })],
];

for (const [screenName, minCount, getControls] of PERSON_CONTROLS) {
  test(`${screenName} shows at least ${minCount} people of the sample`, async ({ page }) => {
    await page.goto('/?sample=en');

    await tapButtons(page, 'Spring Cup', screenName);

    await expect
      .poll(() => countReachableControls(getControls(page)))
      .toBeGreaterThanOrEqual(minCount);
  });
}

test('Check-in shows at least 6 people who have paid a deposit', async ({ page }) => {
  const players = createPlayerNames(8);
  const database = await seedAccounts({
    details: { feeAmount: 15000 },
    players,
    groups: chunk(players, 4),
    payments: Object.fromEntries(players.map(name => [name, 5000])),
  });
  await openDatabaseInApp(page, database);
  await tapButtons(page, 'Spring Cup', 'Check-in');
  await expect
    .poll(() => countReachableControls(getControl(page, /: Arrived$/, 'checkbox')))
    .toBeGreaterThanOrEqual(6);
});

test('on the day, check-in is visible on the hub without scrolling', async ({ page }) => {
  await openSeededApp(page, { players: ['Ann'] }, new Date(2027, 4, 15, 6));

  await tapButtons(page, 'Spring Cup');

  await expect(getControl(page, 'Check people in')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls to the first invalid field', async ({ page }) => {
  await openSeededApp(page);
  await tapButtons(page, 'Menu for Spring Cup', 'Duplicate', 'More details');
  await expect(getControl(page, 'Date')).not.toBeInViewport();

  await tapButtons(page, 'Save');

  await expect(getText(page, 'This is required')).toBeInViewport();
});

test('a link to a field opens the form at that field', async ({ page }) => {
  await openSeededApp(page, { players: [{ name: 'Ann', attendance: 'undecided' }] });
  await tapButtons(page, 'Spring Cup', 'Send the invitation');

  await tapButtons(page, /reply deadline/);

  await expect(getControl(page, /^Reply (deadline|by)$/)).toBeInViewport();
});

test('a vertical swipe on a row scrolls the list', async ({ page }) => {
  await openSeededApp(page, { players: createPlayerNames(20) });
  await tapButtons(page, 'Spring Cup', 'Participants');

  await (await createTouch(page)).swipeFrom(getControl(page, 'Player 6'), 0, -250);

  await expect(getControl(page, 'Player 1')).not.toBeInViewport();
});
