// Settles the meanings of a table's columns against each other. Each step changes `columns` in place.
import { compact, groupBy, maxBy, sortBy, uniq, without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import isEqual from 'fast-deep-equal';
import { GROUP_CAPACITY } from '../../rules/limits';
import { hasCjkLetter, hasLetter } from '../names';
import { MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { classifyColumn, fitsCells, isName, parseGroupNumber } from './classifyColumn';
import { hasSeveralCells } from './splitCells';

const COMPANION_HEADER = /^$|^(guest|captain|player|partner|同伴|ゲスト|队长)/i;
const PLAYER_ORDINALS = /[\d①-④１-４一二三四]|\b[A-D]\b/g;

const filterByMeaning = (columns, ...meanings) =>
  columns.filter(({ meaning }) => meanings.includes(meaning));

export const hasMeaning = (columns, ...meanings) =>
  filterByMeaning(columns, ...meanings).length > 0;

const hasSingleWords = ({ samples }) => samples.every(cell => !/\s|[一-鿿]{4}/.test(cell));

const demoteColumn = column => {
  column.meaning = column.header === '' || column.meaning === 'timestamp' ? 'ignored' : 'custom';
};

/** Both parts of a name outrank a name column. "Name" is the given name beside "Surname". */
const pairNameParts = columns => {
  const names = filterByMeaning(columns, 'name');
  const [givenName = names.find(hasSingleWords)] = filterByMeaning(columns, 'givenName');
  if (givenName && hasMeaning(columns, 'familyName')) {
    names.forEach(demoteColumn);
    givenName.meaning = 'givenName';
  } else if (names.length > 0) {
    filterByMeaning(columns, 'familyName', 'givenName').forEach(demoteColumn);
  }
};

/** Without a known header, the column with the most distinct names holds them. */
const findNameColumn = columns => {
  const isKnown = hasMeaning(columns, 'name', 'familyName', 'givenName');
  const hasText = column => !column.isPollDate && column.samples.some(hasLetter);
  const textColumns = isKnown ? [] : filterByMeaning(columns, 'custom', 'ignored').filter(hasText);
  const column = maxBy(textColumns, ({ samples }) => uniq(samples).filter(isName).length);
  const proposedMeaning = column?.header && textColumns.length > 1 && 'name';
  Object.assign(column ?? {}, { meaning: 'name', proposedMeaning });
};

/** Another column of names holds more players if its header is like the first. Otherwise it asks. */
const findFurtherNames = columns => {
  const [first] = sortBy(filterByMeaning(columns, 'name'), [column => !!column.isSecondary]);
  const toStem = ({ header }) => header.replace(PLAYER_ORDINALS, '');
  const hasLinePerGroup = filterByMeaning(columns, 'group', 'startTime').some(
    ({ samples }) => uniq(samples).length === first?.samples.length,
  );
  const textColumns = first ? filterByMeaning(columns, 'name', 'custom', 'ignored') : [];
  for (const column of without(textColumns, first)) {
    const isDuplicate = column.meaning === 'name' && column.isSecondary === first.isSecondary;
    const mayHavePeople = isDuplicate || hasLinePerGroup || COMPANION_HEADER.test(column.header);
    if (column.header && toStem(column) === toStem(first)) {
      Object.assign(column, { meaning: 'name', isFurtherName: true });
    } else if (!column.header && fitsCells(column, 'reading') && fitsCells(column, 'name')) {
      column.meaning = 'reading';
    } else if (mayHavePeople && fitsCells(column, 'name')) {
      const part = hasCjkLetter(column.samples[0]) ? 'givenName' : 'familyName';
      const isPart = !hasLinePerGroup && [column, first].every(hasSingleWords);
      column.proposedMeaning = isPart ? part : 'name';
    }
  }
};

/** Of the columns with one meaning, the best filled keeps it. Two reply columns are a question. */
const removeDuplicateMeanings = columns => {
  const candidates = columns.some(column => column.isFurtherName) ? [] : columns;
  const { custom, ignored, ...columnsByMeaning } = groupBy(candidates, column => column.meaning);
  const getRank = column => column.samples.length * (column.isSecondary ? 1 : SAMPLE_SIZE + 1);
  for (const [meaning, meaningColumns] of Object.entries(columnsByMeaning)) {
    const isQuestion = meaning === 'attendance' && meaningColumns.length > 1;
    meaningColumns.forEach(column => (column.proposedMeaning ||= isQuestion && meaning));
    without(meaningColumns, !isQuestion && maxBy(meaningColumns, getRank)).forEach(demoteColumn);
  }
};

/** Demotes the columns that mean nothing without another one, and divisions that are no groups. */
const removeUnsupported = columns => {
  const hasReplies = hasMeaning(columns, 'attendance') || columns.some(column => column.isPollDate);
  const hasGroups = hasMeaning(columns, 'group', 'startTime');
  for (const column of columns) {
    const groupSize = column.samples.filter(parseGroupNumber).length / uniq(column.samples).length;
    const support = { party: hasReplies, group: groupSize <= 2 * GROUP_CAPACITY, tee: hasGroups };
    if (support[column.meaning] === false) {
      demoteColumn(column);
    }
    if (hasReplies && column.proposedMeaning === 'attendance') {
      delete column.proposedMeaning;
    }
  }
};

/** Returns `{ index, header, samples }` for each column of a Table, with its result of classifyColumn. */
export const detectColumns = ({ headers, bodyLines }) => {
  const fullLines = bodyLines.some(hasSeveralCells) ? bodyLines.filter(hasSeveralCells) : bodyLines;
  const lines = fullLines.filter(({ cells }) => !isEqual(cells, headers));
  const columnCount = Math.max(headers.length, ...lines.map(({ cells }) => cells.length));
  const columns = range(Math.min(columnCount, MAX_COLUMN_COUNT)).map(index => {
    const samples = compact(lines.map(({ cells }) => cells[index])).slice(0, SAMPLE_SIZE);
    const column = { index, header: headers[index] ?? '', samples };
    return { ...column, ...classifyColumn(column) };
  });

  pairNameParts(columns);
  findNameColumn(columns);
  findFurtherNames(columns);
  removeDuplicateMeanings(columns);
  removeUnsupported(columns);
  return columns;
};
