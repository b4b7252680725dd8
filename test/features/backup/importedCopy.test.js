import { fireEvent, screen } from '@testing-library/react-native';
import { createBackupText, importBackupText } from '../../support/backupFixtures';
import { getControl, pressControls, renderApp, runAction } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const FILE_URL = 'file:///next.fairday.json';

/** The original has Ann and Ben, and its kept copy has Ann. */
const seedKeptCopy = async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  const text = createBackupText(database);
  database.write('addParticipants', { valuesList: [{ name: 'Ben' }] });
  importBackupText(database, text, { [database.competitionId]: 'keepBoth' });
  return database;
};

const listCards = () => screen.getAllByRole('button', { name: 'Spring Cup' });

test('the competition list tells a kept copy from its original', async () => {
  await renderApp({ database: await seedKeptCopy() });

  const [original, copy] = listCards();
  expect(original).not.toHaveTextContent(/Imported copy/);
  expect(copy).toHaveTextContent(/1 of 1 attending.*Imported copy/);
});

test.each([
  ['the original', 0, /^Sat 15 May 2027\s+Its participants/],
  ['the copy', 1, /^Sat 15 May 2027 · Imported copy\s+Its participants/],
])('the Delete dialog identifies %s', async (_description, cardIndex, expectedMessage) => {
  await renderApp({ database: await seedKeptCopy() });
  await runAction(() => fireEvent.press(listCards()[cardIndex]));

  await pressControls('Menu', 'Delete');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Hand over labels a kept copy among the earlier competitions', async () => {
  await renderApp({ database: await seedKeptCopy() });
  await runAction(() => fireEvent.press(listCards()[0]));

  await pressControls('Menu', 'Hand over');

  expect(screen.getByRole('checkbox', { name: 'Spring Cup' })).toHaveTextContent(/Imported copy/);
});

describe('after the original is deleted, its next file', () => {
  beforeEach(async () => {
    const database = await seedKeptCopy();
    // The sender's phone does not have the kept copy, which is listed last.
    const files = { [FILE_URL]: createBackupText(database, file => file.competitions.pop()) };
    database.write('deleteCompetition');
    await renderApp({ database, files, initialUrl: FILE_URL });
  });

  test('differs from the kept copy', () => {
    expect(screen.getByText('Differs from yours')).toBeOnTheScreen();
  });

  test('replaces the kept copy with Replace', async () => {
    await pressControls('Spring Cup: Replace', 'Import 1 competition', 'Replace');

    expect(getControl('Spring Cup')).toHaveTextContent(/1 of 2 attending/);
  });

  test('is the one labelled as a copy after Keep both', async () => {
    await pressControls('Spring Cup: Keep both', 'Import 1 competition');

    const [ownVersion, copy] = listCards();
    expect(ownVersion).not.toHaveTextContent(/Imported copy/);
    expect(copy).toHaveTextContent(/1 of 2 attending.*Imported copy/);
  });
});
