// The vocabulary files list terms as regular expression sources, separated by white space. In a
// term, `_` stands for a space. Every pattern is tested against a key from toVocabularyKey.
import { collapseWhitespace } from '../../../utils/text';

const MAX_KEY_LENGTH = 200;
const NEEDS_CLEANING = /[\s’\ud83c]|\ufe0e|\ufe0f/;
const SPACE_BESIDE_CJK = / (?=[ぁ-鿿])|(?<=[ぁ-鿿]) /g;
const EMOJI_MODIFIERS = /\ufe0e|\ufe0f|\ud83c[\udffb-\udfff]/g;

/** Ignores width, letter case and spacing. Truncation bounds the cost of every pattern. */
export const toVocabularyKey = text => {
  const key = text.slice(0, MAX_KEY_LENGTH).normalize('NFKC').toLowerCase();
  if (!NEEDS_CLEANING.test(key)) {
    return key;
  }
  return collapseWhitespace(key)
    .replace(SPACE_BESIDE_CJK, '')
    .replace(EMOJI_MODIFIERS, '')
    .replaceAll('’', "'");
};

/** Returns the source of a group that matches one of `terms`. */
export const joinTerms = terms => `(?:${terms.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;

/** Matches a key that equals one of `terms`. */
export const createExactPattern = terms => new RegExp(`^${joinTerms(terms)}$`);

/** Matches a key that contains one of `substrings`, or one of `words` as a whole word. */
export const createSearchPattern = (substrings, words) =>
  new RegExp(`${joinTerms(substrings)}|(?:^|[^a-zà-ỹ])${joinTerms(words)}(?![a-zà-ỹ])`);
