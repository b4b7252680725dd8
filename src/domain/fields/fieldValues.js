// Conversions between what people type and what is stored. Each parser returns NaN for text that
// it cannot read unambiguously.
import { toHalfWidth } from '../../utils/text';
import { MAX_HANDICAP, MIN_HANDICAP } from '../rules/limits';

const INTEGER_PATTERN = /^-?(\d+|\d{1,3}([,、 ]\d{3})+)$/;
const HANDICAP_PATTERN = /^([+-]?)\s*(\d+(?:[.,]\d{1,2})?)$/;
// U+2800 is the blank Braille pattern.
const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;

/** Reads "5000", "5,000" and "５０００". */
export const parseInteger = text => {
  const digits = toHalfWidth(text);
  return INTEGER_PATTERN.test(digits) ? Number(digits.replace(/[,、 ]/g, '')) : NaN;
};

/** Golfers write a handicap better than zero as "+2.1"; its numeric value is -2.1. */
export const parseHandicap = text => {
  const match = HANDICAP_PATTERN.exec(toHalfWidth(text));
  if (!match) {
    return NaN;
  }
  const [, sign, digits] = match;
  const magnitude = Number(digits.replace(',', '.'));
  return sign && magnitude > 0 ? -magnitude : magnitude;
};

export const formatHandicap = handicap => (handicap < 0 ? `+${-handicap}` : String(handicap));

/** The parameters of the validation message for a handicap. */
export const HANDICAP_RANGE = { min: formatHandicap(MIN_HANDICAP), max: MAX_HANDICAP };

export const isInvisibleText = text => INVISIBLE_TEXT_PATTERN.test(text);

export const isEmailAddress = text => EMAIL_PATTERN.test(text);
