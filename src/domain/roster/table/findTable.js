import { compact, partition, uniq, without } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { isMajority } from '../../../utils/collections';
import { joinWords } from '../../../utils/plainText';
import { parseHeading } from '../headings';
import { parseEntry } from '../list/parseEntry';
import { SIGN_UP_MARKER } from '../list/parseLine';
import { isDateLabel } from '../poll/pollDates';
import { transposePoll } from '../poll/pollLayouts';
import { parseRemark, parseReply } from '../replies';
import { MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { isCertainEntry } from '../rows';
import { fitsCells } from './classifyColumn';
import { findHeaderMeaning, parseHeader } from './headers';
import { hasSeveralCells, splitCells } from './splitCells';

const DELIMITERS = ['\t', ',', ';', '|', '，'];
const SPACE_DELIMITERS = [/[ \u3000]{2,}/g, /\u3000+/g, /[ \u3000]+/g];
const NAME_MEANINGS = ['name', 'familyName', 'givenName'];
const VALUE = /@|^[\d\s().+-]+$/;
const TAB_AFTER_MARKER = /^(\d+[.)、]?|[•・*-])\t[^\t]*$/;

/** Whether `label` has a word for a name, as "Member No" and 嘉宾姓名 do, and names under it. */
const headsNames = (label, columnIndex, linesBelow) =>
  NAME_MEANINGS.includes(parseHeader(label).meaning) &&
  fitsCells({ samples: compact(linesBelow.map(({ cells }) => cells[columnIndex])) }, 'name');

/** Returns 0 unless a line can be the header, and more the more fields it names. */
const scoreHeader = ({ cells }, lineIndex, lines) => {
  const labels = compact(cells.slice(0, MAX_COLUMN_COUNT));
  if (cells.length < 2 || labels.some(label => VALUE.test(label) && !isDateLabel(label))) {
    return 0;
  }
  const linesBelow = lines.slice(lineIndex + 1);
  const hasNameColumn = labels.some(label => headsNames(label, cells.indexOf(label), linesBelow));
  // "Guest" and "Member" are also the values of a column.
  const isKnown = label =>
    (findHeaderMeaning(label) && (hasNameColumn || parseRemark(label)?.reply !== null)) ||
    isDateLabel(label) ||
    parseHeading(label)?.reply;
  const [knownLabels, otherLabels] = partition(labels, isKnown);
  const meanings = without(compact(knownLabels.map(findHeaderMeaning)), 'attendance', 'group');
  const isHeader =
    meanings.length > 1 ||
    NAME_MEANINGS.includes(meanings[0]) ||
    (hasNameColumn && knownLabels.some(label => findHeaderMeaning(label) && !parseReply(label))) ||
    (knownLabels.length > 1 && !otherLabels.some(label => isCertainEntry(parseEntry(label, {}))));
  return isHeader ? uniq(meanings).length + Math.min(labels.length, 2) : 0;
};

const findHeadedTable = lines => {
  const scores = lines.slice(0, SAMPLE_SIZE).map(scoreHeader);
  const index = scores.indexOf(Math.max(...scores));
  const [titleLines, bodyLines] = [lines.slice(0, index + 1), lines.slice(index + 1)];
  return scores[index] > 0 ? { headers: lines[index].cells, titleLines, bodyLines } : null;
};

/** Commas also separate the names of a list, so those lines must agree and have a column of values. */
const isHeaderlessTable = (lines, delimiter) => {
  const fullLines = lines.filter(
    line => hasSeveralCells(line) && !TAB_AFTER_MARKER.test(line.text),
  );
  if (fullLines.length === 0 || fullLines.length < lines.length / 2 || delimiter === '\t') {
    return delimiter === '\t' && fullLines.length >= Math.max(1, lines.length / 2);
  }
  const [{ cells, text }] = fullLines;
  const isValue = cell => VALUE.test(cell) || parseReply(cell);
  return (
    inRange(cells.length, 3, MAX_COLUMN_COUNT) &&
    text.indexOf('@') === text.lastIndexOf('@') &&
    fullLines.every(line => line.cells.length === cells.length) &&
    cells.some((_cell, index) => isMajority(fullLines, line => isValue(line.cells[index])))
  );
};

/**
 * Spaces also occur inside cells, so most lines must have as many cells as the header. In any other
 * line the columns are unknown, so all the text from the name on stays in the name cell.
 */
const findSpacedTable = (text, spaces) => {
  const table = findHeadedTable(splitCells(text.replace(spaces, '\t'), '\t'));
  const isAligned = ({ cells }) => compact(cells).length === compact(table.headers).length;
  const hasHeader = table?.headers.filter(findHeaderMeaning).length > 1;
  if (!hasHeader || !isMajority(table.bodyLines, isAligned)) {
    return null;
  }
  const sampleLines = table.bodyLines.slice(0, SAMPLE_SIZE);
  const nameIndex = Math.max(
    0,
    table.headers.findIndex((label, index) => headsNames(label, index, sampleLines)),
  );
  const joinCells = ({ cells }) => [
    ...cells.slice(0, nameIndex),
    joinWords(...cells.slice(nameIndex)),
  ];
  return {
    ...table,
    bodyLines: table.bodyLines.map(line =>
      isAligned(line) ? line : { ...line, cells: joinCells(line) },
    ),
  };
};

/**
 * Returns the Table in `text`, unless `text` is a list. A Table has `headers`, which can be empty, and
 * the results of splitCells as `titleLines`, which include the header, and `bodyLines`.
 */
export const findTable = text => {
  const isSignUp = SIGN_UP_MARKER.test(text) && !text.includes('\t');
  let headerlessTable = null;
  for (const delimiter of DELIMITERS.filter(character => !isSignUp && text.includes(character))) {
    const lines = splitCells(text, delimiter);
    const table = transposePoll(lines) ?? findHeadedTable(lines);
    if (
      table &&
      (delimiter === '\t' || !isMajority(table.bodyLines, line => line.cells.length === 1))
    ) {
      return table;
    }
    headerlessTable ||= isHeaderlessTable(lines, delimiter) && {
      headers: [],
      titleLines: [],
      bodyLines: lines,
    };
  }
  const spacePatterns = isSignUp || headerlessTable ? [] : SPACE_DELIMITERS;
  return (
    headerlessTable || spacePatterns.map(spaces => findSpacedTable(text, spaces)).find(Boolean)
  );
};
