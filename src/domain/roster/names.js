import { difference, uniqBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';
import { isMajority } from '../../utils/collections';
import { joinLines, joinWords } from '../../utils/plainText';
import { collapseWhitespace } from '../../utils/text';
import { createLexicon, splitWordList } from './vocabulary/createLexicon';
import {
  CHINESE_COMPOUND_FAMILY_NAMES,
  CHINESE_HONORIFICS,
  CHINESE_NAME_INITIALS,
  COMMON_WORDS,
  FAMILY_NAME_ENDINGS,
  JAPANESE_HONORIFICS,
  LATIN_HONORIFICS,
  NAME_PARTICLES,
} from './vocabulary/nameWords';
import { JOB_TITLES, REMARK_WORDS, REPLY_PHRASES, WITHDRAWAL_WORDS } from './vocabulary/replyWords';

const toAlternatives = (...wordLists) => wordLists.flatMap(splitWordList).join('|');

// Babel expands \p in a literal to kilobytes of ranges, whereas Hermes reads it in a string.
const LETTER = new RegExp('\\p{L}', 'u');
const NAME_CHARACTERS = new RegExp("^\\p{L}[\\p{L}\\p{M} ,.&'’-]*$", 'u');
const KANJI = '[㐀-鿿\uf900-\ufaff\u{20000}-\u{323af}々ヶノ]';
const CJK_WORD = `(?:${KANJI}{1,6}|${KANJI}{0,4}[ぁ-ゞァ-ー]{2,16}${KANJI}?)`;
const FAMILY_NAME = `(?:${KANJI}{1,3}[${FAMILY_NAME_ENDINGS}]?|[ぁ-ゞァ-ー]{2,16})`;
const CJK_NAME = new RegExp(`^(?:${FAMILY_NAME}[ ·])?${CJK_WORD}$`, 'u');
const CHINESE_FAMILY_NAME = `(?:${toAlternatives(CHINESE_COMPOUND_FAMILY_NAMES)}|${KANJI})`;
const CHINESE_NAME = new RegExp(`^${CHINESE_FAMILY_NAME} ?${KANJI}{0,2}$`, 'u');
const CJK_LETTER = /[ぁ-ゖァ-ヺ㐀-鿿\uf900-\ufaffｦ-ﾝ\ud840-\ud888]/;
const KANA = /[ぁ-ゖァ-ヺｦ-ﾝ]/;
const KANA_ONLY = /^[ぁ-ゖァ-ヺーｦ-ﾟ\s]+$/;
const HALF_WIDTH_KANA = /[ｦ-ﾟ]+/g;
const UP_TO_FIRST_KANJI = /^[^\n一-鿿]*[一-鿿]/gm;
const SIMPLIFIED_CHINESE = /[请们报龙时场赛队单员组]|待定|差点/;
const LATIN_GIVEN_NAME = /^[A-Za-z][a-z]+ ?| ?[A-Za-z][a-z]+$/;
/** A club (若葉会), a verb, a possessive, a negation, an initial that can be a remark, or four words. */
const UNCERTAIN_FORM =
  /\S\S[会来去到]$|[CG]C$|.[的不]|['’]s\b|^[A-Z]$| [YNX男女休仮補]$|([A-Z]\S*[^ .] ){3}|^([a-z]+ ){3}/;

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

// A single kanji of these lists, such as 男 or 部, is also part of many names.
const OTHER_WORDS = Object.values({ ...REPLY_PHRASES, ...omit(REMARK_WORDS, ['courtesy']) })
  .flatMap(splitWordList)
  .filter(word => word.length > 1);

export const listCommonWords = createLexicon({
  common: joinLines(COMMON_WORDS, WITHDRAWAL_WORDS, ...OTHER_WORDS),
});

export const hasCommonWord = text => listCommonWords(text).some(Boolean);

export const hasLetter = text => LETTER.test(text);

export const hasCjkLetter = text => CJK_LETTER.test(text);

export const isKana = text => KANA_ONLY.test(text);

/** In Chinese a space ends a name, whereas in Japanese it can follow the family name. */
export const isChineseText = text => {
  const isChineseName = start => CHINESE_NAME_INITIALS.includes(start.at(-1));
  const hasChineseNames = isMajority(text.match(UP_TO_FIRST_KANJI) ?? [], isChineseName);
  return !KANA.test(text) && (hasChineseNames || SIMPLIFIED_CHINESE.test(text));
};

export const isJapaneseFamilyName = word =>
  word.length <= 4 && FAMILY_NAME_ENDINGS.includes(word.at(-1));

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
export const hasNameShape = (text = '', { isChinese } = {}) => {
  const name = removeTitles(text);
  return hasCjkLetter(name)
    ? (isChinese ? CHINESE_NAME : CJK_NAME).test(name.replace(LATIN_GIVEN_NAME, ''))
    : NAME_CHARACTERS.test(name) &&
        uniqBy(difference(name.split(' '), PARTICLES), isLowerCase).length === 1;
};

export const isCertainName = (text, context) =>
  hasNameShape(text, context) && !hasCommonWord(removeTitles(text)) && !UNCERTAIN_FORM.test(text);
