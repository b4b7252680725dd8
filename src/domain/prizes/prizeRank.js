// The app has no scores, so the rank of a prize is the finishing place that its label states.
import { partition, sortBy } from 'es-toolkit/array';
import { toSearchKey } from '../../utils/text';

const LAST_RANK = Number.MAX_SAFE_INTEGER;

// Patterns match the result of toSearchKey, which has lower case, katakana and no spaces.

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
const ORDINAL = `${ORDINAL_WORDS.join('|')}|\\d+(?:st|nd|rd|th)`;
const HAN_DIGITS = '一二三四五六七八九';
const NUMERAL = `\\d+|[${HAN_DIGITS}]?十[${HAN_DIGITS}]?|[${HAN_DIGITS}]`;

/**
 * The first match counts, so a pattern comes before any that matches a part of it. One without a
 * `rank` captures the number. None matches a hole ("Longest drive, 7th") or a head count ("3名").
 */
const RANK_PATTERNS = [
  {
    pattern: /woodenspoon|lastplace|boobymaker|ブービーメーカー|bm賞|末位奖|倒数第一名/,
    rank: LAST_RANK,
  },
  { pattern: /booby|ブービー|bb[賞奖]|倒数第二名/, rank: LAST_RANK - 1 },
  { pattern: new RegExp(`(${ORDINAL})(?:place|prize)`) },
  { pattern: new RegExp(`^(${ORDINAL})(?=$|\\(|net|gross|overall)`) },
  { pattern: new RegExp(`第?(${NUMERAL})[位等]`) },
  { pattern: new RegExp(`第(${NUMERAL})名`) },
  { pattern: /runners?-?up|準優勝|亚军/, rank: 2 },
  { pattern: /winners?|champion(?!ship)|優勝|冠军/, rank: 1 },
  { pattern: /季军/, rank: 3 },
];

/** Remarks, punctuation, and the words that name no division or the main one. */
const NON_DIVISION_TEXT = /\(.*?\)|[,:・-]|prize|overall|individual|総合|個人|ノ部|賞|个人|奖/g;

const parseHanDigit = digit => (digit === '' ? 0 : HAN_DIGITS.indexOf(digit) + 1);

/** Reads "5", "5th", "fifth", "五" and "二十五". */
const parseRankNumber = text => {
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
 * Returns the `rank` in `rankLabel` and its `qualifier`, which is the rest of the label: "team" for
 * "Team winner" and "" for "Winner". Both are undefined for a label without a rank.
 */
const parseRankLabel = rankLabel => {
  const text = toSearchKey(rankLabel);
  const matches = RANK_PATTERNS.filter(({ pattern }) => pattern.test(text));
  if (matches.length === 0) {
    return {};
  }
  return {
    rank: matches[0].rank ?? parseRankNumber(matches[0].pattern.exec(text)[1]),
    qualifier: matches
      .reduce((rest, { pattern }) => rest.replace(pattern, ''), text)
      .replace(NON_DIVISION_TEXT, ''),
  };
};

/**
 * Sorts `prizes` for results, whatever their presentation order: the ranks of each division from
 * the best, then the prizes without a rank in the order in which they were entered. A qualifier
 * names a division only if it has rank 1, so "飛び賞 5位" is in the main division.
 */
export const sortByRank = prizes => {
  const [rankedEntries, otherEntries] = partition(
    sortBy(prizes, ['entryOrder']).map(prize => ({ prize, ...parseRankLabel(prize.rankLabel) })),
    entry => entry.rank !== undefined,
  );
  // The first division is the main one: that of a plain "Winner", or else the first one entered.
  const divisions = sortBy(
    rankedEntries.filter(entry => entry.rank === 1),
    [entry => entry.qualifier !== ''],
  ).map(entry => entry.qualifier);
  const getDivisionIndex = entry => Math.max(0, divisions.indexOf(entry.qualifier));

  return [...sortBy(rankedEntries, [getDivisionIndex, 'rank']), ...otherEntries].map(
    entry => entry.prize,
  );
};
