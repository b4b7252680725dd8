import { screen, within } from '@testing-library/react-native';
import { pressControls, renderApp, renderHub } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';

const NAMES = createPlayerNames(6);

test('the hub has exactly its eight tiles', async () => {
  await renderHub();
  const tiles = within(screen.getByTestId('tiles')).getAllByRole('button');
  expect(tiles.map(tile => tile.props.accessibilityLabel)).toEqual([
    'Participants',
    'Groups',
    'Cars',
    'Prizes',
    'Run sheet',
    'E-mail summary',
    'To-do',
    'Edit details',
  ]);
});

test('the passengers of a driverless car count as having no ride', async () => {
  await renderHub({ players: ['Ann', 'Ben'], cars: [{ passengers: ['Ann', 'Ben'] }] });
  expect(screen.getByText('1 car · 2 without a ride')).toBeOnTheScreen();
});

test('the card holds only the next step when there is nothing to fix', async () => {
  await renderHub({ players: NAMES, groups: [NAMES.slice(0, 3), NAMES.slice(3)] });
  expect(within(screen.getByTestId('notices')).getByRole('button')).toHaveAccessibleName(
    'Send the final details',
  );
});

test('the warning about a small group evens the groups out', async () => {
  const app = await renderHub({ players: NAMES, groups: [NAMES.slice(0, 4), NAMES.slice(4)] });
  await pressControls('Group 2 has only 2 players');
  expect(app.getGroupNames().map(members => members.length)).toEqual([3, 3]);
});

test.each([
  ['1 player has no group', { players: ['Ann'], groups: [[]] }, 'Groups'],
  [
    '1 person needs a pickup and has no seat',
    { players: ['Ann', { name: 'Ben', needsPickup: true }], cars: [{ driver: 'Ann' }] },
    'Cars',
  ],
  [
    'The cars are 1 seat short',
    {
      players: ['Ann', { name: 'Ben', needsPickup: true }],
      cars: [{ driver: 'Ann', capacity: 1 }],
    },
    'The cars are 1 seat short',
  ],
  [
    'Car 1 has no driver',
    { players: ['Ann'], cars: [{ passengers: ['Ann'] }] },
    'Car 1 has no driver',
  ],
  [
    'Car 1 leaves after the meeting time',
    {
      details: { meetTime: '07:00' },
      players: ['Ann'],
      cars: [{ driver: 'Ann', departTime: '07:30' }],
    },
    'Edit car',
  ],
  [
    'The meeting time is after the first tee time',
    { details: { meetTime: '09:00' } },
    'Edit details',
  ],
])('the warning "%s" opens its repair', async (text, seed, expectedHeading) => {
  await renderHub(seed);
  await pressControls(text);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('the warning about a group that starts before the meeting opens that group', async () => {
  const database = await seedCompetition({ details: { meetTime: '07:30' }, groups: [[], []] });
  database.overrideStart(2, { startTime: '07:08' });
  await renderApp({ database });
  await pressControls('Spring Cup', 'Group 2 starts before the meeting time');
  expect(screen.getByLabelText('Start time of Group 2')).toHaveDisplayValue('07:08');
});

test('a change after the final details were sent is shown as unsent', async () => {
  await renderHub({ players: NAMES.slice(0, 4), groups: [NAMES.slice(0, 4)] });
  await pressControls('E-mail summary', 'Copy', 'Mark as sent', 'Back');
  expect(screen.queryByText('Unsent changes')).toBeNull();

  await pressControls('Participants', 'Player 1: Declined', 'Back');
  expect(screen.getByText('Unsent changes')).toBeOnTheScreen();
});
