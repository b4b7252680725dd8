import fc from 'fast-check';
import { OBJECTIVES, planGroups } from '../../../src/domain/pairing/planGroups';
import { mapGroupIndexes } from '../../../src/domain/pairing/units';
import {
  createPlayers,
  createGroupsWithRulesArbitrary,
  distributeIds,
  filterTogetherPairs,
  listSizes,
  sortIds,
} from './fixtures';

const createArbitrary = (minSize, forbiddenPercents) =>
  createGroupsWithRulesArbitrary({
    sizes: fc.array(fc.integer({ min: minSize, max: 4 }), { minLength: 1, maxLength: 9 }),
    rulePercent: fc.constantFrom(0, 10, 30, 70),
    forbiddenPercent: fc.constantFrom(...forbiddenPercents),
  });

const SPARSE_TO_DENSE = [0, 5, 30, 60, 80, 100];

/** Adds teams and categories, which ignore the rules. */
const ANY_CASE = fc
  .tuple(createArbitrary(1, SPARSE_TO_DENSE), fc.constantFrom(0, 0, 2, 7), fc.constantFrom(0, 3))
  .map(([known, teamCount, categoryCount]) => ({
    ...known,
    teams: distributeIds(known.groups.flat().length, teamCount),
    categories: distributeIds(known.groups.flat().length, categoryCount),
  }));

/** Plans each generated case, with its own groups as history so that the search leaves them. */
const assertForPlans = (checkPlan, arbitrary = ANY_CASE) =>
  fc.assert(
    fc.property(
      arbitrary,
      fc.constantFrom(...OBJECTIVES),
      fc.integer(),
      (known, objective, seed) => {
        const { groups, ...rules } = known;
        const players = createPlayers(groups.flat().length);
        const options = { players, pastGroups: groups, existingGroups: groups, objective, seed };
        checkPlan(planGroups({ ...options, ...rules }), known);
      },
    ),
    { seed: 6, numRuns: 120 },
  );

describe('with rules drawn from a valid arrangement', () => {
  test('every player is assigned exactly once', () => {
    assertForPlans((plan, known) =>
      expect(sortIds(plan.groups.flat())).toEqual(known.groups.flat()),
    );
  });

  test('no group is empty or over capacity', () => {
    assertForPlans(plan =>
      expect(listSizes(plan.groups).filter(size => size < 1 || size > 4)).toEqual([]),
    );
  });

  test('every required pair is together', () => {
    assertForPlans((plan, { requiredPairs }) =>
      expect(filterTogetherPairs(requiredPairs, plan.groups)).toEqual(requiredPairs),
    );
  });

  test('no forbidden pair is together', () => {
    assertForPlans((plan, { forbiddenPairs }) =>
      expect(filterTogetherPairs(forbiddenPairs, plan.groups)).toEqual([]),
    );
  });

  test('every locked player stays in the same existing group', () => {
    assertForPlans((plan, { groups, lockedPlayerIds }) => {
      const before = mapGroupIndexes(groups);
      const after = mapGroupIndexes(plan.groups);
      const hasMoved = id => plan.groupNumbers[after.get(id)] !== before.get(id) + 1;
      expect(lockedPlayerIds.filter(hasMoved)).toEqual([]);
    });
  });

  test('groups have three or four players when those of the known arrangement do', () => {
    assertForPlans(
      plan => expect(Math.min(...listSizes(plan.groups))).toBeGreaterThanOrEqual(3),
      createArbitrary(3, SPARSE_TO_DENSE),
    );
  });

  test('sparse forbidden pairs need no more groups than the known arrangement has', () => {
    assertForPlans(
      (plan, known) => expect(plan.groups.length).toBeLessThanOrEqual(known.groups.length),
      createArbitrary(3, [0, 5]),
    );
  });
});
