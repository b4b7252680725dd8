import { createSlice, nanoid } from '@reduxjs/toolkit';

/** The slow work that is running, as `{ id, title, fraction }`, or null. runSteps sets `fraction`. */
const progressSlice = createSlice({
  name: 'progress',
  initialState: null,
  reducers: {
    startProgress: (_progress, { payload }) => ({ ...payload, fraction: null }),
    setFraction: (progress, { payload }) => ({ ...progress, fraction: payload }),
    endProgress: (progress, { payload: id }) => (progress?.id === id ? null : progress),
  },
});

const { startProgress, setFraction } = progressSlice.actions;

export const { endProgress } = progressSlice.actions;

export const selectProgress = state => state.progress;

/** Lets the dialog render, and a press on Cancel arrive. */
const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

/** Shows a progress dialog until `thunk` settles, and resolves to its result. */
export const runWithProgress = (title, thunk) => async dispatch => {
  const id = nanoid();
  dispatch(startProgress({ id, title }));
  try {
    await yieldToEventLoop();
    return await dispatch(thunk);
  } finally {
    dispatch(endProgress(id));
  }
};

/**
 * For the `thunk` of runWithProgress. Calls the synchronous functions `steps` in separate turns of
 * the event loop, while the dialog shows a bar and Cancel. Resolves to false after Cancel, or when
 * other work takes over the dialog.
 */
export const runSteps = steps => async (dispatch, getState) => {
  const progress = selectProgress(getState());
  const isRunning = () => progress !== null && selectProgress(getState())?.id === progress.id;
  // The caller's own work and the first step are separate turns too.
  await yieldToEventLoop();
  for (let index = 0; index < steps.length && isRunning(); index += 1) {
    steps[index]();
    dispatch(setFraction((index + 1) / steps.length));
    await yieldToEventLoop();
  }
  return isRunning();
};

export default progressSlice.reducer;
