import { mean } from 'es-toolkit/math';
import { listPairs } from './pairs';
import { createPlayerTables, listHandicaps } from './playerTables';

/** The mean of a single handicap would describe one player, not the group. */
const MIN_HANDICAP_COUNT = 2;

/**
 * Returns the preview figures of each of `groups` (arrays of players), in the same order.
 * `pastGroups` is that of planGroups.
 *
 * @returns {{ meanHandicap: ?number, handicapCount: number, repeatedPairs: object[] }[]}
 *   `meanHandicap` is the unrounded mean of the group's `handicapCount` known handicaps, or null
 *   when there are fewer than two. A repeated pair is `{ playerIds, meetingCount }`, where
 *   `meetingCount` is the number of past groups that the pair shared.
 */
export const summarizeGroups = (groups, pastGroups) => {
  const { indexById, pairCosts } = createPlayerTables(groups.flat(), { pastGroups });
  const countMeetings = ([firstId, secondId]) =>
    pairCosts[indexById.get(firstId)][indexById.get(secondId)];

  return groups.map(members => {
    const handicaps = listHandicaps(members);
    return {
      meanHandicap: handicaps.length >= MIN_HANDICAP_COUNT ? mean(handicaps) : null,
      handicapCount: handicaps.length,
      repeatedPairs: listPairs(members.map(member => member.id))
        .map(playerIds => ({ playerIds, meetingCount: countMeetings(playerIds) }))
        .filter(pair => pair.meetingCount > 0),
    };
  });
};
