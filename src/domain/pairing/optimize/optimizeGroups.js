import { GROUP_CAPACITY } from '../../rules/limits';
import { drawIndex } from '../random';
import { listPlayerIds } from '../units';
import { applySwap, createArrangement } from './arrangement';
import { FORBIDDEN_COST, omitCategoryCost, scoreArrangement } from './cost';
import { distributeCategories } from './distributeCategories';
import { findSwap } from './findSwap';
import { selectCandidates } from './selectCandidates';

/** No repeat, and a spread below the precision of a handicap: the search stops here. */
const TARGET_COST = 0.1;

// The tenure is the number of iterations for which a player may not return to a group.
const MIN_TABU_TENURE = 3;
const TABU_TENURE_RANGE = 6;

const findBestSwap = (arrangement, candidates, step) => {
  let bestSwap = null;
  for (let index = 0; index < candidates.length; index++) {
    const maxCost = bestSwap?.cost ?? FORBIDDEN_COST;
    bestSwap = findSwap(arrangement, candidates[index], step, maxCost) ?? bestSwap;
  }
  return bestSwap;
};

/** Converts `groups` of ids to indexes, and omits the players who are not in `indexById`. */
const toIndexGroups = (groups, indexById) =>
  groups
    .map(ids => ids.filter(id => indexById.has(id)).map(id => indexById.get(id)))
    .filter(members => members.length > 0);

const hasGroups = ({ groupByPlayer }, groups) =>
  groups.every(members => {
    const group = groupByPlayer[members[0]];
    return group.size === members.length && members.every(each => groupByPlayer[each] === group);
  });

const copyGroups = arrangement => arrangement.groups.map(group => group.members.slice());

/**
 * A tabu search. Each iteration makes the best swap that it finds, even one that raises the cost,
 * and bars its reversal for a few iterations, so the search escapes local minima. Returns the best
 * groups visited that are not among `rejectedGroups`.
 */
const searchGroups = (
  arrangement,
  { movablePlayers, rejectedGroups, iterationCount, generator },
) => {
  let best = { cost: Infinity, groups: copyGroups(arrangement) };
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const score = scoreArrangement(arrangement);
    if (score.cost < best.cost && !rejectedGroups.some(groups => hasGroups(arrangement, groups))) {
      best = { cost: score.cost, groups: copyGroups(arrangement) };
      if (omitCategoryCost(best.cost) <= TARGET_COST) {
        break;
      }
    }
    // A cost of 0 here means that the arrangement is a rejected one, so any swap is a candidate.
    const candidates =
      omitCategoryCost(score.cost) === 0
        ? movablePlayers
        : selectCandidates(arrangement, movablePlayers, score, generator);
    // A random offset breaks ties at random.
    const offset = drawIndex(generator, arrangement.groups.length);
    const swap = findBestSwap(arrangement, candidates, { score, iteration, offset });
    const tabuExpiry = iteration + MIN_TABU_TENURE + drawIndex(generator, TABU_TENURE_RANGE);
    if (swap) {
      applySwap(arrangement, swap, tabuExpiry);
    }
  }
  return best.groups;
};

/** Swapping a unit that fills its group would only exchange two whole groups. */
const isMovable = unit => !unit.isLocked && unit.size < GROUP_CAPACITY;

/**
 * Improves `startingGroups` (arrays of units): first the categories, then the repeats and the
 * spread. No swap changes a group's size or breaks a rule.
 *
 * @returns {Array[]} The groups, as arrays of player ids.
 */
export const optimizeGroups = (
  startingGroups,
  { playerTables, rejectedArrangements, generator, iterationCount },
) => {
  const { playerIds, indexById } = playerTables;
  const movableUnits = startingGroups.flat().filter(isMovable);
  if (startingGroups.length < 2 || movableUnits.length < 2) {
    return startingGroups.map(listPlayerIds);
  }
  const movablePlayers = listPlayerIds(movableUnits)
    .map(id => indexById.get(id))
    .sort((first, second) => first - second);
  const rejectedGroups = rejectedArrangements.map(groups => toIndexGroups(groups, indexById));
  const arrangement = createArrangement(startingGroups, playerTables);

  distributeCategories(arrangement, movablePlayers);
  const groups = searchGroups(arrangement, {
    movablePlayers,
    rejectedGroups,
    iterationCount,
    generator,
  });
  return groups.map(members => members.map(player => playerIds[player]));
};
