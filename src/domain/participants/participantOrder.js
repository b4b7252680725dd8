import { MAX_HANDICAP } from '../rules/limits';

// The Chinese collation orders Han characters by pinyin, kana by the syllabary and Latin letters
// alphabetically, so it serves a roster in any of the three languages.
const collator = new Intl.Collator('zh');

const LEADING_HAN_PATTERN = /^[㐀-鿿\u{20000}-\u{3ffff}]/u;

/** Sorts by reading, or by name where there is none. Han names without a reading come last. */
export const sortByReading = participants =>
  participants
    .map(participant => {
      const sortKey = (participant.reading ?? participant.name).normalize('NFKC');
      return { participant, sortKey, isHan: LEADING_HAN_PATTERN.test(sortKey) };
    })
    .sort(
      (first, second) =>
        first.isHan - second.isHan || collator.compare(first.sortKey, second.sortKey),
    )
    .map(({ participant }) => participant);

const getHandicapRank = ({ handicap }) => handicap ?? MAX_HANDICAP + 1;

/** Sorts from the lowest handicap. Participants without one come last. */
const sortByHandicap = participants =>
  [...participants].sort((first, second) => getHandicapRank(first) - getHandicapRank(second));

/** The sort function of each order that the organiser can choose. The input is in entry order. */
export const PARTICIPANT_ORDERS = {
  entry: participants => participants,
  reading: sortByReading,
  handicap: sortByHandicap,
};
