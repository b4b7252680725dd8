// The mutable state of the tabu search. A player is an index into the field's tables. Each group
// keeps running totals, so the cost of a swap takes a few array reads to evaluate.

const updateTotals = (arrangement, group, player, sign) => {
  const { meetingTotals, forbiddenTotals } = group;
  const meetingCounts = arrangement.meetingCounts[player];
  const pastPartners = arrangement.pastPartners[player];
  const forbiddenPartners = arrangement.forbiddenPartners[player];
  for (let index = 0; index < pastPartners.length; index++) {
    meetingTotals[pastPartners[index]] += sign * meetingCounts[pastPartners[index]];
  }
  forbiddenPartners.forEach(partner => (forbiddenTotals[partner] += sign));
  group.deviation += (sign * arrangement.deviations[player]) / group.size;
};

const listPastPartners = meetingCounts => {
  const partners = [];
  for (let player = meetingCounts.length - 1; player >= 0; player--) {
    if (meetingCounts[player] > 0) {
      partners.push(player);
    }
  }
  return partners;
};

/** No swap can avoid a repeat within a unit, so counting it would only prevent the early exit. */
const omitMeetingsWithinUnits = (meetingCounts, playersByUnit) => {
  const counts = meetingCounts.map(row => row.slice());
  playersByUnit.forEach(players =>
    players.forEach(player => players.forEach(partner => (counts[player][partner] = 0))),
  );
  return counts;
};

const createGroup = (members, playerCount) => ({
  members,
  size: members.length,
  // The group's mean handicap minus the field's.
  deviation: 0,
  // By player: past meetings with the members, and the number of members forbidden to the player.
  meetingTotals: new Int32Array(playerCount),
  forbiddenTotals: new Int8Array(playerCount),
  // By player: the first iteration in which the player may return to this group.
  tabuExpiries: new Int32Array(playerCount),
  // A cache, filled by findUnitSwap and cleared when the members change.
  movableSubsets: null,
});

/** `startingGroups` are arrays of units. Every array of the result but `groups` is by player. */
export const createArrangement = (startingGroups, field) => {
  const playerCount = field.handicaps.length;
  const playersByUnit = new Map(
    startingGroups.flat().map(unit => [unit, unit.playerIds.map(id => field.indexById.get(id))]),
  );
  const listPlayers = units => units.flatMap(unit => playersByUnit.get(unit));
  const createTable = () => new Array(playerCount).fill(null);
  const meetingCounts = omitMeetingsWithinUnits(field.meetingCounts, playersByUnit);
  const arrangement = {
    groups: startingGroups.map(units => createGroup(listPlayers(units), playerCount)),
    meetingCounts,
    pastPartners: meetingCounts.map(listPastPartners),
    deviations: field.handicaps.map(handicap => handicap - field.meanHandicap),
    groupByPlayer: createTable(),
    unitMembers: createTable(),
    forbiddenPartners: createTable(),
    isLocked: createTable(),
    canMoveAlone: createTable(),
  };

  startingGroups.forEach((units, groupIndex) => {
    const group = arrangement.groups[groupIndex];
    for (const unit of units) {
      const forbiddenPartners = new Set(listPlayers([...unit.forbiddenUnits]));
      for (const player of playersByUnit.get(unit)) {
        arrangement.groupByPlayer[player] = group;
        arrangement.unitMembers[player] = playersByUnit.get(unit);
        arrangement.forbiddenPartners[player] = forbiddenPartners;
        arrangement.isLocked[player] = unit.isLocked;
        arrangement.canMoveAlone[player] = !unit.isLocked && unit.size === 1;
        updateTotals(arrangement, group, player, 1);
      }
    }
  });
  return arrangement;
};

const replaceMember = (arrangement, group, oldMember, newMember) => {
  group.members[group.members.indexOf(oldMember)] = newMember;
  group.movableSubsets = null;
  arrangement.groupByPlayer[newMember] = group;
  updateTotals(arrangement, group, oldMember, -1);
  updateTotals(arrangement, group, newMember, 1);
};

/** Exchanges two players, and bars each from returning before iteration `tabuExpiry`. */
export const swapPlayers = (arrangement, player, otherPlayer, tabuExpiry) => {
  const group = arrangement.groupByPlayer[player];
  const otherGroup = arrangement.groupByPlayer[otherPlayer];
  replaceMember(arrangement, group, player, otherPlayer);
  replaceMember(arrangement, otherGroup, otherPlayer, player);
  group.tabuExpiries[player] = tabuExpiry;
  otherGroup.tabuExpiries[otherPlayer] = tabuExpiry;
};
