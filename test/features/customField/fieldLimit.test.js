import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { fillField, pressControls } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';
import { renderParticipants } from '../participant/renderParticipants';
import { pasteRoster } from '../roster/pasteRoster';

const OMISSION_TEXT = /Not copied, because the limit is 20 fields: Diet$/;

/** Returns the seed of a competition with 20 fields, after one in which Ann has another field. */
const createFullSeed = async () => ({
  database: await seedCompetition({
    details: { name: 'Autumn Cup', date: '2026-10-10' },
    players: [
      {
        name: 'Ann',
        customEntries: [
          ['Diet', 'No nuts'],
          ['field 0', 'B'],
        ],
      },
    ],
  }),
  players: [{ name: 'Ben', customEntries: range(20).map(index => [`Field ${index}`, 'A']) }],
});

test('Add from past competitions names a field that does not fit', async () => {
  await renderParticipants(await createFullSeed());

  await pressControls('Menu', 'Add from past competitions', 'Ann', 'Add 1 person');

  expect(screen.getByText(OMISSION_TEXT)).toBeOnTheScreen();
});

test("typing an earlier person's name names a field that does not fit", async () => {
  await renderParticipants(await createFullSeed());

  await pressControls('Add participant');
  await fillField('Name', 'Ann');
  await pressControls('Save');

  expect(screen.getByText(OMISSION_TEXT)).toBeOnTheScreen();
});

test("pasting an earlier person's name names a field that does not fit", async () => {
  await pasteRoster('Ann', await createFullSeed());

  await pressControls('Import 1 person');

  expect(screen.getByText(OMISSION_TEXT)).toBeOnTheScreen();
});
