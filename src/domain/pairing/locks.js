import { groupBy } from 'es-toolkit/array';
import { listPairs } from './pairs';

/** Returns the required pairs of `rules`, plus the pairs of players locked in the same group. */
export const listTogetherPairs = ({ requiredPairs, lockedPlayerIds, groupIndexById }) => {
  const lockedIdsByGroup = groupBy(lockedPlayerIds, id => groupIndexById.get(id));
  return [...requiredPairs, ...Object.values(lockedIdsByGroup).flatMap(listPairs)];
};
