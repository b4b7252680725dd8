import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  doubleTapControl,
  fillField,
  getControl,
  pressControls,
  renderTileScreen,
  runAction,
} from '../../support/renderApp';
import { createPlayerNames } from '../../support/seedCompetition';

const renderGroups = seed => renderTileScreen('Groups', seed);

const getTray = () => within(screen.getByTestId('tray'));

test('the tray lists only attending players without a group', async () => {
  await renderGroups({
    players: ['Ann', 'Ben', { name: 'Cat', attendance: 'undecided' }],
    groups: [['Ann']],
  });
  expect(getTray().getByText('Unassigned attending (1)')).toBeOnTheScreen();
  expect(getTray().getByText('Ben')).toBeOnTheScreen();
});

test('"Move to…" moves a player', async () => {
  const app = await renderGroups({ players: ['Ann'], groups: [['Ann'], []] });
  await pressControls('Ann', 'Move to…', 'Group 2');
  expect(app.getGroupNames()).toEqual([[], ['Ann']]);
});

test('"Move to…" a full group is refused', async () => {
  const names = createPlayerNames(5);
  await renderGroups({ players: names, groups: [names.slice(0, 4)] });
  await pressControls('Player 5', 'Move to…', 'Group 1');
  expect(screen.getByText('Group is full (4)')).toBeOnTheScreen();
});

test('"Swap with…" exchanges two players', async () => {
  const app = await renderGroups({ players: ['Ann', 'Ben'], groups: [['Ann'], ['Ben']] });
  await pressControls('Ann', 'Swap with…', 'Ben');
  expect(app.getGroupNames()).toEqual([['Ben'], ['Ann']]);
});

test('"Remove from group" returns a player to the tray', async () => {
  await renderGroups({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Ann', 'Remove from group');
  expect(getTray().getByText('Ann')).toBeOnTheScreen();
});

test('an empty slot takes the chosen player', async () => {
  const app = await renderGroups({ players: ['Ann'], groups: [[]] });
  await runAction(() => fireEvent.press(screen.getAllByLabelText('Add a player to Group 1')[0]));
  await pressControls('Ann');
  expect(app.getGroupNames()).toEqual([['Ann']]);
});

test('deleting a group returns its members to the tray', async () => {
  await renderGroups({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Menu for Group 1', 'Delete group');
  expect(getTray().getByText('Ann')).toBeOnTheScreen();
});

test('without a first tee time a new group shows "Time not set"', async () => {
  await renderGroups({ details: { firstTeeTime: null } });
  await pressControls('Add group');
  expect(screen.getByText('Time not set · OUT')).toBeOnTheScreen();
});

test('"Renumber groups" closes a gap', async () => {
  await renderGroups({ groups: [[], []] });
  await pressControls('Menu for Group 1', 'Delete group', 'Menu', 'Renumber groups', 'Renumber');
  expect(screen.getByTestId('card:Group 1')).toHaveTextContent(/08:00/);
});

test('a shotgun card names the hole, with a letter only where two groups share it', async () => {
  await renderGroups({ details: { startFormat: 'shotgun' }, groups: Array(19).fill([]) });
  expect(screen.getByText('08:00 · Hole 1A')).toBeOnTheScreen();
  expect(screen.getByText('08:00 · Hole 2')).toBeOnTheScreen();
});

test.each([
  ['a card', [[], ['Ann']]],
  ['the tray', [[], []]],
])('the accessibility action moves a player from %s', async (_source, groups) => {
  const app = await renderGroups({ players: ['Ann'], groups });
  const control = getControl('Ann');
  await runAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: 'Move to…' } }),
  );
  await pressControls('Group 1');
  expect(app.getGroupNames()).toEqual([['Ann'], []]);
});

test('"Lock" marks the player on the card', async () => {
  await renderGroups({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Ann', 'Lock');
  expect(getControl('Ann')).toHaveTextContent(/Locked/);
});

test('"Unlock" removes the mark', async () => {
  await renderGroups({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Ann', 'Lock', 'Ann', 'Unlock');
  expect(getControl('Ann')).not.toHaveTextContent(/Locked/);
});

test('"Replace with…" gives the slot to a substitute', async () => {
  const app = await renderGroups({
    players: ['Ann', { name: 'Ben', attendance: 'undecided' }],
    groups: [['Ann']],
  });
  await pressControls('Ann', 'Replace with…', 'Ben');
  expect(app.getGroupNames()).toEqual([['Ben']]);
});

test.each([
  ['Pairing sheet (PDF)', /^Pairing.sheet/],
  ['Player list for the course (PDF)', /^Player.list/],
])('"%s" shares that sheet', async (menuLabel, expectedName) => {
  const { services } = await renderGroups({ players: ['Ann'], groups: [['Ann']] });
  await pressControls('Menu', menuLabel);
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ baseName: expect.stringMatching(expectedName), extension: 'pdf' }),
  );
});

test('Undo removes a new group', async () => {
  const app = await renderGroups();
  await pressControls('Add group', 'Undo');
  expect(app.getGroupStarts()).toEqual([]);
});

test('a toast confirms a new group', async () => {
  await renderGroups({ groups: [[], []] });
  await pressControls('Add group');
  expect(screen.getByText('Added Group 3')).toBeOnTheScreen();
});

test('a double tap on Delete group deletes that group only', async () => {
  const app = await renderGroups({ players: ['Ann', 'Ben'], groups: [['Ann'], ['Ben']] });
  await pressControls('Menu for Group 1');
  await doubleTapControl('Delete group');
  expect(app.getGroupNames()).toEqual([['Ben']]);
});

test('a long menu of players is searched by reading', async () => {
  await renderGroups({
    players: ['Ann', ...createPlayerNames(12), { name: '山田', reading: 'ヤマダ' }],
    groups: [['Ann']],
  });
  await pressControls('Ann', 'Swap with…');
  await fillField('Search', 'やまだ');
  expect(screen.getByText('山田')).toBeOnTheScreen();
});

test('"Find a player" opens the menu of a player in any group', async () => {
  const app = await renderGroups({ players: ['Ann'], groups: [[], ['Ann']] });
  await pressControls('Menu', 'Find a player', 'Ann', 'Remove from group');
  expect(app.getGroupNames()).toEqual([[], []]);
});

test('"Change order…" moves a player within the group and keeps their lock', async () => {
  const names = ['Ann', 'Ben', 'Cat'];
  const app = await renderGroups({ players: names, groups: [names] });
  await pressControls('Cat', 'Lock', 'Cat', 'Change order…', 'Position 1');
  expect(app.getGroupNames()).toEqual([['Cat', 'Ann', 'Ben']]);
  expect(getControl('Cat')).toHaveTextContent(/Locked/);
});

describe('"Swap with…" a locked player', () => {
  let app;

  beforeEach(async () => {
    app = await renderGroups({ players: ['Ann', 'Ben'], groups: [['Ann'], ['Ben']] });
    await pressControls('Ben', 'Lock', 'Ann', 'Swap with…');
  });

  test('shows the lock in the menu', () => {
    expect(getControl('Ben')).toHaveTextContent(/Group 2.*Locked/);
  });

  test('passes the lock to nobody', async () => {
    await pressControls('Ben');
    expect(app.getData().groupMembers.map(member => member.isLocked)).toEqual([false, false]);
  });

  test('says that it removed the lock', async () => {
    await pressControls('Ben');
    expect(screen.getByText('Swapped Ann and Ben, and unlocked Ben')).toBeOnTheScreen();
  });

  test('has an Undo that restores the groups and the lock', async () => {
    const expectedMembers = app.getData().groupMembers;
    await pressControls('Ben', 'Undo');
    expect(app.getData().groupMembers).toEqual(expectedMembers);
  });
});
