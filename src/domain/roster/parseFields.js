// Turns the text of one person's fields into values. The checks equal participantSchema's, which
// is too slow to run on every row; a property test keeps the two in agreement.
import { collapseWhitespace, countCodePoints, toHalfWidth } from '../../utils/text';
import { HANDICAP_RANGE, isEmailAddress, parseHandicap } from '../fields/fieldValues';
import {
  MAX_HANDICAP,
  MAX_PERSON_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_HANDICAP,
} from '../rules/limits';
import { parseAttendance } from './attendance';
import { BRACKETED_TEXT, cleanName, hasCjkLetter, normalizeNameWidth } from './names';
import { BLANK_VALUE, SCORE, SCRATCH } from './vocabulary/columnVocabulary';
import { HANDICAP_LABEL } from './vocabulary/listVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

export const ROSTER_FIELDS = ['name', 'reading', 'phone', 'email', 'handicap', 'attendance'];

/** Text beside a name in a list, which the preview reports. An ambiguous answer can be a surname. */
const UNLABELLED_FIELDS = ['number', 'remark', 'ambiguousAnswer'];

/** As in a spreadsheet, text after a leading apostrophe is taken exactly as written. */
export const LITERAL_PREFIX = "'";

const PHONE_NUMBER =
  /^'?([+(][\d ()-]{9,18}|0[1-9][\d ()-]{8,12}|[789]0\d{8}|1[3-9]\d{9}|\d{3}[-. ]\d{3,4}[-. ]\d{4})$/;
const MOBILE_WITHOUT_ZERO = /^[789]0[- ]?\d{4}[- ]?\d{4}$/;
const NORTH_AMERICAN_NUMBER = /\b(?:[2-9]\d\d\)?[ .-]\d{3}[ .-]\d{4}|(?![789]0)[2-9]\d{9})\b/;
const SCIENTIFIC_NOTATION = /^\d[.,]\d+e\+?\d+$/i;
const EMAIL_WRAPPER = /^(?:[^<]*<)?(?:mailto:)?|[>,;]{1,2}$/gi;
const HANDICAP_QUALIFIERS = new RegExp(
  `${HANDICAP_LABEL}:?|約|大?约|about|around|approx\\.?|^~|[くぐ]らい|程度|前後|です|左右`,
  'g',
);

export const isBlankValue = text => BLANK_VALUE.test(toVocabularyKey(text));

export const isPhoneNumber = text => PHONE_NUMBER.test(toHalfWidth(text));

/** Ten digits that start with 70, 80 or 90 are complete in a list of North American numbers. */
export const mayHaveJapaneseNumbers = text =>
  hasCjkLetter(text) || !NORTH_AMERICAN_NUMBER.test(text);

const parsePhone = text => {
  const phone = collapseWhitespace(toHalfWidth(text));
  if (!/\d/.test(phone) || SCIENTIFIC_NOTATION.test(phone)) {
    return undefined;
  }
  return phone;
};

const parseEmail = text => {
  const email = toHalfWidth(text).replace(EMAIL_WRAPPER, '').trim();
  return isBlankValue(email) ? undefined : email;
};

const parseHandicapText = text => {
  const key = toVocabularyKey(text);
  if (SCRATCH.test(key)) {
    return 0;
  }
  const handicap = parseHandicap(key.replace(BRACKETED_TEXT, '').replace(HANDICAP_QUALIFIERS, ''));
  return Number.isNaN(handicap) || SCORE.test(key) ? undefined : handicap;
};

const FIELD_PARSERS = {
  name: text => cleanName(text) || undefined,
  reading: text => (isBlankValue(text) ? undefined : normalizeNameWidth(text)),
  phone: parsePhone,
  email: parseEmail,
  handicap: parseHandicapText,
  attendance: parseAttendance,
};

/** Returns the value of `field` in the trimmed `text`, or undefined if it has none. */
export const parseField = (field, text) => {
  if (!text.startsWith(LITERAL_PREFIX)) {
    return FIELD_PARSERS[field](text);
  }
  const literal = text.slice(1).trim();
  const isText = field !== 'handicap' && field !== 'attendance';
  return isText ? literal || undefined : FIELD_PARSERS[field](literal);
};

const findError = values => {
  const { name, email, handicap } = values;
  if (name === undefined) {
    return { field: 'name', code: 'required', parameters: {} };
  }
  for (const field of ['name', 'reading', 'phone', 'email']) {
    const max = field === 'name' ? MAX_PERSON_NAME_LENGTH : MAX_TEXT_LENGTH;
    if (values[field]?.length > max && countCodePoints(values[field]) > max) {
      return { field, code: 'tooLong', parameters: { max } };
    }
  }
  if (email !== undefined && !isEmailAddress(email)) {
    return { field: 'email', code: 'email', parameters: {} };
  }
  if (handicap < MIN_HANDICAP || handicap > MAX_HANDICAP) {
    return { field: 'handicap', code: 'handicap', parameters: HANDICAP_RANGE };
  }
  return null;
};

/**
 * @param texts The trimmed text of each of ROSTER_FIELDS and UNLABELLED_FIELDS that the source has.
 * @param hasJapaneseNumbers Restores the zero that a spreadsheet drops from a mobile number.
 */
export const parseFields = (texts, hasJapaneseNumbers) => {
  const values = {};
  const unreadValues = [];
  for (const field of ROSTER_FIELDS) {
    const text = texts[field];
    const value = text ? parseField(field, text) : undefined;
    if (value !== undefined) {
      values[field] = value;
    } else if (text && !isBlankValue(text)) {
      unreadValues.push({ field, text });
    }
  }
  for (const field of UNLABELLED_FIELDS.filter(name => texts[name])) {
    unreadValues.push({ field, text: texts[field] });
  }
  if (hasJapaneseNumbers && texts.phone && MOBILE_WITHOUT_ZERO.test(toHalfWidth(texts.phone))) {
    values.phone = `0${values.phone}`;
  }
  return { values, unreadValues, error: findError(values) };
};
