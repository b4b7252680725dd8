import { uniqBy, without, zip } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { groupByText } from '../../../utils/collections';
import { toSearchKey } from '../../../utils/text';
import { compareContacts } from '../../participants/contactDetails';
import { listTimestampReadings } from '../dateText';
import { REPLY_FIELDS } from '../replies';

/** In a form, two rows with one name are one person unless a contact detail differs. */
const isSamePerson = (first, second, isForm) => {
  const comparisons = compareContacts(first, second);
  return comparisons.includes('same') || (isForm && !comparisons.includes('different'));
};

const mergePerson = (responses, timestampMaps) => {
  const isLater = (row, other) =>
    timestampMaps.length > 0 && timestampMaps.every(times => times.get(row) > times.get(other));
  const latestRow = responses.find(row => without(responses, row).every(old => isLater(row, old)));
  const getReply = row => JSON.stringify([pick(row.values, REPLY_FIELDS), row.questions]);
  const hasReply = latestRow?.values.attendance || latestRow?.questions.length > 0;
  const isSettled = hasReply || uniqBy(responses, getReply).length === 1;
  const row = latestRow ?? responses.at(-1);
  const text = responses.map(response => response.text).join(' / ');
  // A blank keeps the earlier value, except in the reply.
  const values = omit(Object.assign({}, ...responses.map(other => other.values)), REPLY_FIELDS);
  return isSettled
    ? { ...row, values: { ...values, ...row.values } }
    : { ...row, values, questions: [{ type: 'reply', text }, ...row.questions] };
};

/**
 * Merges the rows of a table that are one person. The latest reply counts; where `timestamps`, a text
 * for each row, do not settle which one that is, the row asks.
 */
export const mergeResponses = (rows, timestamps) => {
  const isForm = timestamps.some(Boolean);
  const rowsByName = groupByText(rows, row => toSearchKey(row.values.name));
  const findFirstRow = row =>
    rowsByName
      .get(toSearchKey(row.values.name))
      .find(other => other === row || isSamePerson(other.values, row.values, isForm));
  const people = [...groupByText(rows, findFirstRow).values()];
  const readings = isForm && people.length < rows.length ? listTimestampReadings(timestamps) : [];
  const timestampMaps = readings.map(reading => new Map(zip(rows, reading)));
  return people.map(responses =>
    responses.length > 1 ? mergePerson(responses, timestampMaps) : responses[0],
  );
};
