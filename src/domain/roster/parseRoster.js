import { countCodePoints } from '../../utils/text';
import RefusalError from '../rules/RefusalError';
import { createCollector } from './createCollector';
import { detectLayout } from './detectLayout';
import { hasLetter } from './names';
import { mayHaveJapaneseNumbers } from './parseFields';
import { parseList } from './parseList';
import { parseNamesAcross } from './parsePoll';
import { parseTable } from './parseTable';
import { selectPollDate } from './pollDates';

export const MAX_ROSTER_LENGTH = 500000;

/** A 'timestamp' column marks the rows as form responses, of which the last one counts. */
export const COLUMN_MEANINGS = [
  'name',
  'familyName',
  'givenName',
  'reading',
  'familyReading',
  'givenReading',
  'phone',
  'email',
  'handicap',
  'attendance',
  'timestamp',
  'ignored',
];

const LINE_END = /\r\n?|[\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/**
 * @typedef {object} RosterRow One person.
 * @property {number} index Position in `rows`; the row's key. A line can hold several people.
 * @property {number} lineNumber Starts at 1.
 * @property {string} text The source of the row.
 * @property {object} values The fields found: name, reading, phone, email, handicap, attendance.
 * @property {?{field, code, parameters}} error Why the row is invalid, as `validation.<code>`.
 * @property {{field, text}[]} unreadValues Text left out of a row, such as the handicap "beginner".
 *   In a list, `field` can also be one of UNLABELLED_FIELDS.
 *
 * @typedef {object} Roster
 * @property {?{code, parameters}} refusal ROSTER_TOO_LONG, ROSTER_TOO_MANY_PARTICIPANTS or
 *   ROSTER_TOO_MANY_LINES (lines without a person), with `{ max }`, or ROSTER_POLL_MISALIGNED,
 *   with `{ lineNumber }`. Everything else is then empty.
 * @property {?('table'|'poll'|'list')} layout
 * @property {object[]} participants The `values` of the valid rows.
 * @property {RosterRow[]} rows
 * @property {{lineNumber, text, reason: {code, parameters}}[]} ignoredLines Each non-empty line
 *   that gave no row. Codes: title, header, heading, total, noName, and superseded, with the
 *   `{ lineNumber }` of the later response.
 * @property {{index, header, sample, meaning}[]} columns Empty unless there is a person per row.
 * @property {string[]} pollDates A poll's dates, as written.
 * @property {?number} pollDateIndex The date that was read; null until one is chosen.
 * @property {?string} ambiguousNames The first run of words that the option `hasFullNames` affects.
 */
const EMPTY_ROSTER = {
  refusal: null,
  layout: null,
  participants: [],
  rows: [],
  ignoredLines: [],
  columns: [],
  pollDates: [],
  pollDateIndex: null,
  ambiguousNames: null,
};

const assertLengthLimit = text => {
  // A code point is one or two UTF-16 units, so only a length in between needs counting.
  if (
    text.length > 2 * MAX_ROSTER_LENGTH ||
    (text.length > MAX_ROSTER_LENGTH && countCodePoints(text) > MAX_ROSTER_LENGTH)
  ) {
    throw new RefusalError('ROSTER_TOO_LONG', { max: MAX_ROSTER_LENGTH });
  }
};

const normalizeText = text =>
  text
    .replace(LINE_END, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll('\0', '')
    .toWellFormed();

const readTable = (table, options, collector) => {
  const pollDates = table.dateColumnIndexes.map(index => table.columns[index].header);
  const pollDateIndex = selectPollDate(pollDates, options);
  const getDetectedMeaning = ({ index, meaning }) => {
    if (!table.dateColumnIndexes.includes(index)) {
      return meaning;
    }
    return index === table.dateColumnIndexes[pollDateIndex] ? 'attendance' : 'ignored';
  };
  const columns = table.columns.map(column => ({
    ...column,
    meaning: options.columnMeanings?.[column.index] ?? getDetectedMeaning(column),
  }));
  const { nameLineNumbers = [] } = options;
  const isNameLine = ({ lineNumber }) => nameLineNumbers.includes(lineNumber);
  const body = [...table.titleRecords.filter(isNameLine), ...table.body];
  table.titleRecords
    .filter(record => !isNameLine(record))
    .forEach(record => collector.ignoreLine(record, 'title'));
  table.headerRecords.forEach(record => collector.ignoreLine(record, 'header'));
  parseTable({ body, columns, isNameLine }, collector);
  return { layout: pollDates.length > 0 ? 'poll' : 'table', columns, pollDates, pollDateIndex };
};

const readLayout = (text, options, collector) => {
  const layout = detectLayout(text);
  if (layout.type === 'table') {
    return readTable(layout, options, collector);
  }
  if (layout.type === 'namesAcross') {
    const pollDates = layout.dateRecords.map(({ cells }) => cells[0]);
    const pollDateIndex = selectPollDate(pollDates, options);
    parseNamesAcross(layout, pollDateIndex, collector);
    return { layout: 'poll', pollDates, pollDateIndex };
  }
  return { layout: 'list', ...parseList(text, options, collector) };
};

/**
 * Reads the people in pasted text: a table, a poll, a chat message or a recipient line. No text
 * makes it throw. Call it again with `options` when the organiser changes the preview.
 *
 * @param {string} text
 * @param {object} [options]
 * @param {Object<number, string>} [options.columnMeanings] One of COLUMN_MEANINGS by column index.
 * @param {number} [options.pollDateIndex] The chosen index of `pollDates`.
 * @param {string} [options.competitionDate] YYYY-MM-DD; preselects that date of a poll.
 * @param {number[]} [options.nameLineNumbers] Ignored lines that the organiser says are people.
 * @param {boolean} [options.hasHandicaps] An unlabelled number in a list is a handicap.
 * @param {boolean} [options.hasFullNames] Reads `ambiguousNames` as two words per person.
 * @returns {Roster}
 */
export const parseRoster = (text, options = {}) => {
  try {
    assertLengthLimit(text);
    const collector = createCollector({ hasJapaneseNumbers: mayHaveJapaneseNumbers(text) });
    const layoutDetails = readLayout(normalizeText(text), options, collector);
    const { rows, ignoredLines } = collector;
    return {
      ...EMPTY_ROSTER,
      ...layoutDetails,
      participants: rows.filter(({ error }) => !error).map(({ values }) => values),
      rows,
      ignoredLines: ignoredLines.sort((first, second) => first.lineNumber - second.lineNumber),
    };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { ...EMPTY_ROSTER, refusal: { code: error.code, parameters: error.parameters } };
    }
    throw error;
  }
};

/** Whether the option `nameLineNumbers` applies to an ignored line of `roster`. */
export const canBeNameLine = ({ layout, columns }, { text, reason }) =>
  (layout === 'list' || columns.length > 0) &&
  (reason.code === 'noName' || reason.code === 'title') &&
  hasLetter(text);
