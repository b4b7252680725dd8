import { loadCompetitionList } from '../competition/competitionListSlice';
import { createWriteThunk } from '../core/createWriteThunk';
import { clearToasts, showErrorToast, showToast } from '../core/toastSlice';

const deleteAllCompetitions = createWriteThunk('deleteAllCompetitions');

/** Deletes every record and pending Undo, and keeps the settings. Returns whether it did. */
export const deleteAllData =
  () =>
  (dispatch, _getState, { repository, i18n }) => {
    if (!dispatch(deleteAllCompetitions()).isSaved) {
      return false;
    }
    dispatch(clearToasts());
    dispatch(loadCompetitionList());
    try {
      repository.compactDatabase();
      dispatch(showToast(i18n.t('settings.allDeleted')));
    } catch (error) {
      dispatch(showErrorToast('compactDatabase', error, 'settings.couldNotCompact'));
    }
    return true;
  };
