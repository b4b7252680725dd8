import { uniqBy, without, zip } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { groupByText } from '../../../utils/collections';
import { toSearchKey } from '../../../utils/text';
import { compareEmails, comparePhones } from '../../participants/contactDetails';
import { listTimestampReadings } from '../dateText';
import { REPLY_FIELDS } from '../replies';

/** In a form, two rows with one name are one person unless a contact detail differs. */
const isSamePerson = (first, second, isForm) => {
  const comparisons = [compareEmails(first, second), comparePhones(first, second)];
  return comparisons.includes('same') || (isForm && !comparisons.includes('different'));
};

const mergePerson = (responses, timestampMaps) => {
  const isLater = (row, other) =>
    timestampMaps.length > 0 && timestampMaps.every(times => times.get(row) > times.get(other));
  const latestRow = responses.find(row =>
    without(responses, row).every(other => isLater(row, other)),
  );
  const row = latestRow ?? responses.at(-1);
  const getReply = ({ values, questions }) =>
    JSON.stringify([pick(values, REPLY_FIELDS), questions]);
  const isUnsettled = !latestRow && uniqBy(responses, getReply).length > 1;
  const text = responses.map(response => response.text).join(' / ');
  const questions = isUnsettled ? [{ type: 'reply', text }, ...row.questions] : row.questions;

  // A blank keeps the earlier value, but an unread reply has withdrawn it.
  const valuesList = [...responses, row].map(response => response.values);
  const isUnread = questions.some(({ type }) => type === 'reply');
  const reply = pick(
    valuesList.findLast(values => values.attendance && !isUnread) ?? {},
    REPLY_FIELDS,
  );
  return {
    ...row,
    questions,
    values: { ...omit(Object.assign({}, ...valuesList), REPLY_FIELDS), ...reply },
  };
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
