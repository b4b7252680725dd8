import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls, renderHub } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const SEED = {
  players: ['Ann', 'Ben', 'Cat', { name: 'Dan', needsPickup: true }],
  cars: [{ driver: 'Ann', capacity: 2 }],
};

test('a player in the tray can be marked as travelling independently', async () => {
  await renderHub(SEED);
  await pressControls('Cars', 'Ben', 'Travels independently');
  expect(screen.getByText('No ride (2)')).toBeOnTheScreen();
});

test('"The rest travel independently" leaves only those who need a pickup in the tray', async () => {
  await renderHub(SEED);
  await pressControls('Cars', 'Menu', 'The rest travel independently');
  expect(screen.getByTestId('tray')).toHaveTextContent(/No ride \(1\).*Dan/);
});

test('an independent traveller can be returned to the tray', async () => {
  await renderHub({ players: [{ name: 'Ben', travelsIndependently: true }] });

  await pressControls('Cars', 'Travelling independently (1)', 'Ben', 'No ride');

  expect(screen.getByTestId('tray')).toHaveTextContent(/No ride \(1\).*Ben/);
});

describe('checking Needs pickup for an independent traveller', () => {
  beforeEach(async () => {
    await renderHub({ players: [{ name: 'Ben', travelsIndependently: true }] });
    await pressControls('Participants', 'Ben', 'More details', 'Needs pickup');
  });

  test('clears the other check box', () => {
    expect(getControl('Travels independently')).not.toBeChecked();
  });

  test('raises a warning', async () => {
    await pressControls('Save', 'Back');

    expect(getControl('1 person needs a pickup and has no seat')).toBeOnTheScreen();
  });
});

describe('adding someone who needed a pickup in an earlier competition', () => {
  const openLinkedForm = async () => {
    const database = await seedCompetition({
      details: { name: 'Autumn Cup', date: '2026-10-10' },
      players: [{ name: 'Ben', needsPickup: true, pickupArea: 'North' }],
    });
    const app = await renderHub({ database });
    await pressControls('Participants', 'Add participant');
    await fillField('Name', 'Ben');
    return app;
  };

  test('shows the pickup details that will be copied', async () => {
    await openLinkedForm();

    expect(getControl('Same person as in Autumn Cup')).toHaveTextContent(/Needs pickup · North/);
  });

  test("keeps the form's Travels independently", async () => {
    const { getData } = await openLinkedForm();

    await pressControls('More details', 'Travels independently', 'Save');

    expect(getData().participants).toMatchObject([
      { needsPickup: false, travelsIndependently: true },
    ]);
  });
});
