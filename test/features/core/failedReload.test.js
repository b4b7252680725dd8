import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { advanceTime, pressControls, renderTileScreen, swipeRow } from '../../support/renderApp';

let app;

const listNames = () => app.getData().participants.map(({ name }) => name);

/** Makes the first read after the next deletion fail. */
const failReadAfterDeletion = connection => {
  const { executeSql } = connection;
  let hasDeleted = false;
  connection.executeSql = (sql, parameters) => {
    hasDeleted ||= sql.startsWith('DELETE');
    if (hasDeleted && sql.startsWith('SELECT')) {
      connection.executeSql = executeSql;
      throw new Error('disk I/O error');
    }
    return executeSql(sql, parameters);
  };
};

beforeEach(async () => {
  app = await renderTileScreen('Participants', { players: ['Ann', 'Ben', 'Cat'] });
  failReadAfterDeletion(app.connection);
  await swipeRow('Ann');
  expectLoggedErrors('deleteParticipant');
});

test('a write whose reload fails shows the error', () => {
  expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
});

test('a write whose reload fails is rolled back', () => {
  expect(listNames()).toEqual(['Ann', 'Ben', 'Cat']);
});

test('Undo of a later deletion restores only its own record', async () => {
  await swipeRow('Ann');
  await advanceTime(5000);
  await swipeRow('Ben');

  await pressControls('Undo');

  expect(listNames()).toEqual(['Ben', 'Cat']);
});
