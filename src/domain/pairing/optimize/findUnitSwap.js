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

/** Returns the change in the repeat cost of `group`: Infinity when a rule or the tabu bars it. */
const evaluateReplacement = (arrangement, group, leavers, joiners, iteration) => {
  const { meetingCounts, forbiddenPartners } = arrangement;
  let change = 0;
  for (let index = 0; index < joiners.length; index++) {
    const joiner = joiners[index];
    const leaver = leavers[index];
    let forbiddenCount = group.forbiddenTotals[joiner];
    change += group.meetingTotals[joiner] - group.meetingTotals[leaver];
    // The totals include the leavers. Only pairs with the members who stay matter.
    for (let slot = 0; slot < leavers.length; slot++) {
      change += meetingCounts[leaver][leavers[slot]] - meetingCounts[joiner][leavers[slot]];
      if (forbiddenCount > 0 && forbiddenPartners[joiner].has(leavers[slot])) {
        forbiddenCount -= 1;
      }
    }
    if (forbiddenCount > 0 || group.tabuExpiries[joiner] > iteration) {
      return Infinity;
    }
  }
  return change;
};

/**
 * Returns the best permitted swap of the unit of `player` with equally many players of another
 * group, such as a couple with two singles, or null when none costs less than `maxCost`.
 */
export const findUnitSwap = (arrangement, player, { score, iteration, offset }, maxCost) => {
  const { groups, deviations } = arrangement;
  const players = arrangement.unitMembers[player];
  const group = arrangement.groupByPlayer[player];
  let bestSwap = null;

  const evaluateSwap = (otherGroup, others) => {
    let strokes = 0;
    for (let index = 0; index < players.length; index++) {
      strokes += deviations[others[index]] - deviations[players[index]];
    }
    return (
      score.repeatCost +
      evaluateReplacement(arrangement, group, players, others, iteration) +
      evaluateReplacement(arrangement, otherGroup, others, players, iteration) +
      estimateSpread(score.squareSum, group, otherGroup, strokes)
    );
  };

  for (let index = 0; index < Math.min(groups.length, MAX_GROUP_COUNT); index++) {
    const otherGroup = groups[(index + offset) % groups.length];
    if (otherGroup === group) {
      continue;
    }
    otherGroup.movableSubsets ??= listMovableSubsets(arrangement, otherGroup);
    for (const others of otherGroup.movableSubsets) {
      const cost = others.length === players.length ? evaluateSwap(otherGroup, others) : Infinity;
      if (cost < (bestSwap?.cost ?? maxCost)) {
        bestSwap = { cost, players, others };
      }
    }
  }
  return bestSwap;
};
