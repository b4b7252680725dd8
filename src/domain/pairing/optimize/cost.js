/** The cost of a forbidden pair. No valid arrangement costs this much, and no swap may. */
export const FORBIDDEN_COST = 200000000;

/** The cost of two players of one category in one group. It outweighs all repeats and spread. */
export const CATEGORY_COST = 10000;

/** Returns the part of `cost` that is due to repeats and spread. */
export const omitCategoryCost = cost => cost % CATEGORY_COST;

/** The typical ratio of the spread to the root of the summed squared group deviations. */
const SPREAD_PER_NORM = 1.2;

/** Prefers the more even of two arrangements with equal spread, as when locks fix the extremes. */
const TIE_BREAK_WEIGHT = 0.01;

/**
 * Returns the `cost` that the search minimises, and its parts. Each past meeting of two players in
 * one group costs as much as one stroke of spread (the highest group mean minus the lowest).
 */
export const scoreArrangement = ({ groups }) => {
  let pairCost = 0;
  let squareSum = 0;
  let highest = 0;
  let lowest = 0;
  for (let index = 0; index < groups.length; index++) {
    const { members, size, pairCostTotals, deviation } = groups[index];
    for (let slot = 0; slot < size; slot++) {
      pairCost += pairCostTotals[members[slot]];
    }
    squareSum += deviation * deviation;
    highest = deviation > highest ? deviation : highest;
    lowest = deviation < lowest ? deviation : lowest;
  }
  // Both players of a pair counted it.
  pairCost /= 2;
  const cost = pairCost + (highest - lowest) + TIE_BREAK_WEIGHT * Math.sqrt(squareSum);
  return { cost, pairCost, squareSum };
};

/**
 * Estimates the spread after `strokes` of handicap pass from `otherGroup` to `group`. The true
 * spread depends on two groups only, so it would rank most swaps as equal.
 */
export const estimateSpread = (squareSum, group, otherGroup, strokes) => {
  const meanIncrease = strokes / group.size;
  const meanDecrease = strokes / otherGroup.size;
  const nextSquareSum =
    squareSum +
    meanIncrease * (meanIncrease + 2 * group.deviation) +
    meanDecrease * (meanDecrease - 2 * otherGroup.deviation);
  return nextSquareSum > 0 ? SPREAD_PER_NORM * Math.sqrt(nextSquareSum) : 0;
};
