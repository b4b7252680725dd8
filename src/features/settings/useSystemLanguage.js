import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { applyLanguage } from './settingsThunks';

/** No event reports a change of the phone's language, so it is read on each return to the app. */
export const useSystemLanguage = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(applyLanguage());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
};
