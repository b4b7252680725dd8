import { findConflict } from './findConflict';
import { listTogetherPairs } from './locks';
import { numberGroups } from './numberGroups';
import { optimizeGroups } from './optimize/optimizeGroups';
import { filterPairs, listPairs } from './pairs';
import { createPlayerTables } from './playerTables';
import { createRandomGenerator } from './random';
import { splitTeams } from './splitTeams';
import { findStartingGroups } from './start/findStartingGroups';
import { createUnits, mapGroupIndexes } from './units';

export const OBJECTIVES = ['minimizeRepeats', 'balanceHandicaps', 'combined'];
export const DEFAULT_OBJECTIVE = 'combined';

const ITERATION_COUNT = 500;

/** Teams and categories leave few useful swaps, and seldom let the search stop at its target. */
const CONSTRAINED_ITERATION_COUNT = 150;

/** The search always minimises repeats plus spread, so an objective omits the data it ignores. */
const createTablesForObjective = (objective, { players, pastGroups, categories }) =>
  createPlayerTables(
    objective === 'minimizeRepeats' ? players.map(({ id }) => ({ id })) : players,
    {
      pastGroups: objective === 'balanceHandicaps' ? [] : pastGroups,
      categories,
    },
  );

/**
 * Arranges `players` in groups of three or four. In order of priority it keeps the rules and locks,
 * which are never broken, then the teams, the sizes, the categories, and last the objective. It is
 * pure: equal arguments give an equal result. The steps are:
 *
 * 1. units.js merges the players who must share a group.
 * 2. findConflict.js names the rules that contradict each other, if any do.
 * 3. splitTeams.js divides each team into parts that fit a group, and these become units too.
 * 4. start/ chooses the group sizes and a valid arrangement, by bounded backtracking.
 * 5. optimize/ distributes the categories, then lowers the repeats and the handicap spread by tabu
 *    search over swaps.
 * 6. numberGroups.js matches the result to the existing groups.
 *
 * Ids are strings or numbers. In the history, rules and groups, an id not in `players` is ignored.
 *
 * @param {object} options
 * @param {{ id: string | number, handicap: ?number }[]} options.players Ids are unique.
 * @param {Array[]} [options.pastGroups] Groups of earlier competitions, as arrays of ids.
 * @param {Array[]} [options.requiredPairs] `[id, id]` pairs to keep together.
 * @param {Array[]} [options.forbiddenPairs] `[id, id]` pairs to keep apart.
 * @param {Array[]} [options.teams] Disjoint arrays of ids, each for one group or adjacent ones.
 * @param {Array[]} [options.categories] Arrays of ids, each to be spread evenly over the groups.
 * @param {string} [options.objective] One of `OBJECTIVES`.
 * @param {number} [options.seed] A 32-bit integer.
 * @param {Array[]} [options.existingGroups] The current groups, empty ones too.
 * @param {number[]} [options.existingNumbers] Their numbers; by default 1, 2, 3 and so on.
 * @param {Function} [options.mapPositions] Takes all group numbers and returns a Map from each to
 *   its position in the starting order. A team takes close positions. By default, the number.
 * @param {Array} [options.lockedPlayerIds] Players who stay in their group of `existingGroups`.
 * @param {Array[][]} [options.rejectedArrangements] Earlier `groups` results, avoided while the
 *   search finds any other. With few players, every seed would return the same arrangement.
 * @returns {{ groups: ?Array[], groupNumbers: ?number[], conflict: ?object }} `groups[i]` are the
 *   members of the existing or new group `groupNumbers[i]`. An existing group that is not listed has
 *   no players left. When the rules contradict each other, both are null and `conflict` is set (see
 *   findConflict).
 */
export const planGroups = ({
  players,
  pastGroups = [],
  requiredPairs = [],
  forbiddenPairs = [],
  teams = [],
  categories = [],
  objective = DEFAULT_OBJECTIVE,
  seed = 0,
  existingGroups = [],
  existingNumbers = existingGroups.map((_, index) => index + 1),
  mapPositions,
  lockedPlayerIds = [],
  rejectedArrangements = [],
}) => {
  if (!OBJECTIVES.includes(objective)) {
    throw new RangeError(`objective must be one of ${OBJECTIVES.join(', ')}; got ${objective}`);
  }
  const playerTables = createTablesForObjective(objective, { players, pastGroups, categories });
  const { playerIds, indexById } = playerTables;
  const groupIndexById = mapGroupIndexes(existingGroups);
  const rules = {
    requiredPairs: filterPairs(requiredPairs, indexById),
    forbiddenPairs: filterPairs(forbiddenPairs, indexById),
    lockedPlayerIds: lockedPlayerIds.filter(id => indexById.has(id) && groupIndexById.has(id)),
    groupIndexById,
  };
  const mergeUnits = teamParts =>
    createUnits(playerIds, {
      ...rules,
      requiredPairs: [...listTogetherPairs(rules), ...teamParts.flatMap(listPairs)],
    });

  const ruleUnits = mergeUnits([]);
  const conflict = findConflict(ruleUnits, rules);
  if (conflict) {
    return { groups: null, groupNumbers: null, conflict };
  }

  const generator = createRandomGenerator(seed);
  const isConstrained = teams.length > 0 || categories.length > 0;
  const iterationCount = isConstrained ? CONSTRAINED_ITERATION_COUNT : ITERATION_COUNT;
  const searchOptions = { playerTables, rejectedArrangements, iterationCount, generator };
  const units =
    teams.length > 0 ? mergeUnits(splitTeams(teams, ruleUnits, searchOptions)) : ruleUnits;
  const groups = optimizeGroups(findStartingGroups(units, generator), searchOptions).map(ids =>
    ids.sort((firstId, secondId) => indexById.get(firstId) - indexById.get(secondId)),
  );
  const lockedNumberById = new Map(
    rules.lockedPlayerIds.map(id => [id, existingNumbers[groupIndexById.get(id)]]),
  );
  return {
    ...numberGroups(groups, { teams, existingNumbers, lockedNumberById, mapPositions }),
    conflict: null,
  };
};
