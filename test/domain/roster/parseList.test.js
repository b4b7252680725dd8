import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseNames, parseParticipants } from './parsedValues';

test.each([
  ['numbers', '①青木\n２．石井\n(3) 江口\n4.'],
  ['bullets', '・青木さん\n- 石井 様\n○江口（初参加）'],
  ['other markers', 'a) 青木\n⑵ 石井\n▼江口※初参加'],
  ['department labels', '営業部：青木、石井\n総務部：江口'],
  ['average scores', '青木 平均スコア90\n石井（平均100）\n江口'],
  ['ideographic commas', '青木さん、石井（車、4人乗り）、江口'],
  ['ASCII commas', '青木,石井\n江口'],
  ['commas and a remark', '青木, 石井, 江口 (2回目)'],
  ['a sentence about a listed person', '青木、石井、江口\n青木さんは車出しお願いします'],
  ['middle dots', '青木・石井・江口'],
  ['spaces', '青木 石井 江口'],
  ['inline numbers', '1.青木 2.石井 3.江口'],
  [
    'a greeting and a signature',
    'みなさんこんばんは\n青木\n石井\n江口\n\nよろしくお願いします\n山本',
  ],
  ['event details', '日時：5月15日\n幹事：山本\n・青木\n・石井\n・江口\n持ち物\n・帽子'],
  ['groups and starting tees', '【OUT】\n1組 8:00 青木、石井\n【IN】\n2組：江口'],
])('reads only the names of a list with %s', (description, text) => {
  expect(parseParticipants(text)).toEqual([{ name: '青木' }, { name: '石井' }, { name: '江口' }]);
});

test.each([
  '佐々木 ますみ',
  'ジョン・スミス',
  '𠮷田 一',
  '阿部',
  'J.R. Smith',
  'Colm Reid, Jr.',
  'Minh To',
  'Tom Guest',
  'In-Kyung Kim',
  'Mary-Jane van der Berg',
])('keeps the name %s whole', name => {
  expect(parseNames(name)).toEqual([name]);
});

test('reads lines of "Last, First" as one person each', () => {
  expect(parseNames('Hale, Tom\nLee, Ann')).toEqual(['Hale, Tom', 'Lee, Ann']);
});

test.each([
  ['Japanese headings', '■参加（1名）\nTom\n\n🔺保留中\nAnn\n＜欠席＞\nSue'],
  ['inline headings', '参加：Tom\n【未回答】Ann\n不参加　Sue'],
  [
    'English headings',
    "Hi all, here is the list:\nIn (1):\nTom\nMaybe - Ann\nCan't make it: Sue\n\nCheers,\nDave",
  ],
  ['Chinese headings', '各位球友大家好！\n【已报名】\n1、Tom\n待定：Ann\n请假（1人）：Sue'],
  [
    'introductory sentences',
    '参加者は以下の通りです。\nTom\nまだ返事がない人\nAnn\n欠席の方は以下です\nSue',
  ],
  ['headings without a colon', 'Confirmed\nTom\nYet to reply\nAnn\nUnable to attend\nSue'],
  ['Traditional Chinese headings', '參加\nTom\n未回覆\nAnn\n請假\nSue'],
  ['numbered headings', '一、参加人员\nTom\n2. 未定\nAnn\n3. 欠席者\nSue'],
  ['sentences', '参加はTomさんです。\n未定はAnnさんです。\n欠席はSueさんです。'],
  [
    'headings, not from the reasons under them',
    'Yes:\nTom (might be late)\nMaybe:\nAnn（前回欠席）\nNo:\nSue (going to a wedding)',
  ],
  ['plain remarks that correct their heading', '【未定】\nTom→参加します\nAnn\nSue（欠席）'],
  ['Japanese remarks', 'Tom：参加\nAnn（未定）\nSueさんは欠席です'],
  ['English remarks', 'Tom - yes\nAnn (not sure)\nSue out'],
  ['leading marks', '○Tom\n△Ann\n×Sue'],
  ['trailing marks', 'Tom ✅\nAnn?\nSue ×'],
  ['a sign-up chain', '#Group Note\nPine Hills\n\n1. Tom\n2. Ann 待定\n3. Sue（请假）'],
])('reads attendance from %s', (description, text) => {
  expect(parseParticipants(text)).toEqual([
    { name: 'Tom', attendance: 'attending' },
    { name: 'Ann', attendance: 'undecided' },
    { name: 'Sue', attendance: 'declined' },
  ]);
});

test.each([
  ['beside the name', '青木 HC12 090-0000-0001 aoki@example.com'],
  ['after commas', '1. 青木，差点12，090-0000-0001，aoki@example.com'],
  ['on labelled lines', '氏名：青木\nハンデ：12\n電話：090-0000-0001\nメール：aoki@example.com'],
])('reads details %s', (description, text) => {
  expect(parseParticipants(text)).toEqual([
    { name: '青木', phone: '090-0000-0001', email: 'aoki@example.com', handicap: 12 },
  ]);
});

describe('a sign-up chain', () => {
  test('reads a bare number as the handicap when the instructions ask for it', () => {
    expect(parseParticipants('#接龙\n格式：姓名+差点\n1. 张伟 18')[0].handicap).toBe(18);
  });

  test('does not read an average score as the requested handicap', () => {
    expect(parseParticipants('#接龙\n格式：姓名+差点\n1. 张伟 平均 48')).toEqual([
      { name: '张伟', attendance: 'attending' },
    ]);
  });

  test('accepts a nickname that reads like a phrase', () => {
    expect(parseNames('#接龙\n1. 快乐的小王\n2. 老刘 开车')).toEqual(['快乐的小王', '老刘']);
  });

  test('counts an entry once across repeated messages', () => {
    expect(parseNames('#接龙\n1. 张伟\n#接龙\n1. 张伟\n2. 王芳')).toEqual(['张伟', '王芳']);
  });
});

test.each(['1. 【欠席】青木\n2. 石井', '欠席は青木さんです。\n石井さん'])(
  'the status in the first line of %j does not apply to the second',
  text => {
    expect(parseParticipants(text)).toEqual([
      { name: '青木', attendance: 'declined' },
      { name: '石井' },
    ]);
  },
);

test.each([
  'Tom, Ann and Sue',
  'Tom, Ann, and Sue',
  'Tom - yes, Ann - no, Sue',
  'Tom HCP 12, Ann avg 95, Sue',
  'Hi all,\nTom, Ann, Sue\nThanks, Dave',
])('reads %j as a list, not as table rows', text => {
  expect(parseNames(text)).toEqual(['Tom', 'Ann', 'Sue']);
});

test('splits Chinese names at 和', () => {
  expect(parseNames('请假：张伟、王芳和李明等3人')).toEqual(['张伟', '王芳', '李明']);
});

test('reads a full-width decimal comma', () => {
  expect(parseParticipants('张伟 差点１２，５')).toEqual([{ name: '张伟', handicap: 12.5 }]);
});

describe('a word after a numbered full name', () => {
  const text = '1. 青木 健 前泊';

  test('is not another person', () => {
    expect(parseNames(text)).toEqual(['青木 健']);
  });

  test('is reported as unread', () => {
    expect(parseRoster(text).rows[0].unreadValues).toEqual([{ field: 'remark', text: '前泊' }]);
  });
});

describe('recipients', () => {
  test('keeps a comma inside a name', () => {
    expect(
      parseParticipants('To: "Hale, Tom" <tom@example.com>; Lee, Ann <ann@example.com>'),
    ).toEqual([
      { name: 'Hale, Tom', email: 'tom@example.com' },
      { name: 'Lee, Ann', email: 'ann@example.com' },
    ]);
  });

  test('reports an address without a name as invalid', () => {
    const { rows } = parseRoster('sue@example.com, Tom <tom@example.com>, ann@example.com');
    expect(rows.map(({ error }) => error?.code)).toEqual(['required', undefined, 'required']);
  });
});

test('a plus sign before a remark is not part of the name', () => {
  expect(parseNames('1. Ann Lee + guest')).toEqual(['Ann Lee']);
});

describe.each(['Ann Lee 14.2', 'Ann Lee (14.2)', 'Ann Lee - 14.2'])('the number in "%s"', text => {
  test('is reported as unread', () => {
    expect(parseRoster(text).rows[0].unreadValues).toEqual([{ field: 'number', text: '14.2' }]);
  });

  test('is the handicap on request', () => {
    expect(parseRoster(text, { hasHandicaps: true }).participants).toEqual([
      { name: 'Ann Lee', handicap: 14.2 },
    ]);
  });
});
