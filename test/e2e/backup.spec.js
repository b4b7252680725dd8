import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  fillField,
  getControl,
  getText,
  readClipboard,
  tapButtons,
  tapControl,
} from './support/actions';
import { test } from './support/test';

const MESSAGE_TYPE_NAMES = ['Invitation', 'Reminder', 'Thanks', 'Final details'];

const copyText = async page => {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await tapButtons(page, 'Copy');
  await expect.poll(() => readClipboard(page)).toContain('Spring Cup');
  return readClipboard(page);
};

/** Starts and ends on the competition list. */
const copyMessagesAndAccounts = async page => {
  const texts = {};
  await tapButtons(page, 'Spring Cup', 'Accounts', 'Accounts report');
  texts.accounts = await copyText(page);
  await tapButtons(page, 'Back', 'Back', 'E-mail summary');
  for (const name of MESSAGE_TYPE_NAMES) {
    await tapButtons(page, 'Message type', name);
    texts[name] = await copyText(page);
  }
  await tapButtons(page, 'Back', 'Back');
  return texts;
};

const downloadBackup = async page => {
  await tapButtons(page, 'Back up all data', 'Share file');
  const downloadPromise = page.waitForEvent('download');
  await tapControl(getControl(page, 'Download', 'link'));
  const download = await downloadPromise;
  await tapButtons(page, 'Close stand-in');
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
};

const deleteAllData = async page => {
  await tapButtons(page, 'Delete all data');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await tapButtons(page, 'Delete');
  await expect(getText(page, 'No competitions yet')).toBeVisible();
};

const dropFile = (page, file) =>
  page.evaluate(({ name, text }) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], name));
    document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
  }, file);

test('a backup restores identical messages and accounts after Delete all data', async ({
  page,
}) => {
  await page.goto('/?sample=en');
  const originalTexts = await copyMessagesAndAccounts(page);
  await tapButtons(page, 'Settings');
  const backupFile = await downloadBackup(page);
  expect(backupFile.name).toMatch(/^Backup_\d{4}-\d\d-\d\d_\d{6}\.fairday\.json$/);
  await deleteAllData(page);

  await dropFile(page, backupFile);
  await tapButtons(page, 'Import 3 competitions');

  expect(await copyMessagesAndAccounts(page)).toEqual(originalTexts);
});
