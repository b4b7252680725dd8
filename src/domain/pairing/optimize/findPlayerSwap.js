import { estimateSpread } from './cost';

/** One call examines only this many groups, so it costs no more with more players. */
const MAX_GROUP_COUNT = 16;

/**
 * Returns the best permitted swap of `player` with one other player, or null when none costs less
 * than `maxCost`. It is `findUnitSwap` for a unit of one, as an indexed loop: the solver spends
 * most of its time here, and Hermes has no JIT compiler.
 */
export const findPlayerSwap = (arrangement, player, { score, iteration, offset }, maxCost) => {
  const { groups, deviations, canMoveAlone } = arrangement;
  const { pairCost, squareSum } = score;
  const group = arrangement.groupByPlayer[player];
  const { pairCostTotals: totals, tabuExpiries } = group;
  const pairCosts = arrangement.pairCosts[player];
  const costWithoutPlayer = pairCost - totals[player];
  const groupCount = groups.length;
  const examinedGroupCount = Math.min(groupCount, MAX_GROUP_COUNT);
  let bestCost = maxCost;
  let bestOther = null;

  for (let index = 0; index < examinedGroupCount; index++) {
    const otherGroup = groups[(index + offset) % groupCount];
    if (otherGroup === group || otherGroup.tabuExpiries[player] > iteration) {
      continue;
    }
    const { members, size, pairCostTotals: otherTotals } = otherGroup;
    const costAfterMove = costWithoutPlayer + otherTotals[player];

    for (let slot = 0; slot < size; slot++) {
      const other = members[slot];
      // Both totals include the pair cost of the two swapped players, who do not end up together.
      let cost = costAfterMove + totals[other] - otherTotals[other] - 2 * pairCosts[other];
      if (cost >= bestCost || !canMoveAlone[other] || tabuExpiries[other] > iteration) {
        continue;
      }
      cost += estimateSpread(squareSum, group, otherGroup, deviations[other] - deviations[player]);
      if (cost < bestCost) {
        bestCost = cost;
        bestOther = other;
      }
    }
  }
  return bestOther === null ? null : { cost: bestCost, players: [player], others: [bestOther] };
};
