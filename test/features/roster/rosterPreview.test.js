import { screen } from '@testing-library/react-native';
import { getControl, pressControls } from '../../support/renderApp';
import { pasteRoster } from './pasteRoster';

const ASSIGNED_ANN = {
  players: [{ name: 'Ann', handicap: 12 }],
  groups: [['Ann']],
  cars: [{ driver: 'Ann' }],
};

test.each([
  ['a change', 'Name,Handicap\nAnn,+1', 'Handicap: 12 → +1'],
  ['an unchanged row', 'Name,Handicap\nANN,12', 'Unchanged 1'],
  ['an unread reply', 'Ann - playing elsewhere', 'What is the reply? “playing elsewhere”'],
  [
    'an unread value',
    'Name,Handicap\nBen,10\nCat,11\nDan,beginner',
    'Handicap: could not read “beginner”',
  ],
  ['a removal', 'Name,Attendance\nAnn,No', 'Will be removed from Group 1, Car 1'],
  ['a custom column', 'Name,Department\nBen,Sales', 'Kept as custom fields: Department'],
  ['an unused number', 'Ben 18', 'Keep “18” as the note'],
  ['a line without a name', 'Hi all\nBen', 'No name found in: Hi all'],
])('the preview shows %s', async (_description, text, expectedText) => {
  await pasteRoster(text, ASSIGNED_ANN);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a deselected row is not imported', async () => {
  const app = await pasteRoster('Ann\nBen');
  await pressControls('Ann', 'Import 1 person');
  expect(app.getNames()).toEqual(['Ben']);
});

test('one tap sets the attendance of the rows that have none', async () => {
  const app = await pasteRoster('Ann\nBen\nCat (declined)', {
    players: [{ name: 'Ann', attendance: 'undecided' }],
  });
  await pressControls('Attending', 'Import 3 people');
  expect(app.getData().participants.map(({ attendance }) => attendance)).toEqual([
    'attending',
    'attending',
    'declined',
  ]);
});

test('each ignored line is listed with its reason', async () => {
  await pasteRoster('Name,Handicap\nAnn,10\n,1');
  await pressControls('Ignored lines 2');
  expect(screen.getByText('Line 1 · Title, heading or total')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 · No name found')).toBeOnTheScreen();
});

test('an ignored line can be added as a name, and earlier choices stay', async () => {
  const app = await pasteRoster('Ann Lee\nSpring Open\nBen Cox\nCat Day');
  await pressControls('Ben Cox', 'Ignored lines 1', 'Spring Open: Add as a name');
  await pressControls('Import 3 people');
  expect(app.getNames()).toEqual(['Ann Lee', 'Spring Open', 'Cat Day']);
});

test('a column takes over the meaning that the organiser gives it', async () => {
  const app = await pasteRoster('Name,Handicap,Revised\nAnn,12,9');
  await pressControls('Columns', 'Revised', 'Handicap', 'Import 1 person');
  expect(app.getData().participants).toMatchObject([{ handicap: 9 }]);
});

test('one tap reads the numbers of a list as handicaps', async () => {
  const app = await pasteRoster('Ann 12\nBen 7');
  await pressControls('The numbers are handicaps', 'Import 2 people');
  expect(app.getData().participants).toMatchObject([{ handicap: 12 }, { handicap: 7 }]);
});

describe('words that can be family names or full names', () => {
  const NAMES = '青木 翔 江口 恵';

  test('cannot be imported before a choice', async () => {
    await pasteRoster(NAMES);
    expect(getControl('Import 4 people')).toBeDisabled();
  });

  test('are imported as chosen', async () => {
    const app = await pasteRoster(NAMES);
    await pressControls('Two words per person', 'Import 2 people');
    expect(app.getNames()).toEqual(['青木 翔', '江口 恵']);
  });
});

describe('a poll with several dates', () => {
  const POLL = 'Name,5/8,5/15\nAnn,×,○';

  test("reads the competition's date", async () => {
    const app = await pasteRoster(POLL);
    await pressControls('Import 1 person');
    expect(app.getData().participants).toMatchObject([{ attendance: 'attending' }]);
  });

  test("needs a choice when no date is the competition's", async () => {
    const app = await pasteRoster(POLL, { details: { date: '2027-06-01' } });
    expect(getControl('Import 1 person')).toBeDisabled();

    await pressControls('Poll date', '5/8', 'Import 1 person');
    expect(app.getData().participants).toMatchObject([{ attendance: 'declined' }]);
  });
});

test('a column with an unknown header gives replies after a yes', async () => {
  const app = await pasteRoster('Name,Joining us at Woburn?\nAnn,No');
  expect(getControl('Import 1 person')).toBeDisabled();

  await pressControls('Yes', 'Import 1 person');

  expect(app.getData().participants).toMatchObject([{ attendance: 'declined' }]);
});

test('a table creates its groups, whose players attend', async () => {
  const app = await pasteRoster('Time,Player 1,Player 2\n9:30,Ann,Ben\n9:37,Cat,');

  await pressControls('Import 3 people');

  expect(app.getGroupNames()).toEqual([['Ann', 'Ben'], ['Cat']]);
  expect(app.getData().groups).toMatchObject([{ startTime: '09:30' }, { startTime: '09:37' }]);
});

test('pasted groups replace arranged ones only on request', async () => {
  const app = await pasteRoster('Group,Name\n1,Ben', ASSIGNED_ANN);

  await pressControls('Import 1 person');

  expect(app.getGroupNames()).toEqual([['Ann']]);
});
