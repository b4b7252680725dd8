import { createSlice, nanoid } from '@reduxjs/toolkit';
import { describeError, logUnexpectedError } from './errors';

const toastSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      /**
       * The `options` are `undo`, the parameters of the repository's revertChanges;
       * `isForNextScreen`, for an action that closes its own screen; and `failedOperationName`.
       */
      prepare: (message, options) => ({ payload: { id: nanoid(), message, ...options } }),
      // A new toast replaces the earlier ones, except those that offer Undo.
      reducer: (toasts, { payload }) => [...toasts.filter(toast => toast.undo), payload],
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id),
    dismissErrorToast: (toasts, { payload: operationName }) =>
      toasts.filter(toast => toast.failedOperationName !== operationName),
    dismissScreenToasts: toasts =>
      toasts
        .filter(toast => toast.undo || toast.isForNextScreen)
        .map(toast => ({ ...toast, isForNextScreen: false })),
    clearToasts: () => [],
  },
});

export const { showToast, dismissToast, dismissErrorToast, dismissScreenToasts, clearToasts } =
  toastSlice.actions;

/** Shows a refusal's translation. Any other `error` is logged, and shown as `fallbackKey`. */
export const showErrorToast =
  (operationName, error, fallbackKey) =>
  (dispatch, _getState, { services, i18n }) => {
    logUnexpectedError(services, operationName, error);
    dispatch(
      showToast(describeError(i18n.t, error, fallbackKey), { failedOperationName: operationName }),
    );
  };

export const selectToasts = state => state.toasts;

export default toastSlice.reducer;
