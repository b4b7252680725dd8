import { range } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { joinLines } from '../../../utils/plainText';
import { takeCodePoints } from '../../../utils/text';
import { linkToPerson } from '../../participants/earlierPeople';
import { MAX_NOTE_LENGTH } from '../../rules/limits';
import { REPLIES, REPLY_FIELDS } from '../replies';
import { validateName } from '../rows';
import { listValueChanges } from './listValueChanges';

export const findUnreadReply = row => row.questions.find(({ type }) => type === 'reply')?.text;

const applyReply = (values, reply, participant) => ({
  ...omit(values, REPLY_FIELDS),
  ...(reply === 'undecided' && participant && { isWaiting: false }),
  ...REPLIES[reply],
});

const appendNote = (note, { unusedTexts }) => {
  const newTexts = unusedTexts.map(({ text }) => text).filter(text => !note?.includes(text));
  return takeCodePoints(joinLines(note, ...newTexts), MAX_NOTE_LENGTH);
};

const listOpenQuestions = (row, choice, { participant, candidates }, { reply, confirmsNames }) => {
  const isNameSettled = choice.isNameConfirmed || choice.answer || choice.reply || row.names;
  const isAnswered = {
    name: isNameSettled || confirmsNames || participant !== null,
    repeatedName: isNameSettled,
    reply: reply !== undefined,
  };
  return [
    ...(candidates.length > 0 ? [{ type: 'person' }] : []),
    ...row.questions.filter(({ type }) => !isAnswered[type]),
  ];
};

const getStatus = (row, participant, changes) => {
  if (participant) {
    return changes.length > 0 ? 'updated' : 'unchanged';
  }
  return row.error ? 'invalid' : 'new';
};

/** Returns the item of buildRosterPreview for `row` and its result of matchParticipants. */
export const createPreviewItem = (row, match, context) => {
  const { participant } = match;
  const choice = context.getChoice(row);
  const reply = context.findReply(row);
  const unreadReply = findUnreadReply(row);
  const lacksReply = reply ? reply === 'noReply' : !unreadReply && !row.values.attendance;
  const fallbackReply =
    context.defaultAttendance ?? (context.createsGroups && row.group ? 'attending' : undefined);
  const appliedReply = lacksReply ? fallbackReply : reply;
  const repliedValues = appliedReply
    ? applyReply(row.values, appliedReply, !lacksReply && participant)
    : row.values;

  const earlierPerson = context.earlierPeople.get(row) ?? null;
  const isLinked = earlierPerson !== null && !choice.isLinkDeclined;
  // Unlike an unchecked check box, a pasted needsPickup of false is an answer, not a blank.
  const linkedValues = isLinked
    ? { ...linkToPerson(repliedValues, earlierPerson), ...pick(repliedValues, ['needsPickup']) }
    : repliedValues;
  const keepsNote = row.unusedTexts.length > 0 && (choice.keepsNote ?? context.keepsNotes ?? false);
  const values = keepsNote
    ? { ...linkedValues, note: appendNote(linkedValues.note ?? participant?.note, row) }
    : linkedValues;

  const changes = participant ? listValueChanges(values, participant, context.customFields) : [];
  const status = getStatus(row, participant, changes);
  const answers = { reply, confirmsNames: context.confirmsNames };
  const questions = status === 'invalid' ? [] : listOpenQuestions(row, choice, match, answers);
  const isSelectable = status === 'new' || status === 'updated' || questions.length > 0;
  const guestNames = range(row.guestCount)
    .map(index => context.getGuestName(participant?.name ?? values.name, index))
    .filter(name => !context.enteredNames.has(name) && !validateName(name).error);

  return {
    ...match,
    id: row.id,
    row,
    status,
    values,
    changes,
    questions,
    unreadReply,
    lacksReply,
    earlierPerson,
    isLinked,
    keepsNote,
    guestNames,
    addsGuests: choice.addsGuests ?? false,
    isRemembered:
      row.pastedName !== '' && Boolean(participant ? choice.answer || row.names : row.names),
    isSelectable,
    isExcluded: status === 'invalid' || (isSelectable && choice.isExcluded === true),
  };
};
