import { uniqBy } from 'es-toolkit/array';
import { isMajority } from '../../utils/collections';
import { joinLines, joinWords } from '../../utils/plainText';
import { collapseWhitespace } from '../../utils/text';
import { SAMPLE_SIZE } from './rosterLimits';
import { createLexicon, splitWordList } from './vocabulary/createLexicon';
import {
  CHINESE_COMPOUND_FAMILY_NAMES,
  CHINESE_FUNCTION_WORDS,
  CHINESE_HONORIFICS,
  CHINESE_NAME_INITIALS,
  COMMON_WORDS,
  FAMILY_NAME_ENDINGS,
  JAPANESE_HONORIFICS,
  LATIN_HONORIFICS,
  NAME_PARTICLES,
} from './vocabulary/nameWords';
import {
  ARRANGEMENT_WORDS,
  ATTRIBUTE_WORDS,
  COMPANY_WORDS,
  JOB_TITLES,
  REPLY_PHRASES,
  WITHDRAWAL_WORDS,
} from './vocabulary/replyWords';

const MAX_LATIN_WORD_COUNT = 3;
const MAX_CHINESE_NAME_LENGTH = 3;

const toAlternatives = (...wordLists) => wordLists.flatMap(splitWordList).join('|');

// Babel expands \p in a literal to kilobytes of ranges, whereas Hermes reads it in a string.
const LETTER = new RegExp('\\p{L}', 'u');
const NAME_CHARACTERS = new RegExp("^\\p{L}[\\p{L}\\p{M} ,.'’-]*$", 'u');
const KANJI = '[㐀-鿿\uf900-\ufaff\u{20000}-\u{323af}々ヶノ]';
const CJK_WORD = `(?:${KANJI}{1,6}|${KANJI}{0,4}[ぁ-ゞァ-ー]{2,16}${KANJI}?)`;
const CJK_NAME = new RegExp(`^${CJK_WORD}(?:[ ·]${CJK_WORD})?$`, 'u');
const CJK_LETTER = /[ぁ-ゖァ-ヺ㐀-鿿\uf900-\ufaffｦ-ﾝ\ud840-\ud888]/;
const KANA = /[ぁ-ゖァ-ヺｦ-ﾝ]/;
const KANA_ONLY = /^[ぁ-ゖァ-ーｦ-ﾟ\s]+$/;
const HALF_WIDTH_KANA = /[ｦ-ﾟ]+/g;
const KANJI_WORDS = /[一-鿿]{2,}/g;
const SIMPLIFIED_CHINESE = /[请们报龙时场赛队单员组]|待定|差点/;
const LATIN_WORDS = /[A-Za-z]+/g;
const UNCERTAIN_FORMS = [
  /^[A-Z]$/, // The start of a member number.
  /^[A-Za-z]+ [一-鿿]+ /, // A label before a full name, as in "BB 奥田 将".
  /..会$|(CC|GC)$/, // A club, such as 若葉会.
  /.[的不]|['’]s\b/, // A possessive or a negation.
  / [YNX男女休仮補]$/, // An initial that can be a reply or a remark.
];

/** Does not match the end of a nickname, such as みっちゃん, やっさん or まーくん. */
export const JAPANESE_HONORIFIC = new RegExp(
  `(?<=\\S)(?<!っ|[ぁ-ん]ー)(?!ちゃん)(?: (?!\\S{3}))?(?:${toAlternatives(JAPANESE_HONORIFICS)})|(?<=\\S\\S) ?[殿氏]$| 君$`,
);
const LATIN_HONORIFIC = new RegExp(`(?<=^|, )(?:${toAlternatives(LATIN_HONORIFICS)})\\.? `, 'i');
const CHINESE_HONORIFIC = new RegExp(`(?<=\\S\\S) ?(?:${toAlternatives(CHINESE_HONORIFICS)})$`);
const TRAILING_TITLE = new RegExp(
  `(?<=\\S) ?(?:${toAlternatives(JAPANESE_HONORIFICS, CHINESE_HONORIFICS, JOB_TITLES)}|[总總哥姐])$`,
);

const PARTICLES = splitWordList(NAME_PARTICLES);

export const isNameParticle = word => PARTICLES.includes(word);

// A single kanji of these lists, such as 男 or 部, is also part of many names.
const REMARK_WORDS = [
  ...Object.values(REPLY_PHRASES),
  WITHDRAWAL_WORDS,
  ATTRIBUTE_WORDS,
  ARRANGEMENT_WORDS,
  COMPANY_WORDS,
]
  .flatMap(splitWordList)
  .filter(word => word.length > 1);

export const listCommonWords = createLexicon({ common: joinLines(COMMON_WORDS, ...REMARK_WORDS) });

export const hasCommonWord = text => listCommonWords(text).some(Boolean);

export const hasLetter = text => LETTER.test(text);

export const hasCjkLetter = text => CJK_LETTER.test(text);

export const isKana = text => KANA_ONLY.test(text);

/** In Chinese a space ends a name, whereas in Japanese it can follow the family name. */
export const isChineseText = text =>
  !KANA.test(text) &&
  (SIMPLIFIED_CHINESE.test(text) ||
    isMajority(
      (text.match(KANJI_WORDS) ?? []).slice(0, SAMPLE_SIZE).filter(word => !hasCommonWord(word)),
      word => CHINESE_NAME_INITIALS.includes(word[0]),
    ));

export const isJapaneseFamilyName = word =>
  word.length <= 4 && FAMILY_NAME_ENDINGS.includes(word.at(-1));

/** Whether the kanji `word` begins with a family name, and so is not the given name of the word before. */
export const startsName = (word, { isChinese }) =>
  isChinese
    ? word.length > 1 && CHINESE_NAME_INITIALS.includes(word[0])
    : [word, word.slice(0, 2)].some(isJapaneseFamilyName) || (word.length > 3 && !isKana(word));

/** Normalises only spacing and half-width kana, because NFKC changes some name kanji. */
export const normalizeNameWidth = text =>
  collapseWhitespace(text).replace(HALF_WIDTH_KANA, kana => kana.normalize('NFKC'));

/** Keeps the honorific of a family name alone, which tells Mr Lee from Mrs Lee. */
export const removeHonorific = name => {
  const bareName = name.replace(LATIN_HONORIFIC, '');
  return (/^[^&].* /.test(bareName) ? bareName : name).replace(CHINESE_HONORIFIC, '');
};

/** Removes any honorific or job title: 王总 gives 王. */
export const removeTitles = name => name.replace(LATIN_HONORIFIC, '').replace(TRAILING_TITLE, '');

export const joinNameParts = (familyName = '', givenName = '') =>
  hasCjkLetter(familyName) && hasCjkLetter(givenName)
    ? joinWords(familyName, givenName)
    : joinWords(givenName, familyName);

export const isLowerCase = word => word === word.toLowerCase() && word !== word.toUpperCase();

/** Whether `text` has the length, script and letter case of one name. */
export const hasNameShape = (text, { isChinese } = {}) => {
  const name = removeTitles(text);
  if (!hasCjkLetter(name)) {
    const words = name.split(' ').filter(word => !isNameParticle(word));
    return (
      NAME_CHARACTERS.test(name) &&
      words.filter(word => !word.endsWith('.')).length <= MAX_LATIN_WORD_COUNT &&
      uniqBy(words, isLowerCase).length === 1
    );
  }
  const cjkName = name.replace(LATIN_WORDS, '').trim();
  const isTooLong =
    isChinese &&
    cjkName.replace(' ', '').length > MAX_CHINESE_NAME_LENGTH &&
    !(cjkName.length === 4 && CHINESE_COMPOUND_FAMILY_NAMES.includes(cjkName.slice(0, 2)));
  return CJK_NAME.test(cjkName) && !isTooLong;
};

export const isCertainName = (text, context) =>
  hasNameShape(text, context) &&
  !hasCommonWord(removeTitles(text)) &&
  !UNCERTAIN_FORMS.some(pattern => pattern.test(text)) &&
  !(context.isChinese && CHINESE_FUNCTION_WORDS.test(text));
