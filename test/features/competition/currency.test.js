import { screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  pressControls,
  renderApp,
  renderHub,
  renderTileScreen,
} from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const POUND_SEED = { details: { currency: 'GBP', feeAmount: 6250 } };

test('a new competition starts with the currency of the one created last', async () => {
  await renderApp({ database: await seedCompetition(POUND_SEED) });

  await pressControls('New competition');

  expect(getControl('Currency')).toHaveAccessibilityValue({ text: 'Pound sterling' });
});

test('too many decimals are refused under the fee', async () => {
  await renderTileScreen('Edit details', POUND_SEED);

  await fillField('Fee per person (£)', '62.505');
  await pressControls('Save');

  expect(
    screen.getByText('Enter an amount from 0 to 999,999.99, with at most 2 decimals'),
  ).toBeOnTheScreen();
});

test("another currency's sign is named as the fault", async () => {
  await renderTileScreen('Edit details');

  await fillField('Fee per person (yen)', '２００元');
  await pressControls('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This competition’s currency is JPY');
});

test('the error under the fee ends when a currency with decimals is chosen', async () => {
  await renderTileScreen('Edit details');
  await fillField('Fee per person (yen)', '62.50');
  await pressControls('Save');

  await pressControls('Currency', 'Pound sterling');

  expect(screen.queryAllByRole('alert')).toHaveLength(0);
});

describe('choosing pounds for a fee of 85 yen', () => {
  beforeEach(async () => {
    await renderTileScreen('Edit details', { details: { feeAmount: 85 } });
    await pressControls('Currency', 'Pound sterling');
  });

  test('says that amounts are not converted', () => {
    expect(screen.getByText(/^Amounts are not converted/)).toBeOnTheScreen();
  });

  test('saves a fee of £85', async () => {
    await pressControls('Save');

    expect(screen.getByText('£85')).toBeOnTheScreen();
  });
});

test('Duplicate offers no balance for another currency', async () => {
  const { write } = await renderHub();
  write('setBroughtForward', { values: { broughtForwardAmount: 800 } });
  await pressControls('Menu', 'Duplicate');
  expect(getControl(/¥800/)).toBeOnTheScreen();

  await pressControls('Currency', 'Euro');

  expect(screen.queryByText(/¥800/)).toBeNull();
});
