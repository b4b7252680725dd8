import { GROUP_CAPACITY } from '../rules/limits';
import { listTogetherPairs } from './locks';
import { filterPairs } from './pairs';
import { createUnits } from './units';

/**
 * Rules that cannot all hold. Removing any one of them resolves this conflict.
 *
 * @typedef {object} Conflict
 * @property {'tooManyTogether' | 'togetherAndApart' | 'lockedInDifferentGroups'} reason
 * @property {Array[]} requiredPairs
 * @property {Array[]} forbiddenPairs
 * @property {Array} lockedPlayerIds
 */

/** Returns `GROUP_CAPACITY` + 1 players of an oversized unit whom `pairs` connect. */
const selectConnectedPlayers = (unit, pairs) => {
  const playerIds = new Set([unit.playerIds[0]]);
  while (playerIds.size <= GROUP_CAPACITY) {
    const pair = pairs.find(([first, second]) => playerIds.has(first) !== playerIds.has(second));
    pair.forEach(id => playerIds.add(id));
  }
  return playerIds;
};

/** Returns why no group can hold `unit`, or null when one can. */
const findReason = (unit, { lockedPlayerIds, groupIndexById }) => {
  if (unit.size > GROUP_CAPACITY) {
    return 'tooManyTogether';
  }
  if (unit.forbiddenUnits.has(unit)) {
    return 'togetherAndApart';
  }
  if (!unit.isLocked) {
    return null;
  }
  const lockedIds = unit.playerIds.filter(id => lockedPlayerIds.includes(id));
  const groupIndexes = new Set(lockedIds.map(id => groupIndexById.get(id)));
  return groupIndexes.size > 1 ? 'lockedInDifferentGroups' : null;
};

const findReasonAmong = (playerIds, rules) =>
  createUnits([...playerIds], { ...rules, requiredPairs: listTogetherPairs(rules) })
    .map(unit => findReason(unit, rules))
    .find(Boolean);

/** Takes the rules among `playerIds`, then drops each one without which they still conflict. */
const minimizeConflict = (playerIds, allRules) => {
  let rules = {
    requiredPairs: filterPairs(allRules.requiredPairs, playerIds),
    forbiddenPairs: filterPairs(allRules.forbiddenPairs, playerIds),
    lockedPlayerIds: allRules.lockedPlayerIds.filter(id => playerIds.has(id)),
    groupIndexById: allRules.groupIndexById,
  };
  for (const kind of ['lockedPlayerIds', 'requiredPairs', 'forbiddenPairs']) {
    for (let index = rules[kind].length - 1; index >= 0; index--) {
      const fewerRules = { ...rules, [kind]: rules[kind].toSpliced(index, 1) };
      if (findReasonAmong(playerIds, fewerRules)) {
        rules = fewerRules;
      }
    }
  }
  const { requiredPairs, forbiddenPairs, lockedPlayerIds } = rules;
  const reason = findReasonAmong(playerIds, rules);
  return { reason, requiredPairs, forbiddenPairs, lockedPlayerIds };
};

/**
 * Returns one Conflict, or null when a valid arrangement exists. The number of groups is not
 * limited, so the rules are satisfiable exactly when each unit is valid as a group by itself.
 */
export const findConflict = (units, rules) => {
  const invalidUnit = units.find(unit => findReason(unit, rules));
  if (!invalidUnit) {
    return null;
  }
  const playerIds =
    invalidUnit.size > GROUP_CAPACITY
      ? selectConnectedPlayers(invalidUnit, listTogetherPairs(rules))
      : new Set(invalidUnit.playerIds);
  return minimizeConflict(playerIds, rules);
};
