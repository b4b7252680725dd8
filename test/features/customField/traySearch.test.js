import { screen } from '@testing-library/react-native';
import { fillField, pressControls, renderTileScreen } from '../../support/renderApp';
import { createPlayerNames } from '../../support/seedCompetition';

test("the tray's search finds a custom value", async () => {
  const players = [...createPlayerNames(12), { name: 'Zed', customEntries: [['Team', 'Blue']] }];
  await renderTileScreen('Groups', { players, groups: [[]] });

  await pressControls('Find a player');
  await fillField('Search', 'blue');

  expect(screen.getByText('Zed')).toBeOnTheScreen();
});
