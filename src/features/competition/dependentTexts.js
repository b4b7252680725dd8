import { getCarName, getGroupName } from '../core/labels';
import { formatFirstLines } from './formatFirstLines';

const MAX_LINE_COUNT = 2;

const DATE_KEYS = ['replyDeadline', 'tasks'];

/** The name of a record, for each dependent that can have several. */
const NAME_GETTERS = {
  tasks: task => task.title,
  groups: (group, t) => getGroupName(t, group),
  runSheet: item => item.title,
  departures: (car, t) => getCarName(t, car),
  stops: (seat, _t, { participants }) =>
    participants.find(({ id }) => id === seat.participantId).name,
};

/** Two dates that do not fit on one line get a line each, so that neither wraps in its middle. */
const formatDateShift = ({ formatDate, formatShortDate }, { before, after }, isLargeText) => {
  const isSameYear = before.slice(0, 4) === after.slice(0, 4);
  return [before, after]
    .map(isSameYear ? formatShortDate : formatDate)
    .join(isSameYear && !isLargeText ? ' → ' : '\n→ ');
};

const formatTimeShift = ({ t, formatTime }, { before, after }, { firstTeeTime }) => {
  const missingTimeText = firstTeeTime === null ? t('common.timeNotSet') : t('reschedule.nextDay');
  return `${formatTime(before)} → ${formatTime(after) ?? missingTimeText}`;
};

/** Returns the old and new values of a result of listDependents. */
export const describeShifts = (locale, { key, shifts }, { data, isLargeText }) => {
  const { t } = locale;
  if (key === 'arrivals') {
    return t('reschedule.clearedArrivals', { count: shifts.length });
  }
  return formatFirstLines(t, shifts, MAX_LINE_COUNT, shift => {
    const name = NAME_GETTERS[key]?.(shift.record, t, data);
    const value = DATE_KEYS.includes(key)
      ? formatDateShift(locale, shift, isLargeText)
      : formatTimeShift(locale, shift, data.competition);
    if (key === 'tasks') {
      // A title and two dates do not fit on one line.
      return `${name}\n${value}`;
    }
    return name ? t('reschedule.namedValue', { name, value }) : value;
  });
};

/** Returns a line for each time of `dependents` that cannot move. */
export const listSkippedLines = ({ t, formatTime }, dependents, data) =>
  dependents.flatMap(({ key, skippedShifts }) =>
    skippedShifts.map(({ record, before }) =>
      t('reschedule.namedValue', {
        name: NAME_GETTERS[key]?.(record, t, data) ?? t(`reschedule.dependents.${key}`),
        value: formatTime(before),
      }),
    ),
  );
