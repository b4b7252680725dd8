import { toSearchKey } from '../../utils/text';
import { MAX_RECORD_COUNT } from '../rules/limits';
import RefusalError from '../rules/RefusalError';
import { compareEmails, comparePhones } from './identity';
import { parseFields } from './parseFields';

/** Bounds the time spent on a long text that is not a roster. */
const MAX_IGNORED_LINE_COUNT = 10000;

export const assertIgnoredLineLimit = lineCount => {
  if (lineCount > MAX_IGNORED_LINE_COUNT) {
    throw new RefusalError('ROSTER_TOO_MANY_LINES', { max: MAX_IGNORED_LINE_COUNT });
  }
};

export const assertRowLimit = rowCount => {
  if (rowCount > MAX_RECORD_COUNT) {
    throw new RefusalError('ROSTER_TOO_MANY_PARTICIPANTS', { max: MAX_RECORD_COUNT });
  }
};

/**
 * Collects the rows and ignored lines that a layout parser finds. A `source` is
 * `{ lineNumber, text }`. Both functions throw a RefusalError as soon as a limit is passed.
 */
export const createCollector = ({ hasJapaneseNumbers }) => {
  const rows = [];
  const ignoredLines = [];
  const rowsByName = new Map();

  const ignoreLine = ({ lineNumber, text }, code, parameters = {}) => {
    ignoredLines.push({ lineNumber, text, reason: { code, parameters } });
    assertIgnoredLineLimit(ignoredLines.length);
  };

  /**
   * A row supersedes an earlier one with its name and address. For a form response it is enough
   * that no contact detail differs.
   */
  const addRow = ({ lineNumber, text }, fieldTexts, { isResponse = false } = {}) => {
    const row = {
      index: rows.length,
      lineNumber,
      text,
      ...parseFields(fieldTexts, hasJapaneseNumbers),
    };
    const nameKey = toSearchKey(row.values.name ?? '');
    const namesakes = (nameKey && rowsByName.get(nameKey)) || [];
    const earlierRow = namesakes.find(({ values }) => {
      const comparison = compareEmails(values, row.values);
      return (
        comparison === 'same' ||
        (isResponse &&
          comparison === 'unknown' &&
          comparePhones(values, row.values) !== 'different')
      );
    });
    if (earlierRow) {
      ignoreLine(earlierRow, 'superseded', { lineNumber });
      const values = earlierRow.error ? row.values : { ...earlierRow.values, ...row.values };
      // A blank keeps the earlier value, but an unreadable answer has withdrawn it.
      row.unreadValues.forEach(({ field }) => delete values[field]);
      Object.assign(earlierRow, row, { index: earlierRow.index, values });
      return;
    }
    assertRowLimit(rows.length + 1);
    rows.push(row);
    rowsByName.set(nameKey, [...namesakes, row]);
  };

  return { rows, ignoredLines, addRow, ignoreLine };
};
