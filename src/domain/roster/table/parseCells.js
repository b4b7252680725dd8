import { pick } from 'es-toolkit/object/pick';
import { pickBy } from 'es-toolkit/object/pickBy';
import { joinWords } from '../../../utils/plainText';
import { isEmailAddress, parseInteger } from '../../fields/fieldValues';
import { customValueField } from '../../records/customField';
import { parseEntries } from '../list/parseEntries';
import { removeMarker } from '../list/parseLine';
import {
  hasCommonWord,
  hasLetter,
  hasNameShape,
  joinNameParts,
  listCommonWords,
  normalizeNameWidth,
  removeTitles,
} from '../names';
import { isBlankText, isLiteral, removeLiteralPrefix, validateText } from '../parseFields';
import { mentionsOtherSubject, mentionsReply, parseRemark, parseReply, REPLIES } from '../replies';
import { createEntry, inheritReply } from '../rows';
import { isName } from './classifyColumn';

const TEXT_FIELDS = ['reading', 'phone', 'email', 'handicap', 'pickup', 'pickupArea', 'note'];
const KANJI_NAME = /^[一-鿿]{1,3} [一-鿿]{2}$/;
const PLAIN_NAME = /^[A-Z][a-z]+ ([A-Z][a-z]+|\d+)$/;
const PARTY_REPLIES = { attending: REPLIES.golfAndParty, declined: REPLIES.golfOnly };

/** Returns the text of a line's `cells` for each meaning of `columns`. */
export const readTexts = (cells, columns) => {
  const pairs = columns.map(({ index, meaning }) => [meaning, cells[index] || undefined]);
  const texts = Object.fromEntries(pairs);
  const { name = '', familyName, givenName, phone = '' } = texts;
  texts.name =
    familyName || givenName ? joinNameParts(familyName ?? name, givenName ?? name) : name;
  texts.reading ??= joinNameParts(texts.familyReading, texts.givenReading);
  // A column of contact details can mix numbers and addresses.
  const isAddress = !texts.email && isEmailAddress(phone) && !isLiteral(phone);
  return isAddress ? { ...texts, email: phone, phone: undefined } : texts;
};

/** Returns the entries of a name cell. A name that is uncertain in a list can be certain here. */
export const parseNameCell = (text, context, { isJoined, hasReply } = {}) => {
  const name = normalizeNameWidth(text);
  const isPlain = PLAIN_NAME.test(name)
    ? !mentionsReply(name) && listCommonWords(name).includes(null)
    : KANJI_NAME.test(name) && !hasCommonWord(name) && removeTitles(name) === name;
  if (isLiteral(text) || name === '' || isPlain || (isJoined && hasNameShape(name))) {
    return [createEntry({ name: isLiteral(text) ? removeLiteralPrefix(text) : name })];
  }
  const cellContext = { isCell: true, hasPlainRemarks: hasReply, ...context };
  const entries = parseEntries(removeMarker(text, context).body, cellContext);
  return entries.length > 0 ? entries : [createEntry({ name, isNameUncertain: true })];
};

/** Combines the cells about attendance, the party and the waiting list. */
const parseReplyCells = ({ attendance = '', party = '', participation = '', waiting = '' }) => {
  const reply = { ...parseReply(participation), ...parseReply(attendance) };
  const partyAnswer = parseReply(party)?.attendance;
  if (reply.attendance === 'declined') {
    return partyAnswer === 'attending' ? REPLIES.partyOnly : reply;
  }
  const isWaiting = !isBlankText(waiting) && parseReply(waiting)?.attendance !== 'declined';
  const partyReply = reply.attendance === 'attending' && PARTY_REPLIES[partyAnswer];
  return reply.attendance || isWaiting
    ? { ...partyReply, ...reply, ...(isWaiting && REPLIES.waiting) }
    : null;
};

/** Whether `cell` is not read, and can state or change the `reply` of its row. */
const isUnreadReplyCell = (cell, { header, meaning }, reply, { isPoll, hasPlainRemarks }) => {
  if (meaning === 'attendance' || (meaning === 'participation' && !reply)) {
    return !isBlankText(cell) && !parseReply(cell);
  }
  const isFreeText = ['note', 'custom', 'ignored'].includes(meaning) && !isPoll;
  if (!isFreeText || [cell, header].some(isLiteral) || mentionsOtherSubject(header)) {
    return false;
  }
  const isCheckMark = parseReply(header) && !/^(no?|否|-|[02-9]|\d\d)$/i.test(cell);
  if (reply || meaning === 'note') {
    return mentionsReply(isCheckMark ? header : cell, { except: reply?.attendance });
  }
  const isKnown = hasPlainRemarks || parseRemark(cell) || isName(cell);
  return header ? isCheckMark : !isKnown || mentionsReply(cell);
};

/** Returns the entries in the `columns` of one person of a line. A name cell can list several. */
export const parsePersonCells = ({ text, cells }, columns, context) => {
  const texts = readTexts(cells, columns);
  const hasName = isLiteral(texts.name) || (hasLetter(texts.name) && !isBlankText(texts.name));
  if (!hasName && !/[@\d]/.test(joinWords(texts.email, texts.phone))) {
    return [];
  }
  const source = { reply: parseReplyCells(texts) };
  const values = pickBy({ waitingPosition: texts.waiting && parseInteger(texts.waiting) }, Boolean);
  const otherTexts = [];
  for (const column of columns.filter(({ index, isRowNumber }) => cells[index] && !isRowNumber)) {
    const { meaning, fieldName } = column;
    const cell = cells[column.index];
    const value = fieldName && validateText(customValueField, removeLiteralPrefix(cell)).value;
    if (isUnreadReplyCell(cell, column, source.reply, context)) {
      source.unreadReply = joinWords(source.unreadReply, fieldName, cell);
    }
    if (value) {
      values.customEntries = [...(values.customEntries ?? []), [fieldName, value]];
    } else if (['attendance', 'party', 'participation'].includes(meaning) && !isBlankText(cell)) {
      otherTexts.push(...(parseReply(cell) ? parseRemark(cell).otherTexts : [cell]));
    } else if (meaning === 'custom' || (meaning === 'ignored' && !column.header)) {
      otherTexts.push(cell);
    }
  }

  const options = { hasReply: source.reply !== null, isJoined: 'familyName' in texts };
  return parseNameCell(hasName ? texts.name : '', context, options).map(entry => ({
    ...inheritReply(entry, source, text),
    // A line without any delimiter can be a title or a signature.
    isAnnounced: cells.length > 1,
    fieldTexts: { ...entry.fieldTexts, ...pickBy(pick(texts, TEXT_FIELDS), Boolean) },
    otherTexts: [...entry.otherTexts, ...otherTexts],
    values,
    timestamp: texts.timestamp,
  }));
};
