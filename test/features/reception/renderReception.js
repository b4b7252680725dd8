import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../../support/renderApp';
import { seedAccounts } from '../../support/seedAccounts';

export const renderReception = async (seed, options) => {
  const app = await renderApp({ ...options, database: await seedAccounts(seed) });
  await pressControls('Spring Cup', 'Check-in');
  return app;
};

export const listNames = () =>
  screen
    .queryAllByRole('checkbox', { name: /: Arrived$/ })
    .map(checkbox => checkbox.props.accessibilityLabel.split(':')[0]);
