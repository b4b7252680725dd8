import { expect } from '@playwright/test';
import { chunk } from 'es-toolkit/array';
import { createPlayerNames } from '../support/seedCompetition';
import { fillField, getControl, readClipboard, tapButtons, tapControl } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { startActionCounter } from './support/startActionCounter';
import { test } from './support/test';

test('seven starts on three named tees take at most 14 actions', async ({ page }) => {
  const players = createPlayerNames(28);
  await openSeededApp(page, { players, groups: chunk(players, 4) });
  await tapButtons(page, 'Spring Cup');
  const noticesWithoutWarning = await page.getByTestId('notices').textContent();
  await tapButtons(page, 'Groups');
  const getCounts = await startActionCounter(page);

  await tapButtons(page, 'Menu', 'Start times');
  await tapControl(getControl(page, 'Named tees', 'radio'));
  await fillField(page, 'Tee names', '東、中、西');
  await fillField(page, 'First tee time', '0807');
  await fillField(page, 'Start time of Group 7', '0822');
  await tapButtons(page, 'Save');

  expect((await getCounts()).actionCount).toBeLessThanOrEqual(14);

  await tapButtons(page, 'Menu', 'Pairing sheet (PDF)');
  await expect(page.frameLocator('iframe').locator('body')).toContainText(
    /東.*08:07.*08:15.*08:22.*中.*08:07.*08:15.*西.*08:07.*08:15/s,
  );

  await tapButtons(page, 'Close stand-in', 'Back');
  await expect(page.getByTestId('notices')).toHaveText(noticesWithoutWarning);

  await tapButtons(page, 'E-mail summary', 'Copy');
  await expect
    .poll(async () => (await readClipboard(page)).match(/^(First tee|Group \d).*/gm))
    .toEqual([
      'First tee time: 08:07',
      'Group 1 (08:07 東)',
      'Group 4 (08:15 東)',
      'Group 7 (08:22 東)',
      'Group 2 (08:07 中)',
      'Group 5 (08:15 中)',
      'Group 3 (08:07 西)',
      'Group 6 (08:15 西)',
    ]);
});
