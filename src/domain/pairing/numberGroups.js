import { difference, minBy, partition, sortBy, uniq, windowed } from 'es-toolkit/array';
import { mean } from 'es-toolkit/math';
import { findFreeNumbers } from '../../utils/collections';
import { findComponents, listPairs } from './pairs';
import { mapGroupIndexes } from './units';

/**
 * Returns `groups` as blocks: arrays of the groups that a team connects, which should be neighbours.
 * A group with players of two divided teams comes between their other groups.
 */
const listBlocks = (groups, teams) => {
  const groupIndexById = mapGroupIndexes(groups);
  const groupsByTeam = teams.map(team => uniq(team.map(id => groups[groupIndexById.get(id)])));
  const dividedTeams = groupsByTeam.filter(teamGroups => teamGroups.length > 1);
  const getMeanTeamIndex = group =>
    mean(dividedTeams.flatMap((teamGroups, index) => (teamGroups.includes(group) ? index : [])));
  const compareGroups = (first, second) =>
    getMeanTeamIndex(first) - getMeanTeamIndex(second) || first.length - second.length;

  const groupsInTeamOrder = uniq([...groupsByTeam.flat(), ...groups]);
  return findComponents(groupsInTeamOrder, dividedTeams.flatMap(listPairs)).map(block =>
    block.sort(compareGroups),
  );
};

/** Returns the first `count` of `freeNumbers` that start closest to each other and `lockedNumbers`. */
const findNeighbouringNumbers = (freeNumbers, count, { lockedNumbers, positionByNumber }) => {
  const getPosition = number => positionByNumber.get(number);
  return minBy(windowed(sortBy(freeNumbers, [getPosition]), count), numbers => {
    const positions = [...numbers, ...lockedNumbers].map(getPosition);
    return Math.max(...positions) - Math.min(...positions);
  });
};

const mapOneTeePositions = numbers => new Map(numbers.map(number => [number, number]));

/**
 * Gives each of `groups` (arrays of player ids) a number, and returns `{ groups, groupNumbers }` in
 * number order. A group with a locked player keeps that player's number. The groups of a divided
 * team take neighbouring starts. The others take the rest, smaller groups first because they play
 * faster. When `existingNumbers` are used up, new groups take the lowest free numbers.
 */
export const numberGroups = (
  groups,
  { teams, existingNumbers, lockedNumberById, mapPositions = mapOneTeePositions },
) => {
  const numberByGroup = new Map(
    groups.flatMap(group =>
      group.filter(id => lockedNumberById.has(id)).map(id => [group, lockedNumberById.get(id)]),
    ),
  );
  const hasNumber = group => numberByGroup.has(group);
  const newNumbers = findFreeNumbers(
    existingNumbers,
    Math.max(0, groups.length - existingNumbers.length),
  );
  const allNumbers = [...existingNumbers, ...newNumbers].sort((first, second) => first - second);
  const listFreeNumbers = () => difference(allNumbers, [...numberByGroup.values()]);
  const assignNumbers = (freeGroups, numbers) =>
    freeGroups.forEach((group, index) => numberByGroup.set(group, numbers[index]));

  const blocks = listBlocks(groups, teams);
  // A block with a lock has the least choice, and then a longer one.
  const teamBlocks = blocks
    .filter(block => block.length > 1 && !block.every(hasNumber))
    .sort(
      (first, second) =>
        second.some(hasNumber) - first.some(hasNumber) || second.length - first.length,
    );
  const positionByNumber = teamBlocks.length > 0 ? mapPositions(allNumbers) : null;
  for (const block of teamBlocks) {
    const [lockedGroups, freeGroups] = partition(block, hasNumber);
    const lockedNumbers = lockedGroups.map(group => numberByGroup.get(group));
    assignNumbers(
      freeGroups,
      findNeighbouringNumbers(listFreeNumbers(), freeGroups.length, {
        lockedNumbers,
        positionByNumber,
      }),
    );
  }
  const otherGroups = blocks.flat().filter(group => !hasNumber(group));
  assignNumbers(
    otherGroups.sort((first, second) => first.length - second.length),
    listFreeNumbers(),
  );

  const entries = [...numberByGroup].sort(([, first], [, second]) => first - second);
  return {
    groups: entries.map(([group]) => group),
    groupNumbers: entries.map(([, number]) => number),
  };
};
