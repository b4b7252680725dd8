import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/createFakeServices';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { mountApp, pressControls, renderApp } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const startWithOpenError = async () => {
  const { connection } = await seedCompetition();
  const services = createFakeServices(connection);
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  await mountApp(services);
};

test('a database that cannot be opened shows an error', async () => {
  await startWithOpenError();
  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  expectLoggedErrors('startApp');
});

test('Retry opens the database after an error', async () => {
  await startWithOpenError();
  await pressControls('Retry');
  expect(screen.getByText('Spring Cup')).toBeOnTheScreen();
  expectLoggedErrors('startApp');
});

test('a database from a newer version asks for an update and is left intact', async () => {
  const database = await seedCompetition();
  database.connection.executeSql('PRAGMA user_version = 99');

  await renderApp({ database });

  expect(screen.getByText(/saved by a newer version of Fairday/)).toBeOnTheScreen();
  expect(database.repository.listCompetitions()).toHaveLength(1);
});

test('a list that cannot be read shows an error, not an empty list', async () => {
  const database = await seedCompetition();
  database.connection.executeSql('DROP TABLE tasks');

  await renderApp({ database });

  expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  expect(screen.queryByText('No competitions yet')).not.toBeOnTheScreen();
  expectLoggedErrors('listCompetitions');
});
