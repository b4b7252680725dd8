import { findPlayerSwap } from './findPlayerSwap';
import { findUnitSwap } from './findUnitSwap';

/**
 * Returns the best permitted swap of the unit of `player`, as `{ cost, players, others }`, or null
 * when none costs less than `maxCost`. `step` has the current `score`, the `iteration`, and the
 * `offset` at which the scan of the groups begins.
 */
export const findSwap = (arrangement, player, step, maxCost) =>
  arrangement.canMoveAlone[player]
    ? findPlayerSwap(arrangement, player, step, maxCost)
    : findUnitSwap(arrangement, player, step, maxCost);
