import { createSlice, nanoid } from '@reduxjs/toolkit';
import { describeError, logUnexpectedError } from './errors';

const toastSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      /** `undo`, if given, is the parameters of the repository's revertChanges. */
      prepare: (message, undo = null) => ({ payload: { id: nanoid(), message, undo } }),
      // A new toast replaces the earlier ones, except those that offer Undo.
      reducer: (toasts, { payload }) => [...toasts.filter(toast => toast.undo !== null), payload],
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id),
    clearToasts: () => [],
  },
});

export const { showToast, dismissToast, clearToasts } = toastSlice.actions;

/** Shows a refusal's translation. Any other `error` is logged, and shown as `fallbackKey`. */
export const showErrorToast =
  (operationName, error, fallbackKey) =>
  (dispatch, _getState, { services, i18n }) => {
    logUnexpectedError(services, operationName, error);
    dispatch(showToast(describeError(i18n.t, error, fallbackKey)));
  };

export const selectToasts = state => state.toasts;

export default toastSlice.reducer;
