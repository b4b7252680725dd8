import { selectHasUnsentChanges } from '../../../src/features/message/messageSelectors';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { composeFromDatabase } from './composeFromDatabase';

const HEADING = '■ Changes to Spring Cup';

let database;

const seedSentCompetition = async seed => {
  database = await seedCompetition(seed);
  database.write('saveSentSnapshot');
};

const updatePlayer = (name, values) => {
  const player = database.getData().participants.find(participant => participant.name === name);
  database.write('updateParticipant', { id: player.id, values: { ...player, ...values } });
};
const updateCar = (number, values) => {
  const car = database.getData().cars[number - 1];
  database.write('updateCar', { id: car.id, values: { ...car, ...values } });
};
const moveToGroup = (name, groupId) =>
  database.write('moveToGroup', { participantId: database.getId(name), groupId });
const moveToCar = (name, carId) =>
  database.write('moveToCar', { participantId: database.getId(name), carId });
const hasUnsentChanges = () => selectHasUnsentChanges({ competitionData: database.getData() });

beforeEach(() =>
  seedSentCompetition({
    details: { courseName: 'Lakeside GC', meetTime: '07:30' },
    players: [
      'Ann',
      'Ben',
      'Cat',
      { name: 'Dan', needsPickup: true },
      'Eve',
      'Fay',
      'Gus',
      { name: 'Hal', attendance: 'undecided' },
    ],
    groups: [
      ['Ann', 'Ben'],
      ['Cat', 'Dan'],
      ['Eve', 'Fay'],
    ],
    cars: [
      { driver: 'Ann', passengers: ['Cat'], departTime: '06:00', departPlace: 'Station' },
      { driver: 'Eve', passengers: ['Dan'] },
    ],
  }),
);

describe.each([
  {
    change: 'a new meeting time',
    applyChange: () => database.updateDetails({ meetTime: '07:15' }),
    expectedBody: [`${HEADING}\nMeeting time: 07:30 → 07:15`],
    expectedNames: ['Ann', 'Ben', 'Cat', 'Dan', 'Eve', 'Fay', 'Gus'],
  },
  {
    change: 'a new start time',
    applyChange: () => database.overrideStart(2, { startTime: '09:00' }),
    expectedBody: [HEADING, '■ Group 2\nStart: 08:08 OUT → 09:00 OUT'],
    expectedNames: ['Cat', 'Dan'],
  },
  {
    change: 'a new tee',
    applyChange: () => database.overrideStart(2, { tee: 'IN' }),
    expectedBody: [HEADING, '■ Group 2\nStart: 08:08 OUT → 08:08 IN'],
    expectedNames: ['Cat', 'Dan'],
  },
  {
    change: 'a driver’s cancellation',
    applyChange: () => updatePlayer('Ann', { attendance: 'declined' }),
    expectedBody: [
      `${HEADING}\nNo longer playing: Ann`,
      '■ Group 1\nPlayers before: Ann, Ben\nPlayers now: Ben',
      '■ Car 1\nDriver: Ann → to be confirmed',
    ],
    expectedNames: ['Ben', 'Cat'],
  },
  {
    change: 'a deleted player',
    applyChange: () => database.write('deleteParticipant', { id: database.getId('Fay') }),
    expectedBody: [
      `${HEADING}\nNo longer playing: Fay`,
      '■ Group 3\nPlayers before: Eve, Fay\nPlayers now: Eve',
    ],
    expectedNames: ['Eve'],
  },
  {
    change: 'a late entry',
    applyChange: () => {
      updatePlayer('Hal', { attendance: 'attending' });
      moveToGroup('Hal', database.groupIds[0]);
    },
    expectedBody: [
      `${HEADING}\nNow playing: Hal`,
      '■ Group 1\nStart: 08:00 OUT\nPlayers before: Ann, Ben\nPlayers now: Ann, Ben, Hal',
    ],
    expectedNames: ['Ann', 'Ben'],
  },
  {
    change: 'a name typed over another',
    applyChange: () => updatePlayer('Ann', { name: 'Ivy' }),
    expectedBody: [
      HEADING,
      '■ Group 1\nStart: 08:00 OUT\nPlayers before: Ann, Ben\nPlayers now: Ivy, Ben',
      '■ Car 1\nDriver: Ann → Ivy\nPassengers: Cat\nDeparture: 06:00 Station',
    ],
    expectedNames: ['Ben', 'Cat'],
  },
  {
    change: 'a new group',
    applyChange: () => moveToGroup('Gus', database.write('addGroup')),
    expectedBody: [HEADING, '■ Group 4 (new)\nStart: 08:24 OUT\nPlayers: Gus'],
    expectedNames: ['Gus'],
  },
  {
    change: 'renumbering after a deleted group',
    applyChange: () => {
      database.write('deleteGroup', { id: database.groupIds[1] });
      database.write('renumberGroups');
    },
    expectedBody: [
      HEADING,
      '■ Group 2\nThis group is cancelled (it was Cat, Dan).',
      '■ Group 3 → Group 2\nStart: 08:16 OUT → 08:08 OUT',
      '■ Other changes\nNot yet in a group: Cat, Dan',
    ],
    expectedNames: ['Cat', 'Dan', 'Eve', 'Fay'],
  },
  {
    change: 'a new departure time',
    applyChange: () => updateCar(1, { departTime: '05:45' }),
    expectedBody: [HEADING, '■ Car 1\nDeparture: 06:00 Station → 05:45 Station'],
    expectedNames: ['Ann', 'Cat'],
  },
  {
    change: 'a new car label',
    applyChange: () => updateCar(1, { label: 'Blue van' }),
    expectedBody: [HEADING, '■ Car 1 → Blue van'],
    expectedNames: ['Ann', 'Cat'],
  },
  {
    change: 'a new pickup note',
    applyChange: () => updateCar(2, { pickupNote: 'West exit' }),
    expectedBody: [HEADING, '■ Car 2\nPickup note before: none\nPickup note now: West exit'],
    expectedNames: ['Dan', 'Eve'],
  },
  {
    change: 'a move to another car',
    applyChange: () => moveToCar('Dan', database.carIds[0]),
    expectedBody: [
      HEADING,
      '■ Car 1\nDriver: Ann\nPassengers before: Cat\nPassengers now: Cat, Dan\nDeparture: 06:00 Station',
      '■ Car 2\nPassengers before: Dan\nPassengers now: none',
    ],
    expectedNames: ['Ann', 'Cat', 'Dan', 'Eve'],
  },
  {
    change: 'a deleted car',
    applyChange: () => database.write('deleteCar', { id: database.carIds[1] }),
    expectedBody: [
      HEADING,
      '■ Car 2\nThis car is no longer going (it was to take Dan, Eve).',
      '■ Other changes\nRide still to be arranged: Dan, Eve',
    ],
    expectedNames: ['Dan', 'Eve'],
  },
])('the notice of $change', ({ applyChange, expectedBody, expectedNames }) => {
  test('names exactly that change', async () => {
    applyChange();
    expect((await composeFromDatabase(database, 'change_notice')).body).toEqual(expectedBody);
  });

  test('goes to exactly the people affected', async () => {
    applyChange();
    const { recipientNames } = await composeFromDatabase(database, 'change_notice');
    expect(recipientNames).toEqual(expectedNames);
  });
});

test.each([
  ['a player name in another letter case', () => updatePlayer('Ann', { name: 'ANN' })],
  ['a new phone number', () => updatePlayer('Ann', { phone: '090-1111-2222' })],
  ['a renamed competition', () => database.updateDetails({ name: 'The Spring Cup' })],
  [
    'a course name in other spacing and width',
    () => database.updateDetails({ courseName: 'LakesideＧＣ' }),
  ],
  ['a new capacity of a car', () => updateCar(1, { capacity: 6 })],
  ['an empty new group', () => database.write('addGroup')],
  ['a cancellation without group or car', () => updatePlayer('Gus', { attendance: 'declined' })],
  [
    'a swap within one group',
    () =>
      database.write('swapGroupMembers', { participantIds: ['Ann', 'Ben'].map(database.getId) }),
  ],
])('%s is no change', (_change, applyChange) => {
  applyChange();
  expect(hasUnsentChanges()).toBe(false);
});

test('a fee of 0 differs from no fee', () => {
  database.updateDetails({ feeAmount: 0 });
  expect(hasUnsentChanges()).toBe(true);
});

test('a second group on a shotgun hole does not affect the first', async () => {
  const players = createPlayerNames(18);
  await seedSentCompetition({
    details: { startFormat: 'shotgun' },
    players: [...players, 'Ann'],
    groups: players.map(name => [name]),
  });
  moveToGroup('Ann', database.write('addGroup'));
  expect((await composeFromDatabase(database, 'change_notice')).recipientNames).toEqual(['Ann']);
});
