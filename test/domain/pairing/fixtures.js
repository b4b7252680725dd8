import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { listPairs } from '../../../src/domain/pairing/pairs';
import { createRandomGenerator, drawIndex } from '../../../src/domain/pairing/random';
import { mapGroupIndexes } from '../../../src/domain/pairing/units';

/** Returns players 1 to `playerCount`, each with a handicap equal to the id. */
export const createPlayers = playerCount =>
  range(1, playerCount + 1).map(id => ({ id, handicap: id }));

/** Returns groups of the given sizes, with consecutive ids from 1. */
export const createGroups = sizes => {
  let nextId = 1;
  return sizes.map(size => range(size).map(() => nextId++));
};

/** Distributes the ids 1 to `playerCount` over `listCount` lists, round-robin. */
export const distributeIds = (playerCount, listCount) =>
  range(listCount).map(index => range(index + 1, playerCount + 1, listCount));

export const listSizes = groups => groups.map(group => group.length);

export const sortIds = ids => [...ids].sort((first, second) => first - second);

/** Returns `groups` in a canonical order, to compare arrangements. */
export const sortGroups = groups =>
  groups.map(sortIds).sort((first, second) => first[0] - second[0]);

export const filterTogetherPairs = (pairs, groups) => {
  const groupIndexById = mapGroupIndexes(groups);
  return pairs.filter(pair => groupIndexById.get(pair[0]) === groupIndexById.get(pair[1]));
};

/** Generates `groups`, and rules that they satisfy. The percentages are fast-check arbitraries. */
export const createGroupsWithRulesArbitrary = ({ sizes, rulePercent, forbiddenPercent }) =>
  fc
    .record({
      sizes,
      requiredPercent: rulePercent,
      lockedPercent: rulePercent,
      forbiddenPercent,
      seed: fc.integer(),
    })
    .map(values => {
      const generator = createRandomGenerator(values.seed);
      const sampleItems = (items, percent) =>
        items.filter(() => drawIndex(generator, 100) < percent);
      const groups = createGroups(values.sizes);
      const separatedPairs = listPairs(groups).flatMap(([group, otherGroup]) =>
        group.flatMap(id => otherGroup.map(otherId => [id, otherId])),
      );
      return {
        groups,
        requiredPairs: sampleItems(groups.flatMap(listPairs), values.requiredPercent),
        forbiddenPairs: sampleItems(separatedPairs, values.forbiddenPercent),
        lockedPlayerIds: sampleItems(groups.flat(), values.lockedPercent),
      };
    });
