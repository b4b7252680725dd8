import { callService } from '../core/callService';
import { saveSettings, selectSettings } from '../core/settingsSlice';
import { resolveLanguage } from './settings';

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
