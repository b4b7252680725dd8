import { screen } from '@testing-library/react-native';
import { COLLECTIONS } from '../../../src/domain/records/tables';
import { describeDifferences } from '../../../src/features/backup/versionTexts';
import { createBackupText } from '../../support/backupFixtures';
import { pressControls, renderApp } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const FILE_URL = 'file:///older.fairday.json';

/** Opens a backup from before `editDatabase(database)`. */
const openOlderFile = async editDatabase => {
  const database = await seedCompetition({
    players: ['Ann', 'Ben', 'Cy'],
    groups: [['Ben', 'Cy']],
  });
  const files = { [FILE_URL]: createBackupText(database) };
  editDatabase(database);
  await renderApp({ database, files, initialUrl: FILE_URL });
};

const reuseForSummer = ({ updateDetails, write }) => {
  updateDetails({ name: 'Summer Cup', date: '2027-07-17' });
  write('addParticipants', { valuesList: [{ name: 'Dee' }] });
};

test("the preview names the phone's renamed version", async () => {
  await openOlderFile(reuseForSummer);

  expect(screen.getByText('Summer Cup')).toBeOnTheScreen();
  expect(screen.getByText('Sat 17 Jul 2027\n4 participants · 1 group')).toBeOnTheScreen();
});

test('Replace asks with both versions and what differs', async () => {
  await openOlderFile(reuseForSummer);

  await pressControls('Spring Cup: Replace', 'Import 1 competition');

  const paragraphs = screen.getByText(/^Deletes:/).props.children.split('\n\n');
  expect(paragraphs.slice(0, 3)).toEqual([
    'Deletes: Summer Cup\nSat 17 Jul 2027\n4 participants · 1 group',
    'Imports: Spring Cup\nSat 15 May 2027\n3 participants · 1 group',
    'What differs: Name, Date, Participants',
  ]);
});

test('a deleted participant without a group does not make the groups differ', async () => {
  await openOlderFile(({ write, getId }) => write('deleteParticipant', { id: getId('Ann') }));

  expect(screen.getByText('What differs: Participants')).toBeOnTheScreen();
});

test('every collection has a label other than "Other details"', () => {
  const locale = { t: (key, parameters) => parameters?.labels ?? key, formatList: String };

  expect(describeDifferences(locale, { fields: [], collections: COLLECTIONS })).not.toMatch(
    /differences\.other/,
  );
});
