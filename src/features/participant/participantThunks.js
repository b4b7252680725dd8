import { joinLines } from '../../utils/plainText';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { getAttendanceLabel, getParticipationLabel } from '../core/labels';
import { selectParticipantsById } from '../core/selectors';
import { describeRemovals } from './assignmentLabels';

export const addParticipants = createSaveThunk('addParticipants', ({ formatList, parameters }) =>
  formatList(parameters.valuesList.map(({ name }) => name)),
);

export const updateParticipant = createWriteThunk('updateParticipant', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: context => {
    const { id, values } = context.parameters;
    return describeRemovals(context, [id]) ?? context.t('common.saved', { name: values.name });
  },
});

export const setAttendance = createWriteThunk('setAttendance', {
  isUndoable: true,
  getMessage: context => describeRemovals(context, context.parameters.ids),
});

/**
 * For a write to the participants `parameters.ids`. Its Undo toast shows `getSummary(context)`, where
 * `context` also has their `count` and the first one's `name`, and says who left a group or car.
 */
export const createSelectionThunk = (writeName, getSummary) =>
  createWriteThunk(writeName, {
    isUndoable: true,
    getMessage: context => {
      const { ids } = context.parameters;
      const { name } = selectParticipantsById(context.state).get(ids[0]);
      return joinLines(
        getSummary({ ...context, count: ids.length, name }),
        describeRemovals(context, ids),
      );
    },
  });

export const setAttendanceInBulk = createSelectionThunk(
  'setAttendance',
  ({ t, count, parameters }) =>
    t('participant.attendanceSet', { count, status: getAttendanceLabel(t, parameters.attendance) }),
);

export const setParticipation = createSelectionThunk(
  'setParticipantValues',
  ({ t, count, parameters }) =>
    t('participant.attendanceSet', {
      count,
      status: getParticipationLabel(t, parameters.values.participation),
    }),
);

export const setWaiting = createSelectionThunk(
  'setParticipantValues',
  ({ t, count, parameters }) =>
    parameters.values.isWaiting
      ? t('participant.addedToWaitingList', { count })
      : t('participant.removedFromWaitingList', { count }),
);

export const promoteWaitingPerson = createSelectionThunk('setParticipantValues', ({ t, name }) =>
  t('participant.promoted', { name }),
);

export const setCustomValue = createSelectionThunk(
  'setParticipantValues',
  ({ t, count, parameters }) => {
    const [[name]] = parameters.values.customEntries;
    return t('customField.valueSet', { count, name });
  },
);

export const moveToWaitingListFront = createWriteThunk('moveToWaitingListFront', {
  isUndoable: true,
  getMessage: ({ t, parameters, state }) =>
    t('participant.movedToFront', { name: selectParticipantsById(state).get(parameters.id).name }),
});

export const setParticipantOrder = createWriteThunk('setParticipantOrder');

export const deleteParticipant = createDeleteThunk(
  'deleteParticipant',
  participant => participant.name,
);
