import { screen } from '@testing-library/react-native';
import { pressControls, renderApp, renderHub, swipeRow } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

test.each([
  ['Prizes', 'prizes', 'savePrize', { rankLabel: 'Trophy' }],
  ['Run sheet', 'runSheetItems', 'saveRunSheetItem', { time: '15:00', title: 'Trophy' }],
  ['To-do', 'tasks', 'saveTask', { title: 'Trophy' }],
])('on %s, the row menu deletes as the swipe does', async (tile, collection, writeName, values) => {
  const database = await seedCompetition();
  database.write(writeName, { values });
  await renderApp({ database });

  await pressControls('Spring Cup', tile, 'Menu for Trophy', 'Delete');

  expect(database.getData()[collection]).toEqual([]);
});

test('Undo after the Declined chip returns the player to their group and car', async () => {
  const app = await renderHub({
    players: ['Ann', 'Ben'],
    groups: [['Ben', 'Ann']],
    cars: [{ driver: 'Ann', passengers: ['Ben'] }],
  });

  await pressControls('Participants', 'Ben: Declined', 'Undo');

  expect(app.getGroupNames()).toEqual([['Ben', 'Ann']]);
  expect(app.getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Ben'] }]);
});

test('Undo says so when the slot of the deleted participant has been taken', async () => {
  const app = await renderHub({
    players: ['Ann', 'Ben', 'Cat', 'Dan', 'Eve'],
    groups: [['Ann', 'Ben', 'Cat', 'Dan']],
  });
  await pressControls('Participants');
  await swipeRow('Ann');
  app.write('moveToGroup', { participantId: app.getId('Eve'), groupId: app.groupIds[0] });

  await pressControls('Undo');

  expect(
    screen.getByText(
      'Undone, except for a place that has since been taken or something changed later',
    ),
  ).toBeOnTheScreen();
});
