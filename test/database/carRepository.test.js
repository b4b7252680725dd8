import { listUnseatedPlayers } from '../../src/domain/cars/seatDemand';
import { seedCompetition } from '../support/seedCompetition';
import { writeWithUndo } from './support/writeWithUndo';

const INITIAL_CARS = [
  { driver: 'Ann', passengers: ['Ben', 'Cho'] },
  { driver: 'Dan', passengers: ['Eve'] },
];

/** The first car is full, and the second has two free seats. */
const seedCars = () =>
  seedCompetition({
    players: ['Ann', 'Ben', 'Cho', 'Dan', 'Eve', 'Fay', { name: 'Gus', attendance: 'undecided' }],
    cars: [{ ...INITIAL_CARS[0], capacity: 3 }, INITIAL_CARS[1]],
  });

test('a new car has capacity 4', async () => {
  const { getData } = await seedCompetition({ cars: [{}] });
  expect(getData().cars[0].capacity).toBe(4);
});

test.each([0, 10, 2.5])('capacity %s is rejected', async capacity => {
  const { write, getData } = await seedCompetition();
  expect(() => write('addCar', { values: { capacity } })).toThrow(
    expect.objectContaining({ path: 'capacity' }),
  );
  expect(getData().cars).toEqual([]);
});

test('a new car takes the number of a deleted one', async () => {
  const { write, carIds, getData } = await seedCars();
  write('deleteCar', { id: carIds[0] });
  write('addCar', { values: {} });
  expect(getData().cars.map(car => car.number)).toEqual([1, 2]);
});

test.each([
  ['a passenger to a full car', 'Eve', 0, 'CAR_FULL {"capacity":3}'],
  ['a driver to a passenger seat', 'Ann', 1, 'ALREADY_DRIVER'],
  ['an undecided participant to a car', 'Gus', 1, 'NOT_ATTENDING'],
])('moving %s is refused and changes nothing', async (_title, name, carIndex, expected) => {
  const { write, carIds, getId, getCarNames } = await seedCars();
  const parameters = { participantId: getId(name), carId: carIds[carIndex] };
  expect(() => write('moveToCar', parameters)).toThrow(expected);
  expect(getCarNames()).toEqual(INITIAL_CARS);
});

test.each([
  ['the driver of another car', 'Dan', 'ALREADY_DRIVER'],
  ['an undecided participant', 'Gus', 'NOT_ATTENDING'],
])('choosing %s as the driver is refused and changes nothing', async (_title, name, expected) => {
  const { write, carIds, getId, getCarNames } = await seedCars();
  expect(() => write('setDriver', { id: carIds[0], participantId: getId(name) })).toThrow(expected);
  expect(getCarNames()).toEqual(INITIAL_CARS);
});

test('a car of another competition is refused', async () => {
  const database = await seedCars();
  const { write, getId } = await seedCompetition({ database, players: ['Hal'] });
  const parameters = { participantId: getId('Hal'), carId: database.carIds[1] };
  expect(() => write('moveToCar', parameters)).toThrow('RECORD_NOT_FOUND');
});

test("the driver's seat of a driverless car stays reserved", async () => {
  const { write, carIds, getId } = await seedCars();
  write('setDriver', { id: carIds[0], participantId: null });
  const parameters = { participantId: getId('Fay'), carId: carIds[0] };
  expect(() => write('moveToCar', parameters)).toThrow('CAR_FULL');
});

test('a passenger who becomes a driver leaves their seat to the former driver', async () => {
  const { write, carIds, getId, getCarNames } = await seedCars();
  write('setDriver', { id: carIds[1], participantId: getId('Ben') });
  expect(getCarNames()).toEqual([
    { driver: 'Ann', passengers: ['Cho', 'Dan'] },
    { driver: 'Ben', passengers: ['Eve'] },
  ]);
});

test('a former driver stays in the car when it has a free seat', async () => {
  const { write, carIds, getId, getCarNames } = await seedCars();

  write('setDriver', { id: carIds[1], participantId: getId('Fay') });

  expect(getCarNames()[1]).toEqual({ driver: 'Fay', passengers: ['Eve', 'Dan'] });
});

test('the former driver of a full car needs a seat', async () => {
  const { write, carIds, getId, getData } = await seedCars();

  write('setDriver', { id: carIds[0], participantId: getId('Fay') });

  expect(listUnseatedPlayers(getData())).toMatchObject([{ name: 'Ann', hasLostSeat: true }]);
});

test('a capacity below occupancy is refused', async () => {
  const { write, carIds, getId } = await seedCars();
  const values = { capacity: 2, driverParticipantId: getId('Ann') };
  expect(() => write('updateCar', { id: carIds[0], values })).toThrow('CAPACITY_BELOW_OCCUPANCY');
});

test('one edit can make a passenger the driver and remove their seat', async () => {
  const { write, carIds, getId, getCarNames } = await seedCars();
  write('updateCar', { id: carIds[0], values: { capacity: 2, driverParticipantId: getId('Ben') } });
  expect(getCarNames()[0]).toEqual({ driver: 'Ben', passengers: ['Cho'] });
});

test('deleting a driver keeps the car and its passengers', async () => {
  const { write, getId, getCarNames } = await seedCars();
  write('deleteParticipant', { id: getId('Ann') });
  expect(getCarNames()[0]).toEqual({ driver: null, passengers: ['Ben', 'Cho'] });
});

test('reseating moves nobody out of a car that has a driver', async () => {
  const { write, carIds, getCarNames } = await seedCars();
  write('reseatPassengers', { id: carIds[0] });
  expect(getCarNames()).toEqual(INITIAL_CARS);
});

describe('reseating two passengers when one seat is free', () => {
  const seedDriverlessCar = () =>
    seedCompetition({
      players: ['Ben', { name: 'Cho', needsPickup: true }, 'Dan'],
      cars: [{ passengers: ['Ben', 'Cho'] }, { driver: 'Dan', capacity: 2 }],
    });

  test('moves the one who needs a pickup, and the other stays', async () => {
    const { write, carIds, getCarNames } = await seedDriverlessCar();
    write('reseatPassengers', { id: carIds[0] });
    expect(getCarNames().map(car => car.passengers)).toEqual([['Ben'], ['Cho']]);
  });

  test('reports one missing seat', async () => {
    const { write, carIds } = await seedDriverlessCar();
    const result = write('reseatPassengers', { id: carIds[0] });
    expect(result).toEqual({ seatedCount: 1, missingSeatCount: 1, freeSeatCount: 0 });
  });

  test('can be undone', async () => {
    const database = await seedDriverlessCar();
    const undo = writeWithUndo(database, 'reseatPassengers', { id: database.carIds[0] });
    undo();
    expect(database.getCarNames().map(car => car.passengers)).toEqual([['Ben', 'Cho'], []]);
  });
});
