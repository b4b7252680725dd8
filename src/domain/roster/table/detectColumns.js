// Settles the meanings of a table's columns against each other. Each step changes `columns` in place.
import { compact, countBy, groupBy, maxBy, sortBy, uniq, without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import isEqual from 'fast-deep-equal';
import { GROUP_CAPACITY } from '../../rules/limits';
import { parseHeading } from '../headings';
import { hasCjkLetter, hasLetter } from '../names';
import { isLiteral } from '../parseFields';
import { mentionsReply } from '../replies';
import { MAX_COLUMN_COUNT, SAMPLE_SIZE } from '../rosterLimits';
import { classifyColumn, fitsCells, mentionsOtherOwner, parseGroupNumber } from './classifyColumn';
import { hasSeveralCells } from './splitCells';

const COMPANION_HEADER = /^(代表者|同伴者|captain|player ?\d)/i;

const PLAYER_ORDINALS = /[\d①-④１-４一二三四]|\b[A-D]\b/g;

const filterByMeaning = (columns, ...meanings) =>
  columns.filter(({ meaning }) => meanings.includes(meaning));

export const hasMeaning = (columns, ...meanings) =>
  filterByMeaning(columns, ...meanings).length > 0;

const hasSingleWords = ({ samples }) => samples.every(cell => !/\s|[一-鿿]{4}/.test(cell));

const demoteColumn = column => {
  column.meaning = column.header === '' || column.meaning === 'timestamp' ? 'ignored' : 'custom';
};

/** Beside 不参加, each header that is a reply is a heading for the names or the ticks under it. */
const readReplyHeaders = columns => {
  // "No" by itself heads the row numbers.
  const hasYes = columns.some(({ header }) => /^(yes|[○◯〇])$/i.test(header));
  const getText = ({ header }) =>
    !isLiteral(header) && (hasYes || mentionsReply(header))
      ? header.replace(/是否|[?？]/g, '')
      : '';
  const getReply = column => parseHeading(getText(column))?.reply;
  const replyColumns = columns.filter(column => getReply(column) && column.samples.length > 0);
  const tickColumns = replyColumns.filter(column => !fitsCells(column, 'name'));
  if (columns.some(column => getReply(column)?.attendance === 'declined')) {
    for (const column of tickColumns.length > 0 ? tickColumns : replyColumns) {
      const meaning = tickColumns.length > 0 ? 'attendance' : 'name';
      Object.assign(column, { meaning, replyText: getText(column), canRepeat: true });
    }
  }
};

/** 名字 is the family name beside 名前, and "Name" is the given name beside "Surname". */
const pairNameParts = columns => {
  const names = filterByMeaning(columns, 'name');
  const [familyName = names.find(({ header }) => header === '名字')] = filterByMeaning(
    columns,
    'familyName',
  );
  const canBeGiven = column =>
    column !== familyName && !column.isSecondary && hasSingleWords(column);
  const [givenName = names.find(canBeGiven)] = filterByMeaning(columns, 'givenName');
  if (familyName && givenName) {
    names.forEach(demoteColumn);
    familyName.meaning = 'familyName';
    givenName.meaning = 'givenName';
    return;
  }
  for (const column of filterByMeaning(columns, 'familyName', 'givenName')) {
    Object.assign(column, { meaning: 'name', isSecondary: true });
  }
};

/** Without a known header, the column with the most distinct names holds them. */
const findNameColumn = columns => {
  const isKnown = hasMeaning(columns, 'name', 'familyName');
  const freeColumns = isKnown ? [] : filterByMeaning(columns, 'custom', 'ignored');
  const names = freeColumns.filter(
    column => !mentionsOtherOwner(column.header) && fitsCells(column, 'name'),
  );
  const column =
    maxBy(names, ({ samples }) => uniq(samples).length) ??
    freeColumns.find(({ samples }) => samples.some(hasLetter));
  const proposedMeaning = column?.header && names.length !== 1 && 'name';
  Object.assign(column ?? {}, { meaning: 'name', proposedMeaning });
};

/** Finds the other players of a line, the reading, or the other part of the name. */
const findFurtherNames = columns => {
  const [first] = sortBy(filterByMeaning(columns, 'name'), [column => !!column.isSecondary]);
  const toStem = ({ header }) =>
    COMPANION_HEADER.test(header) || header.replace(PLAYER_ORDINALS, '');
  const isPairingSheet =
    hasMeaning(columns, 'group', 'startTime') && !hasMeaning(columns, 'attendance');

  const hasLinePerGroup = filterByMeaning(columns, 'group', 'startTime').some(
    ({ samples }) => samples.length > 1 && uniq(samples).length === first?.samples.length,
  );

  for (const column of first ? without(columns, first) : []) {
    const isUnnamed = !column.header && column.meaning === 'ignored' && fitsCells(column, 'name');
    if (isUnnamed && fitsCells(column, 'reading')) {
      column.meaning = 'reading';
    } else if (column.header ? toStem(column) === toStem(first) : isUnnamed && isPairingSheet) {
      Object.assign(column, { meaning: 'name', canRepeat: true });
    } else if (isUnnamed) {
      const part = hasCjkLetter(column.samples[0]) ? 'givenName' : 'familyName';
      column.proposedMeaning = [column, first].every(hasSingleWords) ? part : 'name';
    } else if (isPairingSheet && hasLinePerGroup && hasMeaning([column], 'name', 'custom')) {
      column.proposedMeaning = fitsCells(column, 'name') && 'name';
    }
  }
};

/** Of the columns with one meaning, the best filled keeps it. Two reply columns are a question. */
const removeRivals = columns => {
  const hasSeveralPeople = filterByMeaning(columns, 'name').some(column => column.canRepeat);
  const singleColumns = hasSeveralPeople ? [] : columns.filter(column => !column.canRepeat);
  const {
    custom,
    ignored,
    attendance = [],
    ...others
  } = groupBy(singleColumns, column => column.meaning);
  const getRank = ({ samples, isSecondary }) =>
    samples.length * (isSecondary ? 1 : SAMPLE_SIZE + 1);
  for (const rivals of Object.values(others)) {
    without(rivals, maxBy(rivals, getRank)).forEach(demoteColumn);
  }
  for (const column of attendance.length > 1 ? attendance : []) {
    demoteColumn(Object.assign(column, { proposedMeaning: 'attendance' }));
  }
};

/** Demotes the columns that mean nothing without another one, and divisions that are no groups. */
const removeUnsupported = columns => {
  const hasReplies = hasMeaning(columns, 'attendance') || columns.some(column => column.isPollDate);
  for (const column of columns) {
    const counts = Object.values(countBy(compact(column.samples.map(parseGroupNumber)), Number));
    const isUnsupported = {
      party: !hasReplies,
      group: Math.max(...counts) > 2 * GROUP_CAPACITY,
      // Without a header, a time beside a reply is the time of a chat message.
      startTime: hasReplies && column.header === '',
      tee: !hasMeaning(columns, 'group', 'startTime'),
    };
    if (isUnsupported[column.meaning]) {
      demoteColumn(column);
    }
    if (hasReplies && column.proposedMeaning === 'attendance') {
      delete column.proposedMeaning;
    }
  }
};

/** Returns `{ index, header, samples }` for each column of a Table, with its result of classifyColumn. */
export const detectColumns = ({ headers, bodyLines }, context) => {
  const fullLines = bodyLines.filter(
    line => hasSeveralCells(line) && !isEqual(line.cells, headers),
  );
  const lines = fullLines.length > 0 ? fullLines : bodyLines;
  const columnCount = Math.max(headers.length, ...lines.map(({ cells }) => cells.length));
  const columns = range(Math.min(columnCount, MAX_COLUMN_COUNT)).map(index => {
    const samples = compact(lines.map(({ cells }) => cells[index])).slice(0, SAMPLE_SIZE);
    const column = { index, header: headers[index] ?? '', samples };
    return { ...column, ...classifyColumn(column, context) };
  });

  readReplyHeaders(columns);
  pairNameParts(columns);
  findNameColumn(columns);
  findFurtherNames(columns);
  removeRivals(columns);
  removeUnsupported(columns);
  return columns;
};
