import {
  buildRosterPreview,
  toImportParameters,
} from '../../../src/domain/roster/buildRosterPreview';
import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { applyRowChoice } from '../../../src/domain/roster/previewChoices';

const PARTICIPANTS = [
  { id: 'ann', name: 'Ann', email: 'ann@example.com' },
  { id: 'ben', name: 'Ben' },
];

const buildItems = (text, rowChoices = {}) =>
  buildRosterPreview(parseRoster(text).rows, {
    participants: PARTICIPANTS,
    earlierPeopleIndex: new Map(),
    rowChoices,
    defaultAttendance: 'undecided',
  });

test('the rows that need attention come first', () => {
  const items = buildItems('Name,Email\nBen,\nCat,\n,dan@example.com\nAnn,other@example.com');
  expect(items.map(({ status }) => status)).toEqual(['ambiguous', 'invalid', 'new', 'unchanged']);
});

test('additions keep the order of the text', () => {
  const { additions } = toImportParameters(buildItems('Name,Handicap\nCat,9\nDan,8\nEve,high'));
  expect(additions.map(({ name }) => name)).toEqual(['Cat', 'Dan', 'Eve']);
});

test('a repeated new name is marked', () => {
  expect(buildItems('Cat\nDan\ncat').map(item => item.hasNamesake)).toEqual([true, false, true]);
});

test('excluding a row does not let its namesake update the participant', () => {
  const text = 'Name,Email,Handicap\nAnn,ann@example.com,9\nAnn,,30';
  const [matchedItem] = buildItems(text);
  const items = buildItems(text, { [matchedItem.id]: { isExcluded: true } });
  expect(toImportParameters(items)).toEqual({
    additions: [{ name: 'Ann', handicap: 30, attendance: 'undecided' }],
    updates: [],
  });
});

test('answering with a participant withdraws that answer from another row', () => {
  expect(applyRowChoice({ first: { answer: 'ann' } }, 'second', { answer: 'ann' })).toEqual({
    first: {},
    second: { answer: 'ann' },
  });
});
