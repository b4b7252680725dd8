import { PAIRING_SHEET } from '../../../src/features/group/sheets/buildPairingSheet';
import { PLAYER_LIST } from '../../../src/features/group/sheets/buildPlayerList';
import { RECEPTION_LIST } from '../../../src/features/reception/buildReceptionSheet';
import { renderSheet } from '../../../src/features/sheet/renderSheet';
import { seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale } from '../../support/sheetContent';

const SHEET_TYPES = {
  isOnPlayerList: PLAYER_LIST,
  isOnPairingSheet: PAIRING_SHEET,
  isOnCheckInList: RECEPTION_LIST,
};

const SEED = {
  players: [
    { name: 'Ann', customEntries: [['Birth date', '1961-04-12']] },
    { name: 'Patricia', participation: 'party_only' },
  ],
  groups: [['Ann']],
};

const renderHtml = (sheetType, data, language) => {
  const locale = createSheetLocale(language);
  return renderSheet(sheetType.buildSheet(data, locale), data.competition, locale);
};

const listSheetsWithText = (data, text) =>
  Object.keys(SHEET_TYPES).filter(flag => renderHtml(SHEET_TYPES[flag], data).includes(text));

test('no sheet prints a new field', async () => {
  const { getData } = await seedCompetition(SEED);

  expect(listSheetsWithText(getData(), '1961-04-12')).toEqual([]);
});

test('no sheet prints a field that is shown only on rows', async () => {
  const { write, getData } = await seedCompetition(SEED);
  const [{ id, name }] = getData().customFields;

  write('saveCustomField', { id, values: { name, isShownOnRows: true } });

  expect(listSheetsWithText(getData(), '1961-04-12')).toEqual([]);
});

test.each(Object.keys(SHEET_TYPES))('%s prints a field on that sheet only', async flag => {
  const { write, getData } = await seedCompetition(SEED);
  const [{ id, name }] = getData().customFields;

  write('saveCustomField', { id, values: { name, [flag]: true } });

  expect(listSheetsWithText(getData(), '1961-04-12')).toEqual([flag]);
});

test('a field that is too long for a column of the player list goes under the row', async () => {
  const request = 'A buggy from the car park to the first tee, and a table near the door at lunch';
  const customEntries = [
    ['Request', request],
    ['Shirt', 'M'],
  ];
  const { write, getData } = await seedCompetition({ players: [{ name: 'Ann', customEntries }] });
  for (const { id, name } of getData().customFields) {
    write('saveCustomField', { id, values: { name, isOnPlayerList: true } });
  }

  const [table] = PLAYER_LIST.buildSheet(getData(), createSheetLocale()).tables;

  expect(table.rows).toEqual([{ cells: ['Ann', null, null, 'M'], note: `Request: ${request}` }]);
});

test('every sheet counts the players and the party', async () => {
  const { getData } = await seedCompetition(SEED);

  expect(listSheetsWithText(getData(), '1 playing, 2 at the party')).toHaveLength(3);
});

test('only the check-in list names a party-only guest', async () => {
  const { getData } = await seedCompetition(SEED);

  expect(listSheetsWithText(getData(), 'Patricia')).toEqual(['isOnCheckInList']);
});

test.each([
  [null, false],
  ['サトウ', true],
])(
  'with the reading %s, that the check-in list claims 五十音順 is %s',
  async (reading, claimsOrder) => {
    const { getData } = await seedCompetition({ players: [{ name: '佐藤', reading }] });

    expect(renderHtml(RECEPTION_LIST, getData(), 'ja').includes('五十音順')).toBe(claimsOrder);
  },
);
