import { partition } from 'es-toolkit/array';
import { MAX_HANDICAP } from '../rules/limits';

// The Chinese collation orders Han characters by pinyin, kana by the syllabary and Latin letters
// alphabetically, so it serves a roster in any of the three languages.
const collator = new Intl.Collator('zh');

const LEADING_HAN_PATTERN = /^[㐀-鿿\u{20000}-\u{3ffff}]/u;

const getSortKey = ({ name, reading }) => (reading ?? name).normalize('NFKC');

const hasHanSortKey = participant => LEADING_HAN_PATTERN.test(getSortKey(participant));

const sortByKey = participants =>
  participants
    .map(participant => ({ participant, sortKey: getSortKey(participant) }))
    .sort((first, second) => collator.compare(first.sortKey, second.sortKey))
    .map(({ participant }) => participant);

/** Only in Chinese do the characters of a name tell how it is read. */
export const canSortByReading = (participants, language) =>
  language === 'zh' || !participants.some(hasHanSortKey);

/**
 * Sorts by reading, or by name where there is none. Han names without a reading come last, in entry
 * order unless `language` can sort them.
 */
export const sortByReading = (participants, language) => {
  const [hanNames, otherNames] = partition(participants, hasHanSortKey);
  return [
    ...sortByKey(otherNames),
    ...(canSortByReading(hanNames, language) ? sortByKey(hanNames) : hanNames),
  ];
};

const getHandicapRank = ({ handicap }) => handicap ?? MAX_HANDICAP + 1;

/** Sorts from the lowest handicap. Participants without one come last. */
const sortByHandicap = participants =>
  [...participants].sort((first, second) => getHandicapRank(first) - getHandicapRank(second));

/** Each order's sort function, `(participants, language)`, where `participants` are in entry order. */
export const PARTICIPANT_ORDERS = {
  entry: participants => participants,
  reading: sortByReading,
  handicap: sortByHandicap,
};
