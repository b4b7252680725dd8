import { screen } from '@testing-library/react-native';
import { pressControls, renderHub } from '../../support/renderApp';

const replaceWithCat = async name => {
  await renderHub({
    players: ['Ann', 'Ben', { name: 'Cat', attendance: 'undecided' }],
    groups: [['Ann', 'Ben']],
    cars: [{ driver: 'Ben', passengers: ['Ann'] }],
  });
  await pressControls('Participants', `Menu for ${name}`, 'Replace with…', 'Cat');
};

test('replacing a passenger names the group and the car taken over', async () => {
  await replaceWithCat('Ann');
  expect(screen.getByText('Cat replaces Ann · Group 1 · Car 1')).toBeOnTheScreen();
});

test('replacing a driver says that the car is left without one', async () => {
  await replaceWithCat('Ben');
  expect(screen.getByText('Cat replaces Ben · Group 1\nCar 1 has no driver')).toBeOnTheScreen();
});
