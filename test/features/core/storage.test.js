import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { pressControls, renderHub } from '../../support/renderApp';

describe('when a write fails after its first statement', () => {
  const failAutoFill = async () => {
    const app = await renderHub({ players: ['Ann'] });
    app.connection.executeSql(`
      CREATE TRIGGER failInsert BEFORE INSERT ON groupMembers
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
    await pressControls('Groups', 'Auto-fill');
    return app;
  };

  test('the whole change is rolled back', async () => {
    const { getData } = await failAutoFill();
    expect(getData().groups).toEqual([]);
    expectLoggedErrors('autoFillGroups');
  });

  test('the toast says "Could not save"', async () => {
    await failAutoFill();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expectLoggedErrors('autoFillGroups');
  });
});

test('opening each screen of the hub makes no network call', async () => {
  const openConnection = jest.fn();
  Object.assign(global, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
  await renderHub({ players: ['Ann'], groups: [['Ann']], cars: [{ driver: 'Ann' }] });

  for (const tile of [
    'Participants',
    'Groups',
    'Cars',
    'Prizes',
    'Run sheet',
    'E-mail summary',
    'To-do',
  ]) {
    await pressControls(tile, 'Back');
  }
  await pressControls('Edit details', 'Save');

  expect(openConnection).not.toHaveBeenCalled();
});
