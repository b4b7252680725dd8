import { sumBy } from 'es-toolkit/math';

/** Returns the mean of the known handicaps, or null when no player has one. */
export const calculateMeanHandicap = players => {
  const ratedPlayers = players.filter(player => Number.isFinite(player.handicap));
  return ratedPlayers.length === 0
    ? null
    : sumBy(ratedPlayers, player => player.handicap) / ratedPlayers.length;
};

const countMeetings = (indexById, pastGroups) => {
  const meetingCounts = Array.from(indexById, () => new Int32Array(indexById.size));
  for (const group of pastGroups) {
    const members = group.map(id => indexById.get(id)).filter(index => index !== undefined);
    for (let first = 0; first < members.length; first++) {
      for (let second = 0; second < members.length; second++) {
        if (members[first] !== members[second]) {
          meetingCounts[members[first]][members[second]] += 1;
        }
      }
    }
  }
  return meetingCounts;
};

/**
 * Returns lookup tables addressed by index in `players`: `handicaps[player]`, in which a
 * missing handicap is `meanHandicap`, and `meetingCounts[player][otherPlayer]`.
 */
export const createPlayerTables = (players, pastGroups) => {
  const indexById = new Map(players.map((player, index) => [player.id, index]));
  const meanHandicap = calculateMeanHandicap(players) ?? 0;
  return {
    indexById,
    meanHandicap,
    handicaps: players.map(({ handicap }) => (Number.isFinite(handicap) ? handicap : meanHandicap)),
    meetingCounts: countMeetings(indexById, pastGroups),
  };
};
