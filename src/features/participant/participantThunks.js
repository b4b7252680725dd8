import { joinLines } from '../../utils/plainText';
import { createWriteThunk } from '../core/createWriteThunk';
import { formatNames, getAttendanceLabel, getCarName, getParticipationLabel } from '../core/labels';
import {
  selectCarsByParticipantId,
  selectParticipantName,
  selectWaitingPositions,
} from '../core/selectors';
import { describeOmittedFields } from '../customField/customFieldLabels';
import { describeRemovals } from './assignmentLabels';

export const addParticipants = createWriteThunk('addParticipants', {
  isForNextScreen: true,
  getMessage: context => {
    const { t } = context;
    const { valuesList } = context.parameters;
    return joinLines(
      t('common.saved', { name: formatNames(context, valuesList) }),
      describeOmittedFields(context, valuesList),
    );
  },
});

export const updateParticipant = createWriteThunk('updateParticipant', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: context => {
    const { id, values } = context.parameters;
    return describeRemovals(context, [id]) ?? context.t('common.saved', { name: values.name });
  },
});

/** Only Undo restores a position on the waiting list, so leaving the list needs a toast. */
const describeWaitingListExits = ({ t, formatList, previousState, state }) => {
  const names = Array.from(selectWaitingPositions(previousState).keys())
    .filter(id => !selectWaitingPositions(state).has(id))
    .map(id => selectParticipantName(state, id));
  return names.length > 0 && t('participant.leftWaitingList', { names: formatList(names) });
};

export const setAttendance = createWriteThunk('setAttendance', {
  isUndoable: true,
  getMessage: context =>
    joinLines(describeRemovals(context, context.parameters.ids), describeWaitingListExits(context)),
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
      const name = selectParticipantName(context.state, ids[0]);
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
    const [[name, value]] = parameters.values.customEntries;
    return value === null
      ? t('customField.valueCleared', { count, name })
      : t('customField.valueSet', { count, name });
  },
);

export const moveToWaitingListFront = createWriteThunk('moveToWaitingListFront', {
  isUndoable: true,
  getMessage: ({ t, parameters, state }) =>
    t('participant.movedToFront', { name: selectParticipantName(state, parameters.id) }),
});

export const setParticipantOrder = createWriteThunk('setParticipantOrder');

export const deleteParticipant = createWriteThunk('deleteParticipant', {
  isUndoable: true,
  getMessage: ({ t, result: { id, name }, previousState }) => {
    const car = selectCarsByParticipantId(previousState).get(id);
    return joinLines(
      t('common.deleted', { name }),
      car?.driverParticipantId === id && t('car.driverless', { car: getCarName(t, car) }),
    );
  },
});
