import { createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectGroups } from '../core/selectors';

export const addGroup = createWriteThunk('addGroup');
export const updateGroup = createWriteThunk('updateGroup');
export const renumberGroups = createWriteThunk('renumberGroups');
export const moveToGroup = createWriteThunk('moveToGroup');
export const swapGroupMembers = createWriteThunk('swapGroupMembers');

export const deleteGroup = createWriteThunk('deleteGroup', {
  isUndoable: true,
  getMessage: ({ t, parameters, previousState }) => {
    const group = selectGroups(previousState).find(({ id }) => id === parameters.id);
    return t('common.deleted', { name: getGroupName(t, group) });
  },
});

export const autoFillGroups = createWriteThunk('autoFillGroups', {
  isUndoable: true,
  getMessage: ({ t, result: count }) =>
    count === 0 ? t('group.nobodyUnassigned') : t('group.autoFilled', { count }),
});
