const DASH_VARIANTS = /[‐-―−ー]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

export const countCodePoints = text => Array.from(text).length;

export const takeCodePoints = (text, count) => Array.from(text).slice(0, count).join('');

/** Converts full-width digits, letters, punctuation and dashes to ASCII. Not for names. */
export const toHalfWidth = text => text.normalize('NFKC').replace(DASH_VARIANTS, '-').trim();

/**
 * Returns the key by which names are searched and matched. It ignores width, letter case, white
 * space and the difference between hiragana and katakana. It is never stored, because NFKC
 * changes some name kanji.
 */
export const toSearchKey = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(HIRAGANA, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));

/** Trims `text` and replaces each run of white space, of any width, with one ASCII space. */
export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();
