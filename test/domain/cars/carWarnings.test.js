import { selectCarWarnings } from '../../../src/features/car/carSelectors';
import { seedCompetition } from '../../support/seedCompetition';
import { setStop } from '../../support/setStop';

const PICKUP = { name: 'Ben', needsPickup: true };

const listTypes = seed =>
  selectCarWarnings({ competitionData: seed.getData() }).map(warning => warning.type);

test.each([
  [
    'a car with a passenger and no driver',
    { players: ['Ann'], cars: [{ passengers: ['Ann'] }] },
    ['driverlessCar', 'missingSeats'],
  ],
  ['an empty car', { cars: [{}] }, []],
  ['a pickup before any car exists', { players: [PICKUP] }, ['unseatedPickups']],
  [
    'an unseated pickup and a free seat',
    { players: ['Ann', PICKUP], cars: [{ driver: 'Ann' }] },
    ['unseatedPickups'],
  ],
  [
    'an unseated player who needs no seat',
    { players: ['Ann', 'Ben'], cars: [{ driver: 'Ann', capacity: 1 }] },
    [],
  ],
  [
    'a pickup away from the departure place, without a time',
    {
      players: ['Ann', { ...PICKUP, pickupArea: '品川' }],
      cars: [{ driver: 'Ann', passengers: ['Ben'], departPlace: '新木場駅' }],
    },
    ['untimedPickups'],
  ],
  [
    'the untimed stop of a passenger who did not ask for a pickup',
    {
      players: ['Ann', { name: 'Ben', pickupArea: '品川' }],
      cars: [{ driver: 'Ann', passengers: ['Ben'], departPlace: '新木場駅' }],
    },
    ['untimedPickups'],
  ],
  [
    'a pickup at the departure place',
    {
      players: ['Ann', { ...PICKUP, pickupArea: '品川' }],
      cars: [{ driver: 'Ann', passengers: ['Ben'], departPlace: '品川駅' }],
    },
    [],
  ],
  [
    'an empty car that leaves after the meeting time',
    { details: { meetTime: '07:30' }, cars: [{ departTime: '07:45' }] },
    [],
  ],
  [
    'a departure after the meeting time',
    {
      details: { meetTime: '07:30' },
      players: ['Ann'],
      cars: [{ driver: 'Ann', departTime: '07:31' }],
    },
    ['lateDeparture'],
  ],
])('the warnings for %s', async (_description, seedOptions, expected) => {
  expect(listTypes(await seedCompetition(seedOptions))).toEqual(expected);
});

test.each([
  ['05:59', ['stopOutsideJourney']],
  ['06:30', []],
  ['07:31', ['stopOutsideJourney']],
])(
  'the warnings for a stop at %s on a journey from 06:00 to 07:30',
  async (pickupTime, expected) => {
    const seed = await seedCompetition({
      details: { meetTime: '07:30' },
      players: ['Ann', 'Ben'],
      cars: [{ driver: 'Ann', passengers: ['Ben'], departTime: '06:00' }],
    });

    setStop(seed, 'Ben', { pickupTime });

    expect(listTypes(seed)).toEqual(expected);
  },
);

test('a pickup whose stop is left blank boards at the departure without a warning', async () => {
  const seed = await seedCompetition({
    players: ['Ann', { ...PICKUP, pickupArea: '品川' }],
    cars: [{ driver: 'Ann', passengers: ['Ben'], departPlace: '新木場駅' }],
  });
  setStop(seed, 'Ben', { pickupPlace: null });
  expect(listTypes(seed)).toEqual([]);
});

test('a change to other records does not recompute the warnings', async () => {
  const data = (await seedCompetition({ players: [PICKUP] })).getData();
  selectCarWarnings({ competitionData: data });
  selectCarWarnings.resetRecomputations();

  selectCarWarnings({
    competitionData: { ...data, competition: { ...data.competition, name: 'Cup' }, tasks: [] },
  });

  expect(selectCarWarnings.recomputations()).toBe(0);
});
