import { screen } from '@testing-library/react-native';
import { pressControls, renderHub } from '../../support/renderApp';

const SEED = {
  players: ['Ann', 'Ben', 'Cat', { name: 'Dan', needsPickup: true }],
  cars: [{ driver: 'Ann', capacity: 2 }],
};

test('a player in the tray can be marked as travelling independently', async () => {
  await renderHub(SEED);
  await pressControls('Cars', 'Ben', 'Travels independently');
  expect(screen.getByText('No ride (2)')).toBeOnTheScreen();
});

test('"The rest travel independently" leaves only those who need a pickup in the tray', async () => {
  await renderHub(SEED);
  await pressControls('Cars', 'Menu', 'The rest travel independently');
  expect(screen.getByTestId('tray')).toHaveTextContent(/No ride \(1\).*Dan/);
});

test('the warning about missing seats offers it as a repair', async () => {
  await renderHub(SEED);
  await pressControls('The cars are 2 seats short', 'The rest travel independently');
  expect(screen.queryByText(/seats? short/)).toBeNull();
});
