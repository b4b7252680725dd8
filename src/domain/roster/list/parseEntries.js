import { chunk, compact, countBy } from 'es-toolkit/array';
import { hasCjkLetter, isCertainName, isKana, isLowerCase, startsName } from '../names';
import { parseRemark } from '../replies';
import { assertEntryLimit } from '../rosterLimits';
import { inheritReply, isCertainEntry } from '../rows';
import { parseEntry } from './parseEntry';

/** What can stand between two people, widest first. Each applies only outside brackets. */
const SEPARATORS = [
  /[\n;；]/,
  /[、，,]/,
  /[/／|\t]|(?<![ァ-ー])・|(?<=さん|様)\s|\s(?=@)|(?<=[a-z]) {2}/,
].map(({ source }) => new RegExp(`(?:${source})(?![^(（]{0,40}[)）])`));

/** Outlook writes "Lee, Ann <…>" without quotes, so a comma separates only after an address. */
const RECIPIENT_SEPARATOR = /[;；]|[,，、](?<=@[\w.-]{1,100}>?\s?.)/;
const SPACED_FULL_NAMES = /^\S+ \S+(?:(?:\u3000| {2,})\S+ \S+)+$/;
const INVERTED_NAME =
  /^(?:(?:[a-z]+|D[aeiu]l?|L[ae]|V[ao]n) ){0,2}[A-ZÀ-ɏ][^\s,\d]+, ?[A-ZÀ-ɏ][^,]*$/;
const NAME_SUFFIX = /^([JS]r\.?|III?)$/;

const splitText = (text, separator) => compact(text.split(separator).map(part => part.trim()));

const parsePart = (part, context) =>
  parseRemark(part) || NAME_SUFFIX.test(part) ? null : parseEntry(part, context);

/** An unknown remark that no bracket closes can continue after the next comma. */
const startsSentence = (entry, text) => Boolean(entry.unreadReply) && !/[)）]$/.test(text);

/** Whether `text` can be one person written as "Hale, Tom". */
export const isInvertedName = text =>
  INVERTED_NAME.test(text) &&
  splitText(text, ',').every(part => isCertainEntry(parsePart(part, {})));

/** Returns null unless most `parts` are names. Any other part stays with the person before it. */
const joinPartsByPerson = (parts, context) => {
  assertEntryLimit(parts.length);
  const entries = parts.length > 1 ? parts.map(part => parsePart(part, context)) : [];
  const texts = [];
  entries.forEach((entry, index) =>
    texts.push(index === 0 || entry?.name ? parts[index] : `${texts.pop()}, ${parts[index]}`),
  );
  // A change to lower case or to kana, as in "Tom, bad knee", starts a remark or a reading.
  const getStyle = ([letter]) => `${isLowerCase(letter)} ${isKana(letter)}`;
  const names = entries
    .filter((entry, index) => isCertainEntry(entry) && !startsSentence(entry, parts[index]))
    .map(({ name }) => name);
  const nameCount = Math.max(0, ...Object.values(countBy(names, getStyle)));
  return nameCount > Math.max(1, texts.length / 2) ? texts : null;
};

/** Splits kanji names at spaces. In 青木 翔 江口 恵 it `isAmbiguous` whether a word is a person. */
const splitAtSpaces = (text, context) => {
  const words = text.split(/\s+/);
  const isNameWord = word =>
    hasCjkLetter(word) && isCertainName(word, context) && !parseRemark(word);
  if (words.length < 2 || words.slice(-2).every(isKana) || !words.every(isNameWord)) {
    return null;
  }
  const fullNames = chunk(words, 2).map(pair => pair.join(' '));
  if (SPACED_FULL_NAMES.test(text) || (words.length === 2 && !startsName(words[1], context))) {
    return { texts: fullNames };
  }
  return words.every(word => startsName(word, context)) && !context.isNumbered
    ? { texts: words }
    : { texts: context.hasFullNames ? fullNames : words, isAmbiguous: true };
};

const splitPeople = (text, context) => {
  if (text.match(/\w@\w/g)?.length > 1) {
    return { texts: splitText(text, RECIPIENT_SEPARATOR), hasInvertedNames: true };
  }
  if (!context.isLabelled && isInvertedName(text.replaceAll('"', ''))) {
    const isAmbiguous = !context.isCell && !context.hasInvertedLines && !text.includes('@');
    const hasInvertedNames = !isAmbiguous || context.hasFullNames;
    return { texts: hasInvertedNames ? [text] : text.split(','), hasInvertedNames, isAmbiguous };
  }
  for (const separator of SEPARATORS) {
    const texts = joinPartsByPerson(splitText(text, separator), context);
    if (texts) {
      return { texts, hasInvertedNames: texts.every(isInvertedName) };
    }
  }
  return (!context.isCell && splitAtSpaces(text, context)) || { texts: [text] };
};

/** Reads the people in one line or cell. Returns no Entry unless every part of `text` gives one. */
export const parseEntries = (text, context) => {
  const { texts, hasInvertedNames, isAmbiguous } = splitPeople(text, context);
  assertEntryLimit(texts.length);
  const entries = texts.map(part => parseEntry(part, { ...context, hasInvertedNames }));
  if (entries.includes(null)) {
    return [];
  }
  // The only reply in "Tom, Ann - out" can be about both, and "Tom Hale, Acme" can be one person.
  const replyCount = entries.filter(entry => entry.reply || entry.unreadReply).length;
  const unreadReply = replyCount === 1 && !/[)）]/.test(text) ? text : undefined;
  const isUnevenPair =
    entries.length === 2 && !context.isLabelled && /^[^,]+ [^,]+, ?\w+$/.test(text);
  const sentenceIndex = entries.findIndex((entry, index) => startsSentence(entry, texts[index]));
  const isDoubtful = index =>
    (isUnevenPair && index === 1) ||
    (sentenceIndex >= 0 && index > sentenceIndex && !entries[index].fieldTexts.email);
  return entries.map((entry, index) => ({
    ...inheritReply(entry, { unreadReply }),
    ...(isAmbiguous && { ambiguousNames: text }),
    ...(isDoubtful(index) && { isNameUncertain: true }),
  }));
};
