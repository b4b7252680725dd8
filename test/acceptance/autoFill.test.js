import { screen, within } from '@testing-library/react-native';
import { pressControls, renderHub } from '../support/renderApp';
import { createPlayerNames } from '../support/seedCompetition';

test('check 4: Auto-fill puts nine players into groups of 4, 4 and 1 at 08:00, 08:08 and 08:16', async () => {
  await renderHub({
    details: { firstTeeTime: '08:00', teeIntervalMin: 8 },
    players: createPlayerNames(9),
  });

  await pressControls('Groups', 'Auto-fill');

  const cards = screen.getAllByTestId(/^card:/).map(card => ({
    start: within(card).getByText(/OUT/).props.children,
    playerCount: within(card).getAllByText(/^Player \d$/).length,
  }));
  expect(cards).toEqual([
    { start: '08:00 · OUT', playerCount: 4 },
    { start: '08:08 · OUT', playerCount: 4 },
    { start: '08:16 · OUT', playerCount: 1 },
  ]);
});
