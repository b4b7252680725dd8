import { findGroupPrefix, parseHeading } from '../headings';
import { hasCjkLetter, hasLetter, hasNameShape, isLowerCase, listCommonWords } from '../names';
import { isBlankText } from '../parseFields';
import {
  mentionsOtherSubject,
  mentionsReply,
  mentionsWithdrawal,
  parseRemark,
  parseReply,
} from '../replies';
import { isCertainEntry } from '../rows';
import { createWholeMatcher } from '../vocabulary/createLexicon';
import { DETAIL_LABELS } from '../vocabulary/headingWords';
import { parseEntries } from './parseEntries';
import { parseEntry } from './parseEntry';

export const SIGN_UP_MARKER = /接[龙龍]|[#＃] ?group ?note/i;

const NUMBER =
  /^(?:[(（#]?[\d０-９]{1,3}(?:[.．:：](?![\d０-９])|[、)）,，\t]|\ufe0f?\u20e3|\s?[-–]\s)|[①-⒛㉑-㉟])[\s.．、]*/;
const BARE_NUMBER = /^#?[\d０-９]{1,3}\s*(?![月日名人組组])(?=[a-zÀ-ɏぁ-鿿])/i;
const BULLET = /^(?:[・･•·‣▪◦*＊■□◆◇▼▶►★☆>＞–—-]\ufe0f?|[a-z][)）]|[一二三四五][、.．])[\s>]*/;
const CIRCLE = /^[○◯〇◎●]\s*/;
/** The sample entry of a sign-up list, a hashtag, a footnote or a link. */
const ASIDE = /^(例如?[\s:：)）]|示例|e\.g\.|example\b|[#＃]\D|※|https?:|www\.)/i;
const HEADING_SHAPE = /[:：]$|^[【[<＜《〈][^@]{0,40}[】\]>＞》〉]$/;
const BRACKETED_LABEL = /^[【[<＜《(（]([^】\]>＞》)）]{1,30})[】\]>＞》)）][\s:：]*(.+)$/;
const PUNCTUATED_LABEL = /^(.{1,60}?)(?:(?<!\d)[:：]|[:：](?!\d)|\s[-–—]\s|[…→])\s*(.+)$/;
const SPACED_LABEL = /^([^\sa-z]{1,12}?)(?:\s+|は、?)(.+)$/i;

const hasOnlyDetailWords = createWholeMatcher(DETAIL_LABELS);
export const isDetailLabel = text => hasLetter(text) && hasOnlyDetailWords(text);

/** Removes the number or bullet of a line. A circle is a bullet unless `hasReplyMarks`. */
export const removeMarker = (text, { hasBareNumbers, hasReplyMarks }) => {
  const unbulleted = text.replace(BULLET, '');
  const unnumbered = unbulleted.replace(NUMBER, '');
  const body = hasBareNumbers ? unnumbered.replace(BARE_NUMBER, '') : unnumbered;
  return { body: hasReplyMarks ? body : body.replace(CIRCLE, ''), isNumbered: body !== unbulleted };
};

/** Whether `entry` is worth a row, and so perhaps a question, instead of being a sentence. */
export const isPossiblePerson = ({
  name,
  isNameUncertain,
  reply,
  unreadReply = '',
  otherTexts,
}) => {
  const commonWords = isNameUncertain ? listCommonWords(name) : [];
  if (!isNameUncertain || reply || mentionsReply(unreadReply) || / (and|&) /.test(name)) {
    return !commonWords[0] && !(isNameUncertain && name.length === 1);
  }
  const isPhrase = commonWords.every(Boolean) || (commonWords[0] && /[ぁ-ー]/.test(name));
  const isLongName = !hasCjkLetter(name) && !commonWords.some(Boolean);
  return (hasNameShape(name) || isLongName) && otherTexts.length === 0 && !isPhrase;
};

const parsePeople = (text, context, label) => {
  const entries = isBlankText(text) ? [] : parseEntries(text, { ...context, isLabelled: !!label });
  const isAnnounced = entries.length > 0 && (context.isNumbered || label);
  return isAnnounced || entries.some(isPossiblePerson) ? { entries, label } : {};
};

/** Reads "label: names". Returns null where `text` is instead the person, as in "Tom: yes". */
const parseLabelledLine = (text, rest, context) => {
  const heading = parseHeading(text, context);
  if (heading) {
    return parsePeople(rest, context, { ...heading, text });
  }
  if (!hasLetter(text) || isDetailLabel(text)) {
    return hasLetter(text) ? { isAside: true } : null;
  }
  const unreadReply = parseRemark(text) ? undefined : text;
  const line = parsePeople(rest, context, { unusedText: text, unreadReply });
  const people = (line.entries ?? []).filter(entry => isCertainEntry(entry) && !entry.unreadReply);
  const minCount = isCertainEntry(parseEntry(text, context)) ? 2 : 1;
  return people.length >= minCount && !parseRemark(rest) && !isLowerCase(rest[0]) ? line : null;
};

const splitLabel = (body, context) => {
  const prefix = findGroupPrefix(body, context);
  const [, word, rest] = SPACED_LABEL.exec(body) ?? [];
  if (prefix || (word && hasLetter(word) && (parseHeading(word) || parseRemark(word)))) {
    return prefix ? [prefix.trim(), body.slice(prefix.length)] : [word, rest];
  }
  return (BRACKETED_LABEL.exec(body) ?? PUNCTUATED_LABEL.exec(body))?.slice(1);
};

const parseBody = (body, context) => {
  const heading = parseHeading(body, context);
  if (heading || parseReply(body)) {
    return { heading };
  }
  if (SIGN_UP_MARKER.test(body)) {
    // People also sign up for a dinner, or for leave.
    return { isAside: !mentionsWithdrawal(body) && !mentionsOtherSubject(body) };
  }
  if (context.titles.includes(body) || ASIDE.test(body) || !(hasLetter(body) || /\d/.test(body))) {
    return { isAside: true };
  }
  const parts = splitLabel(body, context);
  const isUnknownHeading = HEADING_SHAPE.test(body) && !context.isNumbered;
  return isUnknownHeading
    ? {}
    : (parts && parseLabelledLine(...parts, context)) || parsePeople(body, context);
};

/**
 * Reads one line of a list by itself. The result has `entries` and any `label` before them, or a
 * `heading`, or `isAside` if it is known to name nobody. With none of these it was not understood.
 */
export const parseLine = (text, context) => {
  const { body, isNumbered } = removeMarker(text, context);
  return { isMarked: body !== text, isNumbered, ...parseBody(body, { ...context, isNumbered }) };
};
