import { Linking } from 'react-native';

/**
 * Calls `onOpen(url)` for the file that started the app, if any, and for each file opened with the
 * app later. Returns the function that unsubscribes.
 */
export const subscribeToOpenedFiles = onOpen => {
  Linking.getInitialURL().then(url => url && onOpen(url));
  const subscription = Linking.addEventListener('url', ({ url }) => onOpen(url));
  return () => subscription.remove();
};
