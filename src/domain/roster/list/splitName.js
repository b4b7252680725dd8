import { takeWhile } from 'es-toolkit/array';
import {
  hasCjkLetter,
  hasCommonWord,
  hasNameShape,
  isCertainName,
  JAPANESE_HONORIFIC,
  listCommonWords,
  removeHonorific,
} from '../names';
import { mentionsReply, parseRemark, parseReply } from '../replies';

const ATTACHED_NAME_LENGTHS = [2, 3, 4, 5];

const LETTERS = "(?:[\\p{L}\\p{M}.'’・·& ]|(?<=[a-zà-ÿ\\p{M}])-(?=[a-zà-ÿ]))+";
const SUFFIX = '(?:, ?(?:jr|sr|ii|iii)\\b\\.?)?';
const LEADING_WORDS = new RegExp(`^${LETTERS}${SUFFIX}`, 'iu');
const INVERTED_WORDS = new RegExp(`^${LETTERS}(?:,${LETTERS})?${SUFFIX}`, 'iu');
const TRAILING_PUNCTUATION = /(?<=[^\s.]{3})\.+$|[ ,・'’]+$/;
/** A family name can be almost any word, as in Mark Going. "Ann and Bob Lee" stays one question. */
const FULL_NAME = /^[A-Z]\S* (?!(Yes|No|In|Out|Maybe|[A-Z]{2,})$)[A-Z]\S*$| (and|&)$/;

/** The name is the longest run of `words` that has the shape of one and starts no remark. */
const findName = (words, context) => {
  const continuesName = (word, index) => {
    const name = words.slice(0, index + 2).join(' ');
    const isRemark = listCommonWords(word)[0] || parseReply(words.slice(index + 1).join(' '));
    return isRemark ? FULL_NAME.test(name) : hasNameShape(name, context);
  };
  return [words[0], ...takeWhile(words.slice(1), continuesName)].join(' ');
};

/** Returns the name in a `word` that continues with a remark, as 山田欠席 does, or undefined. */
const findAttachedName = word => {
  const isRemarkStart = index => hasCommonWord(word.slice(index)) && parseRemark(word.slice(index));
  const length = hasCjkLetter(word) ? ATTACHED_NAME_LENGTHS.find(isRemarkStart) : undefined;
  return length && word.slice(0, length);
};

/** Splits `text`, which starts with a letter, into `{ name, rest, isCertain }`. */
export const splitName = (text, context) => {
  const [leadingText] = (context.hasInvertedNames ? INVERTED_WORDS : LEADING_WORDS).exec(text);
  const honorific = JAPANESE_HONORIFIC.exec(leadingText.trimEnd());
  const words = leadingText.slice(0, honorific?.index).trim().split(' ');
  const name = findAttachedName(words[0]) ?? findName(words, context);
  const endIndex = name.length + (honorific?.index === name.length ? honorific[0].length : 0);
  const bareName = name.replace(TRAILING_PUNCTUATION, '');
  // Nothing shows where the name ends in 山田午後参加, 青空商事 or みなさん.
  const ending = words[0].slice(name.length);
  const isOpenEnded = mentionsReply(ending) || listCommonWords(ending).includes(null);
  const isPhrase = isOpenEnded || (honorific && hasCommonWord(text.slice(0, endIndex)));
  const isCertain = !isPhrase && isCertainName(bareName, context);
  return { name: removeHonorific(bareName), rest: text.slice(endIndex), isCertain };
};
