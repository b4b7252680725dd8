import { createSlice } from '@reduxjs/toolkit';

/** The title of the slow work that is running, or null. */
const progressSlice = createSlice({
  name: 'progress',
  initialState: null,
  reducers: {
    setProgressTitle: (_title, { payload }) => payload,
  },
});

const { setProgressTitle } = progressSlice.actions;

/** Shows a progress dialog until `thunk` settles, and resolves to its result. */
export const runWithProgress = (title, thunk) => async dispatch => {
  dispatch(setProgressTitle(title));
  try {
    // Lets the dialog render before any synchronous part of the work.
    await new Promise(resolve => setTimeout(resolve));
    return await dispatch(thunk);
  } finally {
    dispatch(setProgressTitle(null));
  }
};

export const selectProgressTitle = state => state.progress;

export default progressSlice.reducer;
