import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { createBackupText } from '../../support/backupFixtures';
import { getControl, openFile, pressControls } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { renderSettings } from '../../support/settingsActions';

const COMPETITION_COUNT = 4;

const renderClubSettings = async options => {
  let database;
  for (const number of range(COMPETITION_COUNT)) {
    database = await seedCompetition({ database, details: { name: `Medal ${number}` } });
  }
  return renderSettings({ database, ...options });
};

/** Presses the control `name`, and runs only the first step of the work that it starts. */
const runFirstStep = async name => {
  await act(async () => {
    fireEvent.press(getControl(name));
  });

  while (screen.queryByRole('button', { name: 'Cancel' }) === null) {
    await act(async () => jest.advanceTimersToNextTimer());
  }
};

const startCheck = async app => {
  app.services.clipboard.writeText(createBackupText(app));
  await pressControls('Restore');
  await runFirstStep('Paste from clipboard');
};

describe('creating a backup', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderClubSettings());
    await pressControls('Back up all data');
    await runFirstStep('Share file');
  });

  test('shows the fraction that is done', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  test('shares nothing after Cancel', async () => {
    await pressControls('Cancel');

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(getControl('Back up all data')).not.toHaveTextContent(/Last opened/);
  });
});

test('Cancel while a backup is checked returns to Restore', async () => {
  await startCheck(await renderClubSettings());

  await pressControls('Cancel');

  expect(getControl('Paste from clipboard')).toBeOnTheScreen();
});

test('a file opened while another backup is checked takes over', async () => {
  const url = 'file:///other.fairday.json';
  const files = { [url]: createBackupText(await seedCompetition()) };
  await startCheck(await renderClubSettings({ files }));

  await openFile(url);

  expect(getControl('Import 1 competition')).toBeOnTheScreen();
});
