import { act, fireEvent, screen } from '@testing-library/react-native';
import { dumpTables, seedFullCompetition } from '../../support/backupFixtures';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { fillField, getControl, pressControls, renderHub, swipeRow } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { renderSettings } from '../../support/settingsActions';

const deleteAllData = async () => {
  await pressControls('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControls('Delete');
};

const failStatement = (connection, failingSql) => {
  const { executeSql } = connection;
  connection.executeSql = (sql, parameters) => {
    if (sql === failingSql) {
      throw new Error('database or disk is full');
    }
    return executeSql(sql, parameters);
  };
};

test('Delete is disabled until the whole word is typed', async () => {
  await renderSettings();
  await pressControls('Delete all data');

  await fillField('Type DELETE to confirm', 'DELET');

  expect(getControl('Delete')).toBeDisabled();
});

test.each([
  ['en', 'Type DELETE to confirm', 'Delete '],
  ['en', 'Type DELETE to confirm', 'ｄｅｌｅｔｅ'],
  ['ja', '確認のため「削除」と入力', '削除'],
  ['zh', '请输入“删除”以确认', '删除'],
  ['zh', '请输入“删除”以确认', '刪除'],
])('in %s, the field %j accepts %j', async (language, label, text) => {
  await renderSettings({ settings: { language } });
  await pressControls(/^(Delete all data|全データを削除|删除全部数据)$/);

  await fillField(label, text);

  expect(getControl(/^(Delete|削除|删除)$/)).toBeEnabled();
});

test('every record is deleted', async () => {
  const database = await seedFullCompetition();
  await renderSettings({ database });

  await deleteAllData();

  expect(screen.getByText('No competitions yet')).toBeOnTheScreen();
  expect(Object.values(dumpTables(database)).flat()).toEqual([]);
});

test('a progress dialog appears before the deletion starts', async () => {
  const database = await seedCompetition();
  await renderSettings({ database });
  await pressControls('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');

  await act(async () => {
    fireEvent.press(getControl('Delete'));
  });

  expect(screen.getByText('Deleting…')).toBeOnTheScreen();
  expect(database.repository.listCompetitions()).toHaveLength(1);
});

test('no deleted text stays in the database file', async () => {
  const database = await seedFullCompetition();
  // Long notes spill onto overflow pages, and this many rows split the table's and indexes' pages.
  const players = createPlayerNames(144).map(name => ({ name, note: '私的なメモ'.repeat(400) }));
  await seedCompetition({ database, players });
  const texts = [
    'Spring Cup',
    'ann@example.com',
    'Nut allergy',
    'Player ',
    '私的なメモ',
    database.competitionId,
  ];
  const listTextsInFile = () => {
    const file = Buffer.from(database.connection.exportFile());
    return texts.filter(text => file.includes(text));
  };
  expect(listTextsInFile()).toEqual(texts);
  await renderSettings({ database });

  await deleteAllData();

  expect(listTextsInFile()).toEqual([]);
});

test('the language and icon stay', async () => {
  const settings = { language: 'en', iconVariant: 'dark' };
  const { services } = await renderSettings({ settings, iconVariant: 'dark' });

  await deleteAllData();

  expect(await services.settingsStorage.readSettings()).toEqual({
    language: 'en',
    iconVariant: 'dark',
  });
  expect(await services.appIcon.getVariant()).toBe('dark');
});

test('a pending Undo is removed', async () => {
  await renderHub({ players: ['Ann'] });
  await pressControls('Participants');
  await swipeRow('Ann');
  await pressControls('Back', 'Back', 'Settings');
  expect(getControl('Undo')).toBeOnTheScreen();

  await deleteAllData();

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a failed deletion keeps the data and says so', async () => {
  const database = await seedCompetition({ players: ['Ann'] });
  await renderSettings({ database });
  failStatement(database.connection, 'COMMIT');

  await deleteAllData();

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(database.getData().participants).toMatchObject([{ name: 'Ann' }]);
  expectLoggedErrors('deleteAllCompetitions');
});

test('a failed rewrite of the file is reported', async () => {
  const { connection } = await renderSettings();
  failStatement(connection, 'VACUUM');

  await deleteAllData();

  expect(screen.getByText(/^Deleted, but traces may remain/)).toBeOnTheScreen();
  expectLoggedErrors('compactDatabase');
});
