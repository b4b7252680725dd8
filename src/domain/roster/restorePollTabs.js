// A poll copied from a web page or through a chat app can have one space between its cells.
import { collapseWhitespace } from '../../utils/text';
import RefusalError from '../rules/RefusalError';
import { assertIgnoredLineLimit, assertRowLimit } from './createCollector';
import { MAX_TITLE_ROW_COUNT, readHeaderMeanings, toHeaderKey } from './headers';
import { cleanName, isPossibleName } from './names';
import { removeListMarker } from './parseLine';
import { isDateLabel } from './pollDates';
import { SAMPLE_SIZE } from './records';
import { POLL_MARK, POLL_WORD } from './vocabulary/attendanceVocabulary';
import { COMMENT_HEADER, POLL_DATE_HEADER } from './vocabulary/columnVocabulary';

const DIGIT = /[\d０-９]/;
const TALLY = '[\\d０-９]{1,3}[人名]';
// Marks and words do not mix in a run, because "○ 参加" is one answer.
const ANSWER_RUN = new RegExp(
  `(?: ${TALLY}){0,4}(?:(?: ${POLL_MARK})+|(?: ${POLL_WORD})+)(?= |$)`,
  'i',
);
// A bracketed weekday, a time or a day of the month belongs to the date before it.
const CELL_SEPARATOR = / (?![(（]|\d{1,2}(?:[:： ]|$))/;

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
  const label = line.slice(0, match.index);
  return {
    label: isDateLabel(label) ? label : removeListMarker(label),
    answers: match[0].trim().split(' '),
    comment: line.slice(match.index + match[0].length).trim(),
  };
};

/** Tells a row from a note such as "There is no dress code". */
const hasNameOrDateLabel = ({ label }) => isPossibleName(cleanName(label)) || isDateLabel(label);

const isNameHeader = cell => readHeaderMeanings([cell]).includes('name');

const isCommentHeader = cell => COMMENT_HEADER.test(toHeaderKey(cell));

const isDateCell = cell => DIGIT.test(cell) && isDateLabel(cell);

/** Returns `{ cells, answerCount }` if `line` is a header of several dates or of names, else null. */
const parseHeader = line => {
  const cells = line.split(CELL_SEPARATOR);
  const sampleCells = cells.slice(0, SAMPLE_SIZE);
  const dates = sampleCells.filter(isDateCell);
  if (dates.length > 1) {
    // Other words, such as a title or a weekday, would shift the dates away from their answers.
    const nameHeader = sampleCells.find(isNameHeader) ?? '';
    const commentHeader = sampleCells.find(isCommentHeader) ?? '';
    return { cells: [nameHeader, ...dates, commentHeader], answerCount: dates.length };
  }
  const hasNames = dates.length === 0 && startsWithHeader(line, POLL_DATE_HEADER);
  return hasNames ? { cells, answerCount: cells.length - 1 } : null;
};

/**
 * Returns `text` with tabs between the cells of its poll, or null if it has none. A blank cell is
 * invisible between spaces, so a row with too few or too many answers throws a RefusalError.
 */
export const restorePollTabs = text => {
  const topLines = text.split('\n', MAX_TITLE_ROW_COUNT).map(collapseWhitespace);
  const rowIndex = topLines
    .map(parseAnswerRow)
    .findIndex(row => row?.answers.length > 1 && hasNameOrDateLabel(row));
  const headerIndex = topLines.slice(0, Math.max(rowIndex, 0)).findLastIndex(parseHeader);
  if (headerIndex === -1) {
    return null;
  }
  const { cells, answerCount } = parseHeader(topLines[headerIndex]);
  let rowCount = 0;
  let ignoredLineCount = 0;
  const restoreLine = (line, index) => {
    if (index === headerIndex) {
      return cells.join('\t');
    }
    const row = index > headerIndex ? parseAnswerRow(collapseWhitespace(line)) : null;
    if (row?.answers.length === answerCount) {
      rowCount += 1;
      assertRowLimit(rowCount);
      return [row.label, ...row.answers, row.comment].join('\t');
    }
    if (row && hasNameOrDateLabel(row)) {
      throw new RefusalError('ROSTER_POLL_MISALIGNED', { lineNumber: index + 1 });
    }
    ignoredLineCount += line.trim() ? 1 : 0;
    assertIgnoredLineLimit(ignoredLineCount);
    return line;
  };
  return text.split('\n').map(restoreLine).join('\n');
};
