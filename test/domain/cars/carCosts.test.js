import { calculateCostShare } from '../../../src/domain/cars/carCosts';

const CAR = {
  fuelAmount: null,
  tollAmount: null,
  isDriverSharingCosts: false,
  passengers: [{}, {}, {}],
};

test.each([
  ['JPY', { fuelAmount: 3000, tollAmount: 4300 }, 2500],
  ['JPY', { fuelAmount: 3000, tollAmount: 4300, isDriverSharingCosts: true }, 1900],
  ['JPY', { tollAmount: 6000 }, 2000],
  ['KRW', { fuelAmount: 50000 }, 17000],
  ['GBP', { fuelAmount: 2550 }, 900],
  ['JPY', {}, null],
  ['JPY', { fuelAmount: 3000, passengers: [] }, null],
])('the share in %s for %j is %s', (currency, values, expected) => {
  expect(calculateCostShare({ ...CAR, ...values }, currency)).toBe(expected);
});
