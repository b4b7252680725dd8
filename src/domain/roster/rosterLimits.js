import { countCodePoints } from '../../utils/text';
import { MAX_RECORD_COUNT } from '../rules/limits';
import RefusalError from '../rules/RefusalError';

export const MAX_ROSTER_LENGTH = 500000;

/** The detection of a layout or a column reads only this many lines. */
export const SAMPLE_SIZE = 40;

export const MAX_COLUMN_COUNT = 100;

export const LINE_END = /\r\n?|[\n\u0085\u2028\u2029]/g;

/** Bounds the time spent on a long text that is not a roster. */
const MAX_LINE_COUNT = 10000;

/** Repeated responses are merged after they are read, so there can be more entries than rows. */
const MAX_ENTRY_COUNT = 2 * MAX_RECORD_COUNT;

export const assertTextLimits = text => {
  // A code point is at most two UTF-16 units, so the rest of a longer text needs no counting.
  if (countCodePoints(text.slice(0, 2 * MAX_ROSTER_LENGTH + 1)) > MAX_ROSTER_LENGTH) {
    throw new RefusalError('ROSTER_TOO_LONG', { max: MAX_ROSTER_LENGTH });
  }
  if (text.split(LINE_END, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw new RefusalError('ROSTER_TOO_MANY_LINES', { max: MAX_LINE_COUNT });
  }
};

export const assertRowLimit = (rowCount, maxCount = MAX_RECORD_COUNT) => {
  if (rowCount > maxCount) {
    throw new RefusalError('ROSTER_TOO_MANY_PARTICIPANTS', { max: MAX_RECORD_COUNT });
  }
};

export const assertEntryLimit = entryCount => assertRowLimit(entryCount, MAX_ENTRY_COUNT);
