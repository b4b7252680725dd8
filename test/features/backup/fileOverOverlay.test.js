import { screen } from '@testing-library/react-native';
import { expectLoggedErrors } from '../../support/loggedErrors';
import { fillField, openFile, pressControls, renderHub } from '../../support/renderApp';

const FILE_URL = 'file:///backup.fairday.json';

test('an opened file closes the menu of the screen that it replaces', async () => {
  await renderHub();
  await pressControls('Menu');

  await openFile(FILE_URL);

  expect(screen.queryByText('Hand over')).not.toBeOnTheScreen();
  expectLoggedErrors('readBackup');
});

test('a form can still be saved after an opened file interrupts its question', async () => {
  const { getData } = await renderHub({ groups: [[], []] });
  await pressControls('Edit details');
  await fillField('Tee interval (minutes)', '10');
  await pressControls('Save');

  await openFile(FILE_URL);
  await pressControls('Keep editing', 'Save changes');

  expect(getData().competition.teeIntervalMin).toBe(10);
  expectLoggedErrors('readBackup');
});
