import { joinLines } from '../../../src/utils/plainText';
import { buildItems } from './buildItems';

const MICHAEL = { name: 'Michael Smith', email: 'smith@example.com', phone: '090-0000-0001' };

/** Returns for each row the id of its participant, 'new', or '?' if it asks who it is. */
const matchLines = (lines, people, options) =>
  buildItems(joinLines('Name\tEmail\tPhone\tHC', ...lines), people, options).map(
    ({ participant, candidates }) => participant?.id ?? (candidates.length > 0 ? '?' : 'new'),
  );

test.each([
  ['Jose Garcia', 'José García'],
  ['Pat OBrien', 'Pat O’Brien'],
  ['Lee, Ann', 'Ann Lee'],
  ['Dr. Ann Lee', 'Ann Lee'],
  ['Mike Smith', 'Michael Smith'],
  ['A. Lee', 'Ann Lee'],
  ['Lee', 'Ann Lee'],
  ['佐藤健一様', '佐藤 健一'],
  ['佐藤', '佐藤 健一'],
  ['佐藤部長', '佐藤健一'],
  ['佐藤（健）', '佐藤 健一'],
  ['张伟先生', '张伟'],
])('%s is %s', (pastedName, storedName) => {
  expect(matchLines([`${pastedName}\t`], [storedName, 'Tom Hale'])).toEqual([storedName]);
});

test.each([
  ['佐藤', ['佐藤 健一', '佐藤 美咲']],
  ['佐藤 健一', ['佐藤']],
  ['渡辺 茂', ['渡邊 茂']],
  ['张伟', ['张伟明']],
  ['老王', ['王强']],
  ['Mrs Lee', ['Tom Lee']],
  ['Paul Hart', ['Paula Hart']],
])('%s asks beside %j', (pastedName, storedNames) => {
  expect(matchLines([`${pastedName}\t`], storedNames)).toEqual(['?']);
});

test.each([
  ['only a shared family name is new', ['Jane Smith\t'], ['new']],
  [
    'a short name with the address is that person',
    ['Mike Smith\tSmith@example.com'],
    ['Michael Smith'],
  ],
  ['an address alone is that person', ['\tsmith@example.com'], ['Michael Smith']],
  [
    'the number outweighs a new address',
    ['M Smith\tnew@example.com\t+81 90 0000 0001'],
    ['Michael Smith'],
  ],
  ['another name with the address asks', ['Mary Smith\tsmith@example.com'], ['?']],
  [
    'a couple stays two',
    ['Mary Smith\tsmith@example.com', 'Mike Smith\tsmith@example.com'],
    ['new', 'Michael Smith'],
  ],
  ['the name with another number asks', ['Michael Smith\t\t090-0000-0002'], ['?']],
  ['the name with another address asks', ['Michael Smith\tother@example.com'], ['?']],
  ['two rows for one person ask', ['Michael Smith\t\t\t3', 'Michael Smith\t\t\t4'], ['?', '?']],
])('%s', (_description, lines, expected) => {
  expect(matchLines(lines, [MICHAEL])).toEqual(expected);
});

test('a name in kana is the participant with that reading', () => {
  expect(
    matchLines(['さとう けんいち\t'], [{ name: '佐藤 健一', reading: 'サトウ ケンイチ' }]),
  ).toEqual(['佐藤 健一']);
});

describe('two participants with one name', () => {
  const NAMESAKES = [
    { id: 'first', name: '张伟', email: 'a@example.com', handicap: 12 },
    { id: 'second', name: '张伟', email: 'b@example.com', handicap: 20 },
  ];

  test.each([
    ['are told apart by the address', ['张伟\tb@example.com'], ['second']],
    ['ask without one', ['张伟\t\t\t3'], ['?']],
    ['are not paired by their order', ['张伟\t\t\t12', '张伟\t\t\t20'], ['?', '?']],
  ])('%s', (_description, lines, expected) => {
    expect(matchLines(lines, NAMESAKES)).toEqual(expected);
  });
});

test('a remembered answer settles a family name that fits two people', () => {
  const rosterAliases = [{ name: '佐藤', participantId: '佐藤 美咲' }];

  expect(matchLines(['佐藤\t'], ['佐藤 健一', '佐藤 美咲'], { rosterAliases })).toEqual([
    '佐藤 美咲',
  ]);
});
