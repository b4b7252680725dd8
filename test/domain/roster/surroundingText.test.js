// The titles, greetings, signatures and dividers around a list.
import { parseNames, parseRows, parseValues } from './parsedValues';

const listCertainNames = text =>
  parseValues(text)
    .filter(({ questions }) => !questions?.includes('name'))
    .map(({ name }) => name);

test.each([
  ['an addressee', '総務部 中西様\n\nお世話になります。\n・青木\n・石井'],
  ['a company', '・青木\n・石井\n・青空商事株式会社'],
  ['a signature of several lines', '1. 青木\n2. 石井\n\n篠田 麻衣\n秘書室\n東京都'],
  ['a title above people with details', '返事メモ\n青木 参加\n石井 欠席'],
  ['a reading above each name', 'アオキ ケンイチ\n青木 健一\nイシイ メグミ\n石井 恵'],
  ['a placing before a name', '・青木\n・石井\n・BB 奥田 将'],
  ['a signature as short as a name', '青木 健\n石井 恵\n\n篠田 麻衣'],
  ['a member number', '・青木\n・石井\n・A-0112'],
])('%s is no person without a question', (_description, text) => {
  expect(listCertainNames(text).map(name => name.slice(0, 2))).toEqual(['青木', '石井']);
});

test('the second of two parts of a line is a question', () => {
  expect(parseNames('Tom Hale, Blue Harbor')).toEqual(['Tom Hale', 'Blue Harbor?']);
});

test('a signature is no list when sentences outnumber its lines', () => {
  const text =
    'Hi Rob,\nThe invoice has arrived.\nKind regards,\nDenise Hall\nExecutive Assistant\nMarlow Ridge';

  expect(listCertainNames(text)).toEqual([]);
});

test('a lone name among sentences is a question', () => {
  expect(parseNames('お世話になります。\nご確認ください。\n\n篠田 麻衣')).toEqual(['篠田 麻衣?']);
});

test('the words after a comma in an unknown remark are not a second person', () => {
  expect(parseNames('霍晓岚——原定参加，现改为不参加')).toEqual(['霍晓岚?']);
});

test('an unread line with the bullet of the list is a question', () => {
  expect(parseNames('・代表取締役 梶原 義明\n・青木')).toEqual([
    expect.stringMatching(/\?$/),
    '青木',
  ]);
});

test('a person between a heading and a numbered list is not part of an invitation', () => {
  const text = '■参加\n青木\n■打ち上げから\n島崎\n■キャンセル待ち\n1) 浜口';

  expect(parseNames(text)).toContain('島崎?');
});

test.each([
  '弊社からは下記2名が参加いたします。',
  '大家好！五月例赛确认参加的名单如下：',
  'Please enter these two:',
])('the sentence %s asks for the reply of the people under it', sentence => {
  expect(parseRows(`${sentence}\n・青木\n・石井`).at(-1).questions).toEqual([
    { type: 'reply', text: sentence },
  ]);
});

test('a divider in a sign-up list asks for the reply of the people under it', () => {
  const values = parseValues('#接龙\n1. 张伟\n2. 王芳\n——满员，以下候补——\n3. 李娜');

  expect(values.at(-1)).toEqual({ name: '李娜', questions: ['reply'] });
});
