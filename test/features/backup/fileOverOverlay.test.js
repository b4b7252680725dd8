import { screen } from '@testing-library/react-native';
import { fillField, pressControls, renderHub, runAction } from '../../support/renderApp';

const openFile = ({ subscribeToOpenedFiles }) => {
  const [onOpen] = subscribeToOpenedFiles.mock.lastCall;
  return runAction(() => onOpen('file:///backup.fairday.json'));
};

test('an opened file closes the menu of the screen that it replaces', async () => {
  const { services } = await renderHub();
  await pressControls('Menu');

  await openFile(services);

  expect(screen.queryByText('Hand over')).not.toBeOnTheScreen();
});

test('a form can still be saved after an opened file interrupts its question', async () => {
  const { services, getData } = await renderHub({ groups: [[], []] });
  await pressControls('Edit details');
  await fillField('Tee interval (minutes)', '10');
  await pressControls('Save');

  await openFile(services);
  await pressControls('Keep editing', 'Save', 'Keep times');

  expect(getData().competition.teeIntervalMin).toBe(10);
});
