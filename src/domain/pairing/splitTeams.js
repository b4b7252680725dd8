import { groupBy } from 'es-toolkit/array';
import { GROUP_CAPACITY } from '../rules/limits';
import { optimizeGroups } from './optimize/optimizeGroups';
import { listPairs } from './pairs';
import { narrowPlayerTables } from './playerTables';
import { findStartingGroups } from './start/findStartingGroups';
import { canShareGroup, listPlayerIds, mapGroupIndexes } from './units';

/**
 * Returns the parts of `teams` that each share a group, as arrays of player ids. A team is arranged
 * by itself like a small competition, so it has several parts only when it is too large for one
 * group or when the rules and locks of `units` divide it. A unit belongs to the first team that has
 * one of its players. `searchOptions` are those of optimizeGroups.
 */
export const splitTeams = (teams, units, searchOptions) => {
  const { playerTables, iterationCount, generator } = searchOptions;
  const teamIndexById = mapGroupIndexes(teams);
  const listTeamIndexes = unit =>
    unit.playerIds.filter(id => teamIndexById.has(id)).map(id => teamIndexById.get(id));
  const unitsByTeamIndex = groupBy(
    units.filter(unit => listTeamIndexes(unit).length > 0),
    unit => Math.min(...listTeamIndexes(unit)),
  );

  return Object.values(unitsByTeamIndex).flatMap(teamUnits => {
    const playerIds = listPlayerIds(teamUnits);
    if (
      playerIds.length <= GROUP_CAPACITY &&
      listPairs(teamUnits).every(pair => canShareGroup(...pair))
    ) {
      return [playerIds];
    }
    return optimizeGroups(findStartingGroups(teamUnits, generator), {
      ...searchOptions,
      playerTables: narrowPlayerTables(playerTables, playerIds),
      // The teams share the iterations of one search.
      iterationCount: (iterationCount * playerIds.length) / playerTables.playerIds.length,
    });
  });
};
