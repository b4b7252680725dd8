import { expect } from '@playwright/test';
import { seedSchedule } from '../support/seedSchedule';
import { getControl, pickDateTime, readClipboard, tapButtons } from './support/actions';
import { openDatabaseInApp } from './support/openSeededApp';
import { test } from './support/test';

const OLD_VALUES = /15 May|20 Apr|\b1 May|06:00|06:15|07:30|08:00/;

const EXPECTED_MESSAGES = {
  'Final details': /22 May.*07:50.*08:20.*06:20 Shibuya.*06:35 Kamata/s,
  Invitation: /22 May.*27 Apr/s,
  Reminder: /22 May.*27 Apr/s,
};

const EXPECTED_SHEETS = {
  'Pairing sheet (PDF)': /22 May.*08:20/s,
  'Player list for the course (PDF)': /22 May.*08:20/s,
  'Car list (PDF)': /22 May.*06:20.*06:35/s,
  'Check-in list (PDF)': /22 May.*08:20/s,
  'Run sheet (PDF)': /22 May.*07:50\s*Check-in opens.*08:20\s*Play starts/s,
};

test('a postponement with a new tee time leaves no old value', async ({ page }) => {
  await openDatabaseInApp(page, await seedSchedule());

  await test.step('one question lists every dependent, checked', async () => {
    await tapButtons(page, 'Spring Cup', 'Edit details');
    await pickDateTime(page, 'Date', '2027-05-22');
    await pickDateTime(page, 'First tee time', '08:20');
    await tapButtons(page, 'Save');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(7);
    await tapButtons(page, 'Save changes');
    await expect(getControl(page, 'Undo')).toBeVisible();
  });

  await test.step('the to-do has moved', async () => {
    await tapButtons(page, 'To-do');
    await expect(page.getByText(/\b8 May/).filter({ visible: true })).toHaveCount(1);
    await tapButtons(page, 'Back');
  });

  for (const [name, expected] of Object.entries(EXPECTED_MESSAGES)) {
    await test.step(`${name} has only new values`, async () => {
      await tapButtons(page, 'E-mail summary', 'Message type', name, 'Copy', 'Back');
      const text = await readClipboard(page);
      expect(text).toMatch(expected);
      expect(text).not.toMatch(OLD_VALUES);
    });
  }

  for (const [name, expected] of Object.entries(EXPECTED_SHEETS)) {
    await test.step(`${name} has only new values`, async () => {
      await tapButtons(page, 'Print', name);
      const sheet = page.frameLocator('iframe').locator('body');
      await expect(sheet).toContainText(expected);
      await expect(sheet).not.toContainText(OLD_VALUES);
      await tapButtons(page, 'Close stand-in');
    });
  }
});
