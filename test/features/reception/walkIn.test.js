import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { listNames, renderReception } from './renderReception';

const GROUPS = {
  players: ['Ann', 'Ben', 'Cy', 'Dee', 'Eve'],
  groups: [['Ann', 'Ben', 'Cy', 'Dee'], ['Eve']],
};

const addWalkIn = async name => {
  await pressControls('Add walk-in');
  await fillField('Name', name);
  await pressControls('Check in');
};

test('a walk-in is attending and has arrived', async () => {
  const app = await renderReception();
  await addWalkIn('Zed');
  expect(app.getData().participants.at(-1)).toMatchObject({
    name: 'Zed',
    attendance: 'attending',
    hasArrived: true,
  });
});

test('the list then shows the walk-in, for their fee', async () => {
  await renderReception();
  await addWalkIn('Zed');
  expect(listNames()).toEqual(['Zed']);
});

test('only groups with room are offered', async () => {
  await renderReception(GROUPS);
  await addWalkIn('Zed');
  expect(getControl(/^Group \d$/)).toHaveTextContent(/Group 2/);
});

test('the walk-in joins the chosen group', async () => {
  const app = await renderReception(GROUPS);
  await addWalkIn('Zed');
  await pressControls('Group 2');
  expect(app.getGroupNames()[1]).toEqual(['Eve', 'Zed']);
});

test('a party-only walk-in pays the party fee', async () => {
  const app = await renderReception({ details: { partyOnlyFeeAmount: 2000 } });
  await addWalkIn('Zed');
  await pressControls('Party only', 'Zed: Paid');
  expect(app.getPaidAmounts()).toEqual([2000]);
});

test('Undo removes the walk-in', async () => {
  const app = await renderReception();
  await addWalkIn('Zed');
  await pressControls('Undo');
  expect(app.getData().participants).toHaveLength(2);
});

test('a blank name is refused inline', async () => {
  await renderReception();
  await addWalkIn('　');
  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

test('a listed name can check in that person instead of a second one', async () => {
  const app = await renderReception({ declinedNames: ['Ben'] });
  await addWalkIn('ben');
  await pressControls('Use this person');
  expect(app.getData().participants).toMatchObject([
    { name: 'Ann' },
    { name: 'Ben', hasArrived: true },
  ]);
});

test('a search without a match offers that name', async () => {
  await renderReception();
  await fillField('Search', 'Zed');
  await pressControls('Add “Zed” as a walk-in', 'Check in');
  expect(getControl('Zed: Arrived')).toBeChecked();
});

test.each([
  ['undecided', { attendance: 'undecided' }],
  ['declined', { attendance: 'declined' }],
  ['waiting', { attendance: 'undecided', isWaiting: true }],
])('a search offers someone who is %s', async (_status, values) => {
  await renderReception({ players: ['Ann', { name: 'Wes', ...values }] });
  await fillField('Search', 'wes');
  await pressControls('Wes: Add as a walk-in');
  expect(getControl('Wes: Arrived')).toBeChecked();
});

test('a walk-in who had paid and declined is shown under any filter', async () => {
  await renderReception({ payments: { Ben: 1000 }, declinedNames: ['Ben'] });
  await pressControls('Not arrived 1');
  await fillField('Search', 'ben');
  await pressControls('Ben: Add as a walk-in');
  expect(listNames()).toEqual(['Ben']);
});
