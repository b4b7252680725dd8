import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseNames } from './parsedValues';

test.each([
  ['a numbered list', '1. Ann Lee\n2. Ben Cox\n3. Will Sunday'],
  ['a line of names', 'Ann Lee, Ben Cox, Will Sunday'],
  ['a list of replies', 'Ann Lee - yes\nBen Cox - no\nWill Sunday - yes'],
  [
    'a pairing sheet without a header',
    'Ann Lee\tBen Cox\tCat Day\nDan Fox\tEve Orr\tFay Poe\nGus Roe\tWill Sunday',
  ],
])('%s keeps a family name that is a common word', (_description, text) => {
  expect(parseNames(text).at(-1)).toBe('Will Sunday');
});

test('a title of two capitalised words is not a name', () => {
  expect(parseNames('Spring Cup\nAnn Lee')).toEqual(['Ann Lee']);
});

test.each([
  ['under a heading', 'Maybe:\nWill Sunday\nAnn Lee', 2, { attendance: 'undecided' }],
  ['in a table', 'Ann Lee\t12.5\nWill Sunday\t18\nBen Cox\t9', 2, { handicap: 18 }],
  ['above a table', 'Will Sunday\nAnn Lee\t12\nBen Cox\t9', 1, {}],
])('a line %s is read as a person on request', (_description, text, lineNumber, expectedValues) => {
  const { participants } = parseRoster(text, { nameLineNumbers: [lineNumber] });
  expect(participants).toContainEqual({ name: 'Will Sunday', ...expectedValues });
});

test('the only answer in a list is reported when it can be a family name', () => {
  expect(parseRoster('Ann Lee\nMark Going').rows[1].unreadValues).toEqual([
    { field: 'ambiguousAnswer', text: 'Going' },
  ]);
});

test.each([
  ['beside other answers', 'Ann Maybe\nMark Going'],
  ['after punctuation', 'Ann Lee\nMark: Going'],
])('an answer %s is not reported as a family name', (_description, text) => {
  expect(parseRoster(text).rows[1].unreadValues).toEqual([]);
});

test.each(['Sat 5/15', 'Sun, 16 May'])('the title %s is not a name', title => {
  expect(parseNames(`${title}\nAnn Lee`)).toEqual(['Ann Lee']);
});

test.each([
  ['Sun 12.5', 'Sun'],
  ['Sun Li 12.5', 'Sun Li'],
  ['Sun Li,12.5', 'Sun Li'],
  ['Sun Li (paid 5/1)', 'Sun Li'],
])('the entry %s is not a date title', (text, expectedName) => {
  expect(parseNames(text)).toEqual([expectedName]);
});

test('a title with a date and a comma is not the header of a poll', () => {
  expect(parseNames('Golf May 15, tee off 8:00\nTom - yes\nAnn - no')).toEqual(['Tom', 'Ann']);
});
