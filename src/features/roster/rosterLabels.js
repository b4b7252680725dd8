import { formatHandicap } from '../../domain/fields/fieldValues';
import { ROSTER_FIELDS } from '../../domain/roster/parseFields';
import { getAttendanceLabel, joinDetails } from '../core/labels';
import { describePerson } from '../participant/personLabels';

const MAX_EXCERPT_LENGTH = 80;

const STATUS_TONES = {
  new: 'success',
  updated: 'accent',
  unchanged: 'neutral',
  excluded: 'neutral',
  ambiguous: 'warning',
  invalid: 'error',
};

/** Shortens pasted text, which can be of any length, for display. */
export const toExcerpt = text => {
  // A code point is at most two UTF-16 units.
  const characters = Array.from(text.slice(0, 2 * MAX_EXCERPT_LENGTH + 1).replace(/\s/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
};

export const getDisplayedStatus = ({ status, isSelectable, isSelected }) =>
  isSelectable && !isSelected ? 'excluded' : status;

export const getStatusBadge = (t, status) => ({
  label: t(`roster.statuses.${status}`),
  tone: STATUS_TONES[status],
});

export const describeValues = (t, values) =>
  joinDetails(
    values.attendance && getAttendanceLabel(t, values.attendance),
    describePerson(t, values),
  );

/** Returns the line under the name of a preview item. An update shows only its changes. */
export const describeItem = (t, { row, status, values = row.values }) => {
  if (status === 'invalid') {
    return joinDetails(t('roster.lineNumber', { lineNumber: row.lineNumber }), toExcerpt(row.text));
  }
  return status === 'updated' ? '' : describeValues(t, values);
};

export const getFieldLabel = (t, field) => t(`roster.columnMeanings.${field}`);

const formatValue = (t, field, value) => {
  if (value === null) {
    return t('common.notSet');
  }
  if (field === 'attendance') {
    return getAttendanceLabel(t, value);
  }
  return field === 'handicap' ? formatHandicap(value) : value;
};

const describeUnreadValue = (t, value) => {
  const text = toExcerpt(value.text);
  if (value.field === 'ambiguousAnswer') {
    return t('roster.ambiguousAnswer', { text });
  }
  return ROSTER_FIELDS.includes(value.field)
    ? t('roster.unreadValue', { field: getFieldLabel(t, value.field), text })
    : t('roster.unusedText', { text });
};

/**
 * Returns the props of an IconText for each error, change and warning of a preview item.
 * `lostAssignments` names the group and car that the participant would leave, or is empty.
 */
export const listItemNotes = (
  t,
  { row: { error, unreadValues }, changes, hasNamesake },
  lostAssignments,
) =>
  [
    error && {
      icon: 'alert-circle-outline',
      color: 'error',
      text: t('roster.fieldError', {
        field: getFieldLabel(t, error.field),
        message: t(`validation.${error.code}`, error.parameters),
      }),
    },
    ...changes.map(({ field, oldValue, newValue }) => ({
      icon: 'pencil-outline',
      color: 'text',
      text: t('roster.change', {
        field: getFieldLabel(t, field),
        oldValue: formatValue(t, field, oldValue),
        newValue: formatValue(t, field, newValue),
      }),
    })),
    lostAssignments && {
      icon: 'account-minus-outline',
      color: 'warning',
      text: t('roster.willLeave', { assignments: lostAssignments }),
    },
    ...unreadValues.map(value => ({
      icon: 'alert-outline',
      color: 'warning',
      text: describeUnreadValue(t, value),
    })),
    hasNamesake && { icon: 'alert-outline', color: 'warning', text: t('roster.repeatedName') },
  ].filter(Boolean);
