import { screen, within } from '@testing-library/react-native';
import { dragPlayer } from '../support/dragPlayer';
import { pressControls, renderHub } from '../support/renderApp';
import { createPlayerNames } from '../support/seedCompetition';

const listShownPlayers = testId =>
  within(screen.getByTestId(testId))
    .getAllByText(/^Player \d$/)
    .map(text => text.props.children);

test('check 3: the fifth player dragged into a group is refused with "Group is full (4)"', async () => {
  const players = createPlayerNames(5);
  await renderHub({ players, groups: [[]] });
  await pressControls('Groups');

  for (const name of players) {
    await dragPlayer(name, 'card:Group 1');
  }

  expect(screen.getByText('Group is full (4)')).toBeOnTheScreen();
  expect(listShownPlayers('card:Group 1')).toEqual([
    'Player 1',
    'Player 2',
    'Player 3',
    'Player 4',
  ]);
  expect(listShownPlayers('tray')).toEqual(['Player 5']);
});

test('check 5: a car with capacity 4 and a driver refuses a fourth passenger', async () => {
  const passengers = createPlayerNames(4);
  await renderHub({ players: ['Dan', ...passengers], cars: [{ driver: 'Dan', capacity: 4 }] });
  await pressControls('Cars');

  for (const name of passengers) {
    await dragPlayer(name, 'card:Car 1');
  }

  expect(screen.getByText('Car is full (4)')).toBeOnTheScreen();
  expect(listShownPlayers('card:Car 1')).toEqual(['Player 1', 'Player 2', 'Player 3']);
  expect(listShownPlayers('tray')).toEqual(['Player 4']);
});
