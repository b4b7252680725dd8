import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getText,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

const PLAYERS = ['Ann', 'Ben', 'Cat', 'Dan'];

test('a party-only guest is invited, checked in and charged, but never grouped', async ({
  page,
}) => {
  await openSeededApp(page, { details: { feeAmount: 10000 }, players: PLAYERS });

  await test.step('the party gets a fee and a guest', async () => {
    await tapButtons(page, 'Spring Cup', 'Edit details', 'More details');
    await fillField(page, 'Fee for party only (yen)', '4000');
    await tapButtons(page, 'Save', 'Participants', 'Add participant');
    await fillField(page, 'Name', 'Pat');
    await tapControl(getControl(page, 'Attending', 'radio'));
    await tapControl(getControl(page, 'Party only', 'radio'));
    await tapButtons(page, 'Save', 'Back');
    await expect(getText(page, '4 playing, 5 at the party')).toBeVisible();
  });

  await test.step('four players need one group', async () => {
    await tapButtons(page, 'Groups', 'Auto-fill', 'Back');
    await expect(getText(page, '1 group')).toBeVisible();
  });

  await test.step('the final details name the guest and their fee', async () => {
    await tapButtons(page, 'E-mail summary', 'Copy', 'Back');
    const text = await readClipboard(page);
    expect(text).toContain('4 playing, 5 at the party\nParty only: Pat');
    expect(text).toContain('Fee for party only: ¥4,000');
  });

  await test.step('the accounts hold the party fee', async () => {
    await tapButtons(page, 'Check-in');
    await expect(getControl(page, 'Pat')).toContainText('Party only');
    await tapControl(getControl(page, 'Pat: Paid', 'checkbox'));
    await tapButtons(page, 'Back', 'Accounts');
    await expect(page.getByText(/^¥4,000 × 1/)).toBeVisible();
  });
});

test('a vacancy goes to the first person on the waiting list', async ({ page }) => {
  await openSeededApp(page, {
    details: { playerLimit: 4 },
    players: [...PLAYERS, ...['Xia', 'Wes'].map(name => ({ name, attendance: 'undecided' }))],
    groups: [PLAYERS],
  });

  await tapButtons(page, 'Spring Cup', 'Participants');
  await tapButtons(page, 'Menu for Wes', 'Put on the waiting list');
  await tapButtons(page, 'Menu for Xia', 'Put on the waiting list');
  await tapControl(getControl(page, 'Ann: Declined', 'radio'));
  await tapButtons(page, 'Back');
  await expect(getText(page, '3 of 4 places')).toBeVisible();

  await tapButtons(page, 'A place is free, and Wes is next');
  await expect(getText(page, '4 of 4 places')).toBeVisible();
  await expect(page.getByTestId('notices')).not.toContainText('Xia');

  await tapButtons(page, 'E-mail summary', 'Copy');
  expect(await readClipboard(page)).toContain('Wes, Ben, Cat, Dan');
});

test('birth dates are printed for the course, and not on the pairing sheet', async ({ page }) => {
  const sheet = page.frameLocator('iframe').locator('body');
  await openSeededApp(page, { players: PLAYERS, groups: [PLAYERS] });

  await tapButtons(page, 'Spring Cup', 'Participants', 'Menu', 'Custom fields', 'Add field');
  await tapControl(getControl(page, 'Field name: Birth date', 'radio'));
  await tapControl(getControl(page, 'Player list for the course', 'checkbox'));
  await tapButtons(page, 'Save', 'Back', 'Ann');
  await fillField(page, 'Birth date', '1961-04-12');
  await tapButtons(page, 'Save', 'Back', 'Groups');

  await tapButtons(page, 'Menu', 'Player list for the course (PDF)');
  await expect(sheet.getByRole('row', { name: /Ann/ })).toContainText('1961-04-12');

  await tapButtons(page, 'Close stand-in', 'Menu', 'Pairing sheet (PDF)');
  await expect(sheet).toContainText(/Pairing sheet[^]*Ann/);
  await expect(sheet).not.toContainText('1961');
});
