import { screen } from '@testing-library/react-native';
import { pressControls, renderTileScreen } from '../../support/renderApp';

const getTiles = () => screen.getByTestId('tiles', { includeHiddenElements: true });

beforeEach(async () => {
  await renderTileScreen('Groups', { players: ['Ann'], groups: [['Ann']] });
  await pressControls('Add group');
});

test('a write does not update the hub while another screen covers it', () => {
  expect(getTiles()).toHaveTextContent(/1 group/);
});

test('the hub shows that write when it is focused again', async () => {
  await pressControls('Back');

  expect(getTiles()).toHaveTextContent(/2 groups/);
});
