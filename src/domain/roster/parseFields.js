import { ValidationError } from 'yup';
import { joinLines } from '../../utils/plainText';
import { collapseWhitespace, toHalfWidth } from '../../utils/text';
import { participantSchema } from '../records/participant';
import { normalizeNameWidth } from './names';
import { createLexicon, createWholeMatcher } from './vocabulary/createLexicon';
import { PICKUP_ANSWERS } from './vocabulary/headerWords';
import { BLANK_WORDS } from './vocabulary/headingWords';
import { SHORT_ANSWERS } from './vocabulary/replyWords';

/** As in a spreadsheet, text after a leading apostrophe is taken exactly as written. */
export const LITERAL_PREFIX = "'";

export const HANDICAP_LABEL =
  /ハンディキャップ|ハンディ?|差[点點]|\b(?:handicap|hdcp|hcp|hcap|hc|index)|ＨＤＣＰ|ＨＣＰ?/i;

const PHONE_NUMBER =
  /^'?([+(][\d ()-]{9,18}|0[1-9][\d ()-]{8,12}|[789]0\d{8}|1[3-9]\d{9}|\d{3}[-. ]\d{3,4}[-. ]\d{4})$/;
const MOBILE_WITHOUT_ZERO = /^[789]0[- ]?\d{4}[- ]?\d{4}$/;
const SCIENTIFIC_NOTATION = /^\d[.,]\d+e\+?\d+$/i;
const EMAIL_WRAPPER = /^(?:[^<]*<)?(?:mailto:)?|[>,;]{1,2}$/gi;
const APPROXIMATION = /約|大?约|about|around|approx\.?|^~|[くぐ]らい|程度|前後|です|左右|:/gi;
/** A club's report marks a reduced, modified or local index with a letter, as in 16.1R. */
const HANDICAP_SUFFIX = /(?<=\d) ?[rmlnc*]$/i;

const listPickupAnswers = createLexicon({
  ...PICKUP_ANSWERS,
  needed: joinLines(PICKUP_ANSWERS.needed, SHORT_ANSWERS.attending, 'yes please'),
  notNeeded: joinLines(PICKUP_ANSWERS.notNeeded, SHORT_ANSWERS.declined, 'no thanks'),
});
const PICKUP_VALUES = {
  needed: { needsPickup: true, travelsIndependently: false },
  notNeeded: { needsPickup: false },
  independent: { needsPickup: false, travelsIndependently: true },
};

const hasOnlyBlankWords = createWholeMatcher(BLANK_WORDS);

export const isBlankText = text => !/[\d@]/.test(text) && hasOnlyBlankWords(text);

export const isLiteral = text => text.startsWith(LITERAL_PREFIX);

export const removeLiteralPrefix = text => (isLiteral(text) ? text.slice(1) : text);

export const isPhoneNumber = text => PHONE_NUMBER.test(toHalfWidth(text));

const cleanPhone = (text, { isCjk }) => {
  const phone = collapseWhitespace(toHalfWidth(text));
  if (!/\d/.test(phone) || SCIENTIFIC_NOTATION.test(phone)) {
    return '';
  }
  // A spreadsheet drops the leading zero of a number.
  return isCjk && MOBILE_WITHOUT_ZERO.test(phone) ? `0${phone}` : phone;
};

const cleanHandicap = text =>
  text
    .replace(HANDICAP_LABEL, '')
    .normalize('NFKC')
    .replace(/^(scratch|scr|スクラッチ)$/i, '0')
    .replace(APPROXIMATION, '')
    .replace(HANDICAP_SUFFIX, '');

const TEXT_CLEANERS = {
  reading: normalizeNameWidth,
  phone: cleanPhone,
  email: text => toHalfWidth(text).replace(EMAIL_WRAPPER, ''),
  handicap: cleanHandicap,
};

/** Returns the `value` to which `schema` casts `text`, or the validation message as `error`. */
export const validateText = (schema, text) => {
  try {
    return { value: schema.validateSync(text, { disableStackTrace: true }) ?? undefined };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return { error: error.errors[0] };
  }
};

/** Returns the valid value in `text` of a `field` of participantSchema, or undefined. */
export const parseField = (field, text, context = {}) => {
  if (!isLiteral(text) && isBlankText(text)) {
    return undefined;
  }
  const cleanText = isLiteral(text) ? removeLiteralPrefix : (TEXT_CLEANERS[field] ?? String);
  return validateText(participantSchema.fields[field], cleanText(text, context)).value;
};

/**
 * Reads `fieldTexts`, the text of fields of participantSchema and of `pickup`. A text that gives no
 * valid value is returned among `unusedTexts`, so that the rest of the person can be imported.
 */
export const parseFields = (fieldTexts, context) => {
  const values = {};
  const unusedTexts = [];
  for (const [field, text] of Object.entries(fieldTexts).filter(pair => pair[1])) {
    const isPickup = field === 'pickup';
    const value = isPickup
      ? PICKUP_VALUES[listPickupAnswers(text).join()]
      : parseField(field, text, context);
    if (value !== undefined) {
      Object.assign(values, isPickup ? value : { [field]: value });
    } else if (!isBlankText(text)) {
      unusedTexts.push({ field, text });
    }
  }
  return { values, unusedTexts };
};
