import Papa from 'papaparse';
import { collapseWhitespace } from '../../utils/text';
import { formatHandicap } from '../fields/fieldValues';
import { LITERAL_PREFIX, parseField, ROSTER_FIELDS } from './parseFields';
import { isReservedName } from './parseTable';

// A spreadsheet runs the first as a formula, also inside quotes. It reads the second as a number,
// which drops leading zeros and rounds long values.
const FORMULA_START = /^["=+\-@＝＋－＠]/;
const DIGITS_ONLY = /^\d+$/;

const formatCell = (field, value, labels) => {
  if (value === null || value === undefined || value === '') {
    return '';
  }
  if (field === 'attendance') {
    return labels[value];
  }
  if (field === 'handicap') {
    return `${value < 0 ? LITERAL_PREFIX : ''}${formatHandicap(value)}`;
  }
  const text = collapseWhitespace(value);
  const needsPrefix =
    FORMULA_START.test(text) ||
    DIGITS_ONLY.test(text) ||
    parseField(field, text) !== text ||
    (field === 'name' && isReservedName(text));
  return needsPrefix ? LITERAL_PREFIX + text : text;
};

/**
 * Returns tab-separated text for a spreadsheet. A cell that a spreadsheet or parseRoster would
 * alter gets a leading apostrophe. White space inside a value becomes one space.
 *
 * @param labels The translated headers `{ name, reading, phone, email, handicap, attendance }` and
 *   statuses `{ attending, undecided, declined }`, in one object.
 */
export const formatRosterTable = (participants, labels) =>
  Papa.unparse(
    [
      ROSTER_FIELDS.map(field => labels[field]),
      ...participants.map(participant =>
        ROSTER_FIELDS.map(field => formatCell(field, participant[field], labels)),
      ),
    ],
    { delimiter: '\t', newline: '\n' },
  );
