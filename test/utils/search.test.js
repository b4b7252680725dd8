import { filterByQuery } from '../../src/utils/search';

const NAMES = ['渡邊 茂', '髙橋 愛', '𠮷田 健', '高木 誠'];

test.each([
  ['渡辺', ['渡邊 茂']],
  ['高橋', ['髙橋 愛']],
  ['吉田', ['𠮷田 健']],
])('the query %s finds the kanji variant %j', (query, expected) => {
  expect(filterByQuery(NAMES, query, name => [name])).toEqual(expected);
});
