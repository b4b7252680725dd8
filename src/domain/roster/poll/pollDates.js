import { listDateReadings, parseDate } from '../dateText';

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

/** Returns the index of the date whose answers are read, or null if the organiser must choose. */
export const selectPollDate = (labels, { pollDateIndex, competitionDate }) => {
  const onlyIndex = labels.length === 1 ? 0 : null;
  return pollDateIndex ?? (competitionDate ? findDateIndex(labels, competitionDate) : onlyIndex);
};
