import { createWriteThunk } from '../core/createWriteThunk';
import { getGroupName } from '../core/labels';
import { selectParticipantsById } from '../core/selectors';

/** More moves than this do not fit in a toast, which then counts the rest. */
const MAX_LISTED_MOVE_COUNT = 4;

export const evenOutGroups = createWriteThunk('evenOutGroups', {
  isUndoable: true,
  getMessage: ({ t, formatList, result: moves, previousState }) => {
    if (moves.length === 0) {
      return t('pairing.nothingToEvenOut');
    }
    const participantsById = selectParticipantsById(previousState);
    const descriptions = moves.slice(0, MAX_LISTED_MOVE_COUNT).map(({ participantId, toGroup }) =>
      t('pairing.move', {
        name: participantsById.get(participantId).name,
        group: getGroupName(t, toGroup),
      }),
    );
    const unlistedCount = moves.length - descriptions.length;
    return t(unlistedCount === 0 ? 'pairing.moved' : 'pairing.movedAndMore', {
      moves: formatList(descriptions),
      unlistedCount,
    });
  },
});
