import { parseRoster } from '../../../src/domain/roster/parseRoster';
import { parseNames } from './parsedValues';

test.each([
  ['山田 太郎 佐藤 花子', ['山田 太郎', '佐藤 花子']],
  ['青木 金子 石井', ['青木', '金子', '石井']],
  ['太郎 次郎 花子', ['太郎', '次郎', '花子']],
])('only a given name joins the family name before it in %s', (text, expectedNames) => {
  expect(parseNames(text)).toEqual(expectedNames);
});

test('full names without an inner space stay separate people', () => {
  expect(parseNames('田中誠 佐藤花子 高橋健')).toEqual(['田中誠', '佐藤花子', '高橋健']);
});

test('reports words that can be family names or full names', () => {
  expect(parseRoster('1組 青木 翔 江口 恵').ambiguousNames).toBe('青木 翔 江口 恵');
});

test.each([
  ['recognised full names', '山田 太郎 佐藤 花子'],
  ['full names without an inner space', '山田健太 佐藤真由 高橋健 江口恵'],
  ['an odd number of words', '青木 石井 江口'],
  ['a Chinese list', '报名：\n张三 李四 王五 赵六'],
])('reports no ambiguity for %s', (_description, text) => {
  expect(parseRoster(text).ambiguousNames).toBeNull();
});

test.each([
  [true, ['青木 翔', '江口 恵']],
  [false, ['青木', '翔', '江口', '恵']],
])('hasFullNames %s decides ambiguous words', (hasFullNames, expectedNames) => {
  expect(parseNames('青木 翔 江口 恵', { hasFullNames })).toEqual(expectedNames);
});

describe('a line with one recognised given name', () => {
  const NAMES = '青木 大輔 石井';

  test('is reported as ambiguous', () => {
    expect(parseRoster(NAMES).ambiguousNames).toBe(NAMES);
  });

  test.each([
    [true, ['青木 大輔', '石井']],
    [false, ['青木', '大輔', '石井']],
  ])('follows hasFullNames %s', (hasFullNames, expectedNames) => {
    expect(parseNames(NAMES, { hasFullNames })).toEqual(expectedNames);
  });
});
