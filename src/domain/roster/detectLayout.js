import { MAX_RECORD_COUNT } from '../rules/limits';
import { detectColumns } from './detectColumns';
import {
  createHeader,
  findNameHeader,
  hasStatusColumns,
  isNameMeaning,
  MAX_TITLE_ROW_COUNT,
} from './headers';
import { cleanName, isLikelyName, isPossibleName } from './names';
import { parseEntries } from './parseEntries';
import { hasListSyntax } from './parseLine';
import { detectNamesAcross, findDateColumns, findDateHeader } from './parsePoll';
import { isDateTitle } from './pollDates';
import { countColumns, SAMPLE_SIZE, sampleColumn, splitRecords } from './records';
import { restorePollTabs } from './restorePollTabs';

const DELIMITERS = ['\t', ';', '|', ',', '，'];
const MAX_COLUMN_COUNT = MAX_RECORD_COUNT;
const ALIGNMENT_SPACES = /[ \u3000]{2,}/g;

const hasSeveralCells = ({ cells }) => cells.length > 1;

/** "Hi all, here are the names" is not a header, because it has no columns under it. */
const hasColumnsBelow = (header, records, delimiter) => {
  const body = records.slice(header.endIndex, header.endIndex + SAMPLE_SIZE);
  return delimiter === '\t' || body.filter(hasSeveralCells).length >= body.length / 2;
};

const findHeader = (records, delimiter) => {
  const nameHeader = findNameHeader(records);
  if (nameHeader) {
    return hasColumnsBelow(nameHeader, records, delimiter) ? nameHeader : null;
  }
  const statusIndex = records
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex(({ cells }) => hasStatusColumns(cells) && cells.every(cell => !isLikelyName(cell)));
  if (statusIndex !== -1) {
    return createHeader(records, statusIndex);
  }
  const dateHeader = findDateHeader(records);
  return dateHeader && hasColumnsBelow(dateHeader, records, delimiter) ? dateHeader : null;
};

const createTable = (records, { startIndex, endIndex, cells }) => {
  const body = records.slice(endIndex);
  const columns = detectColumns(cells, body);
  const dateIndexes = findDateColumns(cells, body);
  const hasAttendanceColumn = columns.some(
    ({ meaning, header, index }) =>
      meaning === 'attendance' && header && !dateIndexes.includes(index),
  );
  return {
    type: 'table',
    titleRecords: records.slice(0, startIndex),
    headerRecords: records.slice(startIndex, endIndex),
    body,
    columns,
    dateColumnIndexes: hasAttendanceColumn ? [] : dateIndexes,
  };
};

const detectLabelledLayout = ({ records, delimiter }) => {
  const poll = detectNamesAcross(records);
  if (poll) {
    return { type: 'namesAcross', records, ...poll };
  }
  const header = countColumns(records) <= MAX_COLUMN_COUNT && findHeader(records, delimiter);
  return header ? createTable(records, header) : null;
};

/** Skips the titles: lone cells at the top that have no delimiter, or an empty row below them. */
const findBodyIndex = records => {
  const firstFullIndex = records.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const isTitle = (record, index) =>
    !hasSeveralCells(record) || records[index + 1].lineNumber > record.lineNumber + 1;
  return records.slice(0, Math.max(firstFullIndex, 0)).findLastIndex(isTitle) + 1;
};

const isListEntry = cell =>
  isPossibleName(cleanName(cell)) || parseEntries(cell, {}).people.length > 0;

const isValueColumn = ({ index, meaning }, body) => {
  if (meaning === 'email' || (meaning === 'reading' && body.length > 1)) {
    return true;
  }
  return !isNameMeaning(meaning) && !sampleColumn(body, index).some(isListEntry);
};

const detectHeaderlessTable = ({ records, delimiter }) => {
  const samples = records.slice(0, SAMPLE_SIZE);
  const tabularSamples = samples.filter(
    record => hasSeveralCells(record) && !isDateTitle(record.text),
  );
  if (
    tabularSamples.length < samples.length / 2 ||
    countColumns(records) > MAX_COLUMN_COUNT ||
    (delimiter !== '\t' && hasListSyntax(tabularSamples.map(({ text }) => text)))
  ) {
    return null;
  }
  const bodyIndex = findBodyIndex(records);
  const table = createTable(records, { startIndex: bodyIndex, endIndex: bodyIndex, cells: [] });
  const hasNameColumn = table.columns.some(
    ({ meaning, sample }) => isNameMeaning(meaning) && !cleanName(sample).includes('、'),
  );
  // Without a column of values, commas separate the entries of a list.
  const isTable =
    delimiter === '\t' || table.columns.some(column => isValueColumn(column, table.body));
  return hasNameColumn && isTable ? table : null;
};

/** Chat apps turn tabs into spaces. An empty cell is then invisible, so every row must be full. */
const detectAlignedTable = text => {
  const tabbedText = text.replace(ALIGNMENT_SPACES, '\t');
  if (tabbedText === text) {
    return null;
  }
  const records = splitRecords(tabbedText, '\t');
  const widths = records.filter(hasSeveralCells).map(({ cells }) => cells.length);
  const isRectangular = new Set(widths).size === 1 && widths.length > records.length / 2;
  return isRectangular ? detectLabelledLayout({ records, delimiter: '\t' }) : null;
};

const detectSpacedPoll = text => {
  const tabbedText = restorePollTabs(text);
  return (
    tabbedText && detectLabelledLayout({ records: splitRecords(tabbedText, '\t'), delimiter: '\t' })
  );
};

/** Returns the structure of `text`. Its `type` is 'table', 'namesAcross' or 'list'. */
export const detectLayout = text => {
  const lines = text.split('\n', MAX_RECORD_COUNT);
  const delimiters = DELIMITERS.map(delimiter => ({
    delimiter,
    lineCount: lines.filter(line => line.includes(delimiter)).length,
  }))
    .filter(({ lineCount }) => lineCount > 0)
    .sort((first, second) => second.lineCount - first.lineCount);

  const candidates = [];
  for (const { delimiter } of delimiters) {
    const candidate = { delimiter, records: splitRecords(text, delimiter) };
    const layout = detectLabelledLayout(candidate);
    if (layout) {
      return layout;
    }
    candidates.push(candidate);
  }
  return (
    detectAlignedTable(text) ??
    detectSpacedPoll(text) ??
    candidates.map(detectHeaderlessTable).find(Boolean) ?? { type: 'list' }
  );
};
