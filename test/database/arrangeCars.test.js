import fc from 'fast-check';
import { countMissingSeats } from '../../src/domain/cars/carSeats';
import { buildCarViews, listOccupants, listUnseatedPlayers } from '../../src/domain/cars/carViews';
import { seedCompetition } from '../support/seedCompetition';

describe('the order of preference', () => {
  const arrangePassengers = async seed => {
    const { write, getCarNames } = await seedCompetition(seed);
    write('arrangeCars');
    return getCarNames().map(car => car.passengers);
  };

  test("the last seat goes to a player who needs a pickup, not to the driver's neighbour", async () => {
    const passengers = await arrangePassengers({
      players: [
        { name: 'Ann', pickupArea: 'North' },
        { name: 'Ben', pickupArea: 'North' },
        { name: 'Cho', pickupArea: 'South', needsPickup: true },
      ],
      cars: [{ driver: 'Ann', capacity: 2 }],
    });
    expect(passengers).toEqual([['Cho']]);
  });

  test.each([
    ['North Gate', 'north gate'],
    ['しながわ', 'ｼﾅｶﾞﾜ'],
  ])(
    'the same area, spelt %s and %s, outranks the same tee time',
    async (driverArea, pickupArea) => {
      const passengers = await arrangePassengers({
        players: ['Ann', { name: 'Ben', pickupArea: driverArea }, { name: 'Cho', pickupArea }],
        groups: [['Ann', 'Cho'], ['Ben']],
        cars: [{ driver: 'Ann' }, { driver: 'Ben' }],
      });
      expect(passengers).toEqual([[], ['Cho']]);
    },
  );

  test('without an area, the driver with the closest known tee time is chosen', async () => {
    const passengers = await arrangePassengers({
      players: ['Ann', 'Ben', 'Cho', 'Dan'],
      groups: [['Ben'], [], ['Dan'], ['Cho']],
      cars: [{ driver: 'Ann' }, { driver: 'Ben' }, { driver: 'Cho' }],
    });
    expect(passengers).toEqual([[], [], ['Dan']]);
  });
});

test('missing seats include the passengers of a driverless car, and ignore its free seats', async () => {
  const { getData } = await seedCompetition({
    players: ['Ann', 'Ben', 'Cho', 'Dan'],
    cars: [
      { driver: 'Ann', capacity: 2 },
      { passengers: ['Ben', 'Cho'], capacity: 9 },
    ],
  });
  expect(countMissingSeats(getData())).toBe(2);
});

describe('for any competition', () => {
  const playerArbitrary = fc.record({
    attendance: fc.constantFrom('attending', 'attending', 'attending', 'undecided', 'declined'),
    needsPickup: fc.boolean(),
    pickupArea: fc.constantFrom(null, 'North', 'South', 'East'),
    travelsIndependently: fc.constantFrom(false, false, false, true),
  });
  const carArbitrary = fc.record({
    capacity: fc.integer({ min: 1, max: 9 }),
    hasDriver: fc.constantFrom(true, true, false),
    passengerCount: fc.nat(2),
  });

  const createSeed = (playerValues, carValues) => {
    const players = playerValues.map((values, index) => ({ ...values, name: `Player ${index}` }));
    const names = players
      .filter(player => player.attendance === 'attending')
      .map(({ name }) => name);
    const cars = carValues.map(({ capacity, hasDriver, passengerCount }) => ({
      capacity,
      driver: hasDriver ? names.pop() : undefined,
      passengers: names.splice(0, Math.min(passengerCount, capacity - 1)),
    }));
    return { players, cars };
  };

  /** Calls `checkOutcome` with the competition data `before` and `after`, and the `result`. */
  const assertProperty = checkOutcome =>
    fc.assert(
      fc.asyncProperty(
        fc.array(playerArbitrary, { maxLength: 60, size: 'max' }),
        fc.array(carArbitrary, { maxLength: 8 }),
        async (players, cars) => {
          const { write, getData, connection } = await seedCompetition(createSeed(players, cars));
          write('autoFillGroups');
          const before = getData();
          const result = write('arrangeCars');
          checkOutcome({ before, after: getData(), result });
          connection.close();
        },
      ),
      { seed: 1, numRuns: 50 },
    );

  test('everyone who needs a seat is in exactly one car or in the tray, and nobody else is', () =>
    assertProperty(({ before, after }) => {
      const listNames = data =>
        [...buildCarViews(data).flatMap(listOccupants), ...listUnseatedPlayers(data)]
          .map(({ name }) => name)
          .sort();
      expect(listNames(after)).toEqual(listNames(before));
    }));

  test('no car exceeds its capacity', () =>
    assertProperty(({ after }) => {
      expect(buildCarViews(after).filter(car => car.passengers.length >= car.capacity)).toEqual([]);
    }));

  test('nobody who has a seat is moved', () =>
    assertProperty(({ before, after }) => {
      expect(after.carPassengers).toEqual(expect.arrayContaining(before.carPassengers));
    }));

  test('nobody is seated in a driverless car', () =>
    assertProperty(({ before, after }) => {
      const listDriverlessCars = data => buildCarViews(data).filter(car => car.driver === null);
      expect(listDriverlessCars(after)).toEqual(listDriverlessCars(before));
    }));

  test('nobody is left without a seat while a driver has a free one', () =>
    assertProperty(({ after }) => {
      const openCars = buildCarViews(after).filter(car => car.driver && car.freeSeatCount > 0);
      expect(Math.min(openCars.length, listUnseatedPlayers(after).length)).toBe(0);
    }));

  test('the seats go to those who need a pickup first', () =>
    assertProperty(({ before, after, result }) => {
      const countWaiting = data =>
        listUnseatedPlayers(data).filter(player => player.needsPickup).length;
      expect(countWaiting(after)).toBe(Math.max(countWaiting(before) - result.seatedCount, 0));
    }));

  test('the reported shortage is the one that remains', () =>
    assertProperty(({ after, result }) => {
      expect(result.missingSeatCount).toBe(countMissingSeats(after));
    }));
});
