// Replaces only the native half of each device library, so the libraries' own JavaScript runs.
// Import this before anything from src/services/.
import { NativeModules } from 'react-native';
import { nativeSqlite as mockSqlite } from './nativeSqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name => (name === 'NitroSQLite' ? mockSqlite : { init: () => {} }),
  },
}));

let clipboardText = '';

Object.assign(NativeModules, {
  ChangeIcon: { getIcon: jest.fn(async () => 'Default'), changeIcon: jest.fn(async name => name) },
  HtmlToPdf: { convert: jest.fn() },
  // The app has no permission, and must never ask for one.
  PermissionsAndroid: { checkPermission: async () => false },
  RNCClipboard: {
    addListener: () => {},
    removeListeners: () => {},
    getString: async () => clipboardText,
    setString: text => {
      clipboardText = text;
    },
  },
  RNCDatePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: jest.fn() },
  RNLocalize: {
    getCountry: () => 'GB',
    uses24HourClock: () => true,
    getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', countryCode: 'GB' }]),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: jest.fn(async () => ({ success: true })),
  },
});
