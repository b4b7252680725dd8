// A "tee" is where a group starts: a hole number in a shotgun start, and otherwise a side, which is
// "OUT", "IN" or one of the competition's tee names.
import { difference } from 'es-toolkit/array';
import { HOLES, SIDES } from '../records/group';
import { parseTeeNames } from './teeNames';

const HOLES_PER_SIDE = 9;

/** Lists the tees that a group of the competition can have, in the order of sheets and messages. */
export const listTees = ({ startFormat, teeNames }) => {
  if (startFormat === 'shotgun') {
    return HOLES;
  }
  return startFormat === 'named_tees' ? parseTeeNames(teeNames) : SIDES;
};

export const getTee = ({ hole, side }) => hole ?? side;

/** Returns the fields of a group that store `tee`. */
export const toTeeFields = tee =>
  typeof tee === 'number'
    ? { side: tee <= HOLES_PER_SIDE ? 'OUT' : 'IN', hole: tee }
    : { side: tee, hole: null };

/** Returns the new name that has replaced `tee` at its index in the list, or else `tee`. */
export const findRenamedTee = (tee, oldTeeNames, newTeeNames) => {
  const [oldNames, newNames] = [oldTeeNames, newTeeNames].map(parseTeeNames);
  const newName = newNames[oldNames.indexOf(tee)];
  const isRenamed = newName !== undefined && !newNames.includes(tee) && !oldNames.includes(newName);
  return isRenamed ? newName : tee;
};

export const hasUnknownTee = ({ competition, groups }) =>
  difference(groups.map(getTee), listTees(competition)).length > 0;
