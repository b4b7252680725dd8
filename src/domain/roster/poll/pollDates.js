import { listDateReadings, parseDate } from '../dateText';

/** A date with any weekday and time, as a poll writes it. */
export const POLL_DATES =
  /(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? )?(?:\d{1,2}[/月]\d{1,2}[日号]?|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \d{1,2}\b)(?: ?[(（].{1,3}[)）]| [月火水木金土日](?= |$))?(?: \d{1,2}:\d\d ?[~〜～]?)?/gi;

/** A poll's option that is not a full date: 15日(土), 第1候補, Sat 15. */
const POLL_OPTION = /^\d{1,2}[日号]|候補.?\d|\d候補|^option \d|^(sat|sun)(urday|day)?( \d|$)/i;

export const isDateLabel = label => parseDate(label) !== null || POLL_OPTION.test(label);

/** Returns the index of the only label that can mean `date` (YYYY-MM-DD), or null. */
export const findDateIndex = (labels, date) => {
  const [year, month, day] = date.split('-').map(Number);
  const isMatch = other =>
    other?.month === month && other.day === day && [0, year].includes(other.year);
  const readings = listDateReadings(labels);
  const matches = labels.filter((_label, index) => readings.some(dates => isMatch(dates[index])));
  return matches.length === 1 ? labels.indexOf(matches[0]) : null;
};

/** Whether all of `text` is a date, and not `date`. */
export const isOtherDate = (text, date) =>
  Boolean(date) && text.replace(POLL_DATES, '') === '' && findDateIndex([text], date) === null;

/** Returns the index of the date whose answers are read, or null if the organiser must choose. */
export const selectPollDate = (labels, { pollDateIndex, competitionDate }) => {
  const onlyIndex = labels.length === 1 ? 0 : null;
  return pollDateIndex ?? (competitionDate ? findDateIndex(labels, competitionDate) : onlyIndex);
};
