import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { refreshRegionalFormats } from '../core/regionalFormatsSlice';
import { applyLanguage } from './settingsThunks';

/** No event reports a new language, region or clock, so they are read on each return to the app. */
export const useSystemLocale = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(applyLanguage());
        dispatch(refreshRegionalFormats());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
};
