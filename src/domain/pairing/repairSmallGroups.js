// A greedy repair: each group of one or two players is either filled or dissolved. A group is
// `{ index, units, size }`, a move is `{ unit, source, target }`, and a repair is
// `{ groups, gain, movedPlayerCount }`. None of them is modified.
import { maxBy } from 'es-toolkit/array';
import { GROUP_CAPACITY, MIN_GROUP_SIZE } from '../rules/limits';
import { canShareGroup, countPlayers } from './units';

/** The penalty of a group, indexed by its size. One group of one is worse than two groups of two. */
const SIZE_PENALTIES = [0, 3, 1, 0, 0];

const createGroup = (units, index) => ({ index, units, size: countPlayers(units) });

const isSmall = group => SIZE_PENALTIES[group.size] > 0;

const isAllowed = ({ unit, target }) =>
  !unit.isLocked &&
  (unit.targetIndexes?.includes(target.index) ?? true) &&
  target.size + unit.size <= GROUP_CAPACITY &&
  target.units.every(member => canShareGroup(unit, member));

/** Returns the amount by which the move lowers the total penalty. */
const calculateGain = ({ unit, source, target }) =>
  SIZE_PENALTIES[source.size] +
  SIZE_PENALTIES[target.size] -
  SIZE_PENALTIES[source.size - unit.size] -
  SIZE_PENALTIES[target.size + unit.size];

const getDistance = ({ source, target }) => Math.abs(source.index - target.index);

/** Of the moves with the highest gain, the shortest changes a start time least. */
const findBestMove = moves =>
  maxBy(
    moves.filter(isAllowed).sort((first, second) => getDistance(first) - getDistance(second)),
    calculateGain,
  );

const addMove = ({ groups, gain, movedPlayerCount }, move) => {
  const { unit, source, target } = move;
  const remainingUnits = source.units.filter(member => member !== unit);
  return {
    groups: groups
      .with(source.index, createGroup(remainingUnits, source.index))
      .with(target.index, createGroup([...target.units, unit], target.index)),
    gain: gain + calculateGain(move),
    movedPlayerCount: movedPlayerCount + unit.size,
  };
};

const createEmptyRepair = groups => ({ groups, gain: 0, movedPlayerCount: 0 });

/** Moves units from larger groups into `groups[index]` for as long as each move has a gain. */
const fillGroup = (groups, index) => {
  let repair = createEmptyRepair(groups);
  while (isSmall(repair.groups[index])) {
    const target = repair.groups[index];
    const move = findBestMove(
      repair.groups
        .filter(source => source.size >= MIN_GROUP_SIZE)
        .flatMap(source => source.units.map(unit => ({ unit, source, target })).reverse()),
    );
    if (!move || calculateGain(move) <= 0) {
      break;
    }
    repair = addMove(repair, move);
  }
  return repair;
};

/** Moves every unit of `groups[index]` into other occupied groups, or none if one cannot move. */
const dissolveGroup = (groups, index) => {
  let repair = createEmptyRepair(groups);
  for (const unit of groups[index].units) {
    const source = repair.groups[index];
    const move = findBestMove(
      repair.groups
        .filter(target => target.size > 0 && target !== source)
        .map(target => ({ unit, source, target })),
    );
    if (!move) {
      return createEmptyRepair(groups);
    }
    repair = addMove(repair, move);
  }
  return repair;
};

const compareRepairs = (first, second) =>
  second.gain - first.gain || first.movedPlayerCount - second.movedPlayerCount;

/** Returns the groups after the better repair of one group, or `groups` itself without a gain. */
const repairGroup = (groups, { index }) => {
  if (!isSmall(groups[index])) {
    return groups;
  }
  const [repair] = [fillGroup(groups, index), dissolveGroup(groups, index)].sort(compareRepairs);
  return repair.gain > 0 ? repair.groups : groups;
};

/** Repairs the smallest and latest groups first. One repair can allow another, so it repeats. */
const repairUntilStable = groups => {
  const repairedGroups = groups
    .filter(isSmall)
    .sort((first, second) => first.size - second.size || second.index - first.index)
    .reduce(repairGroup, groups);
  return repairedGroups === groups ? groups : repairUntilStable(repairedGroups);
};

/**
 * Returns `unitGroups` (arrays of units) after the repair, at the same indexes. No locked unit
 * moves, no unit joins a forbidden one, and an empty group stays empty.
 */
export const repairSmallGroups = unitGroups =>
  repairUntilStable(unitGroups.map(createGroup)).map(group => group.units);
