import { joinLines } from '../../utils/plainText';
import { createDeleteThunk, createSaveThunk, createWriteThunk } from '../core/createWriteThunk';
import { getAttendanceLabel } from '../core/labels';
import { describeRemovals } from './assignmentLabels';

const describeAttendanceRemovals = context => {
  const { ids, attendance } = context.parameters;
  return attendance === 'attending' ? null : describeRemovals(context, ids);
};

export const addParticipants = createSaveThunk('addParticipants', ({ formatList, parameters }) =>
  formatList(parameters.valuesList.map(({ name }) => name)),
);

export const updateParticipant = createWriteThunk('updateParticipant', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: context => {
    const { id, values } = context.parameters;
    const removal = values.attendance === 'attending' ? null : describeRemovals(context, [id]);
    return removal ?? context.t('common.saved', { name: values.name });
  },
});

export const setAttendance = createWriteThunk('setAttendance', {
  isUndoable: true,
  getMessage: describeAttendanceRemovals,
});

/** Unlike setAttendance, it offers Undo even when nobody left a group or car. */
export const setAttendanceInBulk = createWriteThunk('setAttendance', {
  isUndoable: true,
  getMessage: context => {
    const { t, parameters } = context;
    const summary = t('participant.attendanceSet', {
      count: parameters.ids.length,
      status: getAttendanceLabel(t, parameters.attendance),
    });
    return joinLines(summary, describeAttendanceRemovals(context));
  },
});

export const deleteParticipant = createDeleteThunk(
  'deleteParticipant',
  participant => participant.name,
);
