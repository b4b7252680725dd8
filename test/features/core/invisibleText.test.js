import { screen } from '@testing-library/react-native';
import { participantSchema } from '../../../src/domain/records/participant';
import { createBackupText } from '../../support/backupFixtures';
import { fillField, pressControls, renderTileScreen } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { parseBackup } from '../../support/wholeBackup';

const castTypedName = name =>
  participantSchema.fields.name.cast(name, { context: {}, assert: false });

test.each(['\u200b', '\u200d\ufe0f', ' \u2060 \u00ad', '\u3164', '\u2800', '\u202e\u0007'])(
  'invisible text typed in a form is empty: case %#',
  text => {
    expect(castTypedName(text)).toBeNull();
  },
);

test.each(['🏌️‍♀️', '葛\u{E0100}西'])('the invisible characters within %s stay', name => {
  expect(castTypedName(name)).toBe(name);
});

test('a form refuses an invisible name as missing', async () => {
  await renderTileScreen('Edit details');
  await fillField('Name', '\u200b');

  await pressControls('Save');

  expect(screen.getByText('This is required')).toBeOnTheScreen();
});

test('a backup with an invisible name that was already stored opens whole', async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  database.connection.executeSql('UPDATE participants SET name = ?', ['\u200b']);
  database.write('saveSentSnapshot');

  expect(parseBackup(createBackupText(database)).competitions).toEqual([database.getData()]);
});
