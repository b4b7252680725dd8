import { sortBy } from 'es-toolkit/array';
import { getDisplayRank } from '../../../src/domain/roster/import/buildRosterPreview';
import { applyRowChoice } from '../../../src/domain/roster/import/previewChoices';
import { toImportParameters } from '../../../src/domain/roster/import/toImportParameters';
import { buildItems } from './buildItems';

const ANN = { name: 'Ann', email: 'ann@example.com', attendance: 'attending', note: 'Vegan' };

/** Returns the import parameters of `text` after `choice` for its first row. */
const chooseForFirstRow = (text, choice) => {
  const [{ id }] = buildItems(text, [ANN]);
  return toImportParameters(buildItems(text, [ANN], { rowChoices: { [id]: choice } }));
};

test('the rows that need a decision come first', () => {
  const items = buildItems('Name,Email\nBen,\nCat,\n,dan@example.com\nAnn,b@example.com', [
    ANN,
    'Ben',
  ]);

  expect(sortBy(items, [getDisplayRank]).map(({ values }) => values.name)).toEqual([
    'Ann',
    '',
    'Cat',
    'Ben',
  ]);
});

test.each(['Ann,,', 'Ann,,未回答'])('the blanks of %s change nothing', line => {
  expect(buildItems(`Name,Email,RSVP\n${line}`, [ANN])[0].status).toBe('unchanged');
});

test('the default attendance covers people who are already entered', () => {
  const items = buildItems('①佐藤健一\n②鈴木一郎', ['佐藤 健一'], {
    defaultAttendance: 'attending',
  });

  expect(toImportParameters(items)).toMatchObject({
    additions: [{ name: '鈴木一郎', attendance: 'attending' }],
    updates: [{ id: '佐藤 健一', values: { attendance: 'attending' } }],
  });
});

test('the default attendance does not answer a question', () => {
  const [item] = buildItems('Ben - playing elsewhere', [], { defaultAttendance: 'attending' });

  expect([item.values, item.questions.length]).toEqual([{ name: 'Ben' }, 1]);
});

test('one answer serves every row with the same unread reply', () => {
  expect(
    chooseForFirstRow('Name,RSVP\nBen,You bet\nCat,You bet', { reply: 'attending' }).additions,
  ).toEqual([
    { name: 'Ben', attendance: 'attending' },
    { name: 'Cat', attendance: 'attending' },
  ]);
});

test('a row corrected to several names adds each with its reply', () => {
  expect(
    chooseForFirstRow('In:\nBen and Cat Lee', { names: ['Ben Lee', 'Cat Lee'] }).additions,
  ).toEqual([
    { name: 'Ben Lee', attendance: 'attending' },
    { name: 'Cat Lee', attendance: 'attending' },
  ]);
});

test('unused text is added to the stored note', () => {
  expect(chooseForFirstRow('Ann (paid)', { keepsNote: true }).updates).toEqual([
    { id: 'Ann', values: { note: 'Vegan\npaid' } },
  ]);
});

test("a guest takes their host's reply", () => {
  expect(chooseForFirstRow('Ann +1', { addsGuests: true }).additions).toMatchObject([
    { name: 'Guest of Ann', attendance: 'attending' },
  ]);
});

test('excluding a row does not let its namesake update the participant', () => {
  const text = 'Name,Email,Handicap\nAnn,ann@example.com,9\nAnn,,30';

  expect(chooseForFirstRow(text, { isExcluded: true })).toEqual({
    additions: [{ name: 'Ann', handicap: 30 }],
    updates: [],
    groups: [],
  });
});

test('answering with a participant withdraws that answer from another row', () => {
  expect(applyRowChoice({ first: { answer: 'ann' } }, 'second', { answer: 'ann' })).toEqual({
    first: {},
    second: { answer: 'ann' },
  });
});

test('a row that was linked to a participant whom Undo removed is a new person', () => {
  const [item] = buildItems('Smudge', [], { rowChoices: { '1:Smudge:1': { answer: 'Ann' } } });

  expect(item).toMatchObject({ status: 'new', participant: null });
});
