import { collapseWhitespace } from '../../utils/text';
import { parseAttendance } from './attendance';
import { BLANK_VALUE, TOTAL_LABEL } from './vocabulary/columnVocabulary';
import {
  DETAIL_LABEL,
  FUNCTION_WORD,
  HONORIFIC,
  PERSON_ATTRIBUTE,
  PROSE,
} from './vocabulary/listVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

export const MAX_NAME_WORD_COUNT = 5;

const LETTER = /[a-zÀ-ÖØ-öø-ӿก-๛Ḁ-ỿぁ-ゖァ-ヺ㐀-鿿가-힣\uf900-\ufaffＡ-Ｚａ-ｚｦ-ﾝ\ud840-\ud888]/i;
const CJK_LETTER = /[ぁ-ゖァ-ヺ㐀-鿿가-힣\uf900-\ufaffｦ-ﾝ\ud840-\ud888]/;
const KANA_ONLY = /^[ぁ-ゖァ-ーｦ-ﾟ\s]+$/;
const HALF_WIDTH_KANA = /[ｦ-ﾟ]+/g;
const NON_NAME_CHARACTER = /[\d。!?:@#=<>~〜※→`]|^[([]|^[mf]$/;
const NON_NAME_PATTERNS = [
  NON_NAME_CHARACTER,
  PROSE,
  PERSON_ATTRIBUTE,
  DETAIL_LABEL,
  TOTAL_LABEL,
  BLANK_VALUE,
];
const CAPITALIZED_WORDS = /^[A-Z]\S*( [A-Z]\S*){1,2}$/;
const LEADING_MARKS = /^[◎○◯●★☆◆◇■□*＊①-⑳]+ ?/;
const TRAILING_MARKS = / ?[◎★☆*＊※]{1,3}$/;
const TRAILING_HONORIFIC = new RegExp(`( ?${HONORIFIC}| [殿氏君])$`);

export const TITLE_CASE_PAIR = /^[A-Z]\S* [A-Z][a-z]+$/;

export const BRACKETED_TEXT = /[(（【[［〔][^()（）【】[\]［］〔〕]{0,100}[)）】\]］〕]/g;

export const hasLetter = text => LETTER.test(text);

export const hasCjkLetter = text => CJK_LETTER.test(text);

export const isKana = text => KANA_ONLY.test(text);

/** Normalises only spacing and half-width kana, because NFKC changes some name kanji. */
export const normalizeNameWidth = text =>
  collapseWhitespace(text).replace(HALF_WIDTH_KANA, kana => kana.normalize('NFKC'));

/** Removes marks, bracketed remarks and the honorific: "◎山田さん（幹事）" gives "山田". */
export const cleanName = text =>
  normalizeNameWidth(text.replace(BRACKETED_TEXT, ' '))
    .replace(LEADING_MARKS, '')
    .replace(TRAILING_MARKS, '')
    .replace(TRAILING_HONORIFIC, '');

export const joinNameParts = (familyName = '', givenName = '') =>
  (hasCjkLetter(familyName) && hasCjkLetter(givenName)
    ? `${familyName} ${givenName}`
    : `${givenName} ${familyName}`
  ).trim();

/** Tells a name from a title, sentence or value where no header says which it is. */
export const isLikelyName = text => {
  if (!hasLetter(text)) {
    return false;
  }
  const key = toVocabularyKey(text);
  return (
    key.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !NON_NAME_PATTERNS.some(pattern => pattern.test(key)) &&
    (!FUNCTION_WORD.test(key) || CAPITALIZED_WORDS.test(text)) &&
    !parseAttendance(key)
  );
};

/** Also accepts a family name that is a common word: Will Sunday, but equally Spring Cup. */
export const isPossibleName = text => {
  const [givenName, familyName] = text.split(' ');
  return (
    isLikelyName(text) ||
    (TITLE_CASE_PAIR.test(text) && isLikelyName(givenName) && !parseAttendance(familyName))
  );
};
