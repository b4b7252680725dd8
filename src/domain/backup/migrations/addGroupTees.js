import { upgradeRecords } from './upgradeRecords';

const upgradeGroup = (group, startFormat) => {
  if (startFormat === 'shotgun') {
    return { ...group, hole: ((group.number - 1) % 18) + 1 };
  }
  const calculatedSide = startFormat === 'out_in' && group.number % 2 === 0 ? 'IN' : 'OUT';
  return { ...group, isTeeOverridden: group.side !== calculatedSide };
};

/**
 * In format 1, a shotgun group's number was its hole. In the other start formats, a side that
 * differs from the calculated one was chosen by the organiser.
 */
export const addGroupTees = data => ({
  ...data,
  groups: upgradeRecords(data.groups, group => upgradeGroup(group, data.competition.startFormat)),
});
