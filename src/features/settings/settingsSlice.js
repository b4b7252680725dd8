import { createSlice } from '@reduxjs/toolkit';
import { callService } from '../core/callService';
import { resolveLanguage } from './settings';

/** `{ language, iconVariant }`, preloaded from storage at start-up. */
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
const saveSettings = changes => async (dispatch, getState) => {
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

/** Switches the interface to the language that the setting and the phone now select. */
export const applyLanguage =
  () =>
  async (_dispatch, getState, { services, i18n }) => {
    const language = resolveLanguage(selectSettings(getState()), services);
    if (language !== i18n.language) {
      await i18n.changeLanguage(language);
    }
  };

export const changeLanguage = language => async dispatch => {
  if (await dispatch(saveSettings({ language }))) {
    await dispatch(applyLanguage());
  }
};

/** The setting is saved first, because Android closes the app as soon as the icon changes. */
export const changeIcon = iconVariant => async (dispatch, getState) => {
  const previousVariant = selectSettings(getState()).iconVariant;
  if (!(await dispatch(saveSettings({ iconVariant })))) {
    return;
  }
  const { isDone } = await dispatch(
    callService('changeIcon', 'settings.couldNotChangeIcon', ({ appIcon }) =>
      appIcon.setVariant(iconVariant),
    ),
  );
  if (!isDone) {
    await dispatch(saveSettings({ iconVariant: previousVariant }));
  }
};

export default settingsSlice.reducer;
