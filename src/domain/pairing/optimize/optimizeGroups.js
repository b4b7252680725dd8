import { drawIndex } from '../random';
import { createArrangement, swapPlayers } from './arrangement';
import { FORBIDDEN_COST, scoreArrangement } from './cost';
import { findPlayerSwap } from './findPlayerSwap';
import { findUnitSwap } from './findUnitSwap';
import { selectCandidates } from './selectCandidates';

const MAX_ITERATION_COUNT = 500;

/** No repeat, and a spread below the precision of a handicap: the search stops here. */
const TARGET_COST = 0.1;

// The tenure is the number of iterations for which a player may not return to a group.
const MIN_TABU_TENURE = 3;
const TABU_TENURE_RANGE = 6;

const findBestSwap = (arrangement, candidates, step) => {
  let bestSwap = null;
  for (let index = 0; index < candidates.length; index++) {
    const player = candidates[index];
    const findSwap = arrangement.canMoveAlone[player] ? findPlayerSwap : findUnitSwap;
    bestSwap = findSwap(arrangement, player, step, bestSwap?.cost ?? FORBIDDEN_COST) ?? bestSwap;
  }
  return bestSwap;
};

const hasGroups = ({ groupByPlayer }, groups) =>
  groups.every(members => {
    const group = groupByPlayer[members[0]];
    return group?.size === members.length && members.every(each => groupByPlayer[each] === group);
  });

const copyGroups = arrangement => arrangement.groups.map(group => group.members.slice());

/**
 * Improves `startingGroups` (arrays of units) by tabu search. Each iteration makes the best swap
 * that it finds, even one that raises the cost, and bars its reversal for a few iterations, so the
 * search escapes local minima. No swap changes a group's size or breaks a rule.
 *
 * @returns {number[][]} The best groups visited, as indexes into `playerTables`.
 */
export const optimizeGroups = ({
  startingGroups,
  playerTables,
  rejectedArrangements,
  generator,
}) => {
  const arrangement = createArrangement(startingGroups, playerTables);
  const rejectedGroups = rejectedArrangements.map(groups =>
    groups.map(group => group.map(id => playerTables.indexById.get(id))),
  );
  const movablePlayers = [...playerTables.indexById.values()].filter(
    player => !arrangement.isLocked[player],
  );

  let best = { cost: Infinity, groups: copyGroups(arrangement) };
  if (startingGroups.length < 2 || movablePlayers.length < 2) {
    return best.groups;
  }

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const score = scoreArrangement(arrangement);
    if (score.cost < best.cost && !rejectedGroups.some(groups => hasGroups(arrangement, groups))) {
      best = { cost: score.cost, groups: copyGroups(arrangement) };
    }
    if (best.cost <= TARGET_COST) {
      break;
    }
    // A cost of 0 here means that the arrangement is a rejected one, so any swap is a candidate.
    const candidates =
      score.cost === 0
        ? movablePlayers
        : selectCandidates(arrangement, movablePlayers, score, generator);
    // The scan of the groups begins at `offset`, which breaks ties at random.
    const offset = drawIndex(generator, startingGroups.length);
    const swap = findBestSwap(arrangement, candidates, { score, iteration, offset });
    const tabuExpiry = iteration + MIN_TABU_TENURE + drawIndex(generator, TABU_TENURE_RANGE);
    swap?.players.forEach((player, index) =>
      swapPlayers(arrangement, player, swap.others[index], tabuExpiry),
    );
  }
  return best.groups;
};
