import { expect } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { getControl, pickDateTime, readClipboard, tapButtons, tapControl } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

const toName = number => `Player ${number}`;

// The first number of each car is its driver. Players 1 to 4 form group 1, and so on.
const CARS = [
  [1, 7, 13, 19],
  [8, 2, 14, 20],
  [3, 9, 15, 21],
  [4, 10, 16, 22],
  [5, 11, 17, 23],
  [6, 12, 18, 24],
];

const SEED = {
  details: { startFormat: 'out_in', meetTime: '07:30' },
  players: range(1, 25).map(number => ({
    name: toName(number),
    email: `p${number}@example.com`,
  })),
  groups: range(6).map(index => range(4 * index + 1, 4 * index + 5).map(toName)),
  cars: CARS.map(([driver, ...passengers]) => ({
    driver: toName(driver),
    passengers: passengers.map(toName),
  })),
};

const EXPECTED_CHANGES = `■ Changes to Spring Cup
No longer playing: Player 1, Player 2

■ Group 1
Start: 08:00 OUT
Players before: Player 1, Player 2, Player 3, Player 4
Players now: Player 8, Player 3, Player 4

■ Group 2
Players before: Player 5, Player 6, Player 7, Player 8
Players now: Player 5, Player 6, Player 7

■ Car 1
Driver: Player 1 → Player 7
Passengers before: Player 7, Player 13, Player 19
Passengers now: Player 13, Player 19

■ Car 2
Passengers before: Player 2, Player 14, Player 20
Passengers now: Player 14, Player 20`;

test('two late cancellations are repaired, and exactly the people affected are told', async ({
  page,
}) => {
  const notices = page.getByTestId('notices');
  await openSeededApp(page, SEED);

  await test.step('the final details are sent', async () => {
    await tapButtons(page, 'Spring Cup', 'E-mail summary', 'Copy', 'Mark as sent', 'Back');
    await expect(notices.getByRole('button')).toHaveText([/Add starter tasks/]);
  });

  await test.step('a driver and a passenger of another car decline', async () => {
    await tapButtons(page, 'Participants');
    await tapControl(getControl(page, 'Player 1: Declined', 'radio'));
    await tapControl(getControl(page, 'Player 2: Declined', 'radio'));
    await tapButtons(page, 'Back', '2 more');
    await expect(notices.getByRole('button')).toContainText([
      'Group 1 has only 2 players',
      'Car 1 has no driver',
      'The cars are 2 seats short',
    ]);
  });

  await test.step('the repairs leave no warning', async () => {
    await tapButtons(page, 'Group 1 has only 2 players');
    await tapButtons(page, 'Car 1 has no driver', 'Choose a driver', 'Player 7');
    await expect(notices.getByRole('button')).toHaveText([/Add starter tasks/, /Unsent changes/]);
  });

  await test.step('the change notice names exactly the changes', async () => {
    await tapButtons(page, 'Unsent changes', 'Copy');
    const sections = (await readClipboard(page)).split('\n\n').filter(text => text.startsWith('■'));
    expect(sections.join('\n\n')).toBe(EXPECTED_CHANGES);
  });

  await test.step('it goes to exactly the people affected', async () => {
    await tapButtons(page, 'Open mail');
    const mailUrl = await page.getByTestId('device-dialog').locator('pre').textContent();
    const recipientNumbers = Array.from(mailUrl.matchAll(/p(\d+)@/g), match => Number(match[1]));
    expect(recipientNumbers).toEqual([3, 4, 5, 6, 7, 8, 13, 14, 19, 20]);
  });

  await test.step('"Mark as sent" clears the unsent changes', async () => {
    await tapButtons(page, 'Close stand-in', 'Mark as sent', 'Back');
    await expect(getControl(page, 'Participants')).toBeVisible();
    await expect(getControl(page, 'Unsent changes')).toBeHidden();
  });
});

const mailFinalDetails = page => tapButtons(page, 'E-mail summary', 'Open mail', 'Close stand-in');

const setMeetingTime = async (page, time) => {
  await tapButtons(page, 'Edit details');
  await pickDateTime(page, 'Meeting time', time);
  await tapButtons(page, 'Save');
};

test('a change that is reverted after a second send needs a notice', async ({ page }) => {
  await openSeededApp(page, SEED);
  await tapButtons(page, 'Spring Cup');
  await mailFinalDetails(page);
  await tapButtons(page, 'Mark as sent', 'Back');
  await setMeetingTime(page, '07:50');
  await mailFinalDetails(page);
  await tapButtons(page, 'Back');
  await setMeetingTime(page, '07:30');

  await expect(page.getByTestId('notices')).toContainText(
    /Did you send the final details\?.*edited since/,
  );
  await tapButtons(page, 'Mark as sent', 'Unsent changes', 'Copy');

  await expect.poll(() => readClipboard(page)).toContain('Meeting time: 07:50 → 07:30');
});

test('a copy that was not sent is no part of a later notice', async ({ page }) => {
  await openSeededApp(page, SEED);
  await tapButtons(page, 'Spring Cup');
  await mailFinalDetails(page);
  await tapButtons(page, 'Mark as sent', 'Back');
  await setMeetingTime(page, '07:50');
  await tapButtons(page, 'E-mail summary', 'Copy', 'Not sent', 'Back');
  await setMeetingTime(page, '07:15');

  await tapButtons(page, 'Unsent changes', 'Copy');

  await expect.poll(() => readClipboard(page)).toContain('Meeting time: 07:30 → 07:15');
});

test('nothing is unsent after a copy to proofread, an edit and a mail', async ({ page }) => {
  await openSeededApp(page, SEED);
  await tapButtons(page, 'Spring Cup', 'E-mail summary', 'Copy', 'Back');
  await setMeetingTime(page, '07:15');
  await mailFinalDetails(page);

  await tapButtons(page, 'Mark as sent', 'Back');

  await expect(page.getByTestId('notices').getByRole('button')).toHaveText([/Add starter tasks/]);
});
