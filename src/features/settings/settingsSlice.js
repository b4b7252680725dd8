import { createSlice } from '@reduxjs/toolkit';

/** `{ language, iconVariant }`, preloaded from storage at start-up. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: null,
  reducers: {
    setSettings: (_settings, { payload }) => payload,
  },
});

export default settingsSlice.reducer;
