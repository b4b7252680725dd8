import { createAction } from '@reduxjs/toolkit';
import { setCompetitionData } from './competitionDataSlice';
import { selectLocale } from './regionalFormatsSlice';
import { selectCompetition } from './selectors';
import { dismissErrorToast, showErrorToast, showToast } from './toastSlice';

/** Dispatched after each committed write. */
export const recordWrite = createAction('database/recordWrite');

/**
 * Creates the thunk for the repository write `writeName`; every write goes through one. The thunk
 * passes on its `parameters`, where `competitionId` defaults to the open competition, reloads that
 * competition and returns `{ isSaved, result }`. On failure it shows the refusal or "Could not
 * save".
 *
 * `getMessage({ ...locale, parameters, result, previousState, state })` returns the text of the
 * success toast, or null for none. With `isUndoable`, that toast offers Undo.
 */
export const createWriteThunk =
  (writeName, { getMessage, isUndoable = false, isForNextScreen = false } = {}) =>
  (parameters = {}) =>
  (dispatch, getState, { repository, i18n }) => {
    const previousState = getState();
    const competitionId = selectCompetition(previousState)?.id;

    let outcome;
    try {
      outcome = repository.applyWrite(
        writeName,
        { competitionId, ...parameters },
        { competitionId, isUndoable },
      );
    } catch (error) {
      dispatch(showErrorToast(writeName, error, 'common.couldNotSave'));
      return { isSaved: false };
    }

    const { result, data, undo } = outcome;
    dispatch(recordWrite());
    dispatch(dismissErrorToast(writeName));
    dispatch(setCompetitionData(data));
    const state = getState();
    const locale = selectLocale(state, i18n);
    const message = getMessage?.({ ...locale, parameters, result, previousState, state });
    if (message) {
      dispatch(showToast(message, { undo, isForNextScreen }));
    }
    return { isSaved: true, result };
  };

/**
 * For the write of a form. The saved record can be outside the visible part of its list, so a toast
 * shows `getName(context)`, where `context` is that of getMessage.
 */
export const createSaveThunk = (writeName, getName) =>
  createWriteThunk(writeName, {
    isForNextScreen: true,
    getMessage: context => context.t('common.saved', { name: getName(context) }),
  });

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
