import { toHalfWidth } from './text';

/** The first run of digits and separators, without an extension or a second number after it. */
const PHONE_NUMBER_PATTERN = /\+?\(?\d[\d\s().・-]*/;
/** The "(0)" of "+81 (0)90…", which is not dialled after a country code. */
const TRUNK_PREFIX_PATTERN = /^(\+\d+)[\s-]*\(0\)/;

// RFC 6068: line breaks are CRLF and a space is %20, which rules out URLSearchParams.
const encodeValue = text => encodeURIComponent(text.toWellFormed().replace(/\r?\n/g, '\r\n'));

const encodeAddress = address => encodeValue(toHalfWidth(address)).replace('%40', '@');

export const buildMailtoUrl = ({ to = '', bcc = [], subject = '', body = '' }) => {
  const query = [
    ['bcc', bcc.map(encodeAddress).join(',')],
    ['subject', encodeValue(subject)],
    ['body', encodeValue(body)],
  ]
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return `mailto:${encodeAddress(to)}${query && '?'}${query}`;
};

export const buildTelUrl = phone => {
  const [number] = PHONE_NUMBER_PATTERN.exec(toHalfWidth(phone)) ?? [''];
  return `tel:${number.replace(TRUNK_PREFIX_PATTERN, '$1').replace(/[^+\d]/g, '')}`;
};
