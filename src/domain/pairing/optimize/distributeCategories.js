import { applySwap } from './arrangement';
import { CATEGORY_COST } from './cost';
import { findSwap } from './findSwap';

/** From this score, the cost of a swap is the change that it makes. */
const ZERO_SCORE = { pairCost: 0, squareSum: 0 };

/** Only a change that separates two players of one category saves this much. */
const MIN_SAVING = CATEGORY_COST / 2;

/** Returns a swap that moves `player` and lowers the category cost, or null when there is none. */
const findSeparatingSwap = (arrangement, player) => {
  const { groups, groupByPlayer } = arrangement;
  const maxTotal = groupByPlayer[player].pairCostTotals[player] - MIN_SAVING;
  let swap = null;
  for (let offset = 0; maxTotal > 0 && swap === null && offset < groups.length; offset++) {
    if (groups[offset].pairCostTotals[player] < maxTotal) {
      swap = findSwap(
        arrangement,
        player,
        { score: ZERO_SCORE, iteration: 0, offset },
        -MIN_SAVING,
      );
    }
  }
  return swap;
};

/**
 * Swaps `movablePlayers` until no swap lowers the category cost.
 *
 * Without rules, and with at most one category for each player, the result is optimal. If a group
 * has two more of a category than another group, then the other has more of a second category or of
 * none, because their sizes differ by at most one. Swapping one of each lowers the cost.
 */
export const distributeCategories = (arrangement, movablePlayers) => {
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const player of movablePlayers) {
      const swap = findSeparatingSwap(arrangement, player);
      if (swap) {
        applySwap(arrangement, swap, 0);
        hasChanged = true;
      }
    }
  }
};
