import { screen } from '@testing-library/react-native';
import { fillField, pressControls } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { renderParticipants } from '../participant/renderParticipants';
import { pasteRoster } from './pasteRoster';

const ANN = {
  personId: 'ann',
  name: 'Ann',
  email: 'ann@example.com',
  handicap: 12,
  needsPickup: true,
  pickupArea: 'North',
  note: 'Nut allergy',
};
const UNLINKED_ANN = { personId: expect.not.stringMatching(/^ann$/), name: 'Ann', email: null };
const LINK_LABEL = 'Same person as in Autumn Cup';

const seedAutumnCup = () =>
  seedCompetition({
    details: { name: 'Autumn Cup', date: '2026-10-10' },
    players: [ANN, { name: '加藤', reading: 'カトウ' }],
  });

const renderAfterAutumnCup = async seed =>
  renderParticipants({ ...seed, database: await seedAutumnCup() });

describe('Add from past competitions', () => {
  test('adds the selected person as Undecided, with their details', async () => {
    const app = await renderAfterAutumnCup();
    await pressControls('Add from past competitions', 'Ann', 'Add 1 person');
    expect(app.getData().participants).toMatchObject([{ ...ANN, attendance: 'undecided' }]);
  });

  test('selects all of the search results only', async () => {
    const app = await renderAfterAutumnCup();
    await pressControls('Add from past competitions');
    await fillField('Search by name or reading', 'かとう');
    await pressControls('Select all', 'Add 1 person');
    expect(app.getData().participants).toMatchObject([{ name: '加藤' }]);
  });

  test('adds people as Attending under that filter', async () => {
    const app = await renderAfterAutumnCup({ players: ['Ben'] });

    await pressControls('Attending 1', 'Menu', 'Add from past competitions', 'Ann', 'Add 1 person');

    expect(app.getData().participants[1]).toMatchObject({ name: 'Ann', attendance: 'attending' });
  });

  test('takes the people and details of one chosen competition', async () => {
    const database = await seedCompetition({
      database: await seedAutumnCup(),
      details: { name: 'Summer Cup', date: '2026-07-10' },
      players: [{ ...ANN, handicap: 20 }],
    });
    const app = await renderParticipants({ database });

    await pressControls('Add from past competitions', 'All past competitions', 'Summer Cup');
    await pressControls('Select all', 'Add 1 person');

    expect(app.getData().participants).toMatchObject([{ ...ANN, handicap: 20 }]);
  });

  test('starts a new selection for another competition', async () => {
    const database = await seedCompetition({
      database: await seedAutumnCup(),
      details: { name: 'Summer Cup', date: '2026-07-10' },
      players: ['Ben'],
    });
    await renderParticipants({ database });

    await pressControls('Add from past competitions', 'Ann', 'All past competitions', 'Summer Cup');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  test('can leave out someone whose name is already listed', async () => {
    const app = await renderAfterAutumnCup({ players: ['Ann'] });

    await pressControls('Menu', 'Add from past competitions', 'Select all', 'Add 2 people');
    await pressControls('Do not add again');

    expect(app.getData().participants).toMatchObject([{ name: 'Ann' }, { name: '加藤' }]);
  });

  test('has Undo', async () => {
    const app = await renderAfterAutumnCup();
    await pressControls('Add from past competitions', 'Select all', 'Add 2 people', 'Undo');
    expect(app.getData().participants).toEqual([]);
  });

  test('omits those who are already entered', async () => {
    await renderAfterAutumnCup({ players: [ANN] });
    await pressControls('Menu', 'Add from past competitions');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('加藤');
  });
});

describe("typing an earlier person's name", () => {
  const typeName = async () => {
    const app = await renderAfterAutumnCup();
    await pressControls('Add participant');
    await fillField('Name', 'Ann');
    return app;
  };

  test('links the participant and fills the blank fields', async () => {
    const app = await typeName();
    await fillField('Handicap', '0');
    await pressControls('Save');
    expect(app.getData().participants).toMatchObject([{ ...ANN, handicap: 0 }]);
  });

  test('offers a link that can be declined', async () => {
    const app = await typeName();
    await pressControls(LINK_LABEL, 'Save');
    expect(app.getData().participants).toMatchObject([UNLINKED_ANN]);
  });

  test('offers no link once the address differs', async () => {
    await typeName();
    await fillField('E-mail', 'other@example.com');
    expect(screen.queryByText(LINK_LABEL)).not.toBeOnTheScreen();
  });

  test('links only the first of two namesakes', async () => {
    const app = await typeName();
    await pressControls('Save and add another');
    await fillField('Name', 'Ann');
    await pressControls('Save', 'Add as someone else');

    expect(app.getData().participants).toMatchObject([ANN, UNLINKED_ANN]);
  });
});

describe("pasting an earlier person's name", () => {
  test('links the participant and fills the blank fields', async () => {
    const app = await pasteRoster('Ann', { database: await seedAutumnCup() });
    await pressControls('Import 1 person');
    expect(app.getData().participants).toMatchObject([ANN]);
  });

  test('offers a link that can be declined', async () => {
    const app = await pasteRoster('Ann', { database: await seedAutumnCup() });
    await pressControls(`Ann: ${LINK_LABEL}`, 'Import 1 person');
    expect(app.getData().participants).toMatchObject([UNLINKED_ANN]);
  });
});
