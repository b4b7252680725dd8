import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseParticipants } from './parsedValues';

test.each(['高橋 了', '我妻 善一', '曽我 一郎', '的場 浩', '瀬戸 かをり', 'クリストファー'])(
  'the name %s is not taken for a sentence',
  name => {
    expect(parseParticipants(`青木 健\n${name}`)).toEqual([{ name: '青木 健' }, { name }]);
  },
);

test('a kana name after a slash is the reading', () => {
  expect(parseParticipants('青木 健 / アオキ ケン / 090-0000-0001')).toEqual([
    { name: '青木 健', reading: 'アオキ ケン', phone: '090-0000-0001' },
  ]);
});

test('a transport remark after a name is removed', () => {
  expect(parseParticipants('青木 健 車出し可\n石井 愛 送迎希望')).toEqual([
    { name: '青木 健' },
    { name: '石井 愛' },
  ]);
});

test('subheadings keep the status of the heading above them', () => {
  expect(parseParticipants('【参加】\n＜営業部＞\n青木\n＜総務部＞\n石井')).toEqual([
    { name: '青木', attendance: 'attending' },
    { name: '石井', attendance: 'attending' },
  ]);
});

test('a heading in the same style does not take the status of an empty section above it', () => {
  expect(parseParticipants('【不参加】\n【ゲスト】\n青木')).toEqual([{ name: '青木' }]);
});

test('a guest count attached to a name is reported as unread', () => {
  expect(parseRoster('#接龙\n1. 马磊+1').rows).toMatchObject([
    { values: { name: '马磊' }, unreadValues: [{ text: '+1' }] },
  ]);
});

test('the sign-up marker is a heading, not a line without a name', () => {
  expect(parseRoster('#接龙\n1. 马磊').ignoredLines).toMatchObject([
    { reason: { code: 'heading' } },
  ]);
});
