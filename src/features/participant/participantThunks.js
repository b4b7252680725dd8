import { createWriteThunk } from '../core/createWriteThunk';
import { getCarName, getGroupName } from '../core/labels';
import {
  selectCarsByParticipantId,
  selectGroupsByParticipantId,
  selectParticipants,
} from '../core/selectors';

const findName = (state, id) =>
  selectParticipants(state).find(participant => participant.id === id).name;

/** Names the group and the car that participant `id` had in `previousState`, or returns null. */
const describeRemoval = ({ t, previousState }, id) => {
  const group = selectGroupsByParticipantId(previousState).get(id);
  const car = selectCarsByParticipantId(previousState).get(id);
  const [first, second] = [group && getGroupName(t, group), car && getCarName(t, car)].filter(
    Boolean,
  );
  if (!first) {
    return null;
  }
  const name = findName(previousState, id);
  return t(second ? 'participant.removedFromBoth' : 'participant.removedFrom', {
    name,
    first,
    second,
  });
};

export const addParticipants = createWriteThunk('addParticipants');

export const updateParticipant = createWriteThunk('updateParticipant', {
  isUndoable: true,
  getMessage: context => {
    const { id, values } = context.parameters;
    return values.attendance === 'attending' ? null : describeRemoval(context, id);
  },
});

export const setAttendance = createWriteThunk('setAttendance', {
  isUndoable: true,
  getMessage: context => {
    const { ids, attendance } = context.parameters;
    return attendance === 'attending' ? null : describeRemoval(context, ids[0]);
  },
});

export const deleteParticipant = createWriteThunk('deleteParticipant', {
  isUndoable: true,
  getMessage: ({ t, parameters, previousState }) =>
    t('common.deleted', { name: findName(previousState, parameters.id) }),
});
