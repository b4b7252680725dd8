// Arithmetic on group sizes alone. `sizeCounts[size]` is the number of groups of that size.
import { GROUP_CAPACITY, MIN_GROUP_SIZE } from '../../rules/limits';

/** A group exceeds its capacity between the two halves of an exchange. */
const MAX_TEMPORARY_SIZE = 2 * GROUP_CAPACITY;

export const countSizes = groups => {
  const sizeCounts = new Array(MAX_TEMPORARY_SIZE + 1).fill(0);
  groups.forEach(group => (sizeCounts[group.size] += 1));
  return sizeCounts;
};

/** The shortfall is the number of players that the groups of one and two lack to have three. */
export const calculateShortfall = sizeCounts => 2 * sizeCounts[1] + sizeCounts[2];

/** Returns a lower bound on the moves that remove the shortfall. It is exact without rules. */
const calculateMinMoveCount = sizeCounts => {
  const smallGroupPlayerCount = sizeCounts[1] + 2 * sizeCounts[2];
  let surplusPlayerCount = 0;
  let vacancyCount = 0;
  for (let size = MIN_GROUP_SIZE; size <= MAX_TEMPORARY_SIZE; size++) {
    surplusPlayerCount += sizeCounts[size] * (size - MIN_GROUP_SIZE);
    vacancyCount += sizeCounts[size] * (GROUP_CAPACITY - size);
  }
  // The small groups merge into groups of three. A group of two needs one move, and of one, two.
  const countFillMoves = groupCount => groupCount + Math.max(0, groupCount - sizeCounts[2]);
  const threeCount = Math.floor(smallGroupPlayerCount / MIN_GROUP_SIZE);
  const remainder = smallGroupPlayerCount % MIN_GROUP_SIZE;

  // The remaining players either join groups with room, or are joined from full groups.
  const dissolveMoveCount = countFillMoves(threeCount) + remainder;
  const fillMoveCount = countFillMoves(threeCount + 1);
  const canDissolve = remainder <= vacancyCount + threeCount;
  const canFill = MIN_GROUP_SIZE - remainder <= surplusPlayerCount;
  if (canDissolve === canFill) {
    return Math.min(dissolveMoveCount, fillMoveCount);
  }
  return canDissolve ? dissolveMoveCount : fillMoveCount;
};

/**
 * Lists the transfers for a group of `size`, lowest `minMoveCount` first. A transfer stands for every
 * move with the same effect on sizes: the group gains `change` players (one of `changes`; negative
 * for a loss) from any group of `partnerSize`.
 */
export const listTransfers = (sizeCounts, size, changes) => {
  const transfers = [];
  for (let partnerSize = 1; partnerSize <= MAX_TEMPORARY_SIZE; partnerSize++) {
    const partnerCount = sizeCounts[partnerSize] - (partnerSize === size ? 1 : 0);
    if (partnerCount === 0) {
      continue;
    }
    for (const change of changes) {
      const largerSize = Math.max(size + change, partnerSize - change);
      if (largerSize > Math.min(size + partnerSize, MAX_TEMPORARY_SIZE)) {
        continue;
      }
      const nextCounts = sizeCounts.slice();
      nextCounts[size] -= 1;
      nextCounts[partnerSize] -= 1;
      nextCounts[size + change] += 1;
      nextCounts[partnerSize - change] += 1;
      const laterMoveCount = Math.max(
        calculateMinMoveCount(nextCounts),
        largerSize - GROUP_CAPACITY,
      );
      const minMoveCount = Math.abs(change) + laterMoveCount;
      transfers.push({ partnerSize, change, largerSize, minMoveCount, sizeCounts: nextCounts });
    }
  }
  return transfers.sort(
    (first, second) =>
      first.minMoveCount - second.minMoveCount || first.largerSize - second.largerSize,
  );
};
