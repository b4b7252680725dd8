import { isMajority } from '../../../utils/collections';
import { toHalfWidth } from '../../../utils/text';
import { parseDate, parseTime } from '../dateText';
import { parseEntry } from '../list/parseEntry';
import { hasLetter, isKana } from '../names';
import { isBlankText, isLiteral, isPhoneNumber, parseField } from '../parseFields';
import { isDateLabel } from '../poll/pollDates';
import { mentionsOtherSubject, mentionsReply, mentionsWithdrawal, parseReply } from '../replies';
import { isCertainEntry } from '../rows';
import { createPartialMatcher, createWholeMatcher } from '../vocabulary/createLexicon';
import { OTHER_OWNER_WORDS, ROUND_WORDS, ROW_NUMBER_WORDS } from '../vocabulary/headerWords';
import { findHeaderMeaning, parseHeader } from './headers';

const SELF_EVIDENT_MEANINGS = ['email', 'phone', 'handicap', 'reading'];
const GROUP_CELL =
  /^(?:第|group|flight)? ?(\d{1,3}|[a-z]|[一二三四五六七八九十]) ?(?:[組组]目?)?$/i;
const STARTING_TEE = /^(\d{1,2}[a-z]{0,2}|out|in)$/i;
/** A form can export its answers as 1, 2 and 3. */
const MAX_REPLY_CODE = 3;
const CHINESE_NUMERALS = '〇一二三四五六七八九十';

const isRowNumberHeader = createWholeMatcher(ROW_NUMBER_WORDS);
const mentionsRound = createPartialMatcher(ROUND_WORDS);
export const mentionsOtherOwner = createPartialMatcher(OTHER_OWNER_WORDS);

/** Reads a cell such as "3", "C", "Group 3" or 第三组. Returns 0 for any other text. */
export const parseGroupNumber = text => {
  const label = GROUP_CELL.exec(toHalfWidth(text))?.[1] ?? '0';
  const letterNumber = /[a-z]/i.test(label) && parseInt(label, 36) - 9;
  return letterNumber || Number(label) || Math.max(0, CHINESE_NUMERALS.indexOf(label));
};

const isName = cell => !parseReply(cell) && isCertainEntry(parseEntry(cell, { isCell: true }));
const isTimestamp = cell => /\d[:：]\d\d/.test(cell) && parseDate(cell) !== null;

const CELL_TESTS = {
  name: isName,
  attendance: cell => parseReply(cell) || (mentionsReply(cell) && !isName(cell)),
  email: cell => /^\S+[@＠]\S+$/.test(cell),
  phone: isPhoneNumber,
  handicap: cell => parseField('handicap', cell) !== undefined,
  reading: isKana,
  party: parseReply,
  participation: parseReply,
  group: parseGroupNumber,
  startTime: parseTime,
  timestamp: isTimestamp,
};

/** Whether most of the `samples` of a column that are not blank can have `meaning`. */
export const fitsCells = ({ samples }, meaning) => {
  const cells = samples.filter(cell => !isBlankText(cell) || parseReply(cell));
  return isMajority(cells, CELL_TESTS[meaning]);
};

const inferFromCells = (column, { hasTees }) => {
  if (hasTees && column.samples.every(cell => /^(out|in|アウト|イン)$/i.test(cell))) {
    return 'tee';
  }
  // Whole numbers can be ages or scores, and single letters can be anything.
  const isVague = column.samples.every(cell => /^(\d+([.,]0)?|.)$/.test(toHalfWidth(cell)));
  const meanings = [
    'attendance',
    'email',
    'phone',
    ...(isVague ? [] : ['handicap', 'group', 'startTime']),
  ];
  return meanings.find(meaning => fitsCells(column, meaning)) ?? 'ignored';
};

const classifyReplyColumn = ({ samples }, hasReplyHeader) => {
  // "Playing" also heads a handicap, and "IN" a score.
  const hasQuantities = isMajority(samples, cell => Number(cell) > MAX_REPLY_CODE);
  return hasReplyHeader && !hasQuantities
    ? { meaning: 'attendance' }
    : { meaning: 'custom', proposedMeaning: samples.some(CELL_TESTS.attendance) && 'attendance' };
};

/** Whether a column has the `meaning` that parseHeader found in its header. */
const fitsHeader = (column, { meaning, isCertain, isSecondary }) => {
  if (!SELF_EVIDENT_MEANINGS.includes(meaning)) {
    const hasCellTest = meaning in CELL_TESTS && !['name', 'timestamp'].includes(meaning);
    return isCertain && (!hasCellTest || fitsCells(column, meaning));
  }
  if (mentionsOtherOwner(column.header)) {
    return false;
  }
  return isCertain ? !(isSecondary && fitsCells(column, 'name')) : fitsCells(column, meaning);
};

const classifyByHeader = column => {
  const { header, samples } = column;
  const { meaning: headerMeaning, isCertain, isSecondary } = parseHeader(header);
  const meaning = !isCertain && fitsCells(column, 'email') ? 'email' : headerMeaning;
  const isAboutRound = !mentionsOtherSubject(header) && !mentionsWithdrawal(header);
  if (isDateLabel(header) && isAboutRound && (samples.length === 0 || samples.some(parseReply))) {
    return { meaning: 'ignored', isPollDate: true };
  }
  const isAboutBoth = meaning === 'party' && mentionsRound(header);
  if (meaning !== 'attendance' && fitsHeader(column, { meaning, isCertain, isSecondary })) {
    const proposedMeaning = isAboutBoth && 'attendance';
    return { meaning, proposedMeaning, isSecondary: isSecondary || !isCertain };
  }
  const mayHaveReplies =
    ['attendance', 'participation'].includes(meaning) || isMajority(samples, mentionsReply);
  return mayHaveReplies && (isAboutRound || isAboutBoth)
    ? classifyReplyColumn(column, meaning === 'attendance' && isCertain)
    : { meaning: 'custom' };
};

/**
 * Returns the `meaning` of a column, `{ header, samples }`, by itself. A `proposedMeaning` becomes a
 * question. The result can also have `isSecondary`, `isPollDate` or `isRowNumber`.
 */
export const classifyColumn = (column, context) => {
  const { header, samples } = column;
  const numbers = samples.map(cell => parseInt(toHalfWidth(cell), 10));
  const isNextNumber = (number, index) => number === (index === 0 ? 1 : numbers[index - 1] + 1);
  const isRowNumber = /^(id|index|number|)$/i.test(header) ? isNextNumber : Number.isInteger;
  if (isLiteral(header)) {
    return { meaning: 'custom' };
  }
  if (isRowNumberHeader(header) && isMajority(numbers, isRowNumber) && !hasLetter(samples[0])) {
    return { meaning: 'ignored', isRowNumber: true };
  }
  // "Tee" also heads the colours of tee markers.
  if (/^tee$/i.test(header) && isMajority(samples, cell => STARTING_TEE.test(cell))) {
    return { meaning: 'tee' };
  }
  if (fitsCells(column, 'timestamp') && findHeaderMeaning(header) !== 'note') {
    return { meaning: 'timestamp' };
  }
  const result = header ? classifyByHeader(column) : { meaning: inferFromCells(column, context) };
  return samples.length > 0 || result.meaning === 'name'
    ? result
    : { ...result, meaning: 'ignored' };
};
