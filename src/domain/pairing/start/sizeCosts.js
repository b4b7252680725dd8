import { GROUP_CAPACITY, MAX_RECORD_COUNT } from '../../rules/limits';

/**
 * The cost of a group, indexed by its size. Any number of groups of three costs less than one
 * group of two, and two groups of two cost less than one group of one.
 */
export const SIZE_COSTS = [0, 3 * MAX_RECORD_COUNT, MAX_RECORD_COUNT, 1, 0];

/**
 * Returns the lowest total size cost of grouping `unitCounts[size]` units of each size, when
 * forbidden pairs and locks are ignored.
 */
export const calculateMinSizeCost = unitCounts => {
  const playerCount = unitCounts[1] + 2 * unitCounts[2] + 3 * unitCounts[3];
  const unfilledThreeCount = unitCounts[3] - unitCounts[1];
  const hasOddTwo = unitCounts[2] % 2 === 1;

  if (unfilledThreeCount >= 0) {
    // Each single joins a unit of three, unless an odd unit of two needs one: 4 + 2 becomes 3 + 3.
    const oddTwoCost = unitCounts[1] > 0 ? 2 * SIZE_COSTS[3] : SIZE_COSTS[2];
    return unfilledThreeCount * SIZE_COSTS[3] + (hasOddTwo ? oddTwoCost : 0);
  }
  if (playerCount <= GROUP_CAPACITY) {
    return SIZE_COSTS[playerCount];
  }
  // Each vacant slot makes one group of three, and such a group needs a unit of odd size.
  const vacancyCount = Math.ceil(playerCount / GROUP_CAPACITY) * GROUP_CAPACITY - playerCount;
  const maxThreeCount = Math.min(unitCounts[1] + unitCounts[3], Math.floor(playerCount / 3));
  return vacancyCount <= maxThreeCount
    ? vacancyCount * SIZE_COSTS[3]
    : SIZE_COSTS[2] + (vacancyCount - 2) * SIZE_COSTS[3];
};
