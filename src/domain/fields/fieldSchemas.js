// Field builders for the record schemas. A field accepts both typed text and the stored value, so
// one schema validates a form, a repository write and a backup. A validation message is
// `{ code, parameters }`, which the UI shows as the translation `validation.<code>`.
import { boolean, number, string } from 'yup';
import { isDateString, isTimeString } from '../../utils/dateTime';
import { countCodePoints, toHalfWidth } from '../../utils/text';
import { MAX_HANDICAP, MAX_RECORD_COUNT, MAX_TEXT_LENGTH, MIN_HANDICAP } from '../rules/limits';
import {
  HANDICAP_RANGE,
  isEmailAddress,
  isInvisibleText,
  parseHandicap,
  parseInteger,
} from './fieldValues';

export const REQUIRED = { code: 'required' };
const INVALID = { code: 'invalid' };

const allowBlank = isValid => value => value === null || isValid(value);

// SQLite ends text at a NUL character, and UTF-8 cannot hold a lone surrogate.
const cleanText = text => text.replaceAll('\0', '').toWellFormed().trim() || null;

// Only a form provides `context`. A name that is already stored must stay valid in a backup.
const clearInvisibleInput = (value, _input, _schema, { context }) =>
  context && typeof value === 'string' && isInvisibleText(value) ? null : value;

const createStringField = () =>
  string()
    .typeError(INVALID)
    .transform(value => (typeof value === 'string' ? cleanText(value) : value))
    .transform(clearInvisibleInput)
    .nullable()
    .default(null);

const createNumberField = ({ parseText, min, max, message }) =>
  number()
    .transform((value, input) => {
      if (typeof input !== 'string') {
        return value;
      }
      return input.trim() === '' ? null : parseText(input);
    })
    .typeError(message)
    .min(min, message)
    .max(max, message)
    .nullable()
    .default(null);

export const createTextField = (max = MAX_TEXT_LENGTH) =>
  createStringField().test(
    'length',
    { code: 'tooLong', parameters: { max } },
    allowBlank(text => countCodePoints(text) <= max),
  );

export const createEmailField = () =>
  createTextField()
    .transform(value => (typeof value === 'string' ? toHalfWidth(value) : value))
    .test('email', { code: 'email' }, allowBlank(isEmailAddress));

export const createDateField = () =>
  createStringField().test('date', INVALID, allowBlank(isDateString));

export const createTimeField = () =>
  createStringField().test('time', INVALID, allowBlank(isTimeString));

export const createIntegerField = (min, max) => {
  const message = { code: 'integer', parameters: { min, max } };
  return createNumberField({ parseText: parseInteger, min, max, message }).integer(message);
};

export const createHandicapField = () =>
  createNumberField({
    parseText: parseHandicap,
    min: MIN_HANDICAP,
    max: MAX_HANDICAP,
    message: { code: 'handicap', parameters: HANDICAP_RANGE },
  });

/** The default is the first of `values`. */
export const createEnumField = values => string().oneOf(values, INVALID).default(values[0]);

export const createBooleanField = () => boolean().typeError(INVALID).default(false);

// Fields that a repository sets, and no form.

const MAX_SORT_ORDER = 2 ** 31;

export const idField = createTextField().required();

export const recordNumberField = createIntegerField(1, MAX_RECORD_COUNT);

export const sortOrderField = createIntegerField(0, MAX_SORT_ORDER).required();

export const timestampField = createTextField()
  .datetime()
  .test(
    'timestamp',
    allowBlank(text => !Number.isNaN(Date.parse(text))),
  );
