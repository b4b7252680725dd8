import { findNextNumber } from '../../utils/collections';
import { createDeleteThunk, createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectGroups } from '../core/selectors';

/** A group with a higher number is added outside the viewport, so a toast confirms it. */
const VISIBLE_CARD_COUNT = 2;

export const addGroup = createWriteThunk('addGroup', {
  getMessage: ({ t, previousState }) => {
    const number = findNextNumber(selectGroups(previousState));
    return number > VISIBLE_CARD_COUNT
      ? t('group.added', { name: getGroupName(t, { number }) })
      : null;
  },
});

export const updateGroup = createWriteThunk('updateGroup');
export const renumberGroups = createWriteThunk('renumberGroups');
export const moveToGroup = createWriteThunk('moveToGroup');
export const swapGroupMembers = createWriteThunk('swapGroupMembers');

export const deleteGroup = createDeleteThunk('deleteGroup', (group, t) => getGroupName(t, group));

export const autoFillGroups = createWriteThunk('autoFillGroups', {
  isUndoable: true,
  getMessage: ({ t, result: count }) =>
    count === 0 ? t('group.nobodyUnassigned') : t('group.autoFilled', { count }),
});
