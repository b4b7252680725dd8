import { expect } from '@playwright/test';
import { fillField, getControl, pickDateTime, readClipboard, tapButtons } from './support/actions';
import { openSeededApp } from './support/openSeededApp';
import { test } from './support/test';

const SEED = {
  details: { meetTime: '07:30' },
  players: ['Ann Ito', 'Ben Cole'],
  cars: [
    { driver: 'Ann Ito', departPlace: 'Shibuya', departTime: '06:00' },
    { driver: 'Ben Cole', departPlace: 'Yokohama', departTime: '06:10' },
  ],
};

const SPREADSHEET = [
  'Name\tAttending?\tNeeds pickup\tPickup area',
  'Cara Day\tYes\tYes\tYokohama',
  'Dan Fox\tYes\tYes\tShinagawa',
  'Eve Gray\tYes\tYes\tShibuya',
  'Fay Hill\tYes\tYes\tShinagawa',
  'Gus King\tYes\tYes\tYokohama',
  'Hal Lee\tYes\tNo\t',
].join('\n');

const FIRST_CAR_ROUTE = `Departure: 06:00 Shibuya (Eve Gray)
Pickup: 06:20 Shinagawa (Dan Fox, Fay Hill)`;

const SECOND_CAR_ROUTE = `Passengers: Cara Day, Gus King
Departure: 06:10 Yokohama`;

test('pasted pickup columns lead to messages with every place and time', async ({ page }) => {
  await openSeededApp(page, SEED);

  await test.step('the pasted pickups are seated by area', async () => {
    await page.evaluate(text => navigator.clipboard.writeText(text), SPREADSHEET);
    await tapButtons(page, 'Spring Cup', 'Participants', 'Menu', 'Paste a list');
    await tapButtons(page, 'Paste from clipboard', 'Import 6 people', 'Back');
    await tapButtons(page, 'Groups', 'Auto-fill', 'Back', 'Cars', 'Arrange cars', 'Not now');
    await expect(page.getByTestId('tray')).toContainText(/No ride \(1\).*Hal Lee/);
  });

  await test.step('a hub warning leads to the stop without a time', async () => {
    await tapButtons(page, 'Back', 'Car 1 has a pickup without a time');
    await pickDateTime(page, 'Time for Dan Fox', '06:20');
    await tapButtons(page, 'Time for Fay Hill', 'Done', 'Save');
    await expect(getControl(page, 'Cars')).toBeVisible();
    await expect(getControl(page, 'Car 1 has a pickup without a time')).toBeHidden();
  });

  await test.step('the final details have both routes', async () => {
    await tapButtons(page, 'E-mail summary', 'Copy', 'Mark as sent', 'Back');
    const text = await readClipboard(page);
    expect(text).toContain(FIRST_CAR_ROUTE);
    expect(text).toContain(SECOND_CAR_ROUTE);
  });

  await test.step("the car's own message has its route", async () => {
    await tapButtons(page, 'Cars', 'Menu for Car 1', 'Share');
    await expect(page.getByTestId('device-dialog')).toContainText(FIRST_CAR_ROUTE);
    await tapButtons(page, 'Close stand-in');
  });

  await test.step('the change notice has a changed stop', async () => {
    await tapButtons(page, 'Fay Hill', 'Pickup places and times');
    await fillField(page, 'Place for Fay Hill', 'Kamata');
    await pickDateTime(page, 'Time for Fay Hill', '06:35');
    await tapButtons(page, 'Save', 'Back', 'Unsent changes', 'Copy');
    expect(await readClipboard(page)).toContain('Pickup now: 06:35 Kamata (Fay Hill)');
  });
});
