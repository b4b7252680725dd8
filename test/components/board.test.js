import { fireEvent, screen, within } from '@testing-library/react-native';
import { dragPlayer, liftPlayer, scrollBoard } from '../support/dragPlayer';
import { fillField, getControl, pressControls, renderHub, runAction } from '../support/renderApp';
import { createPlayerNames } from '../support/seedCompetition';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const renderBoard = async () => {
  const app = await renderHub({
    players: ['Ann', 'Ben', 'Cho', 'Dan'],
    cars: [{ driver: 'Ann', passengers: ['Ben'], capacity: 2 }, { driver: 'Cho' }],
  });
  await pressControls('Cars');
  return { getPassengerNames: () => app.getCarNames().map(car => car.passengers) };
};

const getHighlight = testId =>
  within(screen.getByTestId(testId)).getByTestId('dropHighlight', INCLUDE_HIDDEN);

test('a drop on another card moves the player', async () => {
  const { getPassengerNames } = await renderBoard();
  await dragPlayer('Ben', 'card:Car 2');
  expect(getPassengerNames()).toEqual([[], ['Ben']]);
});

test('a drop on the tray unassigns the player', async () => {
  const { getPassengerNames } = await renderBoard();
  await dragPlayer('Ben', 'tray');
  expect(getPassengerNames()).toEqual([[], []]);
});

test('a drop reaches the card that has scrolled under the finger before measure reports it', async () => {
  const { getPassengerNames } = await renderBoard();
  const drag = await liftPlayer('Dan');

  await drag.moveOver('card:Car 1');
  await scrollBoard(250);
  await drag.dropOn('card:Car 1');

  expect(getPassengerNames()).toEqual([['Ben'], ['Dan']]);
});

test('the tray stays a target when the list has scrolled', async () => {
  const { getPassengerNames } = await renderBoard();
  await scrollBoard(250);
  await dragPlayer('Ben', 'tray');
  expect(getPassengerNames()).toEqual([[], []]);
});

test('a cancelled drag moves nobody', async () => {
  const { getPassengerNames } = await renderBoard();
  const drag = await liftPlayer('Ben');
  await drag.cancelOver('card:Car 2');
  expect(getPassengerNames()).toEqual([['Ben'], []]);
});

test('a refused drop removes the overlay', async () => {
  await renderBoard();
  const drag = await liftPlayer('Dan');
  expect(screen.getByTestId('dragOverlay', INCLUDE_HIDDEN)).toBeOnTheScreen();

  await drag.dropOn('card:Car 1');

  expect(screen.queryByTestId('dragOverlay', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
});

test('only the target under the finger is highlighted', async () => {
  await renderBoard();
  const drag = await liftPlayer('Dan');

  await drag.moveOver('card:Car 1');
  await drag.moveOver('card:Car 2');

  expect(getHighlight('card:Car 1').props.jestAnimatedStyle.value).toEqual({ opacity: 0 });
  expect(getHighlight('card:Car 2').props.jestAnimatedStyle.value).toEqual({ opacity: 1 });
});

test('lifting and moving a player renders no card again', async () => {
  await renderBoard();
  // A render gives a host element new children.
  const listCardChildren = () => screen.getAllByTestId(/^card:/).map(card => card.props.children);
  const initialChildren = listCardChildren();

  const drag = await liftPlayer('Ben');
  await drag.moveOver('card:Car 2');

  expect(listCardChildren().map(children => initialChildren.includes(children))).toEqual([
    true,
    true,
  ]);
});

test.each([
  { name: 'Ben', source: 'a card', expected: [[], ['Ben']] },
  { name: 'Dan', source: 'the tray', expected: [['Ben'], ['Dan']] },
])('the accessibility action moves a player from $source', async ({ name, expected }) => {
  const { getPassengerNames } = await renderBoard();
  const control = getControl(name);

  await runAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'Move to…' } }),
  );
  await pressControls('Car 2');

  expect(getPassengerNames()).toEqual(expected);
});

test('the search of the tray reaches the last of 144 players', async () => {
  const app = await renderHub({ players: createPlayerNames(144), cars: [{ driver: 'Player 1' }] });
  await pressControls('Cars', 'Find a player');

  await fillField('Search', '144');
  await pressControls('Player 144', 'Car 1');

  expect(app.getCarNames()).toEqual([{ driver: 'Player 1', passengers: ['Player 144'] }]);
});
