import { joinLines } from '../../utils/plainText';
import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { getAttendanceLabel } from '../core/labels';
import { describeRemovals } from './assignmentLabels';

const describeAttendanceRemovals = context => {
  const { ids, attendance } = context.parameters;
  return attendance === 'attending' ? null : describeRemovals(context, ids);
};

export const addParticipants = createWriteThunk('addParticipants');

export const updateParticipant = createWriteThunk('updateParticipant', {
  isUndoable: true,
  getMessage: context => {
    const { id, values } = context.parameters;
    return values.attendance === 'attending' ? null : describeRemovals(context, [id]);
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
