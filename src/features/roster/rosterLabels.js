import { PARTICIPATIONS } from '../../domain/records/participant';
import { removeLiteralPrefix } from '../../domain/roster/parseFields';
import { joinWords } from '../../utils/plainText';
import {
  getAttendanceLabel,
  getGroupName,
  getParticipationLabel,
  joinDetails,
} from '../core/labels';
import { describePerson, describePickupDetails } from '../participant/personLabels';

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
    ? getParticipationLabel(t, participation)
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
