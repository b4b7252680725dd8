import { screen } from '@testing-library/react-native';
import { advanceTime, pressControls, swipeRow } from '../../support/renderApp';
import { renderParticipants } from './renderParticipants';

const SEED = { players: ['Ann', 'Ben'], groups: [['Ann', 'Ben']] };

test('a swipe deletes the participant at once', async () => {
  const app = await renderParticipants(SEED);
  await swipeRow('Ann');
  expect(app.getData().participants).toMatchObject([{ name: 'Ben' }]);
});

test('a short swipe deletes nothing', async () => {
  const app = await renderParticipants(SEED);
  await swipeRow('Ann', -40);
  expect(app.getData().participants).toHaveLength(2);
});

test('the row menu also deletes', async () => {
  await renderParticipants(SEED);
  await pressControls('Menu for Ann', 'Delete');
  expect(screen.queryByText('Ann')).not.toBeOnTheScreen();
});

test('Undo restores the participant after navigating away', async () => {
  const app = await renderParticipants(SEED);
  await swipeRow('Ann');
  await pressControls('Back', 'Undo');
  expect(app.getGroupNames()).toEqual([['Ann', 'Ben']]);
});

test('Undo on the competition list updates its card', async () => {
  await renderParticipants(SEED);
  await swipeRow('Ann');
  await pressControls('Back', 'Back', 'Undo');
  expect(screen.getByText('2 of 2 attending')).toBeOnTheScreen();
});

test('Undo is offered for five seconds', async () => {
  await renderParticipants(SEED);
  await swipeRow('Ann');
  await advanceTime(4800);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a second deletion keeps the Undo of the first', async () => {
  await renderParticipants(SEED);
  await swipeRow('Ann');
  await swipeRow('Ben');
  expect(screen.getAllByText('Undo')).toHaveLength(2);
});
