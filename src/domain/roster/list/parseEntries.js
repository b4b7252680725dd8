import { chunk, compact } from 'es-toolkit/array';
import { isMajority } from '../../../utils/collections';
import { hasNameShape, isCertainName, isKana, isLowerCase } from '../names';
import { isBlankText } from '../parseFields';
import { parseRemark } from '../replies';
import { assertEntryLimit } from '../rosterLimits';
import { createEntry, inheritReply, isCertainEntry } from '../rows';
import { FAMILY_NAME_ENDINGS } from '../vocabulary/nameWords';
import { parseEntry } from './parseEntry';

/** What can stand between two people, widest first. Each applies only outside brackets. */
const SEPARATORS = [
  // Outlook writes "Lee, Ann <…>" without quotes, so a comma after an address comes first.
  /[\n;；]|[,，、](?<=@[\w.-]{1,100}>?\s?.)/,
  /[、，,]/,
  /[/／|\t]|(?<![ァ-ー])・|(?<=さん|様)\s|\s(?=@)|(?<=[a-z]| \S{1,4})(?: {2}|\u3000)/,
].map(({ source }) => new RegExp(`(?:${source})(?![^(（]{0,40}[)）])`));

const FAMILY_NAME = new RegExp(`^.{0,2}[${FAMILY_NAME_ENDINGS}]|[一-鿿]{4}`);
const CJK_WORDS = /^[ぁ-鿿々]+\s[ぁ-鿿々\s]+$/;
const INVERTED_NAME =
  /^[\d\s"]*(?:(?:[a-z]+|D[aeiu]l?|L[ae]|V[ao]n) ){0,2}[A-ZÀ-ɏ][^\s,\d]+, ?[A-ZÀ-ɏ][^,]*$/;
/** The second of only two parts can describe the first: "Tom Hale, Blue Harbor". */
const PAIR = /^[^,@]+,[^,@]+$/;
const NAME_SUFFIX = /^([JS]r\.?|III?)$/;

const hasAddress = text => text.includes('@');

const splitText = (text, separator) => compact(text.split(separator).map(part => part.trim()));

const parsePart = part =>
  parseRemark(part) || NAME_SUFFIX.test(part) ? null : parseEntry(part, {});

/** Whether `text` can be one person written as "Hale, Tom". */
export const isInvertedName = (text, { isLabelled } = {}) =>
  !isLabelled &&
  INVERTED_NAME.test(text) &&
  splitText(text, ',').every(part => hasNameShape(parsePart(part)?.name));

const parsePerson = (text, context) =>
  parseEntry(text, { ...context, hasInvertedNames: isInvertedName(text, context) });

/** Returns null unless most parts start with a name. Any other part stays with the person before it. */
const splitPeople = (text, separator, context) => {
  const [firstPart, ...parts] = splitText(text, separator);
  assertEntryLimit(parts.length);
  const texts = [firstPart];
  for (const part of parts) {
    // A change to lower case, as in "Tom, bad knee", starts a remark.
    const keepsCase = !isLowerCase(part[0]) || isLowerCase(text[0]);
    const isPerson = [part, texts.at(-1)].every(hasAddress) || (keepsCase && parsePart(part)?.name);
    texts.push(isPerson ? part : `${texts.pop()}, ${part}`);
  }
  const entries = texts.length > 1 ? texts.map(part => parsePerson(part, context)) : [];
  if (entries.includes(null) || !isMajority(entries, entry => !entry.isNameUncertain)) {
    return null;
  }
  // A remark outside brackets can continue after a comma, or be about everyone: "Tom, Ann - out".
  const openEntries = entries.filter((_entry, index) => !/[)）>]$/.test(texts[index]));
  const isSentence = openEntries.some(entry => entry.unreadReply);
  const unreadReply = isSentence || openEntries.some(entry => entry.reply) ? text : undefined;
  return entries.map((entry, index) => ({
    ...inheritReply(entry, { unreadReply }, text),
    isNameUncertain: entry.isNameUncertain || isSentence || (index > 0 && PAIR.test(text)),
  }));
};

/** Returns the names in "Hale, Tom" or 青木 翔 江口 恵, where each word can be a person, or null. */
const splitAmbiguousNames = (text, context) => {
  if (isInvertedName(text, context) && !context.hasInvertedLines && !hasAddress(text)) {
    return context.hasFullNames ? [text] : splitText(text, ',');
  }
  const words = CJK_WORDS.test(text) ? text.split(/\s+/) : [];
  assertEntryLimit(words.length);
  const isFullName = () => hasNameShape(words.join(' '), context) && !FAMILY_NAME.test(words[1]);
  const isOneName = words.slice(-2).every(isKana) || isFullName();
  if (isOneName || words.some(word => !isCertainName(word, context) || parseRemark(word))) {
    return null;
  }
  return context.hasFullNames ? chunk(words, 2).map(pair => pair.join(' ')) : words;
};

/** Reads the people in one line or cell. */
export const parseEntries = (text, context) => {
  const names = context.isCell ? null : splitAmbiguousNames(text, context);
  if (names) {
    const ambiguousNames = context.isChinese && names.every(name => name.length > 1) ? '' : text;
    return names.map(name => createEntry({ name, ...parsePerson(name, context), ambiguousNames }));
  }
  const entry = isBlankText(text) ? null : parsePerson(text, context);
  const separators = isCertainEntry(entry) && parseRemark(entry.remarkText) ? [] : SEPARATORS;
  const splitAt = (people, separator) => people ?? splitPeople(text, separator, context);
  return separators.reduce(splitAt, null) ?? compact([entry]);
};
