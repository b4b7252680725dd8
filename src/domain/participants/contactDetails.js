import { toHalfWidth } from '../../utils/text';

// The trailing digits of a mobile number are equal with and without a country code or trunk prefix.
const SIGNIFICANT_DIGIT_COUNT = 10;

export const toEmailKey = email => toHalfWidth(email).toLowerCase();

export const toPhoneKey = phone =>
  toHalfWidth(phone).replace(/\D/g, '').slice(-SIGNIFICANT_DIGIT_COUNT);

const compareDetails = (first, second, toKey) => {
  if (!first || !second) {
    return 'unknown';
  }
  return toKey(first) === toKey(second) ? 'same' : 'different';
};

/**
 * Compares two people's e-mail addresses, then their phone numbers. Each result is 'same',
 * 'different', or 'unknown' when either person lacks that detail.
 */
export const compareContacts = (first, second) => [
  compareDetails(first.email, second.email, toEmailKey),
  compareDetails(first.phone, second.phone, toPhoneKey),
];
