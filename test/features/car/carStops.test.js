import { screen } from '@testing-library/react-native';
import {
  fillField,
  pickDateTime,
  pressControls,
  renderApp,
  renderHub,
  renderTileScreen,
  swipeRow,
} from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { setStop } from '../../support/setStop';

const SEED = {
  players: ['Ann', { name: 'Ben', needsPickup: true, pickupArea: 'North' }, 'Cho'],
  cars: [
    {
      driver: 'Ann',
      passengers: ['Ben', 'Cho'],
      departTime: '06:00',
      departPlace: 'Depot',
      pickupNote: 'Ann’s white Prius',
    },
  ],
};

describe('the stops form', () => {
  test('starts with the pickup area', async () => {
    await renderHub(SEED);

    await pressControls('Car 1 has a pickup without a time');

    expect(screen.getByLabelText('Place for Ben')).toHaveDisplayValue('North');
  });

  test('puts the route on the card in time order', async () => {
    await renderTileScreen('Cars', SEED);

    await pressControls('Menu for Car 1', 'Pickup places and times');
    await pickDateTime('Time for Ben', '06:30');
    await fillField('Place for Cho', 'South');
    await pickDateTime('Time for Cho', '06:10');
    await pressControls('Save');

    expect(screen.getByTestId('card:Car 1')).toHaveTextContent(
      /06:00 · Depot.*06:10 · South · Cho.*06:30 · North · Ben/,
    );
  });

  test.each([
    [['Save'], null],
    [['Place for Ben: North', 'Save'], 'North'],
  ])('for a passenger without a stop, %j stores the place %s', async (controls, expected) => {
    const database = await seedCompetition(SEED);
    setStop(database, 'Ben', { pickupPlace: null });
    await renderApp({ database });

    await pressControls('Spring Cup', 'Cars', 'Ben', 'Pickup places and times', ...controls);

    expect(database.getData().carPassengers[0].pickupPlace).toBe(expected);
  });
});

test.each([
  [['Save'], 'Each passenger pays: ¥3,700'],
  [['The driver pays a share too', 'Save'], 'Each person pays, driver included: ¥2,500'],
])('after the costs and %j, the car\'s message says "%s"', async (controls, expected) => {
  const { services } = await renderTileScreen('Cars', SEED);

  await pressControls('Menu for Car 1', 'Edit car', 'More details');
  await fillField(/^Fuel/, '3,000');
  await fillField(/^Tolls/, '4300');
  await pressControls(...controls, 'Menu for Car 1', 'Share');

  const [{ text }] = services.sharing.shareText.mock.lastCall;
  expect(text).toContain(`Fuel: ¥3,000\nTolls: ¥4,300\n${expected}`);
});

describe('with a pickup at 06:30', () => {
  const renderCars = async options => {
    const database = await seedCompetition({
      players: [...SEED.players, 'Dan'],
      cars: [...SEED.cars, { driver: 'Dan', departTime: '05:45' }],
    });
    setStop(database, 'Ben', { pickupTime: '06:30' });
    const app = await renderApp({ ...options, database });
    await pressControls('Spring Cup', 'Cars');
    return app;
  };
  const twelveHourOptions = { regionalFormats: { region: 'US', uses24HourClock: false } };

  test('a move to another car says that the time is cleared', async () => {
    await renderCars();
    await pressControls('Ben', 'Move to…', 'Car 2');
    expect(screen.getByText('Cleared the 06:30 pickup of Ben')).toBeOnTheScreen();
  });

  test('Undo of that move restores the time', async () => {
    await renderCars();
    await pressControls('Ben', 'Move to…', 'Car 2', 'Undo');
    expect(screen.getByTestId('card:Car 1')).toHaveTextContent(/06:30 · North · Ben/);
  });

  test.each([
    ['the card', [], /^6:30\sAM · North/],
    ['the move menu', ['Ben', 'Move to…'], /^Dan · 5:45\sAM/],
    ['the stops form', ['Ben', 'Pickup places and times'], /^Car 1 · 6:00\sAM/],
    ['the new driver prompt', ['Cho', 'Make driver'], /^6:00\sAM$/],
  ])('%s follows the 12-hour setting', async (_description, controls, expected) => {
    await renderCars(twelveHourOptions);
    await pressControls(...controls);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the car list follows the 12-hour setting', async () => {
    const { services } = await renderCars(twelveHourOptions);
    await pressControls('Menu', 'Car list (PDF)');
    expect(services.createPdf.mock.lastCall[0]).toMatch(/6:00\sAM.*6:30\sAM.*5:45\sAM/s);
  });
});

describe('making a passenger the driver', () => {
  beforeEach(async () => {
    await renderTileScreen('Cars', SEED);
    await pressControls('Cho', 'Make driver');
  });

  test('says where the former driver sits', async () => {
    await pressControls('Keep as it is');

    expect(screen.getByText('Cho now drives\nAnn is now a passenger')).toBeOnTheScreen();
  });

  test('offers to correct the note', async () => {
    await pressControls('Pickup note');

    expect(screen.getByLabelText('Pickup note')).toHaveDisplayValue('Ann’s white Prius');
  });
});

test('the toast for a deleted driver names the car', async () => {
  await renderTileScreen('Participants', SEED);

  await swipeRow('Ann');

  expect(screen.getByText('Deleted Ann\nCar 1 has no driver')).toBeOnTheScreen();
});
