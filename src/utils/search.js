import { toSearchKey } from './text';

/** Older forms of kanji that are frequent in names, with the form that people type instead. */
const COMMON_KANJI_FORMS = new Map(
  '髙高 﨑崎 邊辺 邉辺 齋斉 齊斉 斎斉 澤沢 濱浜 濵浜 廣広 𠮷吉'
    .split(' ')
    .map(pair => Array.from(pair)),
);
/** Latin letters that Unicode does not decompose into a plain letter and an accent. */
const PLAIN_LATIN_FORMS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

const COMMON_FORMS = new Map([...COMMON_KANJI_FORMS, ...Object.entries(PLAIN_LATIN_FORMS)]);
const LETTER_VARIANTS = new RegExp([...COMMON_FORMS.keys()].join('|'), 'g');

const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f]|['‘’ʼʻ`.・·‐-―-]/g;

/**
 * toSearchKey that also equates 渡邊 and 渡辺, García and Garcia, and O’Brien and OBrien. They can be
 * two people, so it only suggests a match.
 */
export const toLooseKey = text =>
  toSearchKey(text)
    .normalize('NFD')
    .replace(ACCENTS_AND_PUNCTUATION, '')
    .normalize('NFC')
    .replace(LETTER_VARIANTS, variant => COMMON_FORMS.get(variant));

/** Keeps the items for which one of the texts from `getTexts(item)` contains `query`. */
export const filterByQuery = (items, query, getTexts) => {
  const queryKey = toLooseKey(query);
  if (queryKey === '') {
    return items;
  }
  return items.filter(item =>
    getTexts(item).some(text => text && toLooseKey(text).includes(queryKey)),
  );
};
