import { screen } from '@testing-library/react-native';
import { pressControls, renderHub, renderTileScreen } from '../../support/renderApp';

const SEED = {
  players: ['Ben', { name: 'Ann', phone: '090-1' }, { name: 'Ann', phone: '090-2' }],
  groups: [['Ben']],
  cars: [{ driver: 'Ben' }],
};

test.each(
  [
    ['Participants'],
    ['Groups'],
    ['Groups', 'Ben', 'Swap with…'],
    ['Groups', 'Ben', 'Replace with…'],
    ['Cars'],
    ['Cars', 'Add car', 'Driver'],
    ['Check-in'],
  ].map(controlNames => ({ controlNames })),
)('namesakes are told apart under $controlNames', async ({ controlNames }) => {
  await renderHub(SEED);

  await pressControls(...controlNames);

  expect(screen.getAllByText(/090-[12]/)).toHaveLength(2);
});

test('namesakes without a differing detail show their position in the list', async () => {
  await renderTileScreen('Participants', { players: ['Ann', 'Ben', 'Ann'] });

  expect(screen.getAllByText(/^#/).map(text => text.props.children)).toEqual(['#1', '#3']);
});
