import { mean } from 'es-toolkit/math';
import { CATEGORY_COST } from './optimize/cost';

/**
 * Lookup tables in which a player is an index.
 *
 * @typedef {object} PlayerTables
 * @property {Array} playerIds
 * @property {Map} indexById
 * @property {number[]} deviations Each handicap minus the mean; 0 for a missing handicap.
 * @property {Int32Array[]} pairCosts The cost of two players sharing a group: 1 for each past
 *   meeting, and CATEGORY_COST for each category that has both.
 */

const mapIndexes = playerIds => new Map(playerIds.map((id, index) => [id, index]));

export const listHandicaps = players =>
  players.map(({ handicap }) => handicap).filter(Number.isFinite);

/** Adds `cost` to each pair of players within each of `idLists`. */
const addPairCosts = ({ indexById, pairCosts }, idLists, cost) => {
  for (const ids of idLists) {
    const members = ids.map(id => indexById.get(id)).filter(index => index !== undefined);
    for (let first = 0; first < members.length; first++) {
      const row = pairCosts[members[first]];
      for (let second = members.length - 1; second >= 0; second--) {
        row[members[second]] += cost;
      }
      row[members[first]] = 0;
    }
  }
};

/** Returns the PlayerTables of `players`. The options are those of planGroups. */
export const createPlayerTables = (players, { pastGroups, categories = [] }) => {
  const playerIds = players.map(player => player.id);
  const meanHandicap = mean(listHandicaps(players));
  const tables = {
    playerIds,
    indexById: mapIndexes(playerIds),
    deviations: players.map(({ handicap }) =>
      Number.isFinite(handicap) ? handicap - meanHandicap : 0,
    ),
    pairCosts: players.map(() => new Int32Array(players.length)),
  };
  addPairCosts(tables, pastGroups, 1);
  addPairCosts(tables, categories, CATEGORY_COST);
  return tables;
};

/** Returns the PlayerTables of `playerIds` alone, with deviations from their own mean. */
export const narrowPlayerTables = ({ indexById, deviations, pairCosts }, playerIds) => {
  const players = playerIds.map(id => indexById.get(id));
  const meanDeviation = mean(players.map(player => deviations[player]));
  return {
    playerIds,
    indexById: mapIndexes(playerIds),
    deviations: players.map(player => deviations[player] - meanDeviation),
    pairCosts: players.map(
      player => new Int32Array(players.map(other => pairCosts[player][other])),
    ),
  };
};
