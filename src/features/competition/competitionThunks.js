import { createWriteThunk } from '../core/createWriteThunk';
import { selectGroups } from '../core/selectors';

export const createCompetition = createWriteThunk('createCompetition');

export const duplicateCompetition = createWriteThunk('duplicateCompetition');
export const deleteCompetition = createWriteThunk('deleteCompetition');

export const updateCompetition = createWriteThunk('updateCompetition', {
  isUndoable: true,
  isForNextScreen: true,
  getMessage: ({ t, parameters, previousState, state }) => {
    if (parameters.dependentKeys.some(key => key !== 'groups')) {
      return t('reschedule.saved');
    }
    return selectGroups(state) === selectGroups(previousState) ? null : t('startTimes.updated');
  },
});
