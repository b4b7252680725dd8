import { groupBy, sortBy } from 'es-toolkit/array';
import { HOLE_COUNT } from '../records/group';

/** Groups 19 to 36 follow another group off their calculated hole. */
const isSecondWave = group => group.number > HOLE_COUNT && !group.isTeeOverridden;

const toLetter = index => String.fromCharCode('A'.charCodeAt(0) + index);

const listHoleLabelEntries = holeGroups => {
  if (holeGroups.length === 1) {
    const [group] = holeGroups;
    // An announced "7B" stays when the group ahead of it is deleted.
    return [[group.id, isSecondWave(group) ? `${group.hole}B` : String(group.hole)]];
  }
  return sortBy(holeGroups, [isSecondWave, 'isTeeOverridden']).map((group, index) => [
    group.id,
    `${group.hole}${toLetter(index)}`,
  ]);
};

/** Returns a Map from the id of each shotgun group to "7", or "7A" and "7B" on a shared hole. */
export const mapHoleLabels = groups => {
  const groupsByHole = groupBy(
    groups.filter(group => group.hole !== null),
    group => group.hole,
  );
  return new Map(Object.values(groupsByHole).flatMap(listHoleLabelEntries));
};
