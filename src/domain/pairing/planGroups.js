import { findConflict } from './findConflict';
import { listTogetherPairs, matchExistingGroups } from './locks';
import { optimizeGroups } from './optimize/optimizeGroups';
import { filterPairs } from './pairs';
import { createPlayerTables } from './playerTables';
import { createRandomGenerator } from './random';
import { findStartingGroups } from './start/findStartingGroups';
import { createUnits, mapGroupIndexes } from './units';

export const OBJECTIVES = ['minimizeRepeats', 'balanceHandicaps', 'combined'];
export const DEFAULT_OBJECTIVE = 'combined';

/** The search always minimises repeats plus spread, so an objective omits the data it ignores. */
const createTablesForObjective = (objective, players, pastGroups) =>
  createPlayerTables(
    objective === 'minimizeRepeats' ? players.map(({ id }) => ({ id })) : players,
    objective === 'balanceHandicaps' ? [] : pastGroups,
  );

/**
 * Arranges `players` in groups of three or four; sizes yield to the rules, which are never broken.
 * It is pure: equal arguments give an equal result. The steps are:
 *
 * 1. units.js merges the players who must share a group.
 * 2. findConflict.js names the rules that contradict each other, if any do.
 * 3. start/ chooses the group sizes and a valid arrangement, by bounded backtracking.
 * 4. optimize/ lowers the repeats and the handicap spread, by tabu search over swaps.
 * 5. locks.js matches the result to the existing groups.
 *
 * Ids are strings or numbers. An id that is not in `players` is ignored wherever it appears.
 *
 * @param {object} options
 * @param {{ id: string | number, handicap: ?number }[]} options.players Ids are unique.
 * @param {Array[]} [options.pastGroups] Groups of earlier competitions, as arrays of ids.
 * @param {Array[]} [options.requiredPairs] `[id, id]` pairs to keep together.
 * @param {Array[]} [options.forbiddenPairs] `[id, id]` pairs to keep apart.
 * @param {string} [options.objective] One of `OBJECTIVES`.
 * @param {number} [options.seed] A 32-bit integer.
 * @param {Array[]} [options.existingGroups] The current groups in start order, empty ones too.
 * @param {Array} [options.lockedPlayerIds] Players who stay in their group of `existingGroups`.
 * @param {Array[][]} [options.rejectedArrangements] Earlier `groups` results, avoided while the
 *   search finds any other. With few players, every seed would return the same arrangement.
 * @returns {{ groups: ?Array[], existingGroupIndexes: ?Array, conflict: ?object }} `groups[i]`
 *   replaces the members of `existingGroups[existingGroupIndexes[i]]`, or is a new group when that
 *   index is null. New groups come last. An existing group that is not listed has no players left.
 *   When the rules contradict each other, both are null and `conflict` is set (see findConflict).
 */
export const planGroups = ({
  players,
  pastGroups = [],
  requiredPairs = [],
  forbiddenPairs = [],
  objective = DEFAULT_OBJECTIVE,
  seed = 0,
  existingGroups = [],
  lockedPlayerIds = [],
  rejectedArrangements = [],
}) => {
  if (!OBJECTIVES.includes(objective)) {
    throw new RangeError(`objective must be one of ${OBJECTIVES.join(', ')}; got ${objective}`);
  }
  const playerTables = createTablesForObjective(objective, players, pastGroups);
  const { indexById } = playerTables;
  const playerIds = players.map(player => player.id);
  const groupIndexById = mapGroupIndexes(existingGroups);
  const rules = {
    requiredPairs: filterPairs(requiredPairs, indexById),
    forbiddenPairs: filterPairs(forbiddenPairs, indexById),
    lockedPlayerIds: lockedPlayerIds.filter(id => indexById.has(id) && groupIndexById.has(id)),
    groupIndexById,
  };

  const units = createUnits(playerIds, { ...rules, requiredPairs: listTogetherPairs(rules) });
  const conflict = findConflict(units, rules);
  if (conflict) {
    return { groups: null, existingGroupIndexes: null, conflict };
  }

  const generator = createRandomGenerator(seed);
  const startingGroups = findStartingGroups(units, generator);
  const groups = optimizeGroups({
    startingGroups,
    playerTables,
    rejectedArrangements,
    generator,
  }).map(members => members.sort((first, second) => first - second).map(index => playerIds[index]));
  return { ...matchExistingGroups(groups, existingGroups.length, rules), conflict: null };
};
