import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { getControl, pressControls, renderApp, restartApp } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { renderSettings } from '../../support/settingsActions';
import { parseBackup } from '../../support/wholeBackup';

const COMPETITIONS = [
  { name: 'Autumn Cup', date: '2026-10-03' },
  { name: 'Winter Cup', date: '2027-01-16' },
  { name: 'Spring Cup', date: '2027-05-15' },
  { name: 'Summer Cup', date: '2027-07-17' },
];

const seedCompetitions = async (detailsList, players) => {
  let database;
  for (const details of detailsList) {
    database = await seedCompetition({ database, details, players });
  }
  return database;
};

const listSharedNames = services => {
  const [{ base64 }] = services.sharing.shareFile.mock.lastCall;
  const { competitions } = parseBackup(Buffer.from(base64, 'base64').toString());
  return competitions.map(data => data.competition.name);
};

describe('Back up all data', () => {
  test('says first that the file contains contact details and private notes', async () => {
    const { services } = await renderSettings({ database: await seedCompetition() });

    await pressControls('Back up all data');

    expect(screen.getByText(/contact details and your private notes/)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  test('shares one .fairday.json file with every competition', async () => {
    const { services } = await renderSettings({ database: await seedCompetitions(COMPETITIONS) });

    await pressControls('Back up all data', 'Share file');

    expect(services.sharing.shareFile.mock.calls).toMatchObject([
      [
        {
          baseName: 'Backup_2027-04-01_100000.fairday',
          extension: 'json',
          mimeType: 'application/json',
        },
      ],
    ]);
    expect(listSharedNames(services)).toEqual([
      'Autumn Cup',
      'Winter Cup',
      'Spring Cup',
      'Summer Cup',
    ]);
  });

  test('says so when there is nothing to back up', async () => {
    await renderSettings();

    await pressControls('Back up all data');

    expect(screen.getByText('There is no competition to back up yet')).toBeOnTheScreen();
  });

  test('reports a share dialog that fails', async () => {
    const { services } = await renderSettings({ database: await seedCompetition() });
    services.sharing.shareFile.mockRejectedValueOnce(new Error('not_available'));

    await pressControls('Back up all data', 'Share file');

    expect(screen.getByText('Could not share the file')).toBeOnTheScreen();
    expect(getControl('Back up all data')).not.toHaveTextContent(/Last opened/);
    expectLoggedErrors('shareBackup');
  });

  test('has its date in Settings, also after a restart', async () => {
    await renderSettings({ database: await seedCompetition() });
    await pressControls('Back up all data', 'Share file');

    await restartApp();
    await pressControls('Settings');

    expect(getControl('Back up all data')).toHaveTextContent(
      /Last opened for sharing on Thu 1 Apr 2027/,
    );
  });
});

describe('with more than 20 MB of data', () => {
  let database;

  beforeAll(async () => {
    const players = createPlayerNames(500).map(name => ({ name, note: '𠮷'.repeat(2000) }));
    database = await seedCompetitions(
      [...COMPETITIONS, { name: 'May Medal' }, { name: 'Final', date: '2027-12-04' }],
      players,
    );
  });

  test('the organiser selects the competitions to back up', async () => {
    const { services } = await renderSettings({ database });

    await pressControls('Back up all data', 'Share file', 'Winter Cup', 'Share 1 competition');

    expect(listSharedNames(services)).toEqual(['Winter Cup']);
  });

  test('no competition is read once the limit is reached', async () => {
    const executeSql = jest.fn(database.connection.executeSql);
    await renderSettings({ database: { connection: { executeSql } } });

    await pressControls('Back up all data', 'Share file');

    const reads = executeSql.mock.calls.filter(([sql]) =>
      sql.startsWith('SELECT * FROM participants'),
    );
    expect(reads).toHaveLength(5);
  });

  test('a selection over the limit is not shared', async () => {
    const { services } = await renderSettings({ database });

    await pressControls('Back up all data', 'Share file', 'Select all', 'Share 6 competitions');

    expect(
      screen.getByText('The file would be over 20 MB. Select fewer competitions.'),
    ).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('Hand over', () => {
  const renderHandover = async () => {
    const app = await renderApp({ database: await seedCompetitions(COMPETITIONS) });
    await pressControls('Menu for Spring Cup', 'Hand over');
    return app;
  };

  test('says that the file contains contact details and private notes', async () => {
    await renderHandover();

    expect(screen.getByText(/contact details and your private notes/)).toBeOnTheScreen();
  });

  test('names the file after the competition and the day', async () => {
    const { services } = await renderHandover();

    await pressControls('Share 1 competition');

    expect(services.sharing.shareFile.mock.lastCall).toMatchObject([
      { baseName: 'Handover_Spring_Cup_2027-04-01_100000.fairday', extension: 'json' },
    ]);
  });

  test('does not count as a backup', async () => {
    await renderHandover();

    await pressControls('Share 1 competition', 'Back', 'Settings');

    expect(getControl('Back up all data')).not.toHaveTextContent(/Last opened/);
  });

  test.each([
    [['Share 1 competition'], ['Spring Cup']],
    [
      ['Autumn Cup', 'Share 2 competitions'],
      ['Spring Cup', 'Autumn Cup'],
    ],
    [
      ['Select all', 'Share 3 competitions'],
      ['Spring Cup', 'Winter Cup', 'Autumn Cup'],
    ],
    [
      ['Select all', 'Autumn Cup', 'Share 2 competitions'],
      ['Spring Cup', 'Winter Cup'],
    ],
  ])('pressing %j shares %j', async (controlNames, expected) => {
    const { services } = await renderHandover();

    await pressControls(...controlNames);

    expect(listSharedNames(services)).toEqual(expected);
  });
});
