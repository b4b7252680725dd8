import { buildPairingSheet } from '../../../src/features/group/sheets/buildPairingSheet';
import { buildPlayerList } from '../../../src/features/group/sheets/buildPlayerList';
import { createPlayerNames, seedCompetition } from '../../support/seedCompetition';
import { createSheetLocale, listCellTexts } from '../../support/sheetContent';

const THREE_GROUPS = {
  players: ['Ann', 'Ben', 'Cy', 'Dee'],
  groups: [['Ann', 'Ben'], ['Cy'], ['Dee']],
};

const buildSeededSheet = async (buildSheet, seed, language) =>
  buildSheet((await seedCompetition(seed)).getData(), createSheetLocale(language));

const listBlocks = sheet => sheet.tables.map(table => [table.heading, ...listCellTexts(table)]);

describe('pairing sheet', () => {
  test('has a block per tee and a row per group', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      ...THREE_GROUPS,
      details: { startFormat: 'out_in' },
    });
    expect(listBlocks(sheet)).toEqual([
      ['OUT (1st tee)', [1, '08:00', 'Ann', 'Ben'], [3, '08:08', 'Dee']],
      ['IN (10th tee)', [2, '08:00', 'Cy']],
    ]);
  });

  test('orders the groups by time, not by number', async () => {
    const { overrideStart, getData } = await seedCompetition(THREE_GROUPS);
    overrideStart(3, { startTime: '07:52' });
    const [table] = buildPairingSheet(getData(), createSheetLocale()).tables;
    expect(listCellTexts(table).map(([number]) => number)).toEqual([3, 1, 2]);
  });

  test('orders a shotgun start by hole', async () => {
    const players = createPlayerNames(19);
    const sheet = await buildSeededSheet(buildPairingSheet, {
      details: { startFormat: 'shotgun' },
      players,
      groups: players.map(name => [name]),
    });
    expect(listCellTexts(sheet.tables[0]).slice(0, 3)).toEqual([
      ['1A', 1, '08:00', 'Player 1'],
      ['1B', 19, '08:00', 'Player 19'],
      ['2', 2, '08:00', 'Player 2'],
    ]);
  });

  test('omits an empty group', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      players: ['Ann'],
      groups: [[], ['Ann']],
    });
    expect(listBlocks(sheet)).toEqual([['OUT (1st tee)', [2, '08:08', 'Ann']]]);
  });

  test('states the times and counts', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      ...THREE_GROUPS,
      details: { meetTime: '07:30' },
    });
    expect(sheet.facts).toEqual(['Meet 07:30', 'Tee 08:00', '3 groups', '4 players']);
  });

  test('names attending players without a group', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      ...THREE_GROUPS,
      groups: [['Ann', 'Ben']],
    });
    expect(sheet.notes).toContain('Unassigned: Cy, Dee');
  });

  test("has the competition's notes", async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      ...THREE_GROUPS,
      details: { notes: 'Format: Stableford' },
    });
    expect(sheet.notes).toContain('Format: Stableford');
  });

  test('omits an unfilled starter line of the notes', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, {
      ...THREE_GROUPS,
      details: { notes: 'Green fee: \nFormat: Stableford\nDress code:' },
    });
    expect(sheet.notes).toContain('Format: Stableford');
  });

  test('says in Japanese that honorifics are omitted', async () => {
    const sheet = await buildSeededSheet(buildPairingSheet, THREE_GROUPS, 'ja');
    expect(sheet.notes).toContain('（敬称略）');
  });
});

describe('player list', () => {
  test('has a row per player, with reading and handicap', async () => {
    const sheet = await buildSeededSheet(buildPlayerList, {
      players: [
        { name: 'Ann', reading: 'アン', handicap: -2.1 },
        { name: 'Ben', handicap: 0 },
        'Cy',
      ],
      groups: [['Ann', 'Ben'], ['Cy']],
    });
    expect(listCellTexts(sheet.tables[0])).toEqual([
      [1, '08:00', 'Ann', 'アン', '+2.1'],
      [1, '08:00', 'Ben', null, '0'],
      [2, '08:08', 'Cy', null, null],
    ]);
  });

  test('lists attending players without a group, and nobody who declined', async () => {
    const sheet = await buildSeededSheet(buildPlayerList, {
      players: ['Ann', { name: 'Ben', attendance: 'declined' }],
    });
    expect(listBlocks(sheet)).toEqual([['Unassigned', ['Ann', null, null]]]);
  });
});

test.each([
  ['pairing sheet', buildPairingSheet],
  ['player list', buildPlayerList],
])('the %s has no contact details or private notes', async (_name, buildSheet) => {
  const sheet = await buildSeededSheet(buildSheet, {
    players: [{ name: 'Ann', phone: '090-1234', email: 'ann@example.com', note: 'Slow' }],
    groups: [['Ann']],
  });
  expect(JSON.stringify(sheet)).not.toMatch(/090-1234|example|Slow/);
});
