import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { listPairs } from './pairs';

/** Returns the required pairs of `rules`, plus the pairs of players locked in the same group. */
export const listTogetherPairs = ({ requiredPairs, lockedPlayerIds, groupIndexById }) => {
  const lockedIdsByGroup = groupBy(lockedPlayerIds, id => groupIndexById.get(id));
  return [...requiredPairs, ...Object.values(lockedIdsByGroup).flatMap(listPairs)];
};

/**
 * Decides which existing group each of `groups` becomes. A group with a locked player is that
 * player's group. The others take the earliest remaining indexes, smaller groups first because
 * they play faster. An index past the existing groups is returned as null.
 */
export const matchExistingGroups = (groups, existingGroupCount, rules) => {
  const lockedIds = new Set(rules.lockedPlayerIds);
  const findLockedIndex = group => rules.groupIndexById.get(group.find(id => lockedIds.has(id)));
  const lockedIndexes = new Set(groups.map(findLockedIndex));
  const freeIndexes = range(groups.length).filter(index => !lockedIndexes.has(index));

  const matches = [...groups]
    .sort((first, second) => first.length - second.length)
    .map(group => ({ group, index: findLockedIndex(group) ?? freeIndexes.shift() }))
    .sort((first, second) => first.index - second.index);
  return {
    groups: matches.map(({ group }) => group),
    existingGroupIndexes: matches.map(({ index }) => (index < existingGroupCount ? index : null)),
  };
};
