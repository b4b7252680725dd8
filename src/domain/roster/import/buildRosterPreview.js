import { zip } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object/pick';
import { indexBy } from '../../../utils/collections';
import { isAttending } from '../../participants/attendance';
import { REPLY_FIELDS } from '../replies';
import { validateName } from '../rows';
import { findEarlierPeople } from './createCandidateFinder';
import { createPreviewItem, findUnreadReply } from './createPreviewItem';
import { matchParticipants, NEW_PERSON } from './matchParticipants';

/**
 * @typedef {object} RowChoice What the organiser has chosen for one row.
 * @property {string[]} [names] The corrected name, or several if the row is several people.
 * @property {string} [answer] The id of the participant that the row is, or NEW_PERSON.
 * @property {string} [reply] A key of REPLIES.
 * @property {boolean} [isNameConfirmed]
 * @property {boolean} [isExcluded]
 * @property {boolean} [isLinkDeclined] The row is not the person of that name in another competition.
 * @property {boolean} [keepsNote] Unused text is added to the note.
 * @property {boolean} [addsGuests]
 */

/** In display order. A row with a question comes before all of them. */
const STATUSES = ['invalid', 'updated', 'new', 'unchanged'];

/** Gives each row an id that stays valid when a parser option adds or removes other rows. */
const addRowIds = rows => {
  const countsByKey = new Map();
  return rows.map(row => {
    const key = `${row.lineNumber}:${row.values.name}`;
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
    return { ...row, id: `${key}:${countsByKey.get(key)}`, pastedName: row.values.name };
  });
};

const applyNames = (row, names) =>
  names?.map((text, index) => {
    const { name, error } = validateName(text);
    const values = index === 0 ? row.values : pick(row.values, REPLY_FIELDS);
    return {
      ...row,
      ...(index > 0 && { id: `${row.id}/${index}`, unusedTexts: [], guestCount: 0 }),
      sourceId: row.id,
      names,
      pastedName: names.length === 1 ? row.pastedName : name,
      values: { ...values, name },
      error,
    };
  }) ?? row;

/** Returns a function that gives a row's chosen reply. One answer serves every row with that text. */
const createReplyFinder = (rows, getChoice) => {
  const repliesByText = new Map(
    rows
      .filter(row => getChoice(row).reply && findUnreadReply(row))
      .map(row => [findUnreadReply(row), getChoice(row).reply])
      .reverse(),
  );
  return row => getChoice(row).reply ?? repliesByText.get(findUnreadReply(row));
};

/**
 * Decides what importing each of `rows` would do. No two rows update one participant.
 *
 * @param competition `{ participants, customFields, findCandidates, earlierPeopleIndex, getGuestName }`.
 * @param choices `{ rowChoices, defaultAttendance, createsGroups, keepsNotes, confirmsNames }`, all
 *   optional. `rowChoices` has a RowChoice by item id.
 * @returns An item for each person, in pasted order. Its `status` is one of STATUSES, `participant`
 *   is the match, `values` is what to store, `changes` is from listValueChanges, and `questions` are
 *   the open ones of the row, or of the type 'person' when it may be one of `candidates`.
 */
export const buildRosterPreview = (rows, competition, choices = {}) => {
  const { participants, findCandidates, earlierPeopleIndex } = competition;
  const getChoice = ({ id }) => choices.rowChoices?.[id] ?? {};
  const editedRows = addRowIds(rows).flatMap(row => applyNames(row, getChoice(row).names));
  const participantsById = indexBy(participants, 'id');

  // An excluded row is matched too, or its namesake would overwrite the participant that it is.
  const matches = matchParticipants(editedRows, {
    findCandidates,
    answers: editedRows
      .map(getChoice)
      .map(({ answer }) => (answer === NEW_PERSON ? answer : participantsById.get(answer))),
  });
  const newRows = editedRows.filter(
    (_row, index) => !matches[index].participant && matches[index].candidates.length === 0,
  );
  const earlierPeople = findEarlierPeople(
    newRows.map(row => row.values),
    earlierPeopleIndex,
  );

  const context = {
    ...competition,
    ...choices,
    getChoice,
    findReply: createReplyFinder(editedRows, getChoice),
    earlierPeople: new Map(zip(newRows, earlierPeople)),
    enteredNames: new Set(participants.map(({ name }) => name)),
  };
  return editedRows.map((row, index) => createPreviewItem(row, matches[index], context));
};

/** The position of an item in the preview, lowest first: what needs attention leads. */
export const getDisplayRank = ({ questions, status, row }) => {
  if (questions.length > 0) {
    return -1;
  }
  const needsAttention = row.guestCount > 0 || row.unusedTexts.some(({ field }) => field);
  return needsAttention ? 0 : STATUSES.indexOf(status);
};

/** Lists the participants who attend, and who are neither in `items` nor a guest of one. */
export const listMissingAttendees = (items, { participants, getGuestName }) => {
  const mentioned = new Set(items.flatMap(item => [item.participant, ...item.candidates]));
  const guestNames = items
    .filter(item => item.participant)
    .flatMap(({ row, participant }) =>
      range(row.guestCount).map(index => getGuestName(participant.name, index)),
    );
  return participants.filter(
    participant =>
      isAttending(participant) &&
      !mentioned.has(participant) &&
      !guestNames.includes(participant.name),
  );
};
