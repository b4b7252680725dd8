import { clamp } from 'es-toolkit/math';
import { addMinutesToTime, isTimeString, toMinuteOfDay } from '../../utils/dateTime';
import { toHalfWidth } from '../../utils/text';

const TYPED_TIME = /^(\d{1,2})[:. 時点]?(\d{2})分? ?(?:([ap])\.?m?\.?)?$/;
const HALF_DAY_MINUTES = 12 * 60;
const DEFAULT_EARLIEST_MINUTE = toMinuteOfDay('05:00');
const MAX_MINUTES_BEFORE_FIRST_TEE = 6 * 60;

/** Returns the minute of the day before which a time typed without AM or PM is taken as PM. */
const getEarliestMinute = firstTeeTime => {
  if (firstTeeTime === null) {
    return DEFAULT_EARLIEST_MINUTE;
  }
  const firstTeeMinute = toMinuteOfDay(firstTeeTime);
  return clamp(
    DEFAULT_EARLIEST_MINUTE,
    firstTeeMinute - MAX_MINUTES_BEFORE_FIRST_TEE,
    firstTeeMinute,
  );
};

/**
 * Returns `text` such as "0807", "807" or "8:07 AM" as HH:mm, or null if it is not a time. A number
 * pad has no AM or PM, so without `uses24HourClock` an hour up to 12 is resolved to the likely one
 * for a start: "130" is 13:30, and "538" is 05:38 unless `firstTeeTime` is late in the day.
 */
export const parseTypedTime = (text, { uses24HourClock, firstTeeTime = null }) => {
  const match = TYPED_TIME.exec(toHalfWidth(text).trim().toLowerCase());
  const [, hour, minute, dayPeriod] = match ?? [];
  const time = match && `${hour.padStart(2, '0')}:${minute}`;
  if (!isTimeString(time)) {
    return null;
  }
  const isTwelveHourTime = (dayPeriod || !uses24HourClock) && time >= '01:00' && time < '13:00';
  if (!isTwelveHourTime) {
    return time;
  }
  const morningTime = time.replace(/^12/, '00');
  const isAfternoon = dayPeriod
    ? dayPeriod === 'p'
    : toMinuteOfDay(morningTime) < getEarliestMinute(firstTeeTime);
  return isAfternoon ? addMinutesToTime(morningTime, HALF_DAY_MINUTES) : morningTime;
};
