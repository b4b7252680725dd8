import { updateRecords } from '../../src/database/statements';
import { participantTable } from '../../src/domain/records/participant';
import { seedCompetition } from '../support/seedCompetition';
import { setStop } from '../support/setStop';
import { writeWithUndo } from './support/writeWithUndo';

let database;

beforeEach(async () => {
  database = await seedCompetition({
    players: [
      'Ann',
      { name: 'Ben', needsPickup: true, pickupArea: 'North' },
      'Cho',
      'Dan',
      { name: 'Eve', travelsIndependently: true },
      { name: 'Fay', attendance: 'undecided', pickupArea: 'South' },
    ],
    cars: [{ driver: 'Ann', passengers: ['Ben', 'Cho'], capacity: 3 }, { driver: 'Dan' }],
  });
});

const getPlayer = name => database.getData().participants.find(player => player.name === name);

const getSeat = name =>
  database.getData().carPassengers.find(seat => seat.participantId === database.getId(name));

const updatePlayer = (name, values) =>
  database.write('updateParticipant', { id: database.getId(name), values });

const moveToCar = (name, carIndex) =>
  database.write('moveToCar', {
    participantId: database.getId(name),
    carId: database.carIds[carIndex],
  });

describe('a stop', () => {
  test('starts as the pickup area', () => {
    expect(getSeat('Ben')).toMatchObject({ pickupPlace: 'North', pickupTime: null });
  });

  test('keeps its place and loses its time in another car', () => {
    setStop(database, 'Ben', { pickupPlace: 'North exit', pickupTime: '06:20' });

    moveToCar('Ben', 1);

    expect(getSeat('Ben')).toMatchObject({ pickupPlace: 'North exit', pickupTime: null });
  });

  test('loses its time when Arrange cars empties a driverless car', () => {
    setStop(database, 'Ben', { pickupTime: '06:20' });
    updatePlayer('Ann', { attendance: 'declined' });

    database.write('arrangeCars');

    expect(getSeat('Ben')).toMatchObject({ carId: database.carIds[1], pickupTime: null });
  });

  test('does not pass to a substitute', () => {
    setStop(database, 'Ben', { pickupTime: '06:20' });

    database.write('replaceParticipant', {
      id: database.getId('Ben'),
      substituteId: database.getId('Fay'),
    });

    expect(getSeat('Fay')).toMatchObject({ pickupPlace: 'South', pickupTime: null });
  });

  test('follows a pickup area that is entered after seating', () => {
    updatePlayer('Cho', { pickupArea: 'East' });

    expect(getSeat('Cho').pickupPlace).toBe('East');
  });

  test('that was edited ignores a new pickup area', () => {
    setStop(database, 'Ben', { pickupTime: '06:20' });

    updatePlayer('Ben', { pickupArea: 'East' });

    expect(getSeat('Ben').pickupPlace).toBe('North');
  });
});

describe('Travels independently', () => {
  test('is cleared by Needs pickup', () => {
    updatePlayer('Eve', { needsPickup: true });

    expect(getPlayer('Eve')).toMatchObject({ needsPickup: true, travelsIndependently: false });
  });

  test('clears Needs pickup', () => {
    updatePlayer('Ben', { travelsIndependently: true });

    expect(getPlayer('Ben')).toMatchObject({ needsPickup: false, travelsIndependently: true });
  });

  test('frees a passenger seat', () => {
    updatePlayer('Ben', { travelsIndependently: true });

    expect(getSeat('Ben')).toBeUndefined();
  });

  test('is cleared by taking a seat', () => {
    moveToCar('Eve', 1);

    expect(getPlayer('Eve').travelsIndependently).toBe(false);
  });

  test.each(['needsPickup', 'hasLostSeat'])(
    'and %s together are rejected by the database',
    field => {
      expect(() =>
        updateRecords(database.connection, 'participants', { name: 'Eve' }, { [field]: true }),
      ).toThrow('CHECK constraint failed');
    },
  );
});

describe('a lost seat', () => {
  test('is still needed when Undo cannot restore it', () => {
    const undo = writeWithUndo(database, 'releasePassengers', { id: database.carIds[0] });
    database.write('updateCar', { id: database.carIds[0], values: { capacity: 1 } });

    undo();

    expect(getPlayer('Cho').hasLostSeat).toBe(true);
  });

  test('is not carried into a duplicate', () => {
    database.write('deleteCar', { id: database.carIds[0] });

    expect(participantTable.duplicateRecord(getPlayer('Cho'), {}).hasLostSeat).toBe(false);
  });
});
