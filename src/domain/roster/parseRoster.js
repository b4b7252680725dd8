import { compact, differenceBy, sortBy } from 'es-toolkit/array';
import RefusalError from '../rules/RefusalError';
import { parseChatLines } from './list/parseChatLines';
import { parseList } from './list/parseList';
import { hasCjkLetter, isChineseText } from './names';
import { mayHaveJapaneseNumbers } from './parseFields';
import { restorePollTabs } from './poll/pollLayouts';
import { assertRowLimit, assertTextLimits, LINE_END } from './rosterLimits';
import { createRow, questionRepeatedNames, toIgnoredLine } from './rows';
import { findTable } from './table/findTable';
import { findHeaderMeaning } from './table/headers';
import { mergeResponses } from './table/mergeResponses';
import { parseTable } from './table/parseTable';

/** The last four are Hangul fillers, which count as letters. */
const INVISIBLE_CHARACTERS =
  /[\0\ufeff\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u115f\u1160\u3164\uffa0]/g;
/** Beside start times, OUT and IN are tees in English too. */
const TEE_AND_TIME = /\b(out|in)\s\d{1,2}:\d\d|:\d\d\t(out|in)\b/i;

/**
 * @typedef {object} Roster
 * @property {?{code, parameters}} refusal A limit or a misaligned poll. All else is then empty.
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
const DEFAULT_OPTIONS = { columnMeanings: {}, nameLineNumbers: [], titles: [] };

const parseText = (text, options) => {
  const context = {
    ...options,
    isChinese: isChineseText(text),
    hasTees: hasCjkLetter(text) || TEE_AND_TIME.test(text),
    hasJapaneseNumbers: mayHaveJapaneseNumbers(text),
  };
  const foundTable = findTable(restorePollTabs(text));
  const chatLines = foundTable?.headers.some(findHeaderMeaning)
    ? null
    : parseChatLines(text, context);
  const table = !chatLines && foundTable;
  const { entries, ignoredLines, ...details } = table
    ? parseTable(table, context)
    : parseList(text, context, chatLines);
  const allRows = entries.map(entry => createRow(entry, context));
  const timestamps = entries.map(entry => entry.timestamp);
  const rows = table ? mergeResponses(allRows, timestamps) : allRows;
  assertRowLimit(rows.length);

  const olderRows = differenceBy(allRows, rows, row => row.lineNumber);
  ignoredLines.push(...olderRows.map(row => toIgnoredLine(row, 'superseded')));
  const { ambiguousNames } = entries.find(entry => entry.ambiguousNames) ?? {};
  return {
    ...details,
    rows: questionRepeatedNames(rows),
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
    return {
      ...EMPTY_ROSTER,
      refusal: null,
      ...parseText(cleanText, { ...DEFAULT_OPTIONS, ...options }),
    };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { ...EMPTY_ROSTER, refusal: { code: error.code, parameters: error.parameters } };
    }
    throw error;
  }
};
