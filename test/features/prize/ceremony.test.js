import { screen } from '@testing-library/react-native';
import { buildPrizeViews } from '../../../src/domain/prizes/prizes';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { renderPrizes } from '../../support/renderLists';

const NAMES = ['Ann', 'Ben', 'Cy', 'Dee', 'Eve', 'Fay'];
const seed = { players: NAMES, groups: [NAMES.slice(0, 3), NAMES.slice(3, 5)] };
const COMPETITION_DAY = new Date(2027, 4, 15, 15);
const CUP = { rankLabel: 'Cup', status: 'ready' };

const renderCeremony = prize => renderPrizes([prize], { seed, now: COMPETITION_DAY });

const getOutcome = app => {
  const [{ status, winners }] = buildPrizeViews(app.getData());
  return { status, names: winners.map(winner => winner.name) };
};

test.each([
  [14, 'ready'],
  [15, 'handed_out'],
  [16, 'handed_out'],
])('a winner chosen on %i May for 15 May leaves the status %s', async (day, expectedStatus) => {
  const app = await renderPrizes([CUP], { seed, now: new Date(2027, 4, day, 15) });
  await pressControls('Menu for Cup', 'Choose winner', 'Ann');
  expect(getOutcome(app)).toEqual({ status: expectedStatus, names: ['Ann'] });
});

test('Undo reverts both the winner and the status', async () => {
  const app = await renderCeremony(CUP);
  await pressControls('Cup: Choose winner', 'Ann', 'Undo');
  expect(getOutcome(app)).toEqual({ status: 'ready', names: [] });
});

test('a winner chosen on the form also hands the prize out', async () => {
  const app = await renderCeremony(CUP);
  await pressControls('Cup', 'Won by', 'Ann', 'Save');
  expect(getOutcome(app)).toEqual({ status: 'handed_out', names: ['Ann'] });
});

test('a whole group is chosen at once', async () => {
  const app = await renderCeremony({ ...CUP, quantity: 4 });
  await pressControls('Cup: Choose winners', 'Group 1', 'Done');
  expect(getOutcome(app)).toEqual({ status: 'handed_out', names: ['Ann', 'Ben', 'Cy'] });
});

test('a search for a player also finds their group', async () => {
  await renderCeremony({ ...CUP, quantity: 4 });
  await pressControls('Cup: Choose winners');
  await fillField('Search', 'dee');
  expect(screen.getAllByRole('checkbox').map(row => row.props.accessibilityLabel)).toEqual([
    'Group 2',
    'Dee',
  ]);
});

test('a search for several winners finds a custom value', async () => {
  const players = ['Ann', { name: 'Ben', customEntries: [['Team', 'Red']] }, 'Cy'];
  await renderPrizes([{ ...CUP, quantity: 2 }], { seed: { players }, now: COMPETITION_DAY });

  await pressControls('Cup: Choose winners');
  await fillField('Search', 'red');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Ben');
});

test('more winners than items cannot be confirmed', async () => {
  await renderCeremony({ ...CUP, quantity: 2 });
  await pressControls('Cup: Choose winners', 'Group 2', 'Fay');
  expect(screen.getByText('3 chosen, but the quantity is 2')).toBeOnTheScreen();
  expect(getControl('Done')).toBeDisabled();
});

test('the form refuses a quantity below the number of winners', async () => {
  await renderCeremony({ ...CUP, quantity: 2 });
  await pressControls('Cup', 'Won by', 'Group 2', 'Done');
  await fillField('Quantity', '1');
  await pressControls('Save');
  expect(screen.getByText('Choose fewer winners, or raise the quantity')).toBeOnTheScreen();
});

test('a gift for everyone is handed out in one tap, without names', async () => {
  const app = await renderCeremony({ ...CUP, status: 'ordered', quantity: 6 });
  await pressControls('Cup: Mark handed out');
  expect(getOutcome(app)).toEqual({ status: 'handed_out', names: [] });
});

test('everyone is chosen at once when the items suffice', async () => {
  const app = await renderCeremony({ ...CUP, quantity: 6 });
  await pressControls('Menu for Cup', 'Choose winners', 'Everyone', 'Done');
  expect(getOutcome(app).names).toEqual(NAMES);
});

test('a winner who no longer attends is marked', async () => {
  await renderCeremony(CUP);
  await pressControls('Cup: Choose winner', 'Ann', 'Back');
  await pressControls('Participants', 'Ann: Declined', 'Back', 'Prizes');
  expect(screen.getByText('Winner not attending: Ann')).toBeOnTheScreen();
});
