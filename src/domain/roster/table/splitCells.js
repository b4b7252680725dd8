import { compact } from 'es-toolkit/array';
import Papa from 'papaparse';
import { isInvisibleText } from '../../fields/fieldValues';
// Papa Parse leaves the quotes of ="007", and of a cell with a space before its opening quote.
const REMAINING_QUOTES = /^(?:=| +)"(.*)" *$/;

const cleanCell = cell =>
  isInvisibleText(cell) ? '' : cell.replace(REMAINING_QUOTES, '$1').trim();

/**
 * Splits `text` into the non-empty lines `{ lineNumber, text, cells }` of a table, without the empty
 * columns to its left. A line continues over the line breaks inside a quoted cell.
 */
export const splitCells = (text, delimiter) => {
  const lineTexts = text.split('\n');
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // An unbalanced quote must not absorb the people on the following lines.
  const splitUnquoted = line => line.replaceAll('"', '').split(delimiter);
  let endIndex = 0;
  const lines = (errors.length > 0 ? lineTexts.map(splitUnquoted) : data).flatMap(rawCells => {
    const startIndex = endIndex;
    endIndex += rawCells.join('').split('\n').length;
    const cells = rawCells.map(cleanCell);
    const source = lineTexts.slice(startIndex, endIndex).join('\n').trim();
    return cells.some(Boolean) ? { lineNumber: startIndex + 1, text: source, cells } : [];
  });
  const margin = Math.min(...lines.map(({ cells }) => cells.findIndex(Boolean)));
  return lines.map(line => ({ ...line, cells: line.cells.slice(margin) }));
};

export const hasSeveralCells = ({ cells }) => compact(cells).length > 1;
