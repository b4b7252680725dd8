import { compact } from 'es-toolkit/array';
import isEqual from 'fast-deep-equal';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';
import { participantSchema } from '../records/participant';
import { parseFields, validateText } from './parseFields';

/**
 * @typedef {object} Entry One person as pasted: `{ name, isNameUncertain, remarkText, reply,
 *   unreadReply, fieldTexts, otherTexts }`. `unreadReply` is text that may be, or may change, the
 *   reply. It `isAnnounced` by a number, a bullet, a label or a column of names.
 *
 * @typedef {object} RosterRow One person, with the `lineNumber` (from 1) and `text` of their line.
 * @property {object} values The values that were found, as importRoster takes them.
 * @property {?{field, code, parameters}} error Why the name is invalid, as `validation.<code>`.
 * @property {{type, text}[]} questions What the organiser must decide. The `type` is 'name' for an
 *   uncertain name, 'repeatedName' for a possible duplicate, or 'reply' with the unread `text`.
 * @property {{field, text}[]} unusedTexts `field` is set when the text was invalid for that field.
 * @property {number} guestCount The guests that the person may be bringing.
 * @property {?{number, startTime, tee}} group Any of the three can be absent.
 */

const DISTINGUISHING_FIELDS = ['reading', 'phone', 'email', 'handicap', 'customEntries'];

export const createEntry = properties => ({ fieldTexts: {}, otherTexts: [], ...properties });

export const isCertainEntry = entry => Boolean(entry?.name) && !entry.isNameUncertain;

export const isUnreadLine = line => !(line.entries || line.heading || line.isSkipped || line.isGap);

export const toIgnoredLine = ({ lineNumber, text }, reason) => ({ lineNumber, text, reason });

/** Gives `entry` the `reply` or `unreadReply` of its heading or cell. A contradiction is unread. */
export const inheritReply = (entry, { reply, unreadReply }, lineText) => {
  if (!entry.reply) {
    return { ...entry, reply, unreadReply: entry.unreadReply ?? unreadReply };
  }
  return reply?.attendance && reply.attendance !== entry.reply.attendance
    ? { ...entry, unreadReply: lineText }
    : { ...entry, reply: { ...reply, ...entry.reply } };
};

export const validateName = name => {
  const { value, error } = validateText(participantSchema.fields.name, name);
  return { name: value ?? name, error: error ? { field: 'name', parameters: {}, ...error } : null };
};

/** Returns the RosterRow of an Entry that has its `lineNumber` and `text`. */
export const createRow = (entry, context) => {
  const { name, error } = validateName(entry.name);
  const { values, unusedTexts } = parseFields(entry.fieldTexts, context);
  return {
    lineNumber: entry.lineNumber,
    text: entry.text,
    values: { name, ...values, ...entry.values, ...(!entry.unreadReply && entry.reply) },
    error,
    questions: compact([
      entry.isNameUncertain && { type: 'name' },
      entry.unreadReply && { type: 'reply', text: entry.unreadReply },
    ]),
    unusedTexts: [...unusedTexts, ...compact(entry.otherTexts).map(text => ({ text }))],
    guestCount: entry.guestCount ?? 0,
    group: entry.group?.number || entry.group?.startTime ? entry.group : null,
  };
};

/** Asks about a repeated name that no detail tells apart, and about both rows if replies differ. */
export const addRepeatedNameQuestions = rows => {
  const rowsByName = groupByText(rows, row => toSearchKey(row.values.name));
  return rows.map(row => {
    const namesakes = rowsByName.get(toSearchKey(row.values.name));
    const { values } =
      namesakes.find(other => other.values.attendance !== row.values.attendance) ?? namesakes[0];
    const fields = DISTINGUISHING_FIELDS.filter(field => field in values && field in row.values);
    const isRepeat =
      values !== row.values && fields.every(field => isEqual(values[field], row.values[field]));
    return isRepeat ? { ...row, questions: [...row.questions, { type: 'repeatedName' }] } : row;
  });
};
