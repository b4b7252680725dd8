import { Linking } from 'react-native';

/** Resolves to false when no app handles `url`. The error is dropped: it contains the whole URL. */
export const openUrl = async url => {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
};
