// The mutable state of the tabu search. A player is an index into the player tables. Each group
// keeps running totals, so the cost of a swap takes a few array reads to evaluate.
import { FORBIDDEN_COST } from './cost';

/** Adds `player` to the totals of `group` when `sign` is 1, and subtracts when it is -1. */
const updateTotals = (arrangement, group, player, sign) => {
  const { pairCostTotals } = group;
  const pairCosts = arrangement.pairCosts[player];
  for (let other = pairCosts.length - 1; other >= 0; other--) {
    if (pairCosts[other] !== 0) {
      pairCostTotals[other] += sign * pairCosts[other];
    }
  }
  group.deviation += (sign * arrangement.deviations[player]) / group.size;
};

const createGroup = (members, playerCount) => ({
  members,
  size: members.length,
  // The group's mean handicap minus that of all players.
  deviation: 0,
  // By player: the sum of the pair costs with the members.
  pairCostTotals: new Int32Array(playerCount),
  // By player: the first iteration in which the player may return to this group.
  tabuExpiries: new Int32Array(playerCount),
  // A cache, filled by findUnitSwap and cleared when the members change.
  movableSubsets: null,
});

/** `startingGroups` are arrays of units. Every array of the result but `groups` is by player. */
export const createArrangement = (startingGroups, playerTables) => {
  const listPlayers = unit => unit.playerIds.map(id => playerTables.indexById.get(id));
  const arrangement = {
    groups: [],
    // A copy, because the rules are added to it.
    pairCosts: playerTables.pairCosts.map(row => row.slice()),
    deviations: playerTables.deviations,
    groupByPlayer: [],
    unitMembers: [],
    isLocked: [],
    canMoveAlone: [],
  };

  for (const units of startingGroups) {
    const group = createGroup(units.flatMap(listPlayers), playerTables.playerIds.length);
    arrangement.groups.push(group);
    for (const unit of units) {
      const unitMembers = listPlayers(unit);
      const forbiddenPartners = [...unit.forbiddenUnits].flatMap(listPlayers);
      for (const player of unitMembers) {
        const pairCosts = arrangement.pairCosts[player];
        // No swap can avoid a cost within a unit, so counting it would only prevent the early exit.
        unitMembers.forEach(partner => (pairCosts[partner] = 0));
        forbiddenPartners.forEach(partner => (pairCosts[partner] = FORBIDDEN_COST));
        arrangement.groupByPlayer[player] = group;
        arrangement.unitMembers[player] = unitMembers;
        arrangement.isLocked[player] = unit.isLocked;
        arrangement.canMoveAlone[player] = !unit.isLocked && unit.size === 1;
        updateTotals(arrangement, group, player, 1);
      }
    }
  }
  return arrangement;
};

const replaceMember = (arrangement, group, oldMember, newMember) => {
  group.members[group.members.indexOf(oldMember)] = newMember;
  group.movableSubsets = null;
  arrangement.groupByPlayer[newMember] = group;
  updateTotals(arrangement, group, oldMember, -1);
  updateTotals(arrangement, group, newMember, 1);
};

/** Exchanges `players` with `others`, and bars each from returning before iteration `tabuExpiry`. */
export const applySwap = (arrangement, { players, others }, tabuExpiry) => {
  const group = arrangement.groupByPlayer[players[0]];
  const otherGroup = arrangement.groupByPlayer[others[0]];
  players.forEach((player, index) => {
    const other = others[index];
    replaceMember(arrangement, group, player, other);
    replaceMember(arrangement, otherGroup, other, player);
    group.tabuExpiries[player] = tabuExpiry;
    otherGroup.tabuExpiries[other] = tabuExpiry;
  });
};
