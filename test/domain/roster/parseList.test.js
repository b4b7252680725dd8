import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { composeFromDatabase } from '../../features/message/composeFromDatabase';
import { seedCompetition } from '../../support/seedCompetition';
import { parseNames, parseRows, parseUnusedTexts, parseValues } from './parsedValues';

test.each([
  ['numbers', '①青木\n２．石井\n(3) 江口\n4.'],
  ['numbers without punctuation', '1 青木\n2 石井\n3 江口'],
  ['an invisible name', '1. 青木\n2. \u3164\n3. 石井\n4. 江口'],
  ['courses and holes before names', '第一组 A场 Hole 1B：青木、石井、江口'],
  ['inline numbers', '1.青木 2.石井 3.江口'],
  ['bullets', '・青木さん\n- 石井 様\n•江口（初参加）'],
  ['department labels', '営業部：青木、石井\n総務部 江口'],
  ['job titles', '青木部長、石井課長、江口'],
  ['middle dots', '青木・石井・江口'],
  ['spaces', '青木 石井 江口'],
  ['empty lines', '青木\n\n石井\n\n江口'],
  ['event details', '日時：5月15日\n幹事：山本\n・青木\n・石井\n・江口'],
  ['groups and tees', '【OUT】\n1組 8:00 青木、石井\n【IN】\n2組：江口'],
  ['a starting tee between names', 'OUT Start\n青木\n石井\nIN Start\n江口'],
  ['courses between names', '西 → 東\n青木\n石井\n東 → 南\n江口'],
])('reads only the names of a list with %s', (_description, text) => {
  expect(parseValues(text)).toEqual([{ name: '青木' }, { name: '石井' }, { name: '江口' }]);
});

test.each([
  '佐々木 ますみ',
  'ジョン・スミス',
  '𠮷田 一',
  '高橋 了',
  '的場 浩',
  '皆川 千鶴',
  '来栖 未来',
  '勅使河原 太郎',
  '欧阳若岚',
  'みっちゃん',
  'やっさん',
  'J.R. Smith',
  'Colm Reid, Jr.',
  "Zoë O'Brien",
  'Mary-Jane van der Berg',
])('keeps the name %s whole', name => {
  expect(parseNames(name)).toEqual([name]);
});

test.each([
  ['a common word', 'Ann Lee\nBen Cox\nWill Sunday', 'Will Sunday'],
  ['a reply that is also a family name', 'Ann Lee\nMark Going', 'Mark Going'],
  ['a conjunction', '1. Ben Cox\n2. Ann and Bob Lee', 'Ann and Bob Lee'],
  ['a nickname', '#接龙\n1. 张伟\n2. 快乐的小王', '快乐的小王'],
  ['a word that changes the attached reply', '张伟 参加\n郑爽难参加', '郑爽难'],
  ['a signature', 'Tom\nAnn\nSue\n\nCheers,\nDave', 'Dave'],
  ['a possible heading', 'Definites\nAnn Lee\nBen Cox', 'Definites'],
  ['an item under an event detail', '・青木\n・石井\n持ち物\n・帽子', '帽子'],
  ['a repeated name', 'Tom\nAnn\nTom', 'Tom'],
])('asks about %s, and about nobody else', (_description, text, name) => {
  expect(parseNames(text).filter(parsedName => parsedName.endsWith('?'))).toEqual([`${name}?`]);
});

test.each([
  ['2. Ann Cole + guest', 'Ann Cole', '+ guest'],
  ['3. Bill Hart (paid)', 'Bill Hart', 'paid'],
  ['4. 何平 已转账', '何平', '已转账'],
  ['5. 何平已转账', '何平', '已转账'],
  ['6. 青木 健 前泊', '青木 健', '前泊'],
])('%s is a name with a remark', (text, name, remark) => {
  expect([parseNames(text), parseUnusedTexts(text)]).toEqual([[name], [remark]]);
});

test("reads a club's handicap report as one person a line", () => {
  expect(parseValues('Lee, Mary Ann 21.8 24 23\nWard, Mr. Tom 9.0M 10 10')).toEqual([
    { name: 'Lee, Mary Ann', handicap: 21.8 },
    { name: 'Ward, Tom', handicap: 9 },
  ]);
});

test('an initial in brackets tells two people apart', () => {
  expect(parseNames('佐藤（健）\n佐藤（美）さん')).toEqual(['佐藤（健）', '佐藤（美）']);
});

test.each(['佐藤 健一（サトウ ケンイチ）', '佐藤 健一 / サトウ ケンイチ'])(
  '%s keeps the reading',
  text => {
    expect(parseValues(text)).toEqual([{ name: '佐藤 健一', reading: 'サトウ ケンイチ' }]);
  },
);

test('reads the details beside a name', () => {
  expect(parseValues('青木 HC12 090-0000-0001 aoki@example.com')).toEqual([
    { name: '青木', phone: '090-0000-0001', email: 'aoki@example.com', handicap: 12 },
  ]);
});

test('a whole number is a handicap only on request', () => {
  expect(parseUnusedTexts('Ann Lee (14)')).toEqual(['14']);
  expect(parseValues('Ann Lee (14)', { hasHandicaps: true })).toEqual([
    { name: 'Ann Lee', handicap: 14 },
  ]);
});

describe('a list in the format 姓名+差点', () => {
  test('has a plus sign as its separator', () => {
    expect(parseValues('格式：姓名+差点\n1. 钱进+12.4\n2. 严冬 +9')).toEqual([
      { name: '钱进', handicap: 12.4 },
      { name: '严冬', handicap: 9 },
    ]);
  });

  test('has a guest, and no handicap, in +1', () => {
    const [{ values, guestCount }] = parseRows('格式：姓名+差点\n1. 李娜 +1');

    expect([values, guestCount]).toEqual([{ name: '李娜' }, 1]);
  });

  test('has no handicap in an average score', () => {
    expect(parseValues('格式：姓名+差点\n1. 张伟 平均 48')).toEqual([{ name: '张伟' }]);
  });
});

test.each(['en', 'ja', 'zh'])(
  "only the numbered lines under Fairday's %s invitation are people",
  async language => {
    const details = { name: 'Pine Ridge', courseName: 'Royal Oak', organizerName: 'Dave Smith' };
    const { subject, text } = await composeFromDatabase(
      await seedCompetition({ details }),
      'invitation',
      language,
    );

    expect(parseValues(`${subject}\n\n${text}\n\n1. Tom Hale\n2. Ann Lee`)).toEqual([
      { name: 'Tom Hale' },
      { name: 'Ann Lee' },
    ]);
  },
);

test("the name of the competition's course is no person", () => {
  expect(parseNames('Walton Heath\nTom Hale', { titles: ['Walton Heath'] })).toEqual(['Tom Hale']);
});

describe.each([
  ['青木 翔 江口 恵', ['青木 翔', '江口 恵']],
  ['Hale, Tom', ['Hale, Tom']],
])('the words of %s', (text, fullNames) => {
  test('raise a question about the format', () => {
    expect(parseRoster(text).questions).toEqual(['nameFormat']);
  });

  test('are full names on request', () => {
    expect(parseNames(text, { hasFullNames: true })).toEqual(fullNames);
  });
});

describe('recipients', () => {
  test('keep a comma inside a name', () => {
    expect(parseValues('To: "Hale, Tom" <tom@example.com>; Lee, Ann <ann@example.com>')).toEqual([
      { name: 'Hale, Tom', email: 'tom@example.com' },
      { name: 'Lee, Ann', email: 'ann@example.com' },
    ]);
  });

  test.each([
    ['single quotes', "'青木' <aoki@example.com>; '石井' <ishii@example.com>"],
    ['a line of their own', 'To: 青木 <aoki@example.com>\nCc: 石井 <ishii@example.com>'],
    ['a full-width semicolon', '青木 <aoki@example.com>；石井 <ishii@example.com>'],
  ])('can have %s', (_description, text) => {
    expect(parseNames(text)).toEqual(['青木', '石井']);
  });

  test('have an error for an address without a name', () => {
    const rows = parseRows('sue@example.com, Tom <tom@example.com>');

    expect(rows.map(({ error }) => error?.code)).toEqual(['required', undefined]);
  });
});
