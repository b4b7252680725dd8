import { drawIndex } from '../random';
import { CATEGORY_COST } from './cost';

const MAX_REPEAT_CANDIDATE_COUNT = 8;

const selectPlayersWithRepeats = ({ groupByPlayer }, movablePlayers, generator) => {
  const players = [];
  const movableCount = movablePlayers.length;
  const offset = drawIndex(generator, movableCount);
  for (
    let index = 0;
    index < movableCount && players.length < MAX_REPEAT_CANDIDATE_COUNT;
    index++
  ) {
    const player = movablePlayers[(index + offset) % movableCount];
    if (groupByPlayer[player].pairCostTotals[player] % CATEGORY_COST > 0) {
      players.push(player);
    }
  }
  return players;
};

/** Returns the players of the group with the highest mean or, at random, the lowest. */
const selectPlayersOfExtremeGroup = ({ groupByPlayer, isLocked }, movablePlayers, generator) => {
  const sign = drawIndex(generator, 2) === 0 ? 1 : -1;
  let extremeGroup = groupByPlayer[movablePlayers[0]];
  for (let index = 1; index < movablePlayers.length; index++) {
    const group = groupByPlayer[movablePlayers[index]];
    if (sign * group.deviation > sign * extremeGroup.deviation) {
      extremeGroup = group;
    }
  }
  return extremeGroup.members.filter(player => !isLocked[player]);
};

/**
 * Returns a few of the `movablePlayers` who contribute to the cost. Trying only their swaps keeps
 * an iteration linear in the number of players.
 */
export const selectCandidates = (arrangement, movablePlayers, score, generator) => {
  const players = selectPlayersWithRepeats(arrangement, movablePlayers, generator);
  if (score.squareSum > 0) {
    players.push(...selectPlayersOfExtremeGroup(arrangement, movablePlayers, generator));
  }
  // The first player of a unit represents it.
  return Array.from(new Set(players.map(player => arrangement.unitMembers[player][0])));
};
