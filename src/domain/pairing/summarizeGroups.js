import { sumBy } from 'es-toolkit/math';
import { listPairs } from './pairs';
import { calculateMeanHandicap, createPlayerTables } from './playerTables';

/**
 * Returns the preview figures of each of `groups` (arrays of player ids), in the same order.
 * `players` and `pastGroups` are those of `planGroups`.
 *
 * @returns {{ meanHandicap: ?number, repeatedPairs: { playerIds: Array, meetingCount: number }[] }[]}
 *   `meanHandicap` is not rounded and counts a missing handicap as the overall mean. It is null
 *   for an empty group, and when none of `players` has a handicap. `meetingCount` is the number
 *   of past groups that the pair shared.
 */
export const summarizeGroups = ({ groups, players, pastGroups = [] }) => {
  const { indexById, handicaps, meetingCounts } = createPlayerTables(players, pastGroups);
  const hasHandicaps = calculateMeanHandicap(players) !== null;

  return groups.map(group => {
    const memberIds = group.filter(id => indexById.has(id));
    const handicapSum = sumBy(memberIds, id => handicaps[indexById.get(id)]);
    return {
      meanHandicap: hasHandicaps && memberIds.length > 0 ? handicapSum / memberIds.length : null,
      repeatedPairs: listPairs(memberIds)
        .map(playerIds => {
          const [first, second] = playerIds.map(id => indexById.get(id));
          return { playerIds, meetingCount: meetingCounts[first][second] };
        })
        .filter(pair => pair.meetingCount > 0),
    };
  });
};
