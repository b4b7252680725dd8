import { sumBy } from 'es-toolkit/math';
import { findComponents } from './pairs';

/**
 * A unit is a set of players who must share a group; most units are one player. The solvers move
 * whole units, so they cannot separate a required pair.
 *
 * @typedef {object} Unit
 * @property {number} index Its index in the list of units.
 * @property {Array} playerIds
 * @property {number} size The number of players.
 * @property {boolean} isLocked Whether it has a locked player.
 * @property {Set<Unit>} forbiddenUnits The units with which it has a forbidden pair.
 * @property {number[]} [targetIndexes] The only groups to which repairSmallGroups may move it.
 */

/** Returns the units. The pairs and locks must name only players in `playerIds`. */
export const createUnits = (playerIds, { requiredPairs, forbiddenPairs, lockedPlayerIds }) => {
  const unitByPlayerId = new Map();
  const units = findComponents(playerIds, requiredPairs).map((component, index) => ({
    index,
    playerIds: component,
    size: component.length,
    isLocked: false,
    forbiddenUnits: new Set(),
  }));
  units.forEach(unit => unit.playerIds.forEach(id => unitByPlayerId.set(id, unit)));

  for (const id of lockedPlayerIds) {
    unitByPlayerId.get(id).isLocked = true;
  }
  for (const pair of forbiddenPairs) {
    const firstUnit = unitByPlayerId.get(pair[0]);
    const secondUnit = unitByPlayerId.get(pair[1]);
    firstUnit.forbiddenUnits.add(secondUnit);
    secondUnit.forbiddenUnits.add(firstUnit);
  }
  return units;
};

/** Players locked in one group form one unit, so two locked units belong to different groups. */
export const canShareGroup = (unit, otherUnit) =>
  !(unit.isLocked && otherUnit.isLocked) && !unit.forbiddenUnits.has(otherUnit);

export const listPlayerIds = units => units.flatMap(unit => unit.playerIds);

export const countPlayers = units => sumBy(units, unit => unit.size);

/** Returns a Map from each player id in `groups` to the index of that player's group. */
export const mapGroupIndexes = groups => {
  const groupIndexById = new Map();
  groups.forEach((group, index) => group.forEach(id => groupIndexById.set(id, index)));
  return groupIndexById;
};
