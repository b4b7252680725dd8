import { sumBy } from 'es-toolkit/math';
import { mapGroupIndexes } from '../../../src/domain/pairing/units';

export const countMissingPlayers = groups =>
  sumBy(groups, group => (group.length === 0 ? 0 : Math.max(0, 3 - group.length)));

/** Tries every valid assignment: fewest missing players, then fewest moves. Pairs are ascending. */
export const findBestRepair = ({ groups, requiredPairs, forbiddenPairs, lockedPlayerIds }) => {
  const playerIds = groups.flat();
  const groupIndexById = mapGroupIndexes(groups);
  const assignment = groups.map(() => []);
  let best = { missingCount: Infinity, moveCount: Infinity };

  const canJoin = (id, group) =>
    group.length < 4 &&
    requiredPairs.every(pair => pair[1] !== id || group.includes(pair[0])) &&
    forbiddenPairs.every(pair => pair[1] !== id || !group.includes(pair[0]));

  const assignPlayer = (playerIndex, moveCount) => {
    if (playerIndex === playerIds.length) {
      const missingCount = countMissingPlayers(assignment);
      if ((missingCount - best.missingCount || moveCount - best.moveCount) < 0) {
        best = { missingCount, moveCount };
      }
      return;
    }
    const id = playerIds[playerIndex];
    assignment.forEach((group, groupIndex) => {
      const isMove = groupIndex !== groupIndexById.get(id);
      if (canJoin(id, group) && !(isMove && lockedPlayerIds.includes(id))) {
        group.push(id);
        assignPlayer(playerIndex + 1, moveCount + Number(isMove));
        group.pop();
      }
    });
  };
  assignPlayer(0, 0);
  return best;
};
