import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pickDateTime,
  pressControls,
  renderApp,
  restartApp,
  runAction,
} from '../support/renderApp';
import { seedCompetition } from '../support/seedCompetition';

test('check 1: a fresh install shows the empty competition list', async () => {
  await renderApp();

  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
  expect(getControl('Create competition')).toBeOnTheScreen();
});

test('check 2: a competition with only a name and a date has a hub with zero counts and is on home', async () => {
  await renderApp();
  await pressControls('Create competition');
  await fillField('Name', 'May Medal');
  await pickDateTime('Date', '2027-05-15');
  await pressControls('Save');

  for (const figure of [
    '0 of 0 attending',
    '0 groups',
    '0 cars',
    '0 of 0 ready',
    '0 entries',
    '0 open',
  ]) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
  await pressControls('Back');
  expect(getControl('May Medal')).toHaveTextContent(/Sat 15 May 2027/);
});

test('check 11: a deleted competition is gone, also after a restart', async () => {
  const database = await seedCompetition({
    players: ['Ann'],
    groups: [['Ann']],
    cars: [{ driver: 'Ann' }],
  });
  await renderApp({ database });
  await runAction(() => fireEvent(getControl('Spring Cup'), 'longPress'));
  await pressControls('Delete', 'Delete');
  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();

  await restartApp();

  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
});
