// Dates and times as people and forms write them.
import { isTimeString } from '../../utils/dateTime';
import { joinWords } from '../../utils/plainText';
import { MAX_TEXT_LENGTH } from '../rules/limits';
import { hasCjkLetter } from './names';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(
  `\\b(${MONTHS.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\b`,
);
const TIME = /(?<!\d)(\d{1,2})(?:[:時点](\d{2})|(?:\.(\d{2}))?(?= ?[ap]m\b))/;
const CLOCK_TIMES = /\d{1,2}:\d{2}(:\d{2})?|\d{1,2}(\.\d{2})? ?[ap]m\b/g;
const AFTERNOON = /pm\b|午後|下午/;
const MORNING = /am\b|午前|上午/;
const YEAR = /(?:19|20)\d{2}/;
const YEAR_FIRST = /(?:\d{4}|(?:令和|\br)\d{1,2})[-/.年]/;
const NUMBER_PAIR = /(?<!\d)(\d{1,2})[-/.月](\d{1,2})(?!\d)/;
const DAY = /(?<!\d)\d{1,2}(?!\d)/;

const toKey = text => text.slice(0, MAX_TEXT_LENGTH).normalize('NFKC').toLowerCase();

/** Returns the first time of day in `text` as HH:mm, or undefined. */
export const parseTime = text => {
  const key = toKey(text);
  const [hour, minute = '00'] = TIME.exec(key)?.slice(1).filter(Boolean) ?? [];
  const isAfternoon = AFTERNOON.test(key);
  const hourOfDay = isAfternoon || MORNING.test(key) ? (hour % 12) + (isAfternoon ? 12 : 0) : hour;
  const time = `${String(hourOfDay).padStart(2, '0')}:${minute}`;
  return isTimeString(time) ? time : undefined;
};

/** Returns `{ year, month, day, isOrderKnown }` or null. `year` is 0 when `text` has none. */
export const parseDate = text => {
  const key = toKey(text).replace(CLOCK_TIMES, ' ');
  const year = Number(YEAR.exec(key)?.[0] ?? 0);
  const monthAndDay = key.replace(YEAR_FIRST, ' ').replace(YEAR, ' ');
  const monthName = MONTH_NAME.exec(monthAndDay);
  if (monthName) {
    const day = DAY.exec(monthAndDay);
    const month = MONTHS.indexOf(monthName[1]) + 1;
    return day && { year, month, day: Number(day[0]), isOrderKnown: true };
  }
  const pair = NUMBER_PAIR.exec(monthAndDay);
  const isOrderKnown = YEAR_FIRST.test(key) || hasCjkLetter(key);
  return pair && { year, month: Number(pair[1]), day: Number(pair[2]), isOrderKnown };
};

/**
 * Returns the dates of `texts` once for each order of day and month that fits all of them: "5/6" has
 * two readings, unless it stands beside "5/13".
 */
export const listDateReadings = texts => {
  const monthFirstDates = texts.map(parseDate);
  const dayFirstDates = monthFirstDates.map(date =>
    !date || date.isOrderKnown ? date : { ...date, month: date.day, day: date.month },
  );
  return [monthFirstDates, dayFirstDates].filter(dates => !dates.some(date => date?.month > 12));
};

/** listDateReadings with a text that sorts by date and time in place of each date, or null. */
export const listTimestampReadings = texts =>
  listDateReadings(texts).map(dates =>
    dates.map((date, index) => {
      const dayKey = date && String(date.year * 1e4 + date.month * 100 + date.day).padStart(8, '0');
      return joinWords(dayKey, parseTime(texts[index])) || null;
    }),
  );
