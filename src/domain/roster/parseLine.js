// The syntax of one line of a list: its number, bullet or mark, then entries or recipients.
import { isMajority } from '../../utils/collections';
import { parseAttendance } from './attendance';
import { readHeaderMeanings } from './headers';
import { parseEntries } from './parseEntries';
import { ROSTER_FIELDS } from './parseFields';
import { hasRecipients, parseRecipients } from './parseRecipients';
import { ATTENDANCE_MARKS } from './vocabulary/attendanceVocabulary';

const NUMBER_MARKER =
  /^(?:[①-⒛㉑-㉟㊱-㊿❶-➓]|\(?[a-z]\)|\d\ufe0f?\u20e3|(?:no\.? ?|[#(（])?[\d０-９]{1,3}(?:[.．、,，)）:：](?![\d０-９])|\s|(?=[一-鿿])(?![月年日時名人組组位号点])))\s*/i;
const BULLET = /^(?:[-–—・･•·‣◦*＊●■□◆◇▪▶►▼➤→★☆>＞@＠]\ufe0f?\s*)+/;
const LEADING_MARK = new RegExp(`^[${ATTENDANCE_MARKS}]\ufe0f?\\s*`);
const GROUP_PREFIX =
  /^(?:(?:第?[\d０-９一二三四五六七八九十a-z]{1,2}[組组]目?|(?:group|flight) ?\d+|(?:out|in)(?=\s*[\d０-９])|[\d０-９]{1,2}[:：][\d０-９]{2}(?: ?[ap]m\b)?(?:\s(?:out|in)\b)?)[\s:：)）～~(（–-]*){1,4}/i;
const INVERTED_NAME = /^[a-zà-ÿ'’-]+, [a-zà-ÿ'’-]+( [a-z]\.?)?$/i;
const FIELD_LINE = /^([^:：]{1,20})[:：](.+)$/;
const LABELLED_LINE = /^[^\d,;]{1,30}[:：】]/;

/** Whether most `lines` have the form "Last, First". */
export const hasInvertedNames = lines =>
  lines.length > 1 &&
  isMajority(lines, line => INVERTED_NAME.test(line.replace(NUMBER_MARKER, '')));

/** Whether the commas in `lines` belong to a list, not to a table without a header. */
export const hasListSyntax = lines =>
  hasInvertedNames(lines) ||
  lines.some(line => hasRecipients(line) || LABELLED_LINE.test(line)) ||
  isMajority(lines, line => BULLET.test(line) || /^[\d０-９]+[.．、)）]\s*[^\s,;]/.test(line));

export const startsWithGroup = line => GROUP_PREFIX.test(line);

export const removeListMarker = text => text.replace(NUMBER_MARKER, '').replace(BULLET, '');

const readPeople = (text, options) => {
  if (options.hasInvertedNames && INVERTED_NAME.test(text)) {
    return { people: [{ name: text }] };
  }
  if (!hasRecipients(text)) {
    return parseEntries(text, options);
  }
  const { recipients, rest } = parseRecipients(text);
  recipients.at(-1).attendance = parseAttendance(rest.replace(/[-(（)）]/g, ' '));
  const trailingPeople = /^\s*[,;，；、]/.test(rest) ? parseEntries(rest, options).people : [];
  return { people: [...recipients, ...trailingPeople], isExplicit: true };
};

/** Returns the result of parseEntries, with `isMarked` and the status of a leading `mark`. */
export const parseLine = (text, options) => {
  const ungrouped = text.replace(BULLET, '').replace(GROUP_PREFIX, '');
  const isNumbered = NUMBER_MARKER.test(ungrouped);
  const unnumbered = removeListMarker(ungrouped);
  const mark = LEADING_MARK.exec(unnumbered)?.[0] ?? '';
  const content = unnumbered.slice(mark.length);
  const isMarked = content !== text;
  const unquoted = content.replace(/^"([^"]*)"$/, '$1');
  return {
    ...readPeople(unquoted, { ...options, isMarked, isNumbered }),
    isMarked,
    mark: parseAttendance(mark),
  };
};

/** Reads a line of a filled-in reply, such as "電話：090-…", as `{ field, text }`, or returns null. */
export const parseFieldLine = line => {
  const match = FIELD_LINE.exec(line);
  const field = match && readHeaderMeanings([match[1]])[0];
  return ROSTER_FIELDS.includes(field) ? { field, text: match[2].trim() } : null;
};
