import { pickBy } from 'es-toolkit/object';
import isEqual from 'fast-deep-equal';
import { isMajority } from '../../../utils/collections';
import { joinLines } from '../../../utils/plainText';
import { collapseWhitespace, toSearchKey } from '../../../utils/text';
import { MAX_CUSTOM_FIELD_NAME_LENGTH } from '../../rules/limits';
import { parseTime } from '../dateText';
import { parseHeading } from '../headings';
import { isPossiblePerson } from '../list/parseLine';
import { hasLetter, normalizeNameWidth } from '../names';
import { isLiteral, removeLiteralPrefix } from '../parseFields';
import { selectPollDate } from '../poll/pollDates';
import { mentionsReply, REPLY_WORDS } from '../replies';
import { assertEntryLimit } from '../rosterLimits';
import { createEntry, inheritReply, toIgnoredLine } from '../rows';
import { createLexicon } from '../vocabulary/createLexicon';
import { HEADER_WORDS } from '../vocabulary/headerWords';
import { HEADING_FILLERS, PEOPLE_WORDS, TOTAL_WORDS } from '../vocabulary/headingWords';
import { parseGroupNumber } from './classifyColumn';
import { detectColumns, hasMeaning } from './detectColumns';
import { parsePersonCells, readTexts } from './parseCells';
import { hasSeveralCells } from './splitCells';

const SIDE = /\b(out|in)\b/i;

const listTotalMeanings = createLexicon({
  total: TOTAL_WORDS,
  other: joinLines(
    HEADING_FILLERS,
    PEOPLE_WORDS,
    HEADER_WORDS.handicap,
    ...Object.values(REPLY_WORDS),
  ),
});

/** Whether `text` labels a total, a tally or a footnote instead of a person. */
export const isTotalLabel = text => {
  const meanings = listTotalMeanings(text);
  const isTotal = meanings.includes('total') && !meanings.includes(null);
  return !isLiteral(text) && (isTotal || text.startsWith('※'));
};

/** Returns a name for the custom field of a column, within the limit and unique. */
const getFieldName = (column, columns) => {
  const getName = ({ header }, length = MAX_CUSTOM_FIELD_NAME_LENGTH) =>
    Array.from(collapseWhitespace(removeLiteralPrefix(header)))
      .slice(0, length)
      .join('')
      .trim();
  const isNamesake = other =>
    other.meaning === column.meaning &&
    toSearchKey(getName(other)) === toSearchKey(getName(column));
  const suffix = ` #${column.index + 1}`;
  return getName(column) && columns.find(isNamesake) === column
    ? getName(column)
    : (getName(column, MAX_CUSTOM_FIELD_NAME_LENGTH - suffix.length) + suffix).trim();
};

/** Applies the poll's `dateColumn` and the organiser's `columnMeanings` to the detected `columns`. */
const chooseMeanings = (columns, dateColumn, columnMeanings) =>
  columns.map(column => {
    const { index, proposedMeaning } = column;
    const meaning =
      columnMeanings[index] ?? (column === dateColumn ? 'attendance' : column.meaning);
    const isTaken =
      proposedMeaning === 'attendance' && Object.values(columnMeanings).includes('attendance');
    const isAnswered = index in columnMeanings || isTaken;
    const fieldName = meaning === 'custom' && getFieldName(column, columns);
    return {
      ...column,
      meaning,
      fieldName,
      proposedMeaning: (!isAnswered && proposedMeaning) || null,
    };
  });

/** Splits `columns` into those of each person of a line. Columns before the first name are shared. */
const listPersonColumns = columns => {
  const indexes = columns.filter(({ meaning }) => meaning === 'name').map(({ index }) => index);
  const getColumns = (index, position) =>
    columns.slice(0, indexes[0]).concat(columns.slice(index, indexes[position + 1]));
  return indexes.length > 1 ? indexes.map(getColumns) : [columns];
};

/** Returns the group of each line. Where no two lines name one group, empty cells are merged cells. */
const listGroups = textsList => {
  const labels = textsList.map(({ group, startTime }) => group ?? startTime);
  const hasMergedCells = !labels.some((label, index) => label && label === labels[index - 1]);
  let group = {};
  return textsList.map((texts, index) => {
    const { group: label = '', startTime = '' } = texts;
    const tee = texts.tee ? removeLiteralPrefix(texts.tee) : SIDE.exec(startTime)?.[0];
    const stated = pickBy(
      { number: parseGroupNumber(label), startTime: parseTime(startTime), tee },
      Boolean,
    );
    const isContinued = labels[index] ? labels[index] === labels[index - 1] : hasMergedCells;
    group = isContinued && texts.name ? { ...group, ...stated } : stated;
    return group;
  });
};

const parseLines = ({ headers, titleLines, bodyLines }, columns, context) => {
  const personColumns = listPersonColumns(columns);
  const textsList = bodyLines.map(({ cells }) => readTexts(cells, personColumns[0]));
  const groups = listGroups(textsList);
  const hasFullLines = isMajority(bodyLines, hasSeveralCells);
  const ignoredLines = [];
  const hasReplies = context.isPoll || hasMeaning(columns, 'attendance');
  let section = (!hasReplies && parseHeading(titleLines.at(-2)?.text ?? '', context)) || {};

  const entries = bodyLines.flatMap((line, index) => {
    const { name } = textsList[index];
    const firstCell = line.cells.find(Boolean);
    const isLone = !hasSeveralCells(line) && !isLiteral(name);
    const heading = !isLiteral(name) && parseHeading(isLone ? firstCell : name, context);
    const isLabel = heading || isEqual(line.cells, headers) || [firstCell, name].some(isTotalLabel);
    const people = isLabel
      ? []
      : personColumns.flatMap(list => parsePersonCells(line, list, context));
    if (context.nameLineNumbers.includes(line.lineNumber)) {
      return inheritReply(createEntry({ ...line, name: normalizeNameWidth(line.text) }), section);
    }
    if (people.length === 0 || (isLone && !people.some(isPossiblePerson))) {
      ignoredLines.push(toIgnoredLine(line, isLabel ? 'heading' : 'noName'));
      const mayStateReply = hasLetter(firstCell) && (section.reply || mentionsReply(firstCell));
      section = (isLone && (heading || (mayStateReply && { unreadReply: firstCell }))) || section;
      return [];
    }
    return people.map(entry => ({
      ...inheritReply(entry, section),
      // A line without any delimiter can be a title or a signature.
      isNameUncertain: entry.isNameUncertain || (hasFullLines && line.cells.length === 1),
      fieldTexts: { pickup: section.pickup, ...entry.fieldTexts },
      group: groups[index],
    }));
  });
  return { entries, ignoredLines };
};

/** Reads a result of findTable. */
export const parseTable = (table, rosterContext) => {
  assertEntryLimit(table.bodyLines.filter(({ text }) => hasLetter(text)).length);
  const detectedColumns = detectColumns(table, rosterContext);
  const dateColumns = detectedColumns.filter(column => column.isPollDate);
  const pollDates = dateColumns.map(column => column.header);
  const pollDateIndex = selectPollDate(pollDates, rosterContext);
  const columns = chooseMeanings(
    detectedColumns,
    dateColumns[pollDateIndex],
    rosterContext.columnMeanings,
  );
  const isPoll = pollDates.length > 0;
  const { entries, ignoredLines } = parseLines(table, columns, { ...rosterContext, isPoll });

  ignoredLines.push(...table.titleLines.map(line => toIgnoredLine(line, 'heading')));
  return {
    layout: isPoll ? 'poll' : 'table',
    entries,
    ignoredLines,
    columns,
    pollDates,
    pollDateIndex,
  };
};
