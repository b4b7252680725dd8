import { compact } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { joinWords } from '../../../utils/plainText';
import { isEmailAddress, parseInteger } from '../../fields/fieldValues';
import { customValueField } from '../../records/customField';
import { parseEntries } from '../list/parseEntries';
import { removeMarker } from '../list/parseLine';
import {
  hasLetter,
  hasNameShape,
  isCertainName,
  joinNameParts,
  listCommonWords,
  normalizeNameWidth,
  removeTitles,
} from '../names';
import { isBlankText, isLiteral, removeLiteralPrefix, validateText } from '../parseFields';
import { mentionsReply, mentionsWithdrawal, parseRemark, parseReply, REPLIES } from '../replies';
import { createEntry, inheritReply } from '../rows';

const TEXT_FIELDS = ['reading', 'phone', 'email', 'handicap', 'pickup', 'pickupArea', 'note'];
const KANJI_NAME = /^[一-鿿]{1,3} ?[一-鿿]{2}$/;
const PLAIN_NAME = /^[A-Z][a-z]+ ([A-Z][a-z]+|\d+)$/;

/** Under a header that is a reply, a name or a tick stands for that reply, and a "no" is blank. */
const readReplyCell = (cell, { meaning, replyText }) => {
  if (meaning === 'name' || /^[x1]$/i.test(cell) || parseReply(cell)?.attendance === 'attending') {
    return replyText;
  }
  return /^(no?|false|否|0|-)$/i.test(cell) ? '' : `${replyText}: ${cell}`;
};

/** Returns the text of a line's `cells` for each meaning of `columns`. */
export const readTexts = (cells, columns) => {
  const texts = {};
  const addText = (meaning, text) => (texts[meaning] = compact([texts[meaning], text]).join(', '));
  for (const column of columns.filter(({ index }) => cells[index])) {
    const { index, meaning, replyText } = column;
    addText('attendance', replyText && readReplyCell(cells[index], column));
    addText(meaning, !(replyText && meaning === 'attendance') && cells[index]);
  }
  const { name = '', familyName, givenName, familyReading, givenReading, phone, email } = texts;
  return {
    ...texts,
    name: familyName || givenName ? joinNameParts(familyName ?? name, givenName ?? name) : name,
    reading: texts.reading ?? joinNameParts(familyReading, givenReading),
    // A column of contact details can mix numbers and addresses.
    ...(!email &&
      isEmailAddress(phone ?? '') &&
      !isLiteral(phone) && { email: phone, phone: undefined }),
  };
};

/** Returns the entries of a name cell. The column vouches for a name that a list would question. */
export const parseNameCell = (text, context) => {
  const name = normalizeNameWidth(text);
  const isPlain = PLAIN_NAME.test(name)
    ? !mentionsReply(name) && listCommonWords(name).includes(null)
    : KANJI_NAME.test(name) && isCertainName(name, context) && removeTitles(name) === name;
  if (isLiteral(text) || name === '' || isPlain || (context.isJoined && hasNameShape(name))) {
    return [createEntry({ name: isLiteral(text) ? removeLiteralPrefix(text) : name })];
  }
  const entries = parseEntries(removeMarker(text, context).body, { isCell: true, ...context });
  return entries.length > 0 ? entries : [createEntry({ name, isNameUncertain: true })];
};

const applyPartyAnswer = (reply, party) => {
  const partyReply = { attending: 'golfAndParty', declined: 'golfOnly' }[
    parseReply(party)?.attendance
  ];
  if (reply?.attendance === 'declined' && partyReply === 'golfAndParty') {
    return REPLIES.partyOnly;
  }
  return reply?.attendance === 'attending' ? { ...REPLIES[partyReply], ...reply } : reply;
};

/** Combines the cells about attendance, the party and the waiting list. */
const parseReplyCells = (texts, { isPoll }) => {
  const { attendance = '', party = '', participation = '', waiting = '', note = '' } = texts;
  // Doodle writes "if need be" as a yes in parentheses.
  const remark = parseRemark(attendance.replace(/^\((ok|yes|✓)\)$/i, 'if need be'));
  const joinedPart = parseReply(participation);
  const reply = applyPartyAnswer(
    joinedPart ? { ...joinedPart, ...remark?.reply } : remark?.reply,
    party,
  );
  const isDeclined = reply?.attendance === 'declined';
  const isWaiting = !isBlankText(waiting) && parseReply(waiting)?.attendance !== 'declined';
  const isContradicted = !isDeclined && !isPoll && !isLiteral(note) && mentionsWithdrawal(note);
  const replyText = attendance || participation;
  const isUnread = text => !isBlankText(text) && !parseReply(text);

  return {
    reply: isWaiting && !isDeclined ? { ...reply, ...REPLIES.waiting } : reply,
    unreadReply: compact([isUnread(replyText) && replyText, isContradicted && note])[0],
    otherTexts: [attendance, party, participation]
      .filter(isUnread)
      .concat(remark?.reply ? remark.otherTexts : []),
  };
};

/** Returns the entries in the `columns` of one person of a line. A name cell can list several. */
export const parsePersonCells = ({ lineNumber, text, cells }, columns, context) => {
  const texts = readTexts(cells, columns);
  const hasName = isLiteral(texts.name) || (hasLetter(texts.name) && !isBlankText(texts.name));
  if (!hasName && !/[@\d]/.test(joinWords(texts.email, texts.phone))) {
    return [];
  }
  const { reply, unreadReply, otherTexts } = parseReplyCells(texts, context);
  const customEntries = [];
  for (const { index, header, meaning, fieldName, isRowNumber } of columns) {
    const cell = cells[index] ?? '';
    const { value } =
      meaning === 'custom' ? validateText(customValueField, removeLiteralPrefix(cell)) : {};
    if (value) {
      customEntries.push([fieldName, value]);
    } else if (meaning === 'custom' || (meaning === 'ignored' && !header && !isRowNumber)) {
      otherTexts.push(cell);
    }
  }

  const source = { reply, unreadReply: unreadReply ?? otherTexts.find(mentionsReply) };
  const waitingPosition = parseInteger(texts.waiting ?? '');
  const nameContext = {
    hasPlainRemarks: Boolean(reply),
    isJoined: 'familyName' in texts,
    ...context,
  };
  return parseNameCell(hasName ? texts.name : '', nameContext).map(entry => ({
    ...inheritReply({ ...entry, lineNumber, text }, source),
    fieldTexts: { ...entry.fieldTexts, ...pickBy(pick(texts, TEXT_FIELDS), Boolean) },
    otherTexts: [...entry.otherTexts, ...otherTexts],
    values: pickBy(
      { customEntries: customEntries.length > 0 && customEntries, waitingPosition },
      Boolean,
    ),
    timestamp: texts.timestamp ?? '',
  }));
};
