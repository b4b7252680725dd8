/** Players locked in one group form one unit, so two locked units belong to different groups. */
export const canShareGroup = (unit, otherUnit) =>
  !(unit.isLocked && otherUnit.isLocked) && !unit.forbiddenUnits.has(otherUnit);
