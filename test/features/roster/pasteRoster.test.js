import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import {
  doubleTapControl,
  fillField,
  getControl,
  pressControls,
  renderHub,
} from '../../support/renderApp';
import { createPlayerNames } from '../../support/seedCompetition';
import { pasteRoster } from './pasteRoster';

const typeRoster = async text => {
  const app = await renderHub();
  await pressControls('Participants', 'Paste a list');
  await fillField('Your list', text);
  return app;
};

test('a pasted table is imported with its values', async () => {
  const app = await pasteRoster('Name\tHandicap\tAttendance\nAnn\t+2.1\tYes\nBen\t\tNo');
  await pressControls('Import 2 people');
  expect(app.getData().participants).toMatchObject([
    { name: 'Ann', handicap: -2.1, attendance: 'attending' },
    { name: 'Ben', handicap: null, attendance: 'declined' },
  ]);
});

test('importing a typed list returns to Participants without a question', async () => {
  await typeRoster('Ann\nBen');
  await pressControls('Preview', 'Import 2 people');
  expect(getControl('Undecided 2')).toBeOnTheScreen();
});

test('Cancel asks before typed text is discarded', async () => {
  await typeRoster('Ann');
  await pressControls('Cancel');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the pasted text can be edited from the preview', async () => {
  await pasteRoster('Ann\nBen');
  await pressControls('Edit the text');
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('Ann\nBen');
});

test('Undo reverts the additions, updates and removals of an import', async () => {
  const app = await pasteRoster('Name,Attendance\nAnn,No\nBen,Yes', {
    players: ['Ann'],
    groups: [['Ann']],
  });
  const previousData = app.getData();
  await pressControls('Import 2 people');
  expect(
    screen.getByText('Added 1 person\nUpdated 1 person\nAnn was removed from Group 1'),
  ).toBeOnTheScreen();

  await pressControls('Undo');
  expect(app.getData()).toEqual(previousData);
});

test('a double tap imports once', async () => {
  const app = await pasteRoster('Ann');
  await doubleTapControl('Import 1 person');
  expect(app.getNames()).toEqual(['Ann']);
});

test('a failed import keeps the preview', async () => {
  const app = await pasteRoster('Ann');
  app.connection.executeSql('PRAGMA query_only = ON');
  await pressControls('Import 1 person');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getControl('Import 1 person')).toBeEnabled();
  expectLoggedErrors('importRoster');
});

test.each([
  ['an empty clipboard', ' \n', 'The clipboard has no text, or pasting was not allowed'],
  ['text without a name', '12345', 'No names found'],
  ['500,001 characters', 'a'.repeat(500001), 'Paste at most 500,000 characters.'],
  [
    '501 people',
    `Name\tHandicap\n${'Ann\t10\n'.repeat(501)}`,
    'A competition holds at most 500 participants.',
  ],
])('%s gets a message that names the cause', async (_description, text, expectedMessage) => {
  await pasteRoster(text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('the import waits until existing and new participants total at most 500', async () => {
  await pasteRoster('Ann\nBen', { players: createPlayerNames(499) });
  expect(
    screen.getByText('A competition holds at most 500 participants. Untick 1 of the new people.'),
  ).toBeOnTheScreen();
  expect(getControl('Import 2 people')).toBeDisabled();

  await pressControls('Ben');
  expect(getControl('Import 1 person')).toBeEnabled();
});

test('a preview of 500 people mounts only its first rows', async () => {
  await pasteRoster(`Name\tHandicap\n${createPlayerNames(500).join('\t10\n')}\t10`);
  expect(screen.getByText('New 500')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});
