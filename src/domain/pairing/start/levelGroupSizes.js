import { GROUP_CAPACITY } from '../../rules/limits';
import { canShareGroup, countPlayers } from '../units';
import { SIZE_COSTS } from './sizeCosts';

const isImprovement = (unit, source, target) =>
  target.size + unit.size <= GROUP_CAPACITY &&
  SIZE_COSTS[source.size - unit.size] + SIZE_COSTS[target.size + unit.size] <
    SIZE_COSTS[source.size] + SIZE_COSTS[target.size] &&
  target.units.every(member => canShareGroup(unit, member));

/** Fills groups of one or two from the other groups, wherever that lowers the size cost. */
export const levelGroupSizes = unitGroups => {
  const groups = unitGroups.map(units => ({ units, size: countPlayers(units) }));
  for (const target of groups.filter(group => group.size <= 2)) {
    const sources = groups
      .filter(group => group !== target && group.units.length > 1)
      .sort((first, second) => second.size - first.size);
    for (const source of sources) {
      const unit = source.units.find(member => isImprovement(member, source, target));
      if (unit) {
        source.units = source.units.filter(member => member !== unit);
        source.size -= unit.size;
        target.units = [...target.units, unit];
        target.size += unit.size;
      }
    }
  }
  return groups.map(group => group.units);
};
