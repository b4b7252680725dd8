import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderApp,
} from '../../support/renderApp';
import { getDependentValues, seedSchedule } from '../../support/seedSchedule';

const LATE_DEADLINE_MESSAGE = 'The reply deadline cannot be after the competition';

const renderSchedule = async details => {
  const app = await renderApp({ database: await seedSchedule(details) });
  await pressControls('Spring Cup');
  return app;
};

const saveDetail = async (label, value) => {
  await pressControls('Edit details', 'More details');
  await pickDateTime(label, value);
  await pressControls('Save');
};

const saveFirstTeeInStartTimes = async () => {
  await pressControls('Groups', 'Menu', 'Start times');
  await fillField('First tee time', '0820');
  await pressControls('Save', 'Save changes');
};

test('the question shows old and new values', async () => {
  await renderSchedule();
  await saveDetail('First tee time', '08:20');
  expect(getControl('Run sheet')).toHaveTextContent(/Play starts: 08:00 → 08:20/);
  expect(getControl('Pickup times')).toHaveTextContent(/Ben: 06:15 → 06:35/);
});

test('the question names a time that would cross midnight', async () => {
  await renderSchedule();
  await saveDetail('First tee time', '01:50');
  expect(screen.getByText(/cross midnight.*Car 1: 06:00/s)).toBeOnTheScreen();
});

test('the question says that start times stay when all of them were set by hand', async () => {
  const database = await seedSchedule();
  database.overrideStart(1, { startTime: '08:03' });
  await renderApp({ database });
  await pressControls('Spring Cup');

  await saveDetail('First tee time', '08:20');

  expect(screen.getByText(/^Start times that you set by hand stay/)).toBeOnTheScreen();
});

test('a postponement offers to clear the arrivals', async () => {
  const database = await seedSchedule();
  database.write('setArrival', { id: database.getId('Ann'), hasArrived: true });
  await renderApp({ database });
  await pressControls('Spring Cup');

  await saveDetail('Date', '2027-05-22');

  expect(getControl('Check-in')).toHaveTextContent(/1 arrived → 0/);
});

test('an unchecked dependent stays', async () => {
  const { getData } = await renderSchedule();
  await saveDetail('First tee time', '08:20');
  await pressControls('Car departures', 'Save changes');
  expect(getDependentValues(getData())).toMatchObject({ meetTime: '07:50', departures: ['06:00'] });
});

test('closing the question saves nothing', async () => {
  const { getData } = await renderSchedule();
  const expected = getData();
  await saveDetail('Date', '2027-05-22');
  await pressControls('Close');
  expect(getData()).toEqual(expected);
});

test.each([
  ['Date', '2027-05-22'],
  ['First tee time', '08:20'],
])('one Undo reverts "%s" and its dependents', async (label, value) => {
  const { getData } = await renderSchedule();
  const { competition, ...collections } = getData();
  await saveDetail(label, value);
  await pressControls('Save changes', 'Undo');
  expect(getData()).toEqual({
    ...collections,
    competition: { ...competition, updatedAt: expect.any(String) },
  });
});

test('Start times asks the same question', async () => {
  const { getData } = await renderSchedule();
  await saveFirstTeeInStartTimes();
  expect(getDependentValues(getData())).toMatchObject({
    groups: ['08:20'],
    meetTime: '07:50',
    runSheet: ['07:50', '08:20'],
    departures: ['06:20'],
    stops: ['06:35', null],
  });
});

describe('a deadline after the date', () => {
  test('is refused inline', async () => {
    await renderSchedule();
    await saveDetail('Reply by', '2027-05-16');
    expect(screen.getByText(LATE_DEADLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('cannot be kept through an earlier date', async () => {
    await renderSchedule();
    await saveDetail('Date', '2027-04-17');
    await pressControls('Reply deadline');
    expect(screen.getByText(LATE_DEADLINE_MESSAGE)).toBeOnTheScreen();
    expect(getControl('Save changes')).toBeDisabled();
  });

  test('that is already stored does not block Start times', async () => {
    const { getData } = await renderSchedule({ replyDeadline: '2027-06-01' });
    await saveFirstTeeInStartTimes();
    expect(getData().competition.firstTeeTime).toBe('08:20');
  });
});
