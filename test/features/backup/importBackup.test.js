import { screen } from '@testing-library/react-native';
import { createBackupText, seedFullCompetition } from '../../support/backupFixtures';
import { expectLoggedErrors } from '../../support/loggedErrors';
import {
  doubleTapControl,
  fillField,
  getControl,
  openFile,
  pressControls,
  renderApp,
  restartApp,
  swipeRow,
} from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { renderSettings } from '../../support/settingsActions';

const FILE_URL = 'content://downloads/backup.fairday.json';

const startWithFile = text => renderApp({ files: { [FILE_URL]: text }, initialUrl: FILE_URL });

const listPlayerNames = ({ connection }) =>
  connection.executeSql('SELECT name FROM participants ORDER BY name').map(({ name }) => name);

/** The file has Spring Cup with Ann. The phone has it with Ann and Ben. */
const renderWithConflict = async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  const files = { [FILE_URL]: createBackupText(database) };
  database.write('addParticipants', { valuesList: [{ name: 'Ben' }] });
  return renderApp({ database, files });
};

let source;

beforeAll(async () => {
  source = await seedFullCompetition();
});

test('a file that starts the app shows what it holds', async () => {
  await startWithFile(createBackupText(source));

  expect(screen.getByText('This file from Wed 31 Mar 2027 holds 1 competition.')).toBeOnTheScreen();
  expect(screen.getByText('Sat 15 May 2027\n4 participants · 2 groups · 1 car')).toBeOnTheScreen();
});

test('nothing is imported before confirmation', async () => {
  const app = await startWithFile(createBackupText(source));
  expect(listPlayerNames(app)).toEqual([]);
});

test('a file opened while the app runs is imported on confirmation', async () => {
  await renderSettings({ files: { [FILE_URL]: createBackupText(source) } });
  await openFile(FILE_URL);

  await pressControls('Import 1 competition');

  expect(screen.getByText('Imported 1 competition')).toBeOnTheScreen();
  expect(getControl('Spring Cup')).toBeOnTheScreen();
});

test('a double tap on Import imports once', async () => {
  const app = await startWithFile(createBackupText(source));
  await doubleTapControl('Import 1 competition');

  expect(screen.getByText('Imported 1 competition')).toBeOnTheScreen();
  expect(listPlayerNames(app)).toEqual(['Ann', 'Ben', 'Cy', 'Dee']);
});

test('a file delivered again after a restart has nothing to import', async () => {
  const app = await startWithFile(createBackupText(source));
  await pressControls('Import 1 competition');

  await restartApp();

  expect(screen.getByText('Already on this phone')).toBeOnTheScreen();
  await pressControls('Close without importing');
  expect(listPlayerNames(app)).toEqual(['Ann', 'Ben', 'Cy', 'Dee']);
});

test("Restore imports the file's text from the clipboard", async () => {
  const app = await renderSettings();
  app.services.clipboard.writeText(createBackupText(source));

  await pressControls('Restore', 'Paste from clipboard', 'Import 1 competition');

  expect(listPlayerNames(app)).toEqual(['Ann', 'Ben', 'Cy', 'Dee']);
});

test('a failed clipboard read says so', async () => {
  const { services } = await renderSettings();
  services.clipboard.readText.mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await pressControls('Restore', 'Paste from clipboard');

  expect(screen.getByText('Could not read the clipboard')).toBeOnTheScreen();
  expect(screen.queryByText(/file could not be read/)).not.toBeOnTheScreen();
  expectLoggedErrors('readClipboard');
});

describe('a competition that differs', () => {
  test.each([
    [['Close without importing'], ['Ann', 'Ben']],
    [
      ['Spring Cup: Replace', 'Import 1 competition', 'Cancel'],
      ['Ann', 'Ben'],
    ],
    [['Spring Cup: Replace', 'Import 1 competition', 'Replace'], ['Ann']],
    [
      ['Spring Cup: Keep both', 'Import 1 competition'],
      ['Ann', 'Ann', 'Ben'],
    ],
  ])('pressing %j leaves the players %j', async (controlNames, expected) => {
    const app = await renderWithConflict();
    await openFile(FILE_URL);

    await pressControls(...controlNames);

    expect(listPlayerNames(app)).toEqual(expected);
  });

  test('Replace leaves no screen open on the replaced competition', async () => {
    await renderWithConflict();
    await pressControls('Spring Cup', 'Participants', 'Ben');
    await openFile(FILE_URL);

    await pressControls('Spring Cup: Replace', 'Import 1 competition', 'Replace');

    expect(getControl('Spring Cup')).toHaveTextContent(/1 of 1 attending/);
  });

  test('Replace removes a pending Undo', async () => {
    await renderWithConflict();
    await pressControls('Spring Cup', 'Participants');
    await swipeRow('Ann');
    await openFile(FILE_URL);
    expect(getControl('Undo')).toBeOnTheScreen();

    await pressControls('Spring Cup: Replace', 'Import 1 competition', 'Replace');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('a file opened over a changed form', () => {
  const openFileOverForm = async () => {
    const app = await renderWithConflict();
    await pressControls('Spring Cup', 'Participants', 'Ben');
    await fillField('Name', 'Benjamin');
    await openFile(FILE_URL);
    return app;
  };

  test('is shown after Discard', async () => {
    await openFileOverForm();

    await pressControls('Discard');

    expect(screen.getByText('Differs from yours')).toBeOnTheScreen();
  });

  test('waits until the form is saved after Keep editing', async () => {
    const app = await openFileOverForm();

    await pressControls('Keep editing', 'Save');

    expect(listPlayerNames(app)).toEqual(['Ann', 'Benjamin']);
    expect(screen.getByText('Differs from yours')).toBeOnTheScreen();
  });
});

test.each([
  ['truncated', text => text.slice(0, -40), /cut short or damaged/],
  ['foreign', () => '{"name":"other"}', /not a Fairday backup/],
  ['newer', text => text.replace('"version":2', '"version":3'), /newer version of Fairday/],
  ['over 20 MB', text => text.padEnd(20000001), /over 20 MB/],
  [
    'invalid',
    text => text.replace('"capacity":6', '"capacity":60'),
    /not valid: competitions\[0]\.cars\[0]\.capacity/,
  ],
  [
    'inconsistent',
    text => text.replace('"capacity":6', '"capacity":1'),
    /Spring Cup in this file are inconsistent\.\sA car has more people than seats/,
  ],
])('a file that is %s gets a message that names the cause', async (_fault, editText, message) => {
  const app = await startWithFile(editText(createBackupText(source)));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listPlayerNames(app)).toEqual([]);
});

test('a file that cannot be read gets a message', async () => {
  await renderApp({ initialUrl: FILE_URL });

  expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
  expectLoggedErrors('readBackup');
});
