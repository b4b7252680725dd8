import { hasCjkLetter } from './names';
import { POLL_OPTION } from './vocabulary/columnVocabulary';
import { toVocabularyKey } from './vocabulary/patterns';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = new RegExp(
  `\\b(${MONTHS.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\b`,
);
const TIME = /\d{1,2}:\d{2}(:\d{2})?|\d{1,2}(\.\d{2})? ?[ap]m\b/g;
const YEAR = /(?:19|20)\d{2}/;
const YEAR_FIRST = /(?:\d{4}|(?:令和|\br)\d{1,2})[-/.年]/;
const NUMBER_PAIR = /(?<!\d)(\d{1,2})[-/.月](\d{1,2})(?!\d)/;
const WEEKDAY_BEFORE_DATE = new RegExp(
  `^(mon|tues?|wed|thur?s?|fri|sat|sun)[.,]? (\\d+[-/]|(\\d\\w* )?${MONTH_NAME.source})`,
  'i',
);
const DAY = /(?<!\d)\d{1,2}(?!\d)/;

/** Returns `{ year, month, day, isOrderKnown }` or null. `year` is NaN when the label has none. */
const parseDateLabel = label => {
  const key = toVocabularyKey(label).replace(TIME, ' ');
  const year = Number(YEAR.exec(key)?.[0]);
  const text = key.replace(YEAR_FIRST, ' ').replace(YEAR, ' ');
  const monthName = MONTH_NAME.exec(text);
  if (monthName) {
    const day = DAY.exec(text);
    const month = MONTHS.indexOf(monthName[1]) + 1;
    return day && { year, month, day: Number(day[0]), isOrderKnown: true };
  }
  const pair = NUMBER_PAIR.exec(text);
  const isOrderKnown = YEAR_FIRST.test(key) || hasCjkLetter(key);
  return pair && { year, month: Number(pair[1]), day: Number(pair[2]), isOrderKnown };
};

/** Whether `line` is a title such as "Sat 5/15". "Sun Li 12.5" is a name and a handicap. */
export const isDateTitle = line => WEEKDAY_BEFORE_DATE.test(line) && parseDateLabel(line) !== null;

export const isDateLabel = label =>
  parseDateLabel(label) !== null || POLL_OPTION.test(toVocabularyKey(label));

/**
 * Returns the index of the only label that can mean `date` (YYYY-MM-DD), or null. "5/6" is read in
 * both orders unless another label of the poll rules one out.
 */
export const findDateIndex = (labels, date) => {
  const [year, month, day] = date.split('-').map(Number);
  const dates = labels.map(parseDateLabel);
  const canBeMonthFirst = dates.every(parsed => !parsed || parsed.month <= 12);
  const canBeDayFirst = dates.every(
    parsed => !parsed || (!parsed.isOrderKnown && parsed.day <= 12),
  );
  const matches = dates.filter(
    parsed =>
      parsed &&
      (Number.isNaN(parsed.year) || parsed.year === year) &&
      ((canBeMonthFirst && parsed.month === month && parsed.day === day) ||
        (canBeDayFirst && parsed.day === month && parsed.month === day)),
  );
  return matches.length === 1 ? dates.indexOf(matches[0]) : null;
};

/** Returns the index of the date whose answers are read, or null if the organiser must choose. */
export const selectPollDate = (labels, { pollDateIndex, competitionDate }) => {
  if (labels[pollDateIndex] !== undefined) {
    return pollDateIndex;
  }
  if (labels.length === 1) {
    return 0;
  }
  return competitionDate ? findDateIndex(labels, competitionDate) : null;
};
