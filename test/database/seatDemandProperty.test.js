// Runs random writes beside a model of who needs a seat. The model does not read hasLostSeat.
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import RefusalError from '../../src/domain/rules/RefusalError';
import { selectCarWarnings } from '../../src/features/car/carSelectors';
import { createPlayerNames, seedCompetition } from '../support/seedCompetition';
import { anyIndex } from './support/writes/parameters';

const SEED = {
  players: [
    ...createPlayerNames(7),
    { name: 'Ann', needsPickup: true },
    { name: 'Ben', travelsIndependently: true },
    { name: 'Cho', attendance: 'undecided' },
  ],
  cars: [
    { driver: 'Player 1', passengers: ['Player 2', 'Ann'], capacity: 3 },
    { driver: 'Player 3', passengers: ['Player 4', 'Player 5'] },
  ],
};

/** For each write, its parameters from two random participant ids, a car id and a flag. */
const PARAMETER_BUILDERS = {
  addCar: ({ id }) => ({ values: { driverParticipantId: id, capacity: 2 } }),
  arrangeCars: () => ({}),
  deleteCar: ({ carId }) => ({ id: carId }),
  deleteParticipant: ({ id }) => ({ id }),
  markTravelsIndependently: ({ id }) => ({ ids: [id] }),
  moveToCar: ({ id, carId, flag }) => ({ participantId: id, carId: flag ? carId : null }),
  releasePassengers: ({ carId }) => ({ id: carId }),
  replaceParticipant: ({ id, otherId }) => ({ id, substituteId: otherId }),
  reseatPassengers: ({ carId }) => ({ id: carId }),
  setAttendance: ({ id, flag }) => ({ ids: [id], attendance: flag ? 'attending' : 'declined' }),
  setDriver: ({ id, carId, flag }) => ({ id: carId, participantId: flag ? id : null }),
  updateParticipant: ({ id, flag }) => ({
    id,
    values: { [flag ? 'needsPickup' : 'travelsIndependently']: true },
  }),
};

const operationArbitrary = fc.record({
  writeName: fc.constantFrom(...Object.keys(PARAMETER_BUILDERS)),
  indexes: fc.tuple(anyIndex, anyIndex, anyIndex),
  flag: fc.boolean(),
});

const pickId = (records, index) => records[index % records.length]?.id ?? 'missing-id';

const runOperation = ({ write }, data, { writeName, indexes, flag }) => {
  const parameters = PARAMETER_BUILDERS[writeName]({
    id: pickId(data.participants, indexes[0]),
    otherId: pickId(data.participants, indexes[1]),
    carId: pickId(data.cars, indexes[2]),
    flag,
  });
  try {
    write(writeName, parameters);
  } catch (error) {
    if (!(error instanceof RefusalError)) {
      throw error;
    }
  }
};

const findCar = ({ cars, carPassengers }, id) => {
  const seat = carPassengers.find(({ participantId }) => participantId === id);
  return cars.find(car => car.id === seat?.carId || car.driverParticipantId === id);
};

const hasRide = (data, id) => Boolean(findCar(data, id)?.driverParticipantId);

/** Whether `operation` is "Remove from car", after which the person needs no seat. */
const isRemoval = ({ writeName, flag }) => ['moveToCar', 'setDriver'].includes(writeName) && !flag;

const updateDisplacedIds = (displacedIds, before, after, operation) => {
  for (const { id, attendance, travelsIndependently } of after.participants) {
    const isRemovedByOrganizer = isRemoval(operation) && hasRide(before, id);
    if (findCar(after, id) || travelsIndependently) {
      displacedIds.delete(id);
    } else if (attendance === 'attending' && findCar(before, id) && !isRemovedByOrganizer) {
      displacedIds.add(id);
    }
  }
};

const countPeopleWithoutNeededRide = (data, displacedIds) =>
  data.participants
    .filter(({ id, attendance }) => attendance === 'attending' && !hasRide(data, id))
    .filter(({ id, needsPickup }) => needsPickup || displacedIds.has(id) || findCar(data, id))
    .length;

const countPeopleInWarnings = competitionData =>
  sumBy(
    selectCarWarnings({ competitionData }).filter(({ type }) =>
      ['driverlessCar', 'unseatedPickups', 'lostSeats'].includes(type),
    ),
    warning => warning.count ?? warning.record.passengers.length,
  );

test('anyone who needs a seat has one with a driver, or is in a hub warning', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
      async operations => {
        const database = await seedCompetition(SEED);
        const displacedIds = new Set();
        let data = database.getData();

        for (const operation of operations) {
          const previousData = data;
          runOperation(database, previousData, operation);
          data = database.getData();
          updateDisplacedIds(displacedIds, previousData, data, operation);

          expect(countPeopleInWarnings(data)).toBe(
            countPeopleWithoutNeededRide(data, displacedIds),
          );
        }
        database.connection.close();
      },
    ),
    { seed: 1, numRuns: 60 },
  ));
