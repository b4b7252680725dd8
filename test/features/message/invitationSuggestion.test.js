import { screen } from '@testing-library/react-native';
import { pressControls, renderHub } from '../../support/renderApp';

test('while nobody attends, the summary leads to the invitation', async () => {
  await renderHub({ players: [{ name: 'Ann', attendance: 'undecided' }] });
  await pressControls('E-mail summary', 'Open the invitation');
  expect(screen.getByText('To everyone who has not declined (1)')).toBeOnTheScreen();
});
