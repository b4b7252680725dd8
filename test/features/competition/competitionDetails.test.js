import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderApp,
  renderHub,
  runAction,
} from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const listStartTimes = app => app.getData().groups.map(group => group.startTime);

test('a competition can be given a past date', async () => {
  const { getData } = await renderHub();
  await pressControls('Edit details');
  await pickDateTime('Date', '2026-10-10');
  await pressControls('Save');
  expect(getData().competition.date).toBe('2026-10-10');
});

test('a past competition stays editable', async () => {
  const { getData } = await renderHub({ details: { date: '2026-10-10' } });
  await pressControls('Edit details');
  await fillField('Notes', 'Rained off');
  await pressControls('Save');
  expect(getData().competition.notes).toBe('Rained off');
});

test('the form says that Notes appear in the e-mail summary', async () => {
  await renderHub();
  await pressControls('Edit details');
  expect(screen.getByText(/^Notes appear in the e-mail summary/)).toBeOnTheScreen();
});

test("the system's Back asks before discarding a changed form", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderHub();
  await pressControls('Edit details');
  await fillField('Notes', 'Bring a jacket');

  await runAction(() => addEventListener.mock.calls.findLast(([, listener]) => listener()));

  expect(getControl('Keep editing')).toBeOnTheScreen();
});

test.each(['Duplicate', 'Delete'])('a long press on a competition offers %s', async name => {
  await renderApp({ database: await seedCompetition() });
  await runAction(() => fireEvent(getControl('Spring Cup'), 'longPress'));
  expect(getControl(name)).toBeOnTheScreen();
});

test('Duplicate copies the details', async () => {
  const details = {
    courseName: 'Lakeside',
    meetTime: '07:30',
    teeIntervalMin: 7,
    feeAmount: 5000,
    notes: 'Bring a jacket',
  };
  const { repository } = await renderHub({ details });
  await pressControls('Menu', 'Duplicate');
  await pickDateTime('Date', '2027-10-16');

  await pressControls('Save');

  const { id } = repository.listCompetitions().find(({ date }) => date === '2027-10-16');
  expect(repository.getCompetitionData({ competitionId: id }).competition).toMatchObject(details);
});

test('a change of the interval alone offers to recalculate the groups', async () => {
  const app = await renderHub({ groups: [[], []] });
  await pressControls('Edit details');
  await fillField('Tee interval (minutes)', '10');
  await pressControls('Save', 'Save changes');
  expect(listStartTimes(app)).toEqual(['08:00', '08:10']);
});

test('a change of the first tee time alone offers to recalculate the groups', async () => {
  const app = await renderHub({ groups: [[], []] });
  await pressControls('Edit details');
  await pickDateTime('First tee time', '09:00');
  await pressControls('Save', 'Save changes');
  expect(listStartTimes(app)).toEqual(['09:00', '09:08']);
});

test('a recalculation past 23:59 is refused with a message about the first tee time', async () => {
  const app = await renderHub({ groups: [[], []] });
  await pressControls('Edit details');
  await pickDateTime('First tee time', '23:55');

  await pressControls('Save', 'Save changes');

  expect(screen.getByText(/next day.*first tee time/)).toBeOnTheScreen();
  expect(listStartTimes(app)).toEqual(['08:00', '08:08']);
});
