import { GROUP_CAPACITY } from '../../rules/limits';
import { canShareGroup } from '../units';
import { calculateMinSizeCost, SIZE_COSTS } from './sizeCosts';

/**
 * Builds one group at a time, each around the most constrained unassigned unit, and backtracks as
 * soon as the total size cost must exceed its minimum by more than `costTolerance`.
 *
 * @returns {?Array[]} Groups as arrays of units, or null when `maxStepCount` steps find none.
 */
export const backtrackGroups = (units, { costTolerance, maxStepCount }) => {
  const groups = [];
  let stepCount = 0;

  // Both count unassigned units only: by size, and by the unit that they are forbidden to join.
  const unitCounts = new Array(GROUP_CAPACITY + 1).fill(0);
  const forbiddenCounts = new Int32Array(units.length);
  const updateCounts = (changedUnits, change) =>
    changedUnits.forEach(unit => {
      unitCounts[unit.size] += change;
      unit.forbiddenUnits.forEach(other => (forbiddenCounts[other.index] += change));
      stepCount += 1 + unit.forbiddenUnits.size;
    });
  updateCounts(units, 1);
  const maxCost = calculateMinSizeCost(unitCounts) + costTolerance;

  const pickMoreConstrained = (unit, other) => {
    const difference =
      other.isLocked - unit.isLocked ||
      forbiddenCounts[other.index] - forbiddenCounts[unit.index] ||
      other.size - unit.size;
    return difference > 0 ? other : unit;
  };

  // Each of these three returns true when every unit has a group.
  const openGroup = (unassigned, cost) => {
    if (unassigned.length === 0) {
      return true;
    }
    const unit = unassigned.reduce(pickMoreConstrained);
    const others = unassigned.filter(other => other !== unit);
    return extendGroup([unit], unit.size, others, others, cost);
  };

  const extendGroup = (group, size, candidates, unassigned, cost) => {
    stepCount += 1 + candidates.length;
    const lastUnit = group[group.length - 1];
    const compatible = candidates.filter(
      unit => size + unit.size <= GROUP_CAPACITY && canShareGroup(lastUnit, unit),
    );
    for (let index = 0; index < compatible.length && stepCount < maxStepCount; index++) {
      const unit = compatible[index];
      const nextSize = size + unit.size;
      const nextCandidates = nextSize < GROUP_CAPACITY ? compatible.slice(index + 1) : [];
      if (extendGroup([...group, unit], nextSize, nextCandidates, unassigned, cost)) {
        return true;
      }
    }
    return stepCount < maxStepCount && closeGroup(group, unassigned, cost + SIZE_COSTS[size]);
  };

  const closeGroup = (group, unassigned, cost) => {
    groups.push(group);
    updateCounts(group, -1);
    if (cost + calculateMinSizeCost(unitCounts) <= maxCost) {
      const remaining = unassigned.filter(unit => !group.includes(unit));
      if (openGroup(remaining, cost)) {
        return true;
      }
    }
    updateCounts(group, 1);
    groups.pop();
    return false;
  };

  return openGroup(units, 0) ? groups : null;
};
