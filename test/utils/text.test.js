import { collapseWhitespace, countCodePoints, toSearchKey } from '../../src/utils/text';

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('𠮷田')).toBe(2);
});

test.each([
  ['やまだ　たろう', 'ヤマダタロウ'],
  ['ﾔﾏﾀﾞ ﾀﾛｳ', 'ヤマダタロウ'],
  ['Ａｎｎ LEE', 'annlee'],
])('the search key of %j is %j', (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});

test('collapses white space of any width', () => {
  expect(collapseWhitespace(' 山田　\t太郎\n')).toBe('山田 太郎');
});
