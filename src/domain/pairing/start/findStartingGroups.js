import { shuffleItems } from '../random';
import { repairSmallGroups } from '../repairSmallGroups';
import { backtrackGroups } from './backtrackGroups';
import { SIZE_COSTS } from './sizeCosts';

const MAX_STEP_COUNT = 300000;

const IDEAL_SIZES = { costTolerance: 0, maxStepCount: MAX_STEP_COUNT };
const EXTRA_THREES = { costTolerance: SIZE_COSTS[2] / 2, maxStepCount: MAX_STEP_COUNT };
const ONE_EXTRA_TWO = { costTolerance: SIZE_COSTS[2] * 1.5, maxStepCount: MAX_STEP_COUNT };
// This accepts every group, so it never backtracks and always succeeds.
const ANY_SIZES = { costTolerance: Infinity, maxStepCount: Infinity };

/** Returns groups (arrays of units) that break no rule. `units` must be free of conflicts. */
export const findStartingGroups = (units, generator) => {
  const findGroups = limits => backtrackGroups(shuffleItems(generator, units), limits);
  const groups =
    findGroups(IDEAL_SIZES) ??
    findGroups(EXTRA_THREES) ??
    findGroups(ONE_EXTRA_TWO) ??
    findGroups(ANY_SIZES);
  return repairSmallGroups(groups).filter(group => group.length > 0);
};
