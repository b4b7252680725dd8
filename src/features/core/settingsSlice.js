import { createSlice } from '@reduxjs/toolkit';
import { callService } from './callService';

/** `{ language, iconVariant, lastBackupDate }`, preloaded from storage at start-up. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: null,
  reducers: {
    setSettings: (_settings, { payload }) => payload,
  },
});

const { setSettings } = settingsSlice.actions;

export const selectSettings = state => state.settings;

/** Resolves to whether `changes` were stored. */
export const saveSettings = changes => async (dispatch, getState) => {
  const settings = { ...selectSettings(getState()), ...changes };
  const { isDone } = await dispatch(
    callService('saveSettings', 'common.couldNotSave', ({ settingsStorage }) =>
      settingsStorage.writeSettings(settings),
    ),
  );
  if (isDone) {
    dispatch(setSettings(settings));
  }
  return isDone;
};

export default settingsSlice.reducer;
