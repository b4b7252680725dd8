import { createAction } from '@reduxjs/toolkit';
import { listChanges } from '../../domain/competition/competitionData';
import { getLocale } from '../../i18n/locale';
import { loadCompetition } from './competitionDataSlice';
import { selectCompetition, selectCompetitionData } from './selectors';
import { showErrorToast, showToast } from './toastSlice';

/** Dispatched after each committed write. */
export const recordWrite = createAction('database/recordWrite');

/**
 * Creates the thunk for the repository write `writeName`; every write goes through one. The thunk
 * passes on its `parameters`, where `competitionId` defaults to the open competition, reloads that
 * competition and returns `{ isSaved, result }`. On failure it shows the refusal or "Could not
 * save".
 *
 * `getMessage({ ...locale, parameters, result, previousState })` returns the text of the success
 * toast, or null for none. With `isUndoable`, that toast offers Undo.
 */
export const createWriteThunk =
  (writeName, { getMessage, isUndoable = false } = {}) =>
  (parameters = {}) =>
  (dispatch, getState, { repository, i18n }) => {
    const previousState = getState();
    const competitionId = selectCompetition(previousState)?.id;

    let result;
    try {
      result = repository[writeName]({ competitionId, ...parameters });
    } catch (error) {
      dispatch(showErrorToast(error, 'common.couldNotSave'));
      return { isSaved: false };
    }

    dispatch(recordWrite());
    if (competitionId !== undefined) {
      dispatch(loadCompetition(competitionId));
    }
    const message = getMessage?.({ ...getLocale(i18n), parameters, result, previousState });
    if (message) {
      const changes = isUndoable
        ? listChanges(selectCompetitionData(previousState), selectCompetitionData(getState()))
        : [];
      dispatch(showToast(message, changes.length > 0 ? { competitionId, changes } : null));
    }
    return { isSaved: true, result };
  };

/** For a write that returns the record it deleted. The Undo toast shows `getName(record, t)`. */
export const createDeleteThunk = (writeName, getName) =>
  createWriteThunk(writeName, {
    isUndoable: true,
    getMessage: ({ t, result: record }) => t('common.deleted', { name: getName(record, t) }),
  });

export const undoWrite = createWriteThunk('revertChanges', {
  getMessage: ({ t, result: isComplete }) =>
    isComplete ? t('common.undone') : t('common.partlyUndone'),
});
