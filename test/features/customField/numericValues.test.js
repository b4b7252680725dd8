import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { renderParticipants } from '../participant/renderParticipants';

const createPlayer = number => ({
  name: `Player ${number}`,
  customEntries: [
    ['Birth date', `196${number}/4/1`],
    ['Buggy', number <= 4 ? '1' : '2'],
  ],
});

beforeEach(() => renderParticipants({ players: ['Ann', ...range(1, 9).map(createPlayer)] }));

test('a count is separated from a value that ends in a digit', async () => {
  await pressControls('Menu', 'Custom fields');

  expect(screen.getByText(/^1\s×\s4 · 2\s×\s4/)).toBeOnTheScreen();
});

test('values that nobody shares are summarised by their number', async () => {
  await pressControls('Menu', 'Custom fields');

  expect(screen.getByText(/^8 different values/)).toBeOnTheScreen();
});

test('values that nobody shares are offered only after typing', async () => {
  await pressControls('Ann');
  expect(screen.queryByText('1961/4/1')).toBeNull();

  await fillField('Birth date', '1961');
  expect(getControl('Birth date: 1961/4/1')).toBeOnTheScreen();
});
