import { screen } from '@testing-library/react-native';
import { pressControls, renderHub } from '../support/renderApp';

test('check 6: a player who declines leaves their group and car, and a toast names both', async () => {
  const app = await renderHub({
    players: ['Ann', 'Ben'],
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ann', passengers: ['Ben'] }],
  });

  await pressControls('Participants', 'Ben: Declined');

  expect(screen.getByText('Ben was removed from Group 1 and Car 1')).toBeOnTheScreen();
  expect(app.getGroupNames()).toEqual([['Ann']]);
  expect(app.getCarNames()).toEqual([{ driver: 'Ann', passengers: [] }]);
});
