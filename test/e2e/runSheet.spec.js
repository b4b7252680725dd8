import { expect } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { addMinutesToTime } from '../../src/utils/dateTime';
import { seedCompetition } from '../support/seedCompetition';
import { getControl, tapButtons } from './support/actions';
import { openDatabaseInApp } from './support/openSeededApp';
import { test } from './support/test';

// The list renders ten rows at first, so the later entry has no row until the list scrolls.
for (const [hour, expectedTitle] of [
  [7, 'Entry 07:15'],
  [15, 'Entry 15:15'],
]) {
  test(`Today scrolls to ${expectedTitle}`, async ({ page }) => {
    const database = await seedCompetition();
    const times = range(48).map(index => addMinutesToTime('05:15', 15 * index));
    database.write('addRunSheetItems', {
      valuesList: times.map(time => ({
        time,
        title: `Entry ${time}`,
        place: 'Lobby',
        note: 'Flags',
      })),
    });
    await openDatabaseInApp(page, database, new Date(2027, 4, 15, hour, 5));

    await tapButtons(page, 'Spring Cup', 'Run sheet');

    await expect(getControl(page, expectedTitle)).toBeInViewport({ ratio: 1 });
  });
}
