import AsyncStorage from '@react-native-async-storage/async-storage';

const SETTINGS_KEY = 'settings';

export const settingsStorage = {
  /** Resolves to null when nothing is stored. */
  readSettings: async () => JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)),
  writeSettings: settings => AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
};
