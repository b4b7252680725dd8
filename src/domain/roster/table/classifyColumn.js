import { compact } from 'es-toolkit/array';
import { isMajority } from '../../../utils/collections';
import { toHalfWidth } from '../../../utils/text';
import { parseDate, parseTime } from '../dateText';
import { parseEntry } from '../list/parseEntry';
import { isKana } from '../names';
import { isBlankText, isLiteral, isPhoneNumber, parseField } from '../parseFields';
import { isDateLabel } from '../poll/pollDates';
import { mentionsOtherSubject, mentionsReply, parseReply } from '../replies';
import { isCertainEntry } from '../rows';
import { createPartialMatcher, createWholeMatcher } from '../vocabulary/createLexicon';
import { OTHER_OWNER_WORDS, ROUND_WORDS, ROW_NUMBER_WORDS } from '../vocabulary/headerWords';
import { parseHeader } from './headers';

/** A cell shows these meanings by itself, so any header that mentions one is enough. */
const INFERABLE_MEANINGS = ['name', 'email', 'phone', 'handicap', 'reading'];
const GROUP_CELL = /^(?:第|group|flight)? ?(\d{1,3}|[a-z一二三四五六七八九十]) ?(?:[組组]目?)?$/i;
const CHINESE_NUMERALS = '〇一二三四五六七八九十';

const isRowNumberHeader = createWholeMatcher(ROW_NUMBER_WORDS);
const mentionsRound = createPartialMatcher(ROUND_WORDS);
const mentionsOtherOwner = createPartialMatcher(OTHER_OWNER_WORDS);

/** Reads a cell such as "3", "C", "Group 3" or 第三组. Returns 0 for any other text. */
export const parseGroupNumber = text => {
  const label = GROUP_CELL.exec(toHalfWidth(text))?.[1] ?? '0';
  const letterNumber = /[a-z]/i.test(label) && parseInt(label, 36) - 9;
  return letterNumber || Number(label) || Math.max(0, CHINESE_NUMERALS.indexOf(label));
};

export const isName = cell => !parseReply(cell) && isCertainEntry(parseEntry(cell, {}));
const mayBeReply = cell => /^x$/i.test(cell) || parseReply(cell) || mentionsReply(cell);

const CELL_TESTS = {
  name: isName,
  attendance: mayBeReply,
  email: cell => /^\S+[@＠]\S+$/.test(cell),
  phone: isPhoneNumber,
  handicap: cell => parseField('handicap', cell) !== undefined,
  reading: isKana,
  party: parseReply,
  participation: parseReply,
  group: parseGroupNumber,
  startTime: parseTime,
  tee: cell => /^(\d{1,2}[a-z]{0,2}|out|in|アウト|イン)$/i.test(cell),
  timestamp: cell => /\d[:：]\d\d/.test(cell) && parseDate(cell) !== null,
};

/** Whether most of the `samples` of a column that are not blank can have `meaning`. */
export const fitsCells = ({ samples }, meaning) => {
  const cells = samples.filter(cell => !isBlankText(cell) || parseReply(cell));
  return isMajority(cells, CELL_TESTS[meaning]);
};

const inferFromCells = column => {
  // Whole numbers can be ages or scores.
  const hasDecimal = column.samples.some(cell => /\d[.,][1-9]/.test(toHalfWidth(cell)));
  const meanings = ['attendance', 'email', 'phone', ...(hasDecimal ? ['handicap'] : [])];
  const meaning = meanings.find(key => fitsCells(column, key));
  const canBeTee = meaning === 'attendance' && fitsCells(column, 'tee');
  return canBeTee ? { proposedMeaning: meaning } : { meaning };
};

/** Whether a column has the `meaning` that parseHeader found in its header. */
const fitsHeader = (column, meaning, { isCertain, isSecondary }) => {
  if (!isCertain || (isSecondary && meaning !== 'name')) {
    const fits = INFERABLE_MEANINGS.includes(meaning) && fitsCells(column, meaning);
    return fits && !mentionsOtherOwner(column.header);
  }
  const needsCells = ['party', 'participation', 'group', 'startTime'].includes(meaning);
  // "Playing" also heads a handicap, and "IN" a score.
  const hasScores = meaning === 'attendance' && column.samples.some(cell => /^\d\d$/.test(cell));
  return needsCells ? fitsCells(column, meaning) : !hasScores;
};

const classifyByHeader = column => {
  const { header, samples } = column;
  const { meaning, ...certainty } = parseHeader(header);
  const isAboutRound = mentionsRound(header) || !mentionsOtherSubject(header);
  const hasReplies = isAboutRound && !parseReply(header) && samples.some(mayBeReply);
  if (isDateLabel(header) && (samples.length === 0 || hasReplies)) {
    return { meaning: 'ignored', isPollDate: true };
  }
  const fits = fitsHeader(column, meaning, certainty);
  const proposedMeaning = hasReplies && (!fits || meaning === 'party') && 'attendance';
  return { meaning: fits ? meaning : 'custom', proposedMeaning, ...certainty };
};

/**
 * Returns the `meaning` of a column, `{ header, samples }`, by itself. A `proposedMeaning` becomes a
 * question. It can also have `isSecondary`, `isPollDate` or `isRowNumber`.
 */
export const classifyColumn = column => {
  const { header, samples } = column;
  const [first, second = 2] = samples.map(cell => Number(toHalfWidth(cell)));
  const isCounter = /^(id|index|number|)$/i.test(header) ? first === 1 && second === 2 : first >= 0;
  if (isLiteral(header)) {
    return { meaning: 'custom' };
  }
  if (isCounter && isRowNumberHeader(header)) {
    return { meaning: 'ignored', isRowNumber: true };
  }
  const result = header ? classifyByHeader(column) : inferFromCells(column);
  // "Tee" also heads the colours of tee markers, and a form's "Username" is an address.
  const inferredMeaning = compact([
    result.meaning !== 'note' && 'timestamp',
    /^tee$/i.test(header) && 'tee',
    result.meaning === 'custom' && !mentionsOtherOwner(header) && 'email',
  ]).find(meaning => fitsCells(column, meaning));
  const isUnused = !result.meaning || (samples.length === 0 && result.meaning !== 'name');
  return { ...result, meaning: inferredMeaning ?? (isUnused ? 'ignored' : result.meaning) };
};
