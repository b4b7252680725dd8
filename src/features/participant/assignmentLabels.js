import { difference } from 'es-toolkit/array';
import { getCarName, getGroupName } from '../core/labels';
import {
  selectCarsByParticipantId,
  selectGroupsByParticipantId,
  selectParticipantName,
} from '../core/selectors';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns the names of the group and the car that participant `id` is in. */
export const listAssignmentNames = (t, state, id) => {
  const group = selectGroupsByParticipantId(state).get(id);
  const car = selectCarsByParticipantId(state).get(id);
  return [group && getGroupName(t, group), car && getCarName(t, car)].filter(Boolean);
};

/** Says which of the participants `ids` left a group or car since `previousState`, or returns null. */
export const describeRemovals = ({ t, formatList, previousState, state }, ids) => {
  const removals = ids
    .map(id => ({
      name: selectParticipantName(previousState, id),
      assignmentNames: difference(
        listAssignmentNames(t, previousState, id),
        listAssignmentNames(t, state, id),
      ),
    }))
    .filter(({ assignmentNames }) => assignmentNames.length > 0);
  if (removals.length === 0) {
    return null;
  }
  if (removals.length === 1) {
    const [{ name, assignmentNames }] = removals;
    const [first, second] = assignmentNames;
    return t(second ? 'participant.removedFromBoth' : 'participant.removedFrom', {
      name,
      first,
      second,
    });
  }
  const names = removals.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = removals.length - names.length;
  return t(otherCount > 0 ? 'participant.removedMany' : 'participant.removedSeveral', {
    names: formatList(names),
    otherCount,
  });
};
