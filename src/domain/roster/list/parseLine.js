import { findGroupPrefix, parseHeading } from '../headings';
import { hasCommonWord, hasLetter, hasNameShape, isLowerCase, listCommonWords } from '../names';
import { isBlankText } from '../parseFields';
import { parseRemark, parseReply } from '../replies';
import { createEntry, isCertainEntry } from '../rows';
import { createWholeMatcher } from '../vocabulary/createLexicon';
import { DETAIL_LABELS } from '../vocabulary/headingWords';
import { parseEntries } from './parseEntries';
import { parseEntry } from './parseEntry';

const NUMBER =
  /^(?:[(（#]?[\d０-９]{1,3}(?:[.．:：](?![\d０-９])|[、)）,，\t]|\ufe0f?\u20e3|\s?[-–]\s)|[①-⒛㉑-㉟])[\s.．、]*/;
const BARE_NUMBER = /^#?[\d０-９]{1,3}\s*(?![月日名人組组])(?=[a-zÀ-ɏぁ-鿿])/i;
const BULLET = /^(?:[・･•·‣▪◦]\ufe0f?|[*＊] |[–-](?![–-])|[a-z][)）])\s*/;
/** Unlike a bullet, these also start titles. */
const DECORATION = /^(?:[*＊■□◆◇▼▶►★☆>＞—]\ufe0f?|[一二三四五][、.．])[\s>]*/;
const CIRCLE = /^[○◯〇◎●]\s*/;
/** The sample entry of a sign-up list, a hashtag or a link. */
const SKIPPED_LINE =
  /^(例如?[\s:：)）]|示例|e\.g\.|example\b|[#＃]\D\S*$|#group note|https?:|www\.)/i;
/** A footnote, the title of a sign-up list, or the shape of a heading. */
const NO_PERSON = /^※|接[龙龍]|[:：]$|^[【[<＜《〈][^@]{0,40}[】\]>＞》〉]$/;
const BRACKETED_LABEL = /^[【[<＜《(（]([^】\]>＞》)）]{1,30})[】\]>＞》)）][\s:：]*(.+)$/;
const PUNCTUATED_LABEL = /^(.{1,60}?)(?:(?<!\d)[:：]|[:：](?!\d)|\s[-–—]\s|[…→])\s*(.+)$/;
const SPACED_LABEL = /^([^\sa-z]{1,12}?)(?:\s+|は、?)(.+)$/i;

const isDetailLabel = createWholeMatcher(DETAIL_LABELS);

export const isTitleOrFootnote = text => NO_PERSON.test(text);

/** Removes the number or bullet of a line. A circle is a decoration unless `hasReplyMarks`. */
export const removeMarker = (text, { hasBareNumbers, hasReplyMarks }) => {
  const unbulleted = text.replace(BULLET, '').replace(DECORATION, '');
  const unnumbered = unbulleted.replace(NUMBER, '');
  const body = hasBareNumbers ? unnumbered.replace(BARE_NUMBER, '') : unnumbered;
  return { body: hasReplyMarks ? body : body.replace(CIRCLE, ''), isNumbered: body !== unbulleted };
};

/** Whether `entry` is worth a row, and so perhaps a question, instead of being a sentence. */
export const isPossiblePerson = ({ name, isNameUncertain, reply, remarkText }) => {
  const isPhrase = remarkText && !reply ? hasCommonWord(name) : listCommonWords(name)[0];
  return !isNameUncertain || (name.length > 1 && hasNameShape(name) && !isPhrase);
};

const splitLabel = (body, context) => {
  const prefix = findGroupPrefix(body, context);
  const [, word, rest] = SPACED_LABEL.exec(body) ?? [];
  if (prefix || (word && hasLetter(word) && (parseHeading(word) || parseRemark(word)))) {
    return prefix ? [prefix.trim(), body.slice(prefix.length)] : [word, rest];
  }
  return (BRACKETED_LABEL.exec(body) ?? PUNCTUATED_LABEL.exec(body))?.slice(1);
};

/** Reads "label: names". Returns null where `text` is instead the person, as in "Tom: yes". */
const parseLabelledLine = (text, rest, context) => {
  const heading = parseHeading(text, context);
  if (!heading && isDetailLabel(text) && hasLetter(text)) {
    return { isSkipped: true };
  }
  const entries = parseEntries(rest, { ...context, isLabelled: !rest.includes('@') });
  if (heading) {
    const isAnnounced = Boolean(heading.reply) || entries.length > 1 || rest.includes('@');
    const people = entries.map(entry => ({ ...entry, isAnnounced }));
    return entries.length > 0 ? { entries: people, label: { ...heading, text } } : {};
  }
  const label = parseRemark(text) ? { unusedText: text } : { unusedText: text, unreadReply: text };
  const people = entries.filter(entry => isCertainEntry(entry) && !entry.unreadReply);
  const minCount = isCertainEntry(parseEntry(text, context)) ? 2 : 1;
  const isLabel = hasLetter(text) && !parseRemark(rest) && !isLowerCase(rest[0]);
  return isLabel && people.length >= minCount ? { entries, label } : null;
};

const parseBody = (body, isMarked, context) => {
  const heading = parseHeading(body, context);
  const isDetail = !isMarked && !heading && isDetailLabel(body);
  if (heading || isDetail || (!isMarked && (NO_PERSON.test(body) || parseReply(body)))) {
    return { heading, isDetail };
  }
  const parts = splitLabel(body, context);
  const labelledLine = parts && parseLabelledLine(...parts, context);
  if (labelledLine) {
    return labelledLine;
  }
  const [first, ...others] = parseEntries(body, context);
  return first && (isMarked || [first, ...others].some(isPossiblePerson))
    ? { entries: [{ ...first, isAnnounced: isMarked }, ...others] }
    : { isSkipped: isMarked && isBlankText(body) };
};

/** Reads one line of a list by itself, for resolveLines. */
export const parseLine = (text, context) => {
  const { body, isNumbered } = removeMarker(text, context);
  if (!hasLetter(text) && !isNumbered && !/\d/.test(text)) {
    return { isGap: true };
  }
  if (isNumbered && context.enteredNames.includes(body)) {
    return { isNumbered, isName: true, entries: [createEntry({ name: body, isAnnounced: true })] };
  }
  return context.titles.includes(body) || SKIPPED_LINE.test(body)
    ? { isSkipped: true }
    : { isNumbered, ...parseBody(body, isNumbered || BULLET.test(text), context) };
};
