// Each `items` parameter holds a competition's run sheet items in time order.
import { addMinutesToTime, toMinuteOfDay } from '../../utils/dateTime';

const SUGGESTED_GAP_MIN = 15;
const ROUNDING_STEP_MIN = 10;
const LAST_TIME_OF_DAY = '23:59';
const DEFAULT_FIRST_TEE_TIME = '08:00';

/** The time of each item of a typical day, in minutes from the first tee time. */
const TYPICAL_DAY_OFFSETS = {
  arrival: -90,
  checkIn: -60,
  briefing: -30,
  photo: -20,
  start: 0,
  lunch: 140,
  finish: 360,
  ceremony: 405,
  closing: 480,
};

/** Returns null for the first item of a competition that has no times. */
export const suggestItemTime = ({ meetTime, firstTeeTime }, items) =>
  items.length === 0
    ? (meetTime ?? firstTeeTime)
    : (addMinutesToTime(items.at(-1).time, SUGGESTED_GAP_MIN) ?? LAST_TIME_OF_DAY);

export const getTypicalDayTeeTime = ({ firstTeeTime }) => firstTeeTime ?? DEFAULT_FIRST_TEE_TIME;

/**
 * Returns `{ key, time }` for each item of a typical day that falls within 00:00 to 23:59. A tee
 * time such as 08:07 is exact only for the start; the other items count from 08:00.
 */
export const listTypicalDayItems = competition => {
  const teeTime = getTypicalDayTeeTime(competition);
  const roundedTeeTime = addMinutesToTime(teeTime, -(toMinuteOfDay(teeTime) % ROUNDING_STEP_MIN));
  return Object.entries(TYPICAL_DAY_OFFSETS)
    .map(([key, offsetMin]) => ({
      key,
      time: key === 'start' ? teeTime : addMinutesToTime(roundedTeeTime, offsetMin),
    }))
    .filter(item => item.time !== null);
};

/** An item stays the next one during its own minute. Returns undefined after the last item. */
export const findNextItem = (items, currentTime) => items.find(item => item.time >= currentTime);
