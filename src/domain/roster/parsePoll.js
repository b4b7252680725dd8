// A poll with names across has its own parser. One with names down is a table with date columns.
import { range } from 'es-toolkit/math';
import isEqual from 'fast-deep-equal';
import { isMajority } from '../../utils/collections';
import { parseAttendance } from './attendance';
import { isUnrelatedHeader, MAX_TITLE_ROW_COUNT, readHeaderMeanings, toHeaderKey } from './headers';
import { isBlankValue } from './parseFields';
import { isDateLabel } from './pollDates';
import { countColumns, SAMPLE_SIZE, sampleColumn } from './records';
import {
  COMMENT_HEADER,
  POLL_DATE_HEADER,
  TALLY_CELL,
  TOTAL_LABEL,
} from './vocabulary/columnVocabulary';

const MAX_HEADER_ROW_COUNT = 3;

const isRespondent = cell => {
  const key = toHeaderKey(cell);
  return (
    !isBlankValue(cell) &&
    ![POLL_DATE_HEADER, COMMENT_HEADER, TALLY_CELL, TOTAL_LABEL].some(pattern => pattern.test(key))
  );
};

const isAnswerRecord = ({ cells }) =>
  isDateLabel(cells[0]) || (isRespondent(cells[0]) && cells.slice(1).some(parseAttendance));

// One known header is not enough, because a respondent can be called かな.
const isTableHeader = cells => {
  const meanings = readHeaderMeanings(cells.slice(1, 4).filter(cell => !/\d/.test(cell)));
  return meanings.includes('name') || meanings.filter(Boolean).length > 1;
};

/** Whether the first cells of two rows read 日程 and a date, or 名前 and 出欠. */
const areRowLabels = (nameLabel, answerLabel) =>
  POLL_DATE_HEADER.test(toHeaderKey(nameLabel)) ||
  isDateLabel(answerLabel) ||
  isEqual(readHeaderMeanings([nameLabel, answerLabel]), ['name', 'attendance']);

const isNamesAcrossHeader = ({ cells }, nextRecord) =>
  nextRecord !== undefined &&
  !cells.slice(0, 2).some(isDateLabel) &&
  areRowLabels(cells[0], nextRecord.cells[0]) &&
  cells.slice(1).some(isRespondent) &&
  isMajority(
    nextRecord.cells.filter((cell, index) => index > 0 && /[^\d人名-]/.test(cell)),
    parseAttendance,
  ) &&
  !isTableHeader(cells);

/** Returns `{ header, dateRecords }` if `records` are a poll with names across, else null. */
export const detectNamesAcross = records => {
  const headerIndex = records
    .slice(0, SAMPLE_SIZE)
    .findIndex((record, index) => isNamesAcrossHeader(record, records[index + 1]));
  if (headerIndex === -1) {
    return null;
  }
  const dateRecords = records
    .slice(headerIndex + 1)
    .filter(record => record.cells.length > 1 && isAnswerRecord(record));
  return { header: records[headerIndex], dateRecords };
};

/** Adds each respondent, with the answer for the date at `pollDateIndex`, to `collector`. */
export const parseNamesAcross = ({ records, header, dateRecords }, pollDateIndex, collector) => {
  const answers = dateRecords[pollDateIndex]?.cells ?? [];
  header.cells.forEach((name, index) => {
    if (index > 0 && isRespondent(name)) {
      collector.addRow(
        { lineNumber: header.lineNumber, text: name },
        { name, attendance: answers[index] },
      );
    }
  });
  const usedRecords = new Set([header, ...dateRecords]);
  for (const record of records.filter(candidate => !usedRecords.has(candidate))) {
    collector.ignoreLine(record, record.lineNumber < header.lineNumber ? 'title' : 'noName');
  }
};

/** Returns the indexes of the columns that have a date above and answers below. */
export const findDateColumns = (headerCells, body) => {
  const records = body.slice(0, SAMPLE_SIZE);
  const getAnswers = index => sampleColumn(records, index).filter(cell => /[^\d:-]/.test(cell));
  const indexes = range(headerCells.length).filter(
    index => isDateLabel(headerCells[index]) && !isUnrelatedHeader(toHeaderKey(headerCells[index])),
  );
  const answeredIndexes = indexes.filter(index => isMajority(getAnswers(index), parseAttendance));
  return answeredIndexes.length === 0
    ? []
    : indexes.filter(index => answeredIndexes.includes(index) || getAnswers(index).length === 0);
};

// A merged cell is pasted in its first column only, so a blank repeats the cell to its left.
const mergeHeaderRows = records => {
  const currentCells = records.map(() => '');
  return range(countColumns(records)).map(columnIndex => {
    records.forEach(({ cells }, rowIndex) => {
      currentCells[rowIndex] = cells[columnIndex] || currentCells[rowIndex];
    });
    return currentCells.join(' ').trim();
  });
};

/**
 * Finds a header of dates that has no name header. Doodle spreads it over three rows: month, day
 * and time. Returns `{ startIndex, endIndex, cells }` or null.
 */
export const findDateHeader = records => {
  const isDateRow = record => record?.cells.slice(1).some(cell => /[\d０-９]/.test(cell));
  for (const startIndex of range(MAX_TITLE_ROW_COUNT).filter(index => isDateRow(records[index]))) {
    let endIndex = startIndex + 1;
    while (
      endIndex - startIndex < MAX_HEADER_ROW_COUNT &&
      isDateRow(records[endIndex]) &&
      !records[endIndex].cells[0]
    ) {
      endIndex += 1;
    }
    const cells = mergeHeaderRows(records.slice(startIndex, endIndex));
    if (cells.some(parseAttendance)) {
      return null;
    }
    if (findDateColumns(cells, records.slice(endIndex)).length > 0) {
      return { startIndex, endIndex, cells };
    }
  }
  return null;
};
