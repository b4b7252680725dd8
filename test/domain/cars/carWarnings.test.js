import { listCarWarnings } from '../../../src/domain/cars/carWarnings';
import { seedCompetition } from '../../support/seedCompetition';

const PICKUP = { name: 'Ben', needsPickup: true };

const listTypes = seed => listCarWarnings(seed.getData()).map(warning => warning.type);

test.each([
  [
    'a car with a passenger and no driver',
    { players: ['Ann'], cars: [{ passengers: ['Ann'] }] },
    ['driverlessCar', 'missingSeats'],
  ],
  ['an empty car', { cars: [{}] }, []],
  ['a pickup before any car exists', { players: [PICKUP] }, []],
  [
    'an unseated pickup and a free seat',
    { players: ['Ann', PICKUP], cars: [{ driver: 'Ann' }] },
    ['unseatedPickups'],
  ],
  [
    'an unseated player and no free seat',
    { players: ['Ann', 'Ben'], cars: [{ driver: 'Ann', capacity: 1 }] },
    ['missingSeats'],
  ],
  [
    'a departure after the meeting time',
    { details: { meetTime: '07:30' }, cars: [{ departTime: '07:31' }] },
    ['lateDeparture'],
  ],
])('the warnings for %s', async (_description, seedOptions, expected) => {
  expect(listTypes(await seedCompetition(seedOptions))).toEqual(expected);
});
