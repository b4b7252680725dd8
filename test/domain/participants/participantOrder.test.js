import { sortByReading } from '../../../src/domain/participants/participantOrder';

const sortNames = (people, language = 'ja') =>
  sortByReading(
    people.map(([name, reading = null]) => ({ name, reading })),
    language,
  ).map(({ name }) => name);

test('hiragana and katakana readings sort together, before names without a reading', () => {
  const people = [
    ['無読'],
    ['加藤', 'カトウ'],
    ['和田', 'わだ'],
    ['青木', 'あおき'],
    ['後藤', 'ｺﾞﾄｳ'],
  ];
  expect(sortNames(people)).toEqual(['青木', '加藤', '後藤', '和田', '無読']);
});

test.each(['ja', 'en'])('in %s, Han names without a reading keep their entry order', language => {
  expect(sortNames([['佐藤'], ['渡辺'], ['青木', 'アオキ'], ['安藤']], language)).toEqual([
    '青木',
    '佐藤',
    '渡辺',
    '安藤',
  ]);
});

test('in Chinese, Han names sort by pinyin', () => {
  expect(sortNames([['张伟'], ['陈静'], ['王芳'], ['李明']], 'zh')).toEqual([
    '陈静',
    '李明',
    '王芳',
    '张伟',
  ]);
});

test('Latin names sort regardless of letter case', () => {
  expect(sortNames([['ben'], ['Cat'], ['Ann']])).toEqual(['Ann', 'ben', 'Cat']);
});
