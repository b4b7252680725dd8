import { parseNames, parseParticipants } from './parsedValues';

describe('headers', () => {
  test.each([
    ['Name,E-mail,Handicap,RSVP'],
    ['PLAYER NAME,EMAIL_ADDRESS,H/C,PLAYING?'],
    ['Name of player,Your email,HCP,Are you able to come?'],
    ['氏　名,Ｅメール,ＨＤＣＰ,ご出欠'],
    ['お名前を入力してください,メールアドレス,ハンデを教えてください,コンペに参加しますか？'],
    ['1、您的姓名：,2、电子邮件,3、您的差点,4、是否参加本次比赛？'],
  ])('reads %s', header => {
    expect(parseParticipants(header, 'Tom Hale,tom@example.com,12,yes')).toEqual([
      { name: 'Tom Hale', email: 'tom@example.com', handicap: 12, attendance: 'attending' },
    ]);
  });

  test.each([
    ['平均スコア', '52'],
    ['Course Handicap', '14'],
    ['前回HC', '20'],
    ['懇親会の出欠', '出席'],
    ['是否参加晚宴', '是'],
    ['参加費', '○'],
    ['Emergency contact phone', '555-010-0100'],
    ['Company Name', 'Acme'],
  ])('ignores the column %s', (header, cell) => {
    expect(parseParticipants(`${header}\tName`, `${cell}\tTom`)).toEqual([{ name: 'Tom' }]);
  });

  test('does not read row numbers under Index as handicaps', () => {
    expect(parseParticipants('Index,Name', '1,Tom', '2,Ann')).toEqual([
      { name: 'Tom' },
      { name: 'Ann' },
    ]);
  });

  test('prefers the mobile number', () => {
    expect(parseParticipants('氏名,自宅電話,携帯', '青木,03-0000-0001,090-0000-0001')).toEqual([
      { name: '青木', phone: '090-0000-0001' },
    ]);
  });

  test('prefers the filled of two name columns', () => {
    expect(parseNames('完了時刻\tメール\t名前\tお名前\n9:01\tanonymous\t\t青木 健')).toEqual([
      '青木 健',
    ]);
  });

  test('reads a contact column that mixes numbers and addresses', () => {
    expect(parseParticipants('氏名,連絡先', '青木,aoki@example.com', '石井,090-0000-0001')).toEqual(
      [
        { name: '青木', email: 'aoki@example.com' },
        { name: '石井', phone: '090-0000-0001' },
      ],
    );
  });

  test('joins a header of two rows', () => {
    expect(parseParticipants('氏名,,HC', '姓,名,', '青木,健,10')).toEqual([
      { name: '青木 健', handicap: 10 },
    ]);
  });

  test('finds the header below labelled title rows', () => {
    expect(parseNames('若葉会\n幹事氏名\t山本\n\n氏名\tハンデ\n青木\t3')).toEqual(['青木']);
  });
});

describe('names', () => {
  test.each([
    ['CJK parts family first', '名,姓\n健,青木', ['青木 健']],
    ['Latin parts given first', 'Surname;Forename\nMüller;Jan', ['Jan Müller']],
    ['名字 beside 名前', '名字,名前\n青木,健', ['青木 健']],
    ['parts under a merged header', '氏名\t\t出欠\n青木\t健\t○', ['青木 健']],
    [
      'a pairing sheet',
      '組\t氏名\t氏名\n1\t◎青木 健\t石井 真由\n2\t江口 聡\t\n敬称略',
      ['青木 健', '石井 真由', '江口 聡'],
    ],
    [
      'numbered player columns',
      'Time,Player 1,Player 2\n8:00,Tom,Ann\n8:10,Sue,TBD',
      ['Tom', 'Ann', 'Sue'],
    ],
    [
      'players under a merged header',
      '組\tメンバー\t\t\n1\t青木\t石井\t江口',
      ['青木', '石井', '江口'],
    ],
    ['a repeated header', '氏名\tHC\n青木\t3\nINコース\n氏名\tHC\n石井\t4', ['青木', '石井']],
    [
      'totals and footnotes',
      'No,氏名,HC\n1,青木,3\n2,,\n,出席,1\n合計,1名,\n,※自己申告,',
      ['青木'],
    ],
    ['summary rows', 'Name,HC\nTom,10\nAverage handicap,10\nNumber of players,1', ['Tom']],
    ['a course’s form', '代表者氏名,山本,電話\n氏名,性別,年齢\n青木,男,40', ['青木']],
    ['several names in a cell', '参加\t青木、石井\n欠席\t江口', ['青木', '石井', '江口']],
    ['an unbalanced quote', 'Name,HC\n"Tom,1\nAnn,2', ['Tom', 'Ann']],
    ['columns aligned with spaces', 'Name       HC\nTom Hale   12', ['Tom Hale']],
    ['a compatibility ideograph', '氏名,HC\n\ufa19田,3', ['\ufa19田']],
  ])('reads %s', (description, text, expected) => {
    expect(parseNames(text)).toEqual(expected);
  });

  test('keeps each handicap of a pairing sheet with its player', () => {
    expect(parseParticipants('氏名\tHC\t氏名\tHC', '青木\t\t石井\t24')).toEqual([
      { name: '青木' },
      { name: '石井', handicap: 24 },
    ]);
  });
});

test.each([
  ['ticks under each status', '氏名\t参加\t不参加\n青木\t○\t\n石井\t\t○'],
  ['names under each status', '参加\t不参加\n青木\t石井'],
  ['remarks beside the names', '氏名\t所属\n青木（参加）\t営業\n石井（欠席）\t総務'],
  ['a row of marks under a row of names', '名前\t青木\t石井\n出欠\t○\t×'],
  ['heading rows', '氏名\t所属\n【参加】\n青木\t営業\n【欠席】\n石井\t総務'],
])('reads attendance from %s', (description, text) => {
  expect(parseParticipants(text)).toEqual([
    { name: '青木', attendance: 'attending' },
    { name: '石井', attendance: 'declined' },
  ]);
});

test('an unreadable later response does not keep the earlier answer', () => {
  expect(
    parseParticipants('Timestamp,Name,RSVP', '9:00,Tom,yes', '9:30,Tom,changed my mind'),
  ).toEqual([{ name: 'Tom' }]);
});

describe('without a header', () => {
  test('infers the columns from their cells', () => {
    expect(parseParticipants('1,営業部,青木 健,あおき けん,090-0000-0001,12.4,参加')).toEqual([
      {
        name: '青木 健',
        reading: 'あおき けん',
        phone: '090-0000-0001',
        handicap: 12.4,
        attendance: 'attending',
      },
    ]);
  });

  test('does not guess that whole numbers are handicaps', () => {
    expect(parseParticipants('青木 健\t34', '石井 真由\t28.0')).toEqual([
      { name: '青木 健' },
      { name: '石井 真由' },
    ]);
  });

  test('reads labelled whole numbers as handicaps', () => {
    expect(parseParticipants('张伟\t差点12')).toEqual([{ name: '张伟', handicap: 12 }]);
  });

  test('joins given and family names', () => {
    expect(parseNames('Tom\tHale\ttom@example.com')).toEqual(['Tom Hale']);
  });

  test('does not read a company as a second player', () => {
    expect(parseNames('Tom Hale\tAcme Widgets')).toEqual(['Tom Hale']);
  });

  test('skips a title', () => {
    expect(parseNames('Spring Classic\n1\tTom Hale\n2\tAnn Lee')).toEqual(['Tom Hale', 'Ann Lee']);
  });

  test('does not read the starting tee as attendance', () => {
    expect(parseParticipants('OUT\t8:00\t青木 健\t石井 真由')).toEqual([
      { name: '青木 健' },
      { name: '石井 真由' },
    ]);
  });
});
