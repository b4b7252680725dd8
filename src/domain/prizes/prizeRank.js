// The app has no scores, so the rank of a prize is the finishing place that its label states.
import { sortBy } from 'es-toolkit/array';
import { groupByText } from '../../utils/collections';
import { toSearchKey } from '../../utils/text';

const LAST_PLACE = Number.MAX_SAFE_INTEGER;

// Patterns match the result of toSearchKey, which is in lower case and has no spaces.

/** The first match counts, so a name comes before any name that it contains. */
const NAMED_PLACES = [
  [/woodenspoon|lastplace|ブービーメーカー賞?|bm賞|末位奖|倒数第一名/, LAST_PLACE],
  [/booby(prize)?|ブービー賞?|bb[賞奖]|倒数第二名/, LAST_PLACE - 1],
  [/runners?-?up|準優勝|亚军/, 2],
  [/winners?|champion(?!ship)|優勝|冠军/, 1],
  [/季军/, 3],
];

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const ORDINAL = `${ORDINAL_WORDS.join('|')}|\\d+(?:st|nd|rd|th)`;
const HAN_DIGITS = '一二三四五六七八九';
const NUMERAL = `\\d+|[${HAN_DIGITS}]?十[${HAN_DIGITS}]?|[${HAN_DIGITS}]`;

/** Each captures the number. None matches a hole ("Longest drive, 7th") or a head count ("3名"). */
const NUMBERED_PLACES = [
  `(${ORDINAL})(?:place|prize)`,
  `^(${ORDINAL})(?=$|\\(|net|gross|overall)`,
  `第?(${NUMERAL})[位等][賞奖]?`,
  `第(${NUMERAL})名`,
].map(source => new RegExp(source));

const REMARKS = /\(.*?\)/g;

const parseHanDigit = digit => (digit === '' ? 0 : HAN_DIGITS.indexOf(digit) + 1);

/** Reads "5", "5th", "fifth", "五" and "二十五". */
const parsePlaceNumber = text => {
  if (ORDINAL_WORDS.includes(text)) {
    return ORDINAL_WORDS.indexOf(text) + 1;
  }
  if (text.includes('十')) {
    const [tens, ones] = text.split('十').map(parseHanDigit);
    return 10 * (tens || 1) + ones;
  }
  return parseHanDigit(text) || parseInt(text, 10);
};

/**
 * Returns the `place` in `rankLabel` and its `division`, which is the rest of the label: "team" for
 * "Team winner" and "" for "Winner". A label without a place has the division null.
 */
const parseRank = rankLabel => {
  const text = toSearchKey(rankLabel);
  const getDivision = pattern => text.replace(pattern, '').replace(REMARKS, '');

  for (const [pattern, place] of NAMED_PLACES) {
    if (pattern.test(text)) {
      return { place, division: getDivision(pattern) };
    }
  }
  const pattern = NUMBERED_PLACES.find(candidate => candidate.test(text));
  return pattern
    ? { place: parsePlaceNumber(pattern.exec(text)[1]), division: getDivision(pattern) }
    : { place: Infinity, division: null };
};

/**
 * Sorts `prizes` for results, whatever their presentation order: the places of each division from
 * the best, then the prizes without a place in the order in which they were entered.
 */
export const sortByRank = prizes => {
  const entries = sortBy(
    prizes.map(prize => ({ prize, ...parseRank(prize.rankLabel) })),
    ['place', entry => entry.division !== '', entry => entry.prize.entryOrder],
  );
  return Array.from(groupByText(entries, entry => entry.division).values())
    .flat()
    .map(entry => entry.prize);
};
