import { compact, differenceBy, sortBy } from 'es-toolkit/array';
import RefusalError from '../rules/RefusalError';
import { parseList } from './list/parseList';
import { hasCjkLetter, isChineseText } from './names';
import { resolveLines } from './resolveLines';
import { assertRowLimit, assertTextLimits, LINE_END } from './rosterLimits';
import { createRow, addRepeatedNameQuestions, toIgnoredLine } from './rows';
import { findTable } from './table/findTable';
import { mergeResponses } from './table/mergeResponses';
import { parseTable } from './table/parseTable';

/** The last four are Hangul fillers, which count as letters. */
const INVISIBLE_CHARACTERS =
  /[\0\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u115f\u1160\u3164\uffa0]/g;
const SIGN_UP_MARKER = /接[龙龍]|[#＃] ?group ?note/i;

/**
 * @typedef {object} Roster
 * @property {?{code, parameters}} refusal The limit that the text exceeds. All else is then empty.
 * @property {RosterRow[]} rows
 * @property {{lineNumber, text, reason}[]} ignoredLines Each non-empty line that gave no row, with
 *   the reason 'heading', 'noName' or 'superseded'.
 * @property {{index, header, samples, meaning, proposedMeaning}[]} columns
 * @property {string[]} pollDates With the `pollDateIndex` that was read, or null before a choice.
 * @property {string} [ambiguousNames] The first text that the option `hasFullNames` affects.
 * @property {('column'|'pollDate'|'nameFormat')[]} questions What the organiser must decide about
 *   the whole text, through `columnMeanings`, `pollDateIndex` and `hasFullNames`.
 */
const EMPTY_ROSTER = { rows: [], ignoredLines: [], columns: [], pollDates: [], questions: [] };
const DEFAULT_OPTIONS = { columnMeanings: {}, nameLineNumbers: [], titles: [], enteredNames: [] };

const parseText = (text, options) => {
  const signUpTitle = text.split('\n').find(line => SIGN_UP_MARKER.test(line));
  const language = { isChinese: isChineseText(text), isCjk: hasCjkLetter(text) };
  const context = { ...options, ...language, signUpTitle };
  const table = signUpTitle && !text.includes('\t') ? null : findTable(text);
  const { lines, ...details } = table ? parseTable(table, context) : parseList(text, context);
  const { entries, ignoredLines } = resolveLines(lines, context);
  const allRows = entries.map(entry => createRow(entry, context));
  const timestamps = entries.map(entry => entry.timestamp ?? '');
  const rows = table ? mergeResponses(allRows, timestamps) : allRows;
  assertRowLimit(rows.length);

  const olderRows = differenceBy(allRows, rows, row => row.lineNumber);
  ignoredLines.push(...olderRows.map(row => toIgnoredLine(row, 'superseded')));
  const { ambiguousNames } = entries.find(entry => entry.ambiguousNames) ?? {};
  return {
    ...details,
    rows: addRepeatedNameQuestions(rows),
    ignoredLines: sortBy(ignoredLines, ['lineNumber']),
    ambiguousNames,
    questions: compact([
      details.columns?.some(column => column.proposedMeaning) && 'column',
      details.layout === 'poll' && details.pollDateIndex === null && 'pollDate',
      ambiguousNames && options.hasFullNames === undefined && 'nameFormat',
    ]),
  };
};

/**
 * Reads the people in pasted text: a table, a poll, a chat message or a recipient line. It reads
 * only what is certain. The rest becomes a question, a row's unused text or an ignored line. No text
 * makes it throw. Call it again with `options` when the organiser changes the preview.
 *
 * @param {Object<number, string>} [options.columnMeanings] One of COLUMN_MEANINGS by column index.
 * @param {number} [options.pollDateIndex] The chosen index of `pollDates`.
 * @param {string} [options.competitionDate] YYYY-MM-DD; selects that date of a poll.
 * @param {?string[]} [options.titles] Lines that are no person, such as the name of the course.
 * @param {string[]} [options.enteredNames] A numbered line that equals one is that name, whole.
 * @param {number[]} [options.nameLineNumbers] Ignored lines that are people after all.
 * @param {boolean} [options.hasHandicaps] A whole number after a name is a handicap.
 * @param {boolean} [options.hasFullNames] Reads `ambiguousNames` as two words per person.
 * @param {boolean} [options.hasPlainRemarks] An unknown remark asks only if it mentions a reply.
 * @returns {Roster}
 */
export const parseRoster = (text, options) => {
  try {
    assertTextLimits(text);
    const cleanText = text.replace(LINE_END, '\n').replace(INVISIBLE_CHARACTERS, '').toWellFormed();
    const roster = parseText(cleanText, { ...DEFAULT_OPTIONS, ...options });
    return { ...EMPTY_ROSTER, ...roster, refusal: null };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { ...EMPTY_ROSTER, refusal: { code: error.code, parameters: error.parameters } };
    }
    throw error;
  }
};
