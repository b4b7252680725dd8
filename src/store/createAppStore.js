import { configureStore } from '@reduxjs/toolkit';
import competitionList from '../features/competition/competitionListSlice';
import competitionData from '../features/core/competitionDataSlice';
import progress from '../features/core/progressSlice';
import regionalFormats from '../features/core/regionalFormatsSlice';
import settings from '../features/core/settingsSlice';
import toasts from '../features/core/toastSlice';

/** Thunks receive `dependencies`, `{ repository, services, i18n }`, as their third argument. */
export const createAppStore = (dependencies, preloadedState) =>
  configureStore({
    reducer: { competitionData, competitionList, progress, regionalFormats, settings, toasts },
    preloadedState,
    middleware: getDefaultMiddleware =>
      // The two development checks walk every record on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
