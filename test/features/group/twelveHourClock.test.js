import { fireEvent, screen } from '@testing-library/react-native';
import { chunk } from 'es-toolkit/array';
import { buildPairingSheet } from '../../../src/features/group/sheets/buildPairingSheet';
import { buildPlayerList } from '../../../src/features/group/sheets/buildPlayerList';
import { createI18n } from '../../../src/i18n/createI18n';
import { getLocale } from '../../../src/i18n/locale';
import { fillField, pressControls, renderApp, runAction } from '../../support/renderApp';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { listCellTexts } from '../../support/sheetContent';

const REGIONAL_FORMATS = { region: 'US', uses24HourClock: false };
const NAMES = createPlayerNames(6);

let database;

beforeEach(async () => {
  database = await seedCompetition({
    details: { meetTime: '12:30', firstTeeTime: '13:00' },
    players: NAMES,
    groups: chunk(NAMES, 3),
  });
});

const openScreen = async (...controlNames) => {
  await renderApp({ database, regionalFormats: REGIONAL_FORMATS });
  await pressControls('Spring Cup', ...controlNames);
};

test.each([
  ['a group card', ['Groups'], 'card:Group 2'],
  ['the proposal', ['Groups', 'Arrange'], 'preview:Group 2'],
])('%s has a 12-hour time', async (_description, controlNames, testId) => {
  await openScreen(...controlNames);
  expect(screen.getByTestId(testId)).toHaveTextContent(/1:08 PM · OUT/);
});

test('a clash warning has a 12-hour time', async () => {
  database.overrideStart(2, { startTime: '13:00' });
  await openScreen();
  expect(screen.getByText('Group 1 and Group 2 both start OUT at 1:00 PM')).toBeOnTheScreen();
});

describe('Start times', () => {
  const ROW_LABEL = 'Start time of Group 2';

  beforeEach(() => openScreen('Groups', 'Menu', 'Start times'));

  test('shows 12-hour times', () => {
    expect(screen.getByLabelText('First tee time')).toHaveProp('defaultValue', '1:00 PM');
    expect(screen.getByLabelText(ROW_LABEL)).toHaveProp('placeholder', '1:08 PM');
  });

  test('saves afternoon times that are typed as digits', async () => {
    await fillField('First tee time', '130');
    await fillField(ROW_LABEL, '538');
    await pressControls('Save', 'Save changes');
    expect(database.getGroupStarts()).toEqual(['1 13:30 OUT', '2 17:38 OUT']);
  });

  test('shows how a time was read when its input loses focus', async () => {
    await fillField(ROW_LABEL, '115');
    await runAction(() => fireEvent(screen.getByLabelText(ROW_LABEL), 'blur'));
    expect(screen.getByLabelText(ROW_LABEL)).toHaveProp('defaultValue', '1:15 PM');
  });

  test('names a 12-hour time before a shift', async () => {
    await pressControls('Menu for Group 2', 'Shift this and later groups');
    expect(screen.getByText('Moves 1 group, at 1:08 PM.')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  const locale = getLocale(createI18n(), 'JPY', REGIONAL_FORMATS);

  test.each([
    ['pairing sheet', buildPairingSheet],
    ['player list', buildPlayerList],
  ])('the %s has 12-hour start times', (_description, buildSheet) => {
    const [firstRow] = listCellTexts(buildSheet(database.getData(), locale).tables[0]);
    expect(firstRow).toContain('1:00 PM');
  });

  test('the heading of the pairing sheet has 12-hour times', () => {
    expect(buildPairingSheet(database.getData(), locale).facts.join()).toMatch(/12:30 PM.*1:00 PM/);
  });
});
