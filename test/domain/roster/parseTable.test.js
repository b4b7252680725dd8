import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { joinLines } from '../../../src/utils/plainText';
import { parseNames, parseRows, parseUnusedTexts, parseValues } from './parsedValues';

describe('headers', () => {
  test.each([
    'Name,E-mail,Handicap,RSVP',
    'PLAYER NAME,EMAIL_ADDRESS,H/C,PLAYING?',
    'Name of player,Your email,Playing Handicap,Are you able to come?',
    '氏　名,Ｅメール,ＨＤＣＰ,ご出欠',
    'お名前を入力してください,メールアドレス,ハンデを教えてください,コンペに参加しますか？',
    '1、您的姓名：,2、电子邮件,3、您的差点,4、是否参加本次比赛？',
  ])('reads %s', header => {
    expect(parseValues(`${header}\nTom Hale,tom@example.com,12,yes`)).toEqual([
      { name: 'Tom Hale', email: 'tom@example.com', handicap: 12, attendance: 'attending' },
    ]);
  });

  test.each([
    ['Contact No', '07700 900123', { phone: '07700 900123' }],
    ['連絡先', 'tom@example.com', { email: 'tom@example.com' }],
    ['Needs a lift?', 'Yes', { needsPickup: true, travelsIndependently: false }],
    ['上车地点', '南山', { pickupArea: '南山' }],
    ['備考', '左利き', { note: '左利き' }],
    ['参加区分', 'パーティーのみ', { attendance: 'attending', participation: 'party_only' }],
    ['候补', '是', { attendance: 'undecided', isWaiting: true }],
  ])('reads the column %s', (header, cell, expectedValues) => {
    expect(parseValues(`Name\t${header}\nTom\t${cell}`)).toEqual([
      { name: 'Tom', ...expectedValues },
    ]);
  });

  test.each([
    ['会費', '○'],
    ['懇親会の出欠', '出席'],
    ['前回HC', '20'],
    ['Course Handicap', '14'],
    ['Emergency contact phone', '555-010-0100'],
    ['Company Name', 'Acme'],
  ])('the column %s is a custom field', (header, cell) => {
    expect(parseValues(`${header}\tName\n${cell}\tTom`)).toEqual([
      { name: 'Tom', customEntries: [[header, cell]] },
    ]);
  });

  test('an empty column, row numbers and timestamps are no custom fields', () => {
    expect(parseValues('No,Entered,Name,Shirt\n1,2027/04/02 9:05,Tom,')).toEqual([{ name: 'Tom' }]);
  });

  test('two columns with one header are two custom fields', () => {
    expect(parseValues('Name,Size,Size\nTom,L,44')[0].customEntries).toEqual([
      ['Size', 'L'],
      ['Size #3', '44'],
    ]);
  });

  test('prefers the mobile number', () => {
    expect(parseValues('氏名,自宅電話,携帯\n青木,03-0000-0001,090-0000-0001')[0].phone).toBe(
      '090-0000-0001',
    );
  });

  test.each([
    ['a header with unknown words', 'Name,Playing in the skins game?\nTom,Yes'],
    ['two name columns', '名字,名前\n青木,健'],
    ['a column of guests', 'Name,Guest name\nTom Hale,Ann Lee'],
    ['check marks under an unknown header', 'Name,Round\nTom,x'],
    ['OUT without a header', 'OUT\t8:00\tTom Hale'],
    ['two reply columns', 'Name,2026 RSVP,2027 RSVP\nTom,Yes,No'],
    ['a second column of names without a header', 'Tom Hale\tAcme Widgets'],
  ])('%s is a question, and gives no reply', (_description, text) => {
    const { questions, rows } = parseRoster(text);

    expect([questions, rows.map(row => row.values.attendance)]).toEqual([['column'], [undefined]]);
  });
});

test.each([
  [
    'a preferred name',
    'First Name,Last Name,Preferred Name\nMichael,Smith,Mike',
    ['Michael Smith'],
  ],
  ['a middle name', 'First Name,Middle Name,Last Name\nMichael,John,Smith', ['Michael Smith']],
  [
    "a spouse's name",
    'Spouse Name,First Name,Last Name\nJane Smith,Michael,Smith',
    ['Michael Smith'],
  ],
  ['CJK name parts', '名,姓\n健,青木', ['青木 健']],

  ['labelled title rows', '若葉会\n幹事氏名\t山本\n\n氏名\tハンデ\n青木\t3', ['青木']],
  ['a repeated header', '氏名\tHC\n青木\t3\nINコース\n氏名\tHC\n石井\t4', ['青木', '石井']],
  ['totals and footnotes', 'No,氏名,HC\n1,青木,3\n2,,\n,出席,1\n合計,1名,\n,※自己申告,', ['青木']],
  ['summary rows', 'Name,HC\nTom,10\nAverage handicap,10\nNumber of players,1', ['Tom']],
  ['several names in a cell', '参加\t青木、石井\n欠席\t江口', ['青木', '石井', '江口']],
  ['a code fence', '```\nEmail,Name\n,Tom\n```', ['Tom']],
  ['nothing under its header', 'Email,Name', []],
  ['an unbalanced quote', 'Name,HC\n"Tom,1\nAnn,2', ['Tom', 'Ann']],
  ['columns aligned with spaces', 'Name       HC\nTom Hale   12', ['Tom Hale']],
  ['a name that is a common word', 'Name,HC\nWill Sunday,3', ['Will Sunday']],
])('reads the names of a table with %s', (_description, text, expectedNames) => {
  expect(parseNames(text)).toEqual(expectedNames);
});

test.each([
  ['remarks beside the names', 'No\t氏名\n1\t青木（参加）\n2\t石井（欠席）'],
  ['a row of marks under a row of names', '名前\t青木\t石井\n出欠\t○\t×'],
  ['heading rows', 'No\t氏名\n【参加】\n1\t青木\n【欠席】\n2\t石井'],
])('reads the replies from %s', (_description, text) => {
  expect(parseValues(text)).toEqual([
    { name: '青木', attendance: 'attending' },
    { name: '石井', attendance: 'declined' },
  ]);
});

test('columns for the round and the party give what each person joins', () => {
  expect(parseValues('氏名,ゴルフ,懇親会\n青木,○,×\n石井,×,○\n江口,×,×')).toEqual([
    { name: '青木', attendance: 'attending', participation: 'golf_only' },
    { name: '石井', attendance: 'attending', participation: 'party_only' },
    { name: '江口', attendance: 'declined' },
  ]);
});

test('the check marks under a header that is a reply share one question', () => {
  const rows = parseRows('氏名\t参加\t不参加\n青木\t○\t\n石井\t\t○\n江口\t\t○');
  const question = { type: 'reply', text: '不参加 ○' };

  expect(rows.map(row => row.questions)).toEqual([[], [question], [question]]);
});

test('a row without the full name and the reply that the others have asks', () => {
  const text = 'Name,HC,RSVP\nTom Hale,12,Yes\nAnn Lee,20,No\nHighest,20,';

  expect(parseNames(text)).toEqual(['Tom Hale', 'Ann Lee', 'Highest?']);
});

test.each([
  ['備考', '4/20キャンセル'],
  ['変更後', '未定'],
  ['Withdrawn', 'Y'],
])('a cell under %s that contradicts the reply asks', (header, cell) => {
  expect(parseNames(`氏名,出欠,${header}\n青木,○,${cell}`)).toEqual(['青木?']);
});

describe('form responses', () => {
  const parseResponses = (...lines) => parseValues(joinLines('Timestamp,Name,HC,RSVP', ...lines));

  test.each([
    ['oldest first', '2027/04/02 9:00,Tom,12,yes', '2027/04/02 1:05 午後,Tom,,no'],
    ['newest first', '4/13/2027 9:00,Tom,,no', '4/2/2027 18:00,Tom,12,yes'],
    ['with the day first', '01/05/2027 9:00,Tom,,no', '30/04/2027 9:00,Tom,12,yes'],
  ])('sorted %s give the latest reply, and its blanks erase nothing', (_description, ...lines) => {
    expect(parseResponses(...lines)).toEqual([
      { name: 'Tom', handicap: 12, attendance: 'declined' },
    ]);
  });

  test.each([
    ['dates that can be in either order', '03/04/2027 9:00,Tom,,no', '04/03/2027 9:00,Tom,,yes'],
    ['an unread later reply', '9:00,Tom,,yes', '9:30,Tom,,changed my mind'],
  ])('with %s ask', (_description, ...lines) => {
    expect(parseResponses(...lines)).toEqual([{ name: 'Tom', questions: ['reply'] }]);
  });

  test('from namesakes with different addresses are two people', () => {
    expect(
      parseNames('Timestamp,Name,Email\n9:00,Tom,a@example.com\n9:05,Tom,b@example.com'),
    ).toEqual(['Tom', 'Tom']);
  });
});

test.each([
  ['a group column', 'Group,Time,Name\n1,8:00,Tom\n1,8:00,Ann\n2,1:08 PM,Sue'],
  ['merged cells', '組,スタート,氏名\n第1組,8時00分,Tom\n,,Ann\n第2組,13:08,Sue'],
  ['a row per group', 'Group,Tee time,Player 1,Player 2\n1,8:00,Tom,Ann\n2,13:08,Sue,TBD'],
  ['a cell per group', '组别\t时间\t球员\nA\t8:00\tTom、Ann\nB\t13:08\tSue'],
])('reads groups from %s', (_description, text) => {
  expect(parseRows(text).map(({ values, group }) => [values.name, group])).toEqual([
    ['Tom', { number: 1, startTime: '08:00' }],
    ['Ann', { number: 1, startTime: '08:00' }],
    ['Sue', { number: 2, startTime: '13:08' }],
  ]);
});

test('each handicap of a pairing sheet stays with its player', () => {
  expect(parseValues('氏名\tHC\t氏名\tHC\n青木\t\t石井\t24')).toEqual([
    { name: '青木' },
    { name: '石井', handicap: 24 },
  ]);
});

describe('without a header', () => {
  test('the cells give the meanings', () => {
    expect(parseValues('1,営業部,青木 健,あおき けん,090-0000-0001,12.4,参加')).toEqual([
      {
        name: '青木 健',
        reading: 'あおき けん',
        phone: '090-0000-0001',
        handicap: 12.4,
        attendance: 'attending',
      },
    ]);
  });

  test('whole numbers stay unused', () => {
    expect(parseUnusedTexts('青木 健\t34\n石井 真由\t28')).toEqual(['34', '28']);
  });
});

test('an ignored line is a person on request', () => {
  expect(parseNames('Name\tHC\nTom\t3\nSpring Open\t', { nameLineNumbers: [3] })).toEqual([
    'Tom',
    'Spring Open',
  ]);
});

test('an ignored line is a person on request among repeated form responses', () => {
  const text = 'Timestamp,Name\n9:00,Tom\n9:05,Tom\nAnn';

  expect(parseNames(text, { nameLineNumbers: [4] })).toEqual(['Tom', 'Ann']);
});
