import { loadCompetitionList } from '../competition/competitionListSlice';
import { createWriteThunk } from '../core/createWriteThunk';
import { logUnexpectedError } from '../core/errors';
import { runWithProgress } from '../core/progressSlice';
import { clearToasts, showToast } from '../core/toastSlice';

const deleteAllCompetitions = createWriteThunk('deleteAllCompetitions');

const deleteAndCompact =
  () =>
  (dispatch, _getState, { repository, services, i18n }) => {
    if (!dispatch(deleteAllCompetitions()).isSaved) {
      return false;
    }
    dispatch(clearToasts());
    dispatch(loadCompetitionList());
    try {
      repository.compactDatabase();
      dispatch(showToast(i18n.t('settings.allDeleted'), { isForNextScreen: true }));
    } catch (error) {
      logUnexpectedError(services, 'compactDatabase', error);
      dispatch(showToast(i18n.t('settings.couldNotCompact'), { isForNextScreen: true }));
    }
    return true;
  };

/** Deletes every record and pending Undo, and keeps the settings. Resolves to whether it did. */
export const deleteAllData =
  () =>
  (dispatch, _getState, { i18n }) =>
    dispatch(runWithProgress(i18n.t('settings.deleting'), deleteAndCompact()));
