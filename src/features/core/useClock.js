import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDateString, toTimeString } from '../../utils/dateTime';

const MINUTE_MS = 60 * 1000;

/** Calls `onTick` at the start of each minute and on return to the app. */
const subscribeToClock = onTick => {
  let timer;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

export const useToday = () =>
  useSyncExternalStore(subscribeToClock, () => toDateString(new Date()));

export const useCurrentTime = () =>
  useSyncExternalStore(subscribeToClock, () => toTimeString(new Date()));
