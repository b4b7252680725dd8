// The notes and check boxes under the name of a preview item.
import { compact } from 'es-toolkit/array';
import { formatHandicap } from '../../domain/fields/fieldValues';
import { isAttending, playsGolf } from '../../domain/participants/attendance';
import { MAX_NOTE_LENGTH } from '../../domain/rules/limits';
import {
  getAttendanceLabel,
  getGroupName,
  getParticipationLabel,
  joinDetails,
} from '../core/labels';
import { selectGroupsByParticipantId } from '../core/selectors';
import { listAssignmentNames } from '../participant/assignmentLabels';
import { describeLink } from '../participant/personLabels';
import { getFieldLabel, toExcerpt } from './rosterLabels';

const formatValue = (t, field, value) => {
  if (value === null) {
    return t('common.notSet');
  }
  if (typeof value === 'boolean') {
    return value ? t('roster.yes') : t('roster.no');
  }
  const formatters = {
    attendance: () => getAttendanceLabel(t, value),
    participation: () => getParticipationLabel(t, value),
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
