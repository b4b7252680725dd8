import { isMajority } from '../../utils/collections';
import { isEmailAddress, parseHandicap } from '../fields/fieldValues';
import { MAX_HANDICAP } from '../rules/limits';
import { parseAttendance } from './attendance';
import { hasStatusColumns, isNameMeaning, readHeaderStatus, toHeaderKey } from './headers';
import { parseHeading } from './headings';
import { BRACKETED_TEXT, cleanName, isLikelyName, joinNameParts } from './names';
import { isPhoneNumber, LITERAL_PREFIX } from './parseFields';
import {
  BLANK_VALUE,
  QUESTION_HEADER,
  SCORE,
  TALLY_CELL,
  TOTAL_LABEL,
} from './vocabulary/columnVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

/** Groups the columns by person. In a pairing sheet, a repeated meaning starts the next person. */
const groupColumnsByPerson = columns => {
  const usedColumns = columns.filter(({ meaning }) => meaning !== 'ignored');
  const nameMeanings = usedColumns.map(({ meaning }) => meaning).filter(isNameMeaning);
  if (new Set(nameMeanings).size === nameMeanings.length) {
    return [usedColumns];
  }
  const groups = [[]];
  for (const column of usedColumns) {
    if (groups.at(-1).some(({ meaning }) => meaning === column.meaning)) {
      groups.push([]);
    }
    groups.at(-1).push(column);
  }
  return groups;
};

/** Adds what a header says about its cells: they may be average scores, or stand for one status. */
const annotateColumns = columns => {
  const statusMeanings = ['name', 'attendance'].filter(meaning =>
    hasStatusColumns(
      columns.filter(column => column.meaning === meaning).map(({ header }) => header),
    ),
  );
  return columns.map(column => {
    const status = readHeaderStatus(column.header);
    return {
      ...column,
      allowsScores: column.meaning === 'handicap' && SCORE.test(toHeaderKey(column.header)),
      // A lone 参加 or 参加者 is an ordinary attendance or name header.
      status:
        statusMeanings.includes(column.meaning) || status !== 'attending' ? status : undefined,
    };
  });
};

const isTick = cell => cell === '1' || parseAttendance(cell) === 'attending';

/** One contact column can mix phone numbers and e-mail addresses. */
const getCellMeaning = (cell, columnMeaning) => {
  if (cell.includes('@')) {
    return columnMeaning === 'phone' && isEmailAddress(cell) ? 'email' : columnMeaning;
  }
  return columnMeaning === 'email' && isPhoneNumber(cell) ? 'phone' : columnMeaning;
};

const readPerson = (cells, columns) => {
  const texts = {};
  for (const { index, meaning, allowsScores, status } of columns) {
    const cell = cells[index];
    if (!cell || (allowsScores && parseHandicap(cell) > MAX_HANDICAP)) {
      continue;
    }
    if (status && (meaning === 'name' || isTick(cell))) {
      texts.attendance = status;
    }
    if (!status || meaning !== 'attendance') {
      texts[getCellMeaning(cell, meaning)] ??= cell;
    }
  }
  texts.name ??= joinNameParts(texts.familyName, texts.givenName);
  texts.reading ??= `${texts.familyReading ?? ''} ${texts.givenReading ?? ''}`.trim();
  texts.attendance ??= texts.name.match(BRACKETED_TEXT)?.find(parseAttendance);
  return texts;
};

const isTotalLabel = cell =>
  !cell.startsWith(LITERAL_PREFIX) && TOTAL_LABEL.test(toVocabularyKey(cell));

/** Whether `text` in a name column is a placeholder, total or tally. */
export const isReservedName = text => {
  const key = toVocabularyKey(text);
  return BLANK_VALUE.test(key) || TOTAL_LABEL.test(key) || TALLY_CELL.test(key);
};

/** Unless `isNameExpected`, as under a header or beside another person, a name must resemble one. */
const isPerson = ({ name, email, phone }, isNameExpected) => {
  if (name.startsWith(LITERAL_PREFIX) || email?.includes('@') || /\d{4}/.test(phone)) {
    return true;
  }
  if (isReservedName(name)) {
    return false;
  }
  return isNameExpected || isLikelyName(cleanName(name).replace(/[0-9０-９]{1,3}$/, ''));
};

/**
 * Adds the people in the records of `body` to `collector`. Where `isNameLine(record)`, any text in
 * a name column is a name.
 */
export const parseTable = ({ body, columns, isNameLine }, collector) => {
  const columnGroups = groupColumnsByPerson(annotateColumns(columns));
  const headers = new Set(columns.map(({ header }) => header).filter(Boolean));
  const isResponse = columns.some(
    ({ meaning, header }) => meaning === 'timestamp' || QUESTION_HEADER.test(toHeaderKey(header)),
  );
  let sectionAttendance;

  for (const record of body) {
    const { cells } = record;
    const filledCells = cells.filter(Boolean);
    if (isMajority(filledCells, cell => headers.has(cell))) {
      collector.ignoreLine(record, 'header');
      continue;
    }
    if (isTotalLabel(filledCells[0])) {
      collector.ignoreLine(record, 'total');
      continue;
    }
    const heading =
      filledCells.length === 1 ? parseHeading(filledCells[0], { hasCourseSides: true }) : null;
    if (heading && !heading.content) {
      sectionAttendance = columnGroups.length === 1 ? heading.attendance : undefined;
      collector.ignoreLine(record, 'heading');
      continue;
    }
    const candidates = columnGroups.map(group => readPerson(cells, group));
    const isNameExpected =
      (headers.size > 0 && filledCells.length > 1) ||
      isNameLine(record) ||
      (candidates.length > 1 && candidates.some(person => isPerson(person, false)));
    const people = candidates.filter(person => isPerson(person, isNameExpected));
    for (const person of people) {
      person.attendance ??= sectionAttendance;
      collector.addRow(record, person, { isResponse });
    }
    if (people.length === 0) {
      collector.ignoreLine(record, 'noName');
    }
  }
};
