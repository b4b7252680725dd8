/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { appendRecords } from '../../../src/database/records';
import { addDaysToDate } from '../../../src/utils/dateTime';
import { pickDateTime, pressControls, renderApp, renderHub } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

// Locally it is 15 May in both cases. In UTC it is the 14th in the first and the 16th in the second.
describe.each([
  ['Asia/Tokyo', '2027-05-15T07:00:00+09:00'],
  ['America/Los_Angeles', '2027-05-15T21:00:00-07:00'],
])('in %s at %s', (timeZone, timestamp) => {
  const now = new Date(timestamp);

  beforeAll(() => global.setTimeZone(timeZone));

  test('the local date differs from the UTC date', () => {
    expect(now.getDate()).not.toBe(now.getUTCDate());
  });

  test('a competition on the local date is today', async () => {
    await renderApp({ database: await seedCompetition(), now });
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('a picked date is stored and shown unchanged', async () => {
    const app = await renderHub({}, { now });
    await pressControls('Edit details');
    await pickDateTime('Date', '2027-06-01');
    await pressControls('Save');

    expect(app.getData().competition.date).toBe('2027-06-01');
    expect(screen.getByText('Tue 1 Jun 2027')).toBeOnTheScreen();
  });

  test('only a task due before the local date is overdue', async () => {
    const database = await seedCompetition();
    appendRecords(database.connection, 'tasks', database.competitionId, [
      { title: 'Due yesterday', dueDate: '2027-05-14' },
      { title: 'Due today', dueDate: '2027-05-15' },
    ]);
    await renderApp({ database, now });
    await pressControls('Spring Cup');
    expect(screen.getByText('2 open · 1 overdue')).toBeOnTheScreen();
  });

  test('adding days across a daylight-saving change gives the calendar date', () => {
    expect(addDaysToDate('2027-03-13', 2)).toBe('2027-03-15');
  });
});
