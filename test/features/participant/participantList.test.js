import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { createPlayerNames } from '../../support/seedCompetition';
import { renderParticipants } from './renderParticipants';

const PLAYERS = ['Ben', { name: 'Cat', handicap: -1 }, { name: 'Ann', handicap: 0 }];

test('a hiragana search finds a katakana reading', async () => {
  await renderParticipants({
    players: [...createPlayerNames(5), { name: '加藤', reading: 'カトウ' }],
  });
  await fillField('Search by name or reading', 'かと');
  expect(screen.getByText('加藤')).toBeOnTheScreen();
  expect(screen.queryByText('Player 1')).not.toBeOnTheScreen();
});

test.each([
  ['Entry order', ['Ben', 'Cat', 'Ann']],
  ['Name or reading', ['Ann', 'Ben', 'Cat']],
  ['Handicap', ['Cat', 'Ann', 'Ben']],
])('sorting by "%s" lists %j', async (order, expectedNames) => {
  await renderParticipants({ players: PLAYERS });
  await pressControls('Menu', 'Sort', order);
  const names = screen.getAllByText(/^(Ann|Ben|Cat)$/).map(text => text.props.children);
  expect(names).toEqual(expectedNames);
});

test('"Copy as table" copies the participants shown', async () => {
  const { services } = await renderParticipants({
    players: [
      { name: 'Ann', handicap: 12 },
      { name: 'Ben', attendance: 'declined' },
    ],
  });
  await pressControls('Attending 1', 'Menu', 'Copy as table');
  expect(services.clipboard.writeText).toHaveBeenCalledWith(
    'Name\tReading\tPhone\tE-mail\tHandicap\tAttendance\nAnn\t\t\t\t12\tAttending',
  );
});

describe('setting attendance for several', () => {
  const openSelection = () => pressControls('Menu', 'Change several people');

  test('starts from the filter of the list', async () => {
    await renderParticipants({
      players: [
        { name: 'Ann', attendance: 'undecided' },
        { name: 'Ben', attendance: 'declined' },
      ],
    });
    await pressControls('Undecided 1');
    await openSelection();
    await pressControls('Select all', 'Set to Attending');
    expect(getControl('Attending 1')).toBeOnTheScreen();
    expect(getControl('Declined 1')).toBeOnTheScreen();
  });

  test.each([
    [3, 'Player 1, Player 2'],
    [8, 'Player 1, Player 2, Player 3, Player 4, Player 5 and 2 more'],
  ])('names those of %i people who left a group', async (count, expectedNames) => {
    const players = createPlayerNames(count);
    await renderParticipants({ players, groups: players.slice(0, -1).map(name => [name]) });
    await openSelection();
    await pressControls('Select all', 'Set to Declined');
    expect(screen.getByRole('alert')).toHaveTextContent(
      `${count} people set to Declined\nRemoved from their group or car: ${expectedNames}`,
    );
  });

  test('is reverted by one Undo', async () => {
    const app = await renderParticipants({
      players: ['Ann', 'Ben'],
      groups: [['Ann', 'Ben']],
      cars: [{ driver: 'Ann', passengers: ['Ben'] }],
    });
    const previousData = app.getData();
    await openSelection();
    await pressControls('Ann', 'Ben', 'Set to Undecided', 'Undo');
    expect(app.getData()).toEqual(previousData);
  });
});

test('a row that was added under a filter also stays when its status changes', async () => {
  await renderParticipants({ players: ['Ben'] });
  await pressControls('Undecided 0', 'Add participant');
  await fillField('Name', 'Ann');

  await pressControls('Save', 'Ann: Declined');

  expect(screen.getByText('Ann')).toBeOnTheScreen();
});

describe('a row whose status no longer matches the filter', () => {
  beforeEach(async () => {
    await renderParticipants({ players: ['Ann', 'Ben'] });
    await pressControls('Attending 2', 'Ann: Declined');
  });

  test('stays in the list', () => {
    expect(screen.getByText('Ann')).toBeOnTheScreen();
  });

  test('leaves when the filter is selected again', async () => {
    await pressControls('Attending 1');
    expect(screen.queryByText('Ann')).toBeNull();
  });
});
