import { isAboutSideEvent, parseAttendance } from './attendance';
import { BRACKETED_TEXT } from './names';
import { STATUS_HEADER } from './vocabulary/attendanceVocabulary';
import {
  AMBIGUOUS_NAME_HEADER,
  FALLBACK_NAME_HEADER,
  HEADER_RULES,
  UNRELATED_HEADER,
} from './vocabulary/columnVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

export const MAX_TITLE_ROW_COUNT = 20;

const HEADER_LOOKAHEAD = 5;
const EMAIL_OR_NUMBER = /^[\w.+-]+@[\w.-]+$|^[\d+-]{9,}$|^\d+[名人]$/;
const QUESTION_NUMBER = /^q?\d+[.、:)] ?/;

export const isNameMeaning = meaning => ['name', 'familyName', 'givenName'].includes(meaning);

export const toHeaderKey = header =>
  toVocabularyKey(header)
    .replace(QUESTION_NUMBER, '')
    .replace(/[*:? ]+$/, '')
    .replaceAll('_', ' ')
    .trim();

/** A bracketed hint does not change the subject: 携帯番号（緊急時用） is the person's own number. */
export const isUnrelatedHeader = key => {
  const subject = key.replace(BRACKETED_TEXT, '');
  return UNRELATED_HEADER.test(subject) || isAboutSideEvent(subject);
};

/** Returns the status that a header such as 欠席者 or "Maybe" gives its column, or undefined. */
export const readHeaderStatus = header =>
  STATUS_HEADER.test(toHeaderKey(header)) ? parseAttendance(header) : undefined;

/** Whether `headers` name separate columns for at least two statuses. */
export const hasStatusColumns = headers =>
  new Set(headers.map(readHeaderStatus).filter(Boolean)).size > 1;

const findMeaning = key => {
  if (isUnrelatedHeader(key)) {
    return 'ignored';
  }
  const rule = HEADER_RULES.find(
    ({ pattern, exception }) => pattern.test(key) && !exception?.test(key),
  );
  return rule?.meaning === 'attendance' && isAboutSideEvent(key) ? 'ignored' : rule?.meaning;
};

/** Returns the meaning of each header cell; undefined where the vocabulary has none. */
export const readHeaderMeanings = cells => {
  const keys = cells.map(toHeaderKey);
  const meanings = keys.map(key => (key ? findMeaning(key) : undefined));
  const reassignFirst = (index, meaning) => {
    if (index !== -1 && !meanings.includes(meaning)) {
      meanings[index] = meaning;
    }
  };

  const nameColumnCount = meanings.filter(isNameMeaning).length;
  if (nameColumnCount === 0) {
    reassignFirst(
      keys.findIndex(key => FALLBACK_NAME_HEADER.test(key)),
      'name',
    );
  } else if (nameColumnCount === 2) {
    reassignFirst(
      keys.findIndex(key => AMBIGUOUS_NAME_HEADER.test(key)),
      'familyName',
    );
    if (meanings.includes('familyName')) {
      reassignFirst(meanings.indexOf('name'), 'givenName');
    }
  }
  return meanings;
};

/** Returns the number of known headers in a record that has a name header and no data, else 0. */
const scoreHeader = ({ cells }) => {
  if (cells.length < 2 || cells.some(cell => EMAIL_OR_NUMBER.test(cell))) {
    return 0;
  }
  const meanings = readHeaderMeanings(cells.filter(Boolean));
  return meanings.some(isNameMeaning) ? meanings.filter(Boolean).length : 0;
};

/** Returns the header `{ startIndex, endIndex, cells }` that consists of the record at `index`. */
export const createHeader = (records, index) => ({
  startIndex: index,
  endIndex: index + 1,
  cells: records[index].cells,
});

/** Returns the header that has a name column, or null. */
export const findNameHeader = records => {
  const firstIndex = records.slice(0, MAX_TITLE_ROW_COUNT).findIndex(scoreHeader);
  if (firstIndex === -1) {
    return null;
  }
  const [upperRecord, lowerRecord] = records.slice(firstIndex, firstIndex + 2);
  // A second row can divide merged cells, as 姓 and 名 do under 氏名.
  if (
    scoreHeader(upperRecord) > 1 &&
    lowerRecord &&
    readHeaderMeanings(lowerRecord.cells).includes('givenName')
  ) {
    const cells = lowerRecord.cells.map((cell, index) => cell || (upperRecord.cells[index] ?? ''));
    return { startIndex: firstIndex, endIndex: firstIndex + 2, cells };
  }
  // A title such as "Player names" also reads as a header, so prefer a better one just below it.
  const scores = records.slice(firstIndex, firstIndex + HEADER_LOOKAHEAD).map(scoreHeader);
  return createHeader(records, firstIndex + scores.indexOf(Math.max(...scores)));
};
