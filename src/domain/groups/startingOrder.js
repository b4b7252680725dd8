import { toMinuteOfDay } from '../../utils/dateTime';
import { SIDES } from '../records/group';

const END_OF_DAY = '24:00';

const getTeeRank = ({ holeLabel, side }) =>
  holeLabel === null ? SIDES.indexOf(side) : parseInt(holeLabel, 10);

const getStartMinute = ({ startTime }) => toMinuteOfDay(startTime ?? END_OF_DAY);

/**
 * Returns the non-empty `groupViews` by tee (OUT then IN, or the shotgun hole), then by start time.
 * A group without a time comes last on its tee, and groups that tie stay in number order.
 */
export const listStartingGroups = groupViews =>
  groupViews
    .filter(group => group.members.length > 0)
    .sort(
      (first, second) =>
        getTeeRank(first) - getTeeRank(second) || getStartMinute(first) - getStartMinute(second),
    );
