import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressControls, renderHub } from '../../support/renderApp';

const openOccupiedCarForm = async () => {
  const app = await renderHub({
    players: ['Ann', 'Ben', 'Cho', 'Dan'],
    cars: [{ driver: 'Ann', passengers: ['Ben', 'Cho'] }, { driver: 'Dan' }],
  });
  await pressControls('Cars', 'Menu for Car 1', 'Edit car');
  return app;
};

test('a new car shows its driver, capacity, departure and pickup note', async () => {
  await renderHub({ players: ['Ann'] });
  await pressControls('Cars', 'Add car', 'Driver', 'Ann');
  await fillField('Capacity', '５');
  await fillField('Departure place', 'North station');
  await pickDateTime('Departure time', '06:15');
  await fillField('Pickup note', 'East exit');

  await pressControls('Save');

  expect(screen.getByTestId('card:Car 1')).toHaveTextContent(
    /1 of 5 seats.*06:15 · North station.*East exit.*Ann.*Driver/,
  );
});

test("a name replaces the car's number", async () => {
  await openOccupiedCarForm();
  await fillField('Car name', 'Blue van');
  await pressControls('Save');
  expect(screen.getByTestId('card:Blue van')).toBeOnTheScreen();
});

test.each([
  ['2', 'The driver and passengers need at least 3 seats'],
  ['0', 'Enter a whole number from 1 to 9'],
  ['10', 'Enter a whole number from 1 to 9'],
  ['', 'This is required'],
])('capacity "%s" is refused inline', async (capacity, expected) => {
  await openOccupiedCarForm();
  await fillField('Capacity', capacity);
  await pressControls('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('a passenger who is chosen as the driver needs no second seat', async () => {
  const { getCarNames } = await openOccupiedCarForm();
  await fillField('Capacity', '2');
  await pressControls('Driver', 'Ben', 'Save');
  expect(getCarNames()[0]).toEqual({ driver: 'Ben', passengers: ['Cho'] });
});

test('the driver of another car is not offered', async () => {
  await openOccupiedCarForm();
  await pressControls('Driver');
  const names = screen.getAllByText(/^(Ann|Ben|Cho|Dan)$/).map(text => text.props.children);
  expect(names).toEqual(['Ann', 'Ben', 'Cho']);
});
