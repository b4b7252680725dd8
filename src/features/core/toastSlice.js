import { createSlice, nanoid } from '@reduxjs/toolkit';
import Refusal from '../../domain/Refusal';

const toastSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      /** `undo`, if given, is the parameters of the repository's revertChanges. */
      prepare: (message, undo = null) => ({ payload: { id: nanoid(), message, undo } }),
      // A toast with Undo stays until its timeout; any other gives way to the next.
      reducer: (toasts, { payload }) => [...toasts.filter(toast => toast.undo !== null), payload],
    },
    dismissToast: (toasts, { payload: id }) => toasts.filter(toast => toast.id !== id),
    clearToasts: () => [],
  },
});

export const { showToast, dismissToast, clearToasts } = toastSlice.actions;

/** Shows the translation of a Refusal, or of `fallbackKey` for any other error. */
export const showErrorToast =
  (error, fallbackKey) =>
  (dispatch, _getState, { i18n }) => {
    const isRefusal = error instanceof Refusal;
    dispatch(
      showToast(
        isRefusal ? i18n.t(`refusal.${error.code}`, error.parameters) : i18n.t(fallbackKey),
      ),
    );
  };

export const selectToasts = state => state.toasts;

export default toastSlice.reducer;
