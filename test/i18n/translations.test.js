import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TRANSLATION_FILES } from '../../src/i18n/translationFiles';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const flattenTree = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`),
  );

/** Japanese and Chinese have only the `_other` form of a plural or an ordinal. */
const listEntries = language =>
  TRANSLATION_FILES.flatMap(file => flattenTree(file[language])).filter(
    ([key]) => !/_(one|two|few)$/.test(key),
  );

const listPlaceholdersByKey = language =>
  Object.fromEntries(
    listEntries(language).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

const keys = listEntries('en').map(([key]) => key.replace(/_other$/, ''));

const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(file => file.endsWith('.js'))
  .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
  .join('\n');

const listCaptures = pattern => Array.from(source.matchAll(pattern), match => match[1]);

test.each(['ja', 'zh'])('%s has the keys and placeholders of English', language => {
  expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
});

test('no key is defined in two files', () => {
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every literal key and refusal code in the source has a translation', () => {
  const usedKeys = [
    ...listCaptures(/\bt\(\s*'([\w.]+)'/g),
    ...listCaptures(/new RefusalError\(\s*'(\w+)'/g).map(code => `refusal.${code}`),
  ];
  expect(usedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

test('every key is used in the source', () => {
  const templatePrefixes = listCaptures(/`(\w+\.[\w.]*)\$\{/g);
  const isUsed = key =>
    /^(refusal|validation)\./.test(key)
      ? source.includes(`'${key.split('.')[1]}'`)
      : source.includes(`'${key}'`) || templatePrefixes.some(prefix => key.startsWith(prefix));
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
