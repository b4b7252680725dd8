// Each `items` parameter holds a competition's run sheet items in time order.
import { clamp } from 'es-toolkit/math';
import { addMinutesToTime, toMinuteOfDay } from '../../utils/dateTime';

const SUGGESTED_GAP_MIN = 15;
const LAST_TIME_OF_DAY = '23:59';
const DEFAULT_FIRST_TEE_TIME = '08:00';

// The lengths of the parts of a typical day.
const PREPARATION_MIN = 30;
const CHECK_IN_TO_START_MIN = 60;
const FIRST_NINE_MIN = 140;
const LUNCH_MIN = 60;
const PLAY_MIN = 300;
const CHANGING_MIN = 45;
const CEREMONY_MIN = 75;

const TEE_TIME_STEP_MIN = 10;
const ITEM_TIME_STEP_MIN = 5;

/** Returns null for the first item of a competition that has no times. */
export const suggestItemTime = ({ meetTime, firstTeeTime }, items) =>
  items.length === 0
    ? (meetTime ?? firstTeeTime)
    : (addMinutesToTime(items.at(-1).time, SUGGESTED_GAP_MIN) ?? LAST_TIME_OF_DAY);

const roundDown = (minuteCount, step) => Math.floor(minuteCount / step) * step;

const toRoundedTeeMinute = teeTime => roundDown(toMinuteOfDay(teeTime), TEE_TIME_STEP_MIN);

/** Returns null for a `minuteOfDay` outside the day. */
const toTime = minuteOfDay => addMinutesToTime('00:00', minuteOfDay);

/** Check-in opens at the meeting time. A missing time is derived from the other one. */
export const getTypicalDayTimes = ({ meetTime, firstTeeTime }) => {
  const derivedTeeTime =
    meetTime && (addMinutesToTime(meetTime, CHECK_IN_TO_START_MIN) ?? LAST_TIME_OF_DAY);
  const teeTime = firstTeeTime ?? derivedTeeTime ?? DEFAULT_FIRST_TEE_TIME;
  const checkInTime =
    meetTime !== null && meetTime <= teeTime
      ? meetTime
      : toTime(Math.max(toRoundedTeeMinute(teeTime) - CHECK_IN_TO_START_MIN, 0));
  return { checkInTime, teeTime };
};

/**
 * Returns `{ key, time }` for each item of a typical day that falls within 00:00 to 23:59. A tee
 * time such as 08:07 is exact only for the start; the items around it count from 08:00.
 */
export const listTypicalDayItems = (competition, { hasLunchBreak }) => {
  const { checkInTime, teeTime } = getTypicalDayTimes(competition);
  const checkInMinute = toMinuteOfDay(checkInTime);
  const teeMinute = toRoundedTeeMinute(teeTime);
  const finishMinute = teeMinute + PLAY_MIN + (hasLunchBreak ? LUNCH_MIN : 0);
  // With a short check-in, the briefing and the photo move closer to the start.
  const leadMin = clamp(teeMinute - checkInMinute, 0, CHECK_IN_TO_START_MIN);
  const getMinuteBeforeStart = minuteCount =>
    Math.max(checkInMinute, teeMinute - roundDown(minuteCount, ITEM_TIME_STEP_MIN));

  const minutesOfDay = {
    arrival: checkInMinute - PREPARATION_MIN,
    checkIn: checkInMinute,
    briefing: getMinuteBeforeStart(leadMin / 2),
    photo: getMinuteBeforeStart(leadMin / 3),
    start: toMinuteOfDay(teeTime),
    ...(hasLunchBreak && { lunch: teeMinute + FIRST_NINE_MIN }),
    finish: finishMinute,
    ceremony: finishMinute + CHANGING_MIN,
    closing: finishMinute + CHANGING_MIN + CEREMONY_MIN,
  };
  return Object.entries(minutesOfDay)
    .map(([key, minuteOfDay]) => ({ key, time: toTime(minuteOfDay) }))
    .filter(item => item.time !== null);
};

/** An item stays the next one during its own minute. Returns undefined after the last item. */
export const findNextItem = (items, currentTime) => items.find(item => item.time >= currentTime);
