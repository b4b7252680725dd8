// A poll copied from a web page or through a chat app can have one space between its cells.
import { collapseWhitespace } from '../../utils/text';
import Refusal from '../Refusal';
import { MAX_TITLE_ROW_COUNT, toHeaderKey } from './headers';
import { isDateLabel } from './pollDates';
import { SAMPLE_SIZE } from './records';
import { POLL_ANSWER } from './vocabulary/attendanceVocabulary';
import { COMMENT_HEADER, POLL_DATE_HEADER } from './vocabulary/columnVocabulary';

const TALLY = '[\\d０-９]{1,3}[人名]';
const ANSWER_RUN = new RegExp(`(?: ${TALLY}){0,4}(?: ${POLL_ANSWER}\ufe0f?(?= |$))+`, 'i');
// A weekday, a time or a day of the month belongs to the date before it.
const DATE_SEPARATOR = / (?![(（]|\d{1,2}(?:[:： ]|$))/;

const startsWithHeader = (line, pattern) => pattern.test(toHeaderKey(line.split(' ', 1)[0]));

/** Returns `{ label, answers, comment }`, or null if `line` has no answer. */
const parseAnswerRow = line => {
  const match = ANSWER_RUN.exec(line);
  if (
    !match ||
    startsWithHeader(line, POLL_DATE_HEADER) ||
    startsWithHeader(line, COMMENT_HEADER)
  ) {
    return null;
  }
  return {
    label: line.slice(0, match.index),
    answers: match[0].trim().split(' '),
    comment: line.slice(match.index + match[0].length).trim(),
  };
};

/** Returns `{ cells, answerCount }` if `line` is a header of several dates or of names, else null. */
const parseHeader = line => {
  const cells = line.split(DATE_SEPARATOR);
  const dateCount = cells.slice(0, SAMPLE_SIZE).filter(isDateLabel).length;
  if (dateCount > 1) {
    return { cells: isDateLabel(cells[0]) ? ['', ...cells] : cells, answerCount: dateCount };
  }
  const hasNames = dateCount === 0 && startsWithHeader(line, POLL_DATE_HEADER);
  return hasNames ? { cells, answerCount: cells.length - 1 } : null;
};

/**
 * Returns `text` with tabs between the cells of its poll, or null if it has none. A blank cell is
 * invisible between spaces, so a row with too few or too many answers throws a Refusal.
 */
export const restorePollTabs = text => {
  const topLines = text.split('\n', MAX_TITLE_ROW_COUNT).map(collapseWhitespace);
  const rowIndex = topLines.findIndex(line => parseAnswerRow(line)?.answers.length > 1);
  const headerIndex = topLines.slice(0, Math.max(rowIndex, 0)).findLastIndex(parseHeader);
  if (headerIndex === -1) {
    return null;
  }
  const { cells, answerCount } = parseHeader(topLines[headerIndex]);
  const restoreLine = (line, index) => {
    if (index === headerIndex) {
      return cells.join('\t');
    }
    const row = index > headerIndex && parseAnswerRow(collapseWhitespace(line));
    if (row && row.answers.length !== answerCount) {
      throw new Refusal('ROSTER_POLL_MISALIGNED', { lineNumber: index + 1 });
    }
    return row ? [row.label, ...row.answers, row.comment].join('\t') : line;
  };
  return text.split('\n').map(restoreLine).join('\n');
};
