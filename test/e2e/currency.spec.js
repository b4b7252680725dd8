import { expect } from '@playwright/test';
import { fillField, getControl, readClipboard, tapButtons, tapControl } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

test('a fee of £62.50 reaches the invitation, check-in and the accounts report', async ({
  page,
}) => {
  await openSeededApp(page, { players: ['Ann', 'Ben', 'Cat'] });
  await tapButtons(page, 'Spring Cup', 'Edit details', 'Currency', 'Pound sterling');
  await fillField(page, 'Fee per person (£)', '62.50');
  await tapButtons(page, 'Save', 'E-mail summary', 'Message type', 'Invitation', 'Copy');
  await expect.poll(() => readClipboard(page)).toContain('£62.50 per person');

  await tapButtons(page, 'Back', 'Check-in');
  for (const name of ['Ann', 'Ben', 'Cat']) {
    await tapControl(getControl(page, `${name}: Paid`, 'checkbox'));
  }
  await expect(getControl(page, 'Collected: £187.50', 'group')).toBeVisible();

  await tapButtons(page, 'Back', 'Accounts', 'Accounts report', 'Copy');
  await expect.poll(() => readClipboard(page)).toContain('£187.50 (£62.50 × 3)');
});
