import { groupByText, indexBy } from '../../utils/collections';
import { collapseWhitespace, toSearchKey } from '../../utils/text';
import { compareEmails, toEmailKey, toPhoneKey } from './identity';
import { createSimilarNameFinder } from './similarNames';

/** The answer that adds a row as another person with the same name. */
export const NEW_PERSON = 'new';

// A matched name differs at most in spelling, and the stored spelling stays.
const UPDATED_FIELDS = ['reading', 'phone', 'email', 'handicap', 'attendance'];

/** The details that tell namesakes apart, strongest first. */
const DISTINGUISHING_KEYS = [
  ({ email }) => email && toEmailKey(email),
  ({ phone }) => phone && toPhoneKey(phone),
];

const toComparable = value => (typeof value === 'string' ? collapseWhitespace(value) : value);

const listFieldChanges = (values, participant) =>
  UPDATED_FIELDS.filter(
    field =>
      (values[field] ?? '') !== '' &&
      toComparable(values[field]) !== toComparable(participant[field]),
  ).map(field => ({ field, oldValue: participant[field] ?? null, newValue: values[field] }));

const createItem = (row, status, details) => ({
  row,
  status,
  participant: null,
  changes: [],
  candidates: [],
  ...details,
});

const createMatchedItem = (row, participant) => {
  const changes = listFieldChanges(row.values, participant);
  return createItem(row, changes.length > 0 ? 'updated' : 'unchanged', { participant, changes });
};

/** Plans the rows that have one name against the participants who have that name. */
const planNamesakes = (rows, participants, answers) => {
  const items = [];
  const unmatchedRows = new Set(rows);
  const unmatchedParticipants = indexBy(participants, 'id');
  const resolveRow = (row, participant) => {
    unmatchedRows.delete(row);
    if (!participant) {
      items.push(createItem(row, 'new'));
      return;
    }
    unmatchedParticipants.delete(participant.id);
    items.push(createMatchedItem(row, participant));
  };

  for (const row of rows) {
    const answer = answers[row.index];
    if (answer === NEW_PERSON || unmatchedParticipants.has(answer)) {
      resolveRow(row, unmatchedParticipants.get(answer));
    }
  }

  for (const getKey of DISTINGUISHING_KEYS) {
    const participantsByKey = groupByText([...unmatchedParticipants.values()], getKey);
    for (const [key, keyRows] of groupByText([...unmatchedRows], ({ values }) => getKey(values))) {
      if (key && keyRows.length === 1 && participantsByKey.get(key)?.length === 1) {
        resolveRow(keyRows[0], participantsByKey.get(key)[0]);
      }
    }
  }

  const remainingRows = [...unmatchedRows];
  const candidates = [...unmatchedParticipants.values()];
  // Several namesakes are paired in order only when that changes nothing, as in a repeated paste.
  const isCertainMatch = ({ values }, index) =>
    candidates.length === 1
      ? compareEmails(values, candidates[0]) !== 'different'
      : listFieldChanges(values, candidates[index]).length === 0;
  if (
    candidates.length === 0 ||
    (candidates.length === remainingRows.length && remainingRows.every(isCertainMatch))
  ) {
    remainingRows.forEach((row, index) => resolveRow(row, candidates[index]));
    return items;
  }
  return [...items, ...remainingRows.map(row => createItem(row, 'ambiguous', { candidates }))];
};

/** Turns each new item into a question when a participant without a row has a similar name. */
const questionSimilarNames = (items, participants, answers) => {
  const matchedIds = new Set(items.map(item => item.participant?.id));
  const findSimilarParticipants = createSimilarNameFinder(
    participants.filter(({ id }) => !matchedIds.has(id)),
  );
  return items.map(item => {
    const { row } = item;
    if (item.status !== 'new' || answers[row.index] === NEW_PERSON) {
      return item;
    }
    const candidates = findSimilarParticipants(row.values.name).filter(
      participant =>
        !matchedIds.has(participant.id) && compareEmails(row.values, participant) !== 'different',
    );
    const chosen = candidates.find(({ id }) => id === answers[row.index]);
    if (chosen) {
      matchedIds.add(chosen.id);
      return createMatchedItem(row, chosen);
    }
    return candidates.length > 0 ? createItem(row, 'ambiguous', { candidates }) : item;
  });
};

/**
 * Decides what importing each row would do. A blank never erases a value, and no two rows update
 * one participant.
 *
 * @param rows The rows of parseRoster, or those of them that are selected.
 * @param participants The competition's participants, in entry order.
 * @param answers For ambiguous rows, by `row.index`: a candidate's id, or NEW_PERSON.
 * @returns One `{ row, status, participant, changes, candidates }` per row, in order.
 *   `status` is 'new', 'updated', 'unchanged', 'invalid' (see `row.error`) or 'ambiguous'.
 *   `participant` is the match, and `changes` lists its `{ field, oldValue, newValue }`.
 *   `candidates` are the participants that an ambiguous row could be.
 */
export const planRosterImport = (rows, participants, answers = {}) => {
  const participantsByName = groupByText(participants, ({ name }) => toSearchKey(name));
  const validRows = rows.filter(({ error }) => !error);
  const items = [...groupByText(validRows, ({ values }) => toSearchKey(values.name))].flatMap(
    ([nameKey, namesakeRows]) =>
      planNamesakes(namesakeRows, participantsByName.get(nameKey) ?? [], answers),
  );
  const itemsByRow = indexBy(questionSimilarNames(items, participants, answers), 'row');
  return rows.map(row => itemsByRow.get(row) ?? createItem(row, 'invalid'));
};
