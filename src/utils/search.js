import { toSearchKey } from './text';

/** Older forms of kanji that are frequent in names, with the form that people type instead. */
const COMMON_KANJI_FORMS = new Map(
  '髙高 﨑崎 邊辺 邉辺 齋斉 齊斉 斎斉 澤沢 濱浜 濵浜 廣広 𠮷吉'
    .split(' ')
    .map(pair => Array.from(pair)),
);
const KANJI_VARIANTS = new RegExp([...COMMON_KANJI_FORMS.keys()].join('|'), 'g');

/** toSearchKey that also equates 渡邊 and 渡辺. They can be two people, so it only suggests a match. */
export const toLooseKey = text =>
  toSearchKey(text).replace(KANJI_VARIANTS, variant => COMMON_KANJI_FORMS.get(variant));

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
