import { screen } from '@testing-library/react-native';
import { fillField, getControl, pressControls } from '../../support/renderApp';
import { pasteRoster } from './pasteRoster';

const SATOS = { players: ['佐藤 健一', '佐藤 美咲'] };

const listAttendance = app => app.getData().participants.map(({ attendance }) => attendance);

test('a family name that fits one person is shown with that person', async () => {
  await pasteRoster('佐藤 欠席', { players: ['佐藤 健一'] });

  expect(screen.getByText('佐藤 → 佐藤 健一')).toBeOnTheScreen();
});

test('a question blocks the import until its row is unchecked', async () => {
  await pasteRoster('Ann - ask me later\nBen - yes');
  expect(getControl('Import 1 person')).toBeDisabled();

  await pressControls('Ann');

  expect(getControl('Import 1 person')).toBeEnabled();
});

test('one tap answers an unread reply', async () => {
  const app = await pasteRoster('林修 参加は遠慮します');

  await pressControls('林修: Declined', 'Import 1 person');

  expect(app.getData().participants).toMatchObject([{ name: '林修', attendance: 'declined' }]);
});

test('a remark that is not a reply leaves the attendance as it is', async () => {
  const app = await pasteRoster('Ann - Finance Director', { players: ['Ann'] });

  await pressControls('Ann: Not a reply', 'Close without changes');

  expect(listAttendance(app)).toEqual(['attending']);
});

test('a long unread sentence does not hide a later unread line', async () => {
  await pasteRoster(`${'Please read this first. '.repeat(5)}\n1. Ann\n2. Ben\nAnd the new lad too`);

  expect(screen.getByText(/No name found in: .*And the new lad too/)).toBeOnTheScreen();
});

test('one tap says who a name is, and the next paste does not ask again', async () => {
  const app = await pasteRoster('佐藤 欠席', SATOS);
  await pressControls('佐藤 美咲', 'Import 1 person');
  app.services.clipboard.writeText('佐藤さん 未定');

  await pressControls('Menu', 'Paste a list', 'Paste from clipboard', 'Import 1 person');

  expect(listAttendance(app)).toEqual(['attending', 'undecided']);
});

test('a namesake with another number can be added as someone else', async () => {
  const app = await pasteRoster('张伟 13800000002', {
    players: [{ name: '张伟', phone: '13800000001' }],
  });

  await pressControls('Someone else', 'Import 1 person');

  expect(app.getData().participants.map(({ phone }) => phone)).toEqual([
    '13800000001',
    '13800000002',
  ]);
});

test('an unlinked row is added as a new person', async () => {
  const app = await pasteRoster('Lee', { players: ['Ann Lee'] });

  await pressControls('Edit Lee', 'Not Ann Lee: add as new', 'Import 1 person');

  expect(app.getNames()).toEqual(['Ann Lee', 'Lee']);
});

test('the menu of any row sets its reply', async () => {
  const app = await pasteRoster('Ann - yes');

  await pressControls('Edit Ann', 'Party only', 'Import 1 person');

  expect(app.getData().participants).toMatchObject([{ participation: 'party_only' }]);
});

test('an address without a name is imported once it has one', async () => {
  const app = await pasteRoster('ann@example.com');
  await pressControls('Edit ann@example.com', 'Correct the name');

  await fillField('Name', 'Ann');
  await pressControls('Done', 'Import 1 person');

  expect(app.getData().participants).toMatchObject([{ name: 'Ann', email: 'ann@example.com' }]);
});

test('a guest is added on request', async () => {
  const app = await pasteRoster('#接龙\n1. 李娜 +1');

  await pressControls('李娜: Add their guest', 'Import 2 people');

  expect(app.getNames()).toEqual(['李娜', '李娜’s guest']);
});

test('of the attendees who are missing from the text, only the checked one declines', async () => {
  const app = await pasteRoster('1. Ann', { players: ['Ann', 'Ben', 'Cat'] });

  await pressControls('Set Ben to Declined', 'Import 1 person');

  expect(listAttendance(app)).toEqual(['attending', 'declined', 'attending']);
});

test('one box confirms every uncertain name', async () => {
  const app = await pasteRoster('101 Ann Lee\n205 Ben Cox\n317 Cat Day');

  await pressControls('Keep all ticked names as shown', 'Import 3 people');

  expect(app.getNames()).toEqual(['Ann Lee', 'Ben Cox', 'Cat Day']);
});
