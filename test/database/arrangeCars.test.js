import { difference } from 'es-toolkit/array';
import fc from 'fast-check';
import { buildCarViews, listOccupants } from '../../src/domain/cars/carViews';
import {
  countMissingSeats,
  listDriverlessPassengers,
  listPlayersNeedingSeat,
  listUnseatedPlayers,
} from '../../src/domain/cars/seatDemand';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';

const countMissingSeatsIn = data =>
  countMissingSeats(buildCarViews(data), listUnseatedPlayers(data));

const createPickups = (pickupArea, ...names) =>
  names.map(name => ({ name, pickupArea, needsPickup: true }));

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

  test('the last seat goes to a passenger of a driverless car', async () => {
    const passengers = await arrangePassengers({
      players: ['Ann', 'Ben', ...createPickups(null, 'Cho', 'Dan')],
      cars: [{ passengers: ['Cho', 'Dan'] }, { driver: 'Ann', capacity: 2 }],
    });

    expect(passengers).toEqual([['Dan'], ['Cho']]);
  });

  test.each([
    ['Shibuya', 'Yokohama', 'Shibuya', 'Yokohama'],
    ['渋谷', '横浜駅', '渋谷駅 東口', '横浜'],
    ['新横浜', '横浜', '新横浜駅', '横浜駅'],
  ])(
    'people from %s and %s join the cars from %s and %s',
    async (firstArea, secondArea, firstPlace, secondPlace) => {
      const passengers = await arrangePassengers({
        players: [
          'Ann',
          'Ben',
          ...createPickups(secondArea, 'Cho', 'Dan'),
          ...createPickups(firstArea, 'Eve', 'Fay'),
        ],
        cars: [
          { driver: 'Ann', departPlace: firstPlace },
          { driver: 'Ben', departPlace: secondPlace },
        ],
      });

      expect(passengers).toEqual([
        ['Eve', 'Fay'],
        ['Cho', 'Dan'],
      ]);
    },
  );

  test('a car that already stops in the area is chosen', async () => {
    const passengers = await arrangePassengers({
      players: ['Ann', 'Ben', ...createPickups('North', 'Cho', 'Dan')],
      cars: [{ driver: 'Ann' }, { driver: 'Ben', passengers: ['Cho'] }],
    });

    expect(passengers).toEqual([[], ['Cho', 'Dan']]);
  });

  test('people from an area that suits no car stay together', async () => {
    const passengers = await arrangePassengers({
      players: [
        'Ann',
        'Ben',
        ...createPickups('North', 'Cho', 'Dan'),
        ...createPickups('South', 'Eve', 'Fay'),
      ],
      cars: [{ driver: 'Ann' }, { driver: 'Ben' }],
    });

    expect(passengers).toEqual([
      ['Cho', 'Dan'],
      ['Eve', 'Fay'],
    ]);
  });

  test('without an area, the driver with the closest known tee time is chosen', async () => {
    const passengers = await arrangePassengers({
      players: ['Ann', 'Ben', 'Cho', 'Dan'],
      groups: [['Ben'], [], ['Dan'], ['Cho']],
      cars: [{ driver: 'Ann' }, { driver: 'Ben' }, { driver: 'Cho' }],
    });
    expect(passengers).toEqual([[], [], ['Dan']]);
  });
});

describe('with 27 attending, 5 pickups and 6 seats', () => {
  const seedPickups = () =>
    seedCompetition({
      players: [
        ...createPlayerNames(22),
        ...createPickups(null, 'Ann', 'Ben', 'Cho', 'Dan', 'Eve'),
      ],
      cars: [{ driver: 'Player 1' }, { driver: 'Player 2' }],
    });

  test('only the pickups are seated', async () => {
    const { write, getCarNames } = await seedPickups();

    write('arrangeCars');

    expect(getCarNames().flatMap(car => car.passengers)).toEqual([
      'Ann',
      'Ben',
      'Cho',
      'Dan',
      'Eve',
    ]);
  });

  test('a second run seats one of the rest, and reports no shortage', async () => {
    const { write } = await seedPickups();
    write('arrangeCars');

    expect(write('arrangeCars')).toEqual({ seatedCount: 1, missingSeatCount: 0, freeSeatCount: 0 });
  });
});

test('missing seats include the passengers of a driverless car, and ignore its free seats', async () => {
  const { getData } = await seedCompetition({
    players: ['Ann', 'Ben', 'Cho', 'Dan'],
    cars: [
      { driver: 'Ann', capacity: 1 },
      { passengers: ['Ben', 'Cho'], capacity: 9 },
    ],
  });
  expect(countMissingSeatsIn(getData())).toBe(2);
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

  test('nobody who has a seat with a driver is moved', () =>
    assertProperty(({ before, after }) => {
      const drivenCarIds = before.cars.filter(car => car.driverParticipantId).map(car => car.id);
      const seats = before.carPassengers.filter(seat => drivenCarIds.includes(seat.carId));
      expect(after.carPassengers).toEqual(expect.arrayContaining(seats));
    }));

  test('nobody is seated in a driverless car', () =>
    assertProperty(({ before, after }) => {
      const listIds = data => listDriverlessPassengers(buildCarViews(data)).map(({ id }) => id);
      expect(difference(listIds(after), listIds(before))).toEqual([]);
    }));

  test('nobody still needs a seat while a driver has a free one', () =>
    assertProperty(({ after }) => {
      const cars = buildCarViews(after);
      const openCars = cars.filter(car => car.driver && car.freeSeatCount > 0);
      const playersNeedingSeat = listPlayersNeedingSeat(cars, listUnseatedPlayers(after));
      expect(Math.min(openCars.length, playersNeedingSeat.length)).toBe(0);
    }));

  test('the seats go to those who need a pickup first', () =>
    assertProperty(({ before, after, result }) => {
      const countWaiting = data =>
        listPlayersNeedingSeat(buildCarViews(data), listUnseatedPlayers(data)).filter(
          player => player.needsPickup,
        ).length;
      expect(countWaiting(after)).toBe(Math.max(countWaiting(before) - result.seatedCount, 0));
    }));

  test('the reported shortage is the one that remains', () =>
    assertProperty(({ after, result }) => {
      expect(result.missingSeatCount).toBe(countMissingSeatsIn(after));
    }));
});
