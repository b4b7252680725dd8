import { screen } from '@testing-library/react-native';
import { getControl, pressControls, renderApp } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

/** Opens the hub after Ann, who drove Ben and Cho, has declined. Dan has one free seat. */
const renderAfterDriverDeclines = async () => {
  const database = await seedCompetition({
    players: ['Ann', 'Ben', 'Cho', 'Dan'],
    cars: [
      { driver: 'Ann', passengers: ['Ben', 'Cho'] },
      { driver: 'Dan', capacity: 2 },
    ],
  });
  database.write('setAttendance', { ids: [database.getId('Ann')], attendance: 'declined' });
  await renderApp({ database });
  await pressControls('Spring Cup');
  return database;
};

test('the card shows "No driver" and keeps the passengers', async () => {
  await renderAfterDriverDeclines();
  await pressControls('Cars');
  expect(screen.getByTestId('card:Car 1')).toHaveTextContent(/No driver.*Ben.*Cho/);
});

test('the hub counts the passengers as having no ride', async () => {
  await renderAfterDriverDeclines();
  expect(getControl('Cars')).toHaveTextContent(/2 without a ride/);
});

test('a passenger can be chosen as the new driver', async () => {
  const { getCarNames } = await renderAfterDriverDeclines();
  await pressControls('Cars', 'Choose a driver', 'Cho');
  expect(getCarNames()[0]).toEqual({ driver: 'Cho', passengers: ['Ben'] });
});

test('released passengers go to the tray', async () => {
  await renderAfterDriverDeclines();
  await pressControls('Cars', 'Release passengers');
  expect(screen.getByTestId('tray')).toHaveTextContent(/No ride \(2\).*Ben.*Cho/);
});

test('Undo returns released passengers to their seats', async () => {
  const { getCarNames } = await renderAfterDriverDeclines();
  await pressControls('Cars', 'Release passengers', 'Undo');
  expect(getCarNames()[0].passengers).toEqual(['Ben', 'Cho']);
});

test('released passengers are in a hub warning', async () => {
  await renderAfterDriverDeclines();

  await pressControls('Cars', 'Release passengers', 'Back');

  expect(getControl('2 people lost their seats and need new ones')).toBeOnTheScreen();
});
