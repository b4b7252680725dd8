// Reads one entry of a list: a name, and the details and remarks beside it.
import { parseAttendance } from './attendance';
import {
  BRACKETED_TEXT,
  hasCjkLetter,
  hasLetter,
  isLikelyName,
  isPossibleName,
  MAX_NAME_WORD_COUNT,
  TITLE_CASE_PAIR,
} from './names';
import { isBlankValue } from './parseFields';
import { endsWithReading, splitNames } from './splitNames';
import { ANSWER_WORD, ATTACHED_ATTENDANCE, POLL_MARK } from './vocabulary/attendanceVocabulary';
import {
  HANDICAP_LABEL,
  HONORIFIC,
  PERSON_ATTRIBUTE,
  SCORE_LABEL,
} from './vocabulary/listVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

const MAX_REMARK_WORD_COUNT = 4;
const MAX_GIVEN_NAME_LENGTH = 3;
const DETAIL_PATTERNS = Object.entries({
  email:
    /(?:(?:e-?mail|メール|邮箱)[:： ]+)?(?<![\w.+'-])([\w.+'ａ-ｚ０-９．-]+[@＠][\wａ-ｚ０-９-]+[.．][\w.ａ-ｚ０-９．-]*[\wａ-ｚ])/i,
  handicap: new RegExp(
    `${HANDICAP_LABEL}[\\s:：=]{0,3}([+＋-]?[\\d０-９]+(?:[.．][\\d０-９]+|[,，][\\d０-９]{1,2}(?![\\d０-９-]))?)`,
    'i',
  ),
  remark: new RegExp(`(${SCORE_LABEL}[\\s:：=]{0,3}[\\d０-９]{2,3}[ぁ-鿿]{0,3})`, 'i'),
  phone:
    /(?:(?:tel|phone|mobile|電話|携帯|电话|手机)[:： ]*)?((?:(?<![a-z一-鿿])[+＋]|\((?=\d+\) ?\d))?[\d０-９]{2}[\d０-９ ()－ー−-]{5,14}[\d０-９]{3})/i,
});
const REMARK_START = new RegExp(
  `${HONORIFIC}(?![ぁ-ん])|${HONORIFIC}(?=[はもがで])|[:：→⇒…=—※]| [-–] |[?？]$|${ATTACHED_ATTENDANCE.source}`,
);
const LEADING_MARKS = /^[\s◎★☆@＠]+(?=\S)/;
const SENTENCE_CASE = /^[A-Z]\S* .+ [a-z]\S*$/;
const LEADING_HONORIFIC = new RegExp(`^${HONORIFIC}`);
const REMARK_PREFIX = new RegExp(`^${HONORIFIC}?[\\s:：→⇒…=—※–-]*`);
const SHARED_REMARK = /^([はもが]|are\b)/i;
const SEVERAL_MARKS = new RegExp(`^${POLL_MARK}\\s*${POLL_MARK}`);
const EMOJI = /[☀-➿⬀-⯿]|\ufe0f|\u200d|[\ud83c-\ud83e][\udc00-\udfff]/g;
const TRAILING_PUNCTUATION = /(?:[。!！+＋–-]|(?<=[a-z]{3})\.)\s*$/i;
const NUMBER = /^[+＋]?[\d０-９][\d０-９.,．，]*$/;
const PLUS_SIGN = /^[+＋]/;
const GUEST_COUNT = /(?<=\S)[+＋]\d(?=\s*$)/;
const NUMERIC_SUFFIX = /(?<=\D)[\d０-９]{1,4}$/;

const isAttribute = word => NUMBER.test(word) || PERSON_ATTRIBUTE.test(toVocabularyKey(word));

const isEntryName = text => isLikelyName(text.replace(NUMERIC_SUFFIX, ''));

const extractDetails = text => {
  const details = {};
  let rest = text;
  if (/[\d０-９@＠]/.test(text)) {
    for (const [field, pattern] of DETAIL_PATTERNS) {
      rest = rest.replace(pattern, (match, value) => {
        details[field] = value;
        return ' ';
      });
    }
  }
  return { details, rest };
};

const isCompleteName = words =>
  !PLUS_SIGN.test(words.at(-1)) &&
  !(words.length > 1 && ANSWER_WORD.test(words.at(-1))) &&
  !SENTENCE_CASE.test(words.join(' ')) &&
  isEntryName(words.join(' '));

/** Returns the length of the longest run of leading `words` that forms a name. */
const countNameWords = words => {
  // The second word of a Latin name can equal an attribute, as in Tom Guest.
  const attributeIndex = words.findIndex(
    (word, index) => NUMBER.test(word) || ((index > 1 || hasCjkLetter(word)) && isAttribute(word)),
  );
  const candidates = attributeIndex === -1 ? words : words.slice(0, attributeIndex);
  if (candidates.length > 2 && candidates.every(hasCjkLetter)) {
    const endIndex = candidates.findIndex(word => !isEntryName(word));
    return endIndex === -1 ? candidates.length : endIndex;
  }
  let count = Math.min(candidates.length, MAX_NAME_WORD_COUNT);
  while (count > 0 && !isCompleteName(words.slice(0, count))) {
    count -= 1;
  }
  return count;
};

/** A numbered line holds one person, so a word after the full name is a remark. Four are a group. */
const countFullNameWords = (words, { isChinese }) => {
  if (
    words.length < 2 ||
    words.length > 3 ||
    !words.every(hasCjkLetter) ||
    endsWithReading(words)
  ) {
    return words.length;
  }
  return isChinese && words[1].length > MAX_GIVEN_NAME_LENGTH ? 1 : 2;
};

/** Splits `text` at the honorific, punctuation or attendance word that ends the name. */
const splitRemark = text => {
  const remarkIndex = REMARK_START.exec(text)?.index ?? text.length;
  const nameText = text.slice(0, remarkIndex).replace(EMOJI, ' ');
  const words =
    nameText.replace(GUEST_COUNT, '').replace(TRAILING_PUNCTUATION, '').match(/\S+/g) ?? [];
  const startsWithDepartment = words.length > 1 && hasCjkLetter(words[0]) && isAttribute(words[0]);
  return {
    words: startsWithDepartment ? words.slice(1) : words,
    guestCountText: GUEST_COUNT.exec(nameText)?.[0],
    suffix: text.slice(remarkIndex),
  };
};

const isNickname = words =>
  words.length === 1 &&
  hasLetter(words[0]) &&
  !isBlankValue(words[0]) &&
  !parseAttendance(words[0]);

const countAcceptedWords = (words, options) => {
  if (options.allowsNickname && isNickname(words)) {
    return 1;
  }
  if (options.isNameLine) {
    return words.findLastIndex(word => hasLetter(word) && !parseAttendance(word)) + 1;
  }
  const count = countNameWords(words);
  return options.isNumbered ? countFullNameWords(words.slice(0, count), options) : count;
};

/** Whether a family name that is also a common word follows the given name, as in Will Sunday. */
const hasCommonFamilyName = (words, acceptedWordCount) =>
  acceptedWordCount === 1 &&
  words.length > 1 &&
  !hasCjkLetter(words[1]) &&
  !ANSWER_WORD.test(words[1]) &&
  isPossibleName(words.slice(0, 2).join(' ')) &&
  words.slice(2).every(word => isAttribute(word) || parseAttendance(word));

/**
 * @param options Those of parseEntries, and `allowsNickname`: any single word is a name.
 * @returns `{ people, details, isProse, isExplicit, isRemarkShared }`. `details` holds field texts
 *   for the last person on the line so far or, if `isRemarkShared`, for all of them.
 */
export const parseEntry = (text, options) => {
  const { details, rest } = extractDetails(text);
  const { words, guestCountText, suffix } = splitRemark(
    rest.replace(BRACKETED_TEXT, ' ').replace(LEADING_MARKS, '').trim(),
  );
  const acceptedWordCount = countAcceptedWords(words, options);
  const isDoubtfulName = hasCommonFamilyName(words, acceptedWordCount);
  const nameWordCount = isDoubtfulName ? 2 : acceptedWordCount;
  const otherWords = words.slice(nameWordCount);

  const remark = [
    ...otherWords.filter(word => !NUMBER.test(word)),
    suffix.replace(REMARK_PREFIX, ''),
  ]
    .join(' ')
    .trim();
  const bracketedRemarks = (rest.match(BRACKETED_TEXT) ?? []).map(match => match.slice(1, -1));
  const attendance = [remark, ...bracketedRemarks].find(parseAttendance);
  if (attendance) {
    details.attendance = attendance;
  } else if (SEVERAL_MARKS.test(remark)) {
    // The preview reports these as an unreadable answer.
    details.attendance = remark;
  }
  if (attendance && attendance === words[1] && TITLE_CASE_PAIR.test(words.join(' '))) {
    details.ambiguousAnswer = attendance;
  }
  const number = [...otherWords, ...bracketedRemarks, remark].find(word => NUMBER.test(word));
  if (number && options.hasHandicaps) {
    details.handicap ??= number;
  }
  const isExplicit = LEADING_HONORIFIC.test(suffix) || Object.keys(details).length > 0;
  if (number && !options.hasHandicaps) {
    details.number = number;
  }

  const hasUnknownWords = otherWords.some(word => hasLetter(word) && !isAttribute(word));
  if (hasUnknownWords && attendance !== remark) {
    details.remark = otherWords.join(' ');
  }
  if (guestCountText) {
    details.remark ??= guestCountText;
  }
  const hasFreeText = isDoubtfulName || hasUnknownWords;
  const isSubject = SHARED_REMARK.test(remark);
  return {
    people: nameWordCount > 0 ? splitNames(words.slice(0, nameWordCount), options) : [],
    details,
    isProse: isSubject
      ? !attendance
      : hasFreeText && !(isExplicit && otherWords.length <= MAX_REMARK_WORD_COUNT),
    isExplicit: isExplicit && nameWordCount > 0,
    isRemarkShared: isSubject,
  };
};
