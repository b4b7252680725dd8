import { groupBy } from 'es-toolkit/array';
import { MIN_GROUP_SIZE } from '../rules/limits';
import { filterPairs } from './pairs';
import { repairSmallGroups } from './repairSmallGroups';
import { createUnits, listPlayerIds, mapGroupIndexes } from './units';

/**
 * Returns the moves that fill or dissolve the groups of one or two players, or no moves when
 * neither improves any of them.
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
 *   one move for each player. Remove all of these players before adding any, because a group may
 *   both lose and gain players.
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

  return repairSmallGroups(groups.map((_, index) => unitsByGroupIndex[index] ?? []))
    .flatMap((groupUnits, toGroupIndex) =>
      listPlayerIds(groupUnits).map(playerId => ({
        playerId,
        fromGroupIndex: groupIndexById.get(playerId),
        toGroupIndex,
      })),
    )
    .filter(move => move.fromGroupIndex !== move.toGroupIndex);
};
