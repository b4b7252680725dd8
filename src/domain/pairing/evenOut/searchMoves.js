import { GROUP_CAPACITY, MIN_GROUP_SIZE } from '../../limits';
import { applyMove, isInvalid, listMoves, needsRepair } from './groupState';
import { calculateShortfall, countSizes, listTransfers } from './sizeCounts';

/**
 * A chain is a run of moves of which only the last lowers the shortfall; dissolving a two is a
 * chain of two. One pass runs for each of these lengths, so plain repairs are found first.
 */
const MAX_CHAIN_LENGTHS = [1, 2, 3, 4, 5];

/** A pass ends when it has tried this many moves since it last lowered its own best shortfall. */
const MAX_STEP_COUNT = 300;

/**
 * Finds the unit moves with the lowest shortfall, and among those the fewest moved players, by
 * branch and bound. Each node takes one invalid or small group, and branches on every move into or
 * out of it and on leaving it small.
 */
export const searchMoves = (groups, unitSizes) => {
  const changes = unitSizes.flatMap(size => [size, -size]);
  const root = {
    moves: [],
    moveCount: 0,
    sizeCounts: countSizes(groups),
    invalidGroups: [],
    skippedShortfall: 0,
    chainLength: 0,
    shortfallBeforeChain: calculateShortfall(countSizes(groups)),
  };
  let best = { moves: [], moveCount: 0, shortfall: root.shortfallBeforeChain };
  let pass;

  const isBetter = (shortfall, moveCount) =>
    shortfall < best.shortfall || (shortfall === best.shortfall && moveCount < best.moveCount);

  const canImprove = (node, { minMoveCount }) =>
    pass.stepCount < MAX_STEP_COUNT &&
    isBetter(node.skippedShortfall, node.moveCount + minMoveCount);

  const tryMove = (node, move, sizeCounts) => {
    const revertMove = applyMove(move);
    const moves = node.moves.concat(move);
    const moveCount = node.moveCount + move.unit.size;
    const invalidGroups = node.invalidGroups.concat(move.target).filter(isInvalid);
    const shortfall = node.skippedShortfall + calculateShortfall(sizeCounts);
    const endsChain = invalidGroups.length === 0 && shortfall < node.shortfallBeforeChain;

    pass.stepCount += 1;
    if (endsChain && shortfall < pass.shortfall) {
      pass = { ...pass, shortfall, stepCount: 0 };
    }
    if (endsChain && isBetter(shortfall, moveCount)) {
      best = { moves, moveCount, shortfall };
    }
    expandNode({
      moves,
      moveCount,
      sizeCounts,
      invalidGroups,
      skippedShortfall: node.skippedShortfall,
      chainLength: endsChain ? 0 : node.chainLength + 1,
      shortfallBeforeChain: endsChain ? shortfall : node.shortfallBeforeChain,
    });
    revertMove();
  };

  const tryTransfer = (node, group, transfer) => {
    const shortfall = node.skippedShortfall + calculateShortfall(transfer.sizeCounts);
    const canEndChain =
      transfer.largerSize <= GROUP_CAPACITY && shortfall < node.shortfallBeforeChain;
    if (!canEndChain && node.chainLength + 1 === pass.maxChainLength) {
      return;
    }
    for (let index = 0; index < groups.length; index++) {
      const partner = groups[index];
      if (partner.size === transfer.partnerSize && partner !== group && !partner.isSkipped) {
        for (const move of listMoves(group, partner, transfer.change)) {
          if (!canImprove(node, transfer)) {
            return;
          }
          tryMove(node, move, transfer.sizeCounts);
        }
      }
    }
  };

  const trySkip = (node, group) => {
    group.isSkipped = true;
    expandNode({
      ...node,
      sizeCounts: node.sizeCounts.with(group.size, node.sizeCounts[group.size] - 1),
      skippedShortfall: node.skippedShortfall + MIN_GROUP_SIZE - group.size,
    });
    group.isSkipped = false;
  };

  const expandNode = node => {
    if (node.chainLength === pass.maxChainLength || pass.stepCount >= MAX_STEP_COUNT) {
      return;
    }
    const group = node.invalidGroups[0] ?? groups.findLast(needsRepair);
    if (!group || !isBetter(node.skippedShortfall, node.moveCount + 1)) {
      return;
    }
    for (const transfer of listTransfers(node.sizeCounts, group.size, changes)) {
      tryTransfer(node, group, transfer);
    }
    if (node.invalidGroups.length === 0) {
      trySkip(node, group);
    }
  };

  for (const maxChainLength of MAX_CHAIN_LENGTHS) {
    pass = { maxChainLength, shortfall: root.shortfallBeforeChain, stepCount: 0 };
    expandNode(root);
  }
  return best.moves;
};
