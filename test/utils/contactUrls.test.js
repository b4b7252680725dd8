import { buildMailtoUrl, buildTelUrl } from '../../src/utils/contactUrls';

test.each([
  ['omits an empty query', { to: 'ann@example.com' }, 'mailto:ann@example.com'],
  ['joins BCC addresses with commas', { bcc: ['a@x.jp', 'b@x.jp'] }, 'mailto:?bcc=a@x.jp,b@x.jp'],
  ['escapes a plus in an address', { bcc: ['a+golf@x.jp'] }, 'mailto:?bcc=a%2Bgolf@x.jp'],
  ['keeps an address from adding a field', { to: 'a?cc=b@x.jp' }, 'mailto:a%3Fcc%3Db@x.jp'],
  ['converts a full-width address', { to: 'ａ＠ｘ．ｊｐ' }, 'mailto:a@x.jp'],
  ['encodes a space as %20', { subject: 'Spring Cup' }, 'mailto:?subject=Spring%20Cup'],
  ['escapes URL syntax in text', { body: 'a&b=c#d%' }, 'mailto:?body=a%26b%3Dc%23d%25'],
  ['writes every line break as CRLF', { body: 'a\nb\r\nc' }, 'mailto:?body=a%0D%0Ab%0D%0Ac'],
  ['encodes text as UTF-8', { body: '𠮷田' }, 'mailto:?body=%F0%A0%AE%B7%E7%94%B0'],
  ['replaces a lone surrogate', { body: '\ud842' }, 'mailto:?body=%EF%BF%BD'],
])('buildMailtoUrl %s', (_behaviour, fields, expectedUrl) => {
  expect(buildMailtoUrl(fields)).toBe(expectedUrl);
});

test.each([
  ['090-1234-5678', 'tel:09012345678'],
  ['０９０ー１２３４ー５６７８', 'tel:09012345678'],
  ['090・1234・5678', 'tel:09012345678'],
  ['+81 90 1234 5678', 'tel:+819012345678'],
  ['(+86) 138 0000 0000', 'tel:+8613800000000'],
  ['+81 (0)90 1234 5678', 'tel:+819012345678'],
  ['(03) 1234.5678', 'tel:0312345678'],
  ['携帯 090-1234-5678', 'tel:09012345678'],
  ['03-1234-5678 内線123', 'tel:0312345678'],
  ['090-1234-5678 / 03-1234-5678', 'tel:09012345678'],
])('buildTelUrl turns %s into %s', (phone, expectedUrl) => {
  expect(buildTelUrl(phone)).toBe(expectedUrl);
});
