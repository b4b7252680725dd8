import { takeWhile } from 'es-toolkit/array';
import { joinWords } from '../../../utils/plainText';
import { countCodePoints } from '../../../utils/text';
import {
  hasCjkLetter,
  hasCommonWord,
  isCertainName,
  isJapaneseFamilyName,
  isLowerCase,
  isNameParticle,
  JAPANESE_HONORIFIC,
  listCommonWords,
  removeHonorific,
} from '../names';
import { mentionsCompany, mentionsReply, parseRemark, parseReply } from '../replies';
import { createWholeMatcher } from '../vocabulary/createLexicon';
import { AMBIGUOUS_NAMES, REPLY_MODIFIERS } from '../vocabulary/nameWords';

const ATTACHED_NAME_LENGTHS = [2, 3, 4, 5];
const MAX_FAMILY_NAME_LENGTH = 3;

const LETTERS = "(?:[\\p{L}\\p{M}.'’・·& ]|(?<=[a-zà-ÿ\\p{M}])-(?=[a-zà-ÿ]))+";
const SUFFIX = '(?:, ?(?:jr|sr|ii|iii)\\b\\.?)?';
const LEADING_WORDS = new RegExp(`^${LETTERS}${SUFFIX}`, 'iu');
const INVERTED_WORDS = new RegExp(`^${LETTERS}(?:,${LETTERS})?${SUFFIX}`, 'iu');
const TRAILING_PUNCTUATION = /(?<=[^\s.]{3})\.+$|[ ,・'’]+$/;
const INITIAL = /^[A-Z]\.?$/;

const isAmbiguousName = createWholeMatcher(AMBIGUOUS_NAMES);

const continuesLatinName = (word, index, words) => {
  if (index === 0 || isNameParticle(word)) {
    return true;
  }
  const isReply = parseReply(words.slice(index).join(' ')) !== null;
  const isSecondWord = index === 1 || words[index - 1].endsWith(',');
  if (isSecondWord && word !== word.toLowerCase()) {
    return !isReply || INITIAL.test(word) || isAmbiguousName(word);
  }
  const keepsCase = isSecondWord || !isLowerCase(word) || isLowerCase(words[0]);
  return keepsCase && !isReply && !hasCommonWord(word);
};

/** Finds the name in a `word` that continues with a remark, as 山田欠席 does. */
const findAttachedName = word => {
  const lengths = ATTACHED_NAME_LENGTHS.filter(length => hasCommonWord(word.slice(length)));
  const length = lengths.find(index => parseRemark(word.slice(index)));
  // The last characters of the name can belong to the reply, as in 山田午後参加.
  const canChangeReply =
    length > MAX_FAMILY_NAME_LENGTH || REPLY_MODIFIERS.includes(word[length - 1]);
  return { name: word.slice(0, length), isUncertain: canChangeReply && mentionsReply(word) };
};

const findCjkName = ([firstWord, secondWord = ''], { isChinese, isCell }) => {
  if (hasCommonWord(firstWord)) {
    return findAttachedName(firstWord);
  }
  const maxLength = isChinese && !isCell ? 1 : MAX_FAMILY_NAME_LENGTH;
  const isFamilyName = countCodePoints(firstWord) <= maxLength || isJapaneseFamilyName(firstWord);
  const isRemark = listCommonWords(secondWord)[0] || parseReply(secondWord);
  return { name: joinWords(firstWord, isFamilyName && !isRemark && secondWord) };
};

/** Splits `text`, which starts with a letter, into `{ name, rest, isCertain }`. */
export const splitName = (text, context) => {
  const [leadingText] = (context.hasInvertedNames ? INVERTED_WORDS : LEADING_WORDS).exec(text);
  const honorific = JAPANESE_HONORIFIC.exec(leadingText.trimEnd());
  const words = leadingText.slice(0, honorific?.index).trim().split(' ');
  const { name, isUncertain } = hasCjkLetter(words[0])
    ? findCjkName(words, context)
    : { name: takeWhile(words, continuesLatinName).join(' ') };

  const endIndex = name.length + (honorific?.index === name.length ? honorific[0].length : 0);
  // An honorific also ends words such as みなさん.
  const isCommonPhrase = endIndex > name.length && hasCommonWord(text.slice(0, endIndex));
  const isCompany = mentionsCompany(hasCjkLetter(words[0]) ? words[0] : leadingText);
  const bareName = name.replace(TRAILING_PUNCTUATION, '');
  return {
    name: removeHonorific(bareName),
    rest: text.slice(endIndex),
    isCertain: !isUncertain && !isCommonPhrase && !isCompany && isCertainName(bareName, context),
  };
};
