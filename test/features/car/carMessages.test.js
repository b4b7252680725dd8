import { calculateAccounts } from '../../../src/domain/accounts/accounts';
import { carSchema } from '../../../src/domain/records/car';
import { STOP_FIELDS } from '../../../src/domain/records/carPassenger';
import { selectUnsentChanges } from '../../../src/features/message/messageSelectors';
import { seedCompetition } from '../../support/seedCompetition';
import { setStop } from '../../support/setStop';
import { composeFromDatabase } from '../message/composeFromDatabase';

let database;

beforeEach(async () => {
  database = await seedCompetition({
    players: [
      'Ann',
      { name: 'Ben', pickupArea: 'Kawasaki' },
      { name: 'Cho', pickupArea: 'Shinagawa' },
      { name: 'Dan', pickupArea: 'Shinagawa' },
      'Eve',
      { name: 'Fay', pickupArea: 'Kamata' },
      'Gus',
    ],
    cars: [
      {
        driver: 'Ann',
        passengers: ['Fay', 'Ben', 'Cho', 'Dan', 'Eve'],
        capacity: 6,
        departTime: '06:00',
        departPlace: 'Shinkiba',
      },
    ],
  });
  setStop(database, 'Ben', { pickupTime: '06:40' });
  setStop(database, 'Cho', { pickupTime: '06:20' });
  setStop(database, 'Dan', { pickupTime: '06:20' });
  database.write('saveSentSnapshot');
});

const composeText = async messageType => (await composeFromDatabase(database, messageType)).text;

const updateCar = values => {
  const [car] = database.getData().cars;
  database.write('updateCar', { id: car.id, values: { ...car, ...values } });
};

describe('the final details', () => {
  test('give the route in time order, with the people of each stop', async () => {
    expect(await composeText('final_details')).toContain(`Departure: 06:00 Shinkiba (Eve)
Pickup: 06:20 Shinagawa (Cho, Dan)
Pickup: 06:40 Kawasaki (Ben)
Pickup: Kamata, time to be confirmed (Fay)`);
  });

  test('name released passengers', async () => {
    database.write('releasePassengers', { id: database.carIds[0] });

    expect(await composeText('final_details')).toContain(
      'Ride still to be arranged: Ben, Cho, Dan, Eve, Fay',
    );
  });
});

describe('the change notice', () => {
  const NEW_CAR_VALUES = {
    label: 'Blue van',
    departPlace: 'Ueno',
    departTime: '05:45',
    pickupNote: 'East exit',
  };
  const NEW_STOP_VALUES = { pickupPlace: 'Tsurumi', pickupTime: '06:55' };
  /** The final details never state these, so there is nothing to correct. */
  const UNSENT_CAR_VALUES = {
    capacity: 7,
    fuelAmount: 3000,
    tollAmount: 4000,
    isDriverSharingCosts: true,
  };

  test('has a case below for every field of a car and a stop', () => {
    const testedValues = { ...NEW_CAR_VALUES, ...NEW_STOP_VALUES, ...UNSENT_CAR_VALUES };

    expect([...Object.keys(testedValues), 'driverParticipantId'].sort()).toEqual(
      [...Object.keys(carSchema.fields), ...STOP_FIELDS].sort(),
    );
  });

  test.each(Object.entries(NEW_CAR_VALUES))("gives a car's new %s", async (field, value) => {
    updateCar({ [field]: value });

    expect(await composeText('change_notice')).toContain(value);
  });

  test('promises no seat to a passenger who now travels independently', async () => {
    database.write('markTravelsIndependently', { ids: [database.getId('Eve')] });

    expect(await composeText('change_notice')).toContain('No longer in a car: Eve');
  });

  test('gives a new driver', async () => {
    updateCar({ driverParticipantId: database.getId('Gus') });

    expect(await composeText('change_notice')).toContain('Driver: Ann → Gus');
  });

  test.each(Object.entries(NEW_STOP_VALUES))("gives a stop's new %s", async (field, value) => {
    setStop(database, 'Ben', { [field]: value });

    expect(await composeText('change_notice')).toMatch(
      new RegExp(`Pickup now: .*${value}.*\\(Ben\\)`),
    );
  });

  test('gives the departure to a passenger whose stop is removed', async () => {
    setStop(database, 'Ben', { pickupPlace: null, pickupTime: null });

    expect(await composeText('change_notice')).toContain('Departure: 06:00 Shinkiba (Ben, Eve)');
  });

  test.each(Object.entries(UNSENT_CAR_VALUES))('is not needed for a new %s', (field, value) => {
    updateCar({ [field]: value });

    expect(selectUnsentChanges({ competitionData: database.getData() })).toBeNull();
  });
});

test("a car's costs leave the accounts unchanged", () => {
  const expected = calculateAccounts(database.getData());

  updateCar({ fuelAmount: 3000, tollAmount: 4000 });

  expect(calculateAccounts(database.getData())).toEqual(expected);
});
