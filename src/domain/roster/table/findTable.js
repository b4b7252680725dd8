import { compact } from 'es-toolkit/array';
import { isMajority } from '../../../utils/collections';
import { isTotalLabel } from '../headings';
import { isDateLabel } from '../poll/pollDates';
import { transposePoll } from '../poll/transposePoll';
import { parseRemark, parseReply } from '../replies';
import { MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { parseGroupNumber } from './classifyColumn';
import { parseHeader } from './headers';
import { splitCells } from './splitCells';

const DELIMITERS = ['\t', ',', ';', '|', '，'];
const SPACES = [/[ \u3000]{2,}/g, /\u3000/g, / (?![(（]|\d\d?:)/g];
const NAME_MEANINGS = ['name', 'familyName', 'givenName'];
const VALUE = /@|^[\d\s().:+-]+$/;
const LIST_ITEM = /^(\d+[.)、]?|[•・*-])\t[^\t]*$/;

/** Returns 0 unless a line names the name column, two fields, or a date with replies under it. */
const scoreHeader = ({ cells }, lineIndex, lines) => {
  const labels = cells.slice(0, MAX_COLUMN_COUNT);
  if (labels.length < 2 || labels.some(label => VALUE.test(label) && !isDateLabel(label))) {
    return 0;
  }
  // "Guest", 参加 and "Group 1" are also the values of a column.
  const fields = labels
    .filter(label => !parseRemark(label) && !parseGroupNumber(label))
    .map(parseHeader)
    .filter(({ meaning, isCertain }) => isCertain || meaning === 'name');
  const isPollDate = (label, index) =>
    isDateLabel(label) && lines.slice(lineIndex).some(line => parseReply(line.cells[index] ?? ''));
  const hasName = fields.some(field => field.isCertain && NAME_MEANINGS.includes(field.meaning));
  return hasName || fields.length > 1 || labels.some(isPollDate) ? fields.length + 1 : 0;
};

const findHeadedTable = lines => {
  const scores = lines.slice(0, SAMPLE_SIZE).map(scoreHeader);
  const index = scores.indexOf(Math.max(...scores));
  const [titleLines, bodyLines] = [lines.slice(0, index + 1), lines.slice(index + 1)];
  const table = scores[index] > 0 ? { headers: lines[index].cells, titleLines, bodyLines } : null;
  return transposePoll(lines) ?? table;
};

/** Commas also separate the names of a list, so each line must be alike and have a value. */
const isUniform = lines =>
  lines.every(
    ({ cells, text }) =>
      cells.length === Math.max(3, lines[0].cells.length) &&
      cells.some(cell => VALUE.test(cell)) &&
      text.indexOf('@') === text.lastIndexOf('@'),
  );

/** Spaces also occur inside cells, so each line must fill exactly the columns of a known header. */
const findSpacedTable = (text, spaces) => {
  const tabbedText = text.replace(spaces, '\t');
  const table = tabbedText === text ? null : findHeadedTable(splitCells(tabbedText, '\t'));
  const { headers = [], bodyLines = [] } = table ?? {};
  const lines = bodyLines.filter(({ cells }) => !isTotalLabel(cells[0]));
  const isKnown = header => !header || parseHeader(header).meaning || isDateLabel(header);
  const isFull = ({ cells }) => compact(cells).length === headers.length;
  const hasHeader = headers.filter(isKnown).length > Math.max(1, headers.length / 3);
  return hasHeader && lines.length > 0 && lines.every(isFull) && table;
};

/**
 * Returns the Table in `text`, or null for a list. A Table has `headers`, which can be empty, and the
 * results of splitCells as `titleLines`, which include the header, and `bodyLines`.
 */
export const findTable = text => {
  for (const delimiter of DELIMITERS.filter(character => text.includes(character))) {
    const lines = splitCells(text, delimiter);
    const table = findHeadedTable(lines);
    const isListLine = line => line.cells.length === 1 || (!table && LIST_ITEM.test(line.text));
    const canBeTable = table || delimiter === '\t' || isUniform(lines);
    if (canBeTable && !isMajority(table?.bodyLines ?? lines, isListLine)) {
      return table ?? { headers: [], titleLines: [], bodyLines: lines };
    }
  }
  return SPACES.map(spaces => findSpacedTable(text, spaces)).find(Boolean) ?? null;
};
