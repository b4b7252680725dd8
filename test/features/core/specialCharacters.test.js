// Names that look like SQL, HTML, a formula, a placeholder or a URL escape must stay as typed.
import { screen } from '@testing-library/react-native';
import { fillField, pressControls, renderApp, renderHub, swipeRow } from '../../support/renderApp';
import { seedCompetition } from '../../support/seedCompetition';

const SPECIAL_TEXT = "O'Brien<b>&=1+1{{count}}$t(x)$&100%𠮷田😀";
const SPECIAL_HTML = 'O&#39;Brien&lt;b&gt;&amp;&#x3D;1+1{{count}}$t(x)$&amp;100%𠮷田😀';

// One letter tells the names apart, and keeps a participant's within the 40-character limit.
const COMPETITION = `A${SPECIAL_TEXT}`;
const PLAYER = `B${SPECIAL_TEXT}`;
const ABSENTEE = `C${SPECIAL_TEXT}`;
const CAR = `D${SPECIAL_TEXT}`;
const PRIZE = `E${SPECIAL_TEXT}`;
const RUN_SHEET_ITEM = `F${SPECIAL_TEXT}`;
const TASK = `G${SPECIAL_TEXT}`;
const ACCOUNT_ENTRY = `H${SPECIAL_TEXT}`;

/** ABSENTEE paid, was told a group and a car, and then declined. */
const renderSpecialNames = async () => {
  const database = await seedCompetition({
    details: { name: COMPETITION, feeAmount: 5000 },
    players: [{ name: PLAYER, email: 'player@example.com' }, ABSENTEE],
    groups: [[PLAYER, ABSENTEE]],
    cars: [{ label: CAR, driver: PLAYER, passengers: [ABSENTEE] }],
  });
  const { write, getId } = database;
  write('savePrize', { values: { rankLabel: PRIZE, winnerIds: [getId(PLAYER)] } });
  write('saveRunSheetItem', { values: { time: '07:00', title: RUN_SHEET_ITEM } });
  write('saveTask', { values: { title: TASK } });
  write('saveAccountEntry', { values: { label: ACCOUNT_ENTRY, unitAmount: 1000 } });
  write('settleFee', { participantId: getId(ABSENTEE) });
  write('saveSentSnapshot');
  write('setAttendance', { ids: [getId(ABSENTEE)], attendance: 'declined' });
  return renderApp({ database });
};

const listMissingNames = (text, names) => names.filter(name => !text.includes(name));

test('a form stores a name as typed', async () => {
  const { getData } = await renderHub();
  await pressControls('Participants', 'Add participant');
  await fillField('Name', PLAYER);
  await pressControls('Save');
  expect(getData().participants).toMatchObject([{ name: PLAYER }]);
});

test('the competition list shows the name as typed', async () => {
  await renderSpecialNames();
  expect(screen.getByText(COMPETITION)).toBeOnTheScreen();
});

test.each([
  [[], [COMPETITION]],
  [['Participants'], [PLAYER, ABSENTEE]],
  [['Groups'], [PLAYER]],
  [['Groups', 'Arrange'], [PLAYER]],
  [['Cars'], [CAR, PLAYER]],
  [['Prizes'], [PRIZE, PLAYER]],
  [['Run sheet'], [RUN_SHEET_ITEM]],
  [['E-mail summary'], [COMPETITION, PLAYER, CAR]],
  [['To-do'], [TASK]],
  [['Check-in'], [PLAYER]],
  [['Accounts'], [ABSENTEE, ACCOUNT_ENTRY]],
])('the screen at %j from the hub shows names as typed', async (controls, names) => {
  await renderSpecialNames();
  await pressControls(COMPETITION, ...controls);
  const isMissing = name => screen.queryAllByText(name, { exact: false }).length === 0;
  expect(names.filter(isMissing)).toEqual([]);
});

test('a toast shows a name as typed', async () => {
  await renderSpecialNames();
  await pressControls(COMPETITION, 'To-do');
  await swipeRow(TASK);
  expect(screen.getByText(`Deleted ${TASK}`)).toBeOnTheScreen();
});

test.each([
  [['E-mail summary'], [COMPETITION, PLAYER, CAR]],
  [['E-mail summary', 'Message type', 'Invitation'], [COMPETITION]],
  [['E-mail summary', 'Message type', 'Reminder'], [COMPETITION]],
  [
    ['E-mail summary', 'Message type', 'Change notice'],
    [ABSENTEE, CAR],
  ],
  [
    ['E-mail summary', 'Message type', 'Thanks'],
    [COMPETITION, PRIZE, PLAYER],
  ],
  [
    ['Accounts', 'Accounts report'],
    [COMPETITION, ACCOUNT_ENTRY],
  ],
])('the message at %j has names as typed', async (controls, names) => {
  const { services } = await renderSpecialNames();
  await pressControls(COMPETITION, ...controls, 'Copy');
  expect(listMissingNames(await services.clipboard.readText(), names)).toEqual([]);
});

test.each([
  [['Groups', 'Menu', 'Pairing sheet (PDF)'], [PLAYER]],
  [['Groups', 'Menu', 'Player list for the course (PDF)'], [PLAYER]],
  [
    ['Cars', 'Menu', 'Car list (PDF)'],
    [CAR, PLAYER],
  ],
  [
    ['Prizes', 'Menu', 'Prize list (PDF)'],
    [PRIZE, PLAYER],
  ],
  [['Run sheet', 'Share or print PDF'], [RUN_SHEET_ITEM]],
  [['Check-in', 'Menu', 'Check-in list (PDF)'], [PLAYER]],
  [['Accounts', 'Accounts report', 'PDF'], [ACCOUNT_ENTRY]],
])('the PDF at %j has names as text, not as markup', async (controls, names) => {
  const { services } = await renderSpecialNames();
  await pressControls(COMPETITION, ...controls);
  const [html] = services.createPdf.mock.lastCall;
  const escapedNames = [COMPETITION, ...names].map(name => name[0] + SPECIAL_HTML);
  expect(listMissingNames(html, escapedNames)).toEqual([]);
  expect(html).not.toContain('<b>');
});

test('a mailto: URL decodes to names as typed', async () => {
  const { services } = await renderSpecialNames();
  await pressControls(COMPETITION, 'E-mail summary', 'Open mail');
  expect(Object.fromEntries(new URL(services.openUrl.mock.lastCall[0]).searchParams)).toEqual({
    bcc: 'player@example.com',
    subject: `Final details: ${COMPETITION}, Sat 15 May`,
    body: expect.stringContaining(`${CAR}\r\nDriver: ${PLAYER}`),
  });
});

test('a backup has names as typed', async () => {
  const { services } = await renderSpecialNames();
  await pressControls('Settings', 'Back up all data', 'Share file');
  const [{ base64 }] = services.sharing.shareFile.mock.lastCall;
  expect(JSON.parse(Buffer.from(base64, 'base64')).competitions).toMatchObject([
    {
      competition: { name: COMPETITION },
      participants: [{ name: PLAYER }, { name: ABSENTEE }],
      cars: [{ label: CAR }],
      prizes: [{ rankLabel: PRIZE }],
      runSheetItems: [{ title: RUN_SHEET_ITEM }],
      tasks: [{ title: TASK }],
      accountEntries: [{ label: ACCOUNT_ENTRY }],
    },
  ]);
});
