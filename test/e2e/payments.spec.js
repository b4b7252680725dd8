import { expect } from '@playwright/test';
import { seedAccounts } from '../support/seedAccounts';
import { createPlayerNames } from '../support/seedCompetition';
import { fillField, getControl, getText, tapButtons, tapControl } from './support/actions';
import { openDatabaseInApp, openSeededApp } from './support/openSeededApp';
import { startActionCounter } from './support/startActionCounter';
import { test } from './support/test';

const COMPETITION_DAY = new Date(2027, 4, 15, 7, 0);

const getTotal = (page, name) => getControl(page, name, 'group');

test.use({ viewport: { width: 360, height: 640 } });

for (const screenName of ['Check-in', 'Accounts']) {
  test(`24 deposits take at most 8 actions from the hub, through ${screenName}`, async ({
    page,
  }) => {
    await openSeededApp(page, { details: { feeAmount: 15000 }, players: createPlayerNames(24) });
    await tapButtons(page, 'Spring Cup');
    const readCounts = await startActionCounter(page);

    await tapButtons(page, screenName, 'Menu', 'Payments and fees for several');
    await tapButtons(page, 'Select all', 'Record a payment');
    await fillField(page, 'Amount per person (yen)', '5,000');
    await tapButtons(page, 'Save');

    await expect(getText(page, 'Received ¥120,000 from 24 people')).toBeVisible();
    await expect(getTotal(page, /^To collect: ¥240,000$/)).toBeVisible();
    expect((await readCounts()).actionCount).toBeLessThanOrEqual(8);
  });
}

test('a prepaid no-show and a walk-in are handled without leaving check-in', async ({ page }) => {
  const players = ['Ann', 'Ben', 'Cy', 'Dee'];
  const database = await seedAccounts({
    players,
    groups: [players],
    payments: { Ann: 5000, Ben: 5000, Cy: 5000, Dee: 5000 },
  });
  await openDatabaseInApp(page, database, COMPETITION_DAY);
  await tapButtons(page, 'Spring Cup', 'Check people in');

  await tapButtons(page, 'Ben', 'Did not come');
  await expect(getText(page, 'Check-in')).toBeVisible();
  await tapButtons(page, 'Record a refund of ¥5,000');
  await expect(getTotal(page, 'Collected: ¥15,000')).toBeVisible();

  await tapButtons(page, 'Add walk-in');
  await fillField(page, 'Name', 'Zed');
  await expect(getText(page, 'Check-in')).toBeVisible();
  await tapButtons(page, 'Check in', 'Group 1');
  await tapControl(getControl(page, 'Zed: Paid', 'checkbox'));

  await expect(getControl(page, 'Zed')).toContainText('Group 1 · 08:00');
  await expect(getTotal(page, 'Arrived: 1 of 4')).toBeVisible();
  await expect(getTotal(page, 'Collected: ¥20,000')).toBeVisible();
  await expect(getTotal(page, 'To collect: ¥0')).toBeVisible();
});
