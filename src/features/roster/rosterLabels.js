import { compact } from 'es-toolkit/array';
import { formatHandicap } from '../../domain/fields/fieldValues';
import { isAttending, playsGolf } from '../../domain/participants/attendance';
import { PARTICIPATIONS } from '../../domain/records/participant';
import { removeLiteralPrefix } from '../../domain/roster/parseFields';
import { MAX_NOTE_LENGTH } from '../../domain/rules/limits';
import { joinWords } from '../../utils/plainText';
import { getAttendanceLabel, getGroupName, joinDetails } from '../core/labels';
import { selectGroupsByParticipantId } from '../core/selectors';
import { listAssignmentNames } from '../participant/assignmentLabels';
import { describeLink, describePerson, describePickupDetails } from '../participant/personLabels';

const MAX_EXCERPT_LENGTH = 80;

const STATUS_TONES = {
  new: 'success',
  updated: 'accent',
  unchanged: 'neutral',
  excluded: 'neutral',
  question: 'warning',
  invalid: 'error',
};

const PARTICIPANT_FIELD_KEYS = {
  isWaiting: 'roster.columnMeanings.waiting',
  needsPickup: 'participant.needsPickup',
  travelsIndependently: 'participant.travelsIndependently',
};

/** Shortens pasted text, which can be of any length, for display. */
export const toExcerpt = (text, maxLength = MAX_EXCERPT_LENGTH) => {
  // A code point is at most two UTF-16 units.
  const characters = Array.from(text.slice(0, 2 * maxLength + 1).replace(/\s/g, ' '));
  const ellipsis = characters.length > maxLength ? '…' : '';
  return characters.slice(0, maxLength).join('') + ellipsis;
};

export const getDisplayedStatus = ({ status, questions, isSelectable, isExcluded }) => {
  if (isSelectable && isExcluded) {
    return 'excluded';
  }
  return questions.length > 0 ? 'question' : status;
};

export const getStatusBadge = (t, status) => ({
  label: t(`roster.statuses.${status}`),
  tone: STATUS_TONES[status],
});

/** `field` is a column meaning or a participant's field. */
export const getFieldLabel = (t, field) =>
  t(PARTICIPANT_FIELD_KEYS[field] ?? `roster.columnMeanings.${field}`);

export const getColumnName = (t, { header, index }) =>
  toExcerpt(removeLiteralPrefix(header)) || t('roster.columnNumber', { number: index + 1 });

export const getItemName = (t, { values }) =>
  toExcerpt(values.name || values.email || t('roster.unnamed'));

/** Returns undefined for values without a reply. */
export const getReplyLabel = (t, { attendance, participation, isWaiting }) => {
  if (isWaiting) {
    return t('participant.onWaitingList');
  }
  return attendance === 'attending' && PARTICIPATIONS.indexOf(participation) > 0
    ? t(`participant.participations.${participation}`)
    : attendance && getAttendanceLabel(t, attendance);
};

export const describeValues = (t, values) =>
  joinDetails(getReplyLabel(t, values), describePerson(t, values));

const describeGroup = ({ t, formatTime }, group) =>
  group &&
  joinWords(group.number && getGroupName(t, group), formatTime(group.startTime), group.tee);

/** Returns the line under the name of a preview item. An update shows only its changes. */
export const describeItem = (locale, { row, status, values }) => {
  const { t } = locale;
  if (status === 'invalid') {
    return joinDetails(t('roster.lineNumber', { lineNumber: row.lineNumber }), toExcerpt(row.text));
  }
  const otherValues = joinDetails(
    describePickupDetails(t, values),
    ...(values.customEntries ?? []).map(([, value]) => value),
    row.values.note,
  );
  return joinDetails(
    status !== 'updated' && describeValues(t, values),
    describeGroup(locale, row.group),
    status === 'new' && toExcerpt(otherValues),
  );
};

const formatValue = (t, field, value) => {
  if (value === null) {
    return t('common.notSet');
  }
  if (typeof value === 'boolean') {
    return value ? t('roster.yes') : t('roster.no');
  }
  const formatters = {
    attendance: () => getAttendanceLabel(t, value),
    participation: () => t(`participant.participations.${value}`),
    handicap: formatHandicap,
  };
  return (formatters[field] ?? toExcerpt)(value);
};

/** Lists the names of the group and the car that the participant of a preview item would leave. */
export const listLostAssignments = (t, state, { status, participant, values, isExcluded }) => {
  const nextValues = { ...participant, ...values };
  if (status !== 'updated' || isExcluded || playsGolf(nextValues)) {
    return [];
  }
  const group = selectGroupsByParticipantId(state).get(participant.id);
  return isAttending(nextValues)
    ? compact([group && getGroupName(t, group)])
    : listAssignmentNames(t, state, participant.id);
};

/**
 * Returns the props of an IconText for each error, change and warning of a preview item.
 * `lostAssignments` names the group and car that the participant would leave, or is empty.
 */
export const listItemNotes = (
  t,
  { row: { error, unusedTexts }, status, changes },
  lostAssignments,
) =>
  compact([
    status === 'invalid' && {
      icon: 'alert-circle-outline',
      color: 'error',
      text: t('roster.fieldError', {
        field: getFieldLabel(t, error.field),
        message: t(`validation.${error.code}`, error.parameters),
      }),
    },
    ...changes.map(({ field, fieldName, oldValue, newValue }) => ({
      icon: 'pencil-outline',
      color: 'text',
      text: t('roster.change', {
        field: fieldName ?? getFieldLabel(t, field),
        oldValue: formatValue(t, field, oldValue),
        newValue: formatValue(t, field, newValue),
      }),
    })),
    lostAssignments && {
      icon: 'account-minus-outline',
      color: 'warning',
      text: t('roster.willLeave', { assignments: lostAssignments }),
    },
    ...unusedTexts
      .filter(({ field }) => field)
      .map(({ field, text }) => ({
        icon: 'alert-outline',
        color: 'warning',
        text: t('roster.unreadValue', { field: getFieldLabel(t, field), text: toExcerpt(text) }),
      })),
  ]);

/** Returns `{ label, isChecked, choice }` for each check box of a preview item. */
export const listItemOffers = (
  t,
  { row, guestNames, addsGuests, keepsNote, earlierPerson, isLinked },
) =>
  compact([
    guestNames.length > 0 && {
      label: t('roster.addGuests', { count: guestNames.length }),
      isChecked: addsGuests,
      choice: { addsGuests: !addsGuests },
    },
    row.unusedTexts.length > 0 && {
      label: t('roster.keepNote', {
        text: toExcerpt(joinDetails(...row.unusedTexts.map(({ text }) => text)), MAX_NOTE_LENGTH),
      }),
      isChecked: keepsNote,
      choice: { keepsNote: !keepsNote },
    },
    earlierPerson && {
      label: describeLink(t, earlierPerson),
      isChecked: isLinked,
      choice: { isLinkDeclined: isLinked },
    },
  ]);
