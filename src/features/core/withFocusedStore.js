import { useMemo } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';

/** Returns a view of `store` whose state changes only while the screen of `navigation` is focused. */
const createFocusedStore = (store, navigation) => {
  let state = store.getState();
  return {
    ...store,
    getState: () => {
      if (navigation.isFocused()) {
        state = store.getState();
      }
      return state;
    },
    subscribe: listener => {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
};

/**
 * Stops the selectors of `ScreenComponent` while another screen covers it. The navigator's
 * freezeOnBlur option does not: it leaves out the screen directly under the focused one.
 */
export const withFocusedStore = ScreenComponent => {
  const ScreenWithFocusedStore = props => {
    const store = useStore();
    const { navigation } = props;
    const focusedStore = useMemo(() => createFocusedStore(store, navigation), [store, navigation]);
    return (
      <StoreProvider store={focusedStore}>
        <ScreenComponent {...props} />
      </StoreProvider>
    );
  };
  return ScreenWithFocusedStore;
};
