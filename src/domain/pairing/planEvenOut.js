import { groupBy, partition } from 'es-toolkit/array';
import { MIN_GROUP_SIZE } from '../rules/limits';
import { filterPairs, listPairs } from './pairs';
import { repairSmallGroups } from './repairSmallGroups';
import { createUnits, listPlayerIds, mapGroupIndexes } from './units';

/** Limits each of `units` that has a player of one of `teams` to the groups of that team. */
const restrictToTeamGroups = (units, teams, groupIndexById) => {
  const teamIndexById = mapGroupIndexes(teams);
  for (const unit of units) {
    const teamPlayerId = unit.playerIds.find(id => teamIndexById.has(id));
    unit.targetIndexes = teams[teamIndexById.get(teamPlayerId)]?.map(id => groupIndexById.get(id));
  }
};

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
 * @param {Array[]} [options.teams] Disjoint arrays of ids. A team that shares one group moves only
 *   as a whole; players of any other team move only between its groups.
 * @returns {{ playerId: string | number, fromGroupIndex: number, toGroupIndex: number }[]} At most
 *   one move for each player. Remove all of these players before adding any, because a group may
 *   both lose and gain players.
 */
export const planEvenOut = ({
  groups,
  requiredPairs = [],
  forbiddenPairs = [],
  lockedPlayerIds = [],
  teams = [],
}) => {
  if (groups.every(group => group.length === 0 || group.length >= MIN_GROUP_SIZE)) {
    return [];
  }
  const groupIndexById = mapGroupIndexes(groups);
  const isInOneGroup = ids =>
    ids.every(id => groupIndexById.get(id) === groupIndexById.get(ids[0]));
  const [wholeTeams, dividedTeams] = partition(
    teams.map(ids => ids.filter(id => groupIndexById.has(id))),
    isInOneGroup,
  );
  const units = createUnits(groups.flat(), {
    requiredPairs: [
      ...filterPairs(requiredPairs, groupIndexById).filter(isInOneGroup),
      ...wholeTeams.flatMap(listPairs),
    ],
    forbiddenPairs: filterPairs(forbiddenPairs, groupIndexById),
    lockedPlayerIds: lockedPlayerIds.filter(id => groupIndexById.has(id)),
  });
  restrictToTeamGroups(units, dividedTeams, groupIndexById);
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
