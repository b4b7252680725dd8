import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  pickDateTime,
  readClipboard,
  tapButtons,
} from './support/actions';
import { test } from './support/test';

const NAMES = ['Adams', 'Baker', 'Clark', 'Davies', 'Evans', 'Foster'].flatMap(familyName =>
  ['Ann', 'Ben', 'Cara', 'Dan'].map(givenName => `${givenName} ${familyName}`),
);

const SPREADSHEET = [
  'Spring Cup entries',
  'Name\tHandicap\tAttending?',
  ...NAMES.map((name, index) => `${name}\t${index + 5}\tYes`),
].join('\n');

const CHAT_UPDATE = `Playing:
1. Ann Adams HCP 3
2. Cara Adams
3. Gus Hill

Not playing:
1. Ben Adams`;

const pasteList = async (page, text) => {
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await tapButtons(page, 'Paste a list', 'Paste from clipboard');
};

test('an organiser pastes 24 people, then an update', async ({ page }) => {
  await page.goto('/');
  await tapButtons(page, 'Create competition');
  await fillField(page, 'Name', 'Spring Cup');
  await pickDateTime(page, 'Date', '2040-05-15');
  await tapButtons(page, 'Save', 'Participants');

  await test.step('the spreadsheet adds everyone', async () => {
    await pasteList(page, SPREADSHEET);
    await tapButtons(page, 'Import 24 people');
    await expect(getControl(page, 'Attending 24', 'radio')).toBeVisible();
  });

  await test.step('the preview of the chat message shows what would change', async () => {
    await tapButtons(page, 'Menu');
    await pasteList(page, CHAT_UPDATE);
    await expect(getText(page, 'Handicap: 5 → 3')).toBeVisible();
    await expect(getText(page, 'Attendance: Attending → Declined')).toBeVisible();
    await expect(getText(page, 'New 1')).toBeVisible();
    await expect(getText(page, 'Unchanged 1')).toBeVisible();
  });

  await test.step('the update duplicates nobody and erases nothing', async () => {
    await tapButtons(page, 'Import 3 people', 'Menu', 'Copy as table');
    await expect(getControl(page, 'All 25', 'radio')).toBeVisible();
    await expect
      .poll(() => readClipboard(page))
      .toContain('Ann Adams\t\t\t\t3\tAttending\nBen Adams\t\t\t\t6\tDeclined\n');
  });
});
