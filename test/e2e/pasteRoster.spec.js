import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  pickDateTime,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { openSeededApp } from './support/openSeededApp';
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

test('an organiser corrects a chat message in the preview', async ({ page }) => {
  await openSeededApp(page, { players: ['Ann Lee', 'Michael Smith', 'Sue Day'] });
  await tapButtons(page, 'Spring Cup', 'Participants', 'Menu');
  await pasteList(
    page,
    'Playing:\n1. Smudge\n2. Ann Lee - playing elsewhere that day\n3. Tom and Jo Hale\n4. Bill Hart (paid)',
  );

  await test.step('the questions block the import', async () => {
    await expect(getText(page, 'Answer or untick 2 rows.')).toBeVisible();
    await tapControl(getControl(page, 'Ann Lee: Declined', 'radio'));
    await tapButtons(page, 'Tom and Jo Hale: Correct the name');
    await fillField(page, 'Name', 'Tom Hale\nJo Hale');
    await tapButtons(page, 'Done');
  });

  await test.step('a nickname is linked, a remark kept and a missing player declined', async () => {
    await tapButtons(page, 'Edit Smudge', 'Link to a participant…', 'Michael Smith');
    await tapControl(getControl(page, 'Bill Hart: Keep “paid” as the note', 'checkbox'));
    await tapControl(getControl(page, 'Set Sue Day to Declined', 'checkbox'));
    await tapButtons(page, 'Import 6 people', 'Menu', 'Copy as table');
    await expect
      .poll(async () => (await readClipboard(page)).replace(/\t+/g, ' ').split(/ ?\n/).slice(1))
      .toEqual([
        'Ann Lee Declined',
        'Michael Smith Attending',
        'Sue Day Declined',
        'Tom Hale Attending',
        'Jo Hale Attending',
        'Bill Hart Attending paid',
      ]);
  });

  await test.step('the next paste remembers the nickname', async () => {
    await tapButtons(page, 'Menu');
    await pasteList(page, 'Smudge - out');
    await expect(getText(page, 'Smudge → Michael Smith')).toBeVisible();
  });
});

test('a copied table loses nothing in a new competition', async ({ page }) => {
  const ann = {
    name: 'Ann',
    needsPickup: true,
    note: 'Nut allergy',
    customEntries: [['Company', 'Acme']],
  };
  await openSeededApp(page, {
    details: { firstTeeTime: '08:00' },
    players: [
      ann,
      { name: 'Ben', participation: 'party_only' },
      { name: 'Cat', attendance: 'undecided', isWaiting: true },
    ],
    groups: [['Ann']],
  });
  await tapButtons(page, 'Spring Cup', 'Participants', 'Menu', 'Copy as table');
  await expect.poll(() => readClipboard(page)).toContain('Nut allergy\t1\t08:00\tOUT\tAcme');
  const table = await readClipboard(page);

  await page.goto('/');
  await tapButtons(page, 'New competition');
  await fillField(page, 'Name', 'Autumn Cup');
  await pickDateTime(page, 'Date', '2040-10-15');
  await tapButtons(page, 'Save', 'Participants');
  await pasteList(page, table);
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await tapButtons(page, 'Import 3 people', 'Menu', 'Copy as table');

  await expect.poll(() => readClipboard(page)).toBe(table);
});
