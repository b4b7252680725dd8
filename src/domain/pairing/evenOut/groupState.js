// The mutable state of one group while moves are searched. A move is `{ unit, source, target }`.
import { GROUP_CAPACITY, MIN_GROUP_SIZE } from '../../rules/limits';
import { countPlayers } from '../units';

export const createGroupState = (index, units) => ({
  index,
  size: countPlayers(units),
  // The original units that are still here, and those that moved in. A unit moves at most once.
  originalUnits: units,
  addedUnits: [],
  // A skipped group stays small, and takes no part in later moves.
  isSkipped: false,
});

export const needsRepair = group =>
  group.size > 0 && group.size < MIN_GROUP_SIZE && !group.isSkipped;

/** Whether the group is over capacity, or an added unit has a forbidden pair in it. */
export const isInvalid = ({ size, originalUnits, addedUnits }) =>
  size > GROUP_CAPACITY ||
  addedUnits.some(unit => {
    const isForbidden = other => unit.forbiddenUnits.has(other);
    return originalUnits.some(isForbidden) || addedUnits.some(isForbidden);
  });

/** Lists the moves by which `group` gains `change` players from `partner`, or loses them to it. */
export const listMoves = (group, partner, change) => {
  const source = change > 0 ? partner : group;
  const target = change > 0 ? group : partner;
  const units = source.originalUnits.filter(
    unit => !unit.isLocked && unit.size === Math.abs(change),
  );
  // A unit with no forbidden pair can go anywhere, so one such unit stands for all of them.
  const freeUnit = units.findLast(unit => unit.forbiddenUnits.size === 0);
  return [freeUnit, ...units.filter(unit => unit.forbiddenUnits.size > 0)]
    .filter(Boolean)
    .map(unit => ({ unit, source, target }));
};

/** Makes the move, and returns a function that reverts it. */
export const applyMove = ({ unit, source, target }) => {
  const { originalUnits } = source;
  source.originalUnits = originalUnits.filter(other => other !== unit);
  source.size -= unit.size;
  target.addedUnits.push(unit);
  target.size += unit.size;
  return () => {
    source.originalUnits = originalUnits;
    source.size += unit.size;
    target.addedUnits.pop();
    target.size -= unit.size;
  };
};
