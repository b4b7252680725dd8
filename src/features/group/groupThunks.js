import { findNextNumber } from '../../utils/collections';
import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectGroups, selectParticipantName } from '../core/selectors';
import { selectIsLocked } from './groupSelectors';

export const addGroup = createWriteThunk('addGroup', {
  isUndoable: true,
  getMessage: ({ t, previousState }) =>
    t('group.added', {
      name: getGroupName(t, { number: findNextNumber(selectGroups(previousState)) }),
    }),
});

export const moveToGroup = createWriteThunk('moveToGroup');
export const reorderGroupMember = createWriteThunk('reorderGroupMember');
export const deleteGroup = createDeleteThunk('deleteGroup', (group, t) => getGroupName(t, group));

export const saveStartPlan = createWriteThunk('saveStartPlan', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: ({ t }) => t('startTimes.saved'),
});

export const swapGroupStarts = createWriteThunk('swapGroupStarts', {
  isUndoable: true,
  getMessage: ({ t, result: groups }) => {
    const [first, second] = groups.map(group => getGroupName(t, group));
    return t('startTimes.swapped', { first, second });
  },
});

export const renumberGroups = createWriteThunk('renumberGroups', {
  isUndoable: true,
  getMessage: ({ t }) => t('group.renumbered'),
});

export const swapGroupMembers = createWriteThunk('swapGroupMembers', {
  isUndoable: true,
  getMessage: ({ t, formatList, parameters: { participantIds }, previousState }) => {
    const getName = id => selectParticipantName(previousState, id);
    const [first, second] = participantIds.map(getName);
    const unlockedNames = participantIds
      .filter(id => selectIsLocked(previousState, id))
      .map(getName);
    return unlockedNames.length === 0
      ? t('group.swapped', { first, second })
      : t('group.swappedAndUnlocked', { first, second, names: formatList(unlockedNames) });
  },
});

export const autoFillGroups = createWriteThunk('autoFillGroups', {
  isUndoable: true,
  getMessage: ({ t, result: count }) =>
    count === 0 ? t('group.nobodyUnassigned') : t('group.autoFilled', { count }),
});
