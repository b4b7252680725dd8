import { estimateSpread } from './cost';

/** These swaps are slow to evaluate, so one call examines only this many groups. */
const MAX_GROUP_COUNT = 8;

/** Returns every set of the group's players that consists of whole, unlocked units. */
const listMovableSubsets = ({ unitMembers, isLocked }, group) =>
  group.members
    .filter(player => !isLocked[player] && unitMembers[player][0] === player)
    .reduce(
      (subsets, player) =>
        subsets.concat(subsets.map(subset => subset.concat(unitMembers[player]))),
      [[]],
    );

/** Returns the cost after `players` and `others` exchange groups, or Infinity when that is tabu. */
const evaluateSwap = (arrangement, players, others, { score, iteration }) => {
  const { groupByPlayer, pairCosts, deviations } = arrangement;
  const group = groupByPlayer[players[0]];
  const otherGroup = groupByPlayer[others[0]];
  let cost = score.pairCost;
  let strokes = 0;
  for (let index = 0; index < players.length; index++) {
    const player = players[index];
    const other = others[index];
    if (otherGroup.tabuExpiries[player] > iteration || group.tabuExpiries[other] > iteration) {
      return Infinity;
    }
    strokes += deviations[other] - deviations[player];
    cost += otherGroup.pairCostTotals[player] - group.pairCostTotals[player];
    cost += group.pairCostTotals[other] - otherGroup.pairCostTotals[other];
    // Corrects the totals: `others` stay together, and none of them ends up with `players`.
    for (let slot = 0; slot < players.length; slot++) {
      cost += pairCosts[other][others[slot]] - 2 * pairCosts[other][players[slot]];
    }
  }
  return cost + estimateSpread(score.squareSum, group, otherGroup, strokes);
};

/**
 * Returns the best permitted swap of the unit of `player` with equally many players of another
 * group, such as a couple with two singles, or null when none costs less than `maxCost`.
 */
export const findUnitSwap = (arrangement, player, step, maxCost) => {
  const { groups } = arrangement;
  const players = arrangement.unitMembers[player];
  const group = arrangement.groupByPlayer[player];
  let bestSwap = null;

  for (let index = 0; index < Math.min(groups.length, MAX_GROUP_COUNT); index++) {
    const otherGroup = groups[(index + step.offset) % groups.length];
    if (otherGroup === group) {
      continue;
    }
    otherGroup.movableSubsets ??= listMovableSubsets(arrangement, otherGroup);
    for (const others of otherGroup.movableSubsets) {
      const cost =
        others.length === players.length
          ? evaluateSwap(arrangement, players, others, step)
          : Infinity;
      if (cost < (bestSwap?.cost ?? maxCost)) {
        bestSwap = { cost, players, others };
      }
    }
  }
  return bestSwap;
};
