// The keys by which a pasted name is compared with the names of participants.
import { compact, uniq } from 'es-toolkit/array';
import { toLooseKey } from '../../../utils/search';
import { collapseWhitespace } from '../../../utils/text';
import { isJapaneseFamilyName, removeTitles } from '../names';
import { splitWordList } from '../vocabulary/createLexicon';
import { GIVEN_NAME_FORMS } from '../vocabulary/nameWords';

const INVERTED_NAME = /^([^,]+), ?(?![JS]r\b)(.+)$/;
const BRACKETS = /[()（）]/g;
const KANJI = /[㐀-鿿\uf900-\ufaff\ud840-\udfff]/g;
const FAMILIAR_PREFIX = /^[老小阿](?=.$)/;

const GIVEN_NAMES_BY_FORM = new Map(
  splitWordList(GIVEN_NAME_FORMS)
    .map(forms => forms.split(' '))
    .flatMap(forms => forms.map(form => [form, forms[0]])),
);

/**
 * `key` ignores accents, punctuation, spaces, "Last, First" order, honorifics, job titles and old
 * forms of kanji. `kanji` keeps those forms, because 渡辺 and 渡邊 can be two people.
 */
export const describeName = name => {
  const bareName = removeTitles(collapseWhitespace(name).replace(INVERTED_NAME, '$2 $1'));
  const words = compact(bareName.replace(BRACKETS, '').split(/[ ,]/).map(toLooseKey));
  return {
    key: words.join(''),
    words,
    kanji: bareName.match(KANJI)?.join('') ?? '',
    hasBracketedInitial: /[)）]$/.test(bareName),
    // Mrs Lee can be the wife of the only Lee.
    honorific: words.length === 1 ? /^mrs?\b|^.(先生|女士)$/i.exec(name)?.[0] : undefined,
  };
};

/** Lists keys of which two names share at least one if `compareNames` relates them. */
export const listIndexKeys = ({ key, words, kanji }) =>
  kanji ? uniq([key[0], key.replace(FAMILIAR_PREFIX, '')[0], ...words]) : words;

const isSameWord = (first, second) =>
  (GIVEN_NAMES_BY_FORM.get(first) ?? first) === (GIVEN_NAMES_BY_FORM.get(second) ?? second);

/** Whether `short` is certainly a way to write `full`: 佐藤, 佐藤（健）, "Tom", "T. Hale", "Tom H". */
const isShortForm = (short, full) => {
  if (short.kanji && full.key.startsWith(short.key) && !full.words.includes(short.key)) {
    const isFamilyName =
      full.words.length === 1 &&
      short.key.length > 1 &&
      (isJapaneseFamilyName(short.key) || (short.key.length === 2 && full.key.length > 3));
    return short.hasBracketedInitial || isFamilyName;
  }
  if (short.words.length === 1) {
    return full.words.some(word => isSameWord(word, short.key));
  }
  const pairs = [0, -1].map(index => [short.words.at(index), full.words.at(index)]);
  return (
    !short.kanji &&
    short.words.length === 2 &&
    pairs.some(pair => isSameWord(...pair)) &&
    pairs.every(([word, fullWord]) => isSameWord(word, fullWord) || word === fullWord[0])
  );
};

const isSimilar = (first, second) => {
  if (first.kanji) {
    const start = first.key.replace(FAMILIAR_PREFIX, '');
    const isFamiliar = start !== first.key && !isJapaneseFamilyName(first.key);
    return first.words.length === 1 && second.key.startsWith(isFamiliar ? start : first.key);
  }
  const isReversed = first.words.toReversed().join('') === second.key;
  const hasFamilyName = first.words.length > 1 && first.words.at(-1) === second.words.at(-1);
  return isReversed || (hasFamilyName && second.words[0].startsWith(first.words[0]));
};

/** Relates two results of describeName: 'same', 'short' (see isShortForm), 'similar' or null. */
export const compareNames = (pasted, stored) => {
  if (pasted.key === '' || stored.key === '') {
    return null;
  }
  if (pasted.key === stored.key) {
    return pasted.kanji === stored.kanji && pasted.honorific === stored.honorific
      ? 'same'
      : 'similar';
  }
  if (isShortForm(pasted, stored)) {
    return pasted.honorific ? 'similar' : 'short';
  }
  const isRelated =
    isShortForm(stored, pasted) || isSimilar(pasted, stored) || isSimilar(stored, pasted);
  return isRelated ? 'similar' : null;
};
