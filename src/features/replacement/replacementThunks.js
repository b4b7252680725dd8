import { createWriteThunk } from '../core/createWriteThunk';
import { getCarName, getGroupName } from '../core/labels';
import { selectParticipantsById } from '../core/selectors';

export const replaceParticipant = createWriteThunk('replaceParticipant', {
  isUndoable: true,
  getMessage: ({ t, formatList, parameters, result: { group, car }, previousState }) => {
    const participantsById = selectParticipantsById(previousState);
    return t('replacement.done', {
      name: participantsById.get(parameters.id).name,
      substitute: participantsById.get(parameters.substituteId).name,
      assignments: formatList(
        [group && getGroupName(t, group), car && getCarName(t, car)].filter(Boolean),
      ),
    });
  },
});
