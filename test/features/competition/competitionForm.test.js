import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import {
  doubleTapControl,
  fillField,
  pickDateTime,
  pressControls,
  renderApp,
  renderHub,
} from '../../support/renderApp';

const fillNewForm = async () => {
  const app = await renderApp();
  await pressControls('New competition');
  await fillField('Name', 'May Medal');
  await pickDateTime('Date', '2027-05-15');
  return app;
};

test('an invalid value shows its message inline and keeps what was typed', async () => {
  await fillNewForm();
  await fillField('Tee interval (minutes)', '45');
  await pressControls('Save');

  expect(screen.getByText('Enter a whole number from 1 to 30')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('May Medal')).toBeOnTheScreen();
});

test('a fee typed as "５，０００円" is saved as 5000', async () => {
  await fillNewForm();
  await fillField('Fee per person (yen)', '５，０００円');
  await pressControls('Save');
  expect(screen.getByText('¥5,000')).toBeOnTheScreen();
});

test('a double tap on Save creates one competition', async () => {
  const { repository } = await fillNewForm();
  await doubleTapControl('Save');
  expect(repository.listCompetitions()).toHaveLength(1);
});

test('after "Could not save" the form keeps its input and can be saved again', async () => {
  const { connection, repository } = await fillNewForm();
  connection.executeSql('PRAGMA query_only = ON');
  await pressControls('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  connection.executeSql('PRAGMA query_only = OFF');
  await pressControls('Save');
  expect(repository.listCompetitions()).toMatchObject([{ name: 'May Medal' }]);
  expectLoggedErrors('createCompetition');
});

describe('Cancel', () => {
  test('leaves an unchanged form without a question', async () => {
    await renderApp();
    await pressControls('New competition', 'Cancel');
    expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
  });

  test('then Keep editing stays on a changed form', async () => {
    await fillNewForm();
    await pressControls('Cancel', 'Keep editing');
    expect(screen.getByDisplayValue('May Medal')).toBeOnTheScreen();
  });

  test('then Discard saves nothing', async () => {
    await fillNewForm();
    await pressControls('Cancel', 'Discard');
    expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
  });
});

describe('the recalculation question', () => {
  const listStartTimes = app => app.getData().groups.map(group => group.startTime);

  test.each([
    [[], ['09:00', '09:10']],
    [['Groups’ start times'], ['08:00', '08:08']],
  ])('is asked once for both changes, and unchecking %j gives %j', async (labels, expected) => {
    const app = await renderHub({ groups: [[], []] });
    await pressControls('Edit details');
    await fillField('Tee interval (minutes)', '10');
    await pickDateTime('First tee time', '09:00');

    await pressControls('Save', ...labels, 'Save changes');

    expect(screen.getByText('Tee 09:00')).toBeOnTheScreen();
    expect(listStartTimes(app)).toEqual(expected);
  });

  test('is not asked when the groups had no times', async () => {
    const app = await renderHub({ details: { firstTeeTime: null }, groups: [[], []] });
    await pressControls('Edit details');
    await pickDateTime('First tee time', '09:00');
    await pressControls('Save');
    expect(listStartTimes(app)).toEqual(['09:00', '09:08']);
  });
});
