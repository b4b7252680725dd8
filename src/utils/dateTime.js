// A date is a YYYY-MM-DD string and a time is an HH:mm string. Both are local wall-clock values:
// they sort as text and never pass through UTC.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const MINUTES_PER_DAY = 24 * 60;

export const isDateString = text => /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

export const isTimeString = text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const toDateString = dateObject => lightFormat(dateObject, 'yyyy-MM-dd');

export const toTimeString = dateObject => lightFormat(dateObject, 'HH:mm');

/** The default `time` is noon, which no daylight-saving transition skips. */
export const toDateObject = (date, time = '12:00') => parseISO(`${date}T${time}`);

export const addDaysToDate = (date, dayCount) =>
  toDateString(addDays(toDateObject(date), dayCount));

export const countDaysBetween = (startDate, endDate) =>
  differenceInCalendarDays(toDateObject(endDate), toDateObject(startDate));

export const toMinuteOfDay = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** toMinuteOfDay for sorting, in which a missing `time` comes last. */
export const toTimeSortKey = time => (time ? toMinuteOfDay(time) : MINUTES_PER_DAY);

/** Returns null when the result is outside 00:00 to 23:59; a time never wraps. */
export const addMinutesToTime = (time, minuteCount) => {
  const minuteOfDay = toMinuteOfDay(time) + minuteCount;
  if (minuteOfDay < 0 || minuteOfDay >= MINUTES_PER_DAY) {
    return null;
  }
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
};

/** False when either time is null. */
export const isLaterTime = (time, otherTime) =>
  time !== null && otherTime !== null && time > otherTime;
