import { groupBy } from 'es-toolkit/array';
import { MIN_GROUP_SIZE } from '../rules/limits';
import { createGroupState } from './evenOut/groupState';
import { searchMoves } from './evenOut/searchMoves';
import { filterPairs } from './pairs';
import { createUnits, mapGroupIndexes } from './units';

/**
 * Returns the fewest moves that repair the groups of one or two players as far as the rules allow,
 * or no moves when nothing can be improved. The search has a step limit, so under many rules it
 * returns the best repair that it found.
 *
 * No move displaces a locked player, separates a required pair or joins a forbidden pair. A rule
 * that `groups` already breaks is not repaired, and an empty group stays empty.
 *
 * @param {object} options
 * @param {Array[]} options.groups The current groups, as arrays of player ids.
 * @param {Array[]} [options.requiredPairs] `[id, id]` pairs to keep together.
 * @param {Array[]} [options.forbiddenPairs] `[id, id]` pairs to keep apart.
 * @param {Array} [options.lockedPlayerIds]
 * @returns {{ playerId: string | number, fromGroupIndex: number, toGroupIndex: number }[]} At most
 *   one move for each player. Remove all of these players before adding any, because two groups
 *   may exchange players.
 */
export const planEvenOut = ({
  groups,
  requiredPairs = [],
  forbiddenPairs = [],
  lockedPlayerIds = [],
}) => {
  if (groups.every(group => group.length === 0 || group.length >= MIN_GROUP_SIZE)) {
    return [];
  }
  const groupIndexById = mapGroupIndexes(groups);
  const units = createUnits(groups.flat(), {
    requiredPairs: filterPairs(requiredPairs, groupIndexById).filter(
      ([firstId, secondId]) => groupIndexById.get(firstId) === groupIndexById.get(secondId),
    ),
    forbiddenPairs: filterPairs(forbiddenPairs, groupIndexById),
    lockedPlayerIds: lockedPlayerIds.filter(id => groupIndexById.has(id)),
  });
  const unitsByGroupIndex = groupBy(units, unit => groupIndexById.get(unit.playerIds[0]));
  const groupStates = Object.entries(unitsByGroupIndex).map(([index, members]) =>
    createGroupState(Number(index), members),
  );
  const movableSizes = new Set(units.filter(unit => !unit.isLocked).map(unit => unit.size));

  return searchMoves(groupStates, [...movableSizes]).flatMap(({ unit, source, target }) =>
    unit.playerIds.map(playerId => ({
      playerId,
      fromGroupIndex: source.index,
      toGroupIndex: target.index,
    })),
  );
};
