import { screen, within } from '@testing-library/react-native';
import { getControl, pressControls, renderHub } from '../../support/renderApp';

const INITIAL_CARS = [
  { driver: 'Ann', passengers: ['Ben'] },
  { driver: 'Cho', passengers: [] },
];

const renderCars = async seed => {
  const app = await renderHub({
    players: [
      'Ann',
      'Ben',
      'Cho',
      'Dan',
      { name: 'Eve', needsPickup: true },
      { name: 'Fay', travelsIndependently: true },
      { name: 'Gus', attendance: 'undecided' },
    ],
    cars: INITIAL_CARS,
    ...seed,
  });
  await pressControls('Cars');
  return app;
};

describe('the tray', () => {
  test('lists attending players who need a seat, those who need a pickup first', async () => {
    await renderCars();
    const names = within(screen.getByTestId('tray')).getAllByText(/^\w{3}$/);
    expect(names.map(text => text.props.children)).toEqual(['Eve', 'Dan']);
  });

  test('marks a player who needs a pickup', async () => {
    await renderCars();
    expect(getControl('Eve')).toHaveTextContent(/Needs pickup/);
  });
});

test.each([
  { controls: ['Dan', 'Car 2'], expected: [['Ben'], ['Dan']] },
  { controls: ['Ben', 'Move to…', 'Car 2'], expected: [[], ['Ben']] },
  { controls: ['Ben', 'Remove from car'], expected: [[], []] },
])('tapping $controls changes the passengers', async ({ controls, expected }) => {
  const { getCarNames } = await renderCars();
  await pressControls(...controls);
  expect(getCarNames().map(car => car.passengers)).toEqual(expected);
});

test('an empty seat takes the chosen player', async () => {
  const { getCarNames } = await renderCars({ cars: [{ driver: 'Ann', capacity: 2 }] });
  await pressControls('Add a passenger to Car 1', 'Dan');
  expect(getCarNames()).toEqual([{ driver: 'Ann', passengers: ['Dan'] }]);
});

test('deleting a car returns its driver and passengers to the tray', async () => {
  await renderCars();
  await pressControls('Menu for Car 1', 'Delete car');
  expect(screen.getByText('No ride (4)')).toBeOnTheScreen();
});

test.each([
  { controls: ['Menu for Car 1', 'Delete car'] },
  { controls: ['Arrange cars', 'Not now'] },
  { controls: ['Ben', 'Make driver'] },
  { controls: ['Cho', 'Change driver', 'Ben'] },
  { controls: ['Ann', 'Remove from car'] },
])('Undo reverts $controls', async ({ controls }) => {
  const { getCarNames } = await renderCars();
  await pressControls(...controls, 'Undo');
  expect(getCarNames()).toEqual(INITIAL_CARS);
});

test.each([
  { car: { capacity: 2 }, expected: 'Seated 1 person' },
  { car: { capacity: 4, passengers: ['Eve'] }, expected: 'Seated 2 people' },
  { car: { capacity: 1 }, expected: '1 more seat needed' },
  { car: { capacity: 2, passengers: ['Eve'] }, expected: 'No car with a driver has a free seat' },
  {
    car: { capacity: 5, passengers: ['Ben', 'Cho', 'Dan', 'Eve'] },
    expected: 'Nobody is in the “No ride” list',
  },
])('Arrange cars reports "$expected"', async ({ car, expected }) => {
  await renderCars({ cars: [{ driver: 'Ann', ...car }] });
  await pressControls('Arrange cars');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Not now', ['Eve']],
  ['Seat the rest', ['Eve', 'Ben', 'Cho']],
])('Arrange cars seats the pickup, and after "%s" the car has %j', async (answer, expected) => {
  const { getCarNames } = await renderCars({ cars: [{ driver: 'Ann' }] });

  await pressControls('Arrange cars', answer);

  expect(getCarNames()[0].passengers).toEqual(expected);
});

test("Share in a car's menu shares that car alone", async () => {
  const { services } = await renderCars();
  await pressControls('Menu for Car 1', 'Share');
  const [{ text }] = services.sharing.shareText.mock.calls[0];
  expect(text.match(/Ann|Ben|Cho/g)).toEqual(['Ann', 'Ben']);
});
