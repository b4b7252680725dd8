import { createSlice } from '@reduxjs/toolkit';
import { showErrorToast } from '../core/toastSlice';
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
const saveSettings =
  changes =>
  async (dispatch, getState, { services }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    try {
      await services.settingsStorage.writeSettings(settings);
    } catch (error) {
      dispatch(showErrorToast('saveSettings', error, 'common.couldNotSave'));
      return false;
    }
    dispatch(setSettings(settings));
    return true;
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
export const changeIcon =
  iconVariant =>
  async (dispatch, getState, { services }) => {
    const previousVariant = selectSettings(getState()).iconVariant;
    if (!(await dispatch(saveSettings({ iconVariant })))) {
      return;
    }
    try {
      await services.appIcon.setVariant(iconVariant);
    } catch (error) {
      await dispatch(saveSettings({ iconVariant: previousVariant }));
      dispatch(showErrorToast('changeIcon', error, 'settings.couldNotChangeIcon'));
    }
  };

export default settingsSlice.reducer;
