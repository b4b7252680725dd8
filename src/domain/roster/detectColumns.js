// Decides what each column of a table means: from its header where that is known, else its cells.
import { range } from 'es-toolkit/math';
import { isMajority } from '../../utils/collections';
import { toHalfWidth } from '../../utils/text';
import { isEmailAddress } from '../fields/fieldValues';
import { MAX_HANDICAP, MAX_RECORD_COUNT } from '../rules/limits';
import { parseAttendance } from './attendance';
import {
  hasStatusColumns,
  isNameMeaning,
  readHeaderMeanings,
  readHeaderStatus,
  toHeaderKey,
} from './headers';
import { cleanName, hasCjkLetter, isKana, isLikelyName } from './names';
import { isBlankValue, isPhoneNumber, parseField } from './parseFields';
import { countColumns, sampleColumn } from './records';
import { COURSE_SIDE } from './vocabulary/attendanceVocabulary';
import { CONTACT_HEADER, MOBILE_HEADER } from './vocabulary/columnVocabulary';
import { HANDICAP_LABEL } from './vocabulary/listVocabulary';

// Whole numbers could be ages or row numbers, so a handicap needs a plus sign, decimal or label.
const HANDICAP_NOTATION = new RegExp(`[+]|[.,][1-9]|${HANDICAP_LABEL}`, 'i');
const EXPLICIT_ATTENDANCE = /参加|出席|欠席|attending|declined/i;
const MAX_CJK_NAME_PART_LENGTH = 2;

const isEmailCell = cell => isEmailAddress(toHalfWidth(cell));

const isContactCell = cell => isPhoneNumber(cell) || isEmailCell(cell);

const isAnswer = cell =>
  !COURSE_SIDE.test(cell) && parseAttendance(cell) && !isLikelyName(cleanName(cell));

const isFullName = cell => cleanName(cell).includes(' ');

const isNamePart = cell =>
  !isFullName(cell) && (!hasCjkLetter(cell) || cleanName(cell).length <= MAX_CJK_NAME_PART_LENGTH);

const hasNames = ({ samples }) =>
  new Set(samples).size > samples.length / 2 &&
  isMajority(samples, cell => isLikelyName(cleanName(cell)));

const hasRowNumbers = ({ samples }) =>
  samples.length > 1 &&
  Number(samples[0]) <= 1 &&
  samples.every((cell, index) => cell === String(Number(samples[0]) + index));

const hasHandicaps = cells =>
  cells.some(cell => HANDICAP_NOTATION.test(toHalfWidth(cell))) &&
  cells.every(cell => parseField('handicap', cell) <= MAX_HANDICAP);

const inferValueMeaning = ({ key, samples }) => {
  const cells = samples.filter(cell => !isBlankValue(cell));
  if (isMajority(cells, isEmailCell)) {
    return 'email';
  }
  if ((!key || CONTACT_HEADER.test(key)) && isMajority(cells, isContactCell)) {
    return 'phone';
  }
  if (key) {
    return undefined;
  }
  if (isMajority(samples, isAnswer)) {
    return 'attendance';
  }
  return hasHandicaps(cells) ? 'handicap' : undefined;
};

const detectMeaning = (column, headerMeaning) => {
  if (column.key === 'index' && hasRowNumbers(column)) {
    return 'ignored';
  }
  if (headerMeaning !== 'name' && readHeaderStatus(column.header)) {
    return hasNames(column) ? 'name' : 'attendance';
  }
  return headerMeaning ?? inferValueMeaning(column);
};

/** Finds the reading, the other half of the name, or further people among unlabelled columns. */
const inferNameColumns = (nameColumn, candidates, hasPersonalDetails) => {
  const isReading = ({ samples }) => samples.every(isKana) && !nameColumn.samples.every(isKana);
  const readings = candidates.filter(isReading);
  const others = candidates.filter(column => !readings.includes(column));
  const isGroupRow = !hasPersonalDetails && others.length >= 2;
  const isSplitName =
    !isGroupRow &&
    others[0]?.index === nameColumn.index + 1 &&
    [nameColumn, others[0]].every(({ samples }) => isMajority(samples, isNamePart));

  if (isSplitName) {
    const isFamilyFirst = isMajority(nameColumn.samples, hasCjkLetter);
    nameColumn.meaning = isFamilyFirst ? 'familyName' : 'givenName';
    others[0].meaning = isFamilyFirst ? 'givenName' : 'familyName';
  } else if (isGroupRow || (!hasPersonalDetails && isMajority(nameColumn.samples, hasCjkLetter))) {
    // A single further column of Latin words is more likely a company than a second player.
    const hasFullNames = ({ samples }) => isMajority(samples, isFullName);
    for (const column of others) {
      if (hasFullNames(nameColumn) ? hasFullNames(column) : isGroupRow) {
        column.meaning = 'name';
      }
    }
  }
  if (isSplitName && readings.length === 2) {
    readings[0].meaning = 'familyReading';
    readings[1].meaning = 'givenReading';
  } else if (readings.length > 0) {
    readings[0].meaning = 'reading';
  }
};

const inferNames = columns => {
  const labelledColumns = columns.filter(({ meaning }) => isNameMeaning(meaning));
  const candidates = columns.filter(
    column => (!column.key || labelledColumns.length === 0) && !column.meaning && hasNames(column),
  );
  if (candidates.length === 0 || labelledColumns.length > 1) {
    return;
  }
  const nameColumn =
    labelledColumns[0] ??
    candidates
      .slice(0, 2)
      .find(({ samples }) => isMajority(samples, cell => isFullName(cell) && !isKana(cell))) ??
    candidates[0];
  nameColumn.meaning = 'name';
  inferNameColumns(
    nameColumn,
    candidates.filter(({ index }) => index > nameColumn.index),
    columns.some(({ meaning }) => ['email', 'phone', 'attendance'].includes(meaning)),
  );
};

/** Tells a pairing sheet (氏名, 氏名 or Player 1, Player 2) from a form that asks the name twice. */
const hasSeveralPeoplePerRow = columns => {
  const nameColumns = columns.filter(
    ({ meaning }) => meaning === 'name' || meaning === 'familyName',
  );
  const stems = nameColumns.map(({ key }) => key.replace(/\d|\b[a-d]$/g, ''));
  const isForm = columns.some(({ meaning }) => meaning === 'timestamp');
  return (
    new Set(stems).size < stems.length ||
    (!isForm && stems.length > 2) ||
    hasStatusColumns(nameColumns.map(({ header }) => header))
  );
};

const rankColumn = ({ key, meaning, samples }) => {
  if (samples.every(isBlankValue) && !samples.some(parseAttendance)) {
    return 0;
  }
  const isPreferred =
    (meaning === 'phone' && MOBILE_HEADER.test(key)) ||
    (meaning === 'attendance' && samples.some(cell => EXPLICIT_ATTENDANCE.test(cell)));
  return 1 + (key ? 2 : 0) + (isPreferred ? 1 : 0);
};

const ignoreDuplicateMeanings = columns => {
  const usedRoles = new Set();
  const ranks = columns.map(rankColumn);
  const rankedColumns = [...columns].sort(
    (first, second) => ranks[second.index] - ranks[first.index] || first.index - second.index,
  );
  for (const column of rankedColumns) {
    const status = column.meaning === 'attendance' && readHeaderStatus(column.header);
    const role = status && status !== 'attending' ? status : column.meaning;
    if (usedRoles.has(role)) {
      column.meaning = 'ignored';
    }
    usedRoles.add(role);
  }
};

/** Returns `{ index, header, sample, meaning }` for each column. `headerCells` may be empty. */
export const detectColumns = (headerCells, body) => {
  const headerMeanings = readHeaderMeanings(headerCells);
  const records = body.slice(0, MAX_RECORD_COUNT);
  const columns = range(countColumns([{ cells: headerCells }, ...records])).map(index => {
    const header = headerCells[index] ?? '';
    const column = {
      index,
      header,
      key: toHeaderKey(header),
      samples: sampleColumn(records, index),
    };
    return { ...column, meaning: detectMeaning(column, headerMeanings[index]) };
  });
  inferNames(columns);
  if (!hasSeveralPeoplePerRow(columns)) {
    ignoreDuplicateMeanings(columns);
  }
  return columns.map(({ index, header, samples, meaning = 'ignored' }) => ({
    index,
    header,
    sample: samples[0] ?? '',
    meaning,
  }));
};
