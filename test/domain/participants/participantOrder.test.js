import { sortByReading } from '../../../src/domain/participants/participantOrder';

const sortNames = people =>
  sortByReading(people.map(([name, reading = null]) => ({ name, reading }))).map(
    ({ name }) => name,
  );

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

test('Chinese names sort by pinyin', () => {
  expect(sortNames([['张伟'], ['陈静'], ['王芳'], ['李明']])).toEqual([
    '陈静',
    '李明',
    '王芳',
    '张伟',
  ]);
});

test('Latin names sort regardless of letter case', () => {
  expect(sortNames([['ben'], ['Cat'], ['Ann']])).toEqual(['Ann', 'ben', 'Cat']);
});
