import { screen } from '@testing-library/react-native';
import { renderPrizes } from '../support/renderLists';

test('check 7: prizes costing 3000, 2000 and blank total 5000', async () => {
  await renderPrizes([
    { rankLabel: 'Winner', costAmount: 3000 },
    { rankLabel: 'Runner-up', costAmount: 2000 },
    { rankLabel: 'Booby', costAmount: null },
  ]);
  expect(screen.getByText('¥5,000')).toBeOnTheScreen();
});
