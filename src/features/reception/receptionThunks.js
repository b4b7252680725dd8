import { createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectGroupsByParticipantId, selectParticipantName } from '../core/selectors';
import { describeRemovals } from '../participant/assignmentLabels';

// The control that was tapped shows the outcome, so these have no toast.
export const setArrival = createWriteThunk('setArrival');
export const collectFee = createWriteThunk('settleFee');
export const setReceptionOrder = createWriteThunk('setReceptionOrder');

export const addWalkIn = createWriteThunk('addWalkIn', {
  isUndoable: true,
  getMessage: ({ t, state, result: id }) =>
    t('reception.walkInAdded', { name: selectParticipantName(state, id) }),
});

export const assignWalkIn = createWriteThunk('moveToGroup', {
  isUndoable: true,
  getMessage: ({ t, state, parameters: { participantId } }) =>
    t('reception.walkInAssigned', {
      name: selectParticipantName(state, participantId),
      group: getGroupName(t, selectGroupsByParticipantId(state).get(participantId)),
    }),
});

export const markNoShow = createWriteThunk('markNoShow', {
  isUndoable: true,
  getMessage: context => {
    const { t, state, parameters } = context;
    return (
      describeRemovals(context, [parameters.id]) ??
      t('reception.noShowMarked', { name: selectParticipantName(state, parameters.id) })
    );
  },
});
