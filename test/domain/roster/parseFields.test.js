import { parseRoster } from '../../../src/domain/roster/parseRoster';

const parseRow = (field, cell) => parseRoster(`name\t${field}\nTom\t${cell}`).rows[0];

test.each([
  ['reading', 'ｱｵｷ　ｹﾝｼﾞ', 'アオキ ケンジ'],
  ['phone', '０９０ー００００－０００１', '090-0000-0001'],
  ['phone', '9000000001', '09000000001'],
  ['phone', '90-0000-0001', '090-0000-0001'],
  ['phone', '13800000001', '13800000001'],
  ['email', 'ｔｏｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'tom@example.com'],
  ['email', 'なし', undefined],
  ['handicap', '１２．４', 12.4],
  ['handicap', '12,4', 12.4],
  ['handicap', '+2.1', -2.1],
  ['handicap', '0', 0],
  ['handicap', 'scratch', 0],
  ['handicap', '20くらい', 20],
  ['handicap', 'NH', undefined],
  ['attendance', '不参加', 'declined'],
  ['attendance', '残念ながら参加できません', 'declined'],
  ['attendance', '参加（懇親会は不参加）', 'attending'],
  ['attendance', '懇親会のみ参加', 'declined'],
  ['attendance', 'キャンセル待ち', 'undecided'],
  ['attendance', 'Not attending', 'declined'],
  ['attendance', 'Yes, no cart', 'attending'],
  ['attendance', 'No response', 'undecided'],
  ['attendance', '无法参加', 'declined'],
  ['attendance', '未报名', 'undecided'],
  ['attendance', '参加は見合わせます', 'declined'],
  ['attendance', '参加できそうにありません', 'declined'],
  ['attendance', '是非参加させていただきます', 'attending'],
  ['attendance', '参加で問題ありません', 'attending'],
  ['attendance', 'No longer playing', 'declined'],
  ['attendance', 'Will not be there', 'declined'],
  ['attendance', "Can't wait, I'm in", 'attending'],
  ['attendance', '不方便参加', 'declined'],
  ['attendance', '無法參加', 'declined'],
  ['attendance', '欠席→参加', 'attending'],
])('reads the %s %j as %j', (field, cell, expected) => {
  expect(parseRow(field, cell).values[field]).toBe(expected);
});

test('adds no zero in a list of North American numbers', () => {
  const { participants } = parseRoster('Name,Phone\nTom,7045550101\nAnn,(212) 555-0102');
  expect(participants[0].phone).toBe('7045550101');
});

test('leaves out an average score in a column that asks for either', () => {
  expect(parseRoster('Name,Handicap or average score\nTom,95\nAnn,12').participants).toEqual([
    { name: 'Tom' },
    { name: 'Ann', handicap: 12 },
  ]);
});

test.each([
  ['handicap', '平均100'],
  ['phone', '9.01E+09'],
  ['attendance', 'ask Ann'],
  ['attendance', '参加したいのですが、都合がつきません'],
])('reports the unreadable %s %j', (field, text) => {
  expect(parseRow(field, text).unreadValues).toEqual([{ field, text }]);
});

test.each([
  ['email', 'tom@', 'email', {}],
  ['handicap', '95', 'handicap', { min: '+10', max: 54 }],
  ['reading', 'ア'.repeat(201), 'tooLong', { max: 200 }],
])('gives the reason for an invalid %s', (field, cell, code, parameters) => {
  expect(parseRow(field, cell).error).toEqual({ field, code, parameters });
});
