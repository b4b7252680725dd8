import { pickBy } from 'es-toolkit/object/pickBy';
import isEqual from 'fast-deep-equal';
import { collapseWhitespace, takeCodePoints, toSearchKey } from '../../../utils/text';
import { MAX_CUSTOM_FIELD_NAME_LENGTH } from '../../rules/limits';
import { parseTime } from '../dateText';
import { isTotalLabel, parseHeading } from '../headings';
import { isPossiblePerson } from '../list/parseLine';
import { hasLetter } from '../names';
import { isLiteral, removeLiteralPrefix } from '../parseFields';
import { selectPollDate } from '../poll/pollDates';
import { mentionsReply } from '../replies';
import { assertEntryLimit } from '../rosterLimits';
import { parseGroupNumber } from './classifyColumn';
import { detectColumns, hasMeaning } from './detectColumns';
import { parsePersonCells, readTexts } from './parseCells';
import { hasSeveralCells } from './splitCells';

const toFieldName = (header, suffix = '') => {
  const fullName = collapseWhitespace(removeLiteralPrefix(header));
  const name = takeCodePoints(fullName, MAX_CUSTOM_FIELD_NAME_LENGTH - suffix.length);
  return (name + suffix).trim();
};

/** Returns a name for the custom field of a column, within the limit and unique. */
const getFieldName = ({ header, index, meaning }, columns) => {
  const toKey = text => toSearchKey(toFieldName(text));
  const isNamesake = other => other.meaning === meaning && toKey(other.header) === toKey(header);
  const isFirst = header && columns.findIndex(isNamesake) === index;
  return toFieldName(header, isFirst ? '' : ` #${index + 1}`);
};

/** Applies `chosenMeanings`, by column index, to the detected `columns`. */
const chooseMeanings = (columns, chosenMeanings) =>
  columns.map(column => {
    const meaning = chosenMeanings[column.index] ?? column.meaning;
    const proposedMeaning = column.index in chosenMeanings ? null : column.proposedMeaning;
    const fieldName = meaning === 'custom' && getFieldName(column, columns);
    return { ...column, meaning, fieldName, proposedMeaning };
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
    const number = parseGroupNumber(texts.group ?? '');
    const tee = removeLiteralPrefix(
      texts.tee ?? texts.startTime?.match(/\b(out|in)\b/i)?.[0] ?? '',
    );
    const stated = pickBy({ number, startTime: parseTime(texts.startTime ?? ''), tee }, Boolean);
    const isContinued = labels[index] ? labels[index] === labels[index - 1] : hasMergedCells;
    group = isContinued && texts.name ? { ...group, ...stated } : stated;
    return group;
  });
};

const parseLines = ({ headers, titleLines, bodyLines }, columns, context) => {
  const personColumns = listPersonColumns(columns);
  const textsList = bodyLines.map(({ cells }) => readTexts(cells, personColumns[0]));
  const groups = hasMeaning(columns, 'group', 'startTime') ? listGroups(textsList) : [];
  const hasReplies = context.isPoll || hasMeaning(columns, 'attendance');
  const parseTitleLine = line =>
    hasReplies || line.cells === headers || !mentionsReply(line.text)
      ? { ...line, isSkipped: true }
      : { ...line, heading: parseHeading(line.text, context) };

  const parseBodyLine = (line, index) => {
    const { name } = textsList[index];
    const isSingleCell = !hasSeveralCells(line) && !isLiteral(name);
    const labels = isLiteral(name)
      ? []
      : [isSingleCell ? line.text : name, line.cells.find(Boolean)];
    const heading = labels.length > 0 && parseHeading(labels[0], context);
    if (heading || isEqual(line.cells, headers) || labels.some(isTotalLabel)) {
      return heading && isSingleCell ? { ...line, heading } : { ...line, isSkipped: true };
    }
    const entries = personColumns
      .flatMap(list => parsePersonCells(line, list, context))
      .map(entry => ({ ...entry, group: groups[index] }));
    const hasPeople = entries.some(entry => !isSingleCell || isPossiblePerson(entry));
    return hasPeople && !name.startsWith('※') ? { entries, ...line } : line;
  };
  return [...titleLines.map(parseTitleLine), ...bodyLines.map(parseBodyLine)];
};

/** Reads a result of findTable. */
export const parseTable = (table, context) => {
  assertEntryLimit(table.bodyLines.filter(({ text }) => hasLetter(text)).length);
  const detectedColumns = detectColumns(table);
  const dateColumns = detectedColumns.filter(column => column.isPollDate);
  const pollDates = dateColumns.map(column => column.header);
  const pollDateIndex = selectPollDate(pollDates, context);
  const dateColumn = dateColumns[pollDateIndex];
  const dateMeaning = dateColumn && { [dateColumn.index]: 'attendance' };
  const columns = chooseMeanings(detectedColumns, { ...dateMeaning, ...context.columnMeanings });
  const isPoll = pollDates.length > 0;
  const lines = parseLines(table, columns, { ...context, isPoll });
  return { layout: isPoll ? 'poll' : 'table', lines, columns, pollDates, pollDateIndex };
};
