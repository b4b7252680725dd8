// A depth-first branch-and-bound search for the moves that repair groups of one or two players.
//
// - The shortfall is the number of players that those groups lack. The search minimises it first,
//   and the number of moved players second.
// - A repair can take several moves of which only the last lowers the shortfall: emptying a group of
//   two raises it from 1 to 2, then lowers it to 0. Such a sequence is a chain. A group may be
//   invalid (see isInvalid) within a chain, but not at its end.
// - The search deepens iteratively: each pass allows chains one move longer than the previous pass.
//
// The group states are changed in place, and restored on backtracking.
import { GROUP_CAPACITY, MIN_GROUP_SIZE } from '../../rules/limits';
import { applyMove, isInvalid, listMoves, needsRepair } from './groupState';
import { calculateShortfall, countSizes, listTransfers } from './sizeCounts';

const MAX_CHAIN_LENGTH = 5;

/** A pass ends after this many moves that do not lower its lowest shortfall. */
const MAX_STEP_COUNT = 300;

/**
 * One node of the search tree. It is never modified.
 *
 * @typedef {object} SearchNode
 * @property {object[]} moves The moves from the root.
 * @property {number} movedPlayerCount
 * @property {number[]} sizeCounts Of the groups that are not skipped.
 * @property {object[]} invalidGroups
 * @property {number} skippedShortfall Of the skipped groups. No later move lowers it.
 * @property {number} chainLength The number of moves in the unfinished chain.
 * @property {number} shortfallBeforeChain
 */

/**
 * The mutable state of one pass.
 *
 * @typedef {object} Pass
 * @property {object[]} groups
 * @property {number[]} sizeChanges The amounts by which one move can change a group's size.
 * @property {number} maxChainLength
 * @property {{ moves, movedPlayerCount, shortfall }} best The best repair of all passes so far.
 * @property {number} lowestShortfall The lowest shortfall of this pass.
 * @property {number} stepCount The number of moves tried since `lowestShortfall` changed.
 */

const isBetterThan = (best, shortfall, movedPlayerCount) =>
  shortfall < best.shortfall ||
  (shortfall === best.shortfall && movedPlayerCount < best.movedPlayerCount);

/** The bound: whether moving `minMoveCount` or more further players can improve on the best repair. */
const canImprove = (pass, node, minMoveCount) =>
  pass.stepCount < MAX_STEP_COUNT &&
  isBetterThan(pass.best, node.skippedShortfall, node.movedPlayerCount + minMoveCount);

const recordRepair = (pass, { moves, movedPlayerCount }, shortfall) => {
  if (shortfall < pass.lowestShortfall) {
    pass.lowestShortfall = shortfall;
    pass.stepCount = 0;
  }
  if (isBetterThan(pass.best, shortfall, movedPlayerCount)) {
    pass.best = { moves, movedPlayerCount, shortfall };
  }
};

/** Makes `move`, searches from the result, and reverts it. `sizeCounts` are those after the move. */
const tryMove = (pass, node, move, sizeCounts) => {
  const revertMove = applyMove(move);
  const invalidGroups = node.invalidGroups.concat(move.target).filter(isInvalid);
  const shortfall = node.skippedShortfall + calculateShortfall(sizeCounts);
  const endsChain = invalidGroups.length === 0 && shortfall < node.shortfallBeforeChain;
  const childNode = {
    moves: node.moves.concat(move),
    movedPlayerCount: node.movedPlayerCount + move.unit.size,
    sizeCounts,
    invalidGroups,
    skippedShortfall: node.skippedShortfall,
    chainLength: endsChain ? 0 : node.chainLength + 1,
    shortfallBeforeChain: endsChain ? shortfall : node.shortfallBeforeChain,
  };

  pass.stepCount += 1;
  if (endsChain) {
    recordRepair(pass, childNode, shortfall);
  }
  expandNode(pass, childNode);
  revertMove();
};

/** Tries each move between `group` and another group that has the effect of `transfer` on sizes. */
const tryTransfer = (pass, node, group, transfer) => {
  const shortfall = node.skippedShortfall + calculateShortfall(transfer.sizeCounts);
  const mustEndChain = node.chainLength + 1 === pass.maxChainLength;
  const canEndChain =
    transfer.largerSize <= GROUP_CAPACITY && shortfall < node.shortfallBeforeChain;
  if (mustEndChain && !canEndChain) {
    return;
  }
  for (const partner of pass.groups) {
    if (partner.size !== transfer.partnerSize || partner === group || partner.isSkipped) {
      continue;
    }
    for (const move of listMoves(group, partner, transfer.change)) {
      if (!canImprove(pass, node, transfer.minMoveCount)) {
        return;
      }
      tryMove(pass, node, move, transfer.sizeCounts);
    }
  }
};

/** Leaves `group` small and repairs the others, because the rules may allow it no repair. */
const trySkip = (pass, node, group) => {
  group.isSkipped = true;
  expandNode(pass, {
    ...node,
    sizeCounts: node.sizeCounts.with(group.size, node.sizeCounts[group.size] - 1),
    skippedShortfall: node.skippedShortfall + MIN_GROUP_SIZE - group.size,
  });
  group.isSkipped = false;
};

/** Branches on every way to treat one group: an invalid one if there is any, otherwise a small one. */
const expandNode = (pass, node) => {
  if (node.chainLength === pass.maxChainLength || !canImprove(pass, node, 1)) {
    return;
  }
  const group = node.invalidGroups[0] ?? pass.groups.findLast(needsRepair);
  if (!group) {
    return;
  }
  for (const transfer of listTransfers(node.sizeCounts, group.size, pass.sizeChanges)) {
    tryTransfer(pass, node, group, transfer);
  }
  if (node.invalidGroups.length === 0) {
    trySkip(pass, node, group);
  }
};

/**
 * Returns the moves of the best repair found. `groups` come from createGroupState, and `unitSizes`
 * are the distinct sizes of the units that may move.
 */
export const searchMoves = (groups, unitSizes) => {
  const sizeChanges = unitSizes.flatMap(size => [size, -size]);
  const sizeCounts = countSizes(groups);
  const shortfall = calculateShortfall(sizeCounts);
  const rootNode = {
    moves: [],
    movedPlayerCount: 0,
    sizeCounts,
    invalidGroups: [],
    skippedShortfall: 0,
    chainLength: 0,
    shortfallBeforeChain: shortfall,
  };

  let best = { moves: [], movedPlayerCount: 0, shortfall };
  for (let maxChainLength = 1; maxChainLength <= MAX_CHAIN_LENGTH; maxChainLength++) {
    const pass = {
      groups,
      sizeChanges,
      maxChainLength,
      best,
      lowestShortfall: shortfall,
      stepCount: 0,
    };
    expandNode(pass, rootNode);
    best = pass.best;
  }
  return best.moves;
};
