// A path through every screen, over data with names of the maximum length. The accessibility test
// and the layout test both follow it.
import { createI18n } from '../../src/i18n/createI18n';
import { createBackupText } from './backupFixtures';
import { seedCompetition } from './seedCompetition';

/** The competition's date, so that the run sheet shows its Today view. */
export const TRAVERSAL_TIME = new Date(2027, 4, 15, 6, 0);

const COMPETITION = 'The Twelfth Annual Lakeside Golf Society Spring Invitational';
const DRIVER = 'Maria Alexandra Montgomery de Villanueva';
const PASSENGER = '勅使河原'.repeat(10);
const UNASSIGNED = 'W'.repeat(40);
const ABSENTEE = 'Jonathan Frederick Archibald Worthington';
const LONG_TEXT = 'Lakeside International Golf Club Terrace';

export const seedTraversalDatabase = async () => {
  const earlierDatabase = await seedCompetition({
    details: { name: LONG_TEXT, date: '2026-10-10' },
    players: ['M'.repeat(40)],
  });
  const database = await seedCompetition({
    database: earlierDatabase,
    details: { name: COMPETITION, courseName: LONG_TEXT, meetTime: '07:30', feeAmount: 15000 },
    players: [
      { name: DRIVER, phone: '090-0000-0001', email: 'maria@example.com', handicap: -2.1 },
      { name: PASSENGER, reading: 'テシガワラ'.repeat(8), handicap: 36.5 },
      { name: UNASSIGNED, needsPickup: true, pickupArea: LONG_TEXT },
      ABSENTEE,
    ],
    groups: [[DRIVER, PASSENGER], []],
    cars: [{ driver: DRIVER, passengers: [PASSENGER], label: LONG_TEXT, departPlace: LONG_TEXT }],
  });
  const { write, getId } = database;
  const addRecord = (writeName, values) => write(writeName, { values });
  write('settleFee', { participantId: getId(ABSENTEE) });
  write('setAttendance', { ids: [getId(ABSENTEE)], attendance: 'declined' });
  addRecord('savePairRule', {
    kind: 'apart',
    firstParticipantId: getId(DRIVER),
    secondParticipantId: getId(PASSENGER),
  });
  addRecord('savePrize', {
    rankLabel: LONG_TEXT,
    itemName: LONG_TEXT,
    costAmount: 120000,
    winnerParticipantId: getId(DRIVER),
  });
  addRecord('saveRunSheetItem', {
    time: '07:00',
    title: LONG_TEXT,
    place: LONG_TEXT,
    ownerName: DRIVER,
  });
  addRecord('saveTask', { title: LONG_TEXT, dueDate: '2027-05-01' });
  addRecord('saveAccountEntry', {
    kind: 'expense',
    label: LONG_TEXT,
    unitAmount: 8800,
    quantity: 144,
  });
  return database;
};

/**
 * Returns the steps in `language`, each `{ viewName, controlNames, clipboardText? }`: with that text
 * on the clipboard, pressing the controls in order opens the view. A screen's `viewName` is its
 * route name.
 */
export const listTraversalSteps = (database, language) => {
  const t = createI18n().getFixedT(language);
  const [back, cancel, close, menu] = ['back', 'cancel', 'close', 'menu'].map(key =>
    t(`common.${key}`),
  );
  const getMenuName = name => t('common.menuFor', { name });
  const clipboardTexts = {
    RosterPreview: `Name,Attendance\n${DRIVER},Declined\n${'山'.repeat(40)},Attending`,
    ImportBackup: createBackupText(database, file => {
      file.competitions.at(-1).competition.feeAmount = 0;
    }),
  };

  return [
    ['CompetitionList'],
    ['NewCompetition', t('competition.newTitle'), t('common.moreDetails'), t('common.save')],
    ['competition menu', cancel, getMenuName(COMPETITION)],
    ['delete dialog', t('common.delete')],
    ['Hub', cancel, COMPETITION],
    ['EditCompetition', t('competition.editTitle')],
    ['DuplicateCompetition', cancel, menu, t('competition.duplicate')],
    ['Handover', cancel, menu, t('backup.handOver')],
    ['Participants', back, t('hub.participants')],
    ['ParticipantForm', DRIVER],
    ['BulkAttendance', cancel, menu, t('participant.bulkAttendance')],
    ['EarlierPeople', cancel, menu, t('roster.addFromPast')],
    ['PasteRoster', cancel, menu, t('roster.paste')],
    ['RosterPreview', t('roster.pasteClipboard')],
    ['Groups', back, cancel, back, t('hub.groups')],
    ['move menu', PASSENGER, t('common.moveTo')],
    ['GroupForm', close, getMenuName(t('common.groupName', { number: 1 })), t('group.editStart')],
    ['arrange panel', cancel, t('pairing.arrange')],
    ['PairRules', t('pairing.rules')],
    ['PairRuleForm', t('pairing.addRule')],
    ['ArrangementPreview', cancel, back, t('pairing.preview')],
    ['Cars', cancel, back, t('hub.cars')],
    ['CarForm', getMenuName(LONG_TEXT), t('car.edit')],
    ['driver menu', t('car.driver')],
    ['Prizes', close, cancel, back, t('hub.prizes')],
    ['PrizeForm', LONG_TEXT],
    ['RunSheet', cancel, back, t('hub.runSheet')],
    ['RunSheetItemForm', t('runSheet.add')],
    ['Tasks', cancel, back, t('hub.tasks')],
    ['TaskForm', t('task.add')],
    ['Message', cancel, back, t('hub.message')],
    ['MessageTemplate', t('message.template.edit')],
    ['Reception', cancel, back, t('reception.title')],
    ['PaymentForm', DRIVER],
    ['Accounts', cancel, back, t('accounts.title')],
    ['BroughtForwardForm', t('accounts.lines.broughtForward')],
    ['RefundForm', cancel, ABSENTEE, t('accounts.refundPart')],
    ['AccountEntryForm', cancel, t('accounts.addEntry')],
    ['AccountsReport', cancel, t('accounts.report')],
    ['Settings', back, back, back, t('common.settings')],
    ['delete all dialog', t('settings.deleteAll')],
    ['Restore', cancel, t('backup.restore')],
    ['ImportBackup', t('backup.paste')],
    [
      'Undo toast',
      cancel,
      back,
      back,
      COMPETITION,
      t('hub.message'),
      t('common.copy'),
      back,
      t('hub.participants'),
      getMenuName(DRIVER),
      t('common.delete'),
    ],
    ['change notice', back, t('hub.unsentChanges')],
  ].map(([viewName, ...controlNames]) => ({
    viewName,
    controlNames,
    clipboardText: clipboardTexts[viewName],
  }));
};
